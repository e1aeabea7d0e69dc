import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ImportRefusal } from '../../functions/src/import/refusal';
import { parseAddressBook } from '../../src/domain/contacts/addressBook';
import {
  type ContactFields,
  type ContactImportCounts,
  planContactImport,
} from '../../src/domain/contacts/planContactImport';
import type { TextEncoding } from '../../src/domain/import/encodings';
import { i18n } from '../../src/locales';
import { describeAddressBookRefusal, describeFailure } from '../../src/utils/describeImport';
import { describeBytes, type FileDescription } from './describeFile';

export type AddressBookDescription = ContactImportCounts & { contacts: ContactFields[] };

/** Where the app asks the user for an encoding, a command takes the first option and says so. */
async function selectFirstEncoding<Description>(
  convert: (encoding?: TextEncoding) => Promise<Description>,
  encoding?: TextEncoding,
): Promise<Description> {
  try {
    return await convert(encoding);
  } catch (error) {
    if (!(error instanceof ImportRefusal) || error.failure.cause !== 'unknownEncoding') throw error;
    const { options } = error.failure;
    const lines = options.map((option) => `  ${option.encoding}: ${option.sample}`);
    console.warn(
      ['The file is not UTF-8. Using the first of these values of --encoding:', ...lines].join(
        '\n',
      ),
    );
    return convert(options[0]?.encoding);
  }
}

function describeContacts(bytes: Uint8Array, encoding?: TextEncoding): AddressBookDescription {
  const result = parseAddressBook(bytes, encoding);
  if ('cause' in result) {
    if (result.cause === 'unknownEncoding') throw new ImportRefusal(result);
    const { title, message } = describeAddressBookRefusal(result);
    throw new Error(`${title}\n${message}`);
  }
  const plan = planContactImport(result.entries, []);
  const { addedCount, skippedCount, mergedCount, addedContacts } = plan;
  return { addedCount, skippedCount, mergedCount, contacts: addedContacts };
}

export async function describeFile(
  filePath: string,
  encoding?: TextEncoding,
): Promise<FileDescription> {
  const bytes = await readFile(filePath);
  const fileName = path.basename(filePath);
  return selectFirstEncoding((selected) => describeBytes(fileName, bytes, selected), encoding);
}

export async function describeAddressBook(
  filePath: string,
  encoding?: TextEncoding,
): Promise<AddressBookDescription> {
  const bytes = await readFile(filePath);
  return selectFirstEncoding(async (selected) => describeContacts(bytes, selected), encoding);
}

/** The two lines that the app shows for a refusal, or the message of any other error. */
export function describeError(error: unknown): string {
  if (error instanceof ImportRefusal) {
    return `${i18n.t('import:failureTitle')}\n${describeFailure(error.failure)}`;
  }
  return error instanceof Error ? error.message : String(error);
}
