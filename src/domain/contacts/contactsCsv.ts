import { parseDelimitedText } from '../import/delimitedText';
import { type AddressBookEntry, createAddressBookEntry } from './addressBookEntry';

const HEADER_SEARCH_ROW_COUNT = 20;

// Matched against a header in lower case, without spaces, digits and punctuation. Outlook
// translates its headers, so its German, French, Spanish and Dutch ones are listed too.
const COLUMN_PATTERNS = {
  email:
    /^(?:(?:alternate|primary|secondary|home|work|business|other|personal)?e?mail(?:address|addresses|adresse|adres|value)?|adressedemessagerie|adresseemail|(?:direcciónde)?correoelectrónico)$/,
  fullName: /^(?:name|fullname|displayname|contactname|contact|nomcomplet|naam)$/,
  givenName: /^(?:first|firstname|givenname|vorname|prénom|nombre|voornaam)$/,
  middleName: /^(?:middle|middlename|additionalname|weiterevornamen|deuxièmeprénom|segundonombre)$/,
  familyName: /^(?:last|lastname|familyname|surname|nachname|nom|apellidos|achternaam)$/,
  alternativeName: /^(?:nickname|organizationname|company|firma|société|organización|bedrijf)$/,
};

type ColumnIndexes = Record<keyof typeof COLUMN_PATTERNS, number[]>;

function findColumns(headerRow: readonly string[]): ColumnIndexes {
  const headers = headerRow.map((header) =>
    header
      .normalize('NFC')
      .toLowerCase()
      .replace(/[^a-zà-ÿ]/g, ''),
  );
  const findIndexes = (pattern: RegExp): number[] =>
    headers.flatMap((header, index) => (pattern.test(header) ? [index] : []));
  // "E-mail Address" precedes "E-mail 2 Address", wherever their columns are.
  const getRank = (index: number): number => Number(headerRow[index]?.replace(/\D/g, ''));
  return {
    email: findIndexes(COLUMN_PATTERNS.email).sort((left, right) => getRank(left) - getRank(right)),
    fullName: findIndexes(COLUMN_PATTERNS.fullName),
    givenName: findIndexes(COLUMN_PATTERNS.givenName),
    middleName: findIndexes(COLUMN_PATTERNS.middleName),
    familyName: findIndexes(COLUMN_PATTERNS.familyName),
    alternativeName: findIndexes(COLUMN_PATTERNS.alternativeName),
  };
}

function createEntry(row: readonly string[], columns: ColumnIndexes): AddressBookEntry {
  const getFields = (indexes: number[]): string[] => indexes.map((index) => row[index] ?? '');
  const nameParts = getFields([...columns.givenName, ...columns.middleName, ...columns.familyName]);
  return createAddressBookEntry(
    [...getFields(columns.fullName), nameParts.join(' '), ...getFields(columns.alternativeName)],
    getFields(columns.email),
  );
}

/** Null if no header names an email column, or if an unclosed quote would hide rows. */
export function parseContactsCsv(text: string): AddressBookEntry[] | null {
  const { rows, unclosedQuoteRowIndex } = parseDelimitedText(text, Infinity);
  const filledRows = rows.filter((row) => row.some((field) => field.trim() !== ''));
  const candidates = filledRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(findColumns);
  const headerIndex = candidates.findIndex((candidate) => candidate.email.length > 0);
  const columns = candidates[headerIndex];
  if (!columns || unclosedQuoteRowIndex !== null) return null;
  return filledRows.slice(headerIndex + 1).map((row) => createEntry(row, columns));
}
