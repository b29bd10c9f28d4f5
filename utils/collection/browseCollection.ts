import type { CollectionOrder, CollectionTab, Specimen } from '@/types/specimen';
import { compareText, foldText } from '@/utils/text/foldText';

import { specimenTitle } from './identity';

/** Records never change in place, so what is derived from one holds as long as it lives. */
function perSpecimen(derive: (specimen: Specimen) => string): (specimen: Specimen) => string {
  const cache = new WeakMap<Specimen, string>();
  return (specimen) => {
    let text = cache.get(specimen);
    if (text === undefined) {
      text = derive(specimen);
      cache.set(specimen, text);
    }
    return text;
  };
}

const searchText = perSpecimen((each) =>
  foldText(
    [
      specimenTitle(each),
      each.mineralName,
      each.variety,
      each.catalogNumber,
      each.storagePlace,
      each.originNotes,
      each.notes,
    ].join('\n'),
  ),
);

/** Pads numbers, so that "Parcel 9" sorts before "Parcel 10". */
const sortText = (text: string): string =>
  foldText(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const nameKey = perSpecimen((specimen) => sortText(specimenTitle(specimen)));
const numberKey = perSpecimen((specimen) => sortText(specimen.catalogNumber));

const COMPARERS: Record<
  Exclude<CollectionOrder, 'newest'>,
  (a: Specimen, b: Specimen) => number
> = {
  name: (a, b) => compareText(nameKey(a), nameKey(b)),
  carat: (a, b) => (b.carat ?? 0) - (a.carat ?? 0),
  number: (a, b) => compareText(numberKey(a), numberKey(b)),
};

/** Takes the specimens newest first, as the store keeps them; equals stay in that order. */
export function sortSpecimens(
  specimens: readonly Specimen[],
  order: CollectionOrder,
): readonly Specimen[] {
  return order === 'newest' ? specimens : [...specimens].sort(COMPARERS[order]);
}

/** The specimens that hold every word of the query, in any of their text fields. */
export function searchSpecimens(
  specimens: readonly Specimen[],
  query: string,
): readonly Specimen[] {
  const words = foldText(query).match(/[^\s,#]+/g);
  if (!words) return specimens;
  return specimens.filter((specimen) => {
    const text = searchText(specimen);
    return words.every((word) => text.includes(word));
  });
}

export function filterByTab(
  specimens: readonly Specimen[],
  tab: CollectionTab,
): readonly Specimen[] {
  return tab === 'all' ? specimens : specimens.filter(({ status }) => status === tab);
}

export function totalCarats(specimens: readonly Specimen[]): number {
  return specimens.reduce((sum, { carat }) => sum + (carat ?? 0), 0);
}
