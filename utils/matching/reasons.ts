import { PARAM_RULES } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { ObservationKey } from '@/types/observations';
import type { InputKey, Readings } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { formatSpan, formatThousandths } from '@/utils/readings/formatReading';
import { inputName, inputWords, isMatched, isMeasured, needsEdges } from '@/utils/readings/inputs';
import { describeResults, describeSeen, observationsOf } from '@/utils/readings/observations';
import {
  gapBetween,
  isOverLimit,
  measurementsOf,
  mineralSpan,
  showsTwoEdges,
} from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';
import { capitalize, dotted, listOf } from '@/utils/text/wording';

import { expectedResults } from './observationChance';

export interface Reasons {
  /** "RI and color fit", or empty. */
  fits: string;
  /** "SG 0.04 high · Not uniaxial", or empty. */
  misses: string;
}

export interface CheckedObservation {
  key: ObservationKey;
  seen: readonly string[];
  /** What was seen and is not expected of the material. Null when it has no data for the test. */
  unexpected: readonly string[] | null;
}

/** More tests than this that fit are counted, not named. */
const NAMED_TESTS = 2;

/** How far the reading lies from the mineral's range ("0.04 high"), or null when it fits. */
export function describeMiss(
  { key, span }: Measurement,
  mineral: Mineral,
  decimal: Decimal,
): string | null {
  const range = mineralSpan(mineral, key);
  const gap = gapBetween(span, range);
  if (gap === 0) return null;
  return `${formatThousandths(key, gap, decimal)} ${span.low > range.high ? 'high' : 'low'}`;
}

export function checkObservations(readings: Readings, mineral: Mineral): CheckedObservation[] {
  return observationsOf(readings).map(({ key, seen }) => {
    const results = expectedResults(key, mineral, readings.color);
    return { key, seen, unexpected: results && seen.filter((value) => !results.includes(value)) };
  });
}

function describeUnexpected(key: ObservationKey, values: readonly string[]): string {
  const words = describeSeen(key, values).toLowerCase();
  if (key === 'color') return `Not listed in ${words}`;
  return key === 'opticCharacter' ? `Not ${words}` : `${inputName(key)}: ${words} not expected`;
}

/** Takes the readings as measured. A widened range would seem to fit where no reading does. */
export function explainMatch(readings: Readings, mineral: Mineral, decimal: Decimal): Reasons {
  const fitting: InputKey[] = [];
  const misses: string[] = [];
  for (const measurement of measurementsOf(readings)) {
    const miss = describeMiss(measurement, mineral, decimal);
    if (miss) misses.push(`${PARAM_RULES[measurement.key].shortName} ${miss}`);
    else fitting.push(measurement.key);
  }
  const isEdgesOnly =
    showsTwoEdges(readings.ri) && !readings.birefringence && !readings.opticCharacter;
  if (isEdgesOnly && mineral.opticCharacter === 'isotropic') misses.push('Shows one edge, not two');
  for (const { key, unexpected } of checkObservations(readings, mineral)) {
    if (unexpected?.length) misses.push(describeUnexpected(key, unexpected));
    else if (unexpected) fitting.push(key);
  }

  const tests = fitting.filter((key) => !isMatched(key));
  const words = [
    ...fitting.filter(isMatched).map(inputWords),
    ...(tests.length > NAMED_TESTS ? [`${tests.length} more tests`] : tests.map(inputWords)),
  ];
  const verb = fitting.length === 1 ? 'fits' : 'fit';
  return {
    fits: words.length ? capitalize(`${listOf(words)} ${verb}`) : '',
    misses: dotted(misses),
  };
}

/** What a material would show in a test: "1.544–1.553", "Single or anomalous", "Sometimes star". */
export function describeExpected(
  key: InputKey,
  mineral: Mineral,
  { color }: Pick<Readings, 'color'>,
  decimal: Decimal,
): string {
  if (key === 'ri' && mineral.isRiUnmeasurable) return 'Not measurable';
  if (key === 'ri' && isOverLimit(mineral)) return 'Over the limit';
  if (key === 'color') return capitalize(mineral.typicalColors.slice(0, 3).join(', '));
  if (needsEdges(key) && mineral.isAggregate) return 'One blurred edge';
  if (isMeasured(key)) return formatSpan(key, mineralSpan(mineral, key), decimal);
  const results = expectedResults(key, mineral, color);
  return results ? describeResults(key, results) : 'No data';
}
