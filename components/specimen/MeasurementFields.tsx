import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftField } from '@/components/specimen/DraftField';
import type { DraftFieldProps } from '@/components/specimen/DraftField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { useDraftField, useDraftNotation, useEditDraft } from '@/hooks/draftHooks';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useNumberKeyboard } from '@/hooks/useNumberKeyboard';
import { weightUnitChosen } from '@/store/slices/draftSlice';
import { weightUnitSchema } from '@/types/settings';
import type { DimensionKey, SpecimenForm } from '@/types/specimen';
import { checkWeight, splitWeight, spreadSize } from '@/utils/collection/checkMeasures';
import {
  DIMENSION_KEYS,
  DIMENSION_LABELS,
  formatWeight,
  otherWeightUnit,
  UNIT_SYMBOLS,
} from '@/utils/collection/measures';

const WEIGHT_UNITS = weightUnitSchema.options.map((value) => ({ value, label: value }));

interface MeasureFieldProps extends DraftFieldProps {
  value: string;
  /** The fields that a text with units fills, or null for any other text. */
  fieldsOf: (text: string) => Partial<SpecimenForm> | null;
}

/** A pasted text is taken in at once. A typed one waits for the field to be left, as it is unfinished. */
function MeasureField({ fieldsOf, onChangeText, ...props }: MeasureFieldProps): ReactElement {
  const edit = useEditDraft();
  const takeIn = (text: string): boolean => {
    const fields = fieldsOf(text);
    if (fields) edit(fields);
    return fields !== null;
  };
  const handleChange = (text: string): void => {
    const isKeystroke = Math.abs(text.length - props.value.length) === 1;
    if (isKeystroke || !takeIn(text)) onChangeText(text);
  };
  return (
    <DraftField
      {...useNumberKeyboard()}
      {...props}
      onChangeText={handleChange}
      onFocusChange={(isFocused) => isFocused || takeIn(props.value)}
    />
  );
}

function WeightField(): ReactElement {
  const dispatch = useAppDispatch();
  const edit = useEditDraft();
  const { decimal } = useDraftNotation();
  const text = useDraftField('carat');
  const unit = useDraftField('weightUnit');
  const carat = checkWeight(text, unit, decimal).value;
  return (
    <View className="flex-row items-start gap-2">
      <MeasureField
        name="carat"
        label={unit === 'ct' ? 'Carat' : 'Grams'}
        value={text}
        fieldsOf={(next) => splitWeight(next, decimal)}
        onChangeText={(next) => edit({ carat: next })}
        className="flex-1"
      >
        {carat !== null && (
          <AppText size="meta" tone="quiet">
            = {formatWeight(carat, otherWeightUnit(unit), decimal)}
          </AppText>
        )}
      </MeasureField>
      <View className="min-w-[100px] gap-2">
        <AppText size="caps" tone="quiet" aria-hidden>
          Unit
        </AppText>
        <Segmented
          label="Weight unit"
          segments={WEIGHT_UNITS}
          value={unit}
          onChange={(next) => dispatch(weightUnitChosen(next))}
        />
      </View>
    </View>
  );
}

function DimensionField({ name }: { name: DimensionKey }): ReactElement {
  const edit = useEditDraft();
  const notation = useDraftNotation();
  const dimension = useDraftField(name);
  return (
    <MeasureField
      name={name}
      label={`${DIMENSION_LABELS[name]} (${UNIT_SYMBOLS[notation.units]})`}
      value={dimension.text}
      fieldsOf={(text) => spreadSize(text, name, notation)}
      onChangeText={(text) => edit({ [name]: { ...dimension, text } })}
      className={useIsCramped() ? 'w-full' : 'grow basis-24'}
    />
  );
}

export function MeasurementFields(): ReactElement {
  const showHints = useAppSelector((state) => state.settings.showHints);
  return (
    <Card title="Measurements">
      <WeightField />
      <View className="flex-row flex-wrap gap-2">
        {DIMENSION_KEYS.map((name) => (
          <DimensionField key={name} name={name} />
        ))}
      </View>
      {showHints && (
        <AppText size="meta" tone="quiet">
          Paste a size from a label or a report, such as 7 × 4 × 2 cm, into any of the three to fill
          them all.
        </AppText>
      )}
    </Card>
  );
}
