import type { KeyValueStorage } from '@/types/services';

const MB = 1024 * 1024;

/** A longer value is written but cannot be read back. The total is the configured database size. */
export const ANDROID_LIMITS = { value: 2 * MB, total: 256 * MB };

/** True for every key, or a test of the key. */
type Failure = boolean | ((key: string) => boolean);

const fails = (failure: Failure, key: string) =>
  typeof failure === 'function' ? failure(key) : failure;

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** The key of each `set` and `remove` that was tried, in order. */
  writes: string[] = [];
  failReads: Failure = false;
  /** As on iOS, where a key whose file cannot be read is dropped from the manifest. */
  losesUnreadKeys = false;
  failWrites: Failure = false;
  limits: typeof ANDROID_LIMITS | null = null;

  async get(key: string) {
    if (fails(this.failReads, key) && (!this.losesUnreadKeys || this.values.delete(key))) {
      throw new Error('disk I/O error');
    }
    const value = this.values.get(key) ?? null;
    if (this.limits && this.bytesOf(key) > this.limits.value) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async set(key: string, value: string) {
    this.noteWrite(key);
    if (this.limits) {
      const total = this.totalBytes() - this.bytesOf(key) + Buffer.byteLength(value);
      if (total > this.limits.total) throw new Error('database or disk is full');
    }
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.noteWrite(key);
    this.values.delete(key);
  }

  bytesOf(key: string) {
    return Buffer.byteLength(this.values.get(key) ?? '');
  }

  totalBytes() {
    return [...this.values.keys()].reduce((sum, key) => sum + this.bytesOf(key), 0);
  }

  private noteWrite(key: string) {
    this.writes.push(key);
    if (fails(this.failWrites, key)) throw new Error('database or disk is full');
  }
}
