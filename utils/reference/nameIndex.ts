import { MINERALS } from '@/constants/library';
import type { Mineral } from '@/types/mineral';
import { varietiesOf } from '@/utils/collection/identity';
import { foldText } from '@/utils/text/foldText';

/** A name that a material goes by: its own, or one of its varieties. */
export interface MineralName {
  mineral: Mineral;
  variety: string | null;
}

export interface IndexedName extends MineralName {
  words: string[];
  /** The words run together, so that "aqua marine" and "tigers eye" match as typed. */
  joined: string;
}

export interface Hit {
  item: IndexedName;
  score: number;
}

export const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/'/g, '')
    .match(/[^\s,()-]+/g) ?? [];

export const NAMES: IndexedName[] = MINERALS.flatMap((mineral) =>
  [null, ...varietiesOf(mineral)].map((variety) => {
    const words = wordsOf(variety ?? mineral.name);
    return { mineral, variety, words, joined: words.join('') };
  }),
);
