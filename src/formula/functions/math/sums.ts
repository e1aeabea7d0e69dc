import { chargeWork } from '../../limits';
import { toGrid } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import { listNumberPairs, listNumbers, summarizeArguments } from '../collections';
import { defineFunction, type EagerFunction } from '../definition';
import { bindLibraryFunction } from '../library';
import { sumSquaredDistances } from '../numberLists';
import { anyValue, grid, matrix, NUMBERS, repeated, strictNumber } from '../parameters';

function multiplyNumbers(numbers: readonly number[]): number {
  return numbers.length > 0 ? numbers.reduce((product, value) => product * value) : 0;
}

function sumProducts(...matrices: Matrix[]): Scalar {
  const { rowCount, columnCount, values } = matrices[0]!;
  for (const other of matrices) {
    throwUnless(other.rowCount === rowCount && other.columnCount === columnCount, ERRORS.value);
  }
  chargeWork(values.length * matrices.length);
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    let product = 1;
    for (let matrixIndex = 0; matrixIndex < matrices.length; matrixIndex++) {
      const value = matrices[matrixIndex]!.values[index];
      if (typeof value === 'number') product *= value;
      else if (value instanceof ErrorValue) return value;
      else product = 0;
    }
    sum += product;
  }
  return sum;
}

function definePairSum(
  name: string,
  description: string,
  getTerm: (x: number, y: number) => number,
): EagerFunction {
  return defineFunction(name, description, [grid('array_x'), grid('array_y')], (first, second) => {
    const [xs, ys] = listNumberPairs(first, second);
    let sum = 0;
    for (let index = 0; index < xs.length; index++) sum += getTerm(xs[index]!, ys[index]!);
    return xs.length > 0 ? sum : ERRORS.divideByZero;
  });
}

const sumSeries = bindLibraryFunction('SERIESSUM');

export const SUM_FUNCTIONS = [
  defineFunction('SUM', 'Adds numbers.', NUMBERS, (...values) => {
    const summary = summarizeArguments(values);
    return summary.error ?? summary.sum;
  }),
  defineFunction('PRODUCT', 'Multiplies numbers.', NUMBERS, (...values) =>
    multiplyNumbers(listNumbers(values)),
  ),
  defineFunction('SUMSQ', 'Adds the squares of numbers.', NUMBERS, (...values) =>
    sumSquaredDistances(listNumbers(values), 0),
  ),
  defineFunction(
    'SUMPRODUCT',
    'Multiplies matching items of ranges and adds the results.',
    [repeated(matrix('array'))],
    sumProducts,
  ),
  definePairSum(
    'SUMX2MY2',
    'Adds the differences between the squares of matching items.',
    (x, y) => x * x - y * y,
  ),
  definePairSum(
    'SUMX2PY2',
    'Adds the squares of matching items in two ranges.',
    (x, y) => x * x + y * y,
  ),
  definePairSum(
    'SUMXMY2',
    'Adds the squared differences between matching items.',
    (x, y) => (x - y) * (x - y),
  ),
  defineFunction(
    'SERIESSUM',
    'Adds the terms of a power series.',
    [strictNumber('x'), strictNumber('n'), strictNumber('m'), anyValue('coefficients')],
    (x, firstPower, step, coefficients) =>
      sumSeries(x, firstPower, step, listNumbers([toGrid(coefficients)])),
  ),
  defineFunction(
    'PERCENTOF',
    'The share that some values make up of a total.',
    [anyValue('subset'), anyValue('all')],
    (subset, all) => {
      const part = summarizeArguments([subset]);
      const total = summarizeArguments([all]);
      return (
        part.error ?? total.error ?? (total.sum === 0 ? ERRORS.divideByZero : part.sum / total.sum)
      );
    },
  ),
];
