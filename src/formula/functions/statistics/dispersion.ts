import { check, ERRORS } from '../../values/errors';
import type { Value } from '../../values/types';
import { listNumbers, listValuesAsNumbers, sumNumbers } from '../collections';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { callLibrary, defineLibraryFunction } from '../library';
import { anyValue, constrained, number, positive, repeated } from '../parameters';
import { calculateMean } from './averages';

function sumSquaredDeviations(numbers: readonly number[]): number {
  const mean = calculateMean(numbers);
  return sumNumbers(numbers.map((value) => (value - mean) ** 2));
}

export function calculateSampleVariance(numbers: readonly number[]): number {
  check(numbers.length > 1, ERRORS.divideByZero);
  return sumSquaredDeviations(numbers) / (numbers.length - 1);
}

/** `minCount` numbers are needed, or the result is `error`. The library does not check this. */
function defineListStatistic(
  name: string,
  description: string,
  minCount: number,
  { libraryName = name, list = listNumbers, error = ERRORS.divideByZero } = {},
): EagerFunction {
  return defineFunction(name, description, [repeated(anyValue('number'))], (...values: Value[]) => {
    const numbers = list(values);
    if (numbers.length < minCount) return error;
    const result = callLibrary(libraryName, numbers);
    return Number.isNaN(result) ? error : result;
  });
}

const list = listValuesAsNumbers;

export const DISPERSION_FUNCTIONS = [
  ...addAliases(defineListStatistic('STDEV.S', 'The standard deviation of a sample.', 2), 'STDEV'),
  ...addAliases(
    defineListStatistic('STDEV.P', 'The standard deviation of a whole population.', 1),
    'STDEVP',
  ),
  ...addAliases(defineListStatistic('VAR.S', 'The variance of a sample.', 2), 'VAR'),
  ...addAliases(defineListStatistic('VAR.P', 'The variance of a whole population.', 1), 'VARP'),
  defineListStatistic('STDEVA', 'The standard deviation of a sample, counting text as 0.', 2, {
    libraryName: 'STDEV.S',
    list,
  }),
  defineListStatistic('STDEVPA', 'The standard deviation of a population, counting text as 0.', 1, {
    libraryName: 'STDEV.P',
    list,
  }),
  defineListStatistic('VARA', 'The variance of a sample, counting text as 0.', 2, {
    libraryName: 'VAR.S',
    list,
  }),
  defineListStatistic('VARPA', 'The variance of a population, counting text as 0.', 1, {
    libraryName: 'VAR.P',
    list,
  }),
  defineListStatistic('AVEDEV', 'The average distance of numbers from their mean.', 1, {
    error: ERRORS.number,
  }),
  defineListStatistic('DEVSQ', 'Adds the squared distances of numbers from their mean.', 1, {
    error: ERRORS.number,
  }),
  defineListStatistic('SKEW', 'How lopsided a sample is around its mean.', 3),
  defineListStatistic('SKEW.P', 'How lopsided a population is around its mean.', 3),
  defineListStatistic('KURT', 'How heavy the tails of a sample are.', 4),
  defineLibraryFunction('STANDARDIZE', 'How many standard deviations a value is from the mean.', [
    number('x'),
    number('mean'),
    positive(number('standard_deviation')),
  ]),
  defineLibraryFunction('FISHER', 'The Fisher transformation of a correlation.', [
    constrained(number('x'), (x) => Math.abs(x) < 1),
  ]),
  defineFunction(
    'FISHERINV',
    'The inverse of the Fisher transformation.',
    [number('y')],
    Math.tanh,
  ),
];
