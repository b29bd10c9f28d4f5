import { PHOTO_FOLDER, THUMBNAIL_FOLDER } from '@/constants/photos';
import { PHOTO_PATH } from '@/types/specimen';

/** True only for a plain file name directly inside the photos folder. */
export function isPhotoPath(path: string): boolean {
  return PHOTO_PATH.test(path);
}

export function photoPath(fileName: string): string {
  return `${PHOTO_FOLDER}/${fileName}`;
}

export function thumbnailOf(photo: string): string {
  return THUMBNAIL_FOLDER + photo.slice(PHOTO_FOLDER.length);
}

export function photosOf(specimens: readonly { photos: readonly string[] }[]): Set<string> {
  const paths = new Set<string>();
  for (const { photos } of specimens) for (const path of photos) paths.add(path);
  return paths;
}
