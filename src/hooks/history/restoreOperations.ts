import type { LostValue } from '../../domain/changes';
import { isLive, type ChangeLogEntry } from '../../domain/entities';
import { parseCellId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import type { Operation } from '../../domain/operations/operation';
import type { AxisName } from '../../domain/sheetAxis';
import type { ThreadView } from '../../sync/types';

type TextField = 'blocks' | 'tasks' | 'cellInputs' | 'cellNotes';

/** The field that the lost values of `entry` come from. */
function getTextField({ kind, targetCollection }: ChangeLogEntry): TextField {
  if (targetCollection === 'blocks' || targetCollection === 'tasks') return targetCollection;
  return kind === 'noteChanged' ? 'cellNotes' : 'cellInputs';
}

function createSaveOperation(field: TextField, { targetId: id, value }: LostValue): Operation {
  if (field === 'blocks') return { type: 'saveBlock', id, fields: { content: value } };
  if (field === 'tasks') return { type: 'saveTask', id, fields: { text: value } };
  return { type: 'saveCell', id, fields: field === 'cellNotes' ? { note: value } : { raw: value } };
}

/** null when the target is deleted. */
function getCurrentValue(view: ThreadView, field: TextField, id: string): string | null {
  if (field === 'cellInputs') return view.getEntity('cells', id)?.raw ?? '';
  if (field === 'cellNotes') return view.getEntity('cells', id)?.note ?? '';
  const entity = view.getEntity(field, id);
  if (!entity || !isLive(entity)) return null;
  return 'content' in entity ? entity.content : entity.text;
}

function listEntityRestores(
  view: ThreadView,
  collection: 'blocks' | 'sheets',
  id: string,
): Operation[] {
  const entity = view.getEntity(collection, id);
  return entity && !isLive(entity) ? [{ type: 'restoreEntity', collection, id }] : [];
}

function listLineRestores(
  view: ThreadView,
  sheetId: string,
  axis: AxisName,
  candidateIds: string[],
): Operation[] {
  const deletedIds = new Set(view.getEntity('sheets', sheetId)?.[axis].deletedIds);
  const lineIds = [...new Set(candidateIds)].filter((lineId) => deletedIds.has(lineId));
  return lineIds.length > 0 ? [{ type: 'restoreLines', id: sheetId, axis, lineIds }] : [];
}

/** Restores the sheet, rows and columns that the entry's cells are in. */
function listAddressRestores(
  view: ThreadView,
  { targetId, lostValues }: ChangeLogEntry,
): Operation[] {
  const { sheetId } = parseCellId(targetId);
  const addresses = lostValues.map((lostValue) => parseCellId(lostValue.targetId));
  const rowIds = addresses.map(({ rowId }) => rowId);
  const columnIds = addresses.map(({ columnId }) => columnId);
  return [
    ...listEntityRestores(view, 'sheets', sheetId),
    ...listLineRestores(view, sheetId, 'rows', rowIds),
    ...listLineRestores(view, sheetId, 'columns', columnIds),
  ];
}

function listValueRestores(view: ThreadView, entry: ChangeLogEntry): Operation[] {
  const field = getTextField(entry);
  // A deleted block or task that is already restored may have been edited since.
  const isDeletion = entry.kind === 'deleted' && entry.targetCollection !== 'cells';
  return entry.lostValues
    .filter(({ targetId, value }) => {
      const currentValue = getCurrentValue(view, field, targetId);
      return isDeletion ? currentValue === null : currentValue !== value;
    })
    .map((lostValue) => createSaveOperation(field, lostValue));
}

/** The operations that restore what `entry` removed; empty when nothing is missing any more. */
export function listRestoreOperations(view: ThreadView, entry: ChangeLogEntry): Operation[] {
  const { kind, targetCollection, targetId, lineIds, lostValues } = entry;
  if (kind === 'rowsDeleted') return listLineRestores(view, targetId, 'rows', lineIds);
  if (kind === 'columnsDeleted') return listLineRestores(view, targetId, 'columns', lineIds);
  const valueRestores = listValueRestores(view, entry);
  if (targetCollection === 'cells') {
    return lostValues.length > 0 ? [...listAddressRestores(view, entry), ...valueRestores] : [];
  }
  // A sheet and an embed have no text of their own.
  const isTextless =
    kind === 'deleted' && !lostValues.some((lostValue) => lostValue.targetId === targetId);
  if (isTextless && (targetCollection === 'sheets' || targetCollection === 'blocks')) {
    return [...valueRestores, ...listEntityRestores(view, targetCollection, targetId)];
  }
  return valueRestores;
}

/** The operations that save again the text which restoring `entry` is about to replace. */
export function listUndoOperations(view: ThreadView, entry: ChangeLogEntry): Operation[] {
  const field = getTextField(entry);
  return entry.lostValues.flatMap(({ targetId }) => {
    const value = getCurrentValue(view, field, targetId);
    return value === null ? [] : createSaveOperation(field, { targetId, value });
  });
}

export function exceedsBlockLimit(
  view: ThreadView,
  entry: ChangeLogEntry,
  operations: readonly Operation[],
): boolean {
  if (entry.targetCollection !== 'blocks') return false;
  const addedCount = operations.filter(
    (operation) => 'id' in operation && getCurrentValue(view, 'blocks', operation.id) === null,
  ).length;
  return (
    addedCount > 0 &&
    view.listEntities('blocks').filter(isLive).length + addedCount > LIMITS.blockCount
  );
}
