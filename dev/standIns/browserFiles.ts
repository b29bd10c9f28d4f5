import { createStore, del, get, keys, set } from 'idb-keyval';

import { base64Of, blobAt, blobOf } from '@/dev/standIns/blobs';
import { wrapFile } from '@/dev/standIns/browserFolders';
import type { StoredFiles } from '@/types/services';

export function createBrowserFiles(): StoredFiles {
  const blobs = createStore('loupebook-files', 'files');
  const urls = new Map<string, string>();

  function forget(path: string): void {
    const url = urls.get(path);
    if (url) URL.revokeObjectURL(url);
    urls.delete(path);
  }

  async function read(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, blobs);
    if (!blob) throw new Error(`No file at ${path}`);
    return blob;
  }

  async function load(path: string): Promise<string> {
    const blob = await read(path);
    // Another caller may have loaded the same path in the meantime.
    const url = urls.get(path) ?? URL.createObjectURL(blob);
    urls.set(path, url);
    return url;
  }

  return {
    async save(path, uri) {
      await set(path, await blobAt(uri), blobs);
      forget(path);
    },

    write: async (path, text) => set(path, await blobOf(text), blobs),

    open: (path) => wrapFile(path, () => read(path)),

    base64: async (path) => base64Of(await read(path)),

    async locate(path) {
      return urls.get(path) ?? load(path);
    },

    async list(folder) {
      return (await keys<string>(blobs)).filter((path) => path.startsWith(`${folder}/`));
    },

    async remove(path) {
      await del(path, blobs);
      forget(path);
    },

    async release(uri) {
      if (![...urls.values()].includes(uri)) URL.revokeObjectURL(uri);
    },

    // A browser keeps nothing temporary past the page, and `remove` revokes a stored file's URL.
    async clearCaches() {},
  };
}
