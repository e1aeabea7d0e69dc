import type { Area } from '../types';
import { findPartitionPoint } from '../values/bisection';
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

function markDependentsDirty(invalidation: Invalidation, dependents: FormulaCell[]): void {
  let keptCount = 0;
  for (let index = 0; index < dependents.length; index++) {
    const dependent = dependents[index]!;
    if (dependent.state === 'removed') continue;
    dependents[keptCount++] = dependent;
    markDirty(invalidation, dependent);
  }
  if (keptCount < dependents.length) dependents.length = keptCount;
}

/** Records that the rows `top` to `bottom` of `column` have changed. */
export function markChanged(
  invalidation: Invalidation,
  column: Column,
  top: number,
  bottom = top,
): void {
  const lastReadRowIndex = Math.min(bottom, column.dependents.length - 1);
  for (let rowIndex = top; rowIndex <= lastReadRowIndex; rowIndex++) {
    const dependents = column.dependents[rowIndex];
    if (!dependents) continue;
    if (Array.isArray(dependents)) markDependentsDirty(invalidation, dependents);
    else markDirty(invalidation, dependents);
  }

  if (column.rangeNodes.length || column.sheet.wideRangeNodes.length || column.prefixSummaries) {
    let rowIndexes = invalidation.changedRows.get(column);
    if (!rowIndexes) invalidation.changedRows.set(column, (rowIndexes = []));
    for (let rowIndex = top; rowIndex <= bottom; rowIndex++) rowIndexes.push(rowIndex);
  }
}

/** Visits the rows `top` to `bottom` of each column of the spill's area, without its anchor. */
export function visitSpillColumns(
  { anchor, area }: Spill,
  visit: (column: Column, top: number, bottom: number) => void,
): void {
  for (let columnIndex = area.left; columnIndex <= area.right; columnIndex++) {
    const top = columnIndex === area.left ? area.top + 1 : area.top;
    if (top <= area.bottom) visit(getColumn(anchor.column.sheet, columnIndex), top, area.bottom);
  }
}

export function removeSpill(invalidation: Invalidation, anchor: FormulaCell): void {
  const { sheet } = anchor.column;
  const spill = sheet.workbook.spillsByAnchor.get(anchor);
  if (!spill) return;
  sheet.workbook.spillsByAnchor.delete(anchor);
  sheet.blockedSpills.delete(spill);
  if (spill.state !== 'written') return;
  visitSpillColumns(spill, (column, top, bottom) => {
    column.spills?.fill(undefined, top, bottom + 1);
    column.values.fill(null, top, bottom + 1);
    markChanged(invalidation, column, top, bottom);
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
  const lastIndex = sortedRowIndexes.length - 1;
  if (sortedRowIndexes[0]! >= top) return sortedRowIndexes[0]! <= bottom;
  if (sortedRowIndexes[lastIndex]! <= bottom) return sortedRowIndexes[lastIndex]! >= top;
  const firstIndex = findPartitionPoint(0, lastIndex, (index) => sortedRowIndexes[index]! < top);
  return sortedRowIndexes[firstIndex]! <= bottom;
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
