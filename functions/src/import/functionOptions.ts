import type { HttpsOptions } from 'firebase-functions/https';

import { IMPORT_LIMITS } from '../../../src/domain/import/limits';

export const IMPORT_FUNCTION_OPTIONS = {
  // A workbook at the limit takes gigabytes to parse, so an instance converts one file at a time.
  memory: '8GiB',
  concurrency: 1,
  timeoutSeconds: IMPORT_LIMITS.timeoutSeconds,
} as const satisfies HttpsOptions;
