import { logger } from 'firebase-functions';

import {
  type ImportJob,
  type ImportRequest,
  isJobFinal,
} from '../../../../src/domain/import/importJob';
import { type ConvertedFile, convertFile } from '../convertFile';
import { ImportRefusal } from '../refusal';
import { createContentRecords } from '../threadRecords';
import { createFailedJob, createPendingJob, saveJob } from './jobStore';
import { publishThreads } from './publishThreads';
import { createStaging, discardStaging, writeRecords } from './staging';

async function storeThreads(job: ImportJob, file: ConvertedFile): Promise<ImportJob> {
  const records = file.threads.flatMap((thread) => createContentRecords(thread, job.userId));
  const staging = await createStaging(file.threads.map(({ id }) => id));
  try {
    for await (const savedFraction of writeRecords(records)) {
      const storedJob = await saveJob({ ...job, savedFraction });
      if (isJobFinal(storedJob)) return storedJob;
    }
    return await publishThreads(job, file, staging);
  } finally {
    await discardStaging(staging);
  }
}

/** Imports a file at most once for each `requestId`, and returns its job as done or failed. */
export async function runImport(
  userId: string,
  request: ImportRequest,
  bytes: Uint8Array,
): Promise<ImportJob> {
  const job = await saveJob(createPendingJob(userId, request));
  if (isJobFinal(job)) return job;
  try {
    return await storeThreads(job, await convertFile(request.fileName, bytes, request.encoding));
  } catch (error) {
    if (error instanceof ImportRefusal) return saveJob(createFailedJob(job, error.failure));
    logger.error(`Import job ${job.id} failed.`, error);
    return saveJob(createFailedJob(job, { cause: 'serverError' }));
  }
}
