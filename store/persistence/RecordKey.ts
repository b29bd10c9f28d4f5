import type { KeyValueStorage } from '@/types/services';
import { parseRecords, serializeRecords } from '@/utils/storage/envelope';
import type { RecordKind, StoredRecords } from '@/utils/storage/storedRecords';

import { StoredKey } from './StoredKey';

/** What the keys of one logbook share. */
export interface KeyContext {
  storage: KeyValueStorage;
  /** Keeps a text that the next write would otherwise destroy. */
  setAside: (text: string) => void;
}

/** A key that holds records of one kind, and is written only when they change. */
export class RecordKey<K extends RecordKind> extends StoredKey {
  /** What the key is known to hold. Null after damage or a failed write, which force a rewrite. */
  private held: ReadonlySet<StoredRecords[K]> | null = null;

  constructor(
    private readonly context: KeyContext,
    private readonly kind: K,
    key: string = kind,
  ) {
    super(context.storage, key);
  }

  /** The sound records in the key, the first time that it can be read. */
  async load(): Promise<StoredRecords[K][]> {
    const text = await this.read();
    if (text === null) return [];
    const value = parseRecords(this.kind, text);
    if (value.condition === 'damaged') this.context.setAside(value.rest);
    else if (value.condition === 'newer') this.condition = 'newer';
    else this.held = new Set(value.records);
    return value.records;
  }

  /** Whether all that the key holds is known. */
  get isWhole(): boolean {
    return this.condition === 'absent' || this.held !== null;
  }

  holds(records: readonly StoredRecords[K][]): boolean {
    const { held } = this;
    return held?.size === records.length && records.every((each) => held.has(each));
  }

  async save(records: readonly StoredRecords[K][]): Promise<void> {
    if (this.holds(records) || !this.isWritable) return;
    this.held = null;
    await this.write(serializeRecords(records));
    this.held = new Set(records);
  }

  /** Saves the key's one record if it differs, or removes the key when there is none. */
  async saveOnly(record: StoredRecords[K] | null): Promise<void> {
    if (record === null) {
      this.held = null;
      if (this.isWritable) await this.remove();
    } else if (serializeRecords([record]) !== serializeRecords([...(this.held ?? [])])) {
      await this.save([record]);
    }
  }
}
