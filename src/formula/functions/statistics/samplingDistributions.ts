import { centralF, studentt } from 'jstat';
import { chargeWork } from '../../limits';
import { addAliases } from '../definition';
import { bounded, constrained, integer, nonNegative, number, positive } from '../parameters';
import {
  CUMULATIVE,
  defineDistribution,
  degreesOfFreedom,
  evaluateGamma,
  getGammaTail,
  invertF,
  invertGamma,
  OPEN_PROBABILITY,
  PROBABILITY,
} from './distribution';
import { findStudentQuantile } from './quantiles';

const BISECTION_STEP_COUNT = 64;
const WORK_PER_STEP = 100;

/** From here on, 1 - probability keeps at least 12 digits of the probability. */
const MIN_COMPLEMENTED_PROBABILITY = 1e-4;

/** Bisects on log x, because inverting at 1 - probability loses the digits of a small tail. */
function invertRightTail(getTail: (x: number) => number, probability: number): number {
  chargeWork(BISECTION_STEP_COUNT * WORK_PER_STEP);
  let low = -700;
  let high = 700;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (getTail(Math.exp(middle)) > probability) low = middle;
    else high = middle;
  }
  return Math.exp(low);
}

const X = nonNegative(number('x'));
const DEGREES = degreesOfFreedom();
const F_DEGREES = [
  degreesOfFreedom('degrees_of_freedom1'),
  degreesOfFreedom('degrees_of_freedom2'),
] as const;
const LEFT_PROBABILITY = constrained(PROBABILITY, (value) => value < 1);
const RIGHT_PROBABILITY = constrained(PROBABILITY, (value) => value > 0);

export const SAMPLING_DISTRIBUTION_FUNCTIONS = [
  defineDistribution(
    'CHISQ.DIST',
    'The chi-squared distribution.',
    [X, DEGREES, CUMULATIVE],
    (x, degrees, isCumulative) => evaluateGamma(x, degrees / 2, 2, isCumulative),
  ),
  ...addAliases(
    defineDistribution(
      'CHISQ.DIST.RT',
      'The right tail of the chi-squared distribution.',
      [X, DEGREES],
      (x, degrees) => getGammaTail(x, degrees / 2, 2),
    ),
    'CHIDIST',
  ),
  defineDistribution(
    'CHISQ.INV',
    'The inverse of the chi-squared distribution.',
    [LEFT_PROBABILITY, DEGREES],
    (probability, degrees) => invertGamma(probability, degrees / 2, 2),
  ),
  ...addAliases(
    defineDistribution(
      'CHISQ.INV.RT',
      'The inverse of the right tail of the chi-squared distribution.',
      [RIGHT_PROBABILITY, DEGREES],
      (probability, degrees) =>
        probability >= MIN_COMPLEMENTED_PROBABILITY
          ? invertGamma(1 - probability, degrees / 2, 2)
          : invertRightTail((x) => getGammaTail(x, degrees / 2, 2), probability),
    ),
    'CHIINV',
  ),
  defineDistribution(
    'F.DIST',
    'The F-distribution.',
    [X, ...F_DEGREES, CUMULATIVE],
    (x, first, second, isCumulative) =>
      isCumulative ? centralF.cdf(x, first, second) : centralF.pdf(x, first, second),
  ),
  ...addAliases(
    defineDistribution(
      'F.DIST.RT',
      'The right tail of the F-distribution.',
      [X, ...F_DEGREES],
      centralF.sf,
    ),
    'FDIST',
  ),
  defineDistribution(
    'F.INV',
    'The inverse of the F-distribution.',
    [LEFT_PROBABILITY, ...F_DEGREES],
    invertF,
  ),
  ...addAliases(
    defineDistribution(
      'F.INV.RT',
      'The inverse of the right tail of the F-distribution.',
      [RIGHT_PROBABILITY, ...F_DEGREES],
      (probability, first, second) => 1 / invertF(probability, second, first),
    ),
    'FINV',
  ),
  defineDistribution(
    'T.DIST',
    'Student’s t-distribution.',
    [number('x'), DEGREES, CUMULATIVE],
    (x, degrees, isCumulative) =>
      isCumulative ? studentt.cdf(x, degrees) : studentt.pdf(x, degrees),
  ),
  defineDistribution(
    'T.DIST.RT',
    'The right tail of the t-distribution.',
    [number('x'), DEGREES],
    studentt.sf,
  ),
  defineDistribution(
    'T.DIST.2T',
    'Both tails of the t-distribution.',
    [X, DEGREES],
    (x, degrees) => 2 * studentt.sf(x, degrees),
  ),
  defineDistribution(
    'TDIST',
    'One or both tails of the t-distribution.',
    [X, DEGREES, bounded(integer('tails'), 1, 2)],
    (x, degrees, tailCount) => tailCount * studentt.sf(x, degrees),
  ),
  defineDistribution(
    'T.INV',
    'The inverse of the t-distribution.',
    [OPEN_PROBABILITY, DEGREES],
    findStudentQuantile,
  ),
  ...addAliases(
    defineDistribution(
      'T.INV.2T',
      'The inverse of both tails of the t-distribution.',
      [bounded(positive(number('probability')), 0, 2), DEGREES],
      (probability, degrees) => -findStudentQuantile(probability / 2, degrees),
    ),
    'TINV',
  ),
];
