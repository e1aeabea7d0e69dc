import { isLive, type Sheet, type SheetAxis } from '../entities';
import { getCellId, parseCellId } from '../ids';
import { sortByOrder } from '../order';
import { getDefaultLineId, getDefaultLineIndex, listAllLineIds, type AxisName } from '../sheetAxis';
import type { GridPosition, GridSize, SheetPosition } from './range';

/** Four columns fit beside the row headers of a phone that is 390 points wide. */
export const DEFAULT_COLUMN_WIDTH = 86;

/** Converts between the stable ids of an axis and the indexes that users see. */
export type AxisLayout = {
  /** The number of live lines. A formula may refer to lines past it, which are always empty. */
  lineCount: number;
  /** True while every line has its default id, so that ids read as A1 notation. */
  isDefault: boolean;
  getId(index: number): string;
  /** null for a deleted or unknown line. */
  getIndex(lineId: string): number | null;
  /** The number of live lines before `lineId`, which may be deleted; null for an unknown line. */
  countLinesBefore(lineId: string): number | null;
  /** The index that the line at `index` had before any insert or delete; null if inserted. */
  getDefaultIndex(index: number): number | null;
  /** The number of live lines up to and including the first `defaultIdCount` default lines. */
  countLinesThroughDefaults(defaultIdCount: number): number;
};

export type SheetLayout = {
  id: string;
  /** Unique among the live sheets of the thread, unlike `entity.name`. */
  name: string;
  entity: Sheet;
  rows: AxisLayout;
  columns: AxisLayout;
};

export type WorkbookLayout = {
  /** The live sheets in tab order. */
  sheets: readonly SheetLayout[];
  getSheet(sheetId: string): SheetLayout | undefined;
  /** Ignores letter case. */
  findSheetByName(name: string): SheetLayout | undefined;
  isSheetDeleted(sheetId: string): boolean;
};

function createAxisLayout(axisName: AxisName, axis: SheetAxis): AxisLayout {
  const deletedIds = new Set(axis.deletedIds);
  const liveIds: string[] = [];
  const defaultIndexes: (number | null)[] = [];
  const precedingCounts = new Map<string, number>();
  let defaultIdCount = 0;
  for (const lineId of listAllLineIds(axisName, axis)) {
    precedingCounts.set(lineId, liveIds.length);
    const defaultIndex = getDefaultLineIndex(axisName, lineId);
    if (defaultIndex !== null) defaultIdCount += 1;
    if (deletedIds.has(lineId)) continue;
    liveIds.push(lineId);
    defaultIndexes.push(defaultIndex);
  }
  // Past the listed lines, the default ids continue at this distance from their own indexes.
  const tailOffset = liveIds.length - defaultIdCount;

  function countLinesBefore(lineId: string): number | null {
    const precedingCount = precedingCounts.get(lineId);
    if (precedingCount !== undefined) return precedingCount;
    const defaultIndex = getDefaultLineIndex(axisName, lineId);
    return defaultIndex === null ? null : defaultIndex + tailOffset;
  }

  return {
    lineCount: liveIds.length,
    isDefault: tailOffset === 0 && deletedIds.size === 0,
    getId: (index) => liveIds[index] ?? getDefaultLineId(axisName, index - tailOffset),
    getIndex: (lineId) => (deletedIds.has(lineId) ? null : countLinesBefore(lineId)),
    countLinesBefore,
    getDefaultIndex: (index) => defaultIndexes[index] ?? null,
    countLinesThroughDefaults(count) {
      if (count === 0) return 0;
      const lastId = getDefaultLineId(axisName, count - 1);
      return (countLinesBefore(lastId) ?? 0) + (deletedIds.has(lastId) ? 0 : 1);
    },
  };
}

