import { PARAM_RULES, REFRACTOMETER_LIMIT } from '@/constants/readings';
import { EXTRA_TEST_KEYS, OBSERVATIONS } from '@/types/observations';
import type { ParamInput, ParamKey, Readings, Span } from '@/types/reading';
import type { ResultFigures } from '@/types/session';
import type { Decimal } from '@/types/settings';
import { formatNumber } from '@/utils/numbers/formatNumber';
import { capitalize, dotted, listOf } from '@/utils/text/wording';

import { describeSeen, seenIn } from './observations';
import type { Observed } from './observations';
import { inputSpan, measurementsOf, spanBetween } from './spans';

export interface Fact {
  label: string;
  value: string;
}

export function formatThousandths(key: ParamKey, thousandths: number, decimal: Decimal): string {
  return formatNumber(thousandths / 1000, decimal, PARAM_RULES[key].decimals);
}

export function formatSpan(key: ParamKey, { low, high }: Span, decimal: Decimal): string {
  const from = formatThousandths(key, low, decimal);
  return low === high ? from : `${from}–${formatThousandths(key, high, decimal)}`;
}

/** A material's range. One with no RI to measure has the whole over-the-limit span in its place. */
export function formatRange(key: ParamKey, range: Span, decimal: Decimal): string {
  const isStandIn =
    key === 'ri' && range.low === REFRACTOMETER_LIMIT && range.high === PARAM_RULES.ri.high;
  return isStandIn ? 'not measurable' : formatSpan(key, range, decimal);
}

export function formatInput(key: ParamKey, input: ParamInput, decimal: Decimal): string {
  if (input.source === 'overLimit') return 'Over the limit';
  const figures = formatSpan(key, inputSpan(input), decimal);
  return input.source === 'spot' ? `${figures} (spot)` : figures;
}

/** The inputs that count toward Match %, in the order of the form. */
export function matchedFacts(readings: Readings, decimal: Decimal): Fact[] {
  const facts = measurementsOf(readings).map(({ key, input }) => ({
    label: PARAM_RULES[key].shortName,
    value: formatInput(key, input, decimal),
  }));
  const { opticCharacter, color } = readings;
  if (opticCharacter) facts.push({ label: 'Optic', value: capitalize(opticCharacter) });
  if (color) facts.push({ label: 'Color', value: capitalize(color) });
  return facts;
}

/** What the further tests showed. */
export function observationFacts(readings: Observed): Fact[] {
  const facts = EXTRA_TEST_KEYS.flatMap((key) => {
    const seen = seenIn(readings, key);
    return seen ? [{ label: OBSERVATIONS[key].name, value: describeSeen(key, seen) }] : [];
  });
  return readings.observations?.isMounted
    ? [...facts, { label: 'Setting', value: 'Mounted' }]
    : facts;
}

export function weightFacts({ sg }: Readings, decimal: Decimal): Fact[] {
  const weights = sg?.weights;
  if (!weights) return [];
  return (['air', 'water'] as const).map((medium) => ({
    label: `In ${medium}`,
    value: `${formatNumber(weights[medium], decimal, 2, 6)} ${weights.unit}`,
  }));
}

/** All that was entered about a stone. */
export function readingFacts(readings: Readings, decimal: Decimal): Fact[] {
  return [
    ...matchedFacts(readings, decimal),
    ...weightFacts(readings, decimal),
    ...observationFacts(readings),
  ];
}

/** "Polariscope: double · Setting: mounted" */
export function summarizeFacts(facts: readonly Fact[]): string {
  return dotted(facts.map(({ label, value }) => `${label}: ${value.toLowerCase()}`));
}

/** The inputs that count toward Match %, in a line. */
export function summarizeReadings(readings: Readings, decimal: Decimal): string {
  // A figure needs its label. "Uniaxial" and "Red" speak for themselves.
  const figures = measurementsOf(readings).length;
  return dotted(
    matchedFacts(readings, decimal).map(({ label, value }, index) =>
      index < figures ? `${label} ${value}` : value,
    ),
  );
}

/** "SG not used", or empty when every typed reading counts. */
export function describeUnused(unused: readonly ParamKey[]): string {
  const names = listOf(unused.map((key) => PARAM_RULES[key].shortName));
  return names && `${names} not used`;
}

export function formatFigures(
  { riMin, riMax, sgMin, sgMax }: ResultFigures,
  decimal: Decimal,
): string[] {
  const ri = formatRange('ri', spanBetween(riMin, riMax), decimal);
  return [`RI ${ri}`, `SG ${formatSpan('sg', spanBetween(sgMin, sgMax), decimal)}`];
}
