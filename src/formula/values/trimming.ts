import { chargeWork } from '../limits';
import { ERRORS } from './errors';
import type { Grid, Value } from './types';

export type TrimmedEdges = { isStartTrimmed: boolean; isEndTrimmed: boolean };

/** Removes blank outer rows and columns, for TRIMRANGE and the A1.:.B9 syntax. */
export function trimReference(grid: Grid, rows: TrimmedEdges, columns: TrimmedEdges): Value {
  const { values, rowCount, columnCount } = grid.toUsedMatrix();
  chargeWork(values.length);
  const used = { top: Infinity, left: Infinity, bottom: -1, right: -1 };
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      if (values[rowIndex * columnCount + columnIndex] === null) continue;
      if (used.bottom < 0) used.top = rowIndex;
      used.bottom = rowIndex;
      if (columnIndex < used.left) used.left = columnIndex;
      if (columnIndex > used.right) used.right = columnIndex;
    }
  }
  const top = rows.isStartTrimmed ? used.top : 0;
  const left = columns.isStartTrimmed ? used.left : 0;
  const bottom = rows.isEndTrimmed ? used.bottom : grid.rowCount - 1;
  const right = columns.isEndTrimmed ? used.right : grid.columnCount - 1;
  if (top > bottom || left > right) return ERRORS.reference;
  return grid.slice(top, left, bottom - top + 1, right - left + 1);
}
