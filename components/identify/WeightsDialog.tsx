import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { InlineError } from '@/components/ui/InlineError';
import { Segmented } from '@/components/ui/Segmented';
import type { Segment } from '@/components/ui/Segmented';
import { useAppDispatch, useAppSelector, useDecimal } from '@/hooks/storeHooks';
import { useNumberKeyboard } from '@/hooks/useNumberKeyboard';
import { identifyEdited } from '@/store/slices/identifySlice';
import type { ParamEntry, WeighingEntry } from '@/types/reading';
import type { WeightUnit } from '@/types/settings';
import { localize } from '@/utils/numbers/formatNumber';
import { rangeEntry } from '@/utils/readings/entries';
import { formatSpan, formatThousandths } from '@/utils/readings/formatReading';
import { sgFromWeights } from '@/utils/readings/hydrostatic';
import type { Weighing } from '@/utils/readings/hydrostatic';

const WEIGHINGS: Weighing[] = ['air', 'water'];
const UNITS: Segment<WeightUnit>[] = [
  { value: 'ct', label: 'Carats' },
  { value: 'g', label: 'Grams' },
];
const PRECISIONS = ['0.001', '0.005', '0.01', '0.1'];

interface WeightsDialogProps {
  onUse: (sg: ParamEntry) => void;
  onClose: () => void;
}

export function WeightsDialog({ onUse, onClose }: WeightsDialogProps): ReactElement {
  const decimal = useDecimal();
  const keyboard = useNumberKeyboard();
  const dispatch = useAppDispatch();
  const typed = useAppSelector((state) => state.identify.weighing);
  const [focused, setFocused] = useState<Weighing | null>(null);

  const edit = (changes: Partial<WeighingEntry>): void =>
    void dispatch(identifyEdited({ weighing: { ...typed, ...changes } }));
  const result = sgFromWeights(typed, decimal);
  const problem =
    result.status === 'invalid' && !(result.isUnfinished && focused === result.field)
      ? result
      : null;
  const handleUse = (): void => {
    if (result.status === 'valid') {
      onUse({ ...rangeEntry('sg', result.span, decimal, 'weights'), weights: result.weights });
    }
    onClose();
  };

  return (
    <Dialog
      title="SG from weights"
      text="Weigh the loose stone in air, then hanging in water."
      confirm={{
        label: 'Use this range',
        onPress: handleUse,
        isDisabled: result.status !== 'valid',
      }}
      onCancel={onClose}
    >
      <View className="flex-row items-end gap-3">
        {WEIGHINGS.map((weighing) => (
          <Field
            key={weighing}
            {...keyboard}
            label={`Weight in ${weighing}`}
            autoFocus={weighing === 'air'}
            value={typed[weighing]}
            isInvalid={problem?.field === weighing}
            onChangeText={(text) => edit({ [weighing]: text })}
            onFocusChange={(isFocused) => setFocused(isFocused ? weighing : null)}
            className="flex-1"
          />
        ))}
      </View>
      {problem && <InlineError message={problem.message} />}
      <Segmented
        label="Weighed in"
        segments={UNITS}
        value={typed.unit}
        onChange={(unit) => edit({ unit })}
      />
      <ChipGroup
        title="Scale precision"
        options={PRECISIONS}
        labelOf={(option) => localize(`±${option}`, decimal)}
        selected={[String(typed.precision)]}
        onPress={(option) => edit({ precision: Number(option) })}
      />
      {result.status === 'valid' && (
        <HeroCard>
          <View aria-live="polite" className="flex-row flex-wrap justify-between gap-3">
            <HeroFigure label="SG" value={formatThousandths('sg', result.centre, decimal)} />
            <HeroFigure label="Possible range" value={formatSpan('sg', result.span, decimal)} />
          </View>
        </HeroCard>
      )}
    </Dialog>
  );
}
