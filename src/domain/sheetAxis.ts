import type { SheetAxis } from './entities';
import { createRandomString, type RandomSource } from './ids';
import { LIMITS } from './limits';

// A line is a row or a column. An axis is an endless sequence of default ids (1, 2, … or A, B, …),
// of which a sheet stores only the prefix that inserts and deletes have touched. Growing a sheet
// therefore writes nothing, and all devices agree on the ids past the prefix.

export type AxisName = 'rows' | 'columns';

const INSERTED_ROW_ID_LENGTH = 12;
const INSERTED_COLUMN_ID_LENGTH = 8;

/** "A" for 0, "AA" for 26. */
export function formatColumnLabel(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLabel(Math.floor(columnIndex / 26) - 1) + letter;
}

export function getDefaultLineId(axisName: AxisName, index: number): string {
  return axisName === 'rows' ? String(index + 1) : formatColumnLabel(index);
}

/** The inverse of `getDefaultLineId`; null for the id of an inserted line. */
export function getDefaultLineIndex(axisName: AxisName, lineId: string): number | null {
  if (axisName === 'rows') {
    return lineId.length < INSERTED_ROW_ID_LENGTH ? Number(lineId) - 1 : null;
  }
  if (lineId.length >= INSERTED_COLUMN_ID_LENGTH) return null;
  return [...lineId].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

export function createLineId(axisName: AxisName, random?: RandomSource): string {
  return axisName === 'rows'
    ? createRandomString('123456789', INSERTED_ROW_ID_LENGTH, random)
    : createRandomString('abcdefghijklmnopqrstuvwxyz', INSERTED_COLUMN_ID_LENGTH, random);
}

function countDefaultIds(axisName: AxisName, ids: readonly string[]): number {
  return ids.filter((id) => getDefaultLineIndex(axisName, id) !== null).length;
}

/** Lists the default ids up to `defaultIdCount` after those that `ids` already has. */
function extendIds(axisName: AxisName, ids: readonly string[], defaultIdCount: number): string[] {
  const extendedIds = [...ids];
  for (let index = countDefaultIds(axisName, ids); index < defaultIdCount; index += 1) {
    extendedIds.push(getDefaultLineId(axisName, index));
  }
  return extendedIds;
}

/**
 * Every line in display order, deleted ones included. At least the sheet's limit of lines is live.
 * Inserts make it more, so that concurrent ones never push a filled line out of the sheet.
 */
export function listAllLineIds(axisName: AxisName, axis: SheetAxis): string[] {
  const limit = axisName === 'rows' ? LIMITS.rowCount : LIMITS.columnCount;
  return extendIds(axisName, axis.ids, limit + axis.deletedIds.length);
}

/** The lines that users see: the id at index 0 is row 1 or column A. */
export function listLiveLineIds(axisName: AxisName, axis: SheetAxis): string[] {
  const deletedIds = new Set(axis.deletedIds);
  return listAllLineIds(axisName, axis).filter((id) => !deletedIds.has(id));
}

/** The stored prefix, extended to contain `lineIds`; null if one is not a line of the axis. */
function listIdsThrough(
  axisName: AxisName,
  axis: SheetAxis,
  lineIds: readonly string[],
): string[] | null {
  const allIds = listAllLineIds(axisName, axis);
  const unseenIds = new Set(lineIds);
  const lastIndex = allIds.findIndex((id) => unseenIds.delete(id) && unseenIds.size === 0);
  return lastIndex < 0 ? null : allIds.slice(0, Math.max(lastIndex + 1, axis.ids.length));
}

/** Returns null if `beforeId` is unknown. Ids that the axis already has stay where they are. */
export function insertLines(
  axisName: AxisName,
  axis: SheetAxis,
  beforeId: string,
  lineIds: readonly string[],
): SheetAxis | null {
  const ids = listIdsThrough(axisName, axis, [beforeId]);
  if (!ids) return null;
  const existingIds = new Set(ids);
  const newIds = [...new Set(lineIds)].filter(
    (id) => !existingIds.has(id) && getDefaultLineIndex(axisName, id) === null,
  );
  const index = ids.indexOf(beforeId);
  return { ...axis, ids: [...ids.slice(0, index), ...newIds, ...ids.slice(index)] };
}

/** Returns null if one of `lineIds` is unknown. */
export function deleteLines(
  axisName: AxisName,
  axis: SheetAxis,
  lineIds: readonly string[],
): SheetAxis | null {
  const ids = listIdsThrough(axisName, axis, lineIds);
  return ids && { ids, deletedIds: [...new Set([...axis.deletedIds, ...lineIds])] };
}

/** Keeps as many default lines as the axis had, since the last of them may have been filled. */
export function restoreLines(
  axisName: AxisName,
  axis: SheetAxis,
  lineIds: readonly string[],
): SheetAxis {
  const restoredIds = new Set(lineIds);
  return {
    ids: listAllLineIds(axisName, axis),
    deletedIds: axis.deletedIds.filter((id) => !restoredIds.has(id)),
  };
}
