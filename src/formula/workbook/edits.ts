import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import type { CellInput } from '../types';
import { enqueueCell } from './cellQueue';
import { getFormulaText, parseConstant } from './inputs';
import {
  markChanged,
  markDirty,
  markRangeChanged,
  propagateChanges,
  removeSpill,
  type Invalidation,
} from './invalidation';
import type { Column, WorkbookState } from './model';

function growArrayExtent(
  invalidation: Invalidation,
  workbook: WorkbookState,
  rowCount: number,
  columnCount: number,
): void {
  if (rowCount <= workbook.arrayRowCount && columnCount <= workbook.arrayColumnCount) return;
  workbook.arrayRowCount = Math.max(workbook.arrayRowCount, rowCount);
  workbook.arrayColumnCount = Math.max(workbook.arrayColumnCount, columnCount);
  for (const sheet of workbook.sheets) {
    sheet.blockedSpills.forEach(({ anchor }) => markDirty(invalidation, anchor));
    for (const node of sheet.rangeNodesByKey.values()) {
      const { left, bottom, right } = node.reference;
      if (bottom === LAST_ROW_INDEX || right === LAST_COLUMN_INDEX) {
        markRangeChanged(invalidation, node, left);
      }
    }
  }
}

function retryBlockedSpills(invalidation: Invalidation, column: Column, rowIndex: number): void {
  for (const { anchor, area } of column.sheet.blockedSpills) {
    const isInRows = rowIndex >= area.top && rowIndex <= area.bottom;
    if (isInRows && column.index >= area.left && column.index <= area.right)
      markDirty(invalidation, anchor);
  }
}

/** Stores `input` and records the change in `invalidation`, which the caller propagates. */
export function applyEdit(
  invalidation: Invalidation,
  column: Column,
  rowIndex: number,
  input: CellInput,
): void {
  const { sheet, index: columnIndex } = column;
  const { workbook } = sheet;
  const coveringSpill = column.spills?.[rowIndex];
  if (coveringSpill) {
    markDirty(invalidation, coveringSpill.anchor);
    propagateChanges(invalidation);
  }
  const previous = column.formulas[rowIndex];
  if (previous) {
    previous.state = 'removed';
    column.formulas[rowIndex] = undefined;
    workbook.volatileCells.delete(previous);
    removeSpill(invalidation, previous);
  }
  (column.edits ??= new Map()).set(rowIndex, input);
  const isConstant = input !== null && input !== '' && getFormulaText(input) === undefined;
  column.values[rowIndex] = isConstant ? parseConstant(input) : undefined;
  column.blankRun = undefined;
  sheet.usedRowCount = Math.max(sheet.usedRowCount, rowIndex + 1);
  sheet.usedColumnCount = Math.max(sheet.usedColumnCount, columnIndex + 1);
  growArrayExtent(invalidation, workbook, rowIndex + 1, columnIndex + 1);
  markChanged(invalidation, column, rowIndex);
  if (sheet.blockedSpills.size > 0) retryBlockedSpills(invalidation, column, rowIndex);
  // A new formula may spill, and a cleared cell may unblock a formula that is still unread.
  if (!isConstant) enqueueCell(workbook.spillQueue, { column, rowIndex });
}
