import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import { ERRORS } from '../values/errors';
import type { Matrix } from '../values/matrix';
import type { Scalar } from '../values/types';
import { enqueueCell } from './cellQueue';
import { findLastInputRow } from './inputs';
import {
  createInvalidation,
  markChanged,
  markDirty,
  propagateChanges,
  visitSpillColumns,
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

/** Marks the unstable anchors as dirty, since an edit may have broken their cycle. */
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
  visitSpillColumns(spill, (column, top) => {
    isBlank &&= findLastInputRow(column, top, bottom) < 0;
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

/** Another anchor is above or to the left, so its array enters through the top or the left edge. */
function findOverlappingSpills(spill: Spill): Spill[] {
  const overlapping = new Set<Spill>();
  visitSpillColumns(spill, (column, top, bottom) => {
    const edgeBottom = column.index === spill.area.left ? bottom : top;
    for (let rowIndex = top; rowIndex <= edgeBottom; rowIndex++) {
      // Reading the blank cell queues any other formula that could spill into it.
      readCell(column, rowIndex);
      const other = column.spills?.[rowIndex];
      if (other) overlapping.add(other);
    }
  });
  return [...overlapping];
}

function storeSpillValues(spill: Spill, { columnCount, values }: Matrix): void {
  const { area } = spill;
  visitSpillColumns(spill, (column, top, bottom) => {
    const spills = (column.spills ??= []);
    const columnValues = column.values;
    let index = (top - area.top) * columnCount + column.index - area.left;
    for (let rowIndex = top; rowIndex <= bottom; rowIndex++, index += columnCount) {
      spills[rowIndex] = spill;
      columnValues[rowIndex] = values[index] ?? 0;
    }
  });
}

/** Writes `matrix`, the pending array of `spill`. Of two overlapping arrays, the leftmost spills. */
export function writeSpill(spill: Spill, matrix: Matrix): void {
  const { anchor, area } = spill;
  const { sheet } = anchor.column;
  const { spillWork } = sheet.workbook;
  const unitCount = Math.max(matrix.values.length, MIN_WORK_PER_WRITE);
  spillWork.set(anchor, (spillWork.get(anchor) ?? 0) + unitCount);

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
  visitSpillColumns(spill, (column, top, bottom) => markChanged(invalidation, column, top, bottom));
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
  storeSpillValues(spill, matrix);
}
