import type { BatchResponse } from '../../domain/operations/batch';
import type { InboxReplica } from '../inbox/inboxReplica';
import type { ThreadCache } from '../replica/threadCache';
import type { StorageScheduler } from '../storage/storageScheduler';
import type { Batch } from './operationQueue';

type ResponseStores = { inbox: InboxReplica; cache: ThreadCache; scheduler: StorageScheduler };

/** Stores the entities that a batch confirmed. */
export function storeResponse(
  { inbox, cache, scheduler }: ResponseStores,
  threadId: string,
  batch: Batch,
  { records, refusals }: BatchResponse,
): Promise<void> {
  return cache.runWithThread(threadId, async ({ replica }) => {
    inbox.merge(records);
    const thread = inbox.getReadableThread(threadId);
    if (!thread) return;

    replica.merge(records.filter(({ collection }) => collection !== 'threads'));
    const isCreated = batch.operations.some(
      ({ id, operation }) => operation.type === 'createThread' && !refusals[id],
    );
    if (isCreated && !replica.getCursor()) {
      // Nothing of the thread is older than its creation, so the replica is complete up to then.
      const windowStarts = { messages: 0, changeLog: 0 };
      replica.setCursor({ syncedAt: thread.createdAt, threadVersion: 0, windowStarts });
    }
    const [isStored] = await Promise.all([replica.persist(), inbox.persist()]);
    // Otherwise a restart would show the thread without these edits, and invite overwriting them.
    if (!isStored) await scheduler.createWriter('cache', replica.evict)();
  });
}
