import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/photos';
import type { AppThunk } from '@/store/createAppStore';
import { logbookRestored } from '@/store/events';
import { NotAnImage } from '@/store/persistence/PhotoKeeper';
import { selectLogbook } from '@/store/selectors';
import type { OnProgress } from '@/types/progress';
import { thumbnailOf } from '@/utils/collection/photoPaths';
import { findExport } from '@/utils/export/findExport';
import type { FoundExport } from '@/utils/export/findExport';
import { planRestore } from '@/utils/export/planRestore';
import type { RestoreCounts, RestorePlan } from '@/utils/export/planRestore';

import { changeSettings } from './storageActions';

export interface RestoreOffer {
  found: FoundExport;
  plan: RestorePlan;
}

interface RestoreResult {
  counts: RestoreCounts;
  isStored: boolean;
}

function planFor({ contents, photos }: FoundExport): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, getState, { files, persistence }) => {
    // A photo without its thumbnail is what an interrupted copy leaves, and has to be finished.
    const thumbnails = new Set(await files.list(THUMBNAIL_FOLDER));
    const whole = (await files.list(PHOTO_FOLDER)).filter((path) =>
      thumbnails.has(thumbnailOf(path)),
    );
    const supply = { stored: new Set(whole), offered: new Set(photos.keys()) };
    // An app whose records could not be read only looks empty.
    const settings = persistence.logbook.mayHideRecords() ? null : contents.settings;
    return planRestore({ ...contents, settings }, selectLogbook(getState()), supply);
  };
}

/** Reads an export and works out what it would add, changing nothing. Null on cancel. */
export function inspectExport(source: 'file' | 'folder'): AppThunk<Promise<RestoreOffer | null>> {
  return async (dispatch, _getState, { persistence, exchange }) => {
    const picked = await (source === 'file' ? exchange.pickFile('export') : exchange.pickFolder());
    if (!picked) return null;
    const found = await findExport(picked);
    await persistence.load();
    return { found, plan: await dispatch(planFor(found)) };
  };
}

/** Copies the photos, then adds the records. Rejects, with no record added, when a copy fails. */
export function restoreExport(
  found: FoundExport,
  onProgress?: OnProgress,
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { persistence, files }) => {
    const restoring = persistence.alone(async () => {
      const { photosToCopy } = await dispatch(planFor(found));
      const wanted = [...found.photos].filter(([path]) => photosToCopy.has(path));
      const present = new Set(await files.list(PHOTO_FOLDER));
      let copied = 0;
      for (const [done, [path, file]] of wanted.entries()) {
        onProgress?.({ done, total: wanted.length });
        try {
          if (present.has(path)) await persistence.photos.addThumbnail(path);
          else await persistence.photos.importExported(path, await file.uri());
          copied += 1;
        } catch (error) {
          if (!(error instanceof NotAnImage)) throw error;
        }
      }

      // Planned again from the files that arrived, and from the records as they are by now.
      const plan = await dispatch(planFor({ ...found, photos: new Map() }));
      const { specimens, sessions, lastCatalogNumber, settings, counts } = plan;
      if (settings) void dispatch(changeSettings(settings));
      dispatch(logbookRestored({ specimens, sessions, lastCatalogNumber }));
      return { ...counts, photos: Math.max(counts.photos, copied) };
    });
    // After a failure too: the write is what deletes the photos that were copied for nothing.
    const counts = await restoring.finally(() => void persistence.flush());
    return { counts, isStored: await persistence.flush() };
  };
}
