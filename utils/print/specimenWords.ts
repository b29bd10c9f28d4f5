import type { Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { associatesLine, identityTitle, specimenTitle } from '@/utils/collection/identity';
import { formatSize, formatWeight } from '@/utils/collection/measures';

interface SpecimenWords {
  title: string;
  /** The minerals that the title does not already give. */
  minerals: string;
  locality: string;
  size: string | null;
  weight: string | null;
}

const LONGEST_LOCALITY = 200;

/** The first line of the origin notes, which a comma continues. Later lines are remarks. */
function localityOf(originNotes: string): string {
  const [line] = originNotes
    .trim()
    .replace(/,[ \t]*[\r\n]+/g, ', ')
    .split(/[\r\n]/, 1);
  const letters = Array.from(line);
  return letters.length > LONGEST_LOCALITY
    ? `${letters.slice(0, LONGEST_LOCALITY).join('')}…`
    : line;
}

/** How the documents describe a specimen. */
export function specimenWords(specimen: Specimen, notation: Notation): SpecimenWords {
  const { carat, weightUnit } = specimen;
  const title = specimenTitle(specimen);
  const identity = identityTitle(specimen);
  return {
    title,
    minerals: [identity !== title && identity, associatesLine(specimen)].filter(Boolean).join(' '),
    locality: localityOf(specimen.originNotes),
    size: formatSize(specimen, notation),
    weight: carat === null ? null : formatWeight(carat, weightUnit, notation.decimal),
  };
}
