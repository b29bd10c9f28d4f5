import { Directory, File, Paths } from 'expo-file-system';

/** Resolved at each use, because iOS moves the document directory when the app is updated. */
export function storedFile(path: string): File {
  return new File(Paths.document, path);
}

export function exportCache(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** For a file on its way to or from a folder of the user's. */
export function transferCache(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createParentOf(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}
