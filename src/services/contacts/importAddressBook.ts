import { parseAddressBook } from '../../domain/contacts/addressBook';
import { createContact, MAX_CONTACT_COUNT } from '../../domain/contacts/contact';
import {
  type ContactImportCounts,
  planContactImport,
} from '../../domain/contacts/planContactImport';
import { IMPORT_LIMITS } from '../../domain/import/limits';
import type { PickedFile } from '../files';
import type { Firebase } from '../firebase';
import { fetchContacts } from './contactReads';
import { saveContacts } from './contactWrites';

export type AddressBookRefusal = 'fileTooLarge' | 'unreadable' | 'tooManyContacts';

export type AddressBookImportResult =
  | { status: 'done'; counts: ContactImportCounts }
  | { status: 'refused'; reason: AddressBookRefusal };

/** Parses `file` on the device and saves its contacts. Rejects when the server is unreachable. */
export async function importAddressBook(
  firebase: Firebase,
  ownerId: string,
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  onProgress?: (fraction: number) => void,
): Promise<AddressBookImportResult> {
  if (file.size > IMPORT_LIMITS.fileByteCount) return { status: 'refused', reason: 'fileTooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  const addressBook = bytes && parseAddressBook(bytes);
  if (!addressBook) return { status: 'refused', reason: 'unreadable' };

  // Not the cached list: merging against a stale one would overwrite a name edited elsewhere.
  const existingContacts = await fetchContacts(firebase, ownerId);
  const { addedContacts, updatedContacts, ...counts } = planContactImport(
    addressBook.entries,
    existingContacts,
  );
  if (existingContacts.length + counts.addedCount > MAX_CONTACT_COUNT) {
    return { status: 'refused', reason: 'tooManyContacts' };
  }
  const contacts = [
    ...addedContacts.map((fields) => createContact(ownerId, fields, addressBook.source)),
    ...updatedContacts,
  ];
  await saveContacts(firebase, contacts, (savedCount) =>
    onProgress?.(savedCount / contacts.length),
  );
  return { status: 'done', counts };
}
