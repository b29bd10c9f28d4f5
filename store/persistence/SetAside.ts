import type { KeyValueStorage } from '@/types/services';

import { KeySeries } from './KeySeries';
import { StoredKey } from './StoredKey';

/** The raw text of damaged values, kept as it was found so that nothing in it is destroyed. */
export class SetAside {
  readonly texts = new Set<string>();
  readonly series: KeySeries<StoredKey>;
  private readonly stored = new Map<StoredKey, string>();

  constructor(storage: KeyValueStorage) {
    this.series = new KeySeries((index) => new StoredKey(storage, `set-aside:${index}`));
  }

  load(): Promise<void> {
    return this.series.scan(async (key) => {
      const text = await key.read();
      if (text === null) return;
      this.texts.add(text);
      this.stored.set(key, text);
    });
  }

  async write(): Promise<void> {
    const written = new Set(this.stored.values());
    for (const text of this.texts) {
      if (written.has(text)) continue;
      const key = this.series.findRoom((each) => !this.stored.has(each));
      await key.write(text);
      this.stored.set(key, text);
    }
    for (const key of [...this.series.keys].reverse()) {
      if (key.isWritable && !this.stored.has(key)) await key.remove();
    }
  }

  /** The next write removes the keys. */
  clear(): void {
    this.texts.clear();
    this.stored.clear();
  }
}
