import { MAX_RESTORE_MB } from '@/constants/limits';
import { PHOTO_FOLDER } from '@/constants/photos';
import type { PickedFile, PickedFolder } from '@/types/services';
import { photoPath } from '@/utils/collection/photoPaths';
import { compareText } from '@/utils/text/foldText';
import { decodeUtf8 } from '@/utils/text/utf8';

import { readExport } from './readExport';
import type { ExportContents } from './readExport';
import { RestoreRefusal } from './RestoreRefusal';
import { EXPORT_PREFIX } from './writeExport';

export interface FoundExport {
  contents: ExportContents;
  /** The files in the export's photos folder, by the path that a specimen gives them. */
  photos: ReadonlyMap<string, PickedFile>;
}

type Entry = PickedFile | PickedFolder;

const isFile = (entry: Entry): entry is PickedFile => entry.kind === 'file';
const isFolder = (entry: Entry): entry is PickedFolder => entry.kind === 'folder';
const isJson = (entry: Entry): entry is PickedFile =>
  isFile(entry) && /^[^.].*\.json$/i.test(entry.name);

/** The entries that the app named, latest first. */
function exportsAmong<T extends Entry>(entries: readonly T[]): T[] {
  return entries
    .filter(({ name }) => name.startsWith(EXPORT_PREFIX))
    .sort((a, b) => compareText(b.name, a.name));
}

async function readFile(file: PickedFile): Promise<ExportContents> {
  if ((await file.size()) > MAX_RESTORE_MB * 1e6) {
    throw new RestoreRefusal(`This file is too large. The limit is ${MAX_RESTORE_MB} MB.`);
  }
  return readExport(decodeUtf8(await file.bytes()));
}

/** The entries of the latest finished export in the folder, or else the folder's own. */
async function exportEntries(folder: PickedFolder): Promise<Entry[]> {
  const entries = await folder.list();
  for (const inner of exportsAmong(entries.filter(isFolder))) {
    const innerEntries = await inner.list();
    if (innerEntries.some(isJson)) return innerEntries;
  }
  return entries;
}

/** Reads the JSON file, an export's folder, or the latest export in the folder above those. */
export async function findExport(picked: Entry): Promise<FoundExport> {
  if (isFile(picked)) return { contents: await readFile(picked), photos: new Map() };

  const entries = await exportEntries(picked);
  const jsonFiles = entries.filter(isJson);
  const file = exportsAmong(jsonFiles)[0] ?? jsonFiles[0];
  if (!file) throw new RestoreRefusal('This folder holds no Loupebook export file.');

  const photoFolder = entries.filter(isFolder).find(({ name }) => name === PHOTO_FOLDER);
  const photos = ((await photoFolder?.list()) ?? []).filter(isFile);
  return {
    contents: await readFile(file),
    photos: new Map(photos.map((photo) => [photoPath(photo.name), photo])),
  };
}
