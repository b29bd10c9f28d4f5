import { blobAt } from '@/dev/standIns/blobAt';
import { unusedName } from '@/services/unusedName';
import type { ExportFolder, PhotoFiles, PickedFile, PickedFolder } from '@/types/services';

type Handle = FileSystemFileHandle | FileSystemDirectoryHandle;

function childrenOf(folder: FileSystemDirectoryHandle): Promise<Handle[]> {
  return Array.fromAsync(folder.values());
}

async function writeAt(
  root: FileSystemDirectoryHandle,
  path: string,
  content: Blob | string,
): Promise<void> {
  const [name, ...rest] = path.split('/');
  if (rest.length > 0) {
    return writeAt(await root.getDirectoryHandle(name, { create: true }), rest.join('/'), content);
  }
  const file = await root.getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write(content);
  await stream.close();
}

export function wrapFile(name: string, open: () => Promise<File>): PickedFile {
  return {
    kind: 'file',
    name,
    size: async () => (await open()).size,
    text: async () => (await open()).text(),
    uri: async () => URL.createObjectURL(await open()),
  };
}

export function wrapFolder(folder: FileSystemDirectoryHandle): PickedFolder {
  return {
    kind: 'folder',
    name: folder.name,
    list: async () =>
      (await childrenOf(folder)).map((child) =>
        child.kind === 'file' ? wrapFile(child.name, () => child.getFile()) : wrapFolder(child),
      ),
  };
}

export async function createSubfolder(
  parent: FileSystemDirectoryHandle,
  name: string,
  files: PhotoFiles,
): Promise<ExportFolder> {
  const taken = (await childrenOf(parent)).map((child) => child.name);
  const root = await parent.getDirectoryHandle(unusedName(name, taken), { create: true });
  return {
    addPhoto: async (path) => writeAt(root, path, await blobAt(await files.locate(path))),
    addJson: (fileName, text) => writeAt(root, fileName, text),
  };
}
