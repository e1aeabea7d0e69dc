import { getDefaultLineId, type AxisName } from '../../sheetAxis';
import {
  containsPosition,
  listIndexes,
  listPositions,
  type GridPosition,
  type GridRange,
  type SheetPosition,
} from '../range';
import { isFormula } from '../rawInput';
import {
  getLineIndex,
  getReferenceRange,
  replaceReferences,
  type LineReference,
  type Reference,
} from '../references';
import { getSheetOrThrow, type WorkbookLayout } from '../sheetLayout';
import type { WorkbookModel } from '../workbookModel';
import {
  CLEARED_FORMAT,
  combinePlans,
  planCellEdits,
  type CellEdit,
  type EditPlan,
} from './cellEdits';
import { planCommentMoves } from './commentMoves';
import { readMovedCell } from './copying';

export type SheetRange = { sheetId: string; range: GridRange };

type Move = {
  layout: WorkbookLayout;
  source: SheetRange;
  destinationSheetId: string;
  rowOffset: number;
  columnOffset: number;
};

function isInsideRange(reference: Reference, range: GridRange): boolean {
  const { top, left, bottom, right } = getReferenceRange(reference);
  return top >= range.top && left >= range.left && bottom <= range.bottom && right <= range.right;
}

function offsetPosition({ rowIndex, columnIndex }: GridPosition, move: Move): GridPosition {
  return { rowIndex: rowIndex + move.rowOffset, columnIndex: columnIndex + move.columnOffset };
}

function offsetLines(axisName: AxisName, lines: LineReference[], offset: number): LineReference[] {
  return lines.map((line) => ({
    ...line,
    id: getDefaultLineId(axisName, getLineIndex(axisName, line) + offset),
  }));
}

/** Keeps the references of a formula that was on `oldSheetId` on the same cells after `move`. */
function retargetInput(input: string, oldSheetId: string, newSheetId: string, move: Move): string {
  if (!isFormula(input)) return input;
  const { layout, source } = move;
  return replaceReferences(input, (reference) => {
    const sheetId =
      reference.sheet === null ? oldSheetId : layout.findSheetByName(reference.sheet)?.id;
    if (sheetId === undefined) return reference;
    const isMoved = sheetId === source.sheetId && isInsideRange(reference, source.range);
    const targetId = isMoved ? move.destinationSheetId : sheetId;
    const needsName = reference.sheet !== null || targetId !== newSheetId;
    return {
      sheet: needsName ? getSheetOrThrow(layout, targetId).name : null,
      rows: offsetLines('rows', reference.rows, isMoved ? move.rowOffset : 0),
      columns: offsetLines('columns', reference.columns, isMoved ? move.columnOffset : 0),
    };
  });
}

function listRetargetedFormulas(model: WorkbookModel, sheetId: string, move: Move): CellEdit[] {
  const { rowCount, columnCount } = model.getBounds(sheetId);
  return listIndexes(0, rowCount - 1).flatMap((rowIndex) =>
    listIndexes(0, columnCount - 1).flatMap((columnIndex) => {
      const position = { rowIndex, columnIndex };
      const input = model.getInput(sheetId, position);
      const retargetedInput = retargetInput(input, sheetId, sheetId, move);
      return retargetedInput === input ? [] : [{ position, input: retargetedInput }];
    }),
  );
}

/** Cut and paste. Comments, and formulas anywhere in the workbook, follow the moved cells. */
export function planMove(
  model: WorkbookModel,
  source: SheetRange,
  destination: SheetPosition,
): EditPlan {
  const layout = model.getLayout();
  const rowOffset = destination.rowIndex - source.range.top;
  const columnOffset = destination.columnIndex - source.range.left;
  const move = { layout, source, destinationSheetId: destination.sheetId, rowOffset, columnOffset };

  const movedCells = listPositions(source.range).map((position): CellEdit => {
    const { input, format, note } = readMovedCell({ model, sheetId: source.sheetId }, position);
    return {
      position: offsetPosition(position, move),
      input: retargetInput(input, source.sheetId, destination.sheetId, move),
      format,
      note,
    };
  });

  const plans = layout.sheets.map(({ id: sheetId }) => {
    const isSource = (position: GridPosition): boolean =>
      sheetId === source.sheetId && containsPosition(source.range, position);
    const isDestination = ({ rowIndex, columnIndex }: GridPosition): boolean =>
      sheetId === destination.sheetId &&
      containsPosition(source.range, {
        rowIndex: rowIndex - rowOffset,
        columnIndex: columnIndex - columnOffset,
      });
    const clearedCells = listPositions(source.range)
      .filter((position) => isSource(position) && !isDestination(position))
      .map((position) => ({ position, input: '', format: CLEARED_FORMAT, note: '' }));
    const dependentCells = listRetargetedFormulas(model, sheetId, move).filter(
      ({ position }) => !isSource(position) && !isDestination(position),
    );
    const arrivingCells = sheetId === destination.sheetId ? movedCells : [];
    return planCellEdits({ model, sheetId }, [
      ...arrivingCells,
      ...clearedCells,
      ...dependentCells,
    ]);
  });
  const cellPlan = combinePlans(plans);
  // A destination outside the sheet has no cell id to move a comment to.
  if ('problem' in cellPlan) return cellPlan;

  const commentPlan = planCommentMoves(model, (position) =>
    position.sheetId === source.sheetId && containsPosition(source.range, position)
      ? { ...offsetPosition(position, move), sheetId: destination.sheetId }
      : null,
  );
  return combinePlans([cellPlan, commentPlan]);
}
