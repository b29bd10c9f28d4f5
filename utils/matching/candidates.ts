import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
import type { GemColor, Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import type { Candidate, ResultItem, ResultOrder } from '@/types/session';
import { manMadeKind, mineralNameOf } from '@/utils/library/titles';
import { widenReadings } from '@/utils/readings/spans';
import { compareText, foldText } from '@/utils/text/foldText';

import { rankMinerals } from './rankMinerals';

/** Adds what a row shows. */
export function describeResult(result: ResultItem, color: GemColor | null): Candidate {
  const mineral = MINERALS_BY_ID.get(result.mineralId);
  const name = mineralNameOf(result.mineralId);
  if (!mineral) return { ...result, name, variety: null, kind: null, figures: null };
  const { riMin, riMax, sgMin, sgMax } = mineral;
  const variety = (color && mineral.colorVarieties[color]) ?? null;
  const figures = { riMin, riMax, sgMin, sgMax };
  return { ...result, name, variety, kind: manMadeKind(mineral), figures };
}

export function findCandidates(readings: Readings, widenings: number): Candidate[] {
  return rankMinerals(widenReadings(readings, widenings), MINERALS).map((result) =>
    describeResult(result, readings.color),
  );
}

/** The minerals that share the highest Match %, likeliest first. */
export function leadersOf(candidates: readonly Candidate[]): Mineral[] {
  return candidates
    .filter(({ matchPct }) => matchPct === candidates[0].matchPct)
    .flatMap(({ mineralId }) => MINERALS_BY_ID.get(mineralId) ?? []);
}

/** Rearranges a ranked list. The sort is stable, so ties stay in Match % order. */
export function sortCandidates(ranked: readonly Candidate[], order: ResultOrder): Candidate[] {
  const sorted = [...ranked];
  if (order === 'name') sorted.sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
  if (order === 'ri') sorted.sort((a, b) => a.riDistance - b.riDistance);
  return sorted;
}
