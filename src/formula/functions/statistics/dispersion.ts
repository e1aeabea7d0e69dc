import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import { isGrid, memoize } from '../../values/reference';
import type { Value } from '../../values/types';
import { listNumbers, listValuesAsNumbers } from '../collections';
import { addAliases, defineCellFunction, defineFunction, type EagerFunction } from '../definition';
import { bindParsedFunction, defineLibraryFunction } from '../library';
import {
  calculateMean,
  calculatePopulationVariance,
  calculateSampleVariance,
  hasVariance,
} from '../numberLists';
import { constrained, number, NUMBERS, positive } from '../parameters';

type CalculateVariance = (numbers: readonly number[]) => number;

function listSample(values: Value[]): number[] {
  const numbers = listNumbers(values);
  throwUnless(numbers.length > 0);
  return numbers;
}

/** For a statistic that divides by the variance of at least `minCount` numbers. */
function listVaryingSample(values: Value[], minCount: number): number[] {
  const numbers = listNumbers(values);
  throwUnless(numbers.length >= minCount && hasVariance(numbers), ERRORS.divideByZero);
  return numbers;
}

/** Returns the mean of `getTerm` over the distances of `numbers` from their mean. */
function averageDeviations(numbers: number[], getTerm: (deviation: number) => number): number {
  chargeWork(numbers.length * 2);
  const mean = calculateMean(numbers);
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) sum += getTerm(numbers[index]! - mean);
  return sum / numbers.length;
}

function calculatePopulationSkewness(numbers: number[]): number {
  const thirdMoment = averageDeviations(numbers, (deviation) => deviation * deviation * deviation);
  return thirdMoment / calculatePopulationVariance(numbers) ** 1.5;
}

function calculateSampleSkewness(numbers: number[]): number {
  const count = numbers.length;
  return (calculatePopulationSkewness(numbers) * Math.sqrt(count * (count - 1))) / (count - 2);
}

const sumSquaredDeviations = bindParsedFunction('DEVSQ', 1);
const calculateKurtosis = bindParsedFunction('KURT', 1);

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
  defineFunction(
    'AVEDEV',
    'The average distance of numbers from their mean.',
    NUMBERS,
    (...values) => averageDeviations(listSample(values), Math.abs),
  ),
  defineCellFunction(
    'DEVSQ',
    'Adds the squared distances of numbers from their mean.',
    NUMBERS,
    (cell, ...values) => sumSquaredDeviations(cell, listSample(values)),
  ),
  defineFunction('SKEW', 'How lopsided a sample is around its mean.', NUMBERS, (...values) =>
    calculateSampleSkewness(listVaryingSample(values, 3)),
  ),
  defineFunction('SKEW.P', 'How lopsided a population is around its mean.', NUMBERS, (...values) =>
    calculatePopulationSkewness(listVaryingSample(values, 3)),
  ),
  defineCellFunction('KURT', 'How heavy the tails of a sample are.', NUMBERS, (cell, ...values) =>
    calculateKurtosis(cell, listVaryingSample(values, 4)),
  ),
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
