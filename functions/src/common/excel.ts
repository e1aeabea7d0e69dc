import { CELL_PADDING, estimateCellWidth } from '../../../src/domain/spreadsheet/valueFitting';

// Excel measures a column in digits of its default font, and the grid in points. Both include their
// own padding, so a converted column fits as many digits as the original.

/** Five pixels, where a digit has seven. */
export const EXCEL_CELL_PADDING = 5 / 7;
const GRID_DIGIT_WIDTH = estimateCellWidth('0') - 2 * CELL_PADDING;

export function toGridWidth(excelWidth: number): number {
  return Math.round((excelWidth - EXCEL_CELL_PADDING) * GRID_DIGIT_WIDTH + 2 * CELL_PADDING);
}

export function toExcelWidth(gridWidth: number): number {
  return (gridWidth - 2 * CELL_PADDING) / GRID_DIGIT_WIDTH + EXCEL_CELL_PADDING;
}
