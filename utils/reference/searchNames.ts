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

const fuse = new Fuse(NAMES, {
  keys: ['joined'],
  threshold: 0.3,
  ignoreLocation: true,
  includeScore: true,
});

const COMMONNESS_ORDER = ['common', 'occasional', 'rare', 'exotic'];

/** 0 for the exact name, then its start, the start of its words, and any part of it. */
function closeness({ words, joined }: IndexedName, typed: readonly string[]): number | null {
  const query = typed.join('');
  if (joined === query) return 0;
  if (joined.startsWith(query)) return 1;
  if (typed.every((part) => words.some((word) => word.startsWith(part)))) return 2;
  return joined.includes(query) ? 3 : null;
}

interface Hit {
  item: IndexedName;
  score: number;
}

/** A misspelling is usually right in its first letter and near in its length. */
function misspelledHits(query: string): Hit[] {
  return fuse.search(query).map(({ item, score = 0 }) => ({
    item,
    score:
      score +
      (item.joined[0] === query[0] ? 0 : 0.1) +
      Math.abs(item.joined.length - query.length) / 100,
  }));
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
    .sort((a, b) => a.score - b.score || isOwnName(b) - isOwnName(a) || standing(a) - standing(b))
    .map(({ item }) => item);
}

/** As `searchNames`, with each material once, under its best name. */
export function searchMinerals(query: string): MineralName[] {
  const seen = new Set<Mineral>();
  return searchNames(query).filter(({ mineral }) => !seen.has(mineral) && seen.add(mineral));
}
