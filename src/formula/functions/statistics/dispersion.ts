import { ERRORS, type ErrorValue } from '../../values/errors';
import { isGrid, memoize } from '../../values/reference';
import type { Value } from '../../values/types';
import { listNumbers, listValuesAsNumbers } from '../collections';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { defineLibraryFunction, evaluateWithParser } from '../library';
import { calculatePopulationVariance, calculateSampleVariance } from '../numberLists';
import { constrained, number, NUMBERS, positive } from '../parameters';

type CalculateVariance = (numbers: readonly number[]) => number;

/** With fewer than `minCount` numbers, the result is `error`. The library does not check this. */
function defineSampleStatistic(
  name: string,
  description: string,
  minCount: number,
  error: ErrorValue,
): EagerFunction {
  return defineFunction(name, description, NUMBERS, (...values) => {
    const numbers = listNumbers(values);
    if (numbers.length < minCount) return error;
    const result = evaluateWithParser(name, numbers);
    return Number.isNaN(result) ? error : result;
  });
}

/** Returns a variance and its standard deviation. These fill columns, as in z-scores. */
function defineSpread(
  [varianceName, deviationName]: [string, string],
  subject: string,
  calculate: CalculateVariance,
  list = listNumbers,
): [EagerFunction, EagerFunction] {
  const getVariance = (...values: Value[]): number => {
    const compute = (): number => calculate(list(values));
    return values.length === 1 && isGrid(values[0])
      ? memoize(values[0], varianceName, compute)
      : compute();
  };
  return [
    defineFunction(varianceName, `The variance of ${subject}.`, NUMBERS, getVariance),
    defineFunction(deviationName, `The standard deviation of ${subject}.`, NUMBERS, (...values) =>
      Math.sqrt(getVariance(...values)),
    ),
  ];
}

const [SAMPLE_VARIANCE, SAMPLE_DEVIATION] = defineSpread(
  ['VAR.S', 'STDEV.S'],
  'a sample',
  calculateSampleVariance,
);
const [POPULATION_VARIANCE, POPULATION_DEVIATION] = defineSpread(
  ['VAR.P', 'STDEV.P'],
  'a whole population',
  calculatePopulationVariance,
);

export const DISPERSION_FUNCTIONS = [
  ...addAliases(SAMPLE_VARIANCE, 'VAR'),
  ...addAliases(SAMPLE_DEVIATION, 'STDEV'),
  ...addAliases(POPULATION_VARIANCE, 'VARP'),
  ...addAliases(POPULATION_DEVIATION, 'STDEVP'),
  ...defineSpread(
    ['VARA', 'STDEVA'],
    'a sample, counting text as 0',
    calculateSampleVariance,
    listValuesAsNumbers,
  ),
  ...defineSpread(
    ['VARPA', 'STDEVPA'],
    'a population, counting text as 0',
    calculatePopulationVariance,
    listValuesAsNumbers,
  ),
  defineSampleStatistic(
    'AVEDEV',
    'The average distance of numbers from their mean.',
    1,
    ERRORS.number,
  ),
  defineSampleStatistic(
    'DEVSQ',
    'Adds the squared distances of numbers from their mean.',
    1,
    ERRORS.number,
  ),
  defineSampleStatistic(
    'SKEW',
    'How lopsided a sample is around its mean.',
    3,
    ERRORS.divideByZero,
  ),
  defineSampleStatistic(
    'SKEW.P',
    'How lopsided a population is around its mean.',
    3,
    ERRORS.divideByZero,
  ),
  defineSampleStatistic('KURT', 'How heavy the tails of a sample are.', 4, ERRORS.divideByZero),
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
