import type { AddressBookEntry } from './addressBookEntry';

export type ContactFields = { name: string; email: string };

export type ContactImportCounts = { addedCount: number; skippedCount: number; mergedCount: number };

export type ContactImportPlan<Existing> = ContactImportCounts & {
  /** In file order, with normalized addresses. */
  addedContacts: ContactFields[];
  /** Existing contacts that had no name, with the name from the file. */
  updatedContacts: Existing[];
};

/** Each entry counts once. A merge fills in a missing name, and never replaces one. */
export function planContactImport<Existing extends ContactFields>(
  entries: readonly AddressBookEntry[],
  existingContacts: readonly Existing[],
): ContactImportPlan<Existing> {
  const existingByEmail = new Map(
    existingContacts.map((contact) => [contact.email.toLowerCase(), contact]),
  );
  const namesByEmail = new Map<string, string>();
  let skippedCount = 0;
  for (const { name, email } of entries) {
    if (email === null) skippedCount += 1;
    else namesByEmail.set(email, namesByEmail.get(email) || name);
  }

  const addedContacts: ContactFields[] = [];
  const updatedContacts: Existing[] = [];
  for (const [email, name] of namesByEmail) {
    const existing = existingByEmail.get(email);
    if (!existing) addedContacts.push({ name, email });
    else if (existing.name === '' && name !== '') updatedContacts.push({ ...existing, name });
  }

  const addedCount = addedContacts.length;
  const mergedCount = entries.length - addedCount - skippedCount;
  return { addedCount, skippedCount, mergedCount, addedContacts, updatedContacts };
}
