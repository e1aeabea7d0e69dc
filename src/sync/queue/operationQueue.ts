import { formatEntityKey, type EntityKey } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { getOrCreate } from '../../domain/maps';
import { selectBatchItems, type BatchResponse } from '../../domain/operations/batch';
import { getTargetKey, type Operation } from '../../domain/operations/operation';
import type { RefusalReason } from '../../domain/operations/result';
import { createEmitter } from '../emitter';
import type { Runtime } from '../ports';
import type { AccountStorage } from '../storage/accountStorage';
import { openPersistentMap } from '../storage/persistentMap';
import type { StorageScheduler } from '../storage/storageScheduler';
import type { Unsubscribe } from '../types';
import {
  coalesceOperations,
  isEdit,
  isReadPosition,
  pendingOperationSchema,
  type PendingOperation,
} from './pendingOperation';

export type Batch = { batchId: string; operations: PendingOperation[] };

export type OperationQueue = {
  enqueue(threadId: string, operations: readonly Operation[]): void;
  /** Keeps operations that the device itself refused, so that their text can be copied. */
  keepRefused(threadId: string, operations: readonly Operation[], reason: RefusalReason): void;
  /** The unanswered batch of the thread, or else a new one, which is marked `sent`. */
  takeBatch(threadId: string, options: { omitReadPositions: boolean }): Batch | null;
  completeBatch(threadId: string, batch: Batch, response: BatchResponse): void;
  /** Resolves to false if storage is full. */
  persist(): Promise<boolean>;
  listThreadIds(): string[];
  listOperations(threadId: string, key: EntityKey): readonly PendingOperation[];
  listTargetKeys(threadId: string): EntityKey[];
  getEditCount(threadId: string): number;
  listRefused(): PendingOperation[];
  dismissRefused(ids: readonly string[]): void;
  subscribe(listener: (threadId: string, changedKeys: EntityKey[]) => void): Unsubscribe;
};

type ThreadQueue = {
  operations: Set<PendingOperation>;
  operationsByKey: Map<string, PendingOperation[]>;
  editCount: number;
};

type QueueOptions = {
  userId: string;
  storage: AccountStorage;
  scheduler: StorageScheduler;
  runtime: Runtime;
};

function* omitUnsentReadPositions(
  operations: Iterable<PendingOperation>,
): Iterable<PendingOperation> {
  for (const pending of operations) {
    if (pending.state === 'sent' || !isReadPosition(pending)) yield pending;
  }
}

/** The oldest operations that fit in one batch. A batch that was sent takes in no later ones. */
function selectBatchOperations(operations: Iterable<PendingOperation>): PendingOperation[] {
  const selected = selectBatchItems(operations);
  const endIndex = selected.findIndex(({ batchId }) => batchId !== selected[0]?.batchId);
  return endIndex < 0 ? selected : selected.slice(0, endIndex);
}

