import type { Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import { inputSpan } from '@/utils/readings/spans';

import { matchScorer } from './matchScore';
import { rankMinerals } from './rankMinerals';

const MAX_AGGREGATES = 3;

/** Glass is made to many recipes, so it ranks low among ties even when every reading allows it. */
export function isGlassPossible(readings: Readings, minerals: readonly Mineral[]): boolean {
  const score = matchScorer(readings);
  return minerals.some((mineral) => mineral.isGlass && score(mineral) === 100);
}

/** Aggregates show one shadow edge, which is easily entered as a birefringence of 0. */
export function overlookedAggregates(readings: Readings, minerals: readonly Mineral[]): Mineral[] {
  if (!readings.birefringence || inputSpan(readings.birefringence).high > 0) return [];
  const aggregates = minerals.filter((each) => each.isAggregate && each.birefringenceMin > 0);
  return rankMinerals({ ...readings, birefringence: null }, aggregates)
    .filter(({ matchPct }) => matchPct === 100 && (readings.ri || readings.sg))
    .slice(0, MAX_AGGREGATES)
    .flatMap(({ mineralId }) => aggregates.filter(({ id }) => id === mineralId));
}
