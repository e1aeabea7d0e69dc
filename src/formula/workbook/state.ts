import { compileFormula } from '../compiler/programCache';
import type { SheetRows, SheetSource } from '../types';
import type { Sheet, WorkbookState } from './model';
import { resolveCell } from './scheduler';

// The size of the app's largest sheet, so that A:A has the same length as an array in all of them.
const MIN_ARRAY_ROW_COUNT = 5000;
const MIN_ARRAY_COLUMN_COUNT = 200;

function createSource({ name, rows }: SheetRows): SheetSource {
  return {
    name,
    rowCount: rows.length,
    columnCount: rows.reduce((columnCount, row) => Math.max(columnCount, row.length), 0),
    getInput: (rowIndex, columnIndex) => rows[rowIndex]?.[columnIndex] ?? null,
  };
}

function createSheet(workbook: WorkbookState, source: SheetSource, index: number): Sheet {
  return {
    workbook,
    index,
    source,
    columns: [],
    usedRowCount: source.rowCount,
    usedColumnCount: source.columnCount,
    programsByShape: new Map(),
    rangeNodesByKey: new Map(),
    wideRangeNodes: [],
    blockedSpills: new Set(),
  };
}

export function createWorkbookState(sheets: readonly (SheetRows | SheetSource)[]): WorkbookState {
  const sources = sheets.map((sheet) => ('rows' in sheet ? createSource(sheet) : sheet));
  const workbook: WorkbookState = {
    sheets: [],
    arrayRowCount: Math.max(MIN_ARRAY_ROW_COUNT, ...sources.map(({ rowCount }) => rowCount)),
    arrayColumnCount: Math.max(
      MIN_ARRAY_COLUMN_COUNT,
      ...sources.map(({ columnCount }) => columnCount),
    ),
    volatileCells: new Set(),
    spillsByAnchor: new Map(),
    spillQueue: [],
    spillWork: new Map(),
    stack: [],
    callDepth: 0,
    deadline: Infinity,
    workSinceClockCheck: 0,
    resolveCell,
    compileFormula,
  };
  workbook.sheets = sources.map((source, index) => createSheet(workbook, source, index));
  return workbook;
}
