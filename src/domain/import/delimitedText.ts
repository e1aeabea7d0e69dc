import Papa from 'papaparse';

// In order of preference: a comma also occurs in numbers and names, so it ranks low.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 200_000;
const SEPARATOR_LINE = /^"?sep=([^"\n])"?[,;\t]*\n/i;
const QUOTED_FIELD = /"[^"]*"/g;
const DECIMAL_COMMA_NUMBER = /^-?[\d.]+,\d+ ?[€%]?$/;

export type DelimitedText = {
  rows: string[][];
  delimiter: string;
  /** The row with a quote that is never closed, whose field contains the rest of the text. */
  unclosedQuoteRowIndex: number | null;
  /** True if text follows the last of `rows`. */
  isTruncated: boolean;
};

function parseRows(text: string, delimiter: string, rowLimit: number): Papa.ParseResult<string[]> {
  // Fast mode splits the whole text before it applies `preview`.
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: rowLimit,
    fastMode: false,
  });
}

/** The largest number of rows that `delimiter` splits into equally many fields. */
function countConsistentRows(sample: string, delimiter: string): number {
  const rowCountsByFieldCount = new Map<number, number>();
  for (const { length } of parseRows(sample, delimiter, SAMPLE_ROW_COUNT).data) {
    if (length > 1) rowCountsByFieldCount.set(length, (rowCountsByFieldCount.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountsByFieldCount.values());
}

function isDecimalCommaColumn([header = '', ...values]: string[]): boolean {
  return (
    !header.includes(',') &&
    values.some((value) => value.includes(',')) &&
    values.every((value) => !value.includes(',') || DECIMAL_COMMA_NUMBER.test(value))
  );
}

// Papa's own guess averages over the first rows, so title rows and empty rows mislead it.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split('\n').filter((line) => line !== '');
  if (isDecimalCommaColumn(lines)) return ';';

  const rowCounts = DELIMITERS.map((delimiter) => countConsistentRows(sample, delimiter));
  const bestRowCount = Math.max(...rowCounts);
  const isConsistent = bestRowCount >= Math.min(2, lines.length) && bestRowCount > 0;
  return (isConsistent && DELIMITERS[rowCounts.indexOf(bestRowCount)]) || ',';
}

/** People who type a table put a space after every delimiter, before an opening quote too. */
function removePadding(text: string, delimiter: string): string {
  if (!/[,;]/.test(delimiter)) return text;
  const unquotedSample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED_FIELD, '""');
  if (new RegExp(`${delimiter}[^ "\\n]`).test(unquotedSample)) return text;
  return text.replace(new RegExp(`(${QUOTED_FIELD.source})|(${delimiter}) `, 'g'), '$1$2');
}

/** Parses at most `rowLimit` rows of `text`, which has LF line ends. Every field stays a string. */
export function parseDelimitedText(text: string, rowLimit: number): DelimitedText {
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(text) ?? [];
  const body = text.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(body);
  const unpaddedBody = removePadding(body, delimiter);
  const { data, errors, meta } = parseRows(unpaddedBody, delimiter, rowLimit);
  const unclosedQuote = errors.find((error) => error.code === 'MissingQuotes');
  return {
    rows: data,
    delimiter,
    unclosedQuoteRowIndex: unclosedQuote?.row ?? null,
    isTruncated: meta.cursor < unpaddedBody.length,
  };
}
