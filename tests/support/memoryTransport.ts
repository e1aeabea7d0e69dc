import { applyBatch } from '../../functions/src/operations/applyBatch';
import { publishActivity } from '../../functions/src/operations/publishActivity';
import type { MemberProfile } from '../../src/domain/createEntities';
import type { ChangeLogEntry, EntityRecord, Message } from '../../src/domain/entities';
import { batchRequestSchema, type BatchRequest } from '../../src/domain/operations/batch';
import { isActiveMember } from '../../src/domain/permissions';
import type { ChangesQuery, PageQuery, SyncTransport } from '../../src/sync/ports';
import { getWindowTime } from '../../src/sync/replica/cursor';
import type { MemoryDatabase } from './memoryDatabase';

/** The link between one device and the server. */
export type Network = {
  /** Carries a request to `handle` and its response back. Either can be delayed or lost. */
  exchange<Response>(handle: () => Promise<Response>, batch?: BatchRequest): Promise<Response>;
  /** Returns a function that delivers one listener's events, in order if `isOrdered`. */
  openStream(isOrdered: boolean): (deliver: () => void) => void;
};

const clone = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** What the `applyOperations` callable does, apart from sending pushes. */
export async function handleBatchInMemory(
  { store, profiles }: MemoryDatabase,
  request: BatchRequest,
  profile: MemberProfile,
) {
  profiles.set(profile.userId, profile);
  const { response, operations } = await applyBatch(
    store,
    batchRequestSchema.parse(request),
    profile.userId,
  );
  await publishActivity(store, request.threadId, operations);
  return clone(response);
}

function runQuery(database: MemoryDatabase, query: ChangesQuery | PageQuery) {
  const records = database.listRecords(query.collection, query.threadId);
  if (query.kind === 'changes')
    return records.filter(({ entity }) => entity.updatedAt >= query.since);
  const getTime = ({ entity }: EntityRecord) => getWindowTime(entity as Message | ChangeLogEntry);
  return records
    .filter((record) => getTime(record) <= (query.until ?? Infinity))
    .sort((left, right) => getTime(right) - getTime(left))
    .slice(0, query.limit);
}

/** Serves one user from `database`, refusing the reads that firestore.rules refuses. */
export function createMemoryTransport(
  database: MemoryDatabase,
  profile: MemberProfile,
  network: Network,
): SyncTransport {
  const { userId } = profile;
  const canRead = (threadId: string) =>
    isActiveMember(database.getEntity('memberships', threadId, userId));

  /** Calls `createEvent` now and after each commit, and streams the events that it returns. */
  function listen(
    isOrdered: boolean,
    createEvent: (committed: EntityRecord[] | null) => (() => void) | null,
  ) {
    const send = network.openStream(isOrdered);
    let isActive = true;
    const sendEvent = (committed: EntityRecord[] | null) => {
      const event = createEvent(committed);
      if (event) send(() => isActive && event());
    };
    sendEvent(null);
    const unsubscribe = database.subscribeToCommits(sendEvent);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  return {
    applyOperations(request) {
      const sentRequest = clone(request);
      return network.exchange(
        () => handleBatchInMemory(database, sentRequest, profile),
        sentRequest,
      );
    },
    fetchRecords: (query) =>
      network.exchange(async () => {
        if (!canRead(query.threadId)) throw new Error(`${userId} cannot read ${query.threadId}`);
        return clone(runQuery(database, query));
      }),
    listenToChanges(query, observer) {
      let hasFailed = false;
      return listen(false, (committed) => {
        if (hasFailed) return null;
        hasFailed = !canRead(query.threadId);
        if (hasFailed) return observer.onError;
        const records = clone(
          committed?.filter(
            ({ collection, entity }) =>
              collection === query.collection &&
              entity.threadId === query.threadId &&
              entity.updatedAt >= query.since,
          ) ?? runQuery(database, query),
        );
        if (records.length === 0) return null;
        return () => observer.onSnapshot({ records, listThreadIds: () => null });
      });
    },
    listenToInbox: (collection, observer) =>
      listen(true, (committed) => {
        if (committed?.every((record) => record.collection !== collection)) return null;
        const result = database
          .listThreadIds()
          .flatMap((threadId) => database.listRecords(collection, threadId))
          .filter(({ entity }) =>
            'memberIds' in entity ? entity.memberIds.includes(userId) : entity.id === userId,
          );
        const records = clone(result.filter((record) => committed?.includes(record) ?? true));
        const threadIds = result.map(({ entity }) => entity.threadId);
        return () => observer.onSnapshot({ records, listThreadIds: () => threadIds });
      }),
  };
}
