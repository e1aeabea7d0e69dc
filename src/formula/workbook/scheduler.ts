import { WORK_LIMIT_SIGNAL, workMeter } from '../limits';
import { dereference } from '../values/coercion';
import { ERRORS, ErrorValue } from '../values/errors';
import { Matrix } from '../values/matrix';
import type { Scalar, Value } from '../values/types';
import { dequeueCell, enqueueCell } from './cellQueue';
import { checkDeadline } from './deadline';
import { linkPrecedents } from './dependencies';
import { getFormulaText, getInput, parseConstant } from './inputs';
import type { CellAddress, Column, FormulaCell, Variables, WorkbookState } from './model';
import { queueSpillCandidates } from './spillDiscovery';
import { isSpillUnstable, queueSpill, writeSpill } from './spills';

/** Precedents are calculated recursively up to this total depth, then from the explicit stack. */
const MAX_CALL_DEPTH = 300;
const WORK_PER_FORMULA = 20;
const WORK_PER_INPUT = 5;
const WORK_PER_SPILL = 1000;
const NO_VARIABLES: Variables = [];

const DEPTH_SIGNAL = { signal: 'depth' };
const CYCLE_SIGNAL = { signal: 'cycle' };

/** Stores the value of a constant or blank cell, or else returns its compiled formula. */
function loadCell(column: Column, rowIndex: number): FormulaCell | undefined {
  const { workbook } = column.sheet;
  const input = getInput(column, rowIndex);
  const formula = getFormulaText(input);
  if (formula !== undefined) {
    const { program, constants, rowOffsets } = workbook.compileFormula(formula, column, rowIndex);
    const cell: FormulaCell = {
      column,
      rowIndex,
      program,
      constants,
      rowOffsets,
      state: 'dirty',
      ranges: undefined,
    };
    column.formulas[rowIndex] = cell;
    return cell;
  }
  if (input === null) queueSpillCandidates(column, rowIndex);
  column.values[rowIndex] = input === null ? null : parseConstant(input);
  checkDeadline(workbook, WORK_PER_INPUT);
  return undefined;
}

/** Queues an array result for spilling, and returns the value of the formula's own cell. */
function toAnchorValue(cell: FormulaCell, result: Value): Scalar {
  const value = dereference(result);
  if (!(value instanceof Matrix)) return value;
  if (isSpillUnstable(cell)) throw CYCLE_SIGNAL;
  return queueSpill(cell, value);
}

function finishCell(workbook: WorkbookState, cell: FormulaCell, value: Scalar): void {
  workbook.stack.pop();
  cell.state = 'clean';
  cell.column.values[cell.rowIndex] = value;
}

/**
 * Evaluates the formula at the top of the stack. Whatever it throws goes straight to
 * `handleSignal`, because catching and rethrowing in every frame of a long chain is slow.
 */
function evaluateCell(workbook: WorkbookState, cell: FormulaCell): Scalar {
  const { program } = cell;
  const callerUnitCount = workMeter.unitCount;
  workMeter.unitCount = 0;
  workbook.callDepth += program.depth;
  const result = program.evaluate(cell, NO_VARIABLES);
  const value = typeof result === 'number' ? result : (toAnchorValue(cell, result) ?? 0);
  workbook.callDepth -= program.depth;
  finishCell(workbook, cell, value);
  const unitCount = workMeter.unitCount + WORK_PER_FORMULA;
  workMeter.unitCount = callerUnitCount;
  checkDeadline(workbook, unitCount);
  return value;
}

export function resolveCell(column: Column, rowIndex: number): Scalar {
  const cell = column.formulas[rowIndex] ?? loadCell(column, rowIndex);
  if (!cell) return column.values[rowIndex] ?? null;
  if (cell.state !== 'dirty') throw CYCLE_SIGNAL;
  const { workbook } = column.sheet;
  if (!cell.ranges) linkPrecedents(cell);
  cell.state = 'calculating';
  workbook.stack.push(cell);
  if (workbook.callDepth > MAX_CALL_DEPTH) throw DEPTH_SIGNAL;
  return evaluateCell(workbook, cell);
}

