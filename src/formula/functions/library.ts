import formulajs from '@handsontable/formulajs';
import { Parser } from 'hot-formula-parser';
import { chargeWork } from '../limits';
import { ERRORS, findError } from '../values/errors';
import type { FormulaCell } from '../workbook/model';
import { defineFunction, type EagerFunction, type Parameter } from './definition';
import { areListsEqual } from './numberLists';

// hot-formula-parser evaluates a call by parsing it and passing it to Formula.js. Parsing costs many
// times more than most functions, so the functions that fill columns call Formula.js directly.
// Either way, the caller coerces and bounds the arguments.

type LibraryArgument = number | string | number[] | undefined;
type LibraryFunction<Result> = (...values: LibraryArgument[]) => Result;
type ParsedFunction = (cell: FormulaCell, ...lists: number[][]) => number;

const WORK_PER_PARSE = 500;
const WORK_PER_DIRECT_CALL = 10;
const WORK_PER_ELEMENT = 10;
const VARIABLE_NAMES = ['A', 'B'];
/** For longer lists, parsing is a small share of a call, and keeping them would cost memory. */
const MAX_CACHED_LIST_LENGTH = 64;

let parser: Parser | undefined;

function chargeCall(unitCount: number, values: readonly LibraryArgument[]): void {
  let elementCount = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (Array.isArray(value)) elementCount += value.length;
  }
  chargeWork(unitCount + elementCount * WORK_PER_ELEMENT);
}

/** The arguments are passed as variables, so they never become part of an expression. */
function evaluateWithParser(expression: string, lists: number[][]): number {
  parser ??= new Parser();
  for (let index = 0; index < lists.length; index++) {
    parser.setVariable(VARIABLE_NAMES[index]!, lists[index]);
  }
  const { error, result } = parser.parse(expression);
  if (error) throw findError(error) ?? ERRORS.value;
  return Number(result);
}

/**
 * Returns a function that hot-formula-parser evaluates. A cell that passes the same lists as in its
 * previous call gets the previous result, and is charged the same work either way.
 */
export function bindParsedFunction(name: string, listCount: 1 | 2): ParsedFunction {
  const expression = `${name}(${VARIABLE_NAMES.slice(0, listCount).join()})`;
  const lastCalls = new WeakMap<FormulaCell, { lists: number[][]; result: number }>();

  return (cell, ...lists) => {
    chargeCall(WORK_PER_PARSE, lists);
    const lastCall = lastCalls.get(cell);
    if (lastCall?.lists.every((list, index) => areListsEqual(list, lists[index]!))) {
      return lastCall.result;
    }
    const result = evaluateWithParser(expression, lists);
    if (lists[0]!.length <= MAX_CACHED_LIST_LENGTH) lastCalls.set(cell, { lists, result });
    return result;
  };
}

/** Returns a function of Formula.js that throws an error value where the original returns one. */
export function bindLibraryFunction<Result extends number | string = number>(
  name: string,
): LibraryFunction<Result> {
  const calculate = name
    .split('.')
    .reduce<unknown>(
      (owner, key) => (owner as typeof formulajs)[key],
      formulajs,
    ) as LibraryFunction<Result | Error>;
  return (...values) => {
    chargeCall(WORK_PER_DIRECT_CALL, values);
    const result = calculate(...values);
    if (result instanceof Error) throw findError(result.message) ?? ERRORS.value;
    return result;
  };
}

/** Defines a numeric function that Formula.js evaluates as soon as `parameters` accept the call. */
export function defineLibraryFunction(
  name: string,
  description: string,
  parameters: readonly Parameter<LibraryArgument, false>[],
): EagerFunction {
  return { ...defineFunction(name, description, [], bindLibraryFunction(name)), parameters };
}
