import type { CellValue } from '../../formula';
import type { Cell, CellChunk } from '../entities';
import type { CellFormat } from '../fields';
import { parseCellId } from '../ids';
import { getOrCreate } from '../maps';
import { createImportedCells, type ImportedCells } from './importedCells';
import type { GridPosition, GridSize } from './range';
import type { AxisLayout, SheetLayout } from './sheetLayout';

/** An imported cell with its edits applied. */
export type CellContent = {
  /** Raw input with stored formulas; "" for an empty cell. */
  raw: string;
  format: CellFormat;
  note: string;
  importedValue?: CellValue;
};

export type CellStore = {
  getContent(sheet: SheetLayout, position: GridPosition): CellContent;
  /** A size that holds every cell with content. Decodes no chunk. */
  getBounds(sheet: SheetLayout): GridSize;
  /** `cell` is undefined when the operation that created it was refused. */
  setCell(cellId: string, cell: Cell | undefined): void;
  setChunks(chunks: readonly CellChunk[]): void;
};

type EditedRows = Map<string, Map<string, Cell>>;

const EMPTY_CELL_CONTENT: CellContent = { raw: '', format: {}, note: '' };

function countEditedLines(axis: AxisLayout, lineIds: Iterable<string>): number {
  let lineCount = 0;
  for (const lineId of lineIds) lineCount = Math.max(lineCount, (axis.getIndex(lineId) ?? -1) + 1);
  return lineCount;
}

export function createCellStore(): CellStore {
  const editedRowsBySheet = new Map<string, EditedRows>();
  const editedColumnIdsBySheet = new Map<string, Set<string>>();
  let importedCellsBySheet = new Map<string, ImportedCells>();

  function getImportedContent(sheet: SheetLayout, position: GridPosition): CellContent {
    const importedCells = importedCellsBySheet.get(sheet.id);
    if (!importedCells) return EMPTY_CELL_CONTENT;
    const rowIndex = sheet.rows.getDefaultIndex(position.rowIndex);
    const columnIndex = sheet.columns.getDefaultIndex(position.columnIndex);
    if (rowIndex === null || columnIndex === null) return EMPTY_CELL_CONTENT;
    const cell = importedCells.getCell(rowIndex, columnIndex);
    if (!cell) return EMPTY_CELL_CONTENT;
    const { raw, format = EMPTY_CELL_CONTENT.format, note = '', importedValue } = cell;
    return { raw: String(raw), format, note, importedValue };
  }

  function getContent(sheet: SheetLayout, position: GridPosition): CellContent {
    const imported = getImportedContent(sheet, position);
    const cell = editedRowsBySheet
      .get(sheet.id)
      ?.get(sheet.rows.getId(position.rowIndex))
      ?.get(sheet.columns.getId(position.columnIndex));
    if (!cell) return imported;
    const raw = cell.raw ?? imported.raw;
    return {
      raw,
      format: { ...imported.format, ...cell.format },
      note: cell.note ?? imported.note,
      importedValue: raw === imported.raw ? imported.importedValue : undefined,
    };
  }

  function getBounds({ id, rows, columns }: SheetLayout): GridSize {
    const importedSize = importedCellsBySheet.get(id)?.size ?? { rowCount: 0, columnCount: 0 };
    return {
      rowCount: Math.max(
        rows.countLinesThroughDefaults(importedSize.rowCount),
        countEditedLines(rows, editedRowsBySheet.get(id)?.keys() ?? []),
      ),
      columnCount: Math.max(
        columns.countLinesThroughDefaults(importedSize.columnCount),
        countEditedLines(columns, editedColumnIdsBySheet.get(id) ?? []),
      ),
    };
  }

  function setCell(cellId: string, cell: Cell | undefined): void {
    const { sheetId, rowId, columnId } = parseCellId(cellId);
    const editedRows = getOrCreate(editedRowsBySheet, sheetId, (): EditedRows => new Map());
    const editedRow = getOrCreate(editedRows, rowId, () => new Map<string, Cell>());
    getOrCreate(editedColumnIdsBySheet, sheetId, () => new Set<string>()).add(columnId);
    if (cell) editedRow.set(columnId, cell);
    else editedRow.delete(columnId);
  }

  function setChunks(chunks: readonly CellChunk[]): void {
    const sheetIds = [...new Set(chunks.map((chunk) => chunk.sheetId))];
    importedCellsBySheet = new Map(
      sheetIds.map((sheetId) => [
        sheetId,
        createImportedCells(chunks.filter((chunk) => chunk.sheetId === sheetId)),
      ]),
    );
  }

  return { getContent, getBounds, setCell, setChunks };
}
