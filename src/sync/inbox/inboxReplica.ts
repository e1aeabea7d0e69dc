import { z } from 'zod';

import type { EntityKey, EntityRecord, Membership, Thread } from '../../domain/entities';
import { getOrCreate } from '../../domain/maps';
import { isActiveMember } from '../../domain/permissions';
import { createDerivedState, createEmitter } from '../emitter';
import type { InboxCollectionName } from '../ports';
import type { OperationQueue } from '../queue/operationQueue';
import {
  applyPendingOperations,
  createProjection,
  type EntityReader,
  type Identity,
} from '../replica/projection';
import type { AccountStorage } from '../storage/accountStorage';
import { openPersistentMap } from '../storage/persistentMap';
import { createShardedStore } from '../storage/shardedStore';
import type { StorageScheduler } from '../storage/storageScheduler';
import type { InboxItem, InboxState, Observable, Unsubscribe } from '../types';
import type { Digest } from './digest';
import { compareByActivity, createInboxItem } from './inboxItem';

/** A thread and the user's own membership of it. They arrive separately. */
export type ThreadHead = { thread?: Thread; membership?: Membership };

type InboxEntry = ThreadHead & { threadId: string; digest?: Digest };

export type InboxReplica = {
  state: Observable<InboxState>;
  /** With pending operations applied. */
  getHead(threadId: string): ThreadHead;
  listHeadKeys(threadId: string): EntityKey[];
  /** The confirmed thread, if the server has also confirmed the user's access to it. */
  getReadableThread(threadId: string): Thread | undefined;
  hasLostAccess(threadId: string): boolean;
  listConfirmedThreadIds(collection: InboxCollectionName): string[];
  listThreadIdsByActivity(): string[];
  /** Takes the threads and the user's own memberships from `records`. */
  merge(records: readonly EntityRecord[]): void;
  /** Call with the ids that a complete result from the server no longer contains. */
  removeMissing(collection: InboxCollectionName, threadIds: readonly string[]): void;
  markLoaded(): void;
  setDigest(threadId: string, digest: Digest): void;
  persist(): Promise<boolean>;
  subscribeToHeads(listener: (threadId: string) => void): Unsubscribe;
  subscribeToAccessLoss(listener: (threadId: string) => void): Unsubscribe;
};

type InboxOptions = {
  identity: Identity;
  storage: AccountStorage;
  scheduler: StorageScheduler;
  queue: OperationQueue;
};

const HEAD_FIELDS = { threads: 'thread', memberships: 'membership' } as const;

