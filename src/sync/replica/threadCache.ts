import { getOrCreate } from '../../domain/maps';
import { createDigest } from '../inbox/digest';
import type { InboxReplica } from '../inbox/inboxReplica';
import type { Runtime } from '../ports';
import type { OperationQueue } from '../queue/operationQueue';
import type { StorageScheduler, WritePriority } from '../storage/storageScheduler';
import type { Unsubscribe } from '../types';
import type { Cursor } from './cursor';
import type { Identity } from './projection';
import type { ReplicaStorage } from './replicaStorage';
import { createThreadReplica, type ThreadReplica } from './threadReplica';
import { createThreadView, type ProjectedThreadView } from './threadView';

const MAX_IDLE_THREAD_COUNT = 4;
// Gathers a burst of edits into one update of the thread's Inbox row.
const DIGEST_DELAY_MS = 100;

export type CachedThread = {
  replica: ThreadReplica;
  view: ProjectedThreadView;
  updateDigest(): void;
};

/** The threads that are in memory: the retained ones, and the few that were used last. */
export type ThreadCache = {
  getThread(threadId: string): CachedThread;
  retainThread(threadId: string): Unsubscribe;
  /** Keeps the thread loaded while `task` runs. */
  runWithThread<Result>(
    threadId: string,
    task: (thread: CachedThread) => Result | Promise<Result>,
  ): Promise<Result>;
  getCursor(threadId: string): Cursor | null;
};

type CacheOptions = {
  identity: Identity;
  replicaStorage: ReplicaStorage;
  scheduler: StorageScheduler;
  queue: OperationQueue;
  inbox: InboxReplica;
  runtime: Runtime;
};

type CacheEntry = CachedThread & { retainCount: number; cancelDigestTimer: (() => void) | null };

export function createThreadCache(options: CacheOptions): ThreadCache {
  const { identity, replicaStorage, scheduler, queue, inbox, runtime } = options;
  // Least recently released first.
  const entries = new Map<string, CacheEntry>();

  function createEntry(threadId: string): CacheEntry {
    const replica = createThreadReplica(threadId, replicaStorage, scheduler);
    const view = createThreadView({ threadId, identity, replica, queue, inbox });
    const entry: CacheEntry = {
      replica,
      view,
      updateDigest,
      retainCount: 0,
      cancelDigestTimer: null,
    };

    function updateDigest(): void {
      entry.cancelDigestTimer?.();
      entry.cancelDigestTimer = null;
      if (view.getLoadState() !== 'ready') return;
      inbox.setDigest(threadId, createDigest(view, identity.profile.userId));
    }

    view.subscribe(() => {
      entry.cancelDigestTimer ??= runtime.startTimer(updateDigest, DIGEST_DELAY_MS);
    });
    return entry;
  }

  const getEntry = (threadId: string): CacheEntry =>
    getOrCreate(entries, threadId, () => createEntry(threadId));

  function unloadIdleThreads(): void {
    const idleEntries = [...entries].filter(([, entry]) => entry.retainCount === 0);
    for (const [threadId, entry] of idleEntries.slice(0, -MAX_IDLE_THREAD_COUNT)) {
      if (entry.cancelDigestTimer) entry.updateDigest();
      entries.delete(threadId);
    }
  }

  function retainThread(threadId: string): Unsubscribe {
    const entry = getEntry(threadId);
    entry.retainCount += 1;
    return () => {
      entry.retainCount -= 1;
      entries.delete(threadId);
      entries.set(threadId, entry);
      unloadIdleThreads();
    };
  }

  /** Evicts the stored thread whose last activity is oldest, preferring those not in memory. */
  async function evictThread(priority: WritePriority): Promise<boolean> {
    const storedIds = inbox.listThreadIdsByActivity().filter(replicaStorage.hasThread).reverse();
    const unloadedId = storedIds.find((threadId) => !entries.has(threadId));
    const threadId = unloadedId ?? (priority === 'queue' ? storedIds[0] : undefined);
    if (threadId === undefined) return false;
    await (entries.get(threadId)?.replica.evict() ?? replicaStorage.removeThread(threadId));
    return true;
  }

  function eraseThread(threadId: string): void {
    const replica = entries.get(threadId)?.replica;
    if (replica?.getCursor() || replicaStorage.hasThread(threadId)) {
      const release = retainThread(threadId);
      getEntry(threadId).replica.erase();
      release();
    }
  }

  scheduler.setEvictor(evictThread);
  queue.subscribe((threadId, changedKeys) => entries.get(threadId)?.view.refresh(changedKeys));
  inbox.subscribeToHeads((threadId) =>
    entries.get(threadId)?.view.refresh(inbox.listHeadKeys(threadId)),
  );
  inbox.subscribeToAccessLoss(eraseThread);
  // Finishes an erasure that the end of the previous run interrupted.
  for (const threadId of replicaStorage.listThreadIds()) {
    if (!inbox.getReadableThread(threadId)) eraseThread(threadId);
  }

  return {
    getThread: getEntry,
    retainThread,
    async runWithThread(threadId, task) {
      const release = retainThread(threadId);
      try {
        const entry = getEntry(threadId);
        await entry.replica.loading;
        return await task(entry);
      } finally {
        release();
      }
    },
    getCursor(threadId) {
      const replica = entries.get(threadId)?.replica;
      return replica?.isLoaded() ? replica.getCursor() : replicaStorage.getCursor(threadId);
    },
  };
}
