import formulajs from '@handsontable/formulajs';
import { Parser } from 'hot-formula-parser';
import { chargeWork } from '../limits';
import { ERRORS, findError } from '../values/errors';
import { defineFunction, type EagerFunction, type Parameter } from './definition';

// hot-formula-parser evaluates a call by parsing it and passing it to Formula.js. Parsing costs many
// times more than most functions, so the functions that fill columns call Formula.js directly.
// Either way, the caller coerces and bounds the arguments, and the library may modify a list.

type LibraryArgument = number | string | number[] | undefined;
type LibraryFunction<Result> = (...values: LibraryArgument[]) => Result;

const WORK_PER_PARSE = 500;
const WORK_PER_DIRECT_CALL = 10;
const WORK_PER_ELEMENT = 10;
const VARIABLE_NAMES = ['A', 'B', 'C', 'D'];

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
export function evaluateWithParser(name: string, ...values: (number | number[])[]): number {
  chargeCall(WORK_PER_PARSE, values);
  parser ??= new Parser();
  for (const [index, value] of values.entries()) parser.setVariable(VARIABLE_NAMES[index]!, value);
  const { error, result } = parser.parse(`${name}(${VARIABLE_NAMES.slice(0, values.length)})`);
  if (error) throw findError(error) ?? ERRORS.value;
  return Number(result);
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
