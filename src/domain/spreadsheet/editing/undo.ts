import type { CellFields, CellFormat, SheetFields } from '../../fields';
import type { Operation, OperationOf } from '../../operations/operation';
import type { CellContent } from '../cellStore';
import { clipRange, listPositions, WHOLE_SHEET, type GridRange } from '../range';
import { DEFAULT_COLUMN_WIDTH, locateCell } from '../sheetLayout';
import type { WorkbookModel } from '../workbookModel';

/** `inverse` reverts `operation`. */
type UndoEntry = { operation: Operation; inverse: Operation };

/** One action. */
export type UndoStep = readonly UndoEntry[];

function listFormatKeys(format: CellFormat): (keyof CellFormat)[] {
  return Object.keys(format) as (keyof CellFormat)[];
}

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
    previousFields.format = Object.fromEntries(
      listFormatKeys(fields.format).map((key) => [key, content.format[key] ?? null]),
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
  const { raw = content.raw, note = content.note, format = {} } = operation.fields;
  const hasNewFormat = listFormatKeys(format).some(
    (key) => format[key] !== (content.format[key] ?? null),
  );
  return raw !== content.raw || note !== content.note || hasNewFormat;
}

function listInsertedRanges(
  { id, axis, lineIds }: OperationOf<'insertLines'>,
  model: WorkbookModel,
): GridRange[] {
  const lines = model.getLayout().getSheet(id)?.[axis];
  return lineIds
    .flatMap((lineId) => lines?.getIndex(lineId) ?? [])
    .map((index) =>
      axis === 'rows'
        ? { ...WHOLE_SHEET, top: index, bottom: index }
        : { ...WHOLE_SHEET, left: index, right: index },
    );
}

function hasContent(model: WorkbookModel, sheetId: string, range: GridRange): boolean {
  if (!model.getLayout().getSheet(sheetId)) return false;
  return listPositions(clipRange(range, model.getBounds(sheetId)))
    .map((position) => model.getContent(sheetId, position))
    .some(({ raw, note }) => raw !== '' || note !== '');
}

/**
 * Whether the lines or the sheet that the entry added hold anything. The user's own later actions
 * have been undone by now, so that content is someone else's.
 */
function wouldDeleteContent({ operation, inverse }: UndoEntry, model: WorkbookModel): boolean {
  if (operation.type === 'insertLines') {
    return listInsertedRanges(operation, model).some((range) =>
      hasContent(model, operation.id, range),
    );
  }
  const isNewSheet = operation.type === 'saveSheet' && inverse.type === 'deleteEntity';
  return isNewSheet && hasContent(model, operation.id, WHOLE_SHEET);
}

/** The operations that revert `step`, except in cells that someone else has changed since. */
export function listUndoOperations(step: UndoStep, model: WorkbookModel): Operation[] {
  if (step.some((entry) => wouldDeleteContent(entry, model))) return [];
  return step
    .filter(({ operation }) => !isSuperseded(operation, model))
    .map(({ inverse }) => inverse)
    .reverse();
}
