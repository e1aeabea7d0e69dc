import { chargeWork } from '../limits';
import { ERRORS } from '../values/errors';

const MAX_ITERATION_COUNT = 100;
const WORK_PER_EVALUATION = 10;
const FALLBACK_GUESSES = [0.1, 0.01, -0.1, 1, -0.5, 10, -0.9, 100, -0.999];

/** Newton's method with a numerical derivative, kept above a rate of -100%. */
function iterateNewton(getResidual: (rate: number) => number, guess: number): number | undefined {
  let rate = guess;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    chargeWork(3 * WORK_PER_EVALUATION);
    const residual = getResidual(rate);
    const delta = (1 + rate) * 1e-6;
    const slope = (getResidual(rate + delta) - getResidual(rate - delta)) / (2 * delta);
    // A residual that underflows to 0 has no slope, so `step` is NaN and the rate is not a root.
    const step = residual / slope;
    if (!Number.isFinite(step) || !Number.isFinite(slope)) return undefined;
    if (Math.abs(step) < 1e-12 * (1 + rate)) return rate - step;
    rate = rate - step > -1 ? rate - step : (rate - 1) / 2;
  }
  return undefined;
}

/** Returns an interest rate at which `getResidual` is zero, preferring the one near `guess`. */
export function solveRate(getResidual: (rate: number) => number, guess: number): number {
  for (const start of [guess, ...FALLBACK_GUESSES]) {
    const rate = iterateNewton(getResidual, start);
    if (rate !== undefined) return rate;
  }
  throw ERRORS.number;
}
