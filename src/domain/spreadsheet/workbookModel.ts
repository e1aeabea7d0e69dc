import type { CellValue } from '../../formula';
import { isLive, type Cell, type CellChunk, type Comment, type Sheet } from '../entities';
import type { CellFormat } from '../fields';
import { parseCellId } from '../ids';
import { createCalculation, type Calculation } from './calculation';
import { createCellStore, type CellContent } from './cellStore';
import { formatValue } from './displayText';
import { formatCellLabel, type GridPosition, type GridSize } from './range';
import { isFormula } from './rawInput';
import {
  createWorkbookLayout,
  getSheetOrThrow,
  getSheetSize,
  hasSameStructure,
  locateCell,
  type WorkbookLayout,
} from './sheetLayout';
import { toA1Formula } from './storedFormula';
import { extendSize, trimSize } from './usedSize';

type WorkbookEntities = {
  /** Tombstones included, so that references to deleted sheets become #REF!. */
  sheets: readonly Sheet[];
  cells: readonly Cell[];
  cellChunks: readonly CellChunk[];
};

export type CalculatedCell = {
  /** Raw input with its formula in A1 notation; "" for an empty or spilled cell. */
  input: string;
  value: CellValue;
  /** `value` in the cell's number format. */
  text: string;
  format: CellFormat;
  note: string;
};

/**
 * The sheets of one thread in A1 terms. Chunks are decoded and formulas calculated on demand.
 * A `sheetId` parameter must name a live sheet.
 */
export type WorkbookModel = Omit<Calculation, 'refreshCell' | 'refreshVolatileCells'> & {
  locale: string;
  getLayout(): WorkbookLayout;
  /** The stored content of a cell. Calculates nothing. */
  getContent(sheetId: string, position: GridPosition): CellContent;
  getInput(sheetId: string, position: GridPosition): string;
  getCell(sheetId: string, position: GridPosition): CalculatedCell;
  /** A size that holds every stored cell, and may exceed them. Decodes and calculates nothing. */
  getBounds(sheetId: string): GridSize;
  /** From A1 to the last row and column that hold input, a spilled value or a note. */
  getUsedSize(sheetId: string): GridSize;
  /** "B7"; null if the cell's row, column or sheet is deleted. */
  getCellLabel(cellId: string): string | null;
  /** Converts stored raw input of `cellId`, such as a conflict's losing text, to A1 notation. */
  toA1Input(cellId: string, raw: string): string;
  /** The cell of each live comment, resolved or not. Empty until `setComments` is called. */
  getCellIdsByCommentId(): ReadonlyMap<string, string>;
  setComments(comments: readonly Comment[]): void;
  setSheets(sheets: readonly Sheet[]): void;
  setChunks(chunks: readonly CellChunk[]): void;
  /** `cell` is undefined when the operation that created it was refused. */
  setCell(cellId: string, cell: Cell | undefined): void;
};

export function createWorkbookModel(
  entities: WorkbookEntities,
  locale: string = 'en-US',
): WorkbookModel {
  const store = createCellStore();
  store.setChunks(entities.cellChunks);
  for (const cell of entities.cells) store.setCell(cell.id, cell);
  let layout = createWorkbookLayout(entities.sheets);
  let calculation: Calculation | null = null;
  let hasNewInput = false;
  let cellIdsByCommentId = new Map<string, string>();

  function getCalculation(): Calculation {
    // As in Excel, an edit updates NOW and RAND: once, however many cells it changed.
    if (hasNewInput) calculation?.refreshVolatileCells();
    hasNewInput = false;
    return (calculation ??= createCalculation(layout, store));
  }

  function getContent(sheetId: string, position: GridPosition): CellContent {
    return store.getContent(getSheetOrThrow(layout, sheetId), position);
  }

  function convertRaw(sheetId: string, raw: string): string {
    const sheet = layout.getSheet(sheetId);
    return sheet && isFormula(raw) ? toA1Formula(raw, sheet, layout) : raw;
  }

  function getValue(sheetId: string, position: GridPosition): CellValue {
    return getCalculation().getValue(sheetId, position);
  }

  function getCell(sheetId: string, position: GridPosition): CalculatedCell {
    const { raw, format, note } = getContent(sheetId, position);
    const value = getValue(sheetId, position);
    const text = formatValue(value, format.numberFormat, locale);
    return { input: convertRaw(sheetId, raw), value, text, format, note };
  }

  function getUsedSize(sheetId: string): GridSize {
    const sheet = getSheetOrThrow(layout, sheetId);
    const inputSize = trimSize(store.getBounds(sheet), (rowIndex, columnIndex) => {
      const { raw, note } = store.getContent(sheet, { rowIndex, columnIndex });
      return raw !== '' || note !== '';
    });
    return extendSize(
      inputSize,
      getSheetSize(sheet),
      (rowIndex, columnIndex) => getValue(sheetId, { rowIndex, columnIndex }) !== null,
    );
  }

  return {
    locale,
    getLayout: () => layout,
    getContent,
    getInput: (sheetId, position) => convertRaw(sheetId, getContent(sheetId, position).raw),
    getValue,
    peekValue: (sheetId, position) => getCalculation().peekValue(sheetId, position),
    calculateRange: (sheetId, range, timeoutMs) =>
      getCalculation().calculateRange(sheetId, range, timeoutMs),
    getSpillArea: (sheetId, position) => getCalculation().getSpillArea(sheetId, position),
    getBounds: (sheetId) => store.getBounds(getSheetOrThrow(layout, sheetId)),
    getCell,
    getUsedSize,
    getCellLabel(cellId) {
      const position = locateCell(layout, cellId);
      return position && formatCellLabel(position);
    },
    toA1Input: (cellId, raw) => convertRaw(parseCellId(cellId).sheetId, raw),
    getCellIdsByCommentId: () => cellIdsByCommentId,
    setComments(comments) {
      cellIdsByCommentId = new Map(
        comments.filter(isLive).map(({ id, targetId }) => [id, targetId]),
      );
    },
    setSheets(sheets) {
      const previousLayout = layout;
      layout = createWorkbookLayout(sheets, previousLayout);
      if (!hasSameStructure(previousLayout, layout)) calculation = null;
    },
    setChunks(chunks) {
      store.setChunks(chunks);
      calculation = null;
    },
    setCell(cellId, cell) {
      const position = locateCell(layout, cellId);
      const previousRaw = position && getContent(position.sheetId, position).raw;
      store.setCell(cellId, cell);
      if (position && getContent(position.sheetId, position).raw !== previousRaw) {
        calculation?.refreshCell(position.sheetId, position);
        hasNewInput = true;
      }
    },
  };
}
