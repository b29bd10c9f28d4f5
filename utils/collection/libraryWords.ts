import type { Mineral } from '@/types/mineral';
import { nameIndex, writtenWords } from '@/utils/reference/nameIndex';
import { PLAIN_MATERIALS } from '@/utils/reference/words';
import { foldedWords } from '@/utils/text/foldText';

/**
 * The other names that hold for every specimen of a material: Jade, Titanite. Iolite is no sapphire
 * for being "Water sapphire", and only one variety of quartz is "Herkimer".
 */
export function synonymsOf({ otherNames = [], variety }: Mineral): string[] {
  return otherNames.filter((name) => !name.includes(' ') && !`, ${variety}`.includes(`, ${name} `));
}

/** A search in the library's words: "rubies", "lab grown ruby" and "fool's gold" as it has them. */
export function libraryWords(words: string[]): string[] {
  const written = writtenWords(words.join(' ').replace(/ s\b/g, "'s"));
  const named = nameIndex().byJoined.get(written.join(''));
  if (named?.length === 1 && !named[0].variety && named[0].words.length > 1) {
    return foldedWords(named[0].mineral.name.split('(')[0]);
  }
  // The library's words leave out figures, other scripts and the metal of a mounting.
  const isLost = (word: string): boolean =>
    (/[^a-z]/.test(word) || PLAIN_MATERIALS.has(word)) && !written.includes(word);
  return words.some(isLost) ? words : written;
}
