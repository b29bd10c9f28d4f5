import { CHUNK_BYTES } from '@/constants/files';
import type { TextParts } from '@/types/services';

export async function blobAt(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Nothing to read at ${uri}`);
  return response.blob();
}

export async function blobOf(text: TextParts, type = ''): Promise<Blob> {
  const encoder = new TextEncoder();
  const parts: Blob[] = [];
  for await (const part of text) parts.push(new Blob([encoder.encode(part)]));
  return new Blob(parts, { type });
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export async function* chunksOf(open: () => Promise<Blob>): AsyncGenerator<Uint8Array> {
  const blob = await open();
  for (let at = 0; at < blob.size; at += CHUNK_BYTES) {
    yield bytesOf(blob.slice(at, at + CHUNK_BYTES));
  }
}

export async function base64Of(blob: Blob): Promise<string> {
  return btoa(Array.from(await bytesOf(blob), (byte) => String.fromCharCode(byte)).join(''));
}
