import { MINERALS_BY_ID } from '@/constants/library';
import type { ManMadeKind, Mineral } from '@/types/mineral';
import type { Candidate } from '@/types/session';
import { capitalize } from '@/utils/text/wording';

export function manMadeKind({
  isSynthetic,
  syntheticOf,
  isAssembled,
}: Mineral): ManMadeKind | null {
  if (isAssembled) return 'assembled';
  if (!isSynthetic) return null;
  return syntheticOf ? 'synthetic' : 'imitation';
}

/** A restored record may hold an id that the library lacks, which then has to serve as the name. */
export function mineralNameOf(mineralId: string): string {
  return MINERALS_BY_ID.get(mineralId)?.name ?? capitalize(mineralId.replace(/[-_]/g, ' '));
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
