import type { DatedRecord } from '@/types/storage';
import { newestFirst } from '@/utils/text/dates';

/** Adds or replaces records in a list that is kept newest first. */
export function withRecords<T extends DatedRecord>(list: readonly T[], records: readonly T[]): T[] {
  const ids = new Set(records.map(({ id }) => id));
  return records.concat(list.filter(({ id }) => !ids.has(id))).sort(newestFirst);
}

/** As `withRecords`, for records read from storage: a later version in the list stays. */
export function withLoaded<T extends DatedRecord>(list: readonly T[], loaded: readonly T[]): T[] {
  const versions = new Map(list.map(({ id, updatedAt }) => [id, updatedAt]));
  return withRecords(
    list,
    loaded.filter(({ id, updatedAt }) => updatedAt > (versions.get(id) ?? '')),
  );
}

export function indexById<T extends DatedRecord>(records: readonly T[]): Map<string | null, T> {
  const index = new Map<string | null, T>();
  for (const record of records) index.set(record.id, record);
  return index;
}