function handleSignal(workbook: WorkbookState, signal: unknown): void {
  if (signal === DEPTH_SIGNAL) return checkDeadline(workbook, MAX_CALL_DEPTH * WORK_PER_INPUT);
  if (signal !== CYCLE_SIGNAL) {
    const error = signal === WORK_LIMIT_SIGNAL ? ERRORS.number : signal;
    if (!(error instanceof ErrorValue)) throw signal;
    finishCell(workbook, workbook.stack[workbook.stack.length - 1]!, error);
    return checkDeadline(workbook, workMeter.unitCount);
  }
  // Every formula on the stack waits for the cycle, so the result is the same from any entry point.
  for (const cell of workbook.stack) cell.state = 'circular';
  workbook.stack.length = 0;
}

function drainStack(workbook: WorkbookState): void {
  const { stack } = workbook;
  while (stack.length > 0) {
    workbook.callDepth = 0;
    try {
      evaluateCell(workbook, stack[stack.length - 1]!);
    } catch (signal) {
      handleSignal(workbook, signal);
    }
  }
}

function calculateCell(column: Column, rowIndex: number): void {
  const { workbook } = column.sheet;
  workbook.callDepth = 0;
  try {
    resolveCell(column, rowIndex);
  } catch (signal) {
    handleSignal(workbook, signal);
    drainStack(workbook);
  }
}

/** Discards the unfinished work of a time slice. Its finished cells stay calculated. */
export function abandonStack({ stack, spillQueue }: WorkbookState): void {
  for (let cell = stack.pop(); cell; cell = stack.pop()) {
    cell.state = 'dirty';
    // Spill discovery skips a formula that has been started, so it relies on this queue.
    if (cell.program.canSpill) enqueueCell(spillQueue, cell);
  }
}

/** Calculating an array queues its cell again, behind any spill above that it turns out to read. */
function advanceSpill({ column, rowIndex }: CellAddress): void {
  const isUnread = column.values[rowIndex] === undefined;
  const cell = column.formulas[rowIndex] ?? (isUnread ? loadCell(column, rowIndex) : undefined);
  if (!cell?.program.canSpill) return;
  if (cell.state === 'dirty') return calculateCell(column, rowIndex);
  const { workbook } = column.sheet;
  const spill = workbook.spillsByAnchor.get(cell);
  if (!spill?.matrix) return;
  // Writing cannot resume after a timeout, so it runs to its end.
  const { deadline } = workbook;
  workbook.deadline = Infinity;
  writeSpill(spill, spill.matrix);
  workbook.deadline = deadline;
  checkDeadline(workbook, WORK_PER_SPILL);
}

function drainSpillQueue(workbook: WorkbookState): void {
  const { spillQueue } = workbook;
  for (let address = dequeueCell(spillQueue); address; address = dequeueCell(spillQueue)) {
    try {
      advanceSpill(address);
    } catch (signal) {
      enqueueCell(spillQueue, address);
      throw signal;
    }
    checkDeadline(workbook, WORK_PER_FORMULA);
  }
}

/** Returns undefined unless the value is final. */
export function peekCell(column: Column, rowIndex: number): Scalar | undefined {
  if (column.sheet.workbook.spillQueue.length > 0) return undefined;
  const value = column.values[rowIndex];
  if (value !== undefined) return value;
  return column.formulas[rowIndex]?.state === 'circular' ? ERRORS.circular : undefined;
}

/** Returns the final value of a cell. Throws TIMEOUT_SIGNAL when the workbook's deadline passes. */
export function calculateFinalValue(column: Column, rowIndex: number): Scalar {
  const { workbook } = column.sheet;
  const { stack, spillQueue } = workbook;
  for (;;) {
    if (stack.length > 0) drainStack(workbook);
    if (spillQueue.length > 0) drainSpillQueue(workbook);
    if (column.values[rowIndex] === undefined) calculateCell(column, rowIndex);
    const value = peekCell(column, rowIndex);
    if (value !== undefined) return value;
  }
}
