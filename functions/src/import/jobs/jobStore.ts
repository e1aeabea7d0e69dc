import type { DocumentReference } from 'firebase-admin/firestore';

import type { ImportFailure } from '../../../../src/domain/import/importFailure';
import { getImportFormat } from '../../../../src/domain/import/importFormat';
import {
  getImportJobId,
  type ImportJob,
  type ImportRequest,
  isJobFinal,
} from '../../../../src/domain/import/importJob';
import { firestore } from '../../common/admin';

const FAILURE_MESSAGE = 'Could not read this file';

export function getJobReference({ id }: ImportJob): DocumentReference {
  return firestore.collection('importJobs').doc(id);
}

export function createPendingJob(
  userId: string,
  { requestId, fileName }: ImportRequest,
): ImportJob {
  return {
    id: getImportJobId(userId, requestId),
    userId,
    threadId: null,
    format: getImportFormat(fileName),
    state: 'pending',
    savedFraction: null,
    error: null,
    failure: null,
    threads: [],
    warnings: [],
    createdAt: Date.now(),
  };
}

export function createFailedJob(job: ImportJob, failure: ImportFailure): ImportJob {
  const error = failure.cause === 'cancelled' ? 'Cancelled' : FAILURE_MESSAGE;
  return { ...job, state: 'failed', error, failure };
}

/** Stores `job`, unless the stored one is final. Returns whichever is stored afterwards. */
export function saveJob(job: ImportJob): Promise<ImportJob> {
  const reference = getJobReference(job);
  return firestore.runTransaction(async (transaction) => {
    const storedJob = (await transaction.get(reference)).data() as ImportJob | undefined;
    if (storedJob && isJobFinal(storedJob)) return storedJob;
    transaction.set(reference, job);
    return job;
  });
}
