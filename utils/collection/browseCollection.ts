import type { Decimal } from '@/types/settings';
import type { CollectionOrder, CollectionTab, Specimen } from '@/types/specimen';
import { formatGrouped } from '@/utils/numbers/formatNumber';
import type { Fact } from '@/utils/readings/formatReading';
import { compareText, sortText } from '@/utils/text/foldText';
import { memoizeByIdentity } from '@/utils/text/memoize';

import { specimenTitle } from './identity';
import { CARATS_PER_GRAM } from './measures';

const nameKey = memoizeByIdentity((specimen: Specimen) => sortText(specimenTitle(specimen)));
const numberKey = memoizeByIdentity((specimen: Specimen) =>
  sortText(specimen.catalogNumber.replace(/^#/, '')),
);

const COMPARERS: Record<
  Exclude<CollectionOrder, 'newest'>,
  (a: Specimen, b: Specimen) => number
> = {
  name: (a, b) => compareText(nameKey(a), nameKey(b)),
  carat: (a, b) => (b.carat ?? 0) - (a.carat ?? 0),
  number: (a, b) => compareText(numberKey(a), numberKey(b)),
};

/**
 * Takes the specimens newest first, as the store keeps them; equals stay in that order. Stones
 * that were not weighed come last in either direction.
 */
export function sortSpecimens(
  specimens: readonly Specimen[],
  order: CollectionOrder,
  isReversed = false,
): readonly Specimen[] {
  if (order === 'newest') return isReversed ? [...specimens].reverse() : specimens;
  const compare = COMPARERS[order];
  const isLast = ({ carat }: Specimen): number => Number(order === 'carat' && carat === null);
  return [...specimens].sort(
    isReversed ? (a, b) => isLast(a) - isLast(b) || compare(b, a) : compare,
  );
}

export function filterByTab(
  specimens: readonly Specimen[],
  tab: CollectionTab,
): readonly Specimen[] {
  return tab === 'all' ? specimens : specimens.filter(({ status }) => status === tab);
}

/** Gems and rough are summed apart, since one cabinet piece outweighs a tray of cut stones. */
export function totalWeight(specimens: readonly Specimen[], decimal: Decimal): Fact {
  const carats = { ct: 0, g: 0 };
  for (const { carat, weightUnit } of specimens) carats[weightUnit] += carat ?? 0;
  if (carats.g === 0) return { label: 'Total carats', value: formatGrouped(carats.ct, decimal, 2) };

  const brief = (weight: number, unit: string): string =>
    `${formatGrouped(weight, decimal, 0, weight < 100 ? 2 : 0)} ${unit}`;
  const grams = carats.g / CARATS_PER_GRAM;
  const rough = grams < 1000 ? brief(grams, 'g') : brief(grams / 1000, 'kg');
  return {
    label: 'Total weight',
    value: carats.ct > 0 ? `${brief(carats.ct, 'ct')} + ${rough}` : rough,
  };
}
