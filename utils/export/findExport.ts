import { PHOTO_FOLDER } from '@/constants/photos';
import type { OnProgress } from '@/types/progress';
import type { PickedFile, PickedFolder } from '@/types/services';
import type { Notation } from '@/types/settings';
import { photoPath, photosOf } from '@/utils/collection/photoPaths';
import { compareText } from '@/utils/text/foldText';

import { readExport, readExportedAt } from './readExport';
import type { ExportContents } from './readExport';
import { FileRefusal, RestoreRefusal } from './RestoreRefusal';
import { EXPORT_PREFIX } from './writeExport';

export interface FoundExport {
  contents: ExportContents;
  /** The photo files that its specimens name, by the path that they give them. */
  photos: ReadonlyMap<string, PickedFile>;
  /** Each other export in the folder, with why it was not taken. */
  passedOver: string[];
}

interface JsonFile {
  file: PickedFile;
  /** The photos folder beside it. */
  photoFolder?: PickedFolder;
  /** Empty when it is not known. */
  exportedAt: string;
}

/** Unzipping nests an export a few levels down. The limits end the search of a whole drive. */
const MAX_DEPTH = 4;
const MAX_FOLDERS = 1000;

const HIDDEN = /^(\.|__MACOSX$)/;

async function listJsonFiles(root: PickedFolder): Promise<JsonFile[]> {
  const found: JsonFile[] = [];
  const folders = [{ folder: root, depth: 0 }];
  for (let index = 0; index < folders.length; index += 1) {
    if (folders.length > MAX_FOLDERS) {
      throw new RestoreRefusal(
        'This folder holds too many others. Choose the export’s own folder.',
      );
    }
    const { folder, depth } = folders[index];
    const entries = (await folder.list()).filter(({ name }) => !HIDDEN.test(name));
    const inner = entries.filter((entry) => entry.kind === 'folder');
    const files = entries.filter((entry) => entry.kind === 'file');
    const photoFolder = inner.find(({ name }) => name.toLowerCase() === PHOTO_FOLDER);
    for (const file of files.filter(({ name }) => /\.json( \(\d+\))?$/i.test(name))) {
      // One that cannot be read is tried with the others, and refused then.
      const exportedAt = (await readExportedAt(file).catch(() => null)) ?? '';
      found.push({ file, photoFolder, exportedAt });
    }
    for (const each of depth < MAX_DEPTH ? inner : []) {
      if (each !== photoFolder) folders.push({ folder: each, depth: depth + 1 });
    }
  }
  return found.sort(
    (a, b) => compareText(b.exportedAt, a.exportedAt) || +!a.photoFolder - +!b.photoFolder,
  );
}

/** Looks beside each file in turn: a loose JSON file's photos may lie with an earlier export. */
async function findPhotos(
  { specimens }: ExportContents,
  files: JsonFile[],
): Promise<Map<string, PickedFile>> {
  const wanted = photosOf(specimens);
  const photos = new Map<string, PickedFile>();
  for (const folder of new Set(files.map(({ photoFolder }) => photoFolder))) {
    if (!folder || wanted.size === 0) continue;
    for (const entry of await folder.list()) {
      const path = photoPath(entry.name);
      if (entry.kind === 'file' && wanted.delete(path)) photos.set(path, entry);
    }
  }
  return photos;
}

/** Reads the JSON file, or the latest export in a folder that can be read. */
export async function findExport(
  picked: PickedFile | PickedFolder,
  notation: Notation,
  onProgress?: OnProgress,
): Promise<FoundExport> {
  const read = (file: PickedFile): Promise<ExportContents> =>
    readExport(file, notation, onProgress);
  if (picked.kind === 'file') {
    return { contents: await read(picked), photos: new Map(), passedOver: [] };
  }

  const files = await listJsonFiles(picked);
  const passedOver: string[] = [];
  let latest: (JsonFile & { contents: ExportContents }) | undefined;
  for (const each of files) {
    const { name } = each.file;
    if (latest && each.exportedAt) {
      if (each.exportedAt < latest.exportedAt) passedOver.push(`${name} is older.`);
      continue;
    }
    try {
      const contents = await read(each.file);
      if (latest) passedOver.push(`${name} has no date.`);
      latest ??= { ...each, contents };
    } catch (error) {
      const refusal = error instanceof FileRefusal ? error : new FileRefusal('unreadable');
      const isForeign = refusal.reason === 'foreign' || refusal.reason === 'notJson';
      if (!isForeign || name.startsWith(EXPORT_PREFIX)) passedOver.push(refusal.about(name));
    }
  }
  if (!latest) {
    throw new RestoreRefusal(passedOver[0] ?? 'This folder holds no Loupebook export file.');
  }
  const { contents } = latest;
  const photos = await findPhotos(contents, [latest, ...files]);
  return { contents, photos, passedOver: [...new Set(passedOver)] };
}
