import { OBSERVATIONS } from '@/types/observations';
import type { Readings } from '@/types/reading';
import { inputWords } from '@/utils/readings/inputs';
import { describeSeen } from '@/utils/readings/observations';
import { listOf } from '@/utils/text/wording';

import type { Contender } from './contenders';
import { sumOf } from './density';
import type { Weighed } from './likelihood';
import { checkObservations } from './reasons';

/** The share of the odds at which glass, or a synthetic twin, must be mentioned. */
const WORTH_A_WORD = 0.02;

/** The part of a synthetic's odds at which its natural twin is still a rival. */
const RIVAL_NATURAL = 0.08;

/** The twins of the other origin that the evidence does not set apart from the named material. */
export function rivalTwins({ members: [own, ...twins] }: Contender): Weighed[] {
  const { isSynthetic } = own.mineral;
  const least = own.odds * (isSynthetic ? RIVAL_NATURAL : WORTH_A_WORD);
  return twins.filter(({ mineral, odds }) => mineral.isSynthetic !== isSynthetic && odds >= least);
}

/** Owns up to what the likeliest material misses. */
export function missCautions(lead: Contender | undefined, readings: Readings): string[] {
  if (!lead?.misses.length) return [];
  const checked = checkObservations(readings, lead.mineral);
  const words = lead.misses.map((key) => {
    const signs = checked.find((each) => each.key === key && OBSERVATIONS[key].isList);
    return signs?.unexpected
      ? describeSeen(signs.key, signs.unexpected).toLowerCase()
      : inputWords(key);
  });
  return [`${lead.mineral.name} fits all but the ${listOf(words)}.`];
}

/** What must be said of the named materials' origin. Nothing ever calls a stone natural. */
export function originCautions(named: readonly Contender[]): string[] {
  const inDoubt = named.filter((each) => rivalTwins(each).length > 0).map(({ mineral }) => mineral);
  const naturals = inDoubt.filter(({ isSynthetic }) => !isSynthetic).map(({ name }) => name);
  if (naturals.length === 0) return inDoubt.length > 0 ? ['A natural stone is not ruled out.'] : [];
  return [
    named.length === 1 ? 'Natural or synthetic.' : `${listOf(naturals)}: natural or synthetic.`,
  ];
}

/** Glass is made to many recipes, so it seldom leads even when every reading allows it. */
export function glassCautions(
  named: readonly Contender[],
  contenders: readonly Contender[],
): string[] {
  const glasses = contenders.filter(
    ({ mineral, misses }) => mineral.isGlass && misses.length === 0,
  );
  const isWorthIt = sumOf(glasses.map(({ earnedShare }) => earnedShare)) >= WORTH_A_WORD;
  return isWorthIt && !named.some(({ mineral }) => mineral.isGlass)
    ? ['Glass is not ruled out.']
    : [];
}
