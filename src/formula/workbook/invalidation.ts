import type { Area } from '../types';
import { enqueueCell } from './cellQueue';
import { listNodeLists } from './dependencies';
import { getColumn, type Column, type FormulaCell, type RangeNode, type Spill } from './model';

/** The state of one pass that marks the dependents of changed cells as dirty. */
export type Invalidation = {
  /** Newly dirty formulas whose dependents have not been visited. */
  queue: FormulaCell[];
  /** Ranges are tested against all of a column's changes at once, not against each. */
  changedRows: Map<Column, number[]>;
};

export function createInvalidation(): Invalidation {
  return { queue: [], changedRows: new Map() };
}

export function markDirty(invalidation: Invalidation, cell: FormulaCell): void {
  if (cell.state !== 'clean' && cell.state !== 'circular') return;
  cell.state = 'dirty';
  cell.column.values[cell.rowIndex] = undefined;
  invalidation.queue.push(cell);
}

export function markChanged(invalidation: Invalidation, column: Column, rowIndex: number): void {
  const dependents = column.dependents[rowIndex];
  if (Array.isArray(dependents)) {
    let keptCount = 0;
    for (let index = 0; index < dependents.length; index++) {
      const dependent = dependents[index]!;
      if (dependent.state === 'removed') continue;
      dependents[keptCount++] = dependent;
      markDirty(invalidation, dependent);
    }
    if (keptCount < dependents.length) dependents.length = keptCount;
  } else if (dependents) markDirty(invalidation, dependents);

  if (column.rangeNodes.length || column.sheet.wideRangeNodes.length || column.prefixSummaries) {
    const rowIndexes = invalidation.changedRows.get(column);
    if (rowIndexes) rowIndexes.push(rowIndex);
    else invalidation.changedRows.set(column, [rowIndex]);
  }
}

/** Visits every cell of the spill's area except its anchor. */
export function visitSpillCells(
  { anchor, area }: Spill,
  visit: (column: Column, rowIndex: number) => void,
): void {
  for (let columnIndex = area.left; columnIndex <= area.right; columnIndex++) {
    const column = getColumn(anchor.column.sheet, columnIndex);
    const top = columnIndex === area.left ? area.top + 1 : area.top;
    for (let rowIndex = top; rowIndex <= area.bottom; rowIndex++) visit(column, rowIndex);
  }
}

export function removeSpill(invalidation: Invalidation, anchor: FormulaCell): void {
  const { sheet } = anchor.column;
  const spill = sheet.workbook.spillsByAnchor.get(anchor);
  if (!spill) return;
  sheet.workbook.spillsByAnchor.delete(anchor);
  sheet.blockedSpills.delete(spill);
  if (spill.state !== 'written') return;
  visitSpillCells(spill, (column, rowIndex) => {
    column.spillsByRow?.delete(rowIndex);
    column.values[rowIndex] = null;
    markChanged(invalidation, column, rowIndex);
  });
  for (const blocked of sheet.blockedSpills) {
    if (blocked.blocker === spill) markDirty(invalidation, blocked.anchor);
  }
}

export function markRangeChanged(
  invalidation: Invalidation,
  node: RangeNode,
  columnIndex: number,
): void {
  node.reference.clearCache(columnIndex);
  for (const dependent of node.dependents) {
    if (dependent.state === 'removed') node.dependents.delete(dependent);
    else markDirty(invalidation, dependent);
  }
}

function removeRangeNode(node: RangeNode): void {
  const { sheet } = node.reference;
  sheet.rangeNodesByKey.delete(node.key);
  for (const nodes of listNodeLists(sheet, node.reference)) nodes.splice(nodes.indexOf(node), 1);
}

function containsAnyRow({ top, bottom }: Area, sortedRowIndexes: Int32Array): boolean {
  let low = 0;
  let high = sortedRowIndexes.length - 1;
  if (sortedRowIndexes[low]! >= top) return sortedRowIndexes[low]! <= bottom;
  if (sortedRowIndexes[high]! <= bottom) return sortedRowIndexes[high]! >= top;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedRowIndexes[middle]! < top) low = middle + 1;
    else high = middle;
  }
  return sortedRowIndexes[low]! <= bottom;
}

function markRangesChanged(invalidation: Invalidation, column: Column, rowIndexes: number[]): void {
  const sortedRowIndexes = new Int32Array(rowIndexes).sort();
  const firstRowIndex = sortedRowIndexes[0]!;
  const lastRowIndex = sortedRowIndexes[rowIndexes.length - 1]!;
  column.prefixSummaries?.forEach((summaries, top) => {
    if (lastRowIndex < top) return;
    summaries.length = Math.min(summaries.length, Math.max(0, firstRowIndex - top));
  });
  const unusedNodes: RangeNode[] = [];
  for (const nodes of [column.rangeNodes, column.sheet.wideRangeNodes]) {
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index]!;
      const { reference } = node;
      if (reference.bottom < firstRowIndex || reference.top > lastRowIndex) continue;
      if (reference.left > column.index || reference.right < column.index) continue;
      if (!containsAnyRow(reference, sortedRowIndexes)) continue;
      markRangeChanged(invalidation, node, column.index);
      if (node.dependents.size === 0) unusedNodes.push(node);
    }
  }
  unusedNodes.forEach(removeRangeNode);
}

/** Marks every transitive dependent of the recorded changes as dirty. */
export function propagateChanges(invalidation: Invalidation): void {
  const { queue, changedRows } = invalidation;
  do {
    for (let index = 0; index < queue.length; index++) {
      const cell = queue[index]!;
      markChanged(invalidation, cell.column, cell.rowIndex);
      if (cell.program.canSpill) {
        removeSpill(invalidation, cell);
        enqueueCell(cell.column.sheet.workbook.spillQueue, cell);
      }
    }
    queue.length = 0;
    changedRows.forEach((rowIndexes, column) =>
      markRangesChanged(invalidation, column, rowIndexes),
    );
    changedRows.clear();
  } while (queue.length > 0);
}
