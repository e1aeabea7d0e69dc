import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import { ERRORS, type ErrorValue } from '../values/errors';
import type { Matrix } from '../values/matrix';
import { getInput } from './inputs';
import {
  createInvalidation,
  markChanged,
  markDirty,
  propagate,
  visitSpillCells,
} from './invalidation';
import { readCell, type FormulaCell, type Spill } from './model';

/**
 * Records the array result of `anchor`. It is written later, when no formula is being calculated,
 * because writing it makes the readers of its cells dirty.
 */
export function queueSpill(anchor: FormulaCell, matrix: Matrix): void {
  const { rowIndex: top, column } = anchor;
  const bottom = top + matrix.rowCount - 1;
  const right = column.index + matrix.columnCount - 1;
  const area = { top, left: column.index, bottom, right };
  const spill: Spill = { anchor, matrix, area, state: 'pending' };
  column.sheet.workbook.spillsByAnchor.set(anchor, spill);
  column.sheet.workbook.pendingSpills.push(spill);
}

function blockSpill(spill: Spill, error: ErrorValue): void {
  const { column, rowIndex } = spill.anchor;
  spill.state = 'blocked';
  column.sheet.blockedSpills.add(spill);
  column.values[rowIndex] = error;
  const invalidation = createInvalidation();
  markChanged(invalidation, column, rowIndex);
  propagate(invalidation);
}

/** Returns the spills that must make way, or undefined if `spill` is blocked. The higher one wins. */
function findDisplacedSpills(spill: Spill): Set<Spill> | undefined {
  const { area } = spill;
  if (area.bottom > LAST_ROW_INDEX || area.right > LAST_COLUMN_INDEX) return undefined;
  const overlapping = new Set<Spill>();
  let isBlocked = false;
  visitSpillCells(spill, (column, rowIndex) => {
    isBlocked ||= getInput(column, rowIndex) !== null;
    if (isBlocked) return;
    // Reading the blank cell queues any other formula that could spill into it.
    readCell(column, rowIndex);
    const other = column.spillsByRow?.get(rowIndex);
    if (!other) return;
    overlapping.add(other);
    isBlocked = other.area.top < area.top;
  });
  return isBlocked ? undefined : overlapping;
}

/** The anchor was made dirty by its own spill. Its cells stay blank until a precedent changes. */
function markSpillCircular(spill: Spill): void {
  const { anchor } = spill;
  const { sheet } = anchor.column;
  anchor.state = 'circular';
  spill.state = 'blocked';
  sheet.workbook.spillsByAnchor.set(anchor, spill);
  sheet.blockedSpills.add(spill);
}

export function writeSpill(spill: Spill): void {
  const { anchor, area, matrix } = spill;
  const { sheet } = anchor.column;
  if (sheet.workbook.spillsByAnchor.get(anchor) !== spill) return;
  const displacedSpills = findDisplacedSpills(spill);
  if (!displacedSpills) return blockSpill(spill, ERRORS.spill);

  const invalidation = createInvalidation();
  displacedSpills.forEach((other) => markDirty(invalidation, other.anchor));
  visitSpillCells(spill, (column, rowIndex) => markChanged(invalidation, column, rowIndex));
  propagate(invalidation);
  if (anchor.state === 'dirty') return markSpillCircular(spill);

  spill.state = 'written';
  sheet.usedRowCount = Math.max(sheet.usedRowCount, area.bottom + 1);
  sheet.usedColumnCount = Math.max(sheet.usedColumnCount, area.right + 1);
  visitSpillCells(spill, (column, rowIndex) => {
    (column.spillsByRow ??= new Map()).set(rowIndex, spill);
    column.values[rowIndex] = matrix.getValue(rowIndex - area.top, column.index - area.left) ?? 0;
  });
}
