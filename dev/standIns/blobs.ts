import { CHUNK_BYTES } from '@/constants/files';
import type { TextParts } from '@/types/services';

const BUFFER_BYTES = 4_000_000;

export async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Nothing to read at ${uri}`);
  return response.blob();
}

export async function blobOf(text: TextParts, type = ''): Promise<Blob> {
  const encoder = new TextEncoder();
  const parts: Blob[] = [];
  // Chromium's `encode` takes four times as long as `encodeInto`. A character takes up to 3 bytes.
  let buffer = new Uint8Array(0);
  let used = 0;
  for await (const part of text) {
    if (used + part.length * 3 > buffer.length) {
      parts.push(new Blob([buffer.subarray(0, used)]));
      used = 0;
      if (part.length * 3 > buffer.length) buffer = new Uint8Array(part.length * 3 + BUFFER_BYTES);
    }
    used += encoder.encodeInto(part, buffer.subarray(used)).written;
  }
  return new Blob([...parts, buffer.subarray(0, used)], { type });
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export async function* chunksOf(open: () => Promise<Blob>): AsyncGenerator<Uint8Array> {
  const reader = (await open()).stream().getReader({ mode: 'byob' });
  try {
    for (let buffer = new ArrayBuffer(BUFFER_BYTES); ;) {
      const { done, value } = await reader.read(new Uint8Array(buffer));
      if (done) return;
      for (let at = 0; at < value.length; at += CHUNK_BYTES)
        yield value.subarray(at, at + CHUNK_BYTES);
      buffer = value.buffer;
    }
  } finally {
    await reader.cancel();
  }
}

export async function base64Of(blob: Blob): Promise<string> {
  return btoa(Array.from(await bytesOf(blob), (byte) => String.fromCharCode(byte)).join(''));
}
