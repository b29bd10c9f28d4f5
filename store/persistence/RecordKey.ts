import type { KeyValueStorage } from '@/types/services';
import { openRecords, sealRecords } from '@/utils/storage/envelope';
import type { RecordKind, StoredRecords } from '@/utils/storage/storedRecords';

import { StoredKey } from './StoredKey';

export interface Shelf {
  storage: KeyValueStorage;
  /** Keeps a text that the next write would otherwise destroy. */
  setAside: (text: string) => void;
}

/** A key that holds records of one kind, and is written only when they change. */
export class RecordKey<K extends RecordKind> extends StoredKey {
  /** What the key is known to hold. Null after damage or a failed write, which force a rewrite. */
  private held: ReadonlySet<StoredRecords[K]> | null = null;

  constructor(
    private readonly shelf: Shelf,
    private readonly kind: K,
    key: string = kind,
  ) {
    super(shelf.storage, key);
  }

  /** The sound records in the key, the first time that it can be read. */
  async load(): Promise<StoredRecords[K][]> {
    const text = await this.read();
    if (text === null) return [];
    const { condition, records } = openRecords(this.kind, text);
    if (condition === 'newer') this.condition = 'newer';
    else if (condition === 'damaged') this.shelf.setAside(text);
    else this.held = new Set(records);
    return records;
  }

  holds(records: readonly StoredRecords[K][]): boolean {
    const { held } = this;
    return held?.size === records.length && records.every((each) => held.has(each));
  }

  async save(records: readonly StoredRecords[K][]): Promise<void> {
    if (this.holds(records) || !this.isWritable) return;
    this.held = null;
    await this.write(sealRecords(records));
    this.held = new Set(records);
  }

  /** Saves the key's one record if it differs, or removes the key when there is none. */
  async saveOnly(record: StoredRecords[K] | null): Promise<void> {
    if (record === null) {
      this.held = null;
      if (this.isWritable) await this.remove();
    } else if (sealRecords([record]) !== sealRecords([...(this.held ?? [])])) {
      await this.save([record]);
    }
  }
}
