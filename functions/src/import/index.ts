import { onSchedule } from 'firebase-functions/scheduler';

import { importRequestSchema } from '../../../src/domain/import/importJob';
import { defineCallable, defineHttpFunction, parseRequest } from '../common/defineFunction';
import { queryByField, readDocuments } from '../common/queries';
import { HOUR_MS } from '../common/rateLimit';
import { IMPORT_FUNCTION_OPTIONS } from './functionOptions';
import { createFailedJob, createPendingJob, saveJob } from './jobs/jobStore';
import { discardStaging } from './jobs/staging';

/** Takes the file as the raw body, since 25 MB in base64 would exceed the request limit. */
export const importFile = defineHttpFunction(async (request, response, caller) => {
  const importRequest = parseRequest(importRequestSchema, request.query);
  const { runImport } = await import('./jobs/runImport');
  // An empty request has no `rawBody`.
  response.json(await runImport(caller.id, importRequest, request.rawBody ?? Buffer.alloc(0)));
}, IMPORT_FUNCTION_OPTIONS);

/** Works before, during and after the upload. Returns the job, which is done if it came too late. */
export const cancelImport = defineCallable(importRequestSchema, (request, caller) =>
  saveJob(createFailedJob(createPendingJob(caller.id, request), { cause: 'cancelled' })),
);

/** Deletes the content of imports whose instance crashed or timed out before publishing. */
export const purgeAbandonedImports = onSchedule(
  { schedule: 'every 6 hours', timeoutSeconds: 1800 },
  async () => {
    const stagings = queryByField('importStagings', 'createdAt', '<=', Date.now() - HOUR_MS);
    for await (const { ref } of readDocuments(stagings)) await discardStaging(ref);
  },
);
