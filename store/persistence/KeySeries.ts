import type { StoredKey } from './StoredKey';

/** Keys are read this many at a time, and a batch with no value in it ends the series. */
export const BATCH = 8;
/** After this many batches in a row with neither a value nor the end, the storage is down. */
const MAX_BLIND_BATCHES = 4;

/** Keys numbered from 0. There is no index to fall out of step: the series ends where the keys do. */
export class KeySeries<Key extends StoredKey> {
  readonly keys: Key[] = [];
  private isEndKnown = false;

  constructor(private readonly makeKey: (index: number) => Key) {}

  /** Makes the series at least this long, so that a scan goes on past any gap below. */
  extendTo(length: number): void {
    if (this.isEndKnown) return;
    while (this.keys.length < length) this.keys.push(this.makeKey(this.keys.length));
  }

  /** Visits each key up to the end of the series. `visit` reads it. */
  async scan(visit: (key: Key) => Promise<void>): Promise<void> {
    let blindBatches = 0;
    for (let start = 0; blindBatches < MAX_BLIND_BATCHES; start += BATCH) {
      this.extendTo(start + BATCH);
      const batch = this.keys.slice(start, start + BATCH);
      if (batch.length === 0) return;
      await Promise.all(batch.map(visit));

      const isEmpty = batch.every(({ condition }) => condition === 'absent');
      blindBatches = isEmpty || batch.some(({ hasValue }) => hasValue) ? 0 : blindBatches + 1;
      if (isEmpty && start + BATCH >= this.keys.length) this.isEndKnown = true;
    }
  }

  /**
   * The keys that may take a value, provided that they are filled in order. Unread keys may turn
   * out to be empty, so a value put behind a whole batch of them might never be found again.
   */
  usable(): Key[] {
    let gap = 0;
    return this.keys.filter((key) => {
      const isReached = key.hasValue || (key.isWritable && gap < BATCH);
      gap = isReached ? 0 : gap + 1;
      return isReached && key.isWritable;
    });
  }

  /** The first usable key that has room, or else a new one at the end. */
  findRoom(hasRoom: (key: Key) => boolean): Key {
    const usable = this.usable();
    const found = usable.find(hasRoom);
    if (found) return found;

    this.requireEnd();
    if (usable.at(-1) !== this.keys.at(-1)) throw new Error('Too many keys could not be read.');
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
