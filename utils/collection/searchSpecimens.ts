import { MINERALS_BY_ID } from '@/constants/library';
import { GEM_COLORS, STONE_FORM_LABELS } from '@/constants/vocabulary';
import type { Specimen } from '@/types/specimen';
import { foldedWords, foldText } from '@/utils/text/foldText';
import { memoizeByIdentity } from '@/utils/text/memoize';

import { catalogKey } from './catalogNumbers';
import { specimenTitle } from './identity';
import { libraryWords, synonymsOf } from './libraryWords';
import { placesOf } from './places';

/** What a stone is called and numbered. */
function namesOf(specimen: Specimen): string {
  const { color, mineralName, variety, catalogNumber, formerNumbers } = specimen;
  const mineral = MINERALS_BY_ID.get(specimen.mineralId);
  const kind = variety ?? (color && mineral?.colorVarieties[color]) ?? '';
  const hue = color === 'gray' ? 'grey gray' : (color ?? '');
  return [
    specimenTitle(specimen),
    `${hue} ${mineralName ?? ''}`,
    `${hue} ${kind}`,
    mineral && synonymsOf(mineral),
    catalogNumber,
    formerNumbers,
  ].join('\n');
}

const searchText = memoizeByIdentity((each: Specimen) =>
  foldText(
    [
      namesOf(each),
      each.associates,
      each.stoneForm && STONE_FORM_LABELS[each.stoneForm],
      each.storagePlace,
      each.acquiredOn.slice(0, 4),
      each.source,
      each.originNotes,
      each.notes,
    ].join('\n'),
  ),
);

/** Folds the text of these specimens ahead of a search, which then has only to compare. */
export function prepareSearch(specimens: readonly Specimen[]): void {
  for (const specimen of specimens) searchText(specimen);
}

const LETTER = 'a-z\\u00c0-\\u052f';
const ONE_LETTER = new RegExp(`^[${LETTER}]$`);

/** The letter leads the pattern, so that the engine can skip to it. */
const wordBeginning = (letter: string): string => `${letter}(?<![${LETTER}].)`;

/** Keeps a long paste from being tried against the places in every way. */
const MAX_PLACE_WORDS = 12;

/** A number or a single letter stands whole, and "red" is not in "colored". */
function testFor(word: string): (text: string) => boolean {
  let source: string | undefined;
  if (/^\d/.test(word)) source = `(?:^|[^\\d.]|\\D\\.)0*${word.replace(/\./g, '\\.')}(?!\\.?\\d)`;
  else if (ONE_LETTER.test(word)) source = `${wordBeginning(word)}(?![${LETTER}])`;
  else if (GEM_COLORS.some((color) => color === word)) source = `\\b${word}`;
  const pattern = source ? new RegExp(source) : null;
  return (text) => text.includes(word) && (pattern?.test(text) ?? true);
}

function withWords(specimens: readonly Specimen[], words: string[]): Specimen[] {
  const tests = words.map(testFor);
  return specimens.filter((specimen) => {
    const text = searchText(specimen);
    return tests.every((test) => test(text));
  });
}

const hasPhrase = (words: string, phrase: string): boolean => ` ${words} `.includes(` ${phrase} `);

/** The spellings of the places that a phrase names: one place with its parts, or else "tray 2" of each. */
function placesNamed(specimens: readonly Specimen[], phrase: string): string[] {
  const places = placesOf(specimens).filter(({ key }) => hasPhrase(key, phrase));
  const isWhole = places.some(({ key }) => key === phrase);
  if (!isWhole && !phrase.includes(' ')) return [];
  return places
    .filter(({ key }) => !isWhole || `${key} `.startsWith(`${phrase} `))
    .flatMap(({ spellings }) => spellings);
}

/** Where words name a place, keeps only the hits that are kept there or are called so themselves. */
function inNamedPlaces(all: readonly Specimen[], found: Specimen[], words: string[]): Specimen[] {
  let hits = found;
  for (let from = 0; from < words.length && hits.length > 0; from++) {
    for (let to = Math.min(words.length, from + MAX_PLACE_WORDS); to > from; to--) {
      const run = words.slice(from, to);
      const phrase = run.join(' ');
      const spellings = new Set(placesNamed(all, phrase));
      if (spellings.size === 0) continue;
      const isCalledSo = (name: string): boolean =>
        name.includes(run[0]) && hasPhrase(foldedWords(name).join(' '), phrase);
      hits = hits.filter(
        (each) =>
          spellings.has(each.storagePlace) || foldText(namesOf(each)).split('\n').some(isCalledSo),
      );
      from = to - 1;
      break;
    }
  }
  return hits;
}

/** `42` puts #0042 first, and after it JM-42 and a specimen that was once numbered so. */
function numberedFirst(hits: Specimen[], query: string, words: string[]): Specimen[] {
  const [key, phrase] = [catalogKey(query), words.join(' ')];
  const digits = words.find((word) => /^\d/.test(word));
  if (!digits) return hits;
  const holds = (number: string): boolean =>
    number.includes(digits) && hasPhrase(foldedWords(number).join(' '), phrase);
  const ranks: Specimen[][] = [[], [], []];
  for (const hit of hits) {
    if (holds(hit.catalogNumber)) ranks[catalogKey(hit.catalogNumber) === key ? 0 : 1].push(hit);
    else ranks[hit.formerNumbers.some(holds) ? 1 : 2].push(hit);
  }
  return ranks.flat();
}

/** A last letter that finds nothing is a word just begun, unless it counts places: "Cabinet C". */
function isWordBegun(specimens: readonly Specimen[], query: string, words: string[]): boolean {
  const [last, before] = [...words].reverse();
  return (
    ONE_LETTER.test(last) &&
    foldText(query).endsWith(last) &&
    !(before && placesOf(specimens).some(({ key }) => hasPhrase(key, before)))
  );
}

/** The specimens that hold every word of the query, in the order given but for their numbers. */
export function searchSpecimens(
  specimens: readonly Specimen[],
  query: string,
): readonly Specimen[] {
  const words = foldedWords(query);
  if (words.length === 0) {
    const signs = query.replace(/[\s,#]/g, '');
    return signs ? specimens.filter((each) => searchText(each).includes(signs)) : specimens;
  }
  const hits = withWords(specimens, words);
  if (hits.length === 0 && isWordBegun(specimens, query, words)) {
    const begun = new RegExp(wordBeginning(words[words.length - 1]));
    return withWords(specimens, words.slice(0, -1)).filter((each) => begun.test(searchText(each)));
  }
  if (hits.length > 0) return numberedFirst(inNamedPlaces(specimens, hits, words), query, words);

  const meant = libraryWords(words);
  return String(meant) === String(words)
    ? []
    : inNamedPlaces(specimens, withWords(specimens, meant), meant);
}
