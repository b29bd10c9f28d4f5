import { SPOT_MARGIN } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { InputKey, Readings } from '@/types/reading';
import { aggregateShare } from '@/utils/library/testResults';
import { observationsOf } from '@/utils/readings/observations';
import {
  gapBetween,
  isOpenEnded,
  mayBeSpot,
  measurementsOf,
  mineralSpan,
  showsTwoEdges,
} from '@/utils/readings/spans';
import type { Measurement } from '@/utils/readings/spans';

import { allowsObservation } from './observationChance';

/** How far a careful reading can be off: in thousandths, and for SG as a share of the value. */
const EDGE_ALLOWANCE = 5;
const SG_ALLOWANCE = 0.015;

/** How far a reading lies outside a material's range, where 1 is the most that error explains. */
export function missOf({ key, input, span }: Measurement, mineral: Mineral): number {
  const range = mineralSpan(mineral, key);
  const gap = gapBetween(span, range);
  if (key === 'sg') return gap / (SG_ALLOWANCE * span.low);
  if (key === 'birefringence') {
    if (span.low === 0 && aggregateShare(mineral, null) > 0) return 0;
    // No error in reading one edge makes two of it.
    return mineral.opticCharacter === 'isotropic' ? gap : gap / EDGE_ALLOWANCE;
  }
  if (mineral.isRiUnmeasurable && !isOpenEnded(input)) return Infinity;
  if (showsTwoEdges(input)) {
    return Math.max(0, range.low - span.low, span.high - range.high) / EDGE_ALLOWANCE;
  }
  return gap / (mayBeSpot(input) ? SPOT_MARGIN : EDGE_ALLOWANCE);
}

/** Makes the function that lists the inputs which a material misses by more than error explains. */
export function missFinder(readings: Readings): (mineral: Mineral) => InputKey[] {
  const measurements = measurementsOf(readings);
  const observed = observationsOf(readings);
  return (mineral) =>
    [
      ...measurements.filter((each) => missOf(each, mineral) > 1),
      ...observed.filter(({ key, seen }) => !allowsObservation(key, seen, mineral, readings.color)),
    ].map(({ key }) => key);
}
