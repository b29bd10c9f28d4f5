import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftField } from '@/components/specimen/DraftField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDraftField, useDraftNotation, useEditDraft } from '@/hooks/draftHooks';
import { useAppSelector } from '@/hooks/storeHooks';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useNumberKeyboard } from '@/hooks/useNumberKeyboard';
import type { DimensionKey } from '@/types/specimen';
import { checkWeight, spreadSize } from '@/utils/collection/checkMeasures';
import {
  DIMENSION_KEYS,
  DIMENSION_LABELS,
  formatWeight,
  UNIT_SYMBOLS,
} from '@/utils/collection/measures';

function CaratField(): ReactElement {
  const edit = useEditDraft();
  const { decimal } = useDraftNotation();
  const text = useDraftField('carat');
  const carat = checkWeight(text, useDraftField('weightUnit'), decimal).value;
  return (
    <DraftField
      {...useNumberKeyboard()}
      name="carat"
      label="Carat"
      value={text}
      onChangeText={(next) => edit({ carat: next })}
    >
      {carat !== null && (
        <AppText size="meta" tone="quiet">
          = {formatWeight(carat, 'g', decimal)}
        </AppText>
      )}
    </DraftField>
  );
}

function DimensionField({ name }: { name: DimensionKey }): ReactElement {
  const edit = useEditDraft();
  const notation = useDraftNotation();
  const current = useDraftField(name).text;

  const spread = (text: string): boolean => {
    const dimensions = spreadSize(text, name, notation);
    if (dimensions) edit(dimensions);
    return dimensions !== null;
  };
  // A pasted line spreads at once. A typed one waits for the field to be left, as it is unfinished.
  const handleChange = (text: string): void => {
    const isKeystroke = Math.abs(text.length - current.length) === 1;
    if (isKeystroke || !spread(text)) edit({ [name]: { text, exactMm: null } });
  };

  return (
    <DraftField
      {...useNumberKeyboard()}
      name={name}
      label={`${DIMENSION_LABELS[name]} (${UNIT_SYMBOLS[notation.units]})`}
      value={current}
      onChangeText={handleChange}
      onFocusChange={(isFocused) => isFocused || spread(current)}
      className={useIsCramped() ? 'w-full' : 'grow basis-24'}
    />
  );
}

export function MeasurementFields(): ReactElement {
  const showHints = useAppSelector((state) => state.settings.showHints);
  return (
    <Card title="Measurements">
      <CaratField />
      <View className="flex-row flex-wrap gap-2">
        {DIMENSION_KEYS.map((name) => (
          <DimensionField key={name} name={name} />
        ))}
      </View>
      {showHints && (
        <AppText size="meta" tone="quiet">
          Paste a lab report’s length × width × depth into any of the three to fill them all.
        </AppText>
      )}
    </Card>
  );
}
