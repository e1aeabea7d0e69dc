import { normal } from 'jstat';
import { chargeWork } from '../../limits';
import { throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import { memoizePair } from '../../values/pairCache';
import { defineFunction } from '../definition';
import { roundToDigits } from '../math/rounding';
import { calculateMean } from '../numberLists';
import { bounded, integer, matrix, number, optional } from '../parameters';
import { OPEN_PROBABILITY, WORK_PER_DISTRIBUTION } from '../statistics/distribution';
import { fitBestSeason } from './seasonality';
import {
  fitSmoothingModel,
  forecastValue,
  getForecastDeviation,
  type SmoothingModel,
} from './smoothing';
import { AGGREGATION_NAMES, createTimeSeries, type TimeSeries } from './timeSeries';

type Forecast = { series: TimeSeries; model: SmoothingModel };

const DETECTED_SEASONALITY = 1;
const MAX_SEASONALITY = 8760;

/** A column of forecasts shares one fit. */
function createForecast(
  values: Matrix,
  timeline: Matrix,
  seasonality: number,
  completion: number,
  aggregation: number,
): Forecast {
  return memoizePair(
    values,
    timeline,
    `forecast ${seasonality} ${completion} ${aggregation}`,
    () => {
      const series = createTimeSeries(values, timeline, completion === 1, aggregation);
      if (seasonality === DETECTED_SEASONALITY)
        return { series, model: fitBestSeason(series.values) };
      // A season cannot be told from the trend until some position in it has two values.
      const period = seasonality > 0 && seasonality < series.values.length ? seasonality : 1;
      return { series, model: fitSmoothingModel(series.values, period) };
    },
  );
}

function getHorizon({ values, getPosition }: TimeSeries, time: number): number {
  const horizon = roundToDigits(getPosition(time), 6) - (values.length - 1);
  throwUnless(horizon >= 0);
  return horizon;
}

function getMeanAbsoluteError({ model }: Forecast): number {
  return calculateMean(model.errors.map(Math.abs));
}

/** Compares the errors with those of always forecasting the previous value. */
function getScaledError(forecast: Forecast): number {
  const { values } = forecast.series;
  const scale = calculateMean(
    values.slice(1).map((value, index) => Math.abs(value - values[index]!)),
  );
  return scale === 0 ? 0 : getMeanAbsoluteError(forecast) / scale;
}

function getSymmetricPercentageError({ series, model }: Forecast): number {
  return calculateMean(
    model.errors.map((error, index) => {
      const value = series.values[index]!;
      return error === 0 ? 0 : (2 * Math.abs(error)) / (Math.abs(value) + Math.abs(value - error));
    }),
  );
}

/** In the order of Excel's `statistic_type`. */
const STATISTICS: ((forecast: Forecast) => number)[] = [
  ({ model }) => model.alpha,
  ({ model }) => model.beta,
  ({ model }) => model.gamma,
  getScaledError,
  getSymmetricPercentageError,
  getMeanAbsoluteError,
  ({ model }) => Math.sqrt(model.squaredError / model.errors.length),
  ({ series }) => series.step,
];

const TARGET = number('target_date');
const HISTORY = [matrix('values'), matrix('timeline')] as const;
const SEASONALITY = optional(
  bounded(integer('seasonality'), 0, MAX_SEASONALITY),
  DETECTED_SEASONALITY,
);
const CLEANING = [
  optional(bounded(integer('data_completion'), 0, 1), 1),
  optional(bounded(integer('aggregation'), 0, AGGREGATION_NAMES.length - 1), 0),
] as const;

export const FORECAST_FUNCTIONS = [
  defineFunction(
    'FORECAST.ETS',
    'Predicts a future value from its trend and seasons.',
    [TARGET, ...HISTORY, SEASONALITY, ...CLEANING],
    (time, ...history) => {
      const { series, model } = createForecast(...history);
      return forecastValue(model, getHorizon(series, time));
    },
  ),
  defineFunction(
    'FORECAST.ETS.CONFINT',
    'The margin of error of a FORECAST.ETS prediction.',
    [
      TARGET,
      ...HISTORY,
      optional({ ...OPEN_PROBABILITY, name: 'confidence_level' }, 0.95),
      SEASONALITY,
      ...CLEANING,
    ],
    (time, values, timeline, confidence, ...options) => {
      const { series, model } = createForecast(values, timeline, ...options);
      chargeWork(WORK_PER_DISTRIBUTION);
      return (
        normal.inv((1 + confidence) / 2, 0, 1) *
        getForecastDeviation(model, getHorizon(series, time))
      );
    },
  ),
  defineFunction(
    'FORECAST.ETS.SEASONALITY',
    'The length of the pattern that repeats in a series, or 0.',
    [...HISTORY, ...CLEANING],
    (values, timeline, ...cleaning) => {
      const { model } = createForecast(values, timeline, DETECTED_SEASONALITY, ...cleaning);
      const period = model.state.seasons.length;
      return period > 1 ? period : 0;
    },
  ),
  defineFunction(
    'FORECAST.ETS.STAT',
    'A smoothing weight or an error measure of a forecast.',
    [
      ...HISTORY,
      bounded(integer('statistic_type'), 1, STATISTICS.length),
      SEASONALITY,
      ...CLEANING,
    ],
    (values, timeline, type, ...options) => {
      const forecast = createForecast(values, timeline, ...options);
      chargeWork(forecast.series.values.length * 2);
      return STATISTICS[type - 1]!(forecast);
    },
  ),
];