export async function openOperationQueue(options: QueueOptions): Promise<OperationQueue> {
  const { userId, storage, scheduler, runtime } = options;
  const stored = await openPersistentMap(storage, 'queue', pendingOperationSchema);
  const persist = scheduler.createWriter('queue', stored.flush);
  const emitter = createEmitter<[string, EntityKey[]]>();
  const threadQueues = new Map<string, ThreadQueue>();
  const refused = new Map<string, PendingOperation>();

  const getKey = ({ operation, threadId }: PendingOperation): EntityKey =>
    getTargetKey(operation, threadId, userId);

  function addToIndex(pending: PendingOperation): void {
    const queue = getOrCreate(threadQueues, pending.threadId, () => ({
      operations: new Set<PendingOperation>(),
      operationsByKey: new Map<string, PendingOperation[]>(),
      editCount: 0,
    }));
    queue.operations.add(pending);
    getOrCreate(queue.operationsByKey, formatEntityKey(getKey(pending)), () => []).push(pending);
    queue.editCount += Number(isEdit(pending));
  }

  function removeFromIndex(pending: PendingOperation): void {
    const queue = threadQueues.get(pending.threadId);
    if (!queue?.operations.delete(pending)) return;
    const key = formatEntityKey(getKey(pending));
    const remaining = queue.operationsByKey.get(key)?.filter((other) => other !== pending) ?? [];
    if (remaining.length > 0) queue.operationsByKey.set(key, remaining);
    else queue.operationsByKey.delete(key);
    queue.editCount -= Number(isEdit(pending));
    if (queue.operations.size === 0) threadQueues.delete(pending.threadId);
  }

  const loaded = [...stored.values.values()].sort((left, right) => left.sequence - right.sequence);
  for (const pending of loaded) {
    if (pending.state === 'conflict') refused.set(pending.id, pending);
    else addToIndex(pending);
  }
  const lastLoadedSequence = loaded.at(-1)?.sequence ?? 0;
  let lastSequence = lastLoadedSequence;

  function createPending(threadId: string, operation: Operation): PendingOperation {
    lastSequence += 1;
    return {
      id: createId(runtime.getRandomInteger),
      threadId,
      sequence: lastSequence,
      createdAt: runtime.getTime(),
      operation,
      state: 'queued',
    };
  }

  function listOperations(threadId: string, key: EntityKey): readonly PendingOperation[] {
    return threadQueues.get(threadId)?.operationsByKey.get(formatEntityKey(key)) ?? [];
  }

  function addOperation(threadId: string, operation: Operation): PendingOperation {
    const previous = listOperations(threadId, getTargetKey(operation, threadId, userId)).at(-1);
    // A loaded operation may have been sent while storage was too full to record it.
    const isUnsent = previous?.state === 'queued' && previous.sequence > lastLoadedSequence;
    const coalesced = isUnsent ? coalesceOperations(previous.operation, operation) : null;
    if (previous && coalesced) {
      return Object.assign(previous, { operation: coalesced, createdAt: runtime.getTime() });
    }
    const pending = createPending(threadId, operation);
    addToIndex(pending);
    return pending;
  }

  function markRefused(pending: PendingOperation, refusalReason: RefusalReason): void {
    const conflict: PendingOperation = { ...pending, state: 'conflict', refusalReason };
    refused.set(conflict.id, conflict);
    stored.set(conflict.id, conflict);
  }

  function publishChange(threadId: string, changed: readonly PendingOperation[]): void {
    void persist();
    emitter.emit(threadId, changed.map(getKey));
  }

  return {
    enqueue(threadId, operations) {
      const added = operations.map((operation) => addOperation(threadId, operation));
      for (const pending of added) stored.set(pending.id, pending);
      publishChange(threadId, added);
    },
    keepRefused(threadId, operations, reason) {
      for (const operation of operations) markRefused(createPending(threadId, operation), reason);
      publishChange(threadId, []);
    },
    takeBatch(threadId, { omitReadPositions }) {
      const queued = threadQueues.get(threadId)?.operations ?? [];
      const operations = selectBatchOperations(
        omitReadPositions ? omitUnsentReadPositions(queued) : queued,
      );
      const [first] = operations;
      if (!first) return null;
      if (first.batchId) return { batchId: first.batchId, operations };
      const batchId = createId(runtime.getRandomInteger);
      for (const pending of operations) {
        stored.set(pending.id, Object.assign(pending, { state: 'sent' as const, batchId }));
      }
      return { batchId, operations };
    },
    completeBatch(threadId, { operations }, { refusals, deferredIds }) {
      for (const pending of operations) {
        if (deferredIds.includes(pending.id)) {
          stored.set(pending.id, Object.assign(pending, { batchId: undefined }));
          continue;
        }
        removeFromIndex(pending);
        const reason = refusals[pending.id];
        if (reason && isEdit(pending)) markRefused(pending, reason);
        else stored.delete(pending.id);
      }
      publishChange(threadId, operations);
    },
    persist,
    listThreadIds: () => [...threadQueues.keys()],
    listOperations,
    listTargetKeys: (threadId) => [...(threadQueues.get(threadId)?.operations ?? [])].map(getKey),
    getEditCount: (threadId) => threadQueues.get(threadId)?.editCount ?? 0,
    listRefused: () => [...refused.values()],
    dismissRefused(ids) {
      for (const id of ids) if (refused.delete(id)) stored.delete(id);
      void persist();
    },
    subscribe: emitter.subscribe,
  };
}
