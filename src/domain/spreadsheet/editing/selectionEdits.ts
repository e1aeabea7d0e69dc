import type { CellFormat } from '../../fields';
import { findNeighbor, getSelectedRange, type Selection } from '../editor/selection';
import { growSize } from '../gridGeometry';
import { changeDecimalCount } from '../numberFormats';
import {
  clipRange,
  countCells,
  formatRangeLabel,
  listIndexes,
  type GridPosition,
  type GridRange,
  type GridSize,
} from '../range';
import { getSheetSize } from '../sheetLayout';
import { estimateCellWidth } from '../valueFitting';
import {
  combinePlans,
  getTargetSheet,
  planRangeEdit,
  type EditPlan,
  type EditTarget,
} from './cellEdits';
import { findTableBody, planSort, type SortDirection } from './sorting';
import { planColumnResize } from './structure';

const FITTED_ROW_COUNT = 200;

export type SelectionTarget = EditTarget & { selection: Selection };

function clipWholeLines(target: SelectionTarget, size: GridSize): GridRange {
  const { selection } = target;
  const range = getSelectedRange(selection, getSheetSize(getTargetSheet(target)));
  const hasAllRows = selection.kind === 'columns' || selection.kind === 'sheet';
  const hasAllColumns = selection.kind === 'rows' || selection.kind === 'sheet';
  return clipRange(range, {
    rowCount: hasAllRows ? Math.max(1, size.rowCount) : Infinity,
    columnCount: hasAllColumns ? Math.max(1, size.columnCount) : Infinity,
  });
}

/** The selected cells, with whole rows and columns ending where the data does. */
export function getDataRange(target: SelectionTarget): GridRange {
  const isBounded = target.selection.kind === 'cells';
  const { model, sheetId } = target;
  return clipWholeLines(target, isBounded ? model.getBounds(sheetId) : model.getUsedSize(sheetId));
}

/** Whole rows and columns are formatted past their data too, for the entries that follow. */
export function planFormat(target: SelectionTarget, format: CellFormat): EditPlan {
  const { model, sheetId, selection } = target;
  const size =
    selection.kind === 'columns'
      ? growSize(model.getUsedSize(sheetId), getSheetSize(getTargetSheet(target)))
      : null;
  const range = size ? clipWholeLines(target, size) : getDataRange(target);
  return planRangeEdit(target, range, () => ({ format }));
}

export function planDecimalChange(target: SelectionTarget, change: number): EditPlan {
  const { value, format } = target.model.getCell(target.sheetId, target.selection.anchor);
  const number = typeof value === 'number' ? value : 0;
  return planFormat(target, {
    numberFormat: changeDecimalCount(format.numberFormat, number, change),
  });
}

export function planClear(target: SelectionTarget): EditPlan {
  const range = clipRange(getDataRange(target), target.model.getBounds(target.sheetId));
  return planRangeEdit(target, range, () => ({ input: '' }));
}

/** Sorts several selected rows, or else the table around the active cell, by its column. */
export function planSelectionSort(target: SelectionTarget, direction: SortDirection): EditPlan {
  const { kind, anchor, focus } = target.selection;
  const hasSeveralRows =
    (kind === 'cells' || kind === 'rows') && anchor.rowIndex !== focus.rowIndex;
  const range = hasSeveralRows
    ? getDataRange(target)
    : findTableBody(target, findSortStart(target));
  return planSort(target, range, anchor.columnIndex, direction);
}

function findSortStart({ model, sheetId, selection }: SelectionTarget): GridPosition {
  const { columnIndex } = selection.anchor;
  if (selection.kind !== 'columns') return selection.anchor;
  const rowIndex = listIndexes(0, model.getBounds(sheetId).rowCount - 1).find(
    (index) => model.getContent(sheetId, { rowIndex: index, columnIndex }).raw !== '',
  );
  return { rowIndex: rowIndex ?? 0, columnIndex };
}

export function planColumnFit(target: SelectionTarget): EditPlan {
  const { model, sheetId } = target;
  const { left, right } = getDataRange(target);
  const rowIndexes = listIndexes(0, FITTED_ROW_COUNT - 1);
  return combinePlans(
    listIndexes(left, right).map((columnIndex) => {
      const widths = rowIndexes.map((rowIndex) =>
        estimateCellWidth(model.getCell(sheetId, { rowIndex, columnIndex }).text),
      );
      return planColumnResize(target, columnIndex, Math.max(...widths));
    }),
  );
}

/** A SUM of the numbers directly above the active cell, or else directly to its left. */
function createAdjacentSum({ model, sheetId, selection }: SelectionTarget): string {
  const { rowIndex, columnIndex } = selection.anchor;
  const isNumber = (position: GridPosition): boolean =>
    typeof model.getValue(sheetId, position) === 'number';
  let top = rowIndex;
  while (top > 0 && isNumber({ rowIndex: top - 1, columnIndex })) top -= 1;
  let left = columnIndex;
  while (left > 0 && isNumber({ rowIndex, columnIndex: left - 1 })) left -= 1;
  if (top === rowIndex && left === columnIndex) return '=SUM(';
  const range =
    top < rowIndex
      ? { top, left: columnIndex, bottom: rowIndex - 1, right: columnIndex }
      : { top: rowIndex, left, bottom: rowIndex, right: columnIndex - 1 };
  return `=SUM(${formatRangeLabel(range)})`;
}

/** The total of one cell's neighbours goes in that cell, and that of a range goes after the range. */
export function proposeSum(target: SelectionTarget): { position: GridPosition; formula: string } {
  const range = getDataRange(target);
  if (countCells(range) <= 1) {
    return { position: target.selection.anchor, formula: createAdjacentSum(target) };
  }
  const lastCell = { rowIndex: range.bottom, columnIndex: range.right };
  const direction = range.top === range.bottom ? 'right' : 'down';
  return {
    position: findNeighbor(getTargetSheet(target), lastCell, direction),
    formula: `=SUM(${formatRangeLabel(range)})`,
  };
}
