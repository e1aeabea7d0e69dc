import { formatColumnLabel } from '../sheetAxis';

/** Zero-based indexes of a cell as users see it: { 0, 0 } is A1. */
export type GridPosition = { rowIndex: number; columnIndex: number };
export type SheetPosition = GridPosition & { sheetId: string };
export type GridSize = { rowCount: number; columnCount: number };

/** Inclusive zero-based indexes. */
export type GridRange = { top: number; left: number; bottom: number; right: number };

export const WHOLE_SHEET: GridRange = { top: 0, left: 0, bottom: Infinity, right: Infinity };

export function createRange(corner: GridPosition, opposite: GridPosition = corner): GridRange {
  return {
    top: Math.min(corner.rowIndex, opposite.rowIndex),
    left: Math.min(corner.columnIndex, opposite.columnIndex),
    bottom: Math.max(corner.rowIndex, opposite.rowIndex),
    right: Math.max(corner.columnIndex, opposite.columnIndex),
  };
}

export function getRangeSize({ top, left, bottom, right }: GridRange): GridSize {
  return {
    rowCount: Math.max(0, bottom - top + 1),
    columnCount: Math.max(0, right - left + 1),
  };
}

export function countCells(range: GridRange): number {
  const { rowCount, columnCount } = getRangeSize(range);
  return rowCount * columnCount;
}

/** The part of `range` inside `size`. It has no cells if `range` lies outside. */
export function clipRange(range: GridRange, size: GridSize): GridRange {
  return {
    ...range,
    bottom: Math.min(range.bottom, size.rowCount - 1),
    right: Math.min(range.right, size.columnCount - 1),
  };
}

export function containsPosition(range: GridRange, position: GridPosition): boolean {
  const { rowIndex, columnIndex } = position;
  return (
    rowIndex >= range.top &&
    rowIndex <= range.bottom &&
    columnIndex >= range.left &&
    columnIndex <= range.right
  );
}

export function isSamePosition(left: GridPosition, right: GridPosition): boolean {
  return left.rowIndex === right.rowIndex && left.columnIndex === right.columnIndex;
}

/** The integers from `first` to `last`, inclusive. */
export function listIndexes(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, offset) => first + offset);
}

/** In row-major order. */
export function listPositions(range: GridRange): GridPosition[] {
  const columnIndexes = listIndexes(range.left, range.right);
  return listIndexes(range.top, range.bottom).flatMap((rowIndex) =>
    columnIndexes.map((columnIndex) => ({ rowIndex, columnIndex })),
  );
}

export function formatCellLabel({ rowIndex, columnIndex }: GridPosition): string {
  return `${formatColumnLabel(columnIndex)}${rowIndex + 1}`;
}

/** "B2" for one cell and "B2:C5" for several. */
export function formatRangeLabel(range: GridRange): string {
  const start = formatCellLabel({ rowIndex: range.top, columnIndex: range.left });
  const end = formatCellLabel({ rowIndex: range.bottom, columnIndex: range.right });
  return start === end ? start : `${start}:${end}`;
}

/** The result has no cells if the ranges do not overlap. */
export function intersectRanges(first: GridRange, second: GridRange): GridRange {
  return {
    top: Math.max(first.top, second.top),
    left: Math.max(first.left, second.left),
    bottom: Math.min(first.bottom, second.bottom),
    right: Math.min(first.right, second.right),
  };
}
