import { createWorkbook, type CellInput, type CellValue } from '../../formula';
import type { CellStore } from './cellStore';
import { listIndexes, type GridPosition } from './range';
import { isFormula, parseLiteral, toEngineInput } from './rawInput';
import type { SheetLayout, WorkbookLayout } from './sheetLayout';
import { toA1Formula } from './storedFormula';

/** The formula engine over one structure of the workbook. */
export type Calculation = {
  getValue(sheet: SheetLayout, position: GridPosition): CellValue;
  /** Rereads the cell from the store. */
  refreshCell(sheet: SheetLayout, position: GridPosition): void;
};

export function createCalculation(layout: WorkbookLayout, store: CellStore): Calculation {
  const sheetIndexes = new Map(layout.sheets.map(({ id }, index) => [id, index]));

  function readInput(sheet: SheetLayout, position: GridPosition): CellInput {
    const { raw, importedValue } = store.getContent(sheet, position);
    if (importedValue !== undefined) return toEngineInput(importedValue);
    return isFormula(raw) ? toA1Formula(raw, sheet, layout) : toEngineInput(parseLiteral(raw));
  }

  const workbook = createWorkbook(
    layout.sheets.map((sheet) => {
      const { rowCount, columnCount } = store.getBounds(sheet);
      const rows = listIndexes(0, rowCount - 1).map((rowIndex) =>
        listIndexes(0, columnCount - 1).map((columnIndex) =>
          readInput(sheet, { rowIndex, columnIndex }),
        ),
      );
      return { name: sheet.name, rows };
    }),
  );

  return {
    getValue: (sheet, position) =>
      workbook.getValue({ ...position, sheetIndex: sheetIndexes.get(sheet.id) ?? 0 }),
    refreshCell: (sheet, position) =>
      workbook.setCell(
        { ...position, sheetIndex: sheetIndexes.get(sheet.id) ?? 0 },
        readInput(sheet, position),
      ),
  };
}
