import type { CellFormat } from '../../fields';
import {
  countCells,
  getRangeSize,
  listIndexes,
  type GridPosition,
  type GridRange,
  type GridSize,
} from '../range';
import { isFormula, serializeLiteral } from '../rawInput';
import { shiftFormula } from '../references';
import {
  CLEARED_FORMAT,
  MAX_EDITED_CELL_COUNT,
  planRangeEdit,
  type EditPlan,
  type EditTarget,
} from './cellEdits';

type CopiedCell = { input: string; format: CellFormat };

/** Cells in A1 terms, and the position that their relative references start from. */
export type CopiedBlock = { origin: GridPosition; rows: CopiedCell[][] };

function readCell({ model, sheetId }: EditTarget, position: GridPosition): CopiedCell {
  const format = { ...CLEARED_FORMAT, ...model.getContent(sheetId, position).format };
  return { input: model.getInput(sheetId, position), format };
}

/**
 * A cell that is sorted or cut. The imported value of a formula that cannot be calculated belongs
 * to its address, so such a cell moves as that value, with the formula added to its note.
 */
export function readMovedCell(
  target: EditTarget,
  position: GridPosition,
): CopiedCell & { note: string } {
  const { importedValue, note } = target.model.getContent(target.sheetId, position);
  const { input, format } = readCell(target, position);
  if (importedValue === undefined) return { input, format, note };
  return { input: serializeLiteral(importedValue), format, note: `${note}\n${input}`.trim() };
}

export function readBlock(target: EditTarget, range: GridRange): CopiedBlock {
  const columnIndexes = listIndexes(range.left, range.right);
  const rows = listIndexes(range.top, range.bottom).map((rowIndex) =>
    columnIndexes.map((columnIndex) => readCell(target, { rowIndex, columnIndex })),
  );
  return { origin: { rowIndex: range.top, columnIndex: range.left }, rows };
}

function shiftCell(cell: CopiedCell, rowOffset: number, columnOffset: number): CopiedCell {
  if (!isFormula(cell.input)) return cell;
  return { ...cell, input: shiftFormula(cell.input, rowOffset, columnOffset) };
}

/** As many whole copies of a block of `size` as fit in `selection`, and at least one. */
export function getPasteRange(selection: GridRange, size: GridSize): GridRange {
  const { rowCount, columnCount } = getRangeSize(selection);
  const countLines = (selected: number, copied: number): number =>
    Math.max(1, Math.floor(selected / copied)) * copied;
  return {
    ...selection,
    bottom: selection.top + countLines(rowCount, size.rowCount) - 1,
    right: selection.left + countLines(columnCount, size.columnCount) - 1,
  };
}

/** Repeats `block` over `range`, adjusting relative references. */
export function planBlockPaste(target: EditTarget, range: GridRange, block: CopiedBlock): EditPlan {
  const { origin, rows } = block;
  return planRangeEdit(target, range, ({ rowIndex, columnIndex }) => {
    const rowOffset = (rowIndex - range.top) % rows.length;
    const row = rows[rowOffset] ?? [];
    const columnOffset = (columnIndex - range.left) % row.length;
    const cell = row[columnOffset];
    if (!cell) return {};
    return shiftCell(
      cell,
      rowIndex - origin.rowIndex - rowOffset,
      columnIndex - origin.columnIndex - columnOffset,
    );
  });
}

/** Copies the first line of `range` over the rest, or the line before it into a single line. */
export function planFill(
  target: EditTarget,
  range: GridRange,
  direction: 'down' | 'right',
): EditPlan {
  if (countCells(range) > MAX_EDITED_CELL_COUNT) return { problem: 'tooManyCells' };
  const [start, end] =
    direction === 'down' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const sourceIndex = range[start] === range[end] ? range[start] - 1 : range[start];
  if (sourceIndex < 0) return { operations: [] };
  const source = readBlock(target, { ...range, [start]: sourceIndex, [end]: sourceIndex });
  return planBlockPaste(target, { ...range, [start]: sourceIndex + 1 }, source);
}
