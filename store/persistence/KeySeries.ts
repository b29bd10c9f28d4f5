import type { StoredKey } from './StoredKey';

const BATCH = 4;
/** After this many batches in a row in which nothing could be read, the storage is down. */
const MAX_BLIND_BATCHES = 8;

/** Keys numbered from 0. There is no index to fall out of step: the series ends where the keys do. */
export class KeySeries<Key extends StoredKey> {
  readonly keys: Key[] = [];
  private isEndKnown = false;

  constructor(private readonly makeKey: (index: number) => Key) {}

  /** Visits each key up to the end of the series. `visit` reads it. */
  async scan(visit: (key: Key) => Promise<void>): Promise<void> {
    let blindBatches = 0;
    for (let start = 0; blindBatches < MAX_BLIND_BATCHES; start += BATCH) {
      if (this.isEndKnown && start >= this.keys.length) return;
      if (start >= this.keys.length) {
        for (let index = start; index < start + BATCH; index += 1)
          this.keys.push(this.makeKey(index));
      }
      const batch = this.keys.slice(start, start + BATCH);
      await Promise.all(batch.map(visit));

      const read = batch.filter(({ condition }) => condition !== 'unread');
      blindBatches = read.length ? 0 : blindBatches + 1;
      if (read.length && read.every(({ condition }) => condition === 'absent'))
        this.isEndKnown = true;
    }
  }

  /** A new key at the end. */
  append(): Key {
    this.requireEnd();
    const key = this.makeKey(this.keys.length);
    key.condition = 'absent';
    this.keys.push(key);
    return key;
  }

  /** Throws when keys that were never read may lie beyond the last one. */
  requireEnd(): void {
    if (!this.isEndKnown) throw new Error('The storage could not be read to its end.');
  }
}
