import { createId, getCellId } from '../../ids';
import { LIMITS } from '../../limits';
import type { Operation, OperationOf } from '../../operations/operation';
import { planInsertion } from '../../order';
import { createLineId, type AxisName } from '../../sheetAxis';
import { listIndexes, type GridSize } from '../range';
import type { WorkbookLayout } from '../sheetLayout';
import { getTargetSheet, MAX_EDITED_CELL_COUNT, type EditPlan, type EditTarget } from './cellEdits';
import { listTotalExtensions } from './totalExtension';

const MIN_COLUMN_WIDTH = 44;
const MAX_COLUMN_WIDTH = 480;

/** Inclusive indexes of rows or columns. */
export type LineSpan = { axis: AxisName; first: number; last: number };

/** New rows take the number formats of the row above, or of the row below where that has none. */
function listInheritedFormats(target: EditTarget, rowIndex: number, rowIds: string[]): Operation[] {
  const { model, sheetId } = target;
  const { columns } = getTargetSheet(target);
  return listIndexes(0, model.getBounds(sheetId).columnCount - 1).flatMap((columnIndex) => {
    const numberFormat = listIndexes(Math.max(0, rowIndex - 1), rowIndex)
      .map(
        (index) => model.getContent(sheetId, { rowIndex: index, columnIndex }).format.numberFormat,
      )
      .find(Boolean);
    if (!numberFormat) return [];
    const columnId = columns.getId(columnIndex);
    return rowIds.map((rowId): Operation => ({
      type: 'saveCell',
      id: getCellId({ sheetId, rowId, columnId }),
      fields: { format: { numberFormat } },
    }));
  });
}

/** Inserts as many lines as `span` has, before or after it. */
export function planLineInsertion(
  target: EditTarget,
  { axis, first, last }: LineSpan,
  side: 'before' | 'after',
): EditPlan {
  const lines = getTargetSheet(target)[axis];
  const lineIds = listIndexes(first, last).map(() => createLineId(axis));
  const index = side === 'before' ? first : last + 1;
  const countName = axis === 'rows' ? 'rowCount' : 'columnCount';
  const isTooLarge = (size: GridSize): boolean =>
    Math.max(size[countName], index) + lineIds.length > LIMITS[countName];
  const { model, sheetId } = target;
  // The bounds cost nothing, and the exact size matters only for a nearly full sheet.
  if (isTooLarge(model.getBounds(sheetId)) && isTooLarge(model.getUsedSize(sheetId))) {
    return { problem: 'sheetFull' };
  }
  const beforeId = lines.getId(index);
  const insertion: Operation = { type: 'insertLines', id: sheetId, axis, lineIds, beforeId };
  const formats = axis === 'rows' ? listInheritedFormats(target, index, lineIds) : [];
  const totals = listTotalExtensions(target, { axis, index, lineIds });
  return { operations: [insertion, ...totals, ...formats.slice(0, MAX_EDITED_CELL_COUNT)] };
}

export function listLineIds(target: EditTarget, { axis, first, last }: LineSpan): string[] {
  return listIndexes(first, last).map(getTargetSheet(target)[axis].getId);
}

export function planLineDeletion(target: EditTarget, span: LineSpan): EditPlan {
  const lineIds = listLineIds(target, span);
  return { operations: [{ type: 'deleteLines', id: target.sheetId, axis: span.axis, lineIds }] };
}

export function clampColumnWidth(width: number): number {
  return Math.round(Math.min(Math.max(width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH));
}

export function planColumnResize(target: EditTarget, columnIndex: number, width: number): EditPlan {
  const columnId = getTargetSheet(target).columns.getId(columnIndex);
  const id = target.sheetId;
  return { operations: [{ type: 'resizeColumn', id, columnId, width: clampColumnWidth(width) }] };
}

/** Adds a last sheet, named by the first free result of `formatName`. */
export function createSheetOperation(
  layout: WorkbookLayout,
  formatName: (sheetNumber: number) => string,
): OperationOf<'saveSheet'> {
  let sheetNumber = layout.sheets.length + 1;
  while (layout.findSheetByName(formatName(sheetNumber))) sheetNumber += 1;
  const entities = layout.sheets.map(({ entity }) => entity);
  const [order] = planInsertion(entities, entities.length).orders;
  return { type: 'saveSheet', id: createId(), fields: { name: formatName(sheetNumber), order } };
}
