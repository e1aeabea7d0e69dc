import {
  formatEntityKey,
  getRecordKey,
  type CollectionName,
  type Entity,
  type EntityKey,
  type EntityMap,
  type EntityRecord,
} from '../../domain/entities';
import { getOrCreate } from '../../domain/maps';
import { createEmitter } from '../emitter';
import { createShardedStore } from '../storage/shardedStore';
import type { StorageScheduler } from '../storage/storageScheduler';
import type { Unsubscribe } from '../types';
import {
  getWindowTime,
  setWindowStart,
  WINDOW_SIZE,
  WINDOWED_COLLECTIONS,
  type Cursor,
} from './cursor';
import type { EntityReader } from './projection';
import type { ReplicaStorage } from './replicaStorage';

/** The confirmed entities of one thread. */
export type ThreadReplica = {
  /** Resolves once the stored entities are in memory. Wait for it before any change. */
  loading: Promise<void>;
  isLoaded(): boolean;
  getEntity: EntityReader;
  listEntities<Name extends CollectionName>(collection: Name): EntityMap[Name][];
  /** null until the thread has been fetched once. */
  getCursor(): Cursor | null;
  /** Changes with each `erase`; the result of a request that began before one is dropped. */
  getGeneration(): number;
  /** Accepts the records with a higher version than the one held. */
  merge(records: readonly EntityRecord[]): void;
  /** Call it after merging the records that `cursor` describes. */
  setCursor(cursor: Cursor): void;
  persist(): Promise<boolean>;
  /** Drops all but the latest messages and change log entries. */
  trimWindows(): Promise<void>;
  /** Removes the stored copy and keeps the one in memory. Call it from a scheduler task. */
  evict(): Promise<void>;
  erase(): void;
  subscribe(listener: (changedKeys: EntityKey[]) => void): Unsubscribe;
};

export function createThreadReplica(
  threadId: string,
  replicaStorage: ReplicaStorage,
  scheduler: StorageScheduler,
): ThreadReplica {
  const emitter = createEmitter<[EntityKey[]]>();
  const collections = new Map<CollectionName, Map<string, Entity>>();
  const shards = createShardedStore<EntityRecord>(
    replicaStorage.storage,
    replicaStorage.getGroup(threadId),
    (record) => formatEntityKey(getRecordKey(record)),
  );
  let cursor: Cursor | null = null;
  let isLoaded = false;
  let generation = 0;
  let isErasePending = false;

  const getCollection = <Name extends CollectionName>(name: Name): Map<string, EntityMap[Name]> =>
    getOrCreate(collections, name, () => new Map()) as Map<string, EntityMap[Name]>;

  const listKeys = (): EntityKey[] =>
    [...collections].flatMap(([collection, entities]) =>
      [...entities.keys()].map((id) => ({ collection, id })),
    );

  const persist = scheduler.createWriter('cache', async () => {
    while (isErasePending) {
      isErasePending = false;
      await replicaStorage.removeThread(threadId);
    }
    // Read before the flush: a later cursor may describe entities that the flush does not write.
    const flushedCursor = cursor;
    await shards.flush();
    if (flushedCursor) await replicaStorage.saveCursor(threadId, flushedCursor);
  });

  function erase(): void {
    const erasedKeys = listKeys();
    collections.clear();
    shards.clear();
    cursor = null;
    generation += 1;
    isErasePending = true;
    void persist();
    emitter.emit(erasedKeys);
  }

  async function load(): Promise<void> {
    try {
      for (const { collection, entity } of await shards.load()) {
        getCollection(collection).set(entity.id, entity);
      }
      cursor = replicaStorage.getCursor(threadId);
    } catch {
      // An unreadable cache is fetched again.
      erase();
    }
    isLoaded = true;
    // An erase that arrived during the load also covers what was loaded.
    if (generation > 0) erase();
    else emitter.emit(listKeys());
  }

  function raiseWindowStarts(): void {
    for (const collection of WINDOWED_COLLECTIONS) {
      const times = [...getCollection(collection).values()].map(getWindowTime);
      if (!cursor || times.length <= WINDOW_SIZE) continue;
      const windowStart = times.sort((left, right) => right - left)[WINDOW_SIZE - 1] ?? 0;
      if (windowStart > cursor.windowStarts[collection]) {
        cursor = setWindowStart(cursor, collection, windowStart);
      }
    }
  }

  const listKeysBeforeWindows = (): EntityKey[] =>
    WINDOWED_COLLECTIONS.flatMap((collection) =>
      [...getCollection(collection).values()]
        .filter((entity) => getWindowTime(entity) < (cursor?.windowStarts[collection] ?? 0))
        .map(({ id }) => ({ collection, id })),
    );

  return {
    loading: scheduler.runRead(load),
    isLoaded: () => isLoaded,
    getEntity: (collection, id) => getCollection(collection).get(id),
    listEntities: (collection) => [...getCollection(collection).values()],
    getCursor: () => cursor,
    getGeneration: () => generation,
    merge(records) {
      const changedKeys: EntityKey[] = [];
      for (const record of records) {
        const entities = getCollection(record.collection);
        if (record.entity.version <= (entities.get(record.entity.id)?.version ?? 0)) continue;
        entities.set(record.entity.id, record.entity);
        shards.set(record);
        changedKeys.push(getRecordKey(record));
      }
      if (changedKeys.length > 0) emitter.emit(changedKeys);
    },
    setCursor(newCursor) {
      cursor = newCursor;
      emitter.emit([]);
    },
    persist,
    async trimWindows() {
      raiseWindowStarts();
      // The narrower window is stored first, so that a stored cursor never covers removed entities.
      if (listKeysBeforeWindows().length === 0 || !(await persist())) return;
      const removedKeys = listKeysBeforeWindows();
      for (const key of removedKeys) {
        getCollection(key.collection).delete(key.id);
        shards.delete(formatEntityKey(key));
      }
      emitter.emit(removedKeys);
      await persist();
    },
    evict() {
      shards.markAllDirty();
      return replicaStorage.removeThread(threadId);
    },
    erase,
    subscribe: emitter.subscribe,
  };
}
