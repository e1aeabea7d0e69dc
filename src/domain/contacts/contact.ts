import { z } from 'zod';
import { type Contact, emailSchema, MAX_CONTACT_NAME_LENGTH } from '../api';
import type { ContactFields } from './planContactImport';

export const MAX_CONTACT_COUNT = 10_000;

export const contactFieldsSchema = z.object({
  name: z.string().trim().max(MAX_CONTACT_NAME_LENGTH),
  email: emailSchema,
});

/** The id derives from the address, so a repeated or concurrent import creates no duplicates. */
export function createContact(
  ownerId: string,
  { name, email }: ContactFields,
  source: Contact['source'],
): Contact {
  return { id: `${ownerId}_${encodeURIComponent(email)}`, ownerId, name, email, source };
}
