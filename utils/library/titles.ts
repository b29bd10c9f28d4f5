import { MINERALS_BY_ID, PROPER_NAMES } from '@/constants/library';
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

/** A variety keeps its capital when it begins with an acronym or a proper name. */
const keepsCapital = (variety: string): boolean =>
  /^[A-Z]{2}/.test(variety) || PROPER_NAMES.some((name) => `${variety} `.startsWith(`${name} `));

const stemsOf = (text: string): string[] => text.toLowerCase().split(/[\s()-]+/);

/** "Corundum", or with a variety "Corundum, ruby". No word stands twice: "Spinel, red". */
export function candidateTitle({ name, variety }: Pick<Candidate, 'name' | 'variety'>): string {
  const said = stemsOf(name);
  const rest = variety
    ?.split(' ')
    .filter((word) => !said.includes(stemsOf(word)[0]))
    .join(' ');
  if (!rest) return name;
  return `${name}, ${keepsCapital(rest) ? rest : rest.charAt(0).toLowerCase() + rest.slice(1)}`;
}
