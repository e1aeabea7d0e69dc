import { decodeText } from '../import/decodeText';
import type { AddressBookEntry } from './addressBookEntry';
import { parseContactsCsv } from './contactsCsv';
import { isVCardText, parseVCards } from './vCard';

export type AddressBook = { source: 'vcf' | 'csv'; entries: AddressBookEntry[] };

/** Reads a .vcf or a mail provider's .csv, told apart by content. Null for any other file. */
export function parseAddressBook(bytes: Uint8Array): AddressBook | null {
  const text = decodeText(bytes);
  if (text === null) return null;
  if (isVCardText(text)) return { source: 'vcf', entries: parseVCards(text) };
  const entries = parseContactsCsv(text);
  return entries && { source: 'csv', entries };
}
