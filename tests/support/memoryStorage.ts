import type { LocalStorage } from '../../src/services/dependencies';

export type MemoryStorage = LocalStorage & {
  values: Map<string, string>;
  /** In characters. A write that would exceed it throws, as on a full disk. */
  capacity: number;
  /** Runs before each key is written or removed; throwing there leaves a call half done. */
  beforeChange: (key: string) => void;
  getSize(): number;
};

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    capacity: Infinity,
    beforeChange: () => {},
    getSize: () => [...values.values()].reduce((size, value) => size + value.length, 0),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        storage.beforeChange(key);
        const growth = value.length - (values.get(key)?.length ?? 0);
        const isLimited = growth > 0 && storage.capacity !== Infinity;
        if (isLimited && storage.getSize() + growth > storage.capacity) {
          throw new Error(`Writing ${key} exceeds capacity ${storage.capacity}`);
        }
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeChange(key);
        values.delete(key);
      }
    },
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}
