import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';

import { AssociatesField } from '@/components/specimen/AssociatesField';
import { DraftTextField } from '@/components/specimen/DraftField';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { STONE_FORM_LABELS } from '@/constants/vocabulary';
import { useDraftField, useEditDraft } from '@/hooks/draftHooks';
import { useAppStore } from '@/hooks/storeHooks';
import { useReveal } from '@/hooks/useReveal';
import type { StoneForm } from '@/types/specimen';

const FOLDED_KEYS = ['stoneForm', 'associates', 'acquiredOn', 'source', 'price'] as const;

const STONE_FORMS = Object.keys(STONE_FORM_LABELS) as StoneForm[];

/** What a simple stone does without. It stays folded away until it is asked for or holds something. */
export function DetailFields(): ReactElement {
  const edit = useEditDraft();
  const store = useAppStore();
  const { reveal } = useReveal();
  const stoneForm = useDraftField('stoneForm');
  const frame = useRef<View>(null);
  const isUnfolding = useRef(false);
  const [isOpen, setIsOpen] = useState(() =>
    FOLDED_KEYS.some((key) => store.getState().draft?.form[key]?.length),
  );

  const handleOpen = (): void => {
    isUnfolding.current = true;
    setIsOpen(true);
  };
  const handleLayout = (): void => {
    if (isUnfolding.current) reveal(frame.current);
    isUnfolding.current = false;
  };

  if (!isOpen) {
    return (
      <ListRow
        title="More details"
        detail="Form, associated minerals, acquisition"
        picture={<IconWell icon={Plus} />}
        onPress={handleOpen}
      />
    );
  }
  return (
    <View ref={frame} onLayout={handleLayout}>
      <Card title="More details">
        <ChipGroup
          title="Form"
          options={STONE_FORMS}
          labelOf={(each) => STONE_FORM_LABELS[each]}
          selected={[stoneForm]}
          onPress={(each) => edit({ stoneForm: each === stoneForm ? null : each })}
        />
        <AssociatesField />
        <DraftTextField
          name="acquiredOn"
          label="Acquired"
          placeholder="A year or a date"
          autoCorrect={false}
        />
        <DraftTextField name="source" label="Source" placeholder="Dealer, show or field trip" />
        <DraftTextField
          name="price"
          label="Price"
          placeholder="In any currency"
          autoCorrect={false}
        />
      </Card>
    </View>
  );
}
