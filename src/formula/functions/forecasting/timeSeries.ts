import { chargeWork } from '../../limits';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import { applyAggregate } from '../aggregates';
import {
  addMonths,
  checkSerial,
  countDaysInMonth,
  isLastDayOfMonth,
  isSerial,
  toCalendarDate,
  type CalendarDate,
} from '../date/serial';
import { sortNumbers } from '../numberLists';
import { throwIfError } from '../parameters';

/** Values at equal steps along a timeline. */
export type TimeSeries = {
  values: number[];
  /** The length of the first step, in the timeline's units. */
  step: number;
  /** Returns the index, with a fraction, that `time` has or would have in `values`. */
  getPosition(time: number): number;
};

const MAX_MISSING_SHARE = 0.3;
const STEP_TOLERANCE = 1e-4;
const WORK_PER_POINT = 10;

/** By Excel's `aggregation` number. */
export const AGGREGATION_NAMES = [
  'AVERAGE',
  'AVERAGE',
  'COUNT',
  'COUNTA',
  'MAX',
  'MEDIAN',
  'MIN',
  'SUM',
];

function groupByTime(values: Matrix, timeline: Matrix): Map<number, number[]> {
  throwUnless(values.values.length === timeline.values.length, ERRORS.notAvailable);
  chargeWork(values.values.length * WORK_PER_POINT);
  const valuesByTime = new Map<number, number[]>();
  timeline.values.forEach((time, index) => {
    const value = throwIfError(values.values[index] ?? null);
    if (throwIfError(time) === null || value === null) return;
    throwUnless(typeof time === 'number' && typeof value === 'number', ERRORS.value);
    const group = valuesByTime.get(time);
    if (group) group.push(value);
    else valuesByTime.set(time, [value]);
  });
  return valuesByTime;
}

/** Months differ in length, so dates on the same day of each month are measured in months. */
function createTimeScale(times: number[]): (time: number) => number {
  const isWholeDay = (time: number): boolean => Number.isInteger(time) && isSerial(time);
  if (times[1]! - times[0]! < 28 || !times.every(isWholeDay)) return (time) => time;
  const dates = times.map(toCalendarDate);
  const day = dates.reduce((latest, date) => Math.max(latest, date.day), 0);
  const isOnDay = (date: CalendarDate): boolean => date.day === day || isLastDayOfMonth(date);
  if (!dates.every(isOnDay)) return (time) => time;
  const monthDay = dates.every(isLastDayOfMonth) ? 31 : day;
  return (time) => {
    const { year, month } = toCalendarDate(Math.floor(checkSerial(time)));
    const anchor = addMonths({ year, month, day: monthDay }, 0);
    return year * 12 + month + (time - anchor) / countDaysInMonth(year, month);
  };
}

function findSmallestGap(sorted: number[]): number {
  let gap = Infinity;
  for (let index = 1; index < sorted.length; index++) {
    gap = Math.min(gap, sorted[index]! - sorted[index - 1]!);
  }
  return gap;
}

/** A missing point lies on the line between its neighbours, or is 0 unless `interpolatesGaps`. */
export function createTimeSeries(
  knownValues: Matrix,
  timeline: Matrix,
  interpolatesGaps: boolean,
  aggregation: number,
): TimeSeries {
  const valuesByTime = groupByTime(knownValues, timeline);
  const times = Array.from(sortNumbers([...valuesByTime.keys()]));
  throwUnless(times.length >= 2, ERRORS.divideByZero);
  const scaleTime = createTimeScale(times);
  const origin = scaleTime(times[0]!);
  const scaledStep = findSmallestGap(times.map(scaleTime));
  const getPosition = (time: number): number => (scaleTime(time) - origin) / scaledStep;
  const pointCount = Math.round(getPosition(times[times.length - 1]!)) + 1;
  throwUnless(1 - times.length / pointCount <= MAX_MISSING_SHARE);

  const values: number[] = [];
  for (const time of times) {
    const position = getPosition(time);
    const index = Math.round(position);
    throwUnless(Math.abs(position - index) < STEP_TOLERANCE);
    const value = applyAggregate(
      AGGREGATION_NAMES[aggregation]!,
      valuesByTime.get(time)!,
    ) as number;
    while (values.length < index) {
      const previous = values[values.length - 1]!;
      values.push(
        interpolatesGaps ? previous + (value - previous) / (index - values.length + 1) : 0,
      );
    }
    values.push(value);
  }
  return { values, step: findFirstStep(times, getPosition), getPosition };
}

function findFirstStep(times: number[], getPosition: (time: number) => number): number {
  return (times[1]! - times[0]!) / Math.round(getPosition(times[1]!));
}
