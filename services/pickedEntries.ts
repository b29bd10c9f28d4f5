import { File } from 'expo-file-system';
import type { Directory } from 'expo-file-system';

import { readChunks } from '@/services/fileStreams';
import type { PickedFile, PickedFolder } from '@/types/services';

const URI_ENDS_IN_NAME = /^file:|^content:\/\/com\.android\.externalstorage\.documents\/.*%2F/;

/**
 * The library cuts `name` from the URI, where Android's Downloads and cloud providers put an id
 * such as `msf:42`. Only `info()` has their real names, and it is slow: it sizes the whole tree.
 */
function namesOf(folder: Directory, entries: (File | Directory)[]): string[] {
  if (entries.every((entry) => URI_ENDS_IN_NAME.test(entry.uri))) {
    return entries.map((entry) => entry.name);
  }
  const names = folder.info().files;
  if (names?.length !== entries.length) throw new Error('The folder changed while it was read');
  return names;
}

export function toPickedFile(file: File, name: string = file.name): PickedFile {
  return {
    kind: 'file',
    name,
    size: async () => file.size,
    bytes: () => file.bytes(),
    chunks: () => readChunks(file),
    uri: async () => file.uri,
  };
}

export function toPickedFolder(folder: Directory, name: string = folder.name): PickedFolder {
  return {
    kind: 'folder',
    name,
    async list() {
      const entries = folder.list();
      const names = namesOf(folder, entries);
      return entries.map((entry, index) =>
        entry instanceof File
          ? toPickedFile(entry, names[index])
          : toPickedFolder(entry, names[index]),
      );
    },
  };
}
