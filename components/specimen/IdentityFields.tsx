import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import X from 'lucide-react-native/icons/x';

import { MineralPicker } from '@/components/reference/MineralPicker';
import { DraftTextField } from '@/components/specimen/DraftField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ColorChips } from '@/components/ui/ColorChips';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { ListRow } from '@/components/ui/ListRow';
import { Segmented } from '@/components/ui/Segmented';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useDraftField, useEditDraft, useFieldProblem } from '@/hooks/draftHooks';
import type { SpecimenStatus, StoneIdentity } from '@/types/specimen';
import { identityTitle, pickedIdentity, recolor } from '@/utils/collection/identity';
import type { MineralName } from '@/utils/reference/nameIndex';

const STATUSES = Object.entries(STATUS_LABELS).map(([value, label]) => ({
  value: value as SpecimenStatus,
  label,
}));

export function IdentityFields(): ReactElement {
  const edit = useEditDraft();
  const [isPicking, setIsPicking] = useState(false);
  const status = useDraftField('status');
  const statusFrame = useRef<View>(null);
  const statusProblem = useFieldProblem('status', statusFrame);
  const stone: StoneIdentity = {
    mineralId: useDraftField('mineralId'),
    mineralName: useDraftField('mineralName'),
    variety: useDraftField('variety'),
    color: useDraftField('color'),
  };

  const title = identityTitle(stone) ?? 'Choose a mineral';
  const handleClear = (): void => edit({ mineralId: null, mineralName: null, variety: null });
  const handlePick = ({ mineral, variety }: MineralName): void => {
    // A stone with a mineral is no longer unknown, though it may still need testing.
    edit({
      ...pickedIdentity(mineral, variety, stone.color),
      status: status === 'unknown' ? 'identified' : status,
    });
    setIsPicking(false);
  };

  return (
    <Card title="Identity">
      <DraftTextField name="name" label="Name" placeholder="What you call this stone" />
      <ListRow
        title={title}
        detail={stone.mineralId ? 'Identified mineral' : 'Identified mineral, if you know it'}
        picture={<GemDrawing mineralId={stone.mineralId} color={stone.color} size={40} />}
        control={
          stone.mineralId && (
            <IconButton label="Clear mineral" icon={X} tone="quiet" onPress={handleClear} />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      <View ref={statusFrame} collapsable={false} className="gap-1.5">
        <AppText size="caps" tone="quiet">
          Status
        </AppText>
        <Segmented
          label="Status"
          segments={STATUSES}
          value={status}
          onChange={(next) => edit({ status: next })}
        />
        {statusProblem && <InlineError message={statusProblem.message} />}
      </View>
      <ColorChips
        selected={[stone.color]}
        onPress={(color) => edit(recolor(stone, color === stone.color ? null : color))}
      />
      {isPicking && <MineralPicker onPick={handlePick} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}
