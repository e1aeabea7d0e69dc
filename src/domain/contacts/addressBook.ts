import {
  decodeText,
  hasDecodingError,
  isBinaryText,
  listEncodingOptions,
} from '../import/decodeText';
import type { EncodingOption, TextEncoding } from '../import/encodings';
import type { AddressBookEntry } from './addressBookEntry';
import { type ContactsCsvFailure, parseContactsCsv } from './contactsCsv';
import { isVCardText, parseVCards } from './vCard';

export type AddressBook = { source: 'vcf' | 'csv'; entries: AddressBookEntry[] };

export type AddressBookFailure =
  | ContactsCsvFailure
  | { cause: 'empty' | 'notText' }
  | { cause: 'unknownEncoding'; options: EncodingOption[] };

function parseBytes(bytes: Uint8Array, encoding?: string): AddressBook | AddressBookFailure {
  const text = decodeText(bytes, encoding);
  if (isBinaryText(text)) return { cause: 'notText' };
  if (text.trim() === '') return { cause: 'empty' };
  if (isVCardText(text)) return { source: 'vcf', entries: parseVCards(text, encoding) };
  const result = parseContactsCsv(text);
  return 'cause' in result ? result : { source: 'csv', entries: result };
}

function listNames(result: AddressBook | AddressBookFailure): string[] {
  return 'cause' in result ? [] : result.entries.map(({ name }) => name);
}

/** The bytes of the non-ASCII names, so that the file is not parsed once for each encoding. */
function readNameBytes(bytes: Uint8Array): Uint8Array {
  // This encoding maps each byte above 0x7F to a private-use character with that low byte.
  const names = listNames(parseBytes(bytes, 'x-user-defined'));
  const text = names.filter((name) => /[\uF780-\uF7FF]/.test(name)).join('\n');
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/**
 * Reads a .vcf or a mail provider's .csv, told apart by content. Without an `encoding`, it fails if
 * a name is not Unicode.
 */
export function parseAddressBook(
  bytes: Uint8Array,
  encoding?: TextEncoding,
): AddressBook | AddressBookFailure {
  const result = parseBytes(bytes, encoding);
  if (encoding || !listNames(result).some(hasDecodingError)) return result;
  const options = listEncodingOptions(readNameBytes(bytes));
  return options.length > 1 ? { cause: 'unknownEncoding', options } : result;
}
