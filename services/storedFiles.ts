import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { writeText } from '@/services/fileStreams';
import { toPickedFile } from '@/services/pickedEntries';
import { createParentOf, discard, exportCache, storedFile, transferCache } from '@/services/places';
import type { StoredFiles } from '@/types/services';

// Beside the photos and not in the cache, so that moving a finished copy is one atomic rename.
const STAGING_FOLDER = 'staging';

// Named by expo-image-picker and expo-image-manipulator, which never empty them.
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator'];

/** A kill may have left part of a file there. */
let isStagingStale = true;

/** Has the file made in the staging folder, and moves it to `path` once it is whole. */
async function makeWhole(path: string, make: (staged: File) => Promise<void>): Promise<void> {
  if (isStagingStale) discard(new Directory(Paths.document, STAGING_FOLDER));
  isStagingStale = false;
  const staged = storedFile(`${STAGING_FOLDER}/${path}`);
  const target = storedFile(path);
  createParentOf(staged);
  createParentOf(target);
  try {
    await make(staged);
    await staged.move(target, { overwrite: true });
  } catch (error) {
    discard(staged);
    throw error;
  }
}

export const storedFiles: StoredFiles = {
  save: (path, uri) => makeWhole(path, (staged) => new File(uri).copy(staged, { overwrite: true })),

  write: (path, text) => makeWhole(path, (staged) => writeText(staged, text)),

  open: (path) => toPickedFile(storedFile(path)),

  base64: (path) => storedFile(path).base64(),

  async locate(path) {
    return storedFile(path).uri;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${folder}/${file.name}`);
  },

  async remove(path) {
    discard(storedFile(path));
  },

  async release(uri) {
    try {
      const file = new File(uri);
      // Anything outside the cache is a stored photo or the user's own file.
      if (file.uri.startsWith(Paths.cache.uri)) discard(file);
    } catch {
      // The system empties the cache by itself when it needs the room.
    }
  },

  async clearCaches() {
    for (const name of LIBRARY_CACHES) discard(new Directory(Paths.cache, name));
    discard(exportCache());
    discard(transferCache());
    discard(new Directory(Paths.document, STAGING_FOLDER));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
