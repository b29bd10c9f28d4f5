import type { PhotoFiles } from '@/types/services';

/** A file's bytes are a string here, so that tests can compare and print them. */
export class MemoryFiles implements PhotoFiles {
  /** The document directory, by relative path. */
  readonly stored = new Map<string, string>();
  /** Temporary files of the picker and the encoder, by URI. */
  readonly cache = new Map<string, string>();
  /** The user's own files, by URI. */
  readonly outside = new Map<string, string>();
  /** iOS moves it when the app is updated. */
  documentDirectory = 'file:///documents/';
  failSaves = false;
  failRemoves = false;
  cacheClears = 0;
  private count = 0;

  async save(path: string, uri: string) {
    if (this.failSaves) throw new Error('No space left on device');
    this.stored.set(path, this.read(uri));
  }

  async locate(path: string) {
    return this.documentDirectory + path;
  }

  async list(folder: string) {
    return [...this.stored.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  async remove(path: string) {
    if (this.failRemoves) throw new Error('Input/output error');
    this.stored.delete(path);
  }

  async release(uri: string) {
    this.cache.delete(uri);
  }

  async clearCaches() {
    this.cache.clear();
    this.cacheClears += 1;
  }

  /** Makes a file that the app does not keep, and gives its URI. */
  add(place: 'cache' | 'outside', bytes: string) {
    this.count += 1;
    const uri = `file:///${place}/${this.count}`;
    this[place].set(uri, bytes);
    return uri;
  }

  read(uri: string) {
    const bytes = uri.startsWith(this.documentDirectory)
      ? this.stored.get(uri.slice(this.documentDirectory.length))
      : (this.cache.get(uri) ?? this.outside.get(uri));
    if (bytes === undefined) throw new Error(`No such file: ${uri}`);
    return bytes;
  }
}
