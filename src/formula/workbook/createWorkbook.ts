import { LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import type {
  Area,
  CellInput,
  CellPosition,
  CellValue,
  SheetArea,
  SheetRows,
  SheetSource,
  Workbook,
} from '../types';
import type { Scalar } from '../values/types';
import { TIMEOUT_SIGNAL } from './deadline';
import { applyEdit } from './edits';
import { createInvalidation, markDirty, propagateChanges, type Invalidation } from './invalidation';
import { getColumn, type Column } from './model';
import { abandonStack, calculateFinalValue, peekCell } from './scheduler';
import { resetSpillWork } from './spills';
import { createWorkbookState } from './state';

function toCellValue(value: Scalar): CellValue {
  return typeof value === 'object' && value !== null ? { error: value.error } : value;
}

/** Reads no cell: each one is loaded, parsed and calculated when its value is first needed. */
export function createWorkbook(sheets: readonly (SheetRows | SheetSource)[]): Workbook {
  const state = createWorkbookState(sheets);
  let revision = 0;
  let progress: { areaKey: string; rowIndex: number } | undefined;

  function getColumnAt({ sheetIndex, rowIndex, columnIndex }: CellPosition): Column {
    const sheet = state.sheets[sheetIndex];
    const isRowValid = rowIndex >= 0 && rowIndex <= LAST_ROW_INDEX;
    if (sheet && isRowValid && columnIndex >= 0 && columnIndex <= LAST_COLUMN_INDEX) {
      return getColumn(sheet, columnIndex);
    }
    throw new RangeError(
      `No cell at sheetIndex ${sheetIndex}, rowIndex ${rowIndex}, columnIndex ${columnIndex}`,
    );
  }

  function invalidate(markChanges: (invalidation: Invalidation) => void): void {
    abandonStack(state);
    const invalidation = createInvalidation();
    resetSpillWork(invalidation, state);
    markChanges(invalidation);
    propagateChanges(invalidation);
    revision++;
  }

  function setCell(position: CellPosition, input: CellInput): void {
    const column = getColumnAt(position);
    invalidate((invalidation) => applyEdit(invalidation, column, position.rowIndex, input));
  }

  function getValue(position: CellPosition): CellValue {
    const column = getColumnAt(position);
    const value = peekCell(column, position.rowIndex);
    if (value !== undefined) return toCellValue(value);
    abandonStack(state);
    return toCellValue(calculateFinalValue(column, position.rowIndex));
  }

  function peekValue(position: CellPosition): CellValue | undefined {
    const value = peekCell(getColumnAt(position), position.rowIndex);
    return value === undefined ? undefined : toCellValue(value);
  }

  function calculateArea(area: SheetArea, timeoutMs: number): boolean {
    const { sheetIndex, top, left, bottom, right } = area;
    if (top > bottom || left > right) return true;
    getColumnAt({ sheetIndex, rowIndex: top, columnIndex: left });
    const { sheet } = getColumnAt({ sheetIndex, rowIndex: bottom, columnIndex: right });
    const areaKey = [revision, sheetIndex, top, left, bottom, right].join();
    if (progress?.areaKey !== areaKey) progress = { areaKey, rowIndex: top };
    state.deadline = Date.now() + timeoutMs;
    try {
      const columns: Column[] = [];
      for (let index = left; index <= right; index++) columns.push(getColumn(sheet, index));
      for (; progress.rowIndex <= bottom; progress.rowIndex++) {
        for (let index = 0; index < columns.length; index++)
          calculateFinalValue(columns[index]!, progress.rowIndex);
      }
      progress = undefined;
      return true;
    } catch (signal) {
      if (signal === TIMEOUT_SIGNAL) return false;
      throw signal;
    } finally {
      state.deadline = Infinity;
    }
  }

  function getSpillArea(position: CellPosition): Area | undefined {
    getValue(position);
    const column = getColumnAt(position);
    const anchor = column.formulas[position.rowIndex];
    const spill = anchor ? state.spillsByAnchor.get(anchor) : column.spills?.[position.rowIndex];
    return spill?.state === 'written' ? { ...spill.area } : undefined;
  }

  function refreshVolatileCells(): void {
    if (state.volatileCells.size === 0) return;
    invalidate((invalidation) =>
      state.volatileCells.forEach((cell) => markDirty(invalidation, cell)),
    );
  }

  return {
    setCell,
    getValue,
    peekValue,
    calculateArea,
    getSpillArea,
    refreshVolatileCells,
  };
}
