import { inputWords } from '@/utils/readings/inputs';
import { listOf } from '@/utils/text/wording';

import type { Contender } from './contenders';
import { sumOf } from './density';

/** The share of the odds at which a twin, or glass, must be mentioned. */
const WORTH_A_WORD = 0.02;

/** Whether a twin of the other origin has at least this much of the named material's odds. */
export function hasRivalTwin({ members: [own, ...twins] }: Contender, share: number): boolean {
  return twins.some(
    ({ mineral, odds }) =>
      mineral.isSynthetic !== own.mineral.isSynthetic && odds >= share * own.odds,
  );
}

/** Owns up to what the likeliest material misses. */
export function missCautions(lead: Contender | undefined): string[] {
  if (!lead?.misses.length) return [];
  return [`${lead.mineral.name} fits all but the ${listOf(lead.misses.map(inputWords))}.`];
}

/** What must be said of the named materials' origin. Nothing ever calls a stone natural. */
export function originCautions(named: readonly Contender[]): string[] {
  const inDoubt = named
    .filter((each) => hasRivalTwin(each, WORTH_A_WORD))
    .map(({ mineral }) => mineral);
  const naturals = inDoubt.filter(({ isSynthetic }) => !isSynthetic).map(({ name }) => name);
  if (naturals.length === 0)
    return inDoubt.length > 0 ? ['Its natural twin is not ruled out.'] : [];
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
