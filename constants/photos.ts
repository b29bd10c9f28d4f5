export const PHOTO_FOLDER = 'photos';
export const THUMBNAIL_FOLDER = 'thumbnails';

export const MAX_PHOTOS = 6;

/** The longer edge, in pixels. */
export const PHOTO_EDGE = 2048;
export const THUMBNAIL_EDGE = 480;
