import { File, Paths } from 'expo-file-system';
import type { Directory } from 'expo-file-system';

import { writeText } from '@/services/fileStreams';
import { discard, storedFile, transferCache } from '@/services/places';
import { unusedName } from '@/services/unusedName';
import type { ExportFolder } from '@/types/services';

export function createExportFolderIn(parent: Directory, name: string): ExportFolder {
  const taken = parent.list().map((entry) => entry.name);
  const root = parent.createDirectory(unusedName(name, taken));

  // An Android folder has no path to its children, and asking twice makes "photos (1)".
  const folders = new Map([['.', root]]);

  function folderAt(path: string): Directory {
    const folder =
      folders.get(path) ?? folderAt(Paths.dirname(path)).createDirectory(Paths.basename(path));
    folders.set(path, folder);
    return folder;
  }

  return {
    async addPhoto(path) {
      // Not `copy`: on Android it first queries every file in the folder, so an export is quadratic.
      const bytes = await storedFile(path).bytes();
      folderAt(Paths.dirname(path)).createFile(Paths.basename(path), 'image/jpeg').write(bytes);
    },

    async addJson(fileName, text) {
      // Only a local file can safely be written in pieces.
      const local = new File(transferCache(), fileName);
      await writeText(local, text);
      await local.copy(root).finally(() => discard(local));
    },
  };
}
