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
import { sortNumbers, type SortedNumbers } from './numberLists';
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

function collectNumbers(values: readonly Value[], countsOtherTypes: boolean): number[] {
  const numbers: number[] = [];
  for (const value of values) {
    if (isScalar(value)) {
      numbers.push(toNumber(value));
      continue;
    }
    for (const grid of listGrids(value)) {
      const elements = grid.toUsedMatrix().values;
      chargeWork(elements.length);
      for (let index = 0; index < elements.length; index++) {
        const element = elements[index];
        if (typeof element === 'number') numbers.push(element);
        else if (element instanceof ErrorValue) throw element;
        else if (countsOtherTypes && element !== null) numbers.push(element === true ? 1 : 0);
      }
    }
  }
  return numbers;
}

export function listNumbers(values: readonly Value[]): number[] {
  return collectNumbers(values, false);
}

/** For AVERAGEA and its relatives: in a range, text counts as 0 and a boolean as 0 or 1. */
export function listValuesAsNumbers(values: readonly Value[]): number[] {
  return collectNumbers(values, true);
}

/** The result may be shared, so it must not be modified. */
export function listSortedNumbers(value: Value): SortedNumbers {
  const compute = (): SortedNumbers => sortNumbers(listNumbers([value]));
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
  const firstNumbers: number[] = [];
  const secondNumbers: number[] = [];
  for (let index = 0; index < firstValues.length; index++) {
    const value = firstValues[index] as Scalar;
    const other = secondValues[index] as Scalar;
    if (typeof value === 'number' && typeof other === 'number') {
      firstNumbers.push(value);
      secondNumbers.push(other);
    } else {
      throwIfError(value);
      throwIfError(other);
    }
  }
  return [firstNumbers, secondNumbers];
}

export const numberList = (name: string): Parameter<number[], false> =>
  createValueParameter(name, (value) => listNumbers([value]));

export const sortedNumberList = (name: string): Parameter<SortedNumbers, false> =>
  createValueParameter(name, listSortedNumbers);
