import { chargeWork } from '../../limits';
import { listIndexes } from '../../values/matrix';
import { calculateMean } from '../numberLists';

// Exponential smoothing with additive error, trend and season (ETS AAA), in its error-correction
// form. Excel does not publish how it starts or fits the model, so its results differ a little.

/** How much of each error corrects the level, the trend and the season. */
type Weights = { alpha: number; beta: number; gamma: number };

/** `seasons` has one element, 0, if there is no season. */
type State = { level: number; trend: number; seasons: number[] };

export type SmoothingModel = Weights & {
  /** The state after the last value. */
  state: State;
  /** The error of the one-step forecast of each value. */
  errors: number[];
  squaredError: number;
};

const MIN_WEIGHT = 0.001;
const MAX_WEIGHT = 0.999;
const SEARCH_STEPS = [0.4, 0.2, 0.1, 0.05, 0.02, 0.01];
const MAX_MOVES_PER_STEP = 3;
const WORK_PER_VALUE = 2;

/** Fits one line with an offset for each position in the season, by least squares. */
export function fitSeasonalLine(values: readonly number[], period: number): State {
  chargeWork(values.length * 2 * WORK_PER_VALUE);
  const centers = listIndexes(period).map((position) => {
    const count = Math.ceil((values.length - position) / period);
    let sum = 0;
    for (let index = position; index < values.length; index += period) sum += values[index]!;
    return { index: position + ((count - 1) * period) / 2, value: sum / count };
  });
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < values.length; index++) {
    const center = centers[index % period]!;
    covariance += (index - center.index) * (values[index]! - center.value);
    variance += (index - center.index) * (index - center.index);
  }
  const trend = variance > 0 ? covariance / variance : 0;
  // The level is that of the step before the first value.
  const levels = centers.map(({ index, value }) => value - trend * (index + 1));
  const level = calculateMean(levels);
  return { level, trend, seasons: levels.map((value) => value - level) };
}

function smoothValues(values: readonly number[], initial: State, weights: Weights): SmoothingModel {
  chargeWork(values.length * WORK_PER_VALUE);
  const { alpha, beta, gamma } = weights;
  let { level, trend } = initial;
  const seasons = initial.seasons.slice();
  const errors = new Array<number>(values.length);
  let squaredError = 0;
  for (let index = 0; index < values.length; index++) {
    const position = index % seasons.length;
    const error = values[index]! - level - trend - seasons[position]!;
    level += trend + alpha * error;
    trend += beta * error;
    seasons[position]! += gamma * error;
    errors[index] = error;
    squaredError += error * error;
  }
  return { alpha, beta, gamma, state: { level, trend, seasons }, errors, squaredError };
}

/** Returns the admissible weights that differ from `weights` by `step` in one of them. */
function listAdjacentWeights(
  { alpha, beta, gamma }: Weights,
  step: number,
  isSeasonal: boolean,
): Weights[] {
  const weights = { alpha, beta, gamma };
  const names = isSeasonal ? (['alpha', 'beta', 'gamma'] as const) : (['alpha', 'beta'] as const);
  return names
    .flatMap((name) =>
      [step, -step]
        .map((change) => Math.min(MAX_WEIGHT, Math.max(MIN_WEIGHT, weights[name] + change)))
        .filter((weight) => weight !== weights[name])
        .map((weight) => ({ ...weights, [name]: weight })),
    )
    .filter((other) => other.beta <= other.alpha && other.gamma <= 1 - other.alpha + MIN_WEIGHT);
}

/** Minimizes the squared one-step errors by a compass search. `period` is 1 for no season. */
export function fitSmoothingModel(values: readonly number[], period: number): SmoothingModel {
  const initial = fitSeasonalLine(values, period);
  const isSeasonal = period > 1;
  const gamma = isSeasonal ? MIN_WEIGHT : 0;
  let best = smoothValues(values, initial, { alpha: 0.5, beta: MIN_WEIGHT, gamma });
  for (const step of SEARCH_STEPS) {
    for (let moveCount = 0; moveCount < MAX_MOVES_PER_STEP; moveCount++) {
      const start = best;
      for (const weights of listAdjacentWeights(start, step, isSeasonal)) {
        const model = smoothValues(values, initial, weights);
        if (model.squaredError < best.squaredError) best = model;
      }
      if (best === start) break;
    }
  }
  return best;
}

/** `horizon` is the number of steps after the last value, and may have a fraction. */
export function forecastValue({ state, errors }: SmoothingModel, horizon: number): number {
  const { level, trend, seasons } = state;
  const position = errors.length - 1 + horizon;
  const before = seasons[Math.floor(position) % seasons.length]!;
  const after = seasons[Math.ceil(position) % seasons.length]!;
  return level + trend * horizon + before + (after - before) * (position % 1);
}

export function getForecastDeviation(model: SmoothingModel, horizon: number): number {
  const { alpha, beta, gamma, state, errors, squaredError } = model;
  chargeWork(horizon);
  let varianceFactor = 1;
  for (let lag = 1; lag < horizon; lag++) {
    varianceFactor += (alpha + beta * lag + (lag % state.seasons.length === 0 ? gamma : 0)) ** 2;
  }
  return Math.sqrt((squaredError / errors.length) * varianceFactor);
}
