import { ERRORS, throwUnless } from '../../values/errors';
import type { Grid } from '../../values/types';
import { listNumberPairs, sumNumbers } from '../collections';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { callLibrary } from '../library';
import { grid, number, optional } from '../parameters';

/** The library gives NaN or an infinity where the data has no variance. */
function callPairStatistic(name: string, first: Grid, second: Grid, ...leading: number[]): number {
  const pairs = listNumberPairs(first, second);
  throwUnless(pairs[0].length > 0, ERRORS.divideByZero);
  const result = callLibrary(name, ...leading, ...pairs);
  throwUnless(Number.isFinite(result), ERRORS.divideByZero);
  return result;
}

const ARRAYS = [grid('array1'), grid('array2')] as const;
const KNOWN_VALUES = [grid('known_ys'), grid('known_xs')] as const;

function definePairStatistic(
  name: string,
  description: string,
  parameters: typeof ARRAYS,
): EagerFunction {
  return defineFunction(name, description, parameters, (first, second) =>
    callPairStatistic(name, first, second),
  );
}

function sumProbabilities(range: Grid, weights: Grid, lower: number, upper = lower): number {
  const [values, probabilities] = listNumberPairs(range, weights);
  throwUnless(Math.abs(sumNumbers(probabilities) - 1) < 1e-7);
  return sumNumbers(
    probabilities.filter((_, index) => values[index]! >= lower && values[index]! <= upper),
  );
}

export const CORRELATION_FUNCTIONS = [
  ...addAliases(
    definePairStatistic('PEARSON', 'How closely two lists move together, from -1 to 1.', ARRAYS),
    'CORREL',
  ),
  definePairStatistic('RSQ', 'How much of the variation a straight line explains.', KNOWN_VALUES),
  ...addAliases(
    definePairStatistic('COVARIANCE.P', 'The covariance of a whole population.', ARRAYS),
    'COVAR',
  ),
  definePairStatistic('COVARIANCE.S', 'The covariance of a sample.', ARRAYS),
  definePairStatistic('SLOPE', 'The slope of the best straight line through points.', KNOWN_VALUES),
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
      [number('x'), ...KNOWN_VALUES],
      (x, knownYs, knownXs) => callPairStatistic('FORECAST', knownYs, knownXs, x),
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
