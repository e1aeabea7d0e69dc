import { ERRORS, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import { memoizePair } from '../../values/pairCache';
import type { Grid } from '../../values/types';
import { listNumberPairs } from '../collections';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { bindLibraryFunction, evaluateWithParser } from '../library';
import { sumNumbers } from '../numberLists';
import { grid, matrix, number, optional } from '../parameters';

type CalculateStatistic = (first: number[], second: number[]) => number;

/** The library gives NaN or an infinity where the data has no variance. */
function calculatePairStatistic(calculate: CalculateStatistic, first: Grid, second: Grid): number {
  const [firstNumbers, secondNumbers] = listNumberPairs(first, second);
  throwUnless(firstNumbers.length > 0, ERRORS.divideByZero);
  const result = calculate(firstNumbers, secondNumbers);
  throwUnless(Number.isFinite(result), ERRORS.divideByZero);
  return result;
}

const ARRAYS = [grid('array1'), grid('array2')] as const;
const KNOWN_VALUES = [grid('known_ys'), grid('known_xs')] as const;

function definePairStatistic(
  name: string,
  description: string,
  parameters: typeof ARRAYS,
  calculate: CalculateStatistic = (first, second) => evaluateWithParser(name, first, second),
): EagerFunction {
  return defineFunction(name, description, parameters, (first, second) =>
    calculatePairStatistic(calculate, first, second),
  );
}

const calculateSlope = bindLibraryFunction('SLOPE');
const calculateIntercept = bindLibraryFunction('INTERCEPT');

/** A column of forecasts shares one fit. */
function forecastLinear(x: number, knownYs: Matrix, knownXs: Matrix): number {
  const { slope, intercept } = memoizePair(knownYs, knownXs, 'line', () => ({
    slope: calculatePairStatistic(calculateSlope, knownYs, knownXs),
    intercept: calculatePairStatistic(calculateIntercept, knownYs, knownXs),
  }));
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

export const CORRELATION_FUNCTIONS = [
  ...addAliases(
    definePairStatistic(
      'PEARSON',
      'How closely two lists move together, from -1 to 1.',
      ARRAYS,
      bindLibraryFunction('PEARSON'),
    ),
    'CORREL',
  ),
  definePairStatistic('RSQ', 'How much of the variation a straight line explains.', KNOWN_VALUES),
  ...addAliases(
    definePairStatistic('COVARIANCE.P', 'The covariance of a whole population.', ARRAYS),
    'COVAR',
  ),
  definePairStatistic('COVARIANCE.S', 'The covariance of a sample.', ARRAYS),
  definePairStatistic(
    'SLOPE',
    'The slope of the best straight line through points.',
    KNOWN_VALUES,
    calculateSlope,
  ),
  definePairStatistic(
    'INTERCEPT',
    'Where the best straight line crosses the y-axis.',
    KNOWN_VALUES,
  ),
  definePairStatistic(
    'STEYX',
    'The standard error of the values that a line predicts.',
    KNOWN_VALUES,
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
