import { original } from '@reduxjs/toolkit';

import type { DatedRecord } from '@/types/storage';
import { lackedBy, withRecords } from '@/utils/storage/recordLists';

export interface RecordList<T> {
  /** Newest first. */
  list: readonly T[];
  /** Until then the list may hold just the newest records. */
  isLoaded: boolean;
}

export interface LoadedRecords<T> {
  records: T[];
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

/** Adds records read from storage. A later version in the list stays. */
export function addLoaded<T extends DatedRecord>(
  state: RecordList<T>,
  { records, isLoaded }: LoadedRecords<T>,
): void {
  changeList(state, (list) => withRecords(list, lackedBy(list, records)));
  state.isLoaded = isLoaded;
}
