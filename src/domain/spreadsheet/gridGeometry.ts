import { listIndexes, type GridPosition, type GridRange, type GridSize } from './range';

// Content coordinates are points from the top left corner of A1, frozen lines included.

/** Lines that are mounted outside the viewport on each side, so that scrolling shows no gap. */
const OVERSCAN = { rowCount: 4, columnCount: 1 };
/** Lines mount in groups, so that the grid renders once for several of them. */
const GROUP_SIZE = { rowCount: 4, columnCount: 2 };
/** A cell that is scrolled into view stays this far from the far edges, so that its handle shows. */
const REVEAL_MARGIN = 10;
const INITIAL_SIZE: GridSize = { rowCount: 100, columnCount: 26 };

export type Point = { x: number; y: number };
export type Extent = { width: number; height: number };
export type Rectangle = Extent & { left: number; top: number };

export type PaneKind = { isRowFrozen?: boolean; isColumnFrozen?: boolean };

export type GridGeometry = GridSize & {
  /** The system's text size. It enlarges the stored column widths and the row height. */
  scale: number;
  rowHeight: number;
  /** The left edge of each column, and then the right edge of the last. */
  columnOffsets: readonly number[];
  frozenRowCount: number;
  frozenColumnCount: number;
};

export function listColumnOffsets(
  columnCount: number,
  getWidth: (columnIndex: number) => number,
): number[] {
  const offsets = [0];
  for (const index of listIndexes(0, columnCount - 1)) {
    offsets.push((offsets[index] ?? 0) + getWidth(index));
  }
  return offsets;
}

/** The scrollable size: whole steps of the initial size, reaching well past `reachedSize`. */
export function growSize(reachedSize: GridSize, limit: GridSize): GridSize {
  const growCount = (name: keyof GridSize): number =>
    Math.min(
      limit[name],
      Math.ceil(reachedSize[name] / INITIAL_SIZE[name] + 0.25) * INITIAL_SIZE[name],
    );
  return { rowCount: growCount('rowCount'), columnCount: growCount('columnCount') };
}

export function getColumnOffset({ columnOffsets }: GridGeometry, columnIndex: number): number {
  return columnOffsets[Math.min(columnIndex, columnOffsets.length - 1)] ?? 0;
}

export function getRectangle(geometry: GridGeometry, range: GridRange): Rectangle {
  const left = getColumnOffset(geometry, range.left);
  return {
    left,
    top: range.top * geometry.rowHeight,
    width: getColumnOffset(geometry, range.right + 1) - left,
    height: (range.bottom - range.top + 1) * geometry.rowHeight,
  };
}

export function getFrozenExtent(geometry: GridGeometry): Extent {
  return {
    width: getColumnOffset(geometry, geometry.frozenColumnCount),
    height: geometry.frozenRowCount * geometry.rowHeight,
  };
}

/** The cell at `point`, or the nearest one. */
export function findPosition(geometry: GridGeometry, { x, y }: Point): GridPosition {
  const nextIndex = geometry.columnOffsets.findIndex((offset) => offset > x);
  const columnIndex = nextIndex < 0 ? geometry.columnCount : nextIndex - 1;
  return {
    rowIndex: Math.max(0, Math.min(Math.floor(y / geometry.rowHeight), geometry.rowCount - 1)),
    columnIndex: Math.max(0, Math.min(columnIndex, geometry.columnCount - 1)),
  };
}

/** The first cell that is visible beside the frozen lines at scroll offset `scroll`. */
export function findFirstVisible(geometry: GridGeometry, scroll: Point): GridPosition {
  const frozen = getFrozenExtent(geometry);
  return findPosition(geometry, { x: scroll.x + frozen.width, y: scroll.y + frozen.height });
}

/** The first visible cell, moved to the start of its group of lines. */
export function findMountOrigin(geometry: GridGeometry, scroll: Point): GridPosition {
  const { rowIndex, columnIndex } = findFirstVisible(geometry, scroll);
  return {
    rowIndex: rowIndex - (rowIndex % GROUP_SIZE.rowCount),
    columnIndex: columnIndex - (columnIndex % GROUP_SIZE.columnCount),
  };
}

/** The scrolling cells to mount. Their number depends on `viewport`, not on the sheet. */
export function getMountedRange(
  geometry: GridGeometry,
  origin: GridPosition,
  viewport: Extent,
): GridRange {
  const frozen = getFrozenExtent(geometry);
  const lastVisible = findPosition(geometry, {
    x:
      getColumnOffset(geometry, origin.columnIndex + GROUP_SIZE.columnCount) +
      viewport.width -
      frozen.width,
    y:
      (origin.rowIndex + GROUP_SIZE.rowCount) * geometry.rowHeight +
      viewport.height -
      frozen.height,
  });
  return {
    top: Math.max(geometry.frozenRowCount, origin.rowIndex - OVERSCAN.rowCount),
    left: Math.max(geometry.frozenColumnCount, origin.columnIndex - OVERSCAN.columnCount),
    bottom: Math.min(geometry.rowCount - 1, lastVisible.rowIndex + OVERSCAN.rowCount),
    right: Math.min(geometry.columnCount - 1, lastVisible.columnIndex + OVERSCAN.columnCount),
  };
}

/** The frozen or scrolling rows by the frozen or scrolling columns, and the mounted part of them. */
export function getPaneRanges(
  { frozenRowCount, frozenColumnCount, rowCount, columnCount }: GridGeometry,
  mountedRange: GridRange,
  { isRowFrozen = false, isColumnFrozen = false }: PaneKind,
): { range: GridRange; mountedRange: GridRange } {
  const scrollingRange = {
    top: frozenRowCount,
    left: frozenColumnCount,
    bottom: rowCount - 1,
    right: columnCount - 1,
  };
  const frozenLines = {
    ...(isRowFrozen && { top: 0, bottom: frozenRowCount - 1 }),
    ...(isColumnFrozen && { left: 0, right: frozenColumnCount - 1 }),
  };
  return {
    range: { ...scrollingRange, ...frozenLines },
    mountedRange: { ...mountedRange, ...frozenLines },
  };
}

/** On one axis. `start` and `end` are the offsets that put the cell at the near and the far edge. */
function getRevealingOffset(offset: number, start: number, end: number): number {
  return Math.min(start, offset < end ? end + REVEAL_MARGIN : offset);
}

/** The scroll offset nearest to `scroll` at which the cell at `position` is wholly visible. */
export function getRevealingScroll(
  geometry: GridGeometry,
  position: GridPosition,
  scroll: Point,
  viewport: Extent,
): Point {
  const { rowIndex: top, columnIndex: left } = position;
  const cell = getRectangle(geometry, { top, left, bottom: top, right: left });
  const frozen = getFrozenExtent(geometry);
  const x = getRevealingOffset(
    scroll.x,
    cell.left - frozen.width,
    cell.left + cell.width - viewport.width,
  );
  const y = getRevealingOffset(
    scroll.y,
    cell.top - frozen.height,
    cell.top + cell.height - viewport.height,
  );
  return {
    x: left < geometry.frozenColumnCount ? scroll.x : x,
    y: top < geometry.frozenRowCount ? scroll.y : y,
  };
}
