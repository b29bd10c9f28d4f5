import { MAX_MINERAL_NAME } from '@/constants/limits';

import { phraseOf, readName } from './readName';
import { searchNames } from './searchNames';
import type { NameHit } from './searchNames';

export type PickerRow = NameHit | { kind: 'asTyped' | 'guessHeading'; text: string };

/** The picker's list. The typed text leads when the library has no one answer to it. */
export function pickerRows(query: string, offersTyped: boolean): PickerRow[] {
  const text = query.trim().replace(/\s+/g, ' ');
  const hits = searchNames(text);
  if (!text) return hits;

  const typed: PickerRow[] =
    offersTyped && text.length <= MAX_MINERAL_NAME ? [{ kind: 'asTyped', text }] : [];
  if (hits[0]?.isGuess) return [...typed, { kind: 'guessHeading', text }, ...hits];

  const { names, strangeWords } = readName(phraseOf(text));
  if (strangeWords.length > 0 || names.length === 0) return [...hits, ...typed];
  return names.length === 1 ? hits : [...typed, ...hits];
}
