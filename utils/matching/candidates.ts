import { MINERALS, MINERALS_BY_ID } from '@/constants/library';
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

/** Varieties that begin with a place, a person or an acronym keep their capital. */
const PROPER_NAME =
  /^([A-Z]{2}|(Akoya|Apache|Baltic|Biron|Bohemian|Chatham|Dominican|Eilat|Ethiopian|French|Gilson|Hetian|Iceland|Inca|London|Malaya|Oregon|Paraíba|Persian|Qingtian|Shoushan|Slocum|South|Swiss|Tahitian|Transvaal|Welo|Whitby)\b)/;

const stemsOf = (text: string): string[] => text.toLowerCase().split(/[\s()-]+/);

/** "Corundum", or with a variety "Corundum, ruby". No word stands twice: "Spinel, red". */
export function candidateTitle({ name, variety }: Pick<Candidate, 'name' | 'variety'>): string {
  const said = stemsOf(name);
  const rest = variety
    ?.split(' ')
    .filter((word) => !said.includes(stemsOf(word)[0]))
    .join(' ');
  if (!rest) return name;
  return `${name}, ${PROPER_NAME.test(rest) ? rest : rest.charAt(0).toLowerCase() + rest.slice(1)}`;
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
