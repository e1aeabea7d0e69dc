import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import { ERRORS } from '../values/errors';
import type { Matrix } from '../values/matrix';
import { enqueueCell } from './cellQueue';
import { getInput } from './inputs';
import {
  createInvalidation,
  markChanged,
  markDirty,
  propagate,
  visitSpillCells,
  type Invalidation,
} from './invalidation';
import { readCell, type FormulaCell, type Spill, type WorkbookState } from './model';

// Arrays that depend on one another's size can displace each other forever. An anchor is declared
// circular after 100 attempts, or fewer if its array is large.
const MIN_EFFORT = 50_000;
const MAX_EFFORT = 100 * MIN_EFFORT;

export function isSpillUnstable(anchor: FormulaCell): boolean {
  return (anchor.column.sheet.workbook.spillEfforts.get(anchor) ?? 0) >= MAX_EFFORT;
}

/** Gives the unstable anchors another chance, since an edit may have broken their cycle. */
export function resetSpillEfforts(invalidation: Invalidation, workbook: WorkbookState): void {
  if (workbook.spillEfforts.size === 0) return;
  for (const anchor of workbook.spillEfforts.keys()) {
    if (isSpillUnstable(anchor)) markDirty(invalidation, anchor);
  }
  workbook.spillEfforts.clear();
}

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
  enqueueCell(column.sheet.workbook.spillQueue, anchor);
}

function blockSpill(spill: Spill): void {
  const { column, rowIndex } = spill.anchor;
  spill.state = 'blocked';
  column.sheet.blockedSpills.add(spill);
  column.values[rowIndex] = ERRORS.spill;
  const invalidation = createInvalidation();
  markChanged(invalidation, column, rowIndex);
  propagate(invalidation);
}

/** Returns the spills that must make way, or undefined if `spill` is blocked. The leftmost wins. */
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
    isBlocked = other.area.left < area.left;
    if (isBlocked) spill.blocker = other;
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
  const displacedSpills = findDisplacedSpills(spill);
  const { spillEfforts } = sheet.workbook;
  spillEfforts.set(
    anchor,
    (spillEfforts.get(anchor) ?? 0) + Math.max(matrix.values.length, MIN_EFFORT),
  );
  if (!displacedSpills) return blockSpill(spill);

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