export async function openInboxReplica(options: InboxOptions): Promise<InboxReplica> {
  const { identity, storage, scheduler, queue } = options;
  const { userId } = identity.profile;
  const shards = createShardedStore<InboxEntry>(storage, 'inbox', (entry) => entry.threadId);
  const flags = await openPersistentMap(storage, 'inboxFlags', z.boolean());
  // An unreadable cache is filled again by the Inbox's listeners.
  const storedEntries = await shards.load().catch(() => storage.removeGroup('inbox'));
  const entries = new Map((storedEntries ?? []).map((entry) => [entry.threadId, entry]));
  const cachedHeads = new Map<string, ThreadHead>();
  const cachedItems = new Map<string, InboxItem | null>();
  const headEmitter = createEmitter<[string]>();
  const accessLossEmitter = createEmitter<[string]>();
  const state = createDerivedState(computeState);
  const persist = scheduler.createWriter('cache', async () => {
    await shards.flush();
    await flags.flush();
  });

  const listHeadKeys = (threadId: string): EntityKey[] => [
    { collection: 'threads', id: threadId },
    { collection: 'memberships', id: userId },
  ];

  function projectHead(threadId: string): ThreadHead {
    const { thread, membership } = entries.get(threadId) ?? {};
    const operations = listHeadKeys(threadId).flatMap((key) => queue.listOperations(threadId, key));
    if (operations.length === 0) return { thread, membership };
    // A new thread stays projected until both of its records have arrived.
    const isComplete = thread !== undefined && membership !== undefined;
    const getConfirmed = (collection: string): Thread | Membership | undefined =>
      collection === 'threads' ? (isComplete ? thread : undefined) : membership;
    const projection = createProjection(threadId, identity, getConfirmed as EntityReader);
    applyPendingOperations(projection, operations);
    return {
      thread: projection.getEntity('threads', threadId),
      membership: hasLostAccess(threadId)
        ? membership
        : projection.getEntity('memberships', userId),
    };
  }

  const getHead = (threadId: string): ThreadHead =>
    getOrCreate(cachedHeads, threadId, () => projectHead(threadId));

  function hasLostAccess(threadId: string): boolean {
    const membership = entries.get(threadId)?.membership;
    return membership !== undefined && !isActiveMember(membership);
  }

  function createItem(threadId: string): InboxItem | null {
    const { thread, membership } = getHead(threadId);
    if (thread?.deletedAt !== null || !isActiveMember(membership)) return null;
    const digest = entries.get(threadId)?.digest;
    return createInboxItem(thread, membership, digest, queue.getEditCount(threadId));
  }

  function computeState(): InboxState {
    const items = [...new Set([...entries.keys(), ...queue.listThreadIds()])]
      .flatMap((threadId) => getOrCreate(cachedItems, threadId, () => createItem(threadId)) ?? [])
      .sort(compareByActivity);
    const trash = [...entries.values()]
      .flatMap(({ thread }) => (thread?.deletedAt && thread.ownerId === userId ? [thread] : []))
      .sort((left, right) => (right.deletedAt ?? 0) - (left.deletedAt ?? 0));
    return {
      isLoaded: flags.values.has('isLoaded'),
      items,
      itemsById: new Map(items.map((item) => [item.thread.id, item])),
      trash,
    };
  }

  function updateEntry(threadId: string, fields: Partial<InboxEntry>): void {
    const entry = { ...entries.get(threadId), ...fields, threadId };
    const isEmpty = !entry.thread && !entry.membership && !entry.digest;
    if (isEmpty) {
      entries.delete(threadId);
      shards.delete(threadId);
    } else {
      entries.set(threadId, entry);
      shards.set(entry);
    }
    cachedItems.delete(threadId);
    void persist();
  }

  function publishHeads(threadIds: readonly string[]): void {
    if (threadIds.length === 0) return;
    for (const threadId of threadIds) cachedHeads.delete(threadId);
    for (const threadId of new Set(threadIds)) headEmitter.emit(threadId);
    state.invalidate();
  }

  function eraseContent(threadId: string): void {
    accessLossEmitter.emit(threadId);
    updateEntry(threadId, { digest: undefined });
  }

  function mergeRecord({ collection, entity }: EntityRecord): boolean {
    const isOwnMembership = collection === 'memberships' && entity.id === userId;
    if (collection !== 'threads' && !isOwnMembership) return false;
    const { threadId, version } = entity;
    const field = HEAD_FIELDS[collection];
    if (version <= (entries.get(threadId)?.[field]?.version ?? 0)) return false;
    if (isOwnMembership && !isActiveMember(entity)) eraseContent(threadId);
    updateEntry(threadId, { [field]: entity });
    return true;
  }

  queue.subscribe((threadId, changedKeys) => {
    cachedItems.delete(threadId);
    const isHeadChanged = changedKeys.some(({ collection }) => collection in HEAD_FIELDS);
    if (isHeadChanged) publishHeads([threadId]);
    else state.invalidate();
  });

  return {
    state,
    getHead,
    listHeadKeys,
    getReadableThread(threadId) {
      const entry = entries.get(threadId);
      return isActiveMember(entry?.membership) ? entry.thread : undefined;
    },
    hasLostAccess,
    listConfirmedThreadIds: (collection) =>
      [...entries.values()]
        .filter((entry) => entry[HEAD_FIELDS[collection]])
        .map(({ threadId }) => threadId),
    listThreadIdsByActivity: () => state.getState().items.map(({ thread }) => thread.id),
    merge(records) {
      publishHeads(records.filter(mergeRecord).map(({ entity }) => entity.threadId));
    },
    removeMissing(collection, threadIds) {
      for (const threadId of threadIds) {
        eraseContent(threadId);
        updateEntry(threadId, { [HEAD_FIELDS[collection]]: undefined });
      }
      publishHeads(threadIds);
    },
    markLoaded() {
      if (flags.values.has('isLoaded')) return;
      flags.set('isLoaded', true);
      void persist();
      state.invalidate();
    },
    setDigest(threadId, digest) {
      const isUnchanged = JSON.stringify(digest) === JSON.stringify(entries.get(threadId)?.digest);
      if (isUnchanged || hasLostAccess(threadId)) return;
      updateEntry(threadId, { digest });
      state.invalidate();
    },
    persist,
    subscribeToHeads: headEmitter.subscribe,
    subscribeToAccessLoss: accessLossEmitter.subscribe,
  };
}
