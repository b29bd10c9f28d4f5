import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/photos';
import type { PickedFile, StoredFiles } from '@/types/services';
import { thumbnailOf } from '@/utils/collection/photoPaths';
import { createPacer } from '@/utils/storage/pacing';

import { jpegCondition } from './jpegCondition';

export interface PhotoStock {
  /** Every photo file on the phone. */
  present: Set<string>;
  /** Those that need no mending. */
  ready: Set<string>;
}

/**
 * A photo needs mending when it has no thumbnail, as after an interrupted copy, or is cut off. Only
 * one whose size differs from the export's is opened to see.
 */
export async function takePhotoStock(
  files: StoredFiles,
  exported: ReadonlyMap<string, PickedFile>,
): Promise<PhotoStock> {
  const thumbnails = new Set(await files.list(THUMBNAIL_FOLDER));
  const present = new Set(await files.list(PHOTO_FOLDER));
  const ready = new Set([...present].filter((path) => thumbnails.has(thumbnailOf(path))));
  const pace = createPacer();
  for (const [path, spare] of exported) {
    if (!ready.has(path)) continue;
    const stored = files.open(path);
    const differs = (await stored.size()) !== (await spare.size());
    if (differs && jpegCondition(await stored.bytes()) === 'cutOff') ready.delete(path);
    await pace();
  }
  return { present, ready };
}
