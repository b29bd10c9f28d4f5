import { blobAt, blobOf, bytesOf, chunksOf } from '@/dev/standIns/blobs';
import { unusedName } from '@/services/unusedName';
import type { ExportFolder, StoredFiles, PickedFile, PickedFolder } from '@/types/services';

type Handle = FileSystemFileHandle | FileSystemDirectoryHandle;

function childrenOf(folder: FileSystemDirectoryHandle): Promise<Handle[]> {
  return Array.fromAsync(folder.values());
}

async function writeAt(
  root: FileSystemDirectoryHandle,
  path: string,
  content: Blob,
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

export function wrapFile(name: string, open: () => Promise<Blob>): PickedFile {
  return {
    kind: 'file',
    name,
    size: async () => (await open()).size,
    bytes: async () => bytesOf(await open()),
    chunks: () => chunksOf(open),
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
  files: StoredFiles,
): Promise<ExportFolder> {
  const taken = (await childrenOf(parent)).map((child) => child.name);
  const root = await parent.getDirectoryHandle(unusedName(name, taken), { create: true });
  return {
    addPhoto: async (path) => writeAt(root, path, await blobAt(await files.locate(path))),
    addJson: async (fileName, text) => writeAt(root, fileName, await blobOf(text)),
  };
}
