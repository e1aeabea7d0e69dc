import { parseAddressBook } from '../../domain/contacts/addressBook';
import { type ImportContactsResponse, MAX_ENTRY_COUNT } from '../../domain/contacts/importRequest';
import { IMPORT_LIMITS } from '../../domain/import/limits';
import type { PickedFile } from '../files';
import { callFunction, type Firebase } from '../firebase';

const IMPORT_TIMEOUT_MS = 130_000;

export type AddressBookImportResult =
  ImportContactsResponse | { status: 'fileTooLarge' | 'unreadable' };

export type AddressBookRefusal = Exclude<AddressBookImportResult['status'], 'done'>;

/**
 * Parses `file` on the device, so that only its names and addresses reach the server. Rejects when
 * the server is unreachable.
 */
export async function importAddressBook(
  firebase: Firebase,
  file: Pick<PickedFile, 'size' | 'readBytes'>,
): Promise<AddressBookImportResult> {
  if (file.size > IMPORT_LIMITS.fileByteCount) return { status: 'fileTooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  const addressBook = bytes && parseAddressBook(bytes);
  if (!addressBook) return { status: 'unreadable' };
  if (addressBook.entries.length > MAX_ENTRY_COUNT) return { status: 'tooManyContacts' };
  return callFunction(firebase, 'importContacts', addressBook, IMPORT_TIMEOUT_MS);
}
