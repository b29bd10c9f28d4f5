import { Platform } from 'react-native';

import { codedError } from './codedError';
import { disk } from './disk';
import type { DiskEntry } from './disk';

export const documentPicker = {
  /** The URI that the user chooses, null to cancel, or how the picker fails. */
  answer: null as string | null | Error,

  reset(): void {
    documentPicker.answer = null;
  },
};

async function pick(): Promise<{ uri: string }> {
  const { answer } = documentPicker;
  if (typeof answer === 'string') return { uri: answer };
  const cancel = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  throw answer ?? codedError(cancel);
}

function createAt(uri: string, kind: 'file' | 'folder', intermediates = false): DiskEntry {
  if (uri.startsWith('content:')) throw codedError('ERR_UNABLE_TO_CREATE');
  const [, parent, name] = /^(.*)\/([^/]+)\/?$/.exec(uri)!;
  if (intermediates && !disk.find(parent)) createAt(parent, 'folder', true);
  return disk.add(disk.open(parent), decodeURIComponent(name), kind);
}

class NativePath {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  validatePath(): void {
    if (Platform.OS === 'ios' && !this.uri.startsWith('file:')) throw new Error('wrong type');
  }

  get exists(): boolean {
    return disk.find(this.uri) !== undefined;
  }

  delete(): void {
    disk.remove(disk.open(this.uri));
  }
}

class NativeFile extends NativePath {
  get size(): number {
    return Buffer.byteLength(disk.open(this.uri).content);
  }

  async text(): Promise<string> {
    return disk.open(this.uri).content;
  }

  async bytes(): Promise<Uint8Array> {
    return Buffer.from(await this.text());
  }

  async base64(): Promise<string> {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  /** iOS opens no missing file. Android lets the collector close a provider's descriptor. */
  open() {
    if (this.uri.startsWith('content:')) throw new Error('Bad file descriptor');
    const entry = disk.open(this.uri);
    let offset = 0;
    return {
      readBytes: (length: number) =>
        Buffer.from(entry.content).subarray(offset, (offset += length)),
      writeBytes: (bytes: Uint8Array) => disk.write(entry, entry.content + Buffer.from(bytes)),
      close() {},
    };
  }

  write(content: string | Uint8Array): void {
    disk.write(disk.find(this.uri) ?? createAt(this.uri, 'file'), Buffer.from(content).toString());
  }

  async copy(target: NativePath, options?: { overwrite?: boolean }): Promise<void> {
    await Promise.resolve();
    if (options?.overwrite && target.exists) target.delete();
    const { name, content } = disk.open(this.uri);
    const folder = disk.find(target.uri);
    const copy = folder?.children ? disk.add(folder, name, 'file') : createAt(target.uri, 'file');
    disk.write(copy, content);
    if (disk.diesDuringCopy) await new Promise(() => {});
  }

  async move(target: NativeFile, options?: { overwrite?: boolean }): Promise<void> {
    const content = await this.text();
    if (options?.overwrite && target.exists) target.delete();
    createAt(target.uri, 'file').content = content;
    this.delete();
    this.uri = target.uri;
  }
}

class NativeDirectory extends NativePath {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  create(options?: { intermediates?: boolean; idempotent?: boolean }): void {
    if (!(this.exists && options?.idempotent)) createAt(this.uri, 'folder', options?.intermediates);
  }

  createFile(name: string): DiskEntry {
    return this.createChild(name, 'file');
  }

  createDirectory(name: string): DiskEntry {
    return this.createChild(name, 'folder');
  }

  listAsRecords(): { uri: string; isDirectory: boolean }[] {
    const { children = [] } = disk.open(this.uri);
    return children.map((child) => ({ uri: child.uri, isDirectory: !!child.children }));
  }

  info(): { files?: string[] } {
    return { files: disk.find(this.uri)?.children?.map((child) => child.name) };
  }

  private createChild(name: string, kind: 'file' | 'folder'): DiskEntry {
    if (name.includes('/')) throw codedError('ERR_UNABLE_TO_CREATE');
    return disk.add(disk.open(this.uri), name, kind);
  }
}

export const fileSystemModule = {
  FileSystemFile: NativeFile,
  FileSystemDirectory: NativeDirectory,
  pickDirectoryAsync: pick,
  pickFileAsync: pick,

  get documentDirectory(): string {
    return `${disk.documents}/`;
  },

  get cacheDirectory(): string {
    return `${disk.cache}/`;
  },
};
