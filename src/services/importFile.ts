import { onSnapshot } from 'firebase/firestore';

import type { TextEncoding } from '../domain/import/encodings';
import {
  getImportJobId,
  type ImportJob,
  importJobSchema,
  type ImportRequest,
  isJobFinal,
} from '../domain/import/importJob';
import { IMPORT_LIMITS } from '../domain/import/limits';
import type { PickedFile } from './files';
import { callFunction, type Firebase, getAuthorizationHeaders, getFunctionUrl } from './firebase';
import { queryImportJob } from './queries';

const CANCEL_TIMEOUT_MS = 15_000;

/** `fraction` is null while the server converts, since it cannot tell how long that takes. */
export type ImportProgress = {
  stage: 'uploading' | 'converting' | 'saving';
  fraction: number | null;
};

/** A file and the id that its retries share. */
export type ImportAttempt = { file: PickedFile; requestId: string; encoding?: TextEncoding };

export type ImportObserver = { onProgress(progress: ImportProgress): void; signal: AbortSignal };

function createRequest({ file, requestId, encoding }: ImportAttempt): ImportRequest {
  // The end of the name has the extension, which selects the converter.
  const fileName = file.name.slice(-IMPORT_LIMITS.fileNameLength);
  return { requestId, fileName, ...(encoding && { encoding }) };
}

/** Resolves to the response body, and rejects only if no response arrives. */
async function uploadFile(
  firebase: Firebase,
  attempt: ImportAttempt,
  { onProgress, signal }: ImportObserver,
): Promise<string> {
  const queryString = new URLSearchParams(createRequest(attempt)).toString();
  const { body } = await attempt.file.upload({
    url: `${getFunctionUrl(firebase, 'importFile')}?${queryString}`,
    headers: {
      ...(await getAuthorizationHeaders(firebase)),
      'Content-Type': 'application/octet-stream',
    },
    signal,
    onProgress: (fraction) =>
      onProgress(
        fraction < 1 ? { stage: 'uploading', fraction } : { stage: 'converting', fraction: null },
      ),
  });
  return body;
}

/**
 * Uploads a file and resolves to its job once that is done or failed. Rejects if the outcome is
 * unknown or `signal` aborts. A phone drops a request that stays silent for a minute, so the job's
 * document is watched too.
 */
export function importFile(
  firebase: Firebase,
  userId: string,
  attempt: ImportAttempt,
  observer: ImportObserver,
): Promise<ImportJob> {
  const jobId = getImportJobId(userId, attempt.requestId);
  let stopWatching: (() => void) | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<ImportJob>((resolve, reject) => {
    function handleJob(job: ImportJob | undefined): void {
      if (job?.state === 'pending') {
        const { savedFraction: fraction } = job;
        observer.onProgress({ stage: fraction === null ? 'converting' : 'saving', fraction });
        deadlineTimer ??= setTimeout(
          () => reject(new Error(`Import job ${jobId} is still pending after its timeout.`)),
          IMPORT_LIMITS.timeoutSeconds * 1000,
        );
      } else if (job && (isJobFinal(job) || deadlineTimer !== undefined)) {
        // A server error that precedes any pending state belongs to an earlier attempt.
        resolve(job);
      }
    }

    observer.signal.addEventListener('abort', () => reject(new Error('The import was aborted.')));
    stopWatching = onSnapshot(
      queryImportJob(firebase.firestore, userId, jobId),
      (snapshot) => handleJob(importJobSchema.safeParse(snapshot.docs[0]?.data()).data),
      reject,
    );
    uploadFile(firebase, attempt, observer)
      .then(
        (body) => resolve(importJobSchema.parse(JSON.parse(body))),
        (error: unknown) => {
          const hasServerStarted = deadlineTimer !== undefined;
          if (!hasServerStarted) throw error;
        },
      )
      .catch(reject);
  }).finally(() => {
    stopWatching?.();
    clearTimeout(deadlineTimer);
  });
}

/** Resolves to the job, which is done if the import finished first. */
export function cancelImport(firebase: Firebase, attempt: ImportAttempt): Promise<ImportJob> {
  return callFunction(firebase, 'cancelImport', createRequest(attempt), CANCEL_TIMEOUT_MS);
}
