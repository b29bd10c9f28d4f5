import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
import type { GemColor } from '@/types/mineral';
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

/**
 * The ranked list. Materials in `keptIds` that the cap would cut take its last places, and the
 * first of them, the likeliest, leads its equals.
 */
export function findCandidates(
  readings: Readings,
  widenings: number,
  keptIds: readonly string[] = [],
): Candidate[] {
  const active = widenReadings(readings, widenings);
  const ranked = rankMinerals(active, MINERALS);
  const cutIds = keptIds.filter((id) => !ranked.some(({ mineralId }) => mineralId === id));
  const added = rankMinerals(
    active,
    [...new Set(cutIds)].flatMap((id) => MINERALS_BY_ID.get(id) ?? []),
  );
  const spare = ranked.filter(({ mineralId }) => !keptIds.includes(mineralId));
  const dropped = spare.slice(spare.length - added.length);
  const leads = ({ mineralId }: ResultItem): number => Number(mineralId === keptIds[0]);
  return [...ranked.filter((result) => !dropped.includes(result)), ...added]
    .sort((a, b) => b.matchPct - a.matchPct || leads(b) - leads(a))
    .map((result) => describeResult(result, readings.color));
}

/** Rearranges a ranked list. The sort is stable, so ties stay in Match % order. */
export function sortCandidates(ranked: readonly Candidate[], order: ResultOrder): Candidate[] {
  const sorted = [...ranked];
  if (order === 'name') sorted.sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
  if (order === 'ri') sorted.sort((a, b) => a.riDistance - b.riDistance);
  return sorted;
}
