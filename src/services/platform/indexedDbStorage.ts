import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { LocalStorage } from '../dependencies';

/** In a browser AsyncStorage is 5 MB of localStorage, which one spreadsheet can fill. */
export function createIndexedDbStorage(): LocalStorage {
  const store = createStore('sheaf', 'values');
  // Asks the browser not to discard unsent edits when its disk runs low.
  void navigator.storage?.persist();

  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
