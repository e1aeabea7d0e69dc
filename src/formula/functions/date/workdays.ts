import { chargeWork } from '../../limits';
import { findPartitionPoint } from '../../values/bisection';
import { toNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Scalar, Value } from '../../values/types';
import { listScalars } from '../collections';
import { defineFunction } from '../definition';
import {
  createScalarParameter,
  createValueParameter,
  optional,
  strictNumber,
  toStrictNumber,
} from '../parameters';
import { checkSerial, getWeekdayIndex, MAX_SERIAL, strictDate } from './serial';

/** Seven characters from Monday to Sunday, with "1" for a day off. */
type Weekend = string;

const DEFAULT_WEEKEND: Weekend = '0000011';

function toWeekend(value: Scalar): Weekend {
  if (typeof value === 'string') {
    throwUnless(/^[01]{7}$/.test(value), ERRORS.value);
    return value;
  }
  // 1–7 are pairs of days from Saturday and Sunday on, and 11–17 single days from Sunday on.
  const code = Math.trunc(toNumber(value));
  throwUnless((code >= 1 && code <= 7) || (code >= 11 && code <= 17));
  const weekendIndexes = code <= 7 ? [(code + 4) % 7, (code + 5) % 7] : [(code - 5) % 7];
  return Array.from(DEFAULT_WEEKEND, (_, index) =>
    weekendIndexes.includes(index) ? '1' : '0',
  ).join('');
}

function toHolidays(value: Value): number[] {
  const serials = listScalars([value]).filter((element) => element !== null);
  return [...new Set(serials.map((element) => Math.floor(checkSerial(toStrictNumber(element)))))];
}

function isWorkingWeekday(serial: number, weekend: Weekend): boolean {
  return weekend[getWeekdayIndex(serial)] === '0';
}

/** Counts whole weeks at once, so the time does not depend on the length of the span. */
function countWorkdays(start: number, end: number, weekend: Weekend, holidays: number[]): number {
  if (start > end) return -countWorkdays(end, start, weekend, holidays);
  chargeWork(holidays.length + 7);
  const weekCount = Math.floor((end - start + 1) / 7);
  let count = weekCount * weekend.replace(/1/g, '').length;
  for (let serial = start + weekCount * 7; serial <= end; serial++) {
    if (isWorkingWeekday(serial, weekend)) count++;
  }
  return (
    count -
    holidays.filter((day) => day >= start && day <= end && isWorkingWeekday(day, weekend)).length
  );
}

/** Bisects for the shortest span from `start` that holds the number of workdays. */
function addWorkdays(start: number, offset: number, weekend: Weekend, holidays: number[]): number {
  throwUnless(weekend.includes('0'), ERRORS.value);
  const count = Math.abs(Math.floor(offset));
  if (count === 0) return start;
  const direction = Math.sign(offset);
  const maxSpan = Math.min((count + holidays.length) * 7, MAX_SERIAL + 1);
  const span = findPartitionPoint(1, maxSpan, (dayCount) => {
    const end = start + direction * dayCount;
    return Math.abs(countWorkdays(start + direction, end, weekend, holidays)) < count;
  });
  return checkSerial(start + direction * span);
}

const START = strictDate('start_date');
const WEEKEND = optional(createScalarParameter('weekend', toWeekend), DEFAULT_WEEKEND);
const HOLIDAYS = optional(createValueParameter('holidays', toHolidays), [] as number[]);

export const WORKDAY_FUNCTIONS = [
  defineFunction(
    'NETWORKDAYS',
    'The number of working days between two dates.',
    [START, strictDate('end_date'), HOLIDAYS],
    (start, end, holidays) => countWorkdays(start, end, DEFAULT_WEEKEND, holidays),
  ),
  defineFunction(
    'NETWORKDAYS.INTL',
    'The number of working days between two dates, with your own weekend.',
    [START, strictDate('end_date'), WEEKEND, HOLIDAYS],
    countWorkdays,
  ),
  defineFunction(
    'WORKDAY',
    'The date some working days from a date.',
    [START, strictNumber('days'), HOLIDAYS],
    (start, offset, holidays) => addWorkdays(start, offset, DEFAULT_WEEKEND, holidays),
  ),
  defineFunction(
    'WORKDAY.INTL',
    'The date some working days from a date, with your own weekend.',
    [START, strictNumber('days'), WEEKEND, HOLIDAYS],
    addWorkdays,
  ),
];
