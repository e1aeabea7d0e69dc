import type { CellFields, CellFormat } from '../../fields';
import { LIMITS } from '../../limits';
import type { Operation, OperationOf } from '../../operations/operation';
import { countCells, listPositions, type GridPosition, type GridRange } from '../range';
import { isFormula } from '../rawInput';
import { getCellIdAt, getSheetOrThrow, type SheetLayout } from '../sheetLayout';
import { toStoredFormula } from '../storedFormula';
import type { WorkbookModel } from '../workbookModel';

/** The most cells that one action changes, since each becomes an operation in the queue. */
export const MAX_EDITED_CELL_COUNT = 20_000;

type EditProblem =
  'tooManyCells' | 'outsideSheet' | 'formulaTooLong' | 'textTooLong' | 'noteTooLong' | 'sheetFull';

/** All operations of one action, or the reason why none may be applied. */
export type EditPlan = { operations: Operation[] } | { problem: EditProblem };

export type EditTarget = { model: WorkbookModel; sheetId: string };

/** New content in A1 terms. An absent field stays as it is, and `format` is merged. */
export type CellEdit = {
  position: GridPosition;
  input?: string;
  format?: CellFormat;
  note?: string;
};

/** Merging this removes every format. */
export const CLEARED_FORMAT: Required<CellFormat> = {
  numberFormat: null,
  bold: null,
  italic: null,
  alignment: null,
  textColor: null,
  fillColor: null,
};

export function getTargetSheet({ model, sheetId }: EditTarget): SheetLayout {
  return getSheetOrThrow(model.getLayout(), sheetId);
}

export function findLengthProblem(input: string, raw: string): EditProblem | null {
  if (!isFormula(input)) return raw.length > LIMITS.cellTextLength ? 'textTooLong' : null;
  const isTooLong = input.length > LIMITS.formulaLength || raw.length > LIMITS.cellTextLength;
  return isTooLong ? 'formulaTooLong' : null;
}

function pickChangedFormat(current: CellFormat, format: CellFormat): CellFormat {
  return Object.fromEntries(
    Object.entries(format).filter(
      ([key, value]) => value !== undefined && value !== (current[key as keyof CellFormat] ?? null),
    ),
  );
}

/** History merges consecutive changes of one kind, so each kind is kept together. */
function groupByChangeKind(operations: readonly OperationOf<'saveCell'>[]): Operation[] {
  return [
    ...operations.filter(({ fields }) => fields.raw),
    ...operations.filter(({ fields }) => fields.raw === undefined),
    ...operations.filter(({ fields }) => fields.raw === ''),
  ];
}

/** One operation for each cell that `edits` change, with only the changed fields. */
export function planCellEdits(target: EditTarget, edits: readonly CellEdit[]): EditPlan {
  const { model, sheetId } = target;
  const sheet = getTargetSheet(target);
  const operations: OperationOf<'saveCell'>[] = [];
  for (const { position, input, format = {}, note } of edits) {
    if (position.rowIndex >= sheet.rows.lineCount) return { problem: 'outsideSheet' };
    if (position.columnIndex >= sheet.columns.lineCount) return { problem: 'outsideSheet' };
    const content = model.getContent(sheetId, position);
    const fields: Partial<CellFields> = {};
    if (input !== undefined) {
      const raw = isFormula(input) ? toStoredFormula(input, sheet, model.getLayout()) : input;
      const problem = findLengthProblem(input, raw);
      if (problem) return { problem };
      if (raw !== content.raw) fields.raw = raw;
    }
    const changedFormat = pickChangedFormat(content.format, format);
    if (Object.keys(changedFormat).length > 0) fields.format = changedFormat;
    if (note !== undefined && note.length > LIMITS.cellNoteLength)
      return { problem: 'noteTooLong' };
    if (note !== undefined && note !== content.note) fields.note = note;
    if (Object.keys(fields).length > 0) {
      operations.push({ type: 'saveCell', id: getCellIdAt(sheet, position), fields });
    }
  }
  return { operations: groupByChangeKind(operations) };
}

/** Plans the result of `editCell` for every cell of `range`. */
export function planRangeEdit(
  target: EditTarget,
  range: GridRange,
  editCell: (position: GridPosition) => Omit<CellEdit, 'position'>,
): EditPlan {
  if (countCells(range) > MAX_EDITED_CELL_COUNT) return { problem: 'tooManyCells' };
  const edits = listPositions(range).map((position) => ({ ...editCell(position), position }));
  return planCellEdits(target, edits);
}

export function combinePlans(plans: readonly EditPlan[]): EditPlan {
  return (
    plans.find((plan) => 'problem' in plan) ?? {
      operations: plans.flatMap((plan) => ('operations' in plan ? plan.operations : [])),
    }
  );
}
