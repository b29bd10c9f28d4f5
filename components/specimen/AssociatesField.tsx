import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { MineralPicker } from '@/components/reference/MineralPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { InlineError } from '@/components/ui/InlineError';
import { useDraftField, useEditDraft, useFieldProblem } from '@/hooks/draftHooks';
import { synonymOf } from '@/utils/reference/readName';
import { foldText } from '@/utils/text/foldText';
import { capitalize } from '@/utils/text/wording';

export function AssociatesField(): ReactElement {
  const edit = useEditDraft();
  const associates = useDraftField('associates');
  const frame = useRef<View>(null);
  const problem = useFieldProblem('associates', frame);
  const [isPicking, setIsPicking] = useState(false);

  const without = (name: string): string[] =>
    associates.filter((each) => foldText(each) !== foldText(name));
  const handleAdd = (name: string): void => {
    edit({ associates: [...without(name), capitalize(name)] });
    setIsPicking(false);
  };

  return (
    <View ref={frame} collapsable={false} className="gap-1">
      <AppText size="caps" tone="quiet">
        Associated minerals
      </AppText>
      <View className="flex-row flex-wrap gap-x-1">
        {associates.map((name) => (
          <Chip
            key={name}
            label={name}
            spokenLabel={`Remove ${name}`}
            icon={X}
            isSelected
            onPress={() => edit({ associates: without(name) })}
          />
        ))}
        <Button kind="link" icon={Plus} label="Add a mineral" onPress={() => setIsPicking(true)} />
      </View>
      {problem && <InlineError message={problem.message} />}
      {isPicking && (
        <MineralPicker
          onPick={(name) => handleAdd(name.variety ?? synonymOf(name) ?? name.mineral.name)}
          onType={handleAdd}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
