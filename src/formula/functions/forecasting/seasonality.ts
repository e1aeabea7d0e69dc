import { chargeWork } from '../../limits';
import { listIndexes } from '../../values/matrix';
import { sumSquaredDistances } from '../numberLists';
import { fitSeasonalLine, fitSmoothingModel, type SmoothingModel } from './smoothing';

/** Limits the lags of a long series, since each takes a pass over it. */
const MAX_CORRELATION_WORK = 600_000;

/** An exact fit leaves only rounding error, which counts as this share of the values. */
const MIN_RELATIVE_ERROR = 1e-12;

function calculateAutocovariance(values: readonly number[], lag: number): number {
  chargeWork(values.length);
  let sum = 0;
  for (let index = lag; index < values.length; index++)
    sum += values[index]! * values[index - lag]!;
  return sum;
}

function removeLine(values: readonly number[]): number[] {
  const { level, trend } = fitSeasonalLine(values, 1);
  return values.map((value, index) => value - level - trend * (index + 1));
}

/** Returns the lag of the highest positive peak of the autocorrelation, or 1 if there is none. */
function findStrongestLag(values: readonly number[], maxLag: number): number {
  const residuals = removeLine(values);
  const covariances = listIndexes(maxLag + 2).map((lag) => calculateAutocovariance(residuals, lag));
  let bestLag = 1;
  let bestCovariance = 0;
  for (let lag = 2; lag <= maxLag; lag++) {
    const covariance = covariances[lag]!;
    const isPeak = covariance > covariances[lag - 1]! && covariance >= covariances[lag + 1]!;
    if (isPeak && covariance > bestCovariance) [bestLag, bestCovariance] = [lag, covariance];
  }
  return bestLag;
}

/** The Bayesian information criterion, corrected for a short series. Lower is better. */
function scoreModel({ errors, squaredError, state }: SmoothingModel, minError: number): number {
  const count = errors.length;
  const parameterCount = state.seasons.length + 1;
  const penalty = (parameterCount * Math.log(count) * count) / Math.max(1, count - parameterCount);
  return count * Math.log(Math.max(squaredError, minError)) + penalty;
}

/** Fits the season that the values or their differences suggest, if it beats having none. */
export function fitBestSeason(values: readonly number[]): SmoothingModel {
  const maxLag = Math.floor(Math.min(values.length / 2, MAX_CORRELATION_WORK / values.length));
  const differences = values.slice(1).map((value, index) => value - values[index]!);
  const periods = new Set([
    1,
    findStrongestLag(values, maxLag),
    findStrongestLag(differences, maxLag),
  ]);
  const minError = sumSquaredDistances(values, 0) * MIN_RELATIVE_ERROR ** 2;
  return [...periods]
    .map((period) => fitSmoothingModel(values, period))
    .reduce((best, model) =>
      scoreModel(model, minError) < scoreModel(best, minError) ? model : best,
    );
}
