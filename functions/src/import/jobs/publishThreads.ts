import type { DocumentReference } from 'firebase-admin/firestore';

import type { User } from '../../../../src/domain/api';
import { createMembership, createThread } from '../../../../src/domain/createEntities';
import { type ImportJob, isJobFinal } from '../../../../src/domain/import/importJob';
import { firestore } from '../../common/admin';
import { getEntityReference } from '../../common/entities';
import type { ConvertedFile } from '../convertFile';
import { createImportContext } from '../threadRecords';
import { createFailedJob, getJobReference } from './jobStore';

/**
 * Makes all staged threads appear at once and completes `job`. Publishes nothing if the job was
 * cancelled, another attempt completed it first, or the account was deleted meanwhile.
 */
export function publishThreads(
  job: ImportJob,
  { threads, warnings }: ConvertedFile,
  staging: DocumentReference,
): Promise<ImportJob> {
  const { userId } = job;
  const jobReference = getJobReference(job);
  return firestore.runTransaction(async (transaction) => {
    const [jobSnapshot, userSnapshot] = await transaction.getAll(
      jobReference,
      firestore.collection('users').doc(userId),
    );
    const storedJob = jobSnapshot?.data() as ImportJob | undefined;
    const user = userSnapshot?.data() as User | undefined;
    if (storedJob && isJobFinal(storedJob)) return storedJob;
    if (!user) return createFailedJob(job, { cause: 'cancelled' });

    for (const { id, type, title } of threads) {
      const context = createImportContext(id, userId);
      const membership = createMembership({ ...user, userId }, 'owner', context);
      transaction.create(getEntityReference('threads', id, id), createThread(type, title, context));
      transaction.create(getEntityReference('memberships', id, userId), membership);
    }
    const doneJob: ImportJob = {
      ...job,
      state: 'done',
      savedFraction: 1,
      threadId: threads[0]?.id ?? null,
      threads: threads.map(({ id, type, title }) => ({ id, type, title })),
      warnings,
    };
    transaction.set(jobReference, doneJob);
    transaction.delete(staging);
    return doneJob;
  });
}
