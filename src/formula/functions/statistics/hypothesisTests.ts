import { centralF, chisquare, normal, studentt } from 'jstat';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Grid } from '../../values/types';
import { listNumberPairs, listNumbers, numberList } from '../collections';
import { addAliases } from '../definition';
import { calculateMean, calculateSampleVariance, sumNumbers } from '../numberLists';
import { bounded, grid, integer, number, optional, positive } from '../parameters';
import { defineDistribution } from './distribution';

type Estimate = { difference: number; variance: number; degrees: number };

function estimatePaired(first: Grid, second: Grid): Estimate {
  const [firstValues, secondValues] = listNumberPairs(first, second);
  const differences = firstValues.map((value, index) => value - secondValues[index]!);
  const variance = calculateSampleVariance(differences) / differences.length;
  return { difference: calculateMean(differences), variance, degrees: differences.length - 1 };
}

function estimateUnpaired(first: number[], second: number[], hasEqualVariance: boolean): Estimate {
  const difference = calculateMean(first) - calculateMean(second);
  const firstVariance = calculateSampleVariance(first);
  const secondVariance = calculateSampleVariance(second);
  if (hasEqualVariance) {
    const degrees = first.length + second.length - 2;
    const pooled =
      ((first.length - 1) * firstVariance + (second.length - 1) * secondVariance) / degrees;
    return { difference, variance: pooled * (1 / first.length + 1 / second.length), degrees };
  }
  // Welch's approximation.
  const firstShare = firstVariance / first.length;
  const secondShare = secondVariance / second.length;
  const variance = firstShare + secondShare;
  const degrees =
    variance ** 2 / (firstShare ** 2 / (first.length - 1) + secondShare ** 2 / (second.length - 1));
  return { difference, variance, degrees };
}

function runTTest(first: Grid, second: Grid, tailCount: number, type: number): number {
  const { difference, variance, degrees } =
    type === 1
      ? estimatePaired(first, second)
      : estimateUnpaired(listNumbers([first]), listNumbers([second]), type === 2);
  throwUnless(variance > 0, ERRORS.divideByZero);
  return tailCount * studentt.sf(Math.abs(difference) / Math.sqrt(variance), degrees);
}

function runFTest(first: number[], second: number[]): number {
  const ratio = calculateSampleVariance(first) / calculateSampleVariance(second);
  throwUnless(ratio > 0 && ratio < Infinity, ERRORS.divideByZero);
  const degrees = [first.length - 1, second.length - 1] as const;
  const tail = ratio < 1 ? centralF.cdf(ratio, ...degrees) : centralF.sf(ratio, ...degrees);
  return 2 * Math.min(tail, 1 - tail);
}

function runChiSquaredTest(actual: Grid, expected: Grid): number {
  const [observations, expectations] = listNumberPairs(actual, expected);
  const { rowCount, columnCount } = actual;
  throwUnless(rowCount * columnCount > 1, ERRORS.notAvailable);
  throwUnless(expectations.length > 0 && !expectations.includes(0), ERRORS.divideByZero);
  const statistic = sumNumbers(
    expectations.map((value, index) => (observations[index]! - value) ** 2 / value),
  );
  throwUnless(statistic >= 0);
  return chisquare.sf(statistic, Math.max(1, rowCount - 1) * Math.max(1, columnCount - 1));
}

function runZTest(sample: number[], mean: number, sigma: number | undefined): number {
  throwUnless(sample.length > 0, ERRORS.notAvailable);
  const deviation = sigma ?? Math.sqrt(calculateSampleVariance(sample));
  throwUnless(deviation > 0, ERRORS.divideByZero);
  return normal.sf(calculateMean(sample), mean, deviation / Math.sqrt(sample.length));
}

export const HYPOTHESIS_TEST_FUNCTIONS = [
  ...addAliases(
    defineDistribution(
      'T.TEST',
      'The p-value of a t-test of two samples.',
      [
        grid('array1'),
        grid('array2'),
        bounded(integer('tails'), 1, 2),
        bounded(integer('type'), 1, 3),
      ],
      runTTest,
    ),
    'TTEST',
  ),
  ...addAliases(
    defineDistribution(
      'F.TEST',
      'The p-value of an F-test of two variances.',
      [numberList('array1'), numberList('array2')],
      runFTest,
    ),
    'FTEST',
  ),
  ...addAliases(
    defineDistribution(
      'CHISQ.TEST',
      'The p-value of a chi-squared test of independence.',
      [grid('actual'), grid('expected')],
      runChiSquaredTest,
    ),
    'CHITEST',
  ),
  ...addAliases(
    defineDistribution(
      'Z.TEST',
      'The one-tailed p-value of a z-test.',
      [numberList('array'), number('x'), optional(positive(number('sigma')))],
      runZTest,
    ),
    'ZTEST',
  ),
];
