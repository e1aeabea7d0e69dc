import Papa from 'papaparse';

import { roundToCellPrecision } from '../numberFormats';
import { listIndexes, type GridPosition, type GridRange } from '../range';
import { planRangeEdit, type EditPlan, type EditTarget } from './cellEdits';
import { getPasteRange } from './copying';
import { formatEditedText, parseTypedInput } from './typedInput';

// Other spreadsheet apps exchange cells as tab-separated text.

function formatClipboardCell({ model, sheetId }: EditTarget, position: GridPosition): string {
  const { value, text, format } = model.getCell(sheetId, position);
  // The receiving app would run text that looks like a formula.
  if (typeof value === 'string') return /^[=+\-@]./.test(value) ? `'${value}` : value;
  const isRoundedForDisplay = typeof value === 'number' && !format.numberFormat;
  if (!isRoundedForDisplay) return text;
  return formatEditedText(String(roundToCellPrecision(value)), null, model.locale);
}

export function formatClipboardText(target: EditTarget, range: GridRange): string {
  const rows = listIndexes(range.top, range.bottom).map((rowIndex) =>
    listIndexes(range.left, range.right).map((columnIndex) =>
      formatClipboardCell(target, { rowIndex, columnIndex }),
    ),
  );
  return Papa.unparse(rows, { delimiter: '\t', newline: '\n' });
}

export function parseClipboardText(text: string): string[][] {
  const lines = text.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter: '\t', newline: '\n' });
  // Text with a stray quotation mark is not quoted TSV, so the mark is part of the cell.
  return errors.length === 0 ? data : lines.split('\n').map((line) => line.split('\t'));
}

/** Each field is read as if it had been typed into its cell. */
export function planTextPaste(
  target: EditTarget,
  selection: GridRange,
  text: string,
): { plan: EditPlan; range: GridRange } {
  const { model, sheetId } = target;
  const rows = parseClipboardText(text);
  const rowCount = Math.max(1, rows.length);
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 1);
  const range = getPasteRange(selection, { rowCount, columnCount });
  const plan = planRangeEdit(target, range, (position) => {
    const row = rows[(position.rowIndex - range.top) % rowCount];
    const field = row?.[(position.columnIndex - range.left) % columnCount] ?? '';
    const currentFormat = model.getContent(sheetId, position).format.numberFormat;
    const { input, numberFormat } = parseTypedInput(field, currentFormat, model.locale);
    return { input, format: { numberFormat } };
  });
  return { plan, range };
}
