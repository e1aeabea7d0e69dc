import { chargeWork } from '../limits';
import { checkDeadline } from '../workbook/deadline';
import { getColumn, readCell } from '../workbook/model';
import { ErrorValue } from './errors';
import { Reference } from './reference';
import type { Grid, Scalar } from './types';

/** What SUM, COUNT, COUNTA, AVERAGE, MIN and MAX need to know about a list of values. */
export type Summary = {
  sum: number;
  numberCount: number;
  valueCount: number;
  min: number;
  max: number;
  error: ErrorValue | undefined;
};

export function createSummary(): Summary {
  return { sum: 0, numberCount: 0, valueCount: 0, min: Infinity, max: -Infinity, error: undefined };
}

export function addValue(summary: Summary, value: Scalar): void {
  if (value === null) return;
  summary.valueCount++;
  if (typeof value === 'number') {
    summary.sum += value;
    summary.numberCount++;
    if (value < summary.min) summary.min = value;
    if (value > summary.max) summary.max = value;
  } else if (value instanceof ErrorValue) {
    summary.error ??= value;
  }
}

export function addSummary(summary: Summary, other: Summary): void {
  summary.sum += other.sum;
  summary.numberCount += other.numberCount;
  summary.valueCount += other.valueCount;
  if (other.min < summary.min) summary.min = other.min;
  if (other.max > summary.max) summary.max = other.max;
  summary.error ??= other.error;
}

/** Like `addValue` for each of `values` from `start` to before `end`, with far fewer calls. */
function addValues(
  summary: Summary,
  values: readonly (Scalar | undefined)[],
  start: number,
  end: number,
): void {
  let { sum, min, max } = summary;
  let numberCount = 0;
  for (let index = start; index < end; index++) {
    const value = values[index];
    if (typeof value === 'number') {
      sum += value;
      numberCount++;
      if (value < min) min = value;
      if (value > max) max = value;
    } else addValue(summary, value ?? null);
  }
  summary.sum = sum;
  summary.min = min;
  summary.max = max;
  summary.numberCount += numberCount;
  summary.valueCount += numberCount;
}

export function summarizeValues(values: readonly Scalar[]): Summary {
  chargeWork(values.length);
  const summary = createSummary();
  addValues(summary, values, 0, values.length);
  return summary;
}

/** Extends the column's prefix summaries, which makes a column of running totals linear. */
function summarizePrefix({ sheet, top, left, rowCount }: Reference): Summary {
  const column = getColumn(sheet, left);
  column.prefixSummaries ??= new Map();
  let summaries = column.prefixSummaries.get(top);
  if (!summaries) column.prefixSummaries.set(top, (summaries = []));
  chargeWork(Math.max(0, rowCount - summaries.length));
  while (summaries.length < rowCount) {
    const index = summaries.length;
    // Reading may calculate a formula that extends the same list, but never past `index`.
    const value = readCell(column, top + index);
    const summary = index > 0 ? { ...summaries[index - 1]! } : createSummary();
    addValue(summary, value);
    summaries[index] = summary;
  }
  return summaries[rowCount - 1]!;
}

function summarizeReference(reference: Reference): Summary {
  const { sheet, top, left, isShared } = reference;
  const rowCount = reference.getUsedRowCount();
  const columnCount = reference.getUsedColumnCount();
  const progress = reference.summaryProgress ?? { summary: createSummary(), columnCount: 0 };
  if (isShared) reference.summaryProgress = progress;
  while (progress.columnCount < columnCount) {
    chargeWork(rowCount);
    const column = getColumn(sheet, left + progress.columnCount);
    const { values } = column;
    // Reading may suspend the formula, so nothing is added until the whole column is calculated.
    for (let rowIndex = top; rowIndex < top + rowCount; rowIndex++) {
      if (values[rowIndex] === undefined) readCell(column, rowIndex);
    }
    if (rowCount === 1) addValue(progress.summary, values[top] as Scalar);
    else addValues(progress.summary, values, top, top + rowCount);
    progress.columnCount++;
    if (isShared) checkDeadline(sheet.workbook, rowCount);
  }
  return progress.summary;
}

/** The result may be shared, so it must not be modified. */
export function summarizeGrid(grid: Grid): Summary {
  if (!(grid instanceof Reference)) return summarizeValues(grid.values);
  const isPrefix = grid.isExpanding && grid.bottom < grid.sheet.usedRowCount;
  return isPrefix ? summarizePrefix(grid) : summarizeReference(grid);
}