/** Reuses the layout of an equal axis, so that callers can detect a structure change by identity. */
function updateAxisLayout(axisName: AxisName, sheet: Sheet, previous?: SheetLayout): AxisLayout {
  const axis = sheet[axisName];
  const isUnchanged = JSON.stringify(previous?.entity[axisName]) === JSON.stringify(axis);
  return previous && isUnchanged ? previous[axisName] : createAxisLayout(axisName, axis);
}

export function createWorkbookLayout(
  sheetEntities: readonly Sheet[],
  previous?: WorkbookLayout,
): WorkbookLayout {
  const sheetsByName = new Map<string, SheetLayout>();
  const sheetsById = new Map<string, SheetLayout>();
  for (const entity of sortByOrder(sheetEntities.filter(isLive))) {
    // Two people can add a sheet of the same name concurrently.
    let name = entity.name;
    for (let suffix = 2; sheetsByName.has(name.toLowerCase()); suffix += 1) {
      name = `${entity.name} (${suffix})`;
    }
    const previousSheet = previous?.getSheet(entity.id);
    const rows = updateAxisLayout('rows', entity, previousSheet);
    const columns = updateAxisLayout('columns', entity, previousSheet);
    const sheet = { id: entity.id, name, entity, rows, columns };
    sheetsByName.set(name.toLowerCase(), sheet);
    sheetsById.set(entity.id, sheet);
  }
  const deletedIds = new Set(sheetEntities.filter((sheet) => !isLive(sheet)).map(({ id }) => id));
  return {
    sheets: [...sheetsById.values()],
    getSheet: (sheetId) => sheetsById.get(sheetId),
    findSheetByName: (name) => sheetsByName.get(name.toLowerCase()),
    isSheetDeleted: (sheetId) => deletedIds.has(sheetId),
  };
}

export function getCellIdAt(sheet: SheetLayout, { rowIndex, columnIndex }: GridPosition): string {
  const rowId = sheet.rows.getId(rowIndex);
  return getCellId({ sheetId: sheet.id, rowId, columnId: sheet.columns.getId(columnIndex) });
}

/** Returns null if the cell's row, column or sheet is deleted. */
export function locateCell(layout: WorkbookLayout, cellId: string): SheetPosition | null {
  const { sheetId, rowId, columnId } = parseCellId(cellId);
  const sheet = layout.getSheet(sheetId);
  const rowIndex = sheet?.rows.getIndex(rowId) ?? null;
  const columnIndex = sheet?.columns.getIndex(columnId) ?? null;
  return rowIndex === null || columnIndex === null ? null : { sheetId, rowIndex, columnIndex };
}

export function getColumnWidth(sheet: SheetLayout, columnIndex: number): number {
  return sheet.entity.columnWidths[sheet.columns.getId(columnIndex)] ?? DEFAULT_COLUMN_WIDTH;
}

export function getSheetOrThrow(layout: WorkbookLayout, sheetId: string): SheetLayout {
  const sheet = layout.getSheet(sheetId);
  if (!sheet) throw new RangeError(`sheetId "${sheetId}" is not a live sheet`);
  return sheet;
}

export function getSheetSize({ rows, columns }: SheetLayout): GridSize {
  return { rowCount: rows.lineCount, columnCount: columns.lineCount };
}

/** Whether A1 references mean the same in both layouts. */
export function hasSameStructure(left: WorkbookLayout, right: WorkbookLayout): boolean {
  return (
    left.sheets.length === right.sheets.length &&
    left.sheets.every(({ id, name, rows, columns }, index) => {
      const other = right.sheets[index];
      return (
        other?.id === id && other.name === name && other.rows === rows && other.columns === columns
      );
    })
  );
}

/** The sheet that a reference names, or both ends of a span such as Jan:Dec. Empty if unknown. */
export function findReferencedSheets(layout: WorkbookLayout, name: string): SheetLayout[] {
  const endNames = layout.findSheetByName(name) ? [name] : name.split(':');
  const sheets = endNames.flatMap((endName) => layout.findSheetByName(endName) ?? []);
  return sheets.length === endNames.length ? sheets : [];
}
