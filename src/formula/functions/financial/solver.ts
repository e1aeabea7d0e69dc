import { chargeWork } from '../../limits';
import { ERRORS } from '../../values/errors';

type GetResidual = (rate: number) => number;

const MAX_ITERATION_COUNT = 100;
const WORK_PER_EVALUATION = 10;
const FALLBACK_GUESSES = [0.1, 0.01, -0.1, 1, -0.5, 10, -0.9, 100, -0.999];

// The search for a sign change doubles log(1 + rate), from this step on, in both directions.
const FIRST_SCAN_STEP = 2 ** -14;
const LAST_SCAN_STEP = 32;

/** Newton's method with a numerical derivative, kept above a rate of -100%. */
function iterateNewton(getResidual: GetResidual, guess: number): number | undefined {
  let rate = guess;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    chargeWork(2 * WORK_PER_EVALUATION);
    const residual = getResidual(rate);
    const delta = (1 + rate) * 1e-8;
    const slope = (getResidual(rate + delta) - residual) / delta;
    // A residual that underflows to 0 has no slope, so `step` is NaN and the rate is not a root.
    const step = residual / slope;
    if (!Number.isFinite(step) || !Number.isFinite(slope)) return undefined;
    if (Math.abs(step) < 1e-12 * (1 + rate)) return rate - step;
    rate = rate - step > -1 ? rate - step : (rate - 1) / 2;
  }
  return undefined;
}

/** The residual has the sign `nearSign` at the rate `near`, and the opposite sign at `far`. */
function bisectRate(getResidual: GetResidual, near: number, far: number, nearSign: number): number {
  let [inner, outer] = [near, far];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    chargeWork(WORK_PER_EVALUATION);
    const middle = (inner + outer) / 2;
    if (middle === inner || middle === outer) break;
    if (Math.sign(getResidual(middle)) === nearSign) inner = middle;
    else outer = middle;
  }
  return outer;
}

/** Newton's method needs too many steps on a steep exponential, where a sign change is enough. */
function findSignChange(getResidual: GetResidual, direction: number): number | undefined {
  const nearSign = Math.sign(getResidual(0));
  let near = 0;
  for (let step = FIRST_SCAN_STEP; step <= LAST_SCAN_STEP; step *= 2) {
    chargeWork(WORK_PER_EVALUATION);
    const far = Math.expm1(direction * step);
    if (getResidual(far) * nearSign < 0) return bisectRate(getResidual, near, far, nearSign);
    near = far;
  }
  return undefined;
}

/** Returns an interest rate at which `getResidual` is zero, preferring the one near `guess`. */
export function solveRate(getResidual: GetResidual, guess: number): number {
  let rate = iterateNewton(getResidual, guess);
  for (let index = 0; rate === undefined && index < FALLBACK_GUESSES.length; index++) {
    rate = iterateNewton(getResidual, FALLBACK_GUESSES[index]!);
  }
  rate ??= findSignChange(getResidual, 1) ?? findSignChange(getResidual, -1);
  if (rate === undefined) throw ERRORS.number;
  return rate;
}
