import type {
  IdempotencyRecord,
  TransactionStore,
} from '../../functions/src/operations/transactionStore';
import { updateEntity, type MemberProfile } from '../../src/domain/createEntities';
import type { CollectionName, EntityMap, EntityRecord } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { getOrCreate } from '../../src/domain/maps';
import { createEmitter } from '../../src/sync/emitter';
import type { Runtime } from '../../src/sync/ports';

export type MemoryDatabase = ReturnType<typeof createMemoryDatabase>;

/** Firestore in memory, with serializable transactions. `beforeCommit` can hold a commit back. */
export function createMemoryDatabase(runtime: Runtime, beforeCommit = async () => {}) {
  const tables = new Map<string, Map<string, EntityRecord>>();
  const idempotencyRecords = new Map<string, IdempotencyRecord>();
  const profiles = new Map<string, MemberProfile>();
  const commits = createEmitter<[EntityRecord[]]>();
  const threadIds = new Set<string>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  const getTable = (collection: CollectionName, threadId: string) =>
    getOrCreate(tables, `${collection}/${threadId}`, () => new Map<string, EntityRecord>());

  const getEntity = <Name extends CollectionName>(collection: Name, threadId: string, id: string) =>
    getTable(collection, threadId).get(id)?.entity as EntityMap[Name] | undefined;

  const listRecords = (collection: CollectionName, threadId: string) => [
    ...getTable(collection, threadId).values(),
  ];

  function writeRecords(records: EntityRecord[]) {
    for (const record of records) {
      getTable(record.collection, record.entity.threadId).set(record.entity.id, record);
      threadIds.add(record.entity.threadId);
    }
    commits.emit(records);
  }

  function runExclusively<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = lastTransaction.then(task);
    lastTransaction = result.catch(() => undefined);
    return result;
  }

  const store: TransactionStore = {
    getTime: runtime.getTime,
    createEntryId: () => createId(runtime.getRandomInteger),
    runTransaction: ({ threadId, userId, deviceId }, task) =>
      runExclusively(async () => {
        const scopeKey = `${threadId}_${userId}_${deviceId}`;
        let commit = () => {};
        const result = await task({
          read: async (keys) => ({
            profile: profiles.get(userId)!,
            threadType: getEntity('threads', threadId, threadId)?.type,
            idempotency: idempotencyRecords.get(scopeKey),
            records: keys.flatMap((key) => getTable(key.collection, threadId).get(key.id) ?? []),
          }),
          write(idempotency, records) {
            commit = () => {
              idempotencyRecords.set(scopeKey, idempotency);
              writeRecords(records);
            };
          },
        });
        await beforeCommit();
        commit();
        return result;
      }),
    readThreadUpdatedAt: async (threadId) =>
      getEntity('threads', threadId, threadId)?.updatedAt ?? null,
    recordActivity: (threadId, now) =>
      runExclusively(() => {
        const thread = getEntity('threads', threadId, threadId)!;
        const context = { userId: thread.updatedBy, now };
        const entity = updateEntity(thread, { lastActivityAt: now }, context);
        writeRecords([{ collection: 'threads', entity }]);
      }),
  };

  return {
    store,
    profiles,
    idempotencyRecords,
    runtime,
    getEntity,
    listRecords,
    listEntities: <Name extends CollectionName>(collection: Name, threadId: string) =>
      listRecords(collection, threadId).map(({ entity }) => entity as EntityMap[Name]),
    listThreadIds: () => [...threadIds],
    writeRecords,
    runExclusively,
    subscribeToCommits: commits.subscribe,
  };
}
