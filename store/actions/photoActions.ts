import { MAX_PHOTOS } from '@/constants/photos';
import type { AppThunk } from '@/store/createAppStore';
import { NotAnImage } from '@/store/persistence/PhotoKeeper';
import { photoAdded } from '@/store/slices/draftSlice';
import type { OnProgress } from '@/types/progress';
import type { PhotoOrigin } from '@/types/services';
import { hasChanges } from '@/utils/collection/specimenForm';

/** How many of the picked files were left out, by cause. */
export interface PhotoReport {
  notImages: number;
  notSaved: number;
  overLimit: number;
}

function importPhotos(uris: string[], onProgress?: OnProgress): AppThunk<Promise<PhotoReport>> {
  return async (dispatch, getState, { persistence, files }) => {
    const report = { notImages: 0, notSaved: 0, overLimit: 0 };
    const specimenId = getState().draft?.form.id ?? '';
    for (const [done, uri] of uris.entries()) {
      const form = getState().draft?.form;
      if (form?.id !== specimenId || form.photos.length >= MAX_PHOTOS) {
        report.overLimit += 1;
        await files.release(uri);
        continue;
      }
      onProgress?.({ done, total: uris.length });
      try {
        await persistence.alone(async () => {
          dispatch(photoAdded({ specimenId, path: await persistence.photos.importPicked(uri) }));
        });
      } catch (error) {
        report[error instanceof NotAnImage ? 'notImages' : 'notSaved'] += 1;
      }
    }
    await persistence.flush();
    return report;
  };
}

/** Adds photos to the open form, one at a time. */
export function addPhotos(
  origin: PhotoOrigin,
  onProgress?: OnProgress,
): AppThunk<Promise<PhotoReport | 'denied'>> {
  return async (dispatch, getState, { persistence, picker }) => {
    const room = MAX_PHOTOS - (getState().draft?.form.photos.length ?? MAX_PHOTOS);
    // Android may kill the app while the camera is open.
    await persistence.flush();
    const picked = room > 0 ? await picker.pick(origin, room) : [];
    return picked === 'denied' ? picked : dispatch(importPhotos(picked, onProgress));
  };
}

/** After a launch: takes in a photo that a kill cut off, and says whether a form is unfinished. */
export function recoverDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { picker }) => {
    if (!getState().draft) return false;
    const uris = await picker.recover().catch(() => []);
    if (uris.length > 0) await dispatch(importPhotos(uris));
    return hasChanges(getState().draft);
  };
}
