import { createId } from '../../../../src/domain/ids';
import { parseDelimitedText } from '../../../../src/domain/import/delimitedText';
import { LIMITS } from '../../../../src/domain/limits';
import type { Converter } from '../conversion';
import { readText } from '../readText';
import { ImportRefusal } from '../refusal';
import { convertTextTable } from '../table/textTable';

const SHEET_NAME = 'Sheet1';
const EMPTY_ROW_CHARACTER = /[\s,;]/;

/** Excel writes every row that was ever formatted, up to a million of them, as bare delimiters. */
function dropTrailingEmptyRows(text: string): string {
  let end = text.length;
  while (end > 0 && EMPTY_ROW_CHARACTER.test(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd + 1);
}

export const convertCsv: Converter = async (bytes, context) => {
  const text = dropTrailingEmptyRows(readText(bytes, context));
  const { rows, delimiter, unclosedQuoteRowIndex, isTruncated } = parseDelimitedText(
    text,
    LIMITS.rowCount,
  );
  if (unclosedQuoteRowIndex !== null) {
    throw new ImportRefusal({ cause: 'unclosedQuote', rowNumber: unclosedQuoteRowIndex + 1 });
  }
  if (isTruncated) throw new ImportRefusal({ cause: 'tooManyRows', limit: LIMITS.rowCount });

  // Programs separate fields by commas only where numbers have decimal points.
  const table = convertTextTable(rows, delimiter === ',' ? '.' : null, context);
  if (table.rows.length === 0) throw new ImportRefusal({ cause: 'empty' });
  return [{ blocks: [], sheets: [{ id: createId(), name: SHEET_NAME, ...table }] }];
};
