import { ERRORS } from './errors';
import type { Grid, Value } from './types';

export type TrimmedEdges = { isStartTrimmed: boolean; isEndTrimmed: boolean };

/** Removes blank outer rows and columns, for TRIMRANGE and the A1.:.B9 syntax. */
export function trimReference(grid: Grid, rows: TrimmedEdges, columns: TrimmedEdges): Value {
  const { values, columnCount } = grid.toUsedMatrix();
  const used = { top: Infinity, left: Infinity, bottom: -1, right: -1 };
  values.forEach((value, index) => {
    if (value === null) return;
    used.bottom = Math.floor(index / columnCount);
    used.top = Math.min(used.top, used.bottom);
    used.left = Math.min(used.left, index % columnCount);
    used.right = Math.max(used.right, index % columnCount);
  });
  const top = rows.isStartTrimmed ? used.top : 0;
  const left = columns.isStartTrimmed ? used.left : 0;
  const bottom = rows.isEndTrimmed ? used.bottom : grid.rowCount - 1;
  const right = columns.isEndTrimmed ? used.right : grid.columnCount - 1;
  if (top > bottom || left > right) return ERRORS.reference;
  return grid.slice(top, left, bottom - top + 1, right - left + 1);
}
