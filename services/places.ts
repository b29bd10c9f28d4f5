import { Directory, File, Paths } from 'expo-file-system';

/** Resolved at each use, because iOS moves the document directory when the app is updated. */
export function storedFile(path: string): File {
  return new File(Paths.document, path);
}

export function exportCache(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createParentOf(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}
