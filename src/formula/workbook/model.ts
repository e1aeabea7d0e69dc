import type { Area, CellInput, FormulaProblem, SheetSource } from '../types';
import type { Matrix } from '../values/matrix';
import type { Reference } from '../values/reference';
import type { Summary } from '../values/summary';
import type { Scalar, Value } from '../values/types';

/** The values of the LET and LAMBDA names in scope, by slot. */
export type Variables = readonly (Value | undefined)[];

export type Evaluator = (cell: FormulaCell, variables: Variables) => Value;

/** An area whose relative edges are offsets from the formula's cell. */
export type RelativeArea = Area & {
  sheet: Sheet;
  /** If set, the top and bottom are in the cell's `rowOffsets`, at this slot and `bottomSlot`. */
  topSlot: number | undefined;
  bottomSlot: number | undefined;
  isTopRelative: boolean;
  isLeftRelative: boolean;
  isBottomRelative: boolean;
  isRightRelative: boolean;
};

/** A compiled formula, shared by the cells of a sheet that differ only in their operands. */
export type Program = {
  evaluate: Evaluator;
  precedents: RelativeArea[];
  /** The height of the syntax tree, which bounds the call stack that `evaluate` needs. */
  depth: number;
  canSpill: boolean;
  isVolatile: boolean;
  /** SUBTOTAL and AGGREGATE skip the cells whose formulas call either. */
  hasSubtotal: boolean;
  problem: FormulaProblem | undefined;
};

/** What is written in a formula but left out of its program, which reads it by slot. */
export type Operands = {
  constants: number[];
  /** The row of each cell reference: an offset from the formula's row, or from 0 if absolute. */
  rowOffsets: number[];
};

export type CompiledFormula = Operands & { program: Program };

type FormulaState = 'dirty' | 'calculating' | 'clean' | 'circular' | 'removed';

export type FormulaCell = CompiledFormula & {
  column: Column;
  rowIndex: number;
  state: FormulaState;
  /** The shared references of the large precedents, by index. Undefined until first calculated. */
  ranges: readonly (Reference | undefined)[] | undefined;
};

/** Most cells have at most one dependent, which is stored without an array. */
type Dependents = FormulaCell | FormulaCell[] | undefined;

/** A range, shared by every formula that reads it. */
export type RangeNode = { key: string; reference: Reference; dependents: Set<FormulaCell> };

export type Spill = {
  anchor: FormulaCell;
  /** Defined only while the spill is pending. */
  matrix: Matrix | undefined;
  area: Area;
  state: 'pending' | 'written' | 'blocked';
  /** The overlapping spill that blocks this one, if any. */
  blocker?: Spill;
};

/** Its arrays are indexed by row. */
export type Column = {
  sheet: Sheet;
  index: number;
  /** An element is undefined while its cell is unread, dirty or circular. */
  values: (Scalar | undefined)[];
  formulas: (FormulaCell | undefined)[];
  dependents: Dependents[];
  rangeNodes: RangeNode[];
  /** The inputs that override the sheet's source. */
  edits: Map<number, CellInput> | undefined;
  /** The spill that wrote each cell, other than its anchor. */
  spills: (Spill | undefined)[] | undefined;
  /** The formula that was compiled last, whose operands the next one usually shares. */
  lastFormula: CompiledFormula | undefined;
  /** By top row, the summaries of the first 1, 2, 3… cells from that row. */
  prefixSummaries: Map<number, Summary[]> | undefined;
  /** The most recently scanned run of rows without input. */
  blankRun: { top: number; bottom: number } | undefined;
};

export type Sheet = {
  workbook: WorkbookState;
  index: number;
  source: SheetSource;
  columns: (Column | undefined)[];
  /** The extent of the inputs and spills. It never shrinks. */
  usedRowCount: number;
  usedColumnCount: number;
  programsByShape: Map<string, Program>;
  rangeNodesByKey: Map<string, RangeNode>;
  /** The ranges that span too many columns to be listed in each. */
  wideRangeNodes: RangeNode[];
  blockedSpills: Set<Spill>;
};

export type CellAddress = { column: Column; rowIndex: number };

export type WorkbookState = {
  sheets: Sheet[];
  /** The size of a whole column or row when it is used as an array. */
  arrayRowCount: number;
  arrayColumnCount: number;
  volatileCells: Set<FormulaCell>;
  spillsByAnchor: Map<FormulaCell, Spill>;
  /** A heap of the cells that may spill. No value is final until it is empty. */
  spillQueue: CellAddress[];
  /** The work spent on writing each anchor's array since the last edit. */
  spillWork: Map<FormulaCell, number>;
  /** The formulas being calculated. Each one waits for the next. */
  stack: FormulaCell[];
  /** The total depth of the programs on the call stack. */
  callDepth: number;
  deadline: number;
  workSinceClockCheck: number;
  /** Loads or calculates a cell whose value is undefined. */
  resolveCell(column: Column, rowIndex: number): Scalar;
  compileFormula(formula: string, column: Column, rowIndex: number): CompiledFormula;
};

function createColumn(sheet: Sheet, index: number): Column {
  const rowCount = index < sheet.source.columnCount ? sheet.source.rowCount : 0;
  return {
    sheet,
    index,
    values: new Array(rowCount),
    formulas: new Array(rowCount),
    dependents: new Array(rowCount),
    rangeNodes: [],
    edits: undefined,
    spills: undefined,
    lastFormula: undefined,
    prefixSummaries: undefined,
    blankRun: undefined,
  };
}

export function getColumn(sheet: Sheet, columnIndex: number): Column {
  return (sheet.columns[columnIndex] ??= createColumn(sheet, columnIndex));
}

export function readCell(column: Column, rowIndex: number): Scalar {
  const value = column.values[rowIndex];
  return value === undefined ? column.sheet.workbook.resolveCell(column, rowIndex) : value;
}

export function findSheet(workbook: WorkbookState, name: string): Sheet | undefined {
  const lowerCaseName = name.toLowerCase();
  return workbook.sheets.find((sheet) => sheet.source.name.toLowerCase() === lowerCaseName);
}
