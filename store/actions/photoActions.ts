import { MAX_PHOTOS } from '@/constants/photos';
import type { AppThunk } from '@/store/createAppStore';
import { NotAnImage } from '@/store/persistence/PhotoImporter';
import { photoAdded } from '@/store/slices/draftSlice';
import type { OnProgress } from '@/types/progress';
import type { PhotoOrigin } from '@/types/services';
import type { SpecimenDraft } from '@/types/specimen';
import { hasChanges } from '@/utils/collection/specimenForm';

/** How many of the picked files were left out, by cause. */
export interface PhotoReport {
  notImages: number;
  notSaved: number;
  overLimit: number;
}

const NONE_LEFT_OUT: PhotoReport = { notImages: 0, notSaved: 0, overLimit: 0 };

function roomIn(draft: SpecimenDraft | null): number {
  return draft ? MAX_PHOTOS - draft.form.photos.length : 0;
}

/**
 * `opened` is the form as it stood when the photos were asked for. Its `initial` is made anew each
 * time a form is opened, discarded or saved, so a late photo never joins a later form.
 */
function importPhotos(
  uris: string[],
  opened: SpecimenDraft,
  onProgress?: OnProgress,
): AppThunk<Promise<PhotoReport>> {
  return async (dispatch, getState, { persistence, photoImporter, files }) => {
    const report = { ...NONE_LEFT_OUT };
    const isOpen = (): boolean => getState().draft?.initial === opened.initial;
    for (const [done, uri] of uris.entries()) {
      if (!isOpen() || roomIn(getState().draft) <= 0) {
        if (isOpen()) report.overLimit += 1;
        await files.release(uri);
        continue;
      }
      onProgress?.({ done, total: uris.length });
      try {
        await persistence.runExclusive(async () => {
          const path = await photoImporter.importPicked(uri);
          if (isOpen()) dispatch(photoAdded({ specimenId: opened.form.id, path }));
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
    const { draft } = getState();
    if (!draft || roomIn(draft) <= 0) return NONE_LEFT_OUT;
    // Android may kill the app while the camera is open.
    await persistence.flush();
    const picked = await picker.pick(origin, roomIn(draft));
    return picked === 'denied' ? picked : dispatch(importPhotos(picked, draft, onProgress));
  };
}

/** After a launch: takes in a photo that a kill cut off, and says whether a form is unfinished. */
export function recoverDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { picker }) => {
    const { draft } = getState();
    if (!draft) return false;
    const uris = await picker.recover().catch(() => []);
    if (uris.length > 0) await dispatch(importPhotos(uris, draft));
    return hasChanges(getState().draft);
  };
}
