import { z } from 'zod';
import { emailSchema } from './fields';

export const MAX_CONTACT_NAME_LENGTH = 200;

/**
 * A document of `contacts`, written by its owner. `id` equals the document id and must start with
 * `${ownerId}_`, so that no user can occupy an id of another.
 */
export const contactSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string().max(MAX_CONTACT_NAME_LENGTH),
  email: emailSchema,
  source: z.enum(['manual', 'vcf', 'csv']),
});
export type Contact = z.infer<typeof contactSchema>;
