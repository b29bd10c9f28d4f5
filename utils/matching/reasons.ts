import { PARAM_RULES } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import type { Decimal } from '@/types/settings';
import { formatThousandths } from '@/utils/readings/formatReading';
import { gapBetween, measurementsOf, mineralSpan } from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';
import { capitalize, dotted, listOf } from '@/utils/text/wording';

import { measuredPoints } from './matchScore';

export interface Reasons {
  /** "RI and color fit", or empty. */
  fits: string;
  /** "SG 0.04 high · Not uniaxial", or empty. */
  misses: string;
}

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

export function explainMatch(readings: Readings, mineral: Mineral, decimal: Decimal): Reasons {
  const fits: string[] = [];
  const misses: string[] = [];
  for (const measurement of measurementsOf(readings)) {
    const { key } = measurement;
    const miss = describeMiss(measurement, mineral, decimal);
    if (miss) misses.push(`${PARAM_RULES[key].shortName} ${miss}`);
    else fits.push(key === 'birefringence' ? key : PARAM_RULES[key].shortName);
  }

  const { opticCharacter, color } = readings;
  if (opticCharacter === mineral.opticCharacter) fits.push('optic character');
  else if (opticCharacter) misses.push(`Not ${opticCharacter}`);
  if (color && mineral.colors.includes(color)) fits.push('color');
  else if (color) misses.push(`Not listed in ${color}`);

  const verb = fits.length === 1 ? 'fits' : 'fit';
  return { fits: fits.length ? capitalize(`${listOf(fits)} ${verb}`) : '', misses: dotted(misses) };
}

/** False for a mineral that scores on color or optic character alone. */
export function scoresOnMeasurement(readings: Readings, mineral: Mineral): boolean {
  return measurementsOf(readings).some((measurement) => measuredPoints(measurement, mineral) > 0);
}
