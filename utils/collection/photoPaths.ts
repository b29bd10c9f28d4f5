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
