import { binomial, combinationln, poisson } from 'jstat';
import { chargeWork } from '../../limits';
import { findPartitionPoint } from '../../values/bisection';
import { throwUnless } from '../../values/errors';
import { addAliases } from '../definition';
import { bounded, constrained, number, optional, positive } from '../parameters';
import {
  count,
  CUMULATIVE,
  defineDistribution,
  getBetaCdf,
  getGammaTail,
  OPEN_PROBABILITY,
  PROBABILITY,
} from './distribution';

const WORK_PER_TERM = 50;
const MAX_SUMMED_TRIAL_COUNT = 100;
const MIN_RECURRENCE_TERM = 1e-300;

// jstat's own discrete distribution functions round to 10 decimal places or loop without a bound.
function getBinomialCdf(successCount: number, trialCount: number, probability: number): number {
  if (successCount >= trialCount) return 1;
  return getBetaCdf(1 - probability, trialCount - successCount, successCount + 1);
}

function sumTerms(first: number, last: number, getTerm: (index: number) => number): number {
  chargeWork((last - first + 1) * WORK_PER_TERM);
  let sum = 0;
  for (let index = first; index <= last; index++) sum += getTerm(index);
  return sum;
}

function invertBinomial(trialCount: number, probability: number, alpha: number): number {
  const threshold = alpha * (1 - 1e-14);
  let term = (1 - probability) ** trialCount;
  if (trialCount <= MAX_SUMMED_TRIAL_COUNT && term > MIN_RECURRENCE_TERM) {
    let successCount = 0;
    for (let sum = term; sum < threshold && successCount < trialCount; sum += term) {
      successCount++;
      term *= ((trialCount - successCount + 1) * probability) / (successCount * (1 - probability));
    }
    return successCount;
  }
  return findPartitionPoint(0, trialCount, (successCount) => {
    chargeWork(WORK_PER_TERM);
    return getBinomialCdf(successCount, trialCount, probability) < threshold;
  });
}

function evaluateHypergeometric(
  successCount: number,
  sampleSize: number,
  populationSuccessCount: number,
  populationSize: number,
  isCumulative = false,
): number {
  throwUnless(sampleSize <= populationSize && populationSuccessCount <= populationSize);
  const failureCount = populationSize - populationSuccessCount;
  const first = Math.max(isCumulative ? 0 : successCount, sampleSize - failureCount);
  const last = Math.min(successCount, sampleSize, populationSuccessCount);
  if (first > last) return 0;
  const logSampleCount = combinationln(populationSize, sampleSize);
  const getTerm = (index: number): number =>
    Math.exp(
      combinationln(populationSuccessCount, index) +
        combinationln(failureCount, sampleSize - index) -
        logSampleCount,
    );
  let term = 0;
  return sumTerms(first, last, (index) => {
    // A term is a simple multiple of the previous one, unless that one has underflowed.
    term =
      term < MIN_RECURRENCE_TERM
        ? getTerm(index)
        : (term * (populationSuccessCount - index + 1) * (sampleSize - index + 1)) /
          (index * (failureCount - sampleSize + index));
    return term;
  });
}

function evaluateNegativeBinomial(
  failureCount: number,
  successCount: number,
  probability: number,
  isCumulative = false,
): number {
  if (isCumulative) return getBetaCdf(probability, successCount, failureCount + 1);
  return probability * binomial.pdf(successCount - 1, failureCount + successCount - 1, probability);
}

function evaluatePoisson(eventCount: number, mean: number, isCumulative: boolean): number {
  if (mean === 0) return +(isCumulative || eventCount === 0);
  return isCumulative ? getGammaTail(mean, eventCount + 1, 1) : poisson.pdf(eventCount, mean);
}

const HYPERGEOMETRIC_PARAMETERS = [
  count('sample_successes'),
  count('sample_size'),
  count('population_successes'),
  count('population_size'),
] as const;
const NEGATIVE_BINOMIAL_PARAMETERS = [
  count('failures'),
  positive(count('successes')),
  OPEN_PROBABILITY,
] as const;

export const DISCRETE_DISTRIBUTION_FUNCTIONS = [
  ...addAliases(
    defineDistribution(
      'BINOM.DIST',
      'The probability of a number of successes in a number of trials.',
      [count('successes'), count('trials'), PROBABILITY, CUMULATIVE],
      (successCount, trialCount, probability, isCumulative) => {
        throwUnless(successCount <= trialCount);
        return (isCumulative ? getBinomialCdf : binomial.pdf)(
          successCount,
          trialCount,
          probability,
        );
      },
    ),
    'BINOMDIST',
  ),
  defineDistribution(
    'BINOM.DIST.RANGE',
    'The probability that the number of successes lies in a range.',
    [count('trials'), PROBABILITY, count('successes'), optional(count('max_successes'))],
    (trialCount, probability, first, last = first) => {
      throwUnless(first <= last && last <= trialCount);
      return sumTerms(first, last, (index) => binomial.pdf(index, trialCount, probability));
    },
  ),
  ...addAliases(
    defineDistribution(
      'BINOM.INV',
      'The fewest successes at which a probability is reached.',
      [
        count('trials'),
        OPEN_PROBABILITY,
        constrained(number('alpha'), (alpha) => alpha > 0 && alpha < 1),
      ],
      invertBinomial,
    ),
    'CRITBINOM',
  ),
  defineDistribution(
    'HYPGEOM.DIST',
    'The hypergeometric distribution.',
    [...HYPERGEOMETRIC_PARAMETERS, CUMULATIVE],
    evaluateHypergeometric,
  ),
  defineDistribution(
    'HYPGEOMDIST',
    'The probability of successes when drawing without replacement.',
    HYPERGEOMETRIC_PARAMETERS,
    (successCount, sampleSize, populationSuccessCount, populationSize) => {
      throwUnless(successCount <= Math.min(sampleSize, populationSuccessCount));
      throwUnless(sampleSize - successCount <= populationSize - populationSuccessCount);
      return evaluateHypergeometric(
        successCount,
        sampleSize,
        populationSuccessCount,
        populationSize,
      );
    },
  ),
  defineDistribution(
    'NEGBINOM.DIST',
    'The negative binomial distribution.',
    [...NEGATIVE_BINOMIAL_PARAMETERS, CUMULATIVE],
    evaluateNegativeBinomial,
  ),
  defineDistribution(
    'NEGBINOMDIST',
    'The probability of a number of failures before a number of successes.',
    NEGATIVE_BINOMIAL_PARAMETERS,
    evaluateNegativeBinomial,
  ),
  ...addAliases(
    defineDistribution(
      'POISSON.DIST',
      'The Poisson distribution.',
      [count('events'), bounded(number('mean'), 0, 1e10), CUMULATIVE],
      evaluatePoisson,
    ),
    'POISSON',
  ),
];
