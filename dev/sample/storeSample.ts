import { createAppStore } from '@/store/createAppStore';
import type { AppThunk } from '@/store/createAppStore';
import { logbookRestored } from '@/store/events';
import { backupChanged } from '@/store/slices/backupSlice';
import type { Services } from '@/types/services';
import { thumbnailOf } from '@/utils/collection/photoPaths';
import { timestamp } from '@/utils/text/dates';

import { demoSample } from './demoSample';
import { generatedSample } from './generatedSample';
import { drawPicture } from './pictures/drawPicture';
import { SAMPLE_SIZES } from './sizes';
import type { Picture, Sample } from './types';

const SAMPLES = new Map<string, () => Sample>([
  ['demo', demoSample],
  ['usual', () => generatedSample(SAMPLE_SIZES.usual)],
  ['large', () => generatedSample(SAMPLE_SIZES.large)],
]);

/** Opening a store repairs and tidies it, which a mere look must not do. */
function readOnly(services: Services): Services {
  const skip = async (): Promise<void> => {};
  return {
    ...services,
    storage: { ...services.storage, set: skip, remove: skip },
    files: { ...services.files, write: skip, remove: skip },
  };
}

function holdsData(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { persistence }) => {
    await persistence.flush();
    const { specimens, sessions, draft, storage } = getState();
    const faults = storage.unread + storage.newer + storage.setAside + storage.missing;
    return draft !== null || specimens.list.length + sessions.list.length + faults > 0;
  };
}

/** The first path gets its thumbnail from the real encoder, and the others are copies of it. */
function storePicture(picture: Picture, [first, ...copies]: string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { photoImporter, files }) => {
    const photo = URL.createObjectURL(await drawPicture(picture));
    await files.save(first, photo);
    await photoImporter.addThumbnail(first);
    const thumbnail = await files.locate(thumbnailOf(first));
    for (const path of copies) {
      await Promise.all([files.save(path, photo), files.save(thumbnailOf(path), thumbnail)]);
    }
    URL.revokeObjectURL(photo);
  };
}

function fillWith({ specimens, sessions, pictures }: Sample): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { persistence }) => {
    await persistence.runExclusive(async () => {
      await Promise.all(
        pictures.map(({ picture, paths }) => dispatch(storePicture(picture, paths))),
      );
      dispatch(logbookRestored({ specimens, sessions, retiredNumbers: [] }));
      // The sample's dates are old, but its user has had no month in which to export it.
      dispatch(backupChanged({ reminderDismissedAt: timestamp() }));
    });
    // This store must have nothing left to write once the app's own opens.
    return persistence.flush().finally(() => persistence.refreshSafetyCopy());
  };
}

/** Fills an empty preview through a store of its own, and leaves any other preview as it is. */
export async function storeSample(name: string, services: Services): Promise<void> {
  const makeSample = SAMPLES.get(name);
  if (!makeSample) {
    throw new Error(`There is no sample "${name}". Try ${[...SAMPLES.keys()].join(', ')}.`);
  }
  if (await createAppStore(readOnly(services)).dispatch(holdsData())) return;
  const isStored = await createAppStore(services).dispatch(fillWith(makeSample()));
  if (!isStored) throw new Error(`The sample "${name}" could not be stored.`);
}
