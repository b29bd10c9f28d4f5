import { Platform } from 'react-native';

import { codedError } from './codedError';

export interface DiskEntry {
  name: string;
  uri: string;
  parent?: DiskEntry;
  /** Only a folder has children. */
  children?: DiskEntry[];
  content: string;
}

/** Android's own storage puts the path in a document's id. Downloads gives it a number. */
type Provider = 'storage' | 'downloads';

const STORAGE_TREE =
  'content://com.android.externalstorage.documents/tree/primary%3AGems/document/primary%3AGems';
const DOWNLOADS_TREE = 'content://com.android.providers.downloads.documents/tree/msd%3A0/document';

const entries = new Map<string, DiskEntry>();
let serial = 0;

function mount(uri: string): DiskEntry {
  const entry = { name: '', uri, children: [], content: '' };
  entries.set(uri, entry);
  return entry;
}

function childUri(parent: DiskEntry, name: string): string {
  if (parent.uri.startsWith(DOWNLOADS_TREE)) return `${DOWNLOADS_TREE}/msf%3A${++serial}`;
  return parent.uri + (parent.uri.startsWith('content:') ? '%2F' : '/') + encodeURIComponent(name);
}

function contentsOf(folder: DiskEntry | undefined, prefix: string): [string, string][] {
  return (folder?.children ?? []).flatMap((entry): [string, string][] =>
    entry.children
      ? contentsOf(entry, `${prefix}${entry.name}/`)
      : [[prefix + entry.name, entry.content]],
  );
}

export const disk = {
  container: '',
  /** While true, a write stops half-way and throws. */
  isFull: false,
  /** While true, a copy stops half-way and never settles, as when the app is killed. */
  diesDuringCopy: false,

  get documents(): string {
    return `${disk.container}/Documents`;
  },

  get cache(): string {
    return `${disk.container}/Caches`;
  },

  reset(): void {
    entries.clear();
    Object.assign(disk, { container: 'file:///app-0', isFull: false, diesDuringCopy: false });
    mount(disk.documents);
    mount(disk.cache);
  },

  /** What iOS does to the app's folders during an update. */
  moveContainer(): void {
    const before = disk.container;
    disk.container = `file:///app-${++serial}`;
    for (const entry of [...entries.values()]) {
      entries.delete(entry.uri);
      entry.uri = entry.uri.replace(before, disk.container);
      entries.set(entry.uri, entry);
    }
  },

  /** An empty folder of the user's, addressed as the system picker would address it. */
  userFolder(provider: Provider = 'storage'): string {
    if (Platform.OS === 'ios') return mount('file:///File%20Provider%20Storage/Gems').uri;
    return mount(provider === 'storage' ? STORAGE_TREE : `${DOWNLOADS_TREE}/msd%3A0`).uri;
  },

  find(uri: string): DiskEntry | undefined {
    return entries.get(uri.replace(/\/$/, ''));
  },

  open(uri: string): DiskEntry {
    const entry = disk.find(uri);
    if (!entry) throw new Error(`No such file or directory: ${uri}`);
    return entry;
  },

  /** A document provider renames a duplicate, where a plain file system refuses it. */
  add(parent: DiskEntry, wanted: string, kind: 'file' | 'folder'): DiskEntry {
    let name = wanted;
    for (let copy = 1; parent.children!.some((child) => child.name === name); copy += 1) {
      if (parent.uri.startsWith('file:')) throw codedError('ERR_FILE_ALREADY_EXISTS');
      name = `${wanted} (${copy})`;
    }
    const children = kind === 'folder' ? [] : undefined;
    const entry = { name, uri: childUri(parent, name), parent, children, content: '' };
    parent.children!.push(entry);
    entries.set(entry.uri, entry);
    return entry;
  },

  write(entry: DiskEntry, content: string): void {
    const isCutShort = disk.isFull || disk.diesDuringCopy;
    entry.content = isCutShort ? content.slice(0, content.length / 2) : content;
    if (disk.isFull && content) throw new Error('No space left on device');
  },

  remove(entry: DiskEntry): void {
    entry.children?.forEach(disk.remove);
    entry.parent!.children = entry.parent!.children!.filter((child) => child !== entry);
    entries.delete(entry.uri);
  },

  /** Places a file below a folder, with any folders between, and returns its URI. */
  put(folderUri: string, path: string, content: string): string {
    const folder = disk.open(folderUri);
    const [name, ...rest] = path.split('/');
    if (rest.length === 0) return Object.assign(disk.add(folder, name, 'file'), { content }).uri;
    const next = folder.children!.find((child) => child.name === name);
    return disk.put((next ?? disk.add(folder, name, 'folder')).uri, rest.join('/'), content);
  },

  /** The content of every file below a folder, by relative path. */
  contents(folderUri: string): Record<string, string> {
    return Object.fromEntries(contentsOf(disk.find(folderUri), ''));
  },
};
