import type { CellFields, CellFormat, SheetFields } from '../../fields';
import type { Operation, OperationOf } from '../../operations/operation';
import type { CellContent } from '../cellStore';
import { DEFAULT_COLUMN_WIDTH, locateCell } from '../sheetLayout';
import type { WorkbookModel } from '../workbookModel';

/** One action. `inverse` reverts `operation`. */
export type UndoStep = readonly { operation: Operation; inverse: Operation }[];

function getContentById(model: WorkbookModel, cellId: string): CellContent | null {
  const position = locateCell(model.getLayout(), cellId);
  return position && model.getContent(position.sheetId, position);
}

function invertCellSave(
  { id, fields }: OperationOf<'saveCell'>,
  model: WorkbookModel,
): Operation | null {
  const content = getContentById(model, id);
  if (!content) return null;
  const previousFields: Partial<CellFields> = {};
  if (fields.raw !== undefined) previousFields.raw = content.raw;
  if (fields.note !== undefined) previousFields.note = content.note;
  if (fields.format) {
    const keys = Object.keys(fields.format) as (keyof CellFormat)[];
    previousFields.format = Object.fromEntries(
      keys.map((key) => [key, content.format[key] ?? null]),
    );
  }
  return { type: 'saveCell', id, fields: previousFields };
}

function invertSheetSave(
  { id, fields }: OperationOf<'saveSheet'>,
  model: WorkbookModel,
): Operation {
  const sheet = model.getLayout().getSheet(id)?.entity;
  if (!sheet) return { type: 'deleteEntity', collection: 'sheets', id };
  const keys = Object.keys(fields) as (keyof SheetFields)[];
  return {
    type: 'saveSheet',
    id,
    fields: Object.fromEntries(keys.map((key) => [key, sheet[key]])),
  };
}

function invertOperation(operation: Operation, model: WorkbookModel): Operation | null {
  switch (operation.type) {
    case 'saveCell':
      return invertCellSave(operation, model);
    case 'saveSheet':
      return invertSheetSave(operation, model);
    case 'resizeColumn': {
      const widths = model.getLayout().getSheet(operation.id)?.entity.columnWidths;
      return { ...operation, width: widths?.[operation.columnId] ?? DEFAULT_COLUMN_WIDTH };
    }
    case 'moveComment': {
      const targetId = model.getCellIdsByCommentId().get(operation.id);
      return targetId === undefined ? null : { ...operation, targetId };
    }
    case 'insertLines':
    case 'restoreLines': {
      const { id, axis, lineIds } = operation;
      return { type: 'deleteLines', id, axis, lineIds };
    }
    case 'deleteLines':
      return { ...operation, type: 'restoreLines' };
    case 'deleteEntity':
      return { type: 'restoreEntity', collection: operation.collection, id: operation.id };
    case 'restoreEntity':
      return { ...operation, type: 'deleteEntity' };
    default:
      return null;
  }
}

/** Call this before `operations` are applied to `model`. */
export function createUndoStep(operations: readonly Operation[], model: WorkbookModel): UndoStep {
  return operations.flatMap((operation) => {
    const inverse = invertOperation(operation, model);
    return inverse ? [{ operation, inverse }] : [];
  });
}

function isSuperseded(operation: Operation, model: WorkbookModel): boolean {
  if (operation.type === 'moveComment') {
    const cellId = model.getCellIdsByCommentId().get(operation.id);
    return cellId !== undefined && cellId !== operation.targetId;
  }
  if (operation.type !== 'saveCell') return false;
  const content = getContentById(model, operation.id);
  if (!content) return true;
  const { raw = content.raw, note = content.note } = operation.fields;
  return raw !== content.raw || note !== content.note;
}

/** The operations that revert `step`, except in cells that someone else has changed since. */
export function listUndoOperations(step: UndoStep, model: WorkbookModel): Operation[] {
  return step
    .filter(({ operation }) => !isSuperseded(operation, model))
    .map(({ inverse }) => inverse)
    .reverse();
}
