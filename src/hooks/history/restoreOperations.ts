import type { LostValue } from '../../domain/changes';
import { isLive, type ChangeLogEntry, type CollectionName } from '../../domain/entities';
import { parseCellId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import type { Operation } from '../../domain/operations/operation';
import type { AxisName } from '../../domain/sheetAxis';
import type { ThreadView } from '../../sync/types';

function createSaveOperation(
  collection: CollectionName,
  { targetId: id, value }: LostValue,
): Operation {
  if (collection === 'blocks') return { type: 'saveBlock', id, fields: { content: value } };
  if (collection === 'tasks') return { type: 'saveTask', id, fields: { text: value } };
  return { type: 'saveCell', id, fields: { raw: value } };
}

/** null when the target is deleted. */
function getCurrentValue(view: ThreadView, collection: CollectionName, id: string): string | null {
  if (collection === 'cells') return view.getEntity('cells', id)?.raw ?? '';
  const entity = view.getEntity(collection === 'blocks' ? 'blocks' : 'tasks', id);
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

/** Brings back the sheet, rows and columns that the entry's cells are in. */
function listAddressRestores(
  view: ThreadView,
  { targetId, lostValues }: ChangeLogEntry,
): Operation[] {
  const { sheetId } = parseCellId(targetId);
  const addresses = lostValues.map((lostValue) => parseCellId(lostValue.targetId));
  return [
    ...listEntityRestores(view, 'sheets', sheetId),
    ...listLineRestores(
      view,
      sheetId,
      'rows',
      addresses.map(({ rowId }) => rowId),
    ),
    ...listLineRestores(
      view,
      sheetId,
      'columns',
      addresses.map(({ columnId }) => columnId),
    ),
  ];
}

function listValueRestores(
  view: ThreadView,
  { kind, targetCollection, lostValues }: ChangeLogEntry,
): Operation[] {
  return lostValues
    .filter(({ targetId, value }) => {
      const currentValue = getCurrentValue(view, targetCollection, targetId);
      // A deleted block or task that is back may have been edited since.
      const isDeletion = kind === 'deleted' && targetCollection !== 'cells';
      return isDeletion ? currentValue === null : currentValue !== value;
    })
    .map((lostValue) => createSaveOperation(targetCollection, lostValue));
}

/** The operations that bring back what `entry` removed; empty when nothing is missing any more. */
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

/** The operations that put back the text which restoring `entry` is about to replace. */
export function listUndoOperations(
  view: ThreadView,
  { targetCollection, lostValues }: ChangeLogEntry,
): Operation[] {
  return lostValues.flatMap(({ targetId }) => {
    const value = getCurrentValue(view, targetCollection, targetId);
    return value === null ? [] : createSaveOperation(targetCollection, { targetId, value });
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
