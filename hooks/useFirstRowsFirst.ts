import { useDeferredValue } from 'react';

const FIRST_ROWS = 2;

/** Gives the rows that can be in sight as a screen opens, and all of them once it has. */
export function useFirstRowsFirst<T>(rows: readonly T[]): readonly T[] {
  return useDeferredValue(true, false) ? rows : rows.slice(0, FIRST_ROWS);
}
