import type { Mineral } from '@/types/mineral';

import { misspelledHits } from './misspellings';
import { NAMES, wordsOf } from './nameIndex';
import type { Hit, IndexedName, MineralName } from './nameIndex';

/** No name is nearly this long, and a fuzzy search for a pasted page would stall. */
const MAX_QUERY = 60;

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
