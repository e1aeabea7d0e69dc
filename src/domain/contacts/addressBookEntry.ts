import { emailSchema, MAX_CONTACT_NAME_LENGTH } from '../api';
import { createExcerpt } from '../text';

/** One card or row. `name` is empty if it has none, and `email` is null if none is valid. */
export type AddressBookEntry = { name: string; email: string | null };

// Google joins addresses with " ::: ", and people type "Ana <ana@example.com>; ben@example.com".
const ADDRESS_SEPARATOR = /[\s,;:<>()"]+/;

export function findFirstValidEmail(emailFields: readonly string[]): string | null {
  for (const candidate of emailFields.flatMap((field) => field.split(ADDRESS_SEPARATOR))) {
    if (!candidate.includes('@')) continue;
    const result = emailSchema.safeParse(candidate.replace(/^'(.*)'$/, '$1'));
    if (result.success) return result.data;
  }
  return null;
}

/** Takes the first of `names` that is not blank and the first valid address of `emailFields`. */
export function createAddressBookEntry(
  names: readonly string[],
  emailFields: readonly string[],
): AddressBookEntry {
  const name = names.find((candidate) => candidate.trim() !== '') ?? '';
  return {
    name: createExcerpt(name, MAX_CONTACT_NAME_LENGTH),
    email: findFirstValidEmail(emailFields),
  };
}
