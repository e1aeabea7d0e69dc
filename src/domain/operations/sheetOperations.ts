import { createChange, type Change, type ChangeKind } from '../changes';
import { createSheet, updateEntity } from '../createEntities';
import type { Sheet, SheetAxis } from '../entities';
import { columnIdSchema, rowIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { deleteLines, insertLines, listAllLineIds, restoreLines } from '../sheetAxis';
import { createExcerpt } from '../text';
import type { OperationOf } from './operation';
import {
  isEmpty,
  isMoveOnly,
  pickChangedFields,
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';

type LineOperation = OperationOf<'insertLines' | 'deleteLines' | 'restoreLines'>;

export function describeSheetChange(kind: ChangeKind, sheet: Sheet): Change {
  return createChange(kind, 'sheets', sheet.id, { excerpt: createExcerpt(sheet.name) });
}

export function applySaveSheet(
  { id, fields }: OperationOf<'saveSheet'>,
  context: OperationContext,
): OperationResult {
  const sheet = context.getEntity('sheets', id);
  if (!sheet) {
    if (fields.name === undefined || fields.order === undefined) return refuseOperation('notFound');
    const newSheet = { ...createSheet(id, fields.name, fields.order, context), ...fields };
    return writeEntity('sheets', newSheet, [describeSheetChange('added', newSheet)]);
  }

  const changedFields = pickChangedFields(sheet, fields);
  const deletedAt = isMoveOnly(fields) ? sheet.deletedAt : null;
  if (isEmpty(changedFields) && deletedAt === sheet.deletedAt) return UNCHANGED;
  const savedSheet = updateEntity(sheet, { ...changedFields, deletedAt }, context);
  const changes = changedFields.name ? [describeSheetChange('renamed', savedSheet)] : [];
  return writeEntity('sheets', savedSheet, changes);
}

export function applyResizeColumn(
  { id, columnId, width }: OperationOf<'resizeColumn'>,
  context: OperationContext,
): OperationResult {
  const sheet = context.getEntity('sheets', id);
  if (!sheet || !listAllLineIds('columns', sheet.columns).includes(columnId)) {
    return refuseOperation('notFound');
  }
  if (sheet.columnWidths[columnId] === width) return UNCHANGED;
  const columnWidths = { ...sheet.columnWidths, [columnId]: width };
  return writeEntity('sheets', updateEntity(sheet, { columnWidths }, context));
}

function changeAxis(operation: LineOperation, axis: SheetAxis): SheetAxis | null {
  switch (operation.type) {
    case 'insertLines':
      return insertLines(operation.axis, axis, operation.beforeId, operation.lineIds);
    case 'deleteLines':
      return deleteLines(operation.axis, axis, operation.lineIds);
    case 'restoreLines':
      return restoreLines(operation.axis, axis, operation.lineIds);
  }
}

export function applyLineOperation(
  operation: LineOperation,
  context: OperationContext,
): OperationResult {
  const { id, axis: axisName, lineIds } = operation;
  const lineIdSchema = axisName === 'rows' ? rowIdSchema : columnIdSchema;
  if (!lineIds.every((lineId) => lineIdSchema.safeParse(lineId).success)) {
    return refuseOperation('invalid');
  }
  const sheet = context.getEntity('sheets', id);
  const axis = sheet && changeAxis(operation, sheet[axisName]);
  if (!sheet || !axis) return refuseOperation('notFound');
  if (axis.ids.length > LIMITS.axisIdCount) return refuseOperation('limitExceeded');

  const kind: ChangeKind = `${axisName}${operation.type === 'deleteLines' ? 'Deleted' : 'Inserted'}`;
  return writeEntity('sheets', updateEntity(sheet, { [axisName]: axis }, context), [
    { ...describeSheetChange(kind, sheet), lineIds },
  ]);
}
