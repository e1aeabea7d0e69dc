import { CONTENT_COLLECTIONS } from '../../../src/domain/entities';
import { getEntityReference } from '../common/entities';
import { deleteDocuments, queryByField } from '../common/queries';

const THREAD_COLLECTIONS = new Set([
  ...Object.values(CONTENT_COLLECTIONS).flat(),
  'invitations',
  'idempotencyRecords',
  'pushNotifications',
  'importJobs',
  'exportJobs',
] as const);

/**
 * Removes a deleted thread and everything that belongs to it. The thread's own document goes last,
 * so that the next run finds and finishes an interrupted purge.
 */
export async function purgeThread(threadId: string): Promise<void> {
  for (const collection of THREAD_COLLECTIONS) {
    await deleteDocuments(queryByField(collection, 'threadId', '==', threadId));
  }
  await getEntityReference('threads', threadId, threadId).delete();
}
