import Fuse from 'fuse.js/basic';

import { MINERALS } from '@/constants/library';
import type { Mineral } from '@/types/mineral';
import { varietiesOf } from '@/utils/collection/identity';
import { foldText } from '@/utils/text/foldText';

/** A name that a material goes by: its own, or one of its varieties. */
export interface MineralName {
  mineral: Mineral;
  variety: string | null;
}

interface IndexedName extends MineralName {
  words: string[];
  /** The words run together, so that "aqua marine" and "tigers eye" match as typed. */
  joined: string;
}

/** No name is nearly this long, and a fuzzy search for a pasted page would stall. */
const MAX_QUERY = 60;

const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/'/g, '')
    .match(/[^\s,()-]+/g) ?? [];

const NAMES: IndexedName[] = MINERALS.flatMap((mineral) =>
  [null, ...varietiesOf(mineral)].map((variety) => {
    const words = wordsOf(variety ?? mineral.name);
    return { mineral, variety, words, joined: words.join('') };
  }),
);

/** Each whole name and each word of one, with the names that it belongs to. */
const SPELLINGS = new Map<string, IndexedName[]>();
for (const name of NAMES) {
  for (const text of new Set([name.joined, ...name.words])) {
    SPELLINGS.set(text, [...(SPELLINGS.get(text) ?? []), name]);
  }
}

const fuse = new Fuse([...SPELLINGS.keys()], {
  threshold: 0.3,
  ignoreLocation: true,
  includeScore: true,
});

const COMMONNESS_ORDER = ['common', 'occasional', 'rare', 'exotic'];

/**
 * 0 for the exact name, then the start of the name or of its words, then any part of a word, and
 * last a name with a color that the material comes in ("blue sapphire").
 */
function closeness(
  { mineral, words, joined }: IndexedName,
  typed: readonly string[],
): number | null {
  const query = typed.join('');
  if (joined === query) return 0;
  const unmatched = typed.filter((part) => !words.some((word) => word.startsWith(part)));
  if (joined.startsWith(query) || unmatched.length === 0) return 1;
  if (words.some((word) => word.includes(query))) return 2;

  const named = typed.length - unmatched.length;
  const isColored = unmatched.every((part) => mineral.colors.some((color) => color === part));
  return named > 0 && isColored ? 3 + words.length : null;
}

interface Hit {
  item: IndexedName;
  score: number;
}

/** A misspelling is usually right in its first letter and near in its length. */
function unlikeness(query: string, text: string): number {
  return (text[0] === query[0] ? 0 : 0.1) + Math.abs(text.length - query.length) / 100;
}

function misspelledHits(query: string): Hit[] {
  const best = new Map<IndexedName, number>();
  for (const { item: text, score = 0 } of fuse.search(query)) {
    for (const name of SPELLINGS.get(text) ?? []) {
      const distance = score + unlikeness(query, text) + (text === name.joined ? 0 : 0.005);
      best.set(name, Math.min(distance, best.get(name) ?? Infinity));
    }
  }
  return [...best].map(([item, score]) => ({ item, score }));
}

/** The names that match, best first. Spelling is forgiven when nothing matches as typed. */
export function searchNames(query: string): MineralName[] {
  const typed = wordsOf(query);
  if (typed.length === 0) return NAMES.filter(({ variety }) => !variety);
  if (query.trim().length > MAX_QUERY) return [];

  const hits = NAMES.flatMap((item): Hit[] => {
    const score = closeness(item, typed);
    return score === null ? [] : [{ item, score }];
  });
  const standing = ({ item: { mineral, variety } }: Hit): number =>
    COMMONNESS_ORDER.indexOf(mineral.commonness) * 2 +
    Number(mineral.isSynthetic) +
    (variety ? 0.5 : 0);
  const isOwnName = ({ item, score }: Hit): number => Number(score === 0 && !item.variety);

  return (hits.length ? hits : misspelledHits(typed.join('')))
    .sort(
      (a, b) =>
        a.score - b.score ||
        isOwnName(b) - isOwnName(a) ||
        standing(a) - standing(b) ||
        a.item.words.length - b.item.words.length,
    )
    .map(({ item }) => item);
}

/** As `searchNames`, with each material once, under its best name. */
export function searchMinerals(query: string): MineralName[] {
  const seen = new Set<Mineral>();
  return searchNames(query).filter(({ mineral }) => !seen.has(mineral) && seen.add(mineral));
}
