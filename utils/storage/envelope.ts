import { checkRecord } from './storedRecords';
import type { RecordKind, StoredRecords } from './storedRecords';

const FORMAT_VERSION = 1;

/**
 * On iOS a value that shrinks to 1,024 characters has its file deleted before the replacement is
 * saved. Longer values are replaced atomically, so every value is padded past that.
 */
const SAFE_LENGTH = 1025;

export function sealRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records }).padEnd(SAFE_LENGTH);
}

interface OpenedValue<T> {
  condition: 'whole' | 'damaged' | 'newer';
  /** The sound records, which a damaged value may still have. */
  records: T[];
}

export function openRecords<K extends RecordKind>(
  kind: K,
  text: string,
): OpenedValue<StoredRecords[K]> {
  let envelope: { version?: unknown; records?: unknown };
  try {
    envelope = Object(JSON.parse(text));
  } catch {
    return { condition: 'damaged', records: [] };
  }

  const { version, records: stored } = envelope;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { condition: 'newer', records: [] };
  }
  if (version !== FORMAT_VERSION || !Array.isArray(stored)) {
    return { condition: 'damaged', records: [] };
  }
  const records = stored
    .map((each) => checkRecord(kind, each))
    .filter((each) => each !== undefined);
  return { condition: records.length === stored.length ? 'whole' : 'damaged', records };
}
