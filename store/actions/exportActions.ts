import { PHOTO_FOLDER } from '@/constants/photos';
import type { AppThunk } from '@/store/createAppStore';
import { selectLogbook } from '@/store/selectors';
import { backupChanged } from '@/store/slices/backupSlice';
import type { OnProgress } from '@/types/progress';
import { photosOf } from '@/utils/collection/photoPaths';
import { EXPORT_PREFIX, writeExport } from '@/utils/export/writeExport';
import { formatStamp, timestamp } from '@/utils/text/dates';

interface SavedFolder {
  name: string;
  copied: number;
  missing: number;
}

const nameFor = (exportedAt: string): string => EXPORT_PREFIX + formatStamp(exportedAt);

/** Opens the share sheet with the JSON file. Rejects when the file cannot be written. */
export function shareExport(onProgress?: OnProgress): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, exchange }) => {
    await persistence.load();
    const logbook = selectLogbook(getState());
    const at = timestamp();
    await exchange.shareFile(`${nameFor(at)}.json`, 'json', writeExport(logbook, at, onProgress));
    const arePhotosDue = photosOf(logbook.specimens).size > 0;
    dispatch(backupChanged({ lastExport: { at, to: 'sheet' }, arePhotosDue }));
  };
}

/**
 * Saves the photos and the records, as they are now, to a new folder; null on cancel. The JSON goes
 * last and marks the folder complete. It keeps the shared file's date unless a record is newer.
 */
export function saveExportFolder(onProgress?: OnProgress): AppThunk<Promise<SavedFolder | null>> {
  return async (dispatch, getState, { persistence, exchange, files }) => {
    await persistence.load();
    const logbook = selectLogbook(getState());
    const sharedAt = getState().backup.lastExport?.at;
    const records = [...logbook.specimens, ...logbook.sessions];
    const isSame = sharedAt && records.every(({ updatedAt }) => updatedAt <= sharedAt);
    const at = isSame ? sharedAt : timestamp();
    const name = nameFor(at);
    const folder = await exchange.createExportFolder(name);
    if (!folder) return null;

    const photos = photosOf(logbook.specimens);
    const present = (await files.list(PHOTO_FOLDER)).filter((path) => photos.has(path));
    for (const [done, path] of present.entries()) {
      onProgress?.({ done, total: present.length });
      await folder.addPhoto(path);
    }
    await folder.addJson(`${name}.json`, writeExport(logbook, at));
    dispatch(backupChanged({ lastExport: { at, to: 'folder' }, arePhotosDue: false }));
    return { name, copied: present.length, missing: photos.size - present.length };
  };
}
