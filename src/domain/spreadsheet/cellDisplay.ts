import type { CellColor } from '../fields';
import { formatValue, getAlignment, type Alignment } from './displayText';
import { listIndexes, type GridPosition } from './range';
import { isFormula, parseLiteral } from './rawInput';
import { getCellIdAt, type SheetLayout } from './sheetLayout';
import type { WorkbookModel } from './workbookModel';

const PREVIEW_ROW_COUNT = 8;
const PREVIEW_COLUMN_COUNT = 4;
const EMPTY_PREVIEW_LINE_COUNT = 3;

/** Everything that decides how a cell is drawn. All fields are primitives, so props compare fast. */
export type CellDisplay = {
  text: string;
  kind: 'empty' | 'text' | 'value' | 'error' | 'calculating';
  alignment: Alignment;
  isBold: boolean;
  isItalic: boolean;
  textColor: CellColor | null;
  fillColor: CellColor | null;
  hasComment: boolean;
  hasNote: boolean;
};

export type SheetPreview = {
  name: string;
  rows: CellDisplay[][];
  hiddenRowCount: number;
  hiddenColumnCount: number;
};

export type DisplaySource = {
  model: WorkbookModel;
  /** The cells that have an unresolved comment. */
  commentedCellIds: ReadonlySet<string>;
};

function getDisplayKind(value: ReturnType<WorkbookModel['peekValue']>): CellDisplay['kind'] {
  if (value === undefined) return 'calculating';
  if (value === null) return 'empty';
  if (typeof value === 'object') return 'error';
  return typeof value === 'string' ? 'text' : 'value';
}

/** Calculates nothing: formulas and spills have values only after `model.calculateRange`. */
export function getCellDisplay(
  { model, commentedCellIds }: DisplaySource,
  sheet: SheetLayout,
  position: GridPosition,
): CellDisplay {
  const { raw, format, note } = model.getContent(sheet.id, position);
  const calculatedValue = model.peekValue(sheet.id, position);
  const value =
    calculatedValue === undefined && !isFormula(raw) ? parseLiteral(raw) : calculatedValue;
  return {
    text: formatValue(value ?? null, format.numberFormat, model.locale),
    kind: getDisplayKind(value),
    alignment: getAlignment(value ?? null, format),
    isBold: format.bold ?? false,
    isItalic: format.italic ?? false,
    textColor: format.textColor ?? null,
    fillColor: format.fillColor ?? null,
    hasComment: commentedCellIds.has(getCellIdAt(sheet, position)),
    hasNote: note !== '',
  };
}

function countPreviewLines(usedCount: number, maximumCount: number): number {
  return usedCount === 0 ? EMPTY_PREVIEW_LINE_COUNT : Math.min(usedCount, maximumCount);
}

/** The top left corner of a sheet, as a document shows it. */
export function createSheetPreview(source: DisplaySource, sheet: SheetLayout): SheetPreview {
  const usedSize = source.model.getUsedSize(sheet.id);
  const bottom = countPreviewLines(usedSize.rowCount, PREVIEW_ROW_COUNT) - 1;
  const right = countPreviewLines(usedSize.columnCount, PREVIEW_COLUMN_COUNT) - 1;
  source.model.calculateRange(sheet.id, { top: 0, left: 0, bottom, right }, Infinity);
  return {
    name: sheet.name,
    rows: listIndexes(0, bottom).map((rowIndex) =>
      listIndexes(0, right).map((columnIndex) =>
        getCellDisplay(source, sheet, { rowIndex, columnIndex }),
      ),
    ),
    hiddenRowCount: Math.max(0, usedSize.rowCount - PREVIEW_ROW_COUNT),
    hiddenColumnCount: Math.max(0, usedSize.columnCount - PREVIEW_COLUMN_COUNT),
  };
}
