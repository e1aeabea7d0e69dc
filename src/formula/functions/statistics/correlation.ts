import { ERRORS, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import { memoizePair } from '../../values/pairCache';
import type { Grid } from '../../values/types';
import type { FormulaCell } from '../../workbook/model';
import { listNumberPairs } from '../collections';
import { addAliases, defineCellFunction, defineFunction } from '../definition';
import { bindLibraryFunction, bindParsedFunction } from '../library';
import { hasVariance, sumNumbers } from '../numberLists';
import { grid, matrix, number, optional } from '../parameters';

type Pairs = [number[], number[]];

const calculateCorrelation = bindLibraryFunction('PEARSON');
const calculateSlope = bindLibraryFunction('SLOPE');
const calculateInterceptDirectly = bindLibraryFunction('INTERCEPT');
const calculateIntercept = bindParsedFunction('INTERCEPT', 2);
const calculateRSquared = bindParsedFunction('RSQ', 2);
const calculatePopulationCovariance = bindParsedFunction('COVARIANCE.P', 2);
const calculateSampleCovariance = bindParsedFunction('COVARIANCE.S', 2);
const calculateStandardError = bindParsedFunction('STEYX', 2);

function listPairs(first: Grid, second: Grid, minCount: number): Pairs {
  const pairs = listNumberPairs(first, second);
  throwUnless(pairs[0].length >= minCount, ERRORS.divideByZero);
  return pairs;
}

/** A line can be fitted only to points with different xs. */
function listLinePoints(knownYs: Grid, knownXs: Grid, minCount = 2): Pairs {
  const pairs = listPairs(knownYs, knownXs, minCount);
  throwUnless(hasVariance(pairs[1]), ERRORS.divideByZero);
  return pairs;
}

function listVaryingPairs(first: Grid, second: Grid): Pairs {
  const pairs = listNumberPairs(first, second);
  throwUnless(pairs.every(hasVariance), ERRORS.divideByZero);
  return pairs;
}

function getStandardError(cell: FormulaCell, knownYs: Grid, knownXs: Grid): number {
  const result = calculateStandardError(cell, ...listLinePoints(knownYs, knownXs, 3));
  // For points on one line, the library can take the root of a negative rounding error.
  return Number.isNaN(result) ? 0 : result;
}

/** A column of forecasts shares one fit. */
function forecastLinear(x: number, knownYs: Matrix, knownXs: Matrix): number {
  const { slope, intercept } = memoizePair(knownYs, knownXs, 'line', () => {
    const points = listLinePoints(knownYs, knownXs);
    return { slope: calculateSlope(...points), intercept: calculateInterceptDirectly(...points) };
  });
  return intercept + slope * x;
}

function sumProbabilities(range: Grid, weights: Grid, lower: number, upper = lower): number {
  const [values, probabilities] = listNumberPairs(range, weights);
  throwUnless(values.length > 0, ERRORS.divideByZero);
  throwUnless(Math.abs(sumNumbers(probabilities) - 1) < 1e-7);
  return sumNumbers(
    probabilities.filter((_, index) => values[index]! >= lower && values[index]! <= upper),
  );
}

const ARRAYS = [grid('array1'), grid('array2')] as const;
const KNOWN_VALUES = [grid('known_ys'), grid('known_xs')] as const;

export const CORRELATION_FUNCTIONS = [
  ...addAliases(
    defineFunction(
      'PEARSON',
      'How closely two lists move together, from -1 to 1.',
      ARRAYS,
      (first, second) => calculateCorrelation(...listVaryingPairs(first, second)),
    ),
    'CORREL',
  ),
  defineCellFunction(
    'RSQ',
    'How much of the variation a straight line explains.',
    KNOWN_VALUES,
    (cell, ys, xs) => calculateRSquared(cell, ...listVaryingPairs(ys, xs)),
  ),
  ...addAliases(
    defineCellFunction(
      'COVARIANCE.P',
      'The covariance of a whole population.',
      ARRAYS,
      (cell, first, second) => calculatePopulationCovariance(cell, ...listPairs(first, second, 1)),
    ),
    'COVAR',
  ),
  defineCellFunction('COVARIANCE.S', 'The covariance of a sample.', ARRAYS, (cell, first, second) =>
    calculateSampleCovariance(cell, ...listPairs(first, second, 2)),
  ),
  defineFunction(
    'SLOPE',
    'The slope of the best straight line through points.',
    KNOWN_VALUES,
    (ys, xs) => calculateSlope(...listLinePoints(ys, xs)),
  ),
  defineCellFunction(
    'INTERCEPT',
    'Where the best straight line crosses the y-axis.',
    KNOWN_VALUES,
    (cell, ys, xs) => calculateIntercept(cell, ...listLinePoints(ys, xs)),
  ),
  defineCellFunction(
    'STEYX',
    'The standard error of the values that a line predicts.',
    KNOWN_VALUES,
    getStandardError,
  ),
  ...addAliases(
    defineFunction(
      'FORECAST.LINEAR',
      'Predicts a value along a straight line.',
      [number('x'), matrix('known_ys'), matrix('known_xs')],
      forecastLinear,
    ),
    'FORECAST',
  ),
  defineFunction(
    'PROB',
    'The probability that a value lies between two limits.',
    [grid('values'), grid('probabilities'), number('lower_limit'), optional(number('upper_limit'))],
    sumProbabilities,
  ),
];
