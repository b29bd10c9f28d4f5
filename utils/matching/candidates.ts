import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
import { GEM_COLORS } from '@/constants/vocabulary';
import type { GemColor, ManMadeKind, Mineral } from '@/types/mineral';
import type { Readings } from '@/types/reading';
import type { Candidate, ResultItem, ResultOrder } from '@/types/session';
import { widenReadings } from '@/utils/readings/spans';
import { compareText, foldText } from '@/utils/text/foldText';
import { capitalize } from '@/utils/text/wording';

import { rankMinerals } from './rankMinerals';

export function manMadeKind({ isSynthetic, syntheticOf }: Mineral): ManMadeKind | null {
  if (!isSynthetic) return null;
  return syntheticOf ? 'synthetic' : 'imitation';
}

/** A restored record may hold an id that the library lacks, which then has to serve as the name. */
export function mineralNameOf(mineralId: string): string {
  return MINERALS_BY_ID.get(mineralId)?.name ?? capitalize(mineralId.replace(/[-_]/g, ' '));
}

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

/** Varieties that surely begin with no place or person, as "Paraíba tourmaline" does. */
const COMMON_NOUN = new RegExp(`^([A-Z][a-z'-]+$|(Star|${GEM_COLORS.map(capitalize).join('|')}) )`);

/** "Corundum", or with a color "Corundum, ruby". */
export function candidateTitle({ name, variety }: Pick<Candidate, 'name' | 'variety'>): string {
  if (!variety) return name;
  const bare = variety.replace(/^Synthetic /, '');
  const title = COMMON_NOUN.test(bare) ? bare.toLowerCase() : bare;
  // "Spinel, red spinel" says it twice.
  const repeated = ` ${name.toLowerCase()}`;
  return `${name}, ${title.endsWith(repeated) ? title.slice(0, -repeated.length) : title}`;
}

/** Rearranges a ranked list. The sort is stable, so ties stay in Match % order. */
export function sortCandidates(ranked: readonly Candidate[], order: ResultOrder): Candidate[] {
  const sorted = [...ranked];
  if (order === 'name') sorted.sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
  if (order === 'ri') sorted.sort((a, b) => a.riDistance - b.riDistance);
  return sorted;
}
