import type { Mineral } from '@/types/mineral';
import type { ParamInput, Readings } from '@/types/reading';
import { inputSpan, isOpenEnded } from '@/utils/readings/spans';

import { likelihoodScorer } from './likelihood';
import { matchScorer } from './matchScore';
import { rankMinerals } from './rankMinerals';
import { speciesOf } from '@/utils/library/species';

const MAX_AGGREGATES = 3;

/** How many times likelier than rank 1 a near miss must be before it is pointed out. */
const CLEARLY_LIKELIER = 3;
/** How many points of Match % it may trail by. */
const NEAR_MISS_PCT = 15;

/** The least distance, in thousandths, at which two shadow edges are surely two. */
const DISTINCT_EDGES = 4;

/** A typed range that ends on hundredths, such as 1.50–1.52, may be only a margin of doubt. */
function showsTwoEdges(ri: ParamInput | null): boolean {
  if (!ri || ri.source || isOpenEnded(ri)) return false;
  const { low, high } = inputSpan(ri);
  return high - low >= DISTINCT_EDGES && (low % 10 !== 0 || high % 10 !== 0);
}

/** Glass is made to many recipes, so it ranks low among ties even when every reading allows it. */
export function isGlassPossible(readings: Readings, minerals: readonly Mineral[]): boolean {
  if (!readings.birefringence && !readings.opticCharacter && showsTwoEdges(readings.ri))
    return false;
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

/**
 * A reading that is a hair off costs a narrow material Match % and a wide one nothing: quartz
 * weighed at 2.69 falls behind scapolite. Takes the listed minerals in Match % order.
 */
export function likelierNearMiss(readings: Readings, ranked: readonly Mineral[]): Mineral | null {
  const odds = ranked.map(likelihoodScorer(readings));
  const likeliest = odds.indexOf(Math.max(...odds));
  if (likeliest < 1 || odds[likeliest] < CLEARLY_LIKELIER * odds[0]) return null;

  const species = speciesOf(ranked[likeliest]);
  const [nearMiss] = ranked.filter((mineral) => speciesOf(mineral) === species);
  const score = matchScorer(readings);
  const behind = score(ranked[0]) - score(nearMiss);
  return behind > 0 && behind <= NEAR_MISS_PCT ? nearMiss : null;
}
