import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PARAM_RULES } from '@/constants/readings';
import { useDecimal } from '@/hooks/storeHooks';
import type { Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import { describeMiss } from '@/utils/matching/reasons';
import { formatInput, formatRange } from '@/utils/readings/formatReading';
import { isOpenEnded, measurementsOf, mineralSpan } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

import { ObservationChecks } from './ObservationChecks';

interface ReadingScaleProps {
  measurement: Measurement;
  mineral: Mineral;
}

function ReadingScale({ measurement, mineral }: ReadingScaleProps): ReactElement {
  const decimal = useDecimal();
  const { key, input, span } = measurement;
  const { name, tolerance } = PARAM_RULES[key];
  const range = mineralSpan(mineral, key);
  const miss = describeMiss(measurement, mineral, decimal);

  // An open-ended reading runs off the scale, and does not squeeze the mineral into a corner.
  const reach = key === 'ri' && isOpenEnded(input) ? span.low : span.high;
  const start = Math.min(span.low, range.low) - tolerance;
  const end = Math.max(reach, range.high) + tolerance;
  const place = ({ low, high }: Span): ViewStyle => ({
    left: `${(100 * (low - start)) / (end - start)}%`,
    width: `${(100 * (Math.min(high, end) - low)) / (end - start)}%`,
  });

  return (
    <View accessible className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <AppText weight="strong">{name}</AppText>
        <Badge look={miss ? 'bad' : 'good'} label={miss ?? 'Fits'} />
      </View>
      <View className="h-6 justify-center">
        <View className="h-1 rounded-full bg-track" />
        <View className="absolute h-5 min-w-2 rounded-badge bg-champagne" style={place(range)} />
        <View className="absolute h-2 min-w-2 rounded-full bg-forest" style={place(span)} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Legend
          swatch="rounded-full bg-forest"
          text={`Yours ${formatInput(key, input, decimal)}`}
        />
        <Legend swatch="bg-champagne" text={`Range ${formatRange(key, range, decimal)}`} />
      </View>
    </View>
  );
}

function Legend({ swatch, text }: { swatch: string; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 ${swatch}`} />
      <AppText size="meta" tone="quiet">
        {text}
      </AppText>
    </View>
  );
}

interface ReadingScalesProps {
  readings: Readings;
  mineral: Mineral;
}

/** Draws each reading against the mineral's range. */
export function ReadingScales({ readings, mineral }: ReadingScalesProps): ReactElement {
  return (
    <Card title="Your readings">
      {measurementsOf(readings).map((measurement) => (
        <ReadingScale key={measurement.key} measurement={measurement} mineral={mineral} />
      ))}
      <ObservationChecks readings={readings} mineral={mineral} />
    </Card>
  );
}
