import type { KeyValueStorage } from '@/types/services';
import { withoutKeptRecords, withoutRecords } from '@/utils/storage/damagedText';
import { serializeRecords } from '@/utils/storage/envelope';

import { KeySeries } from './KeySeries';
import { StoredKey } from './StoredKey';

/** Stands in a freed key below a used one, so that no gap opens in the series. */
const FREE = serializeRecords([]);

/** Text that a write would have destroyed: what could not be read, and versions that lost out. */
export class SetAside {
  readonly texts = new Set<string>();
  readonly series: KeySeries<StoredKey>;
  /** What each key holds. Null when that is not known. */
  private readonly stored = new Map<StoredKey, string | null>();

  constructor(storage: KeyValueStorage) {
    this.series = new KeySeries((index) => new StoredKey(storage, `set-aside:${index}`));
  }

  load(): Promise<void> {
    return this.series.scan(async (key) => {
      const text = await key.read();
      if (text === null) return;
      this.stored.set(key, text);
      if (text !== FREE) this.texts.add(withoutKeptRecords(text));
    });
  }

  /** Writes new texts to free keys before it frees the keys of dropped ones. */
  async write(): Promise<void> {
    const written = new Set(this.stored.values());
    for (const text of this.texts) {
      if (written.has(text)) continue;
      await this.put(
        this.series.findRoom((key) => (this.stored.get(key) ?? FREE) === FREE),
        text,
      );
    }
    let isAboveUsed = true;
    for (const key of [...this.series.keys].reverse()) {
      if (!key.isWritable || this.isInUse(key)) isAboveUsed = false;
      else if (isAboveUsed && key.hasValue) await this.put(key, null);
      else if (this.isStale(key)) await this.put(key, FREE);
    }
  }

  /** Whether every key was read, and none still holds a text that was dropped. */
  isStored(): boolean {
    return this.series.keys.every((key) => key.isWritable && !this.isStale(key));
  }

  mentions(words: string): boolean {
    return [...this.texts].some((text) => text.includes(words));
  }

  /** Takes out all that is left of deleted records. */
  dropRecords(ids: ReadonlySet<string>): void {
    if (ids.size === 0) return;
    const texts = [...this.texts].map((text) => withoutRecords(text, ids));
    this.texts.clear();
    for (const text of texts) if (text !== null) this.texts.add(text);
  }

  private isInUse(key: StoredKey): boolean {
    const text = this.stored.get(key);
    return typeof text === 'string' && this.texts.has(text);
  }

  private isStale(key: StoredKey): boolean {
    return key.hasValue && !this.isInUse(key) && this.stored.get(key) !== FREE;
  }

  private async put(key: StoredKey, text: string | null): Promise<void> {
    this.stored.set(key, null);
    await (text === null ? key.remove() : key.write(text));
    this.stored.set(key, text);
  }
}
