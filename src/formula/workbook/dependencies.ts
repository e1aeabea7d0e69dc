import type { Area } from '../types';
import { Reference } from '../values/reference';
import {
  getColumn,
  type Column,
  type FormulaCell,
  type RangeNode,
  type RelativeArea,
  type Sheet,
} from './model';

/** A range up to this size gets an edge from each of its cells, and a larger one a RangeNode. */
const MAX_SMALL_RANGE_SIZE = 16;
const MAX_NARROW_RANGE_WIDTH = 32;
const MAX_EXACT_ARRAY_LENGTH = 8;
const NO_RANGES: readonly Reference[] = [];

export function resolveArea(area: RelativeArea, cell: FormulaCell): Reference {
  const { rowIndex, rowOffsets } = cell;
  const columnIndex = cell.column.index;
  const { topSlot, bottomSlot } = area;
  const topOffset = topSlot === undefined ? area.top : rowOffsets[topSlot]!;
  const bottomOffset = bottomSlot === undefined ? area.bottom : rowOffsets[bottomSlot]!;
  const top = area.isTopRelative ? topOffset + rowIndex : topOffset;
  const bottom = area.isBottomRelative ? bottomOffset + rowIndex : bottomOffset;
  const left = area.isLeftRelative ? area.left + columnIndex : area.left;
  const right = area.isRightRelative ? area.right + columnIndex : area.right;
  return new Reference(
    area.sheet,
    top < bottom ? top : bottom,
    left < right ? left : right,
    top < bottom ? bottom : top,
    left < right ? right : left,
  );
}

function addCellDependent(column: Column, rowIndex: number, cell: FormulaCell): void {
  const dependents = column.dependents[rowIndex];
  if (dependents === undefined) column.dependents[rowIndex] = cell;
  else if (!Array.isArray(dependents)) {
    const isReplaceable = dependents === cell || dependents.state === 'removed';
    column.dependents[rowIndex] = isReplaceable ? cell : [dependents, cell];
  } else if (dependents.length < MAX_EXACT_ARRAY_LENGTH) {
    // push reserves 16 spare elements, which would double the memory of a large sheet.
    column.dependents[rowIndex] = dependents.concat([cell]);
  } else dependents.push(cell);
}

/** Returns the lists that hold the node of `area`. */
export function listNodeLists(sheet: Sheet, { left, right }: Area): RangeNode[][] {
  if (right - left >= MAX_NARROW_RANGE_WIDTH) return [sheet.wideRangeNodes];
  const lists: RangeNode[][] = [];
  for (let index = left; index <= right; index++) lists.push(getColumn(sheet, index).rangeNodes);
  return lists;
}

/**
 * Makes `cell` depend on `reference`, and returns the equal reference that its readers share.
 * A function that builds a reference outside its arguments, such as OFFSET, must call this.
 */
export function trackRange(cell: FormulaCell, reference: Reference): Reference {
  const { sheet, top, left, bottom, right } = reference;
  const key = `${top},${left},${bottom},${right}`;
  let node = sheet.rangeNodesByKey.get(key);
  if (!node) {
    reference.isShared = true;
    node = { key, reference, dependents: new Set() };
    sheet.rangeNodesByKey.set(key, node);
    for (const nodes of listNodeLists(sheet, reference)) nodes.push(node);
  }
  node.dependents.add(cell);
  return node.reference;
}

/** Returns whether `reference`, which `area` resolves to, has a fixed top and a relative bottom. */
function isExpanding(area: RelativeArea, reference: Reference, cell: FormulaCell): boolean {
  if (reference.columnCount > 1 || area.isTopRelative === area.isBottomRelative) return false;
  const absoluteSlot = area.isTopRelative ? area.bottomSlot : area.topSlot;
  return cell.rowOffsets[absoluteSlot!] === reference.top;
}

/** Adds the edges from every reference that is written in the formula of `cell`. */
export function linkPrecedents(cell: FormulaCell): void {
  const { precedents, isVolatile } = cell.program;
  let ranges: (Reference | undefined)[] | undefined;
  for (let index = 0; index < precedents.length; index++) {
    const area = precedents[index]!;
    const reference = resolveArea(area, cell);
    if (reference.rowCount * reference.columnCount > MAX_SMALL_RANGE_SIZE) {
      reference.isExpanding = isExpanding(area, reference, cell);
      ranges ??= new Array(precedents.length);
      ranges[index] = trackRange(cell, reference);
      continue;
    }
    for (let columnIndex = reference.left; columnIndex <= reference.right; columnIndex++) {
      const column = getColumn(area.sheet, columnIndex);
      for (let rowIndex = reference.top; rowIndex <= reference.bottom; rowIndex++) {
        addCellDependent(column, rowIndex, cell);
      }
    }
  }
  cell.ranges = ranges ?? NO_RANGES;
  if (isVolatile) cell.column.sheet.workbook.volatileCells.add(cell);
}
