import type { AccountStorage } from '../storage/accountStorage';
import { openPersistentMap } from '../storage/persistentMap';
import { cursorSchema, type Cursor } from './cursor';

const GROUP_PREFIX = 'thread.';

/** The stored side of all thread replicas. Call its writes only from a scheduler task. */
export type ReplicaStorage = {
  storage: AccountStorage;
  getGroup(threadId: string): string;
  getCursor(threadId: string): Cursor | null;
  saveCursor(threadId: string, cursor: Cursor): Promise<void>;
  hasThread(threadId: string): boolean;
  listThreadIds(): string[];
  removeThread(threadId: string): Promise<void>;
};

export async function openReplicaStorage(storage: AccountStorage): Promise<ReplicaStorage> {
  const cursors = new Map((await openPersistentMap(storage, 'cursors', cursorSchema)).values);
  const getGroup = (threadId: string): string => GROUP_PREFIX + threadId;

  return {
    storage,
    getGroup,
    getCursor: (threadId) => cursors.get(threadId) ?? null,
    async saveCursor(threadId, cursor) {
      if (cursors.get(threadId) === cursor) return;
      await storage.write('cursors', [[threadId, JSON.stringify(cursor)]]);
      cursors.set(threadId, cursor);
    },
    hasThread: (threadId) => cursors.has(threadId) || storage.hasGroup(getGroup(threadId)),
    listThreadIds: () =>
      storage
        .listGroups()
        .filter((group) => group.startsWith(GROUP_PREFIX))
        .map((group) => group.slice(GROUP_PREFIX.length)),
    async removeThread(threadId) {
      cursors.delete(threadId);
      await storage.remove('cursors', [threadId]);
      await storage.removeGroup(getGroup(threadId));
    },
  };
}
