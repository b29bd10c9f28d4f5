import { createStore, del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/types/services';

export function createBrowserStorage(): KeyValueStorage {
  const values = createStore('loupebook-records', 'values');
  return {
    get: async (key) => (await get<string>(key, values)) ?? null,
    set: (key, value) => set(key, value, values),
    remove: (key) => del(key, values),
  };
}
