import { getDefaultLineId, getDefaultLineIndex, type AxisName } from '../sheetAxis';
import type { GridRange } from './range';

// One scanner reads references in A1 notation and in stored formulas, which no formula parser
// accepts: a stored reference may name an inserted row (12 digits) or column ("~" and 8 letters).

const REFERENCE_ERROR = '#REF!';

/** The last row and column that A1 notation can name. */
export const LAST_LINE_INDEX: Record<AxisName, number> = { rows: 1_048_575, columns: 16_383 };

export type LineReference = { id: string; isAbsolute: boolean };

export type Reference = {
  /**
   * A name in A1 notation, and an id in a stored formula. A span of sheets has two, joined by ":".
   * null for the formula's own sheet.
   */
  sheet: string | null;
  /** One entry for a cell, two for a range, and none for whole columns. */
  rows: LineReference[];
  /** One entry for a cell, two for a range, and none for whole rows. */
  columns: LineReference[];
};

type ReferenceMatch = { reference: Reference; start: number; end: number };

const NAME_CHARACTER = '[\\w.\\u00A1-\\uFFFF]';
const COLUMN = '\\$?(?:[A-Za-z]{1,3}|~[a-z]{8})';
const ROW = '\\$?[1-9]\\d{0,11}';
// In A1:Rates!B2, the colon is the range operator.
const SPAN_START = `(?!${COLUMN}${ROW}:)${NAME_CHARACTER}+:`;
const SHEET = `'(?:[^']|'')+'|(?:${SPAN_START})?${NAME_CHARACTER}+`;
const AREA = `${COLUMN}${ROW}(?::${COLUMN}${ROW})?|${COLUMN}:${COLUMN}|${ROW}:${ROW}`;
const STRING = '"(?:[^"]|"")*"?';
// Strings and names match too, so that nothing inside them is taken for a reference.
const TOKEN_PATTERN = new RegExp(
  `${STRING}|(?:(${SHEET})!)?(${AREA})(?!${NAME_CHARACTER}|[(!])|${NAME_CHARACTER}+`,
  'g',
);
/** An identifier that does not read as a cell in A1 or R1C1 notation. */
const PLAIN_NAME = '(?!(?:[a-z]{1,3}\\d+|[rc])\\b)[a-z_]\\w*';
const PLAIN_SHEET_PATTERN = new RegExp(`^${PLAIN_NAME}(?::${PLAIN_NAME})?$`, 'i');
const LINE_PATTERN = /\$?(?:~?[A-Za-z]+|\d+)/g;

function parseReference(sheet: string | undefined, area: string): Reference {
  const sheetName = sheet?.startsWith("'") ? sheet.slice(1, -1).replace(/''/g, "'") : sheet;
  const reference: Reference = { sheet: sheetName ?? null, rows: [], columns: [] };
  for (const text of area.match(LINE_PATTERN) ?? []) {
    const isAbsolute = text.startsWith('$');
    const id = isAbsolute ? text.slice(1) : text;
    if (id.startsWith('~')) reference.columns.push({ id: id.slice(1), isAbsolute });
    else if (id < 'A') reference.rows.push({ id, isAbsolute });
    else reference.columns.push({ id: id.toUpperCase(), isAbsolute });
  }
  return reference;
}

export function formatSheetPrefix(sheet: string | null): string {
  if (sheet === null) return '';
  const needsQuotes = !PLAIN_SHEET_PATTERN.test(sheet);
  return needsQuotes ? `'${sheet.replace(/'/g, "''")}'!` : `${sheet}!`;
}

function formatLine(line: LineReference | undefined): string {
  if (!line) return '';
  return `${line.isAbsolute ? '$' : ''}${line.id >= 'a' ? '~' : ''}${line.id}`;
}

export function formatReference({ sheet, rows, columns }: Reference): string {
  const start = formatLine(columns[0]) + formatLine(rows[0]);
  const end = formatLine(columns[1]) + formatLine(rows[1]);
  return formatSheetPrefix(sheet) + (end === '' ? start : `${start}:${end}`);
}

export function listReferences(formula: string): ReferenceMatch[] {
  return [...formula.matchAll(TOKEN_PATTERN)].flatMap(({ 0: text, 1: sheet, 2: area, index }) =>
    area
      ? [{ reference: parseReference(sheet, area), start: index, end: index + text.length }]
      : [],
  );
}

/** Replaces each reference of `formula` with the result of `replace`; null becomes #REF!. */
export function replaceReferences(
  formula: string,
  replace: (reference: Reference) => Reference | null,
): string {
  return formula.replace(TOKEN_PATTERN, (text, sheet?: string, area?: string) => {
    if (area === undefined) return text;
    const replacement = replace(parseReference(sheet, area));
    return replacement ? formatReference(replacement) : REFERENCE_ERROR;
  });
}

/** The index of a line in A1 notation. */
export function getLineIndex(axisName: AxisName, line: LineReference): number {
  return getDefaultLineIndex(axisName, line.id) ?? LAST_LINE_INDEX[axisName];
}

/** The cells of a reference in A1 notation. */
export function getReferenceRange({ rows, columns }: Reference): GridRange {
  const rowIndexes = rows.map((line) => getLineIndex('rows', line));
  const columnIndexes = columns.map((line) => getLineIndex('columns', line));
  return {
    top: rows.length > 0 ? Math.min(...rowIndexes) : 0,
    left: columns.length > 0 ? Math.min(...columnIndexes) : 0,
    bottom: rows.length > 0 ? Math.max(...rowIndexes) : LAST_LINE_INDEX.rows,
    right: columns.length > 0 ? Math.max(...columnIndexes) : LAST_LINE_INDEX.columns,
  };
}

function shiftLines(
  axisName: AxisName,
  lines: LineReference[],
  offset: number,
): LineReference[] | null {
  const shiftedLines: LineReference[] = [];
  for (const line of lines) {
    const index = getLineIndex(axisName, line) + (line.isAbsolute ? 0 : offset);
    if (index < 0 || index > LAST_LINE_INDEX[axisName]) return null;
    shiftedLines.push({ ...line, id: getDefaultLineId(axisName, index) });
  }
  return shiftedLines;
}

/** Returns null if the shifted reference leaves the sheet. */
export function shiftReference(
  reference: Reference,
  rowOffset: number,
  columnOffset: number,
): Reference | null {
  const rows = shiftLines('rows', reference.rows, rowOffset);
  const columns = shiftLines('columns', reference.columns, columnOffset);
  return rows && columns && { ...reference, rows, columns };
}

/** Adjusts the relative references of an A1 formula that is copied by the given offsets. */
export function shiftFormula(formula: string, rowOffset: number, columnOffset: number): string {
  return replaceReferences(formula, (reference) =>
    shiftReference(reference, rowOffset, columnOffset),
  );
}
