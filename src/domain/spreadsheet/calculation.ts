import { createWorkbook, type CellInput, type CellPosition, type CellValue } from '../../formula';
import type { CellStore } from './cellStore';
import type { GridPosition, GridRange } from './range';
import { isFormula, parseLiteral, toEngineInput } from './rawInput';
import { getSheetOrThrow, type SheetLayout, type WorkbookLayout } from './sheetLayout';
import { toA1Formula } from './storedFormula';

/** The formula engine over one structure of the workbook. */
export type Calculation = {
  /** Calculates whatever the cell needs, however long that takes. */
  getValue(sheetId: string, position: GridPosition): CellValue;
  /** Returns undefined for a cell that still needs calculation. */
  peekValue(sheetId: string, position: GridPosition): CellValue | undefined;
  /** Works for about `timeoutMs` and returns whether it finished. The next call resumes. */
  calculateRange(sheetId: string, range: GridRange, timeoutMs: number): boolean;
  /** The cells that the array formula at `position`, or spilling into it, fills. */
  getSpillArea(sheetId: string, position: GridPosition): GridRange | undefined;
  /** Rereads the cell from the store. */
  refreshCell(sheetId: string, position: GridPosition): void;
  /** Recalculates TODAY, NOW and the random functions. */
  refreshVolatileCells(): void;
};

export function createCalculation(layout: WorkbookLayout, store: CellStore): Calculation {
  function readInput(sheet: SheetLayout, position: GridPosition): CellInput {
    const { raw, importedValue } = store.getContent(sheet, position);
    if (!isFormula(raw)) return toEngineInput(parseLiteral(raw));
    if (importedValue !== undefined) return toEngineInput(importedValue);
    return toA1Formula(raw, sheet, layout);
  }

  const workbook = createWorkbook(
    layout.sheets.map((sheet) => ({
      name: sheet.name,
      ...store.getBounds(sheet),
      getInput: (rowIndex, columnIndex) => readInput(sheet, { rowIndex, columnIndex }),
    })),
  );

  function getSheetIndex(sheetId: string): number {
    return layout.sheets.indexOf(getSheetOrThrow(layout, sheetId));
  }

  function toCellPosition(sheetId: string, { rowIndex, columnIndex }: GridPosition): CellPosition {
    return { sheetIndex: getSheetIndex(sheetId), rowIndex, columnIndex };
  }

  return {
    getValue: (sheetId, position) => workbook.getValue(toCellPosition(sheetId, position)),
    peekValue: (sheetId, position) => workbook.peekValue(toCellPosition(sheetId, position)),
    calculateRange: (sheetId, range, timeoutMs) =>
      workbook.calculateArea({ ...range, sheetIndex: getSheetIndex(sheetId) }, timeoutMs),
    getSpillArea: (sheetId, position) => workbook.getSpillArea(toCellPosition(sheetId, position)),
    refreshCell: (sheetId, position) =>
      workbook.setCell(
        toCellPosition(sheetId, position),
        readInput(getSheetOrThrow(layout, sheetId), position),
      ),
    refreshVolatileCells: workbook.refreshVolatileCells,
  };
}
