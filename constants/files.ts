/** How much of a large file is read or written at a time. */
export const CHUNK_BYTES = 512 * 1024;
