import type { Specimen } from '@/types/specimen';
import { compareText, foldedWords, sortText } from '@/utils/text/foldText';
import { memoizeByIdentity } from '@/utils/text/memoize';

/** A storage place in use. "Cabinet B, tray 2" and "cabinet b tray 02" are one place. */
export interface Place {
  /** Empty for the specimens that have no place. */
  key: string;
  /** As its newest specimen spells it. */
  name: string;
  spellings: string[];
  count: number;
  /** When a specimen in it was last saved. */
  usedAt: string;
}

export function placeKey(name: string): string {
  return foldedWords(name).join(' ') || name.trim();
}

function gatherPlaces(specimens: readonly Specimen[]): readonly Place[] {
  const byKey = new Map<string, Place>();
  const bySpelling = new Map<string, Place>();
  for (const { storagePlace: name, updatedAt } of specimens) {
    let place = bySpelling.get(name);
    if (!place) {
      const key = placeKey(name);
      place = byKey.get(key) ?? { key, name, spellings: [], count: 0, usedAt: '' };
      place.spellings.push(name);
      byKey.set(key, place);
      bySpelling.set(name, place);
    }
    place.count += 1;
    if (updatedAt > place.usedAt) place.usedAt = updatedAt;
  }
  return [...byKey.values()];
}

export const placesOf = memoizeByIdentity(gatherPlaces);

export function keptIn(specimens: readonly Specimen[], name: string): Specimen[] {
  const key = placeKey(name);
  const spellings = placesOf(specimens).find((place) => place.key === key)?.spellings;
  return specimens.filter(({ storagePlace }) => spellings?.includes(storagePlace));
}

/** The places that have a word beginning with each typed word, in order of name. */
export function findPlaces(places: readonly Place[], text: string): Place[] {
  const words = foldedWords(text);
  return places
    .filter(({ key }) => words.every((word) => ` ${key}`.includes(` ${word}`)))
    .map((place) => ({ place, order: sortText(place.key) }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ place }) => place);
}

const MAX_SUGGESTIONS = 4;

/** The places in use that the form offers for this text, the latest first. */
export function suggestPlaces(specimens: readonly Specimen[], text: string): string[] {
  const places = findPlaces(placesOf(specimens), text).filter(({ key }) => key);
  if (places.some(({ name }) => name === text)) return [];
  const typed = placeKey(text);
  return places
    .sort(
      (a, b) =>
        Number(b.key === typed) - Number(a.key === typed) || compareText(b.usedAt, a.usedAt),
    )
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
}
