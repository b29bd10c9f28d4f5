import type { Notation } from '@/types/settings';
import type { Specimen } from '@/types/specimen';
import { associatesLine, identityTitle, specimenTitle } from '@/utils/collection/identity';
import { formatSize, formatWeight } from '@/utils/collection/measures';

import { localityOf } from './locality';

interface SpecimenWords {
  title: string;
  /** The minerals that the title does not already give. */
  minerals: string;
  locality: string;
  size: string | null;
  weight: string | null;
}

/** How the documents describe a specimen. */
export function specimenWords(specimen: Specimen, notation: Notation): SpecimenWords {
  const { carat, weightUnit } = specimen;
  const title = specimenTitle(specimen);
  const identity = identityTitle(specimen);
  return {
    title,
    minerals: [identity !== title && identity, associatesLine(specimen)].filter(Boolean).join(' '),
    locality: localityOf(specimen),
    size: formatSize(specimen, notation),
    weight: carat === null ? null : formatWeight(carat, weightUnit, notation.decimal),
  };
}
