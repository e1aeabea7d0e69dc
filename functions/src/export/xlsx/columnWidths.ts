import {
  DEFAULT_COLUMN_WIDTH,
  getColumnWidth,
  type GridSize,
  listIndexes,
  type SheetLayout,
  type WorkbookModel,
} from '../../../../src/domain/spreadsheet';
import { EXCEL_CELL_PADDING, toExcelWidth } from '../../common/excel';

/** In digits. It fits the same values as the grid's default column at its smallest font size. */
export const DEFAULT_EXCEL_WIDTH = 12;
/** Formatting every value of a large sheet would take seconds. */
const MEASURED_ROW_COUNT = 100;

/**
 * The width of each column in digits, or undefined for the default. The grid shrinks a number that
 * is too wide, where Excel shows ####, so a column widens to fit the numbers of its first rows.
 */
export function listColumnWidths(
  model: WorkbookModel,
  sheet: SheetLayout,
  { rowCount, columnCount }: GridSize,
): (number | undefined)[] {
  const rowIndexes = listIndexes(0, Math.min(rowCount, MEASURED_ROW_COUNT) - 1);

  function measureNumber(rowIndex: number, columnIndex: number): number {
    const { value, text } = model.getCell(sheet.id, { rowIndex, columnIndex });
    return typeof value === 'number' ? text.length + EXCEL_CELL_PADDING : 0;
  }

  return listIndexes(0, columnCount - 1).map((columnIndex) => {
    const gridWidth = getColumnWidth(sheet, columnIndex);
    const width = Math.max(
      gridWidth === DEFAULT_COLUMN_WIDTH ? DEFAULT_EXCEL_WIDTH : toExcelWidth(gridWidth),
      ...rowIndexes.map((rowIndex) => measureNumber(rowIndex, columnIndex)),
    );
    return width === DEFAULT_EXCEL_WIDTH ? undefined : width;
  });
}
