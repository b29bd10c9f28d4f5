import { original } from '@reduxjs/toolkit';

export interface RecordList<T> {
  /** Newest first. */
  list: readonly T[];
  isLoaded: boolean;
}

/**
 * Replaces the list in a reducer. Reading the original and freezing the result keeps Immer from
 * wrapping and walking thousands of records on every save.
 */
export function changeList<T>(state: RecordList<T>, change: (list: readonly T[]) => T[]): void {
  const { list } = original<unknown>(state) as RecordList<T>;
  state.list = Object.freeze(change(list));
}
