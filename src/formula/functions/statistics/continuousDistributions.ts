import { beta, gammafn, gammaln, weibull } from 'jstat';
import { throwUnless } from '../../values/errors';
import { addAliases, defineFunction } from '../definition';
import { constrained, nonNegative, number, optional, positive } from '../parameters';
import {
  CUMULATIVE,
  defineDistribution,
  evaluateGamma,
  getBetaCdf,
  invertBeta,
  invertGamma,
  OPEN_PROBABILITY,
  PROBABILITY,
  shape,
} from './distribution';

function evaluateBeta(
  x: number,
  alpha: number,
  betaShape: number,
  isCumulative: boolean,
  lower: number,
  upper: number,
): number {
  throwUnless(lower < upper && x >= lower && x <= upper);
  const width = upper - lower;
  const scaled = (x - lower) / width;
  return isCumulative
    ? getBetaCdf(scaled, alpha, betaShape)
    : beta.pdf(scaled, alpha, betaShape) / width;
}

const X = nonNegative(number('x'));
const SHAPES = [shape('alpha'), shape('beta')] as const;
const BOUNDS = [optional(number('lower_bound'), 0), optional(number('upper_bound'), 1)] as const;

export const CONTINUOUS_DISTRIBUTION_FUNCTIONS = [
  defineFunction('GAMMA', 'The gamma function.', [number('x')], gammafn),
  ...addAliases(
    defineFunction(
      'GAMMALN',
      'The natural logarithm of the gamma function.',
      [positive(number('x'))],
      (x) => (x === 1 || x === 2 ? 0 : gammaln(x)),
    ),
    'GAMMALN.PRECISE',
  ),
  ...addAliases(
    defineDistribution(
      'GAMMA.DIST',
      'The gamma distribution.',
      [X, ...SHAPES, CUMULATIVE],
      evaluateGamma,
    ),
    'GAMMADIST',
  ),
  ...addAliases(
    defineDistribution(
      'GAMMA.INV',
      'The inverse of the gamma distribution.',
      [constrained(PROBABILITY, (value) => value < 1), ...SHAPES],
      invertGamma,
    ),
    'GAMMAINV',
  ),
  defineDistribution(
    'BETA.DIST',
    'The beta distribution.',
    [number('x'), ...SHAPES, CUMULATIVE, ...BOUNDS],
    evaluateBeta,
  ),
  defineDistribution(
    'BETADIST',
    'The cumulative beta distribution.',
    [number('x'), ...SHAPES, ...BOUNDS],
    (x, alpha, betaShape, lower, upper) => evaluateBeta(x, alpha, betaShape, true, lower, upper),
  ),
  ...addAliases(
    defineDistribution(
      'BETA.INV',
      'The inverse of the beta distribution.',
      [OPEN_PROBABILITY, ...SHAPES, ...BOUNDS],
      (probability, alpha, betaShape, lower, upper) => {
        throwUnless(lower < upper);
        return lower + (upper - lower) * invertBeta(probability, alpha, betaShape);
      },
    ),
    'BETAINV',
  ),
  ...addAliases(
    defineFunction(
      'EXPON.DIST',
      'The exponential distribution.',
      [X, positive(number('lambda')), CUMULATIVE],
      (x, rate, isCumulative) =>
        isCumulative ? -Math.expm1(-rate * x) : rate * Math.exp(-rate * x),
    ),
    'EXPONDIST',
  ),
  ...addAliases(
    defineFunction(
      'WEIBULL.DIST',
      'The Weibull distribution.',
      [X, ...SHAPES, CUMULATIVE],
      (x, alpha, scale, isCumulative) =>
        isCumulative ? -Math.expm1(-((x / scale) ** alpha)) : weibull.pdf(x, scale, alpha),
    ),
    'WEIBULL',
  ),
];
