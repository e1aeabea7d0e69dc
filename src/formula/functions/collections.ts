import { chargeWork } from '../limits';
import { coerceNumber, isScalar, toGrid, toNumber } from '../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../values/errors';
import { isGrid, memoize, ReferenceUnion } from '../values/reference';
import {
  addSummary,
  addValue,
  createSummary,
  summarizeGrid,
  type Summary,
} from '../values/summary';
import type { Grid, Scalar, Value } from '../values/types';
import type { Parameter } from './definition';
import { createValueParameter, throwIfError } from './parameters';

// Excel's rule for lists of numbers: an argument that is typed in is coerced, while text, booleans
// and blanks inside a range or an array are skipped.

export function listGrids(value: Value): readonly Grid[] {
  return value instanceof ReferenceUnion ? value.references : [toGrid(value)];
}

/** Returns the values of the arguments in order, without the blanks past the used area. */
export function listScalars(values: readonly Value[]): Scalar[] {
  const scalars: Scalar[] = [];
  for (const value of values) {
    if (isScalar(value)) {
      scalars.push(value);
      continue;
    }
    for (const grid of listGrids(value)) {
      const elements = grid.toUsedMatrix().values;
      chargeWork(elements.length);
      for (let index = 0; index < elements.length; index++) scalars.push(elements[index] ?? null);
    }
  }
  return scalars;
}

function filterNumbers(scalars: readonly Scalar[]): number[] {
  const numbers: number[] = [];
  for (let index = 0; index < scalars.length; index++) {
    const value = scalars[index];
    if (typeof value === 'number') numbers.push(value);
    else if (value instanceof ErrorValue) throw value;
  }
  return numbers;
}

export function listNumbers(values: readonly Value[]): number[] {
  return filterNumbers(
    listScalars(values.map((value) => (isScalar(value) ? toNumber(value) : value))),
  );
}

/** For AVERAGEA and its relatives: in a range, text counts as 0 and a boolean as 0 or 1. */
export function listValuesAsNumbers(values: readonly Value[]): number[] {
  return listScalars(values.map((value) => (isScalar(value) ? toNumber(value) : value)))
    .filter((value) => value !== null)
    .map((value) => (typeof value === 'string' ? 0 : toNumber(value)));
}

export function sortNumbers(numbers: readonly number[]): Float64Array {
  chargeWork(numbers.length);
  return new Float64Array(numbers).sort();
}

/** The result may be shared, so it must not be modified. */
export function listSortedNumbers(value: Value): Float64Array {
  const compute = (): Float64Array => sortNumbers(listNumbers([value]));
  return isGrid(value) ? memoize(value, 'sortedNumbers', compute) : compute();
}

/** The result holds the first error instead of throwing it, and must not be modified. */
export function summarizeArguments(values: readonly Value[]): Summary {
  const first = values[0];
  if (values.length === 1 && isGrid(first)) return summarizeGrid(first);
  const summary = createSummary();
  for (const value of values) {
    if (isScalar(value)) addValue(summary, coerceNumber(value));
    else for (const grid of listGrids(value)) addSummary(summary, summarizeGrid(grid));
  }
  return summary;
}

/** Returns the pairs in which both values are numbers, as two lists. */
export function listNumberPairs(first: Grid, second: Grid): [number[], number[]] {
  const firstValues = first.toMatrix().values;
  const secondValues = second.toMatrix().values;
  throwUnless(firstValues.length === secondValues.length, ERRORS.notAvailable);
  chargeWork(firstValues.length);
  const pairs: [number[], number[]] = [[], []];
  firstValues.forEach((value, index) => {
    throwIfError(value);
    const other = throwIfError(secondValues[index] ?? null);
    if (typeof value !== 'number' || typeof other !== 'number') return;
    pairs[0].push(value);
    pairs[1].push(other);
  });
  return pairs;
}

export const numberList = (name: string): Parameter<number[], false> =>
  createValueParameter(name, (value) => listNumbers([value]));

export const sortedNumberList = (name: string): Parameter<Float64Array, false> =>
  createValueParameter(name, listSortedNumbers);

export function sumNumbers(numbers: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) sum += numbers[index]!;
  return sum;
}
