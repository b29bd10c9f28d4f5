import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import X from 'lucide-react-native/icons/x';

import { MineralPicker } from '@/components/reference/MineralPicker';
import { DraftTextField } from '@/components/specimen/DraftField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ColorChips } from '@/components/ui/ColorChips';
import { Dialog } from '@/components/ui/Dialog';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { STATUS_LABELS } from '@/constants/vocabulary';
import { useDraftField, useEditDraft, useFieldProblem } from '@/hooks/draftHooks';
import { useDraftIdentity } from '@/hooks/useDraftIdentity';
import type { SpecimenStatus } from '@/types/specimen';
import { confirmationWarning, identityTitle, offerVariety } from '@/utils/collection/identity';
import { drawingOf } from '@/utils/collection/specimenDrawing';
import type { MineralName } from '@/utils/reference/nameIndex';
import { capitalize } from '@/utils/text/wording';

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
  const stoneForm = useDraftField('stoneForm');
  const weightUnit = useDraftField('weightUnit');
  const associates = useDraftField('associates');
  const { stone, pending, pick, setMineralName, setVariety, setColor } = useDraftIdentity();
  const title = identityTitle(stone);
  const offer = offerVariety(stone);

  const handlePick = (name: MineralName): void => {
    setIsPicking(false);
    pick(name);
  };
  const handleType = (name: string): void => {
    setIsPicking(false);
    setMineralName(capitalize(name));
  };

  return (
    <Card title="Identity">
      <DraftTextField name="name" label="Name" placeholder="What you call this stone" />
      <ListRow
        title={title ?? 'Choose a mineral'}
        detail={title ? 'Identified mineral' : 'Identified mineral, if you know it'}
        picture={
          <GemDrawing {...drawingOf({ ...stone, stoneForm, weightUnit, associates })} size={40} />
        }
        control={
          title && (
            <IconButton
              label="Clear mineral"
              icon={X}
              tone="quiet"
              onPress={() => setMineralName(null)}
            />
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
        onPress={(color) => setColor(color === stone.color ? null : color)}
      />
      {offer && (
        <Notice
          look="info"
          text={offer.reason}
          actions={[
            {
              label: `Call it ${offer.variety ?? stone.mineralName}`,
              onPress: () => setVariety(offer.variety),
            },
          ]}
        />
      )}
      {isPicking && (
        <MineralPicker
          onPick={handlePick}
          onType={handleType}
          onClose={() => setIsPicking(false)}
        />
      )}
      {pending && (
        <Dialog
          title="Change a confirmed specimen?"
          text={confirmationWarning(stone, pending.stone)}
          confirm={{ label: 'Change it', onPress: pending.confirm }}
          onCancel={pending.cancel}
        />
      )}
    </Card>
  );
}
