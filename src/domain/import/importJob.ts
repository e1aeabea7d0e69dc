import { z } from 'zod';

import { idSchema } from '../ids';
import { textEncodingSchema } from './encodings';
import { importFailureSchema } from './importFailure';
import { IMPORT_FORMATS } from './importFormat';
import { importWarningSchema } from './importWarning';
import { IMPORT_LIMITS } from './limits';

/** The query string of `importFile`. A retry repeats `requestId`, which makes it idempotent. */
export const importRequestSchema = z.object({
  requestId: idSchema,
  fileName: z.string().min(1).max(IMPORT_LIMITS.fileNameLength),
  /** The user's choice for a text file that failed with `unknownEncoding`. */
  encoding: textEncodingSchema.optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const importedThreadSchema = z.object({
  id: idSchema,
  type: z.enum(['document', 'spreadsheet']),
  title: z.string(),
});
export type ImportedThread = z.infer<typeof importedThreadSchema>;

/** A document of `importJobs`, written by the server alone. */
export const importJobSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The first of `threads`. */
  threadId: z.string().nullable(),
  format: z.enum(IMPORT_FORMATS).nullable(),
  state: z.enum(['pending', 'done', 'failed']),
  /** The fraction of the content that is saved; null while the file is being converted. */
  savedFraction: z.number().nullable(),
  /** For logs and support. Devices show `failure`. */
  error: z.string().nullable(),
  failure: importFailureSchema.nullable(),
  threads: z.array(importedThreadSchema),
  warnings: z.array(importWarningSchema),
  createdAt: z.number(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export function getImportJobId(userId: string, requestId: string): string {
  return `${userId}_${requestId}`;
}

/** A job that failed through a server error is not final: a retry runs it again. */
export function isJobFinal({ state, failure }: ImportJob): boolean {
  return state === 'done' || (state === 'failed' && failure?.cause !== 'serverError');
}
