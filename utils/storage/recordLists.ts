import type { DatedRecord } from '@/types/storage';
import { newestFirst } from '@/utils/text/dates';
import { hashText } from '@/utils/text/hashText';

/** Adds or replaces records in a list that is kept newest first. */
export function withRecords<T extends DatedRecord>(list: readonly T[], records: readonly T[]): T[] {
  const ids = new Set(records.map(({ id }) => id));
  return records.concat(list.filter(({ id }) => !ids.has(id))).sort(newestFirst);
}

/** The records that the list does not have, or has in an earlier version. */
export function lackedBy<T extends DatedRecord>(list: readonly T[], records: readonly T[]): T[] {
  if (records.length === 0) return [];
  const listed = indexById(list);
  return records.filter(({ id, updatedAt }) => updatedAt > (listed.get(id)?.updatedAt ?? ''));
}

export function indexById<T extends DatedRecord>(records: readonly T[]): Map<string | null, T> {
  const index = new Map<string | null, T>();
  for (const record of records) index.set(record.id, record);
  return index;
}

/** A short mark of which versions of which records these are, in any order. */
export function fingerprintOf(records: readonly (DatedRecord & { photos: string[] })[]): string {
  let sum = 0;
  for (const { id, updatedAt, photos } of records) sum += hashText(id + updatedAt + photos.length);
  return sum.toString(36);
}
