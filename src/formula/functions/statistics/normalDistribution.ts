import { lognormal, normal } from 'jstat';
import { ERRORS, throwUnless } from '../../values/errors';
import { addAliases } from '../definition';
import { defineLibraryFunction } from '../library';
import { constrained, integer, number, positive } from '../parameters';
import { CUMULATIVE, defineDistribution, OPEN_PROBABILITY } from './distribution';
import { findStudentQuantile } from './quantiles';

const MOMENTS = [number('mean'), positive(number('standard_deviation'))] as const;
const CONFIDENCE_PARAMETERS = [
  constrained(number('alpha'), (alpha) => alpha > 0 && alpha < 1),
  MOMENTS[1],
  positive(integer('size')),
] as const;

export const NORMAL_DISTRIBUTION_FUNCTIONS = [
  ...addAliases(
    defineDistribution(
      'NORM.DIST',
      'The normal distribution.',
      [number('x'), ...MOMENTS, CUMULATIVE],
      (x, mean, deviation, isCumulative) =>
        isCumulative ? normal.cdf(x, mean, deviation) : normal.pdf(x, mean, deviation),
    ),
    'NORMDIST',
  ),
  ...addAliases(
    defineDistribution(
      'NORM.INV',
      'The inverse of the normal distribution.',
      [OPEN_PROBABILITY, ...MOMENTS],
      normal.inv,
    ),
    'NORMINV',
  ),
  defineDistribution(
    'NORM.S.DIST',
    'The standard normal distribution.',
    [number('z'), CUMULATIVE],
    (z, isCumulative) => (isCumulative ? normal.cdf(z, 0, 1) : normal.pdf(z, 0, 1)),
  ),
  defineDistribution(
    'NORMSDIST',
    'The cumulative standard normal distribution.',
    [number('z')],
    (z) => normal.cdf(z, 0, 1),
  ),
  ...addAliases(
    defineDistribution(
      'NORM.S.INV',
      'The inverse of the standard normal distribution.',
      [OPEN_PROBABILITY],
      (probability) => normal.inv(probability, 0, 1),
    ),
    'NORMSINV',
  ),
  defineLibraryFunction('PHI', 'The density of the standard normal distribution.', [number('x')]),
  defineLibraryFunction('GAUSS', 'The probability of falling between the mean and z.', [
    number('z'),
  ]),
  defineDistribution(
    'LOGNORM.DIST',
    'The lognormal distribution.',
    [positive(number('x')), ...MOMENTS, CUMULATIVE],
    (x, mean, deviation, isCumulative) =>
      isCumulative ? normal.cdf(Math.log(x), mean, deviation) : lognormal.pdf(x, mean, deviation),
  ),
  defineDistribution(
    'LOGNORMDIST',
    'The cumulative lognormal distribution.',
    [positive(number('x')), ...MOMENTS],
    (x, mean, deviation) => normal.cdf(Math.log(x), mean, deviation),
  ),
  ...addAliases(
    defineDistribution(
      'LOGNORM.INV',
      'The inverse of the lognormal distribution.',
      [OPEN_PROBABILITY, ...MOMENTS],
      lognormal.inv,
    ),
    'LOGINV',
  ),
  ...addAliases(
    defineDistribution(
      'CONFIDENCE.NORM',
      'The margin of error of a mean, from the normal distribution.',
      CONFIDENCE_PARAMETERS,
      (alpha, deviation, size) => (-normal.inv(alpha / 2, 0, 1) * deviation) / Math.sqrt(size),
    ),
    'CONFIDENCE',
  ),
  defineDistribution(
    'CONFIDENCE.T',
    'The margin of error of a mean, from the t-distribution.',
    CONFIDENCE_PARAMETERS,
    (alpha, deviation, size) => {
      throwUnless(size > 1, ERRORS.divideByZero);
      return (-findStudentQuantile(alpha / 2, size - 1) * deviation) / Math.sqrt(size);
    },
  ),
];
