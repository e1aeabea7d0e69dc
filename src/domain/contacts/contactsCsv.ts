import { parseDelimitedText } from '../import/delimitedText';
import {
  type AddressBookEntry,
  createAddressBookEntry,
  findFirstValidEmail,
} from './addressBookEntry';

const HEADER_SEARCH_ROW_COUNT = 20;
/** A wider row has more than a name and an address. */
const MAX_UNLABELED_COLUMN_COUNT = 3;

// Matched against a header in lower case, without spaces, digits and punctuation. Outlook
// translates its headers, so those of the main European languages are listed too.
const COLUMN_PATTERNS = {
  email:
    /^(?:(?:alternate|primary|secondary|home|work|business|other|personal)?e?mail(?:address|addresses|adresse|adres|value)?|adressedemessagerie|adresseemail|(?:direcciónde)?correoelectrónico)$/,
  fullName: /^(?:name|fullname|displayname|contactname|contact|nomcomplet|naam)$/,
  givenName: /^(?:first|firstname|givenname|vorname|prénom|nombre|voornaam|nome|primeironome)$/,
  middleName: /^(?:middle|middlename|additionalname|weiterevornamen|deuxièmeprénom|segundonombre)$/,
  familyName:
    /^(?:last|lastname|familyname|surname|nachname|nom|apellidos|achternaam|cognome|sobrenome|apelido)$/,
  alternativeName: /^(?:nickname|organizationname|company|firma|société|organización|bedrijf)$/,
};

export type ContactsCsvFailure =
  { cause: 'noEmailColumn' } | { cause: 'unclosedQuote'; rowNumber: number };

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

function hasEmail(fields: readonly string[]): boolean {
  return findFirstValidEmail(fields) !== null;
}

/** The index of the column with the most addresses. */
function findEmailColumn(rows: readonly string[][]): number {
  const emailCounts: number[] = [];
  for (const row of rows) {
    row.forEach((field, index) => {
      emailCounts[index] = (emailCounts[index] ?? 0) + Number(hasEmail([field]));
    });
  }
  return emailCounts.indexOf(emailCounts.reduce((left, right) => Math.max(left, right)));
}

/** For a file whose email column has no header, or an unknown one. */
function parseUnlabeledRows(rows: readonly string[][]): AddressBookEntry[] | ContactsCsvFailure {
  const [firstRow] = rows;
  if (!firstRow || !rows.some(hasEmail)) return { cause: 'noEmailColumn' };
  const emailIndex = findEmailColumn(rows);
  const columns = { ...findColumns(firstRow), email: [emailIndex] };
  const hasNameColumn = columns.fullName.length + columns.givenName.length > 0;
  if (!hasNameColumn && firstRow.length <= MAX_UNLABELED_COLUMN_COUNT) {
    // The columns of a name precede the address, unless the address is the first column.
    columns.givenName = emailIndex === 0 ? [1] : [0, 1].slice(0, emailIndex);
  }
  return rows.slice(hasEmail(firstRow) ? 0 : 1).map((row) => createEntry(row, columns));
}

export function parseContactsCsv(text: string): AddressBookEntry[] | ContactsCsvFailure {
  const { rows, unclosedQuoteRowIndex } = parseDelimitedText(text, Infinity);
  if (unclosedQuoteRowIndex !== null) {
    return { cause: 'unclosedQuote', rowNumber: unclosedQuoteRowIndex + 1 };
  }
  const filledRows = rows.filter((row) => row.some((field) => field.trim() !== ''));
  const candidates = filledRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(findColumns);
  const headerIndex = candidates.findIndex((candidate) => candidate.email.length > 0);
  const columns = candidates[headerIndex];
  if (!columns) return parseUnlabeledRows(filledRows);
  return filledRows.slice(headerIndex + 1).map((row) => createEntry(row, columns));
}
