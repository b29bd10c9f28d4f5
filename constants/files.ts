/** How much of a large file is read or written at a time. */
export const CHUNK_BYTES = 128 * 1024;

/** Ten times the export of 20,000 specimens with 40,000 sessions, and more than Android can store. */
export const MAX_RESTORE_MB = 2000;

/** In the document directory: the safety copy and the log of deletions. */
export const SAFETY_FOLDER = 'safety';
