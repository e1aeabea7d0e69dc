import { formatColumnLabel } from '../../sheetAxis';
import {
  createRange,
  formatRangeLabel,
  type GridPosition,
  type GridRange,
  type GridSize,
} from '../range';
import { getSheetSize, type AxisLayout, type SheetLayout } from '../sheetLayout';
import type { WorkbookModel } from '../workbookModel';

export type Selection = {
  kind: 'cells' | 'rows' | 'columns' | 'sheet';
  /** The active cell, which typing edits. */
  anchor: GridPosition;
  /** The corner that moves when the selection is extended. */
  focus: GridPosition;
};

export type Direction = 'up' | 'down' | 'left' | 'right';

const STEPS: Record<Direction, GridPosition> = {
  up: { rowIndex: -1, columnIndex: 0 },
  down: { rowIndex: 1, columnIndex: 0 },
  left: { rowIndex: 0, columnIndex: -1 },
  right: { rowIndex: 0, columnIndex: 1 },
};

export function selectCell({ rowIndex, columnIndex }: GridPosition): Selection {
  const position = { rowIndex, columnIndex };
  return { kind: 'cells', anchor: position, focus: position };
}

export function selectRange({ top, left, bottom, right }: GridRange): Selection {
  return {
    kind: 'cells',
    anchor: { rowIndex: top, columnIndex: left },
    focus: { rowIndex: bottom, columnIndex: right },
  };
}

export function getSelectedRange({ kind, anchor, focus }: Selection, size: GridSize): GridRange {
  const range = createRange(anchor, focus);
  const allRows =
    kind === 'columns' || kind === 'sheet' ? { top: 0, bottom: size.rowCount - 1 } : {};
  const allColumns =
    kind === 'rows' || kind === 'sheet' ? { left: 0, right: size.columnCount - 1 } : {};
  return { ...range, ...allRows, ...allColumns };
}

/** A1 notation: "B2", "B2:C5", "2:5" or "B:C". */
export function formatSelection(selection: Selection, size: GridSize): string {
  const range = getSelectedRange(selection, size);
  if (selection.kind === 'cells') return formatRangeLabel(range);
  if (selection.kind === 'rows') return `${range.top + 1}:${range.bottom + 1}`;
  return `${formatColumnLabel(range.left)}:${formatColumnLabel(range.right)}`;
}

function isInside({ rowIndex, columnIndex }: GridPosition, size: GridSize): boolean {
  return (
    rowIndex >= 0 && columnIndex >= 0 && rowIndex < size.rowCount && columnIndex < size.columnCount
  );
}

function addStep(position: GridPosition, direction: Direction): GridPosition {
  return {
    rowIndex: position.rowIndex + STEPS[direction].rowIndex,
    columnIndex: position.columnIndex + STEPS[direction].columnIndex,
  };
}

/** The neighbouring cell, or `position` itself at the edge of the sheet. */
export function findNeighbor(
  sheet: SheetLayout,
  position: GridPosition,
  direction: Direction,
): GridPosition {
  const neighbor = addStep(position, direction);
  return isInside(neighbor, getSheetSize(sheet)) ? neighbor : position;
}

/** The last cell of the run of filled cells, the next filled cell, or the edge of the data. */
export function findDataEdge(
  model: WorkbookModel,
  sheetId: string,
  start: GridPosition,
  direction: Direction,
): GridPosition {
  const bounds = model.getBounds(sheetId);
  const size = {
    rowCount: Math.max(bounds.rowCount, start.rowIndex + 1),
    columnCount: Math.max(bounds.columnCount, start.columnIndex + 1),
  };
  const isFilled = (position: GridPosition): boolean =>
    isInside(position, size) && model.getContent(sheetId, position).raw !== '';

  const isInRun = isFilled(start) && isFilled(addStep(start, direction));
  let position = start;
  for (
    let next = addStep(start, direction);
    isInside(next, size);
    next = addStep(next, direction)
  ) {
    if (isFilled(next) !== isInRun) return isInRun ? position : next;
    position = next;
  }
  return position;
}

function rebaseIndex(index: number, previous: AxisLayout, current: AxisLayout): number {
  return Math.min(current.countLinesBefore(previous.getId(index)) ?? index, current.lineCount - 1);
}

/** Keeps `selection` on the same cells after inserts and deletes. A deleted line yields the next. */
export function rebaseSelection(
  selection: Selection,
  previous: SheetLayout,
  current: SheetLayout,
): Selection {
  const rebasePosition = ({ rowIndex, columnIndex }: GridPosition): GridPosition => ({
    rowIndex: rebaseIndex(rowIndex, previous.rows, current.rows),
    columnIndex: rebaseIndex(columnIndex, previous.columns, current.columns),
  });
  const { kind, anchor, focus } = selection;
  return { kind, anchor: rebasePosition(anchor), focus: rebasePosition(focus) };
}
