import { WORK_LIMIT_SIGNAL, workMeter } from '../limits';
import type { CellInput } from '../types';
import { dereference } from '../values/coercion';
import { ERRORS, recoverError } from '../values/errors';
import { Matrix } from '../values/matrix';
import type { Scalar } from '../values/types';
import { checkDeadline } from './deadline';
import { linkPrecedents } from './dependencies';
import { convertCellValue, getFormulaText, getInput, parseConstant } from './inputs';
import type { Column, FormulaCell, Program, Variables, WorkbookState } from './model';
import { queueSpillCandidates } from './spillDiscovery';
import { queueSpill, writeSpill } from './spills';

/** Precedents are calculated recursively up to this total depth, then from the explicit stack. */
const MAX_CALL_DEPTH = 300;
const WORK_PER_FORMULA = 20;
const WORK_PER_INPUT = 5;
const NO_VARIABLES: Variables = [];

const DEPTH_SIGNAL = { signal: 'depth' };
const CYCLE_SIGNAL = { signal: 'cycle' };

function applyFallback(program: Program, input: CellInput): Program {
  if (!program.problem || input === null || typeof input !== 'object') return program;
  const value = convertCellValue(input.fallbackValue);
  return { ...program, evaluate: () => value, precedents: [], canSpill: false };
}

/** Stores the value of a constant or blank cell, or else returns its compiled formula. */
function loadCell(column: Column, rowIndex: number): FormulaCell | undefined {
  const { workbook } = column.sheet;
  const input = getInput(column, rowIndex);
  const formula = getFormulaText(input);
  if (formula !== undefined) {
    const compiled = workbook.compileFormula(formula, column, rowIndex);
    const program = applyFallback(compiled.program, input);
    const { constants } = compiled;
    const cell: FormulaCell = {
      column,
      rowIndex,
      program,
      constants,
      state: 'dirty',
      ranges: undefined,
    };
    column.formulas[rowIndex] = cell;
    return cell;
  }
  if (input === null) queueSpillCandidates(column, rowIndex);
  column.values[rowIndex] = typeof input === 'object' ? null : parseConstant(input);
  checkDeadline(workbook, WORK_PER_INPUT);
  return undefined;
}

/** Evaluates the formula at the top of the stack, and pops it unless a signal interrupts. */
function evaluateCell(workbook: WorkbookState, cell: FormulaCell): Scalar {
  const { program } = cell;
  const callerUnitCount = workMeter.unitCount;
  workMeter.unitCount = 0;
  workbook.callDepth += program.depth;
  let result: Scalar | Matrix;
  try {
    const value = program.evaluate(cell, NO_VARIABLES);
    result = typeof value === 'number' ? value : dereference(value);
  } catch (thrown) {
    result = thrown === WORK_LIMIT_SIGNAL ? ERRORS.number : recoverError(thrown);
  }
  if (typeof result === 'object' && result instanceof Matrix) {
    queueSpill(cell, result);
    result = result.getValue(0, 0);
  }
  result ??= 0;
  workbook.callDepth -= program.depth;
  workbook.stack.pop();
  cell.state = 'clean';
  cell.column.values[cell.rowIndex] = result;
  const unitCount = workMeter.unitCount + WORK_PER_FORMULA;
  workMeter.unitCount = callerUnitCount;
  checkDeadline(workbook, unitCount);
  return result;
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
  if (signal !== CYCLE_SIGNAL) throw signal;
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
export function abandonStack({ stack }: WorkbookState): void {
  while (stack.length > 0) stack.pop()!.state = 'dirty';
}

/** An item leaves its queue only when it is done, so that a timeout loses nothing. */
function settleSpills(workbook: WorkbookState): void {
  const { pendingSpills, spillCandidates } = workbook;
  let doneCount = 0;
  try {
    while (pendingSpills.length > 0 || doneCount < spillCandidates.length) {
      const spill = pendingSpills[pendingSpills.length - 1];
      if (spill) {
        writeSpill(spill);
        pendingSpills.pop();
        continue;
      }
      const { column, rowIndex } = spillCandidates[doneCount]!;
      if (column.values[rowIndex] === undefined) {
        const cell = column.formulas[rowIndex] ?? loadCell(column, rowIndex);
        if (cell?.program.canSpill) calculateCell(column, rowIndex);
      }
      doneCount++;
      checkDeadline(workbook, WORK_PER_FORMULA);
    }
  } finally {
    spillCandidates.splice(0, doneCount);
  }
}

/** Returns undefined unless the value is final. */
export function peekCell(column: Column, rowIndex: number): Scalar | undefined {
  const { pendingSpills, spillCandidates } = column.sheet.workbook;
  if (pendingSpills.length > 0 || spillCandidates.length > 0) return undefined;
  const value = column.values[rowIndex];
  if (value !== undefined) return value;
  return column.formulas[rowIndex]?.state === 'circular' ? ERRORS.circular : undefined;
}

/** Returns the final value of a cell. Throws TIMEOUT_SIGNAL when the workbook's deadline passes. */
export function settleCell(column: Column, rowIndex: number): Scalar {
  const { workbook } = column.sheet;
  const { stack, pendingSpills, spillCandidates } = workbook;
  for (;;) {
    if (stack.length > 0) drainStack(workbook);
    if (pendingSpills.length > 0 || spillCandidates.length > 0) settleSpills(workbook);
    if (column.values[rowIndex] === undefined) calculateCell(column, rowIndex);
    const value = peekCell(column, rowIndex);
    if (value !== undefined) return value;
  }
}
