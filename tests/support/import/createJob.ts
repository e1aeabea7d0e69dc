import type { ImportJob } from '../../../src/domain/import/importJob';

/** Failed if `fields` has a failure, and otherwise done, unless it has a state. */
export function createJob(fields: Partial<ImportJob>): ImportJob {
  return {
    id: 'alex_request',
    userId: 'alex',
    threadId: fields.threads?.[0]?.id ?? null,
    format: 'docx',
    state: fields.failure ? 'failed' : 'done',
    savedFraction: null,
    error: null,
    failure: null,
    threads: [],
    warnings: [],
    createdAt: 0,
    ...fields,
  };
}
