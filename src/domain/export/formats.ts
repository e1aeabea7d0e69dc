import { z } from 'zod';
import type { ThreadType } from '../entities';
import { idSchema } from '../ids';

const exportFormatSchema = z.enum(['pdf', 'docx', 'xlsx']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_FORMATS_BY_THREAD_TYPE: Record<ThreadType, readonly ExportFormat[]> = {
  document: ['pdf', 'docx'],
  tasklist: ['pdf', 'docx'],
  spreadsheet: ['xlsx'],
  chat: [],
};

export const EXPORT_FILE_TYPES: Record<ExportFormat, { mimeType: string; typeIdentifier: string }> =
  {
    pdf: { mimeType: 'application/pdf', typeIdentifier: 'com.adobe.pdf' },
    docx: {
      mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
      typeIdentifier: 'org.openxmlformats.wordprocessingml.document',
    },
    xlsx: {
      mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      typeIdentifier: 'org.openxmlformats.spreadsheetml.sheet',
    },
  };

/** Cells of all embedded spreadsheets that one PDF or Word file can hold, empty ones included. */
export const MAX_PRINTED_CELL_COUNT = 50_000;

export const EXPORT_TIMEOUT_SECONDS = 120;

function isWellFormedLocale(locale: string): boolean {
  try {
    Intl.getCanonicalLocales(locale);
    return true;
  } catch {
    return false;
  }
}

export const exportRequestSchema = z.object({
  threadId: idSchema,
  format: exportFormatSchema,
  /** A BCP 47 tag, which selects the paper size and the format of dates and numbers. */
  locale: z.string().max(100).refine(isWellFormedLocale, 'locale is not a BCP 47 tag'),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** The `details` of the error that refuses an export, and the `error` of its job. */
export const exportFailureSchema = z.enum(['noAccess', 'tooManyCells', 'tooLarge', 'failed']);
export type ExportFailure = z.infer<typeof exportFailureSchema>;

/** A document of `exportJobs`. The file is the response body, and is stored nowhere. */
export interface ExportJob {
  id: string;
  userId: string;
  threadId: string;
  format: ExportFormat;
  state: 'pending' | 'done' | 'failed';
  error: ExportFailure | null;
  createdAt: number;
}
