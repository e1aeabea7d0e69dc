import { type CellDraft, formatValue } from '../../../../src/domain/spreadsheet';
import { getOrCreate } from '../../../../src/domain/maps';
import { type DateOrder, parseDateText } from './dateText';
import { type DecimalSeparator, type FormattedValue, parseNumberText } from './numberText';

const PLAIN_INTEGER = /^(?:0|-?[1-9]\d{0,10})$/;
/** Three decimals could be a group of thousands. The general format displays up to 11 characters. */
const PLAIN_DECIMAL = /^(?!-0\.0*$)-?(?:0|[1-9]\d{0,5})\.(?:\d\d?|\d{4})$/;
const IP_ADDRESS = /^\d{1,3}(?:\.\d{3}){3}$/;
const MAX_VALUE_LENGTH = 40;

type Convention = DecimalSeparator | DateOrder;

const OPPOSITE_CONVENTIONS: Record<Convention, Convention> = {
  '.': ',',
  ',': '.',
  dayFirst: 'monthFirst',
  monthFirst: 'dayFirst',
};

/** One way to read a text. */
type Reading = {
  value: number;
  /** Null if every convention reads the text alike. */
  convention: Convention | null;
  /** Undefined unless the value displays exactly as the text, so that nothing is retyped. */
  cell: CellDraft | undefined;
};

/** The conventions that the unambiguous values of a column or a table follow. */
type Evidence = Set<Convention>;

export type InferredValues = {
  rows: (CellDraft | undefined)[][];
  /** Texts such as 01/02/2024 or 1.234 that stay text, since nothing decides their reading. */
  ambiguousCount: number;
};

function createValueCell(
  text: string,
  { value, numberFormat }: FormattedValue,
): CellDraft | undefined {
  if (String(value) === text && formatValue(value, null, 'en-US') === text) return { input: value };
  const isExact = formatValue(value, numberFormat, 'en-US') === text;
  return isExact ? { input: value, format: { numberFormat } } : undefined;
}

/** The commonest value of a large file, which needs neither parser. */
function readPlainDecimal(text: string): Reading {
  const value = Number(text);
  const numberFormat = '0.'.padEnd(text.length - text.indexOf('.') + 1, '0');
  const cell = text.endsWith('0') ? { input: value, format: { numberFormat } } : { input: value };
  return { value, convention: '.', cell };
}

function compareReadings<Option extends Convention>(
  text: string,
  conventions: readonly Option[],
  parse: (text: string, convention: Option) => FormattedValue | null,
): Reading[] {
  const readings: Reading[] = [];
  for (const convention of conventions) {
    const result = parse(text, convention);
    if (!result) continue;
    const cell = createValueCell(text, result);
    readings.push({ value: result.value, convention, cell });
  }
  const [first, second] = readings;
  return first && first.value === second?.value ? [{ ...first, convention: null }] : readings;
}

function parseReadings(text: string): Reading[] {
  if (IP_ADDRESS.test(text)) return [];
  const numberReadings = compareReadings(text, ['.', ','], parseNumberText);
  if (numberReadings.length > 0) return numberReadings;
  return compareReadings(text, ['dayFirst', 'monthFirst'], parseDateText);
}

/** The narrowest evidence that mentions either convention decides, unless it has both. */
function chooseReading(readings: Reading[], evidenceScopes: Evidence[]): Reading | undefined {
  if (readings.length < 2) return readings[0];
  const isIn = (evidence: Evidence, { convention }: Reading): boolean =>
    convention !== null && evidence.has(convention);
  const evidence = evidenceScopes.find((scope) => readings.some((reading) => isIn(scope, reading)));
  return readings.find(
    ({ convention }) =>
      convention && evidence?.has(convention) && !evidence.has(OPPOSITE_CONVENTIONS[convention]),
  );
}

/**
 * Turns the numbers, amounts and dates of a table of texts into values. Everything else stays
 * text, and nothing becomes a formula. `defaultSeparator` decides where the table itself does not.
 */
export function inferValues(
  textRows: readonly (readonly string[])[],
  defaultSeparator: DecimalSeparator | null,
): InferredValues {
  const tableEvidence: Evidence = new Set();
  const columnEvidence: Evidence[] = [];
  const undecidedCells: { cell: CellDraft; readings: Reading[]; columnIndex: number }[] = [];
  const readingsByText = new Map<string, Reading[]>();

  function listReadings(text: string): Reading[] {
    if (PLAIN_DECIMAL.test(text)) return [readPlainDecimal(text)];
    if (text.length > MAX_VALUE_LENGTH || !/\d/.test(text)) return [];
    return getOrCreate(readingsByText, text, () => parseReadings(text));
  }

  function createCell(untrimmedText: string, columnIndex: number): CellDraft | undefined {
    const text = untrimmedText.trim();
    if (text === '') return undefined;
    if (PLAIN_INTEGER.test(text)) return { input: Number(text) };
    const textCell = { input: `'${untrimmedText}` };
    const readings = listReadings(text);
    const [reading, alternativeReading] = readings;
    if (alternativeReading) undecidedCells.push({ cell: textCell, readings, columnIndex });
    if (!reading || alternativeReading) return textCell;

    if (reading.convention) {
      tableEvidence.add(reading.convention);
      (columnEvidence[columnIndex] ??= new Set()).add(reading.convention);
    }
    // A copy, since equal texts share a reading and a table's cells get their own styles.
    return reading.cell ? { ...reading.cell } : textCell;
  }

  const rows = textRows.map((row) => row.map(createCell));
  const defaultEvidence: Evidence = new Set(defaultSeparator ? [defaultSeparator] : []);
  let ambiguousCount = 0;
  for (const { cell, readings, columnIndex } of undecidedCells) {
    const scopes = [columnEvidence[columnIndex] ?? new Set(), tableEvidence, defaultEvidence];
    const reading = chooseReading(readings, scopes);
    if (reading) Object.assign(cell, reading.cell);
    else ambiguousCount += 1;
  }
  return { rows, ambiguousCount };
}
