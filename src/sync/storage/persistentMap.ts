import type { z } from 'zod';

import type { AccountStorage } from './accountStorage';

/** A map with one stored value for each key, so that a write costs the same at any size. */
export type PersistentMap<Value> = {
  values: ReadonlyMap<string, Value>;
  set(key: string, value: Value): void;
  delete(key: string): void;
  /** Stores what changed. After a failure, the next call tries the same keys again. */
  flush(): Promise<void>;
};

function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A value that does not match `schema` is skipped, and stays in storage. */
export async function openPersistentMap<Value>(
  storage: AccountStorage,
  group: string,
  schema: z.ZodType<Value>,
): Promise<PersistentMap<Value>> {
  const values = new Map<string, Value>();
  const dirtyKeys = new Set<string>();
  for (const [key, text] of await storage.readGroup(group)) {
    const value = parseValue(text, schema);
    if (value !== undefined) values.set(key, value);
  }

  return {
    values,
    set(key, value) {
      values.set(key, value);
      dirtyKeys.add(key);
    },
    delete(key) {
      if (values.delete(key)) dirtyKeys.add(key);
    },
    async flush() {
      const keys = [...dirtyKeys];
      dirtyKeys.clear();
      const removedKeys = keys.filter((key) => !values.has(key));
      const entries = keys
        .filter((key) => values.has(key))
        .map((key) => [key, JSON.stringify(values.get(key))] as const);
      try {
        // Removals go first: they succeed on full storage and make room.
        await storage.remove(group, removedKeys);
        await storage.write(group, entries);
      } catch (error) {
        for (const key of keys) dirtyKeys.add(key);
        throw error;
      }
    },
  };
}
