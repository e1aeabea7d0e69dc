import type { DocumentReference } from 'firebase-admin/firestore';

import type { EntityRecord } from '../../../../src/domain/entities';
import { firestore } from '../../common/admin';
import { getEntityReference } from '../../common/entities';
import { purgeThread } from '../../retention/purgeThread';

// Content is written before its thread and membership exist, so nobody can read it. A staging
// document lists those threads until they are published, so that a crash leaves nothing behind.

const BATCH_RECORD_COUNT = 400;
/** Far below Firestore's 10 MB a request, even at three bytes a character. */
const BATCH_LENGTH = 1_500_000;
const CONCURRENT_BATCH_COUNT = 4;

export async function createStaging(threadIds: string[]): Promise<DocumentReference> {
  return firestore.collection('importStagings').add({ threadIds, createdAt: Date.now() });
}

/** Deletes unpublished content. Publishing deletes `staging`, after which this does nothing. */
export async function discardStaging(staging: DocumentReference): Promise<void> {
  const threadIds: string[] = (await staging.get()).get('threadIds') ?? [];
  for (const threadId of threadIds) await purgeThread(threadId);
  await staging.delete();
}

function splitIntoBatches(records: readonly EntityRecord[]): EntityRecord[][] {
  const batches: EntityRecord[][] = [];
  let batch: EntityRecord[] = [];
  let batchLength = 0;
  for (const record of records) {
    if (batch.length === 0) batches.push(batch);
    batch.push(record);
    batchLength += JSON.stringify(record).length;
    if (batch.length < BATCH_RECORD_COUNT && batchLength < BATCH_LENGTH) continue;
    batch = [];
    batchLength = 0;
  }
  return batches;
}

async function commitBatch(records: readonly EntityRecord[]): Promise<void> {
  const batch = firestore.batch();
  for (const { collection, entity } of records) {
    batch.set(getEntityReference(collection, entity.threadId, entity.id), entity);
  }
  await batch.commit();
}

/** Writes `records` in rounds, and yields the fraction written after each but the last. */
export async function* writeRecords(records: readonly EntityRecord[]): AsyncGenerator<number> {
  const batches = splitIntoBatches(records);
  for (let index = 0; index < batches.length; index += CONCURRENT_BATCH_COUNT) {
    if (index > 0) yield index / batches.length;
    const commits = batches.slice(index, index + CONCURRENT_BATCH_COUNT).map(commitBatch);
    // After a failure the content is discarded, which must not race with a commit in flight.
    await Promise.allSettled(commits);
    await Promise.all(commits);
  }
}
