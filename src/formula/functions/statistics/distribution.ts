import { beta, gamma } from 'jstat';
import { chargeWork } from '../../limits';
import { toNumber } from '../../values/coercion';
import { defineFunction } from '../definition';
import {
  boolean,
  bounded,
  constrained,
  createScalarParameter,
  integer,
  number,
} from '../parameters';
import { findBetaQuantile, findFQuantile, findGammaQuantile } from './quantiles';

// Bounds the number of terms in jstat's series and continued fractions.
const MAX_SHAPE = 1e10;
const MAX_COUNT = 2 ** 31 - 2;
export const WORK_PER_DISTRIBUTION = 500;
const WORK_PER_GAMMA_TERM = 6;
const MAX_BETA_WORK = 1000;
const INVERSE_EVALUATION_COUNT = 8;

export const CUMULATIVE = boolean('cumulative');
export const PROBABILITY = bounded(number('probability'), 0, 1);
export const OPEN_PROBABILITY = constrained(
  number('probability'),
  (value) => value > 0 && value < 1,
);

export const degreesOfFreedom = (name = 'degrees_of_freedom'): typeof PROBABILITY =>
  bounded(integer(name), 1, MAX_SHAPE);

export const shape = (name: string): typeof PROBABILITY =>
  constrained(number(name), (value) => value > 0 && value <= MAX_SHAPE);

export const count = (name: string): typeof PROBABILITY =>
  bounded(
    createScalarParameter(name, (value) => Math.floor(toNumber(value))),
    0,
    MAX_COUNT,
  );

/** Defines a function that iterates, and charges for that against the formula's work limit. */
export const defineDistribution: typeof defineFunction = (
  name,
  description,
  parameters,
  calculate,
) =>
  defineFunction(name, description, parameters, (...values) => {
    chargeWork(WORK_PER_DISTRIBUTION);
    return calculate(...values);
  });

/** The incomplete gamma function needs a number of terms that grows with the root of its shape. */
function chargeGamma(shapeValue: number, evaluationCount = 1): void {
  chargeWork(Math.ceil(Math.sqrt(shapeValue) * WORK_PER_GAMMA_TERM * evaluationCount));
}

/** So does the incomplete beta function, until jstat changes to an asymptotic formula. */
function chargeBeta(a: number, b: number, evaluationCount = 1): void {
  chargeWork(Math.ceil(Math.min(Math.sqrt(Math.min(a, b)), MAX_BETA_WORK) * evaluationCount));
}

export function getBetaCdf(x: number, a: number, b: number): number {
  chargeBeta(a, b);
  return beta.cdf(x, a, b);
}

export function invertBeta(probability: number, a: number, b: number): number {
  chargeBeta(a, b, 2 * INVERSE_EVALUATION_COUNT);
  return findBetaQuantile(probability, a, b);
}

export function invertF(probability: number, first: number, second: number): number {
  chargeBeta(first / 2, second / 2, 2 * INVERSE_EVALUATION_COUNT);
  return findFQuantile(probability, first, second);
}

export function evaluateGamma(
  x: number,
  alpha: number,
  scale: number,
  isCumulative: boolean,
): number {
  if (!isCumulative) return gamma.pdf(x, alpha, scale);
  chargeGamma(alpha);
  return gamma.cdf(x, alpha, scale);
}

export function getGammaTail(x: number, alpha: number, scale: number): number {
  chargeGamma(alpha);
  return gamma.sf(x, alpha, scale);
}

export function invertGamma(probability: number, alpha: number, scale: number): number {
  chargeGamma(alpha, INVERSE_EVALUATION_COUNT);
  return findGammaQuantile(probability, alpha) * scale;
}
