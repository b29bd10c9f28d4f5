import { MINERALS } from '@/constants/library';
import type { GemColor, Mineral } from '@/types/mineral';
import { colorsOfVariety, varietiesOf } from '@/utils/library/varieties';
import { groupBy } from '@/utils/text/groupBy';

import { wordsOf } from './words';

/** A material as someone names it: by itself, as one of its varieties, or in a color. */
export interface MineralName {
  mineral: Mineral;
  variety: string | null;
  /** The synonym or group name that led to it. */
  otherName: string | null;
  /** A color that was written beside the name. */
  color: GemColor | null;
}

export interface IndexedName extends MineralName {
  words: string[];
  /** The words run together, so that "aqua marine" and "rosequartz" match as typed. */
  joined: string;
}

const COMMONNESS_ORDER = ['common', 'occasional', 'rare', 'exotic'];

/** 0 for a material's own name, 1 for a variety, 2 for a synonym or a group. */
export function remoteness({ variety, otherName }: MineralName): number {
  return otherName ? 2 : Number(variety !== null);
}

/** Lower for what is likelier meant: common before rare, natural before synthetic. */
export function standing(name: MineralName): number {
  const { commonness, isSynthetic } = name.mineral;
  return COMMONNESS_ORDER.indexOf(commonness) * 2 + Number(isSynthetic) + remoteness(name) / 4;
}

export function isSameName(a: MineralName, b: MineralName): boolean {
  return (['mineral', 'variety', 'otherName', 'color'] as const).every((key) => a[key] === b[key]);
}

export function ownName(mineral: Mineral): MineralName {
  return { mineral, variety: null, otherName: null, color: null };
}

/** The colors that go with a name: corundum may be blue, but ruby is not. */
export function colorsOf({ mineral, variety, otherName, color }: MineralName): GemColor[] {
  if (color) return [color];
  const named = colorsOfVariety(mineral, variety ?? otherName ?? '');
  return named.length > 0 ? named : mineral.colors;
}

function namesOf(mineral: Mineral): IndexedName[] {
  const indexed = (text: string, kind?: Partial<MineralName>): IndexedName => {
    const words = wordsOf(text);
    return { ...ownName(mineral), ...kind, words, joined: words.join('') };
  };
  // The id is the name without its group or its brackets: almandine, zircon.
  const [full, short] = [indexed(mineral.name), indexed(mineral.id)];
  return [
    ...(short.joined === full.joined ? [full] : [full, short]),
    ...varietiesOf(mineral).map((variety) => indexed(variety, { variety })),
    ...(mineral.otherNames ?? []).map((otherName) => indexed(otherName, { otherName })),
  ];
}

interface NameIndex {
  /** The likeliest first. */
  names: readonly IndexedName[];
  byJoined: ReadonlyMap<string, IndexedName[]>;
  byWord: ReadonlyMap<string, IndexedName[]>;
}

let index: NameIndex | undefined;

/** Every name in the library. It is built on first use, to keep it out of start-up. */
export function nameIndex(): NameIndex {
  if (index) return index;
  const names = MINERALS.flatMap(namesOf).sort(
    (a, b) => standing(a) - standing(b) || a.words.length - b.words.length,
  );
  index = {
    names,
    byJoined: groupBy(names, ({ joined }) => [joined]),
    byWord: groupBy(names, ({ words }) => words),
  };
  return index;
}

/** The words of what someone wrote, with the library's names in the singular. */
export function writtenWords(text: string): string[] {
  const { byWord } = nameIndex();
  return wordsOf(text).map((word) => {
    if (!word.endsWith('s')) return word;
    const forms = [word, word.slice(0, -1), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
    return forms.find((form) => byWord.has(form)) ?? word;
  });
}
