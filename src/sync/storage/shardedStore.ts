import { getOrCreate } from '../../domain/maps';
import type { AccountStorage } from './accountStorage';

const MAX_SHARD_VALUE_COUNT = 100;
// In UTF-16 code units. At three bytes each, a shard stays under Android's 2 MB for a value.
const MAX_SHARD_LENGTH = 128_000;

/** Stores many values in bounded shards, and rewrites only the shards that changed. */
export type ShardedStore<Value> = {
  /** Throws if a shard is not valid JSON. */
  load(): Promise<Value[]>;
  set(value: Value): void;
  delete(key: string): void;
  flush(): Promise<void>;
  /** Call after the stored shards were removed, so that the next flush writes all of them. */
  markAllDirty(): void;
  /** Forgets the values in memory. It does not touch storage. */
  clear(): void;
};

export function createShardedStore<Value>(
  storage: AccountStorage,
  group: string,
  getKey: (value: Value) => string,
): ShardedStore<Value> {
  const shards = new Map<number, Map<string, Value>>();
  const shardIndexByKey = new Map<string, number>();
  const dirtyIndexes = new Set<number>();
  let lastIndex = 0;

  function deleteValue(key: string): void {
    const index = shardIndexByKey.get(key);
    if (index === undefined) return;
    shards.get(index)?.delete(key);
    shardIndexByKey.delete(key);
    dirtyIndexes.add(index);
  }

  function moveToShard(index: number, key: string, value: Value): void {
    deleteValue(key);
    getOrCreate(shards, index, () => new Map()).set(key, value);
    shardIndexByKey.set(key, index);
  }

  /** Serializes a shard, moving the values that do not fit into new shards. */
  function serializeShard(shardIndex: number): Map<number, string[]> {
    const textsByIndex = new Map<number, string[]>([[shardIndex, []]]);
    let index = shardIndex;
    let length = 0;
    for (const [key, value] of [...(shards.get(shardIndex) ?? [])]) {
      const text = JSON.stringify(value);
      if (length > 0 && length + text.length > MAX_SHARD_LENGTH) {
        lastIndex += 1;
        index = lastIndex;
        length = 0;
      }
      length += text.length;
      getOrCreate(textsByIndex, index, () => []).push(text);
      if (index !== shardIndex) moveToShard(index, key, value);
    }
    return textsByIndex;
  }

  return {
    async load() {
      const storedShards = [...(await storage.readGroup(group))]
        .map(([name, text]) => ({ index: Number(name), values: JSON.parse(text) as Value[] }))
        .sort((left, right) => left.index - right.index);
      // An interrupted split leaves a value in two shards. The higher index has the later copy.
      for (const { index, values } of storedShards) {
        for (const value of values) moveToShard(index, getKey(value), value);
        lastIndex = index;
      }
      return [...shards.values()].flatMap((shard) => [...shard.values()]);
    },
    set(value) {
      const key = getKey(value);
      const isNew = !shardIndexByKey.has(key);
      if (isNew && (shards.get(lastIndex)?.size ?? 0) >= MAX_SHARD_VALUE_COUNT) lastIndex += 1;
      const index = shardIndexByKey.get(key) ?? lastIndex;
      getOrCreate(shards, index, () => new Map()).set(key, value);
      shardIndexByKey.set(key, index);
      dirtyIndexes.add(index);
    },
    delete: deleteValue,
    async flush() {
      // Highest index first, so that a moved value is stored before its old shard drops it.
      const writes = [...dirtyIndexes]
        .flatMap((index) => [...serializeShard(index)])
        .sort(([leftIndex], [rightIndex]) => rightIndex - leftIndex);
      dirtyIndexes.clear();
      try {
        for (const [index, texts] of writes) {
          if (texts.length === 0) await storage.remove(group, [String(index)]);
          else await storage.write(group, [[String(index), `[${texts.join(',')}]`]]);
        }
      } catch (error) {
        for (const [index] of writes) dirtyIndexes.add(index);
        throw error;
      }
    },
    markAllDirty() {
      for (const index of shards.keys()) dirtyIndexes.add(index);
    },
    clear() {
      shards.clear();
      shardIndexByKey.clear();
      dirtyIndexes.clear();
    },
  };
}
