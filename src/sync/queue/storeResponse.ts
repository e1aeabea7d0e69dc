import type { BatchResponse } from '../../domain/operations/batch';
import type { ReadingContext } from '../reading/readingContext';
import type { Batch } from './operationQueue';

/** Stores the entities that a batch confirmed. On full storage they are fetched again later. */
export function storeResponse(
  { inbox, cache }: Pick<ReadingContext, 'inbox' | 'cache'>,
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
    await Promise.all([inbox.persist(), replica.persist()]);
  });
}
