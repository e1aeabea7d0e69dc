import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/scheduler';
import { DAY_MS, TRASH_RETENTION_DAYS } from '../../../src/domain/api';
import { deleteDocuments, queryByField, readDocuments } from '../common/queries';
import { HOUR_MS } from '../common/rateLimit';
import { eraseAccount } from './eraseAccount';
import { purgeThread } from './purgeThread';

/** Of jobs and push notifications. While one exists, a replayed request does not repeat it. */
export const RECORD_RETENTION_MS = 30 * DAY_MS;

interface PurgeStep {
  name: string;
  run(): Promise<void>;
}

async function* listPurgeSteps(now: number): AsyncGenerator<PurgeStep> {
  // After an hour, no request that began before an account's deletion can still be writing.
  const deletions = queryByField('accountDeletions', 'createdAt', '<=', now - HOUR_MS);
  for await (const { id, ref } of readDocuments(deletions)) {
    const run = async (): Promise<void> => {
      await eraseAccount(id);
      await ref.delete();
    };
    yield { name: ref.path, run };
  }

  const threads = queryByField('threads', 'deletedAt', '<=', now - TRASH_RETENTION_DAYS * DAY_MS);
  for await (const { id, ref } of readDocuments(threads)) {
    yield { name: ref.path, run: () => purgeThread(id) };
  }

  for (const name of ['signInCodes', 'rateLimits'] as const) {
    yield { name, run: () => deleteDocuments(queryByField(name, 'expiresAt', '<=', now)) };
  }
  for (const name of ['importJobs', 'exportJobs', 'pushNotifications'] as const) {
    const query = queryByField(name, 'createdAt', '<=', now - RECORD_RETENTION_MS);
    yield { name, run: () => deleteDocuments(query) };
  }
}

/** A step that fails does not stop the others, and the next run repeats it. */
export const purgeExpiredData = onSchedule(
  { schedule: 'every 6 hours', timeoutSeconds: 1800, retryCount: 2 },
  async () => {
    let failureCount = 0;
    for await (const { name, run } of listPurgeSteps(Date.now())) {
      try {
        await run();
      } catch (error) {
        logger.error(`Purging ${name} failed.`, error);
        failureCount += 1;
      }
    }
    if (failureCount > 0) throw new Error(`${failureCount} purge steps failed.`);
  },
);
