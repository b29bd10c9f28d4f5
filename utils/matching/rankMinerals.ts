import { MAX_RESULTS, MIN_MATCH_PCT } from '@/constants/limits';
import { PARAM_KEYS } from '@/constants/readings';
import type { Mineral } from '@/types/mineral';
import type { Readings, Span } from '@/types/reading';
import type { ResultItem } from '@/types/session';
import { inputSpan, mineralSpan } from '@/utils/readings/spans';
import { compareText } from '@/utils/text/foldText';

import { likelihoodScorer } from './likelihood';
import { matchScorer } from './matchScore';

interface Contender {
  mineral: Mineral;
  matchPct: number;
  odds: number;
}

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

function readsTheSame(a: Mineral, b: Mineral): boolean {
  return PARAM_KEYS.every((key) => {
    const [first, second] = [mineralSpan(a, key), mineralSpan(b, key)];
    return first.low === second.low && first.high === second.high;
  });
}

/**
 * Narrower ranges and fewer colors must not make a natural stone look lab-grown. A synthetic may
 * pass its twin only if it is as common and reads differently, as flame-fusion spinel does.
 */
function holdBehindTwins(contenders: readonly Contender[]): void {
  for (const synthetic of contenders) {
    const { syntheticOf, commonness } = synthetic.mineral;
    const twin = syntheticOf && contenders.find(({ mineral }) => mineral.id === syntheticOf);
    if (!twin || twin.matchPct !== synthetic.matchPct) continue;
    if (commonness !== twin.mineral.commonness || readsTheSame(twin.mineral, synthetic.mineral)) {
      synthetic.odds = Math.min(synthetic.odds, twin.odds);
    }
  }
}

function byRank(a: Contender, b: Contender): number {
  return (
    b.matchPct - a.matchPct ||
    b.odds - a.odds ||
    Number(a.mineral.isSynthetic) - Number(b.mineral.isSynthetic) ||
    compareText(a.mineral.name, b.mineral.name)
  );
}

function riDistance(reading: Span, mineral: Mineral): number {
  const range = mineralSpan(mineral, 'ri');
  return Math.abs(reading.low + reading.high - range.low - range.high) / 2000;
}

/** The candidates for a stone: highest Match % first, and the likeliest first among equals. */
export function rankMinerals(readings: Readings, minerals: readonly Mineral[]): ResultItem[] {
  const scores = minerals.map(matchScorer(readings));
  const lowest = cutOff(scores);
  const oddsOf = likelihoodScorer(readings);

  const contenders: Contender[] = [];
  minerals.forEach((mineral, index) => {
    const matchPct = scores[index];
    if (matchPct >= lowest) contenders.push({ mineral, matchPct, odds: oddsOf(mineral) });
  });
  holdBehindTwins(contenders);

  const ri = readings.ri && inputSpan(readings.ri);
  return contenders
    .sort(byRank)
    .slice(0, MAX_RESULTS)
    .map(({ mineral, matchPct }) => ({
      mineralId: mineral.id,
      matchPct,
      riDistance: ri ? riDistance(ri, mineral) : 0,
    }));
}
