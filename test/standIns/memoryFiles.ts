import type { FileType, ReadableFile, StoredFiles, TextParts } from '@/types/services';

export interface MemoryFile {
  name: string;
  text: string;
  type?: FileType;
  /** The content, where it is not the text in UTF-8. */
  bytes?: Uint8Array;
  /** The size to report, where it is not that of the content. */
  size?: number;
  chunkSize?: number;
}

export async function joined(parts: TextParts) {
  let text = '';
  for await (const part of parts) text += part;
  return text;
}

export function readable(name: string, find: () => Omit<MemoryFile, 'name'>): ReadableFile {
  const encoding = name.endsWith('.jpg') ? 'latin1' : 'utf8';
  const bytes = async () => find().bytes ?? Buffer.from(find().text, encoding);
  return {
    name,
    bytes,
    size: async () => find().size ?? (await bytes()).length,
    async *chunks() {
      const [all, { chunkSize = 65_536 }] = [await bytes(), find()];
      for (let at = 0; at < all.length; at += chunkSize) yield all.subarray(at, at + chunkSize);
    },
  };
}

/** A file's bytes are a string here, so that tests can compare and print them. */
export class MemoryFiles implements StoredFiles {
  /** The photos and thumbnails in the document directory, by relative path. */
  readonly stored = new Map<string, string>();
  /** The text files there. */
  readonly texts = new Map<string, string>();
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

  async write(path: string, text: TextParts) {
    if (this.failSaves) throw new Error('No space left on device');
    this.texts.set(path, await joined(text));
  }

  open(path: string) {
    return readable(path, () => ({
      text: this.texts.get(path) ?? this.read(this.documentDirectory + path),
    }));
  }

  async base64(path: string) {
    return Buffer.from(await this.open(path).bytes()).toString('base64');
  }

  async locate(path: string) {
    return this.documentDirectory + path;
  }

  async list(folder: string) {
    return [...this.stored.keys(), ...this.texts.keys()].filter((path) =>
      path.startsWith(`${folder}/`),
    );
  }

  async remove(path: string) {
    if (this.failRemoves) throw new Error('Input/output error');
    this.stored.delete(path);
    this.texts.delete(path);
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
