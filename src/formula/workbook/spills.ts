import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import { ERRORS } from '../values/errors';
import type { Matrix } from '../values/matrix';
import type { Scalar } from '../values/types';
import { enqueueCell } from './cellQueue';
import { getInput } from './inputs';
import {
  createInvalidation,
  markChanged,
  markDirty,
  propagateChanges,
  visitSpillCells,
  type Invalidation,
} from './invalidation';
import { readCell, type FormulaCell, type Spill, type WorkbookState } from './model';

// Arrays that depend on one another's size can displace each other forever. An anchor is declared
// circular after 100 attempts, or fewer if its array is large.
const MIN_WORK_PER_WRITE = 50_000;
const MAX_WORK_PER_ANCHOR = 100 * MIN_WORK_PER_WRITE;

export function isSpillUnstable(anchor: FormulaCell): boolean {
  return (anchor.column.sheet.workbook.spillWork.get(anchor) ?? 0) >= MAX_WORK_PER_ANCHOR;
}

/** Gives the unstable anchors another chance, since an edit may have broken their cycle. */
export function resetSpillWork(invalidation: Invalidation, workbook: WorkbookState): void {
  if (workbook.spillWork.size === 0) return;
  for (const anchor of workbook.spillWork.keys()) {
    if (isSpillUnstable(anchor)) markDirty(invalidation, anchor);
  }
  workbook.spillWork.clear();
}

/** An array may spill up to twice the workbook's extent, which bounds the memory of all spills. */
function isSpillAreaAvailable(spill: Spill): boolean {
  const { arrayRowCount, arrayColumnCount } = spill.anchor.column.sheet.workbook;
  const { bottom, right } = spill.area;
  if (bottom >= 2 * arrayRowCount || bottom > LAST_ROW_INDEX) return false;
  if (right >= 2 * arrayColumnCount || right > LAST_COLUMN_INDEX) return false;
  let isBlank = true;
  visitSpillCells(spill, (column, rowIndex) => {
    isBlank &&= getInput(column, rowIndex) === null;
  });
  return isBlank;
}

function markBlocked(spill: Spill): void {
  const { sheet } = spill.anchor.column;
  spill.state = 'blocked';
  spill.matrix = undefined;
  sheet.workbook.spillsByAnchor.set(spill.anchor, spill);
  sheet.blockedSpills.add(spill);
}

/**
 * Records the array result of `anchor`, and returns the anchor's own value. The array is written
 * later, when no formula is being calculated, because that makes the readers of its cells dirty.
 */
export function queueSpill(anchor: FormulaCell, matrix: Matrix): Scalar {
  const { rowIndex: top, column } = anchor;
  const bottom = top + matrix.rowCount - 1;
  const right = column.index + matrix.columnCount - 1;
  const area = { top, left: column.index, bottom, right };
  const spill: Spill = { anchor, matrix, area, state: 'pending' };
  if (!isSpillAreaAvailable(spill)) {
    markBlocked(spill);
    return ERRORS.spill;
  }
  column.sheet.workbook.spillsByAnchor.set(anchor, spill);
  enqueueCell(column.sheet.workbook.spillQueue, anchor);
  return matrix.getValue(0, 0);
}

function findOverlappingSpills(spill: Spill): Spill[] {
  const overlapping = new Set<Spill>();
  visitSpillCells(spill, (column, rowIndex) => {
    // Reading the blank cell queues any other formula that could spill into it.
    readCell(column, rowIndex);
    const other = column.spillsByRow?.get(rowIndex);
    if (other) overlapping.add(other);
  });
  return [...overlapping];
}

/** Writes `matrix`, the pending array of `spill`. Of two overlapping arrays, the leftmost wins. */
export function writeSpill(spill: Spill, matrix: Matrix): void {
  const { anchor, area } = spill;
  const { sheet } = anchor.column;
  const { spillWork } = sheet.workbook;
  const effort = Math.max(matrix.values.length, MIN_WORK_PER_WRITE);
  spillWork.set(anchor, (spillWork.get(anchor) ?? 0) + effort);

  const invalidation = createInvalidation();
  // An edit between two time slices may have filled a cell since the array was queued.
  const overlapping = isSpillAreaAvailable(spill) ? findOverlappingSpills(spill) : undefined;
  spill.blocker = overlapping?.find((other) => other.area.left < area.left);
  if (!overlapping || spill.blocker) {
    markBlocked(spill);
    anchor.column.values[anchor.rowIndex] = ERRORS.spill;
    markChanged(invalidation, anchor.column, anchor.rowIndex);
    return propagateChanges(invalidation);
  }

  overlapping.forEach((other) => markDirty(invalidation, other.anchor));
  visitSpillCells(spill, (column, rowIndex) => markChanged(invalidation, column, rowIndex));
  propagateChanges(invalidation);
  if (anchor.state === 'dirty') {
    // The array depends on its own cells.
    anchor.state = 'circular';
    return markBlocked(spill);
  }

  spill.state = 'written';
  spill.matrix = undefined;
  sheet.usedRowCount = Math.max(sheet.usedRowCount, area.bottom + 1);
  sheet.usedColumnCount = Math.max(sheet.usedColumnCount, area.right + 1);
  visitSpillCells(spill, (column, rowIndex) => {
    (column.spillsByRow ??= new Map()).set(rowIndex, spill);
    column.values[rowIndex] = matrix.getValue(rowIndex - area.top, column.index - area.left) ?? 0;
  });
}
