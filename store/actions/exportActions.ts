import { PHOTO_FOLDER } from '@/constants/photos';
import type { AppThunk } from '@/store/createAppStore';
import { selectLogbook } from '@/store/selectors';
import type { OnProgress } from '@/types/progress';
import { EXPORT_PREFIX, writeExport } from '@/utils/export/writeExport';
import { formatStamp, timestamp } from '@/utils/text/dates';

export interface SharedExport {
  name: string;
  json: string;
  photos: string[];
}

interface SavedFolder {
  copied: number;
  missing: number;
}

/** Opens the share sheet with the JSON file. Rejects when the file cannot be written. */
export function shareExport(): AppThunk<Promise<SharedExport>> {
  return async (_dispatch, getState, { persistence, exchange }) => {
    await persistence.load();
    const logbook = selectLogbook(getState());
    const exportedAt = timestamp();
    const name = EXPORT_PREFIX + formatStamp(exportedAt);
    const json = writeExport(logbook, exportedAt);
    await exchange.shareFile(`${name}.json`, 'json', [json]);
    return { name, json, photos: [...new Set(logbook.specimens.flatMap(({ photos }) => photos))] };
  };
}

/** Saves the photos to a new folder; null on cancel. The JSON goes last and marks it complete. */
export function saveExportFolder(
  { name, json, photos }: SharedExport,
  onProgress?: OnProgress,
): AppThunk<Promise<SavedFolder | null>> {
  return async (_dispatch, _getState, { exchange, files }) => {
    const folder = await exchange.createExportFolder(name);
    if (!folder) return null;

    const stored = new Set(await files.list(PHOTO_FOLDER));
    const present = photos.filter((path) => stored.has(path));
    for (const [done, path] of present.entries()) {
      onProgress?.({ done, total: present.length });
      await folder.addPhoto(path);
    }
    await folder.addJson(`${name}.json`, [json]);
    return { copied: present.length, missing: photos.length - present.length };
  };
}
