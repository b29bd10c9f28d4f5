import type { KeyValueStorage } from '@/types/services';

/** One key of the storage, and what is known about it. */
export class StoredKey {
  /** Only a key that was read, and holds nothing from a newer format, may be written. */
  condition: 'unread' | 'newer' | 'absent' | 'present' = 'unread';
  /** A read rejected, and a later one gave null. */
  hasVanished = false;
  private hasRejected = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
  ) {}

  get isWritable(): boolean {
    return this.condition === 'absent' || this.condition === 'present';
  }

  get hasValue(): boolean {
    return this.condition === 'present' || this.condition === 'newer';
  }

  /** Reads the key unless that is done. Null when there is no text that is new to the caller. */
  async read(): Promise<string | null> {
    if (this.condition !== 'unread') return null;
    try {
      const text = await this.storage.get(`loupebook:${this.key}`);
      // iOS forgets a key whose file it once failed to read, so that null proves nothing.
      this.hasVanished = this.hasRejected && text === null;
      if (!this.hasVanished) this.condition = text === null ? 'absent' : 'present';
      return text;
    } catch {
      this.hasRejected = true;
      return null;
    }
  }

  async write(text: string): Promise<void> {
    // A write that fails may still have left a value.
    this.condition = 'present';
    await this.storage.set(`loupebook:${this.key}`, text);
  }

  async remove(): Promise<void> {
    if (this.condition === 'absent') return;
    await this.storage.remove(`loupebook:${this.key}`);
    this.condition = 'absent';
  }

  /** Gives up whatever the key holds, read or not. Only the user's Clear does this. */
  allowOverwrite(): void {
    if (!this.isWritable) this.condition = 'present';
  }
}
