import { salvageRecords } from './damagedText';
import { parseJson } from './jsonText';
import { checkRecord } from './storedRecords';
import type { RecordKind, StoredRecords } from './storedRecords';

const FORMAT_VERSION = 1;

/**
 * On iOS a value that shrinks to 1,024 characters has its file deleted before the replacement is
 * saved. Longer values are replaced atomically, so every value is padded past that.
 */
const SAFE_LENGTH = 1025;

export function serializeRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records }).padEnd(SAFE_LENGTH);
}

/** A damaged value may still have sound records. `rest` is its text without them. */
type ParsedValue<T> =
  | { condition: 'whole' | 'newer'; records: T[] }
  | { condition: 'damaged'; records: T[]; rest: string };

export function parseRecords<K extends RecordKind>(
  kind: K,
  text: string,
): ParsedValue<StoredRecords[K]> {
  const { version, records: stored }: Record<string, unknown> = Object(parseJson(text));
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { condition: 'newer', records: [] };
  }
  if (version === FORMAT_VERSION && Array.isArray(stored)) {
    const records = stored.map((each) => checkRecord(kind, each));
    if (records.every((each) => each !== undefined)) return { condition: 'whole', records };
  }
  return { condition: 'damaged', ...salvageRecords(kind, text) };
}
