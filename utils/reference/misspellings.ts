import Fuse from 'fuse.js/basic';

import { nameIndex } from './nameIndex';

/** The share of a word's letters that may be wrong. */
const TOLERANCE = 0.3;
const SHORTEST = 4;
const MOST_GUESSES = 3;

let spellings: string[] | undefined;

/** Fuse counts two letters that changed places as two faults, which is too many in a short word. */
function transpositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
}

/** Doubling the wrong letter, as in "cerrusite", also counts as two. */
const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

function nearest(word: string, candidates: string[]): string[] {
  // Most names end in -ite, so that ending earns no tolerance: cubanite is not nearly kyanite.
  const threshold = (TOLERANCE * word.replace(/ite$/, '').length) / word.length;
  return new Fuse(candidates, { threshold, ignoreLocation: true, includeScore: true })
    .search(word)
    .map(({ item, score = 0 }) => ({
      item,
      score: score + Math.abs(item.length - word.length) / 50,
    }))
    .sort((a, b) => a.score - b.score)
    .slice(0, MOST_GUESSES)
    .map(({ item }) => item);
}

/** The library's words and names that this word may be a misspelling of, likeliest first. */
export function respellings(word: string): string[] {
  if (word.length < SHORTEST) return [];
  const { byWord, byJoined } = nameIndex();
  const swapped = transpositions(word).filter((each) => byWord.has(each));
  if (swapped.length > 0) return swapped;

  // A misspelling is usually right in its first letters, and otherwise in its length.
  const startsAlike =
    (letters: number) =>
    (each: string): boolean =>
      each.startsWith(word.slice(0, letters)) &&
      (byWord.has(each) || each.length < word.length + 3);
  const isAsLong = (each: string): boolean => Math.abs(each.length - word.length) < 2;
  spellings ??= [...new Set([...byWord.keys(), ...byJoined.keys()])];
  const single = undoubled(word);
  const doubled = spellings.filter((each) => each[0] === word[0] && undoubled(each) === single);
  if (doubled.length > 0) return doubled;
  for (const isCandidate of [startsAlike(2), startsAlike(1), isAsLong]) {
    const found = nearest(word, spellings.filter(isCandidate));
    if (found.length > 0) return found;
  }
  return [];
}
