import { LIMITS } from '../../../../src/domain/limits';
import { type CellDraft, DEFAULT_COLUMN_WIDTH } from '../../../../src/domain/spreadsheet';
import { estimateCellWidth } from '../../../../src/domain/spreadsheet/valueFitting';
import type { ConversionContext } from '../conversion';
import { assertWithinLimit } from '../refusal';
import { inferValues } from './inferValues';
import type { DecimalSeparator } from './numberText';

/** Leaves part of the next column in view on a phone. */
const MAX_FITTED_WIDTH = 240;

export type TextTable = { rows: (CellDraft | undefined)[][]; columnWidths: number[] };

function dropTrailing<Item>(items: readonly Item[], isEmpty: (item: Item) => boolean): Item[] {
  return items.slice(0, items.findLastIndex((item) => !isEmpty(item)) + 1);
}

/** A row with a single cell is a title or a footnote, and does not widen the first column. */
function fitColumnWidths(textRows: readonly string[][]): number[] {
  const hasSeveralColumns = textRows.some((row) => row.length > 1);
  const longestTexts: string[] = [];
  for (const row of textRows.filter(({ length }) => length > 1 || !hasSeveralColumns)) {
    row.forEach((text, index) => {
      if (text.length >= (longestTexts[index]?.length ?? 0)) longestTexts[index] = text;
    });
  }
  return longestTexts.map((text) => {
    const width = Math.ceil(estimateCellWidth(text));
    return Math.min(MAX_FITTED_WIDTH, Math.max(DEFAULT_COLUMN_WIDTH, width));
  });
}

/** Converts the cell texts of a CSV file or of a document's table, and checks their limits. */
export function convertTextTable(
  allTextRows: readonly (readonly string[])[],
  defaultSeparator: DecimalSeparator | null,
  context: ConversionContext,
): TextTable {
  const textRows = dropTrailing(
    allTextRows.map((row) => dropTrailing(row, (text) => text.trim() === '')),
    (row) => row.length === 0,
  );
  assertWithinLimit('tooManyRows', textRows.length, LIMITS.rowCount);
  for (const row of textRows) {
    assertWithinLimit('tooManyColumns', row.length, LIMITS.columnCount);
    for (const { length } of row) assertWithinLimit('cellTooLong', length, LIMITS.cellTextLength);
    // An empty cell between filled ones is stored too.
    context.countCharacters(row.reduce((length, text) => length + text.length + 1, 0));
    context.countFilledCells(row.filter((text) => text !== '').length);
  }

  const { rows, ambiguousCount } = inferValues(textRows, defaultSeparator);
  context.addWarning('ambiguousValues', ambiguousCount);
  return { rows, columnWidths: fitColumnWidths(textRows) };
}
