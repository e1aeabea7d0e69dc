import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { Thread } from '../../../src/domain/entities';
import {
  EXPORT_FILE_TYPES,
  EXPORT_FORMATS_BY_THREAD_TYPE,
  EXPORT_TIMEOUT_SECONDS,
  type ExportJob,
  type ExportRequest,
  exportRequestSchema,
} from '../../../src/domain/export/formats';
import { firestore } from '../common/admin';
import { defineHttpFunction, parseRequest } from '../common/defineFunction';
import { ExportError } from './exportError';
import { readThreadAsMember, readThreadContent } from './readThread';
import { writeExportFile } from './writeExportFile';

// Cloud Functions refuses a response of more than 32 MB.
const MAX_FILE_BYTE_COUNT = 30_000_000;

async function createFile(thread: Thread, request: ExportRequest): Promise<Buffer> {
  const bytes = await writeExportFile(await readThreadContent(thread), request);
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new ExportError('tooLarge', `file size ${bytes.length} exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
  return bytes;
}

async function runJob(thread: Thread, request: ExportRequest, userId: string): Promise<Buffer> {
  const jobReference = firestore.collection('exportJobs').doc();
  const job: ExportJob = {
    id: jobReference.id,
    userId,
    threadId: thread.id,
    format: request.format,
    state: 'pending',
    error: null,
    createdAt: Date.now(),
  };
  await jobReference.create(job);
  try {
    const bytes = await createFile(thread, request);
    await jobReference.update({ state: 'done' });
    return bytes;
  } catch (error) {
    const isRefusal = error instanceof ExportError;
    await jobReference.update({ state: 'failed', error: isRefusal ? error.reason : 'failed' });
    if (isRefusal) throw new HttpsError('failed-precondition', error.message, error.reason);
    logError(`Export job ${job.id} failed.`, error);
    throw new HttpsError('internal', `Export job ${job.id} failed.`, 'failed');
  }
}

/** Responds with the file's bytes, which a callable could carry only as base64. */
export const exportThread = defineHttpFunction(
  async (httpRequest, response, caller) => {
    const request = parseRequest(exportRequestSchema, httpRequest.body);
    const { threadId, format } = request;
    const thread = await readThreadAsMember(threadId, caller.id);
    if (!thread) {
      const message = `User ${caller.id} is not a member of thread ${threadId}.`;
      throw new HttpsError('permission-denied', message, 'noAccess');
    }
    if (!EXPORT_FORMATS_BY_THREAD_TYPE[thread.type].includes(format)) {
      throw new HttpsError('invalid-argument', `A ${thread.type} has no format "${format}".`);
    }
    const bytes = await runJob(thread, request, caller.id);
    response.type(EXPORT_FILE_TYPES[format].mimeType).set('Cache-Control', 'no-store').send(bytes);
  },
  // Writing a file is CPU-bound, and a full sheet takes much of an instance's memory.
  { memory: '2GiB', concurrency: 1, timeoutSeconds: EXPORT_TIMEOUT_SECONDS },
);
