import type { CellValue } from '../../../formula';
import {
  containsPosition,
  countCells,
  listIndexes,
  listPositions,
  type GridPosition,
  type GridRange,
} from '../range';
import { isFormula } from '../rawInput';
import {
  formatReference,
  listReferences,
  replaceReferences,
  shiftReference,
  type Reference,
} from '../references';
import type { CalculatedCell } from '../workbookModel';
import {
  combinePlans,
  getTargetSheet,
  MAX_EDITED_CELL_COUNT,
  planRangeEdit,
  type EditPlan,
  type EditTarget,
} from './cellEdits';
import { planCommentMoves } from './commentMoves';
import { readMovedCell } from './copying';

export type SortDirection = 'ascending' | 'descending';

/** Excel's order of value types; errors come last. */
const TYPE_ORDER = ['number', 'string', 'boolean', 'object'];

function listRowPositions(range: GridRange, rowIndex: number): GridPosition[] {
  return listPositions({ ...range, top: rowIndex, bottom: rowIndex });
}

function isHeaderRow(target: EditTarget, table: GridRange): boolean {
  const { model, sheetId } = target;
  if (table.top === 0 && getTargetSheet(target).entity.isFirstRowFrozen) return true;
  const readRow = (rowIndex: number): CalculatedCell[] =>
    listRowPositions(table, rowIndex).map((position) => model.getCell(sheetId, position));
  const firstRow = readRow(table.top);
  const secondRow = readRow(table.top + 1);
  const hasNumber = (cells: CalculatedCell[]): boolean =>
    cells.some(({ value }) => typeof value === 'number');
  const isBold = (cells: CalculatedCell[]): boolean =>
    cells.every(({ value, format }) => value === null || format.bold);
  // A bold header can hold numbers, such as years.
  if (isBold(firstRow) && !isBold(secondRow)) return true;
  if (hasNumber(firstRow)) return false;
  return (
    hasNumber(secondRow) ||
    secondRow.some(({ format }, offset) => firstRow[offset]?.format.bold && !format.bold)
  );
}

function listRowReferences(
  { model, sheetId }: EditTarget,
  table: GridRange,
  rowIndex: number,
): Reference[] {
  return listRowPositions(table, rowIndex)
    .map((position) => model.getInput(sheetId, position))
    .filter(isFormula)
    .flatMap(listReferences)
    .map(({ reference }) => reference);
}

/** Whether the last row has a range that ends in the row above, and that was not filled down. */
function hasTotalRow(target: EditTarget, table: GridRange): boolean {
  const previousReferences = listRowReferences(target, table, table.bottom - 1).map(
    formatReference,
  );
  // Row ids are one-based, so the index of the last row is the id of the row above it.
  return listRowReferences(target, table, table.bottom).some(
    (reference) =>
      reference.sheet === null &&
      reference.rows[1]?.id === String(table.bottom) &&
      !previousReferences.includes(formatReference(reference)),
  );
}

/** The block of filled rows and columns around `position`, without its header and total rows. */
export function findTableBody(target: EditTarget, position: GridPosition): GridRange {
  const { model, sheetId } = target;
  const { rowIndex, columnIndex } = position;
  const hasInput = (range: GridRange): boolean =>
    range.top >= 0 &&
    range.left >= 0 &&
    listPositions(range).some((cell) => model.getContent(sheetId, cell).raw !== '');

  const table = { top: rowIndex, left: columnIndex, bottom: rowIndex, right: columnIndex };
  for (let cellCount = 0; cellCount !== countCells(table);) {
    cellCount = countCells(table);
    while (hasInput({ ...table, top: table.top - 1, bottom: table.top - 1 })) table.top -= 1;
    while (hasInput({ ...table, top: table.bottom + 1, bottom: table.bottom + 1 }))
      table.bottom += 1;
    while (hasInput({ ...table, left: table.left - 1, right: table.left - 1 })) table.left -= 1;
    while (hasInput({ ...table, left: table.right + 1, right: table.right + 1 })) table.right += 1;
  }
  if (table.top < table.bottom && isHeaderRow(target, table)) table.top += 1;
  if (table.top < table.bottom && hasTotalRow(target, table)) table.bottom -= 1;
  return table;
}

function createComparator(
  direction: SortDirection,
  locale: string,
): (left: CellValue, right: CellValue) => number {
  const collator = new Intl.Collator(locale, { numeric: true });
  const sign = direction === 'ascending' ? 1 : -1;
  return (left, right) => {
    // Empty cells come last in both directions.
    if (left === null || right === null) return Number(left === null) - Number(right === null);
    const typeDifference = TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
    if (typeDifference !== 0 || typeof left === 'object') return sign * typeDifference;
    if (typeof left === 'string') return sign * collator.compare(left, String(right));
    return sign * (Number(left) - Number(right));
  };
}

/** References to other sheets stay as they are, because the sort moves no cell there. */
function shiftSortedInput(
  { model, sheetId }: EditTarget,
  input: string,
  rowOffset: number,
): string {
  if (!isFormula(input)) return input;
  return replaceReferences(input, (reference) => {
    const isOwnSheet =
      reference.sheet === null ||
      model.getLayout().findSheetByName(reference.sheet)?.id === sheetId;
    return isOwnSheet ? shiftReference(reference, rowOffset, 0) : reference;
  });
}

/** Reorders the rows of `range` by the values in `columnIndex`. Formats, notes and comments follow. */
export function planSort(
  target: EditTarget,
  range: GridRange,
  columnIndex: number,
  direction: SortDirection,
): EditPlan {
  if (countCells(range) > MAX_EDITED_CELL_COUNT) return { problem: 'tooManyCells' };
  const { model, sheetId } = target;
  const compareValues = createComparator(direction, model.locale);
  const sortedRows = listIndexes(range.top, range.bottom)
    .map((rowIndex) => ({ rowIndex, value: model.getValue(sheetId, { rowIndex, columnIndex }) }))
    .sort(
      (left, right) => compareValues(left.value, right.value) || left.rowIndex - right.rowIndex,
    );

  const cellPlan = planRangeEdit(target, range, (position) => {
    const rowIndex = sortedRows[position.rowIndex - range.top]?.rowIndex ?? position.rowIndex;
    if (rowIndex === position.rowIndex) return {};
    const cell = readMovedCell(target, { ...position, rowIndex });
    return { ...cell, input: shiftSortedInput(target, cell.input, position.rowIndex - rowIndex) };
  });
  const commentPlan = planCommentMoves(model, (position) => {
    if (position.sheetId !== sheetId || !containsPosition(range, position)) return null;
    const offset = sortedRows.findIndex(({ rowIndex }) => rowIndex === position.rowIndex);
    return { ...position, rowIndex: range.top + offset };
  });
  return combinePlans([cellPlan, commentPlan]);
}
