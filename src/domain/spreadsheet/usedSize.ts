import { listIndexes, type GridSize } from './range';

type CellPredicate = (rowIndex: number, columnIndex: number) => boolean;

function matchesInRow(rowIndex: number, columnCount: number, matches: CellPredicate): boolean {
  return listIndexes(0, columnCount - 1).some((columnIndex) => matches(rowIndex, columnIndex));
}

function matchesInColumn(columnIndex: number, rowCount: number, matches: CellPredicate): boolean {
  return listIndexes(0, rowCount - 1).some((rowIndex) => matches(rowIndex, columnIndex));
}

/** Removes the trailing rows and columns in which no cell is used. */
export function trimSize(size: GridSize, isUsed: CellPredicate): GridSize {
  let { rowCount, columnCount } = size;
  while (rowCount > 0 && !matchesInRow(rowCount - 1, columnCount, isUsed)) rowCount -= 1;
  while (columnCount > 0 && !matchesInColumn(columnCount - 1, rowCount, isUsed)) columnCount -= 1;
  return { rowCount, columnCount };
}

/** Adds adjacent rows and columns that have values: a spill is a rectangle that starts inside. */
export function extendSize(size: GridSize, limit: GridSize, hasValue: CellPredicate): GridSize {
  let { rowCount, columnCount } = size;
  while (rowCount < limit.rowCount && matchesInRow(rowCount, columnCount, hasValue)) rowCount += 1;
  while (columnCount < limit.columnCount && matchesInColumn(columnCount, rowCount, hasValue)) {
    columnCount += 1;
  }
  return { rowCount, columnCount };
}
