import { z } from 'zod';
import { contactFieldsSchema } from './contact';
import type { ContactImportCounts } from './planContactImport';

/** Entries of one address book, the skipped and repeated ones included. */
export const MAX_ENTRY_COUNT = 50_000;

export const importContactsRequestSchema = z.object({
  source: z.enum(['vcf', 'csv']),
  entries: z
    .array(contactFieldsSchema.extend({ email: contactFieldsSchema.shape.email.nullable() }))
    .max(MAX_ENTRY_COUNT),
});

export type ImportContactsResponse =
  { status: 'done'; counts: ContactImportCounts } | { status: 'tooManyContacts' };
