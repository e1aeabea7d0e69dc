import { ERRORS, throwUnless } from '../../values/errors';
import { isGrid, memoize } from '../../values/reference';
import type { Value } from '../../values/types';
import { listNumbers, listValuesAsNumbers, sumNumbers } from '../collections';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { callLibrary, defineLibraryFunction } from '../library';
import { anyValue, constrained, number, positive, repeated } from '../parameters';
import { calculateMean } from './averages';

const NUMBERS = [repeated(anyValue('number'))] as const;

function sumSquaredDeviations(numbers: readonly number[]): number {
  const mean = calculateMean(numbers);
  return sumNumbers(numbers.map((value) => (value - mean) ** 2));
}

export function calculateSampleVariance(numbers: readonly number[]): number {
  throwUnless(numbers.length > 1, ERRORS.divideByZero);
  return sumSquaredDeviations(numbers) / (numbers.length - 1);
}

/** `minCount` numbers are needed, or the result is `error`. The library does not check this. */
function defineListStatistic(
  name: string,
  description: string,
  minCount: number,
  { libraryName = name, list = listNumbers, error = ERRORS.divideByZero } = {},
): EagerFunction {
  return defineFunction(name, description, NUMBERS, (...values) => {
    const numbers = list(values);
    if (numbers.length < minCount) return error;
    const result = callLibrary(libraryName, numbers);
    return Number.isNaN(result) ? error : result;
  });
}

function calculatePopulationVariance(numbers: readonly number[]): number {
  return sumSquaredDeviations(numbers) / numbers.length;
}

/** Defines a variance and its standard deviation. These fill columns, as in z-scores. */
function defineSpread(
  [varianceName, varianceAlias]: [string, string],
  [deviationName, deviationAlias]: [string, string],
  subject: string,
  calculate: (numbers: number[]) => number,
): EagerFunction[] {
  const getVariance = (...values: Value[]): number => {
    const compute = (): number => calculate(listNumbers(values));
    return values.length === 1 && isGrid(values[0])
      ? memoize(values[0], varianceName, compute)
      : compute();
  };
  return [
    ...addAliases(
      defineFunction(varianceName, `The variance of ${subject}.`, NUMBERS, getVariance),
      varianceAlias,
    ),
    ...addAliases(
      defineFunction(deviationName, `The standard deviation of ${subject}.`, NUMBERS, (...values) =>
        Math.sqrt(getVariance(...values)),
      ),
      deviationAlias,
    ),
  ];
}

const list = listValuesAsNumbers;

export const DISPERSION_FUNCTIONS = [
  ...defineSpread(['VAR.S', 'VAR'], ['STDEV.S', 'STDEV'], 'a sample', calculateSampleVariance),
  ...defineSpread(
    ['VAR.P', 'VARP'],
    ['STDEV.P', 'STDEVP'],
    'a whole population',
    calculatePopulationVariance,
  ),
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
  defineFunction(
    'STANDARDIZE',
    'How many standard deviations a value is from the mean.',
    [number('x'), number('mean'), positive(number('standard_deviation'))],
    (x, mean, deviation) => (x - mean) / deviation,
  ),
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
