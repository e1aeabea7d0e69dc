import { Parser } from 'hot-formula-parser';
import { chargeWork } from '../limits';
import { ERRORS, findError } from '../values/errors';
import { defineFunction, type EagerFunction, type Parameter } from './definition';

type LibraryArgument = number | string | readonly number[];

const WORK_PER_CALL = 500;
const WORK_PER_ELEMENT = 10;
const VARIABLE_NAMES = ['A', 'B', 'C', 'D', 'E', 'F'];

let parser: Parser | undefined;

/** The arguments are passed as variables, so user text never becomes part of an expression. */
function evaluateCall(name: string, values: readonly (LibraryArgument | undefined)[]): unknown {
  parser ??= new Parser();
  const presentValues = values.filter((value) => value !== undefined);
  chargeWork(WORK_PER_CALL);
  for (const [index, value] of presentValues.entries()) {
    if (Array.isArray(value)) chargeWork(value.length * WORK_PER_ELEMENT);
    // The library modifies and sorts the arrays that it is given.
    parser.setVariable(VARIABLE_NAMES[index]!, Array.isArray(value) ? [...value] : value);
  }
  const variableList = VARIABLE_NAMES.slice(0, presentValues.length).join();
  const { error, result } = parser.parse(`${name}(${variableList})`);
  if (error) throw findError(error) ?? ERRORS.value;
  return result;
}

/** Evaluates a numeric function of hot-formula-parser. The caller coerces and bounds `values`. */
export function callLibrary(name: string, ...values: (LibraryArgument | undefined)[]): number {
  return Number(evaluateCall(name, values));
}

export function callLibraryForText(
  name: string,
  ...values: (LibraryArgument | undefined)[]
): string {
  return String(evaluateCall(name, values));
}

/** Defines a numeric function that the library evaluates as soon as `parameters` accept the call. */
export function defineLibraryFunction(
  name: string,
  description: string,
  parameters: readonly Parameter<LibraryArgument | undefined, false>[],
): EagerFunction {
  const implementation = (...values: unknown[]): number =>
    callLibrary(name, ...(values as LibraryArgument[]));
  return { ...defineFunction(name, description, [], implementation), parameters };
}
