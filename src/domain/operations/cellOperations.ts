import { createChange, type Change } from '../changes';
import { createContentMetadata, createMetadata, updateEntity } from '../createEntities';
import { isLive, type Cell, type Sheet } from '../entities';
import { parseCellId, type CellAddress } from '../ids';
import { listConflicts, listLostValues } from './conflicts';
import type { OperationOf } from './operation';
import {
  isEmpty,
  pickChangedFields,
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';

function createBlankCell(id: string, sheetId: string, context: OperationContext): Cell {
  return {
    ...createMetadata(id, context),
    ...createContentMetadata(0, context),
    version: 0,
    sheetId,
    raw: null,
    format: {},
    note: null,
  };
}

function isAddressDeleted(sheet: Sheet, { rowId, columnId }: CellAddress): boolean {
  return (
    !isLive(sheet) ||
    sheet.rows.deletedIds.includes(rowId) ||
    sheet.columns.deletedIds.includes(columnId)
  );
}

function describeInputChange(previous: Cell, saved: Cell, isOrphaned: boolean): Change {
  const clearedValues = listLostValues({ collection: 'cells', entity: previous });
  if (saved.raw === '' && clearedValues.length > 0) {
    return createChange('deleted', 'cells', saved.id, { lostValues: clearedValues });
  }
  if (saved.raw !== '' && isOrphaned) {
    const lostValues = listLostValues({ collection: 'cells', entity: saved });
    return createChange('editOrphaned', 'cells', saved.id, { lostValues });
  }
  return createChange('edited', 'cells', saved.id);
}

/** A note has no version, so every replaced one is kept, whether or not its writer saw it. */
function describeNoteChange({ id, note }: Cell): Change {
  const lostValues = note ? [{ targetId: id, value: note }] : [];
  return createChange('noteChanged', 'cells', id, { lostValues });
}

export function applySaveCell(
  { id, fields, baseVersion }: OperationOf<'saveCell'>,
  context: OperationContext,
): OperationResult {
  const address = parseCellId(id);
  const sheet = context.getEntity('sheets', address.sheetId);
  if (!sheet) return refuseOperation('notFound');

  const cell = context.getEntity('cells', id) ?? createBlankCell(id, sheet.id, context);
  const { raw = cell.raw, note = cell.note } = fields;
  const changedFormat = pickChangedFields(cell.format, fields.format ?? {});
  if (raw === cell.raw && note === cell.note && isEmpty(changedFormat)) return UNCHANGED;

  const hasNewText = raw !== cell.raw;
  const contentMetadata = hasNewText ? createContentMetadata(cell.version + 1, context) : {};
  const format = { ...cell.format, ...changedFormat };
  const savedCell = updateEntity(cell, { raw, note, format, ...contentMetadata }, context);
  const noteChanges = note === cell.note ? [] : [describeNoteChange(cell)];
  if (!hasNewText) {
    const changes = noteChanges.length > 0 ? noteChanges : [createChange('formatted', 'cells', id)];
    return writeEntity('cells', savedCell, changes);
  }
  return writeEntity('cells', savedCell, [
    describeInputChange(cell, savedCell, isAddressDeleted(sheet, address)),
    ...noteChanges.filter(({ lostValues }) => lostValues.length > 0),
    ...listConflicts({ collection: 'cells', entity: cell }, baseVersion, context),
  ]);
}
