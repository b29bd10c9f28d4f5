import Fuse from 'fuse.js/basic';

import { NAMES } from './nameIndex';
import type { Hit, IndexedName } from './nameIndex';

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

/** A misspelling is usually right in its first letter and near in its length. */
function unlikeness(query: string, text: string): number {
  return (text[0] === query[0] ? 0 : 0.1) + Math.abs(text.length - query.length) / 100;
}

export function misspelledHits(query: string): Hit[] {
  const best = new Map<IndexedName, number>();
  for (const { item: text, score = 0 } of fuse.search(query)) {
    for (const name of SPELLINGS.get(text) ?? []) {
      const distance = score + unlikeness(query, text) + (text === name.joined ? 0 : 0.005);
      best.set(name, Math.min(distance, best.get(name) ?? Infinity));
    }
  }
  return [...best].map(([item, score]) => ({ item, score }));
}
