import { CONTENT_COLLECTIONS } from '../../../src/domain/entities';
import { getEntityReference } from '../common/entities';
import { deleteDocuments, queryByField } from '../common/queries';

const THREAD_COLLECTIONS = new Set([
  ...Object.values(CONTENT_COLLECTIONS)
    .flat()
    .filter((name) => name !== 'memberships'),
  'invitations',
  'idempotencyRecords',
  'pushNotifications',
  'importJobs',
  'exportJobs',
  'memberships',
] as const);

/**
 * Removes a deleted thread and everything that belongs to it. The memberships and the thread's own
 * document go last, because a later run finds an interrupted purge through them.
 */
export async function purgeThread(threadId: string): Promise<void> {
  for (const collection of THREAD_COLLECTIONS) {
    await deleteDocuments(queryByField(collection, 'threadId', '==', threadId));
  }
  await getEntityReference('threads', threadId, threadId).delete();
}
