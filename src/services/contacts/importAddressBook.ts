import { type AddressBookFailure, parseAddressBook } from '../../domain/contacts/addressBook';
import { MAX_ENTRY_COUNT } from '../../domain/contacts/importRequest';
import type { ContactImportCounts } from '../../domain/contacts/planContactImport';
import type { TextEncoding } from '../../domain/import/encodings';
import { IMPORT_LIMITS } from '../../domain/import/limits';
import type { PickedFile } from '../files';
import { callFunction, type Firebase } from '../firebase';

const IMPORT_TIMEOUT_MS = 130_000;

export type AddressBookRefusal =
  AddressBookFailure | { cause: 'fileTooLarge' | 'fileUnavailable' | 'tooManyContacts' };

/**
 * Parses `file` on the device, so that only its names and addresses reach the server. Rejects when
 * the server is unreachable.
 */
export async function importAddressBook(
  firebase: Firebase,
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  encoding?: TextEncoding,
): Promise<ContactImportCounts | AddressBookRefusal> {
  if (file.size > IMPORT_LIMITS.fileByteCount) return { cause: 'fileTooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { cause: 'fileUnavailable' };
  const addressBook = parseAddressBook(bytes, encoding);
  if ('cause' in addressBook) return addressBook;
  if (addressBook.entries.length > MAX_ENTRY_COUNT) return { cause: 'tooManyContacts' };

  const response = await callFunction(firebase, 'importContacts', addressBook, IMPORT_TIMEOUT_MS);
  return response.status === 'done' ? response.counts : { cause: response.status };
}
