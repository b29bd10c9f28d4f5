import { MINERALS } from '@/constants/library';
import type { ReferenceFilters } from '@/types/mineral';

import { NO_FILTERS, passesFilters } from './filterMinerals';
import { respellings } from './misspellings';
import { colorsOf, nameIndex, ownName } from './nameIndex';
import type { MineralName } from './nameIndex';
import { inColor, MAX_NAME_LENGTH, phraseOf, readName } from './readName';
import type { Phrase } from './readName';
import { splitNames } from './splitNames';
import { colorsIn, isDescription, looksLikeMineral, PLAIN_MATERIALS } from './words';

export interface NameHit extends MineralName {
  /** The library has no such name, and this is only what may have been meant. */
  isGuess: boolean;
}

let wholeLibrary: NameHit[] | undefined;

/** The names that these words begin, as while one is being typed. */
function begunBy(typed: readonly string[]): MineralName[] {
  if (typed.length === 0) return [];
  const query = typed.join('');
  const begun = nameIndex().names.filter(
    ({ words, joined }) =>
      joined.includes(typed[0]) &&
      (joined.startsWith(query) ||
        typed.every((part) => words.some((word) => word.startsWith(part)))),
  );
  return [...begun.filter((name) => !name.otherName), ...begun.filter((name) => name.otherName)];
}

/** As `begunBy`, apart from words of description, in any color that they name: "gray spin". */
function begunAndDescribed(typed: readonly string[]): MineralName[] {
  const named = typed.filter((word) => !isDescription(word));
  if (named.length === typed.length) return [];
  const colors = colorsIn(typed);
  return begunBy(named)
    .filter((name) => colors.every((color) => colorsOf(name).includes(color)))
    .map((name) => inColor(name, colors));
}

function containing(typed: readonly string[]): MineralName[] {
  const query = typed.join('');
  if (query.length < 3) return [];
  return nameIndex().names.filter(({ words }) => words.some((word) => word.includes(query)));
}

/** What the words name or begin to name, best first. */
function matches(phrase: Phrase): MineralName[] {
  const { words } = phrase;
  const { names, isDoubtful, strangeWords } = readName(phrase);
  // Silver is a mineral of its own, and not the start of ruby silver.
  const isMaterial = (word: string): boolean => looksLikeMineral(word) || PLAIN_MATERIALS.has(word);
  if (names.length === 0 && strangeWords.length === 1 && isMaterial(strangeWords[0])) return [];

  const meant = isDoubtful ? [] : names;
  const begun = [...begunBy(words), ...begunAndDescribed(words)];
  const isExact = strangeWords.length === 0 && (meant.length === 1 || !meant[0]?.color);
  const found = isExact ? [...meant, ...begun] : [...begun, ...meant];
  return found.length > 0 ? [...found, ...containing(words)] : [];
}

function guesses(phrase: Phrase): MineralName[] {
  const { names, strangeWords } = readName(phrase);
  const misspelled = strangeWords.filter((word) => !nameIndex().byWord.has(word));
  const options = new Map(misspelled.map((word) => [word, respellings(word)]));
  const respelled = [...options].flatMap(([wrong, rights]) =>
    rights.map((right) => phrase.words.map((word) => (word === wrong ? right : word))),
  );
  if (options.size > 1)
    respelled.unshift(phrase.words.map((word) => options.get(word)?.[0] ?? word));

  const bySpelling = respelled.flatMap((words) => matches({ ...phrase, words }));
  // Beside a group, the odd word may be a member of it: "demantiod garnet".
  const ordered = names.length === 1 ? [...names, ...bySpelling] : [...bySpelling, ...names];
  return [...ordered, ...begunBy(phrase.words), ...containing(phrase.words)];
}

function firstOfEach<T>(items: readonly T[], keyOf: (item: T) => unknown): T[] {
  const seen = new Set();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

/** The names that match, best first. Only when there is none are there guesses. */
export function searchNames(query: string): NameHit[] {
  if (!query.trim()) {
    return (wholeLibrary ??= MINERALS.map((mineral) => ({ ...ownName(mineral), isGuess: false })));
  }
  if (query.trim().length > MAX_NAME_LENGTH) return [];

  const [first, ...associates] = splitNames(query).map(phraseOf);
  if (!first) return [];
  const found = matches(first);
  const isGuess = found.length === 0;
  return firstOfEach(
    [...(isGuess ? guesses(first) : found), ...associates.flatMap(matches)],
    ({ mineral, variety }) => mineral.id + variety,
  ).map(({ mineral, variety, otherName, color }) => ({
    mineral,
    variety,
    otherName,
    color,
    isGuess,
  }));
}

/** As `searchNames`, with each material once, under its best name that passes the filters. */
export function searchMinerals(query: string, filters: ReferenceFilters = NO_FILTERS): NameHit[] {
  return firstOfEach(
    searchNames(query).filter((hit) =>
      passesFilters(hit.mineral, filters, filters.colors.length > 0 ? colorsOf(hit) : []),
    ),
    ({ mineral }) => mineral,
  );
}
