import { randomUUID } from 'expo-crypto';
import { File, FileMode } from 'expo-file-system';

import { CHUNK_BYTES } from '@/constants/files';
import { createParentOf, discard, transferCache } from '@/services/places';
import type { TextParts } from '@/types/services';

/** Writes a local file, and leaves none when that fails. */
export async function writeText(file: File, text: TextParts): Promise<void> {
  createParentOf(file);
  file.write('');
  // Not `write` with `append`: on iOS that raises an exception that Swift cannot catch on a full disk.
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    for await (const part of text) handle.writeBytes(encoder.encode(part));
  } catch (error) {
    discard(file);
    throw error;
  } finally {
    handle.close();
  }
}

async function* readLocal(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (;;) {
      const chunk = handle.readBytes(CHUNK_BYTES);
      if (chunk.length === 0) return;
      yield chunk;
    }
  } finally {
    handle.close();
  }
}

/**
 * An Android provider's file is read through a local copy. The library's handle on one does not
 * keep its descriptor from the collector, and needs a size, which a cloud provider's pipe lacks.
 */
export async function* readChunks(file: File): AsyncGenerator<Uint8Array> {
  if (file.uri.startsWith('file:')) return yield* readLocal(file);
  const local = new File(transferCache(), randomUUID());
  createParentOf(local);
  try {
    await file.copy(local);
    yield* readLocal(local);
  } finally {
    discard(local);
  }
}
