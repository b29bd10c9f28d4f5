import { MAX_RESULTS, MIN_MATCH_PCT } from '@/constants/limits';
import type { Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import type { ResultItem } from '@/types/session';
import { inputSpan, mineralSpan } from '@/utils/readings/spans';

import { likeliestFirst, weighMinerals } from './likelihood';
import { matchScorer } from './matchScore';

/** The lowest Match % that can still make the list, so that only those rows are weighed. */
function cutOff(scores: readonly number[]): number {
  const counts = new Array<number>(101).fill(0);
  for (const score of scores) counts[score] += 1;
  let listed = 0;
  for (let pct = 100; pct > MIN_MATCH_PCT; pct -= 1) {
    listed += counts[pct];
    if (listed >= MAX_RESULTS) return pct;
  }
  return MIN_MATCH_PCT;
}

function riDistance(reading: Span, mineral: Mineral): number {
  const range = mineralSpan(mineral, 'ri');
  return Math.abs(reading.low + reading.high - range.low - range.high) / 2000;
}

/** The candidates for a stone: highest Match % first, and the likeliest first among equals. */
export function rankMinerals(readings: Readings, minerals: readonly Mineral[]): ResultItem[] {
  const score = matchScorer(readings);
  const scores = minerals.map(score);
  const lowest = cutOff(scores);
  const listable = minerals.filter((_, index) => scores[index] >= lowest);

  const ri = readings.ri && inputSpan(readings.ri);
  return weighMinerals(readings, listable)
    .map(({ mineral, odds, standing }) => ({ mineral, odds, standing, matchPct: score(mineral) }))
    .sort((a, b) => b.matchPct - a.matchPct || likeliestFirst(a, b))
    .slice(0, MAX_RESULTS)
    .map(({ mineral, matchPct }) => ({
      mineralId: mineral.id,
      matchPct,
      riDistance: ri ? riDistance(ri, mineral) : 0,
    }));
}
