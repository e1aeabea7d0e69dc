import type { CellInput } from '../types';
import { normalizeNumber, parseBoolean } from '../values/coercion';
import { findError } from '../values/errors';
import type { Scalar } from '../values/types';
import type { Column } from './model';

// A numeral with a leading zero, such as 007, stays text.
const NUMERAL_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?$/;

/** Returns null for a blank cell. */
export function getInput(column: Column, rowIndex: number): CellInput {
  let input = column.edits?.get(rowIndex);
  if (input === undefined) {
    const { source } = column.sheet;
    if (rowIndex >= source.rowCount || column.index >= source.columnCount) return null;
    input = source.getInput(rowIndex, column.index);
  }
  return input === '' ? null : input;
}

export function getFormulaText(input: CellInput): string | undefined {
  return typeof input === 'string' && input[0] === '=' && input.length > 1 ? input : undefined;
}

export function parseConstant(input: string | number | boolean): Scalar {
  if (typeof input === 'number') return normalizeNumber(input);
  if (typeof input === 'boolean') return input;
  const firstCharacter = input[0]!;
  if (firstCharacter === "'") return input.slice(1);
  if (firstCharacter === '#') return findError(input.toUpperCase()) ?? input;
  if (firstCharacter <= '9' && NUMERAL_PATTERN.test(input)) return normalizeNumber(Number(input));
  return parseBoolean(input) ?? input;
}

/** Returns the last row in `top`..`bottom` that has an input, or -1. */
export function findLastInputRow(column: Column, top: number, bottom: number): number {
  const run = column.blankRun;
  let rowIndex = Math.min(bottom, column.sheet.usedRowCount - 1);
  let runBottom = bottom;
  let scannedCount = 0;
  while (rowIndex >= top) {
    if (run && rowIndex >= run.top && rowIndex <= run.bottom) {
      runBottom = Math.max(runBottom, run.bottom);
      rowIndex = run.top - 1;
    } else if (getInput(column, rowIndex) === null) {
      rowIndex--;
      scannedCount++;
    } else break;
  }
  if (scannedCount > 1) {
    column.blankRun = { top: rowIndex + 1, bottom: runBottom };
    column.sheet.workbook.workSinceClockCheck += scannedCount;
  }
  return rowIndex >= top ? rowIndex : -1;
}
