import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction } from '../definition';
import { boolean, bounded, optional, strictInteger, text } from '../parameters';
import {
  date,
  isLastDayOfMonth,
  isLeapYear,
  roundedDate,
  strictDate,
  toCalendarDate,
  toSerial,
  type CalendarDate,
} from './serial';

/** The day-count conventions, by Excel's `basis` number. */
export const BASIS = { us360: 0, actual: 1, actual360: 2, actual365: 3, european360: 4 };

export const BASIS_PARAMETER = optional(bounded(strictInteger('basis'), 0, 4), BASIS.us360);

function isEndOfFebruary(calendarDate: CalendarDate): boolean {
  return calendarDate.month === 2 && isLastDayOfMonth(calendarDate);
}

function countMonths(start: CalendarDate, end: CalendarDate): number {
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** The US method of DAYS360 differs from that of the financial functions at the end of February. */
function countDays360(startSerial: number, endSerial: number, isEuropean: boolean): number {
  const start = toCalendarDate(startSerial);
  const end = toCalendarDate(endSerial);
  const startDay = !isEuropean && isEndOfFebruary(start) ? 30 : Math.min(start.day, 30);
  const endDay = isEuropean || startDay === 30 ? Math.min(end.day, 30) : end.day;
  return countMonths(start, end) * 30 + endDay - startDay;
}

export function countDays(startSerial: number, endSerial: number, basis: number): number {
  if (basis === BASIS.european360) return countDays360(startSerial, endSerial, true);
  if (basis !== BASIS.us360) return endSerial - startSerial;
  const start = toCalendarDate(startSerial);
  const end = toCalendarDate(endSerial);
  const isEndAdjusted =
    (isEndOfFebruary(start) && isEndOfFebruary(end)) || (end.day === 31 && start.day >= 30);
  const startDay = isEndOfFebruary(start) ? 30 : Math.min(start.day, 30);
  return countMonths(start, end) * 30 + (isEndAdjusted ? 30 : end.day) - startDay;
}

/** Like `countDays`, except that the US method treats the end of any month as its 30th day. */
export function countPeriodDays(startSerial: number, endSerial: number, basis: number): number {
  if (basis !== BASIS.us360) return countDays(startSerial, endSerial, basis);
  const start = toCalendarDate(startSerial);
  const end = toCalendarDate(endSerial);
  const getDay = (calendarDate: CalendarDate): number =>
    isLastDayOfMonth(calendarDate) ? 30 : calendarDate.day;
  return countMonths(start, end) * 30 + getDay(end) - getDay(start);
}

export function getYearLength(startSerial: number, endSerial: number, basis: number): number {
  if (basis !== BASIS.actual) return basis === BASIS.actual365 ? 365 : 360;
  const start = toCalendarDate(startSerial);
  const end = toCalendarDate(endSerial);
  const isWithinOneYear = countMonths(start, end) * 31 + end.day - start.day <= 12 * 31;
  if (start.year === end.year || !isWithinOneYear) {
    return (
      (toSerial(end.year + 1, 1, 1) - toSerial(start.year, 1, 1)) / (end.year - start.year + 1)
    );
  }
  const hasLeapDay = [start.year, end.year].some((year) => {
    const leapDay = toSerial(year, 2, 29);
    return isLeapYear(year) && startSerial <= leapDay && leapDay <= endSerial;
  });
  return hasLeapDay ? 366 : 365;
}

export function getYearFraction(first: number, second: number, basis: number): number {
  const start = Math.min(first, second);
  const end = Math.max(first, second);
  return countDays(start, end, basis) / getYearLength(start, end, basis);
}

/** Excel moves both dates back until `start` is the 1st, and then counts in the year of `start`. */
function countDaysIgnoringYears(start: CalendarDate, endSerial: number): number {
  const end = toCalendarDate(endSerial - start.day + 1);
  const endYear = end.month < start.month ? start.year + 1 : start.year;
  return toSerial(endYear, end.month, end.day) - toSerial(start.year, start.month, 1);
}

function getDateDifference(startSerial: number, endSerial: number, unit: string): number {
  throwUnless(startSerial <= endSerial);
  const start = toCalendarDate(startSerial);
  const end = toCalendarDate(endSerial);
  const monthCount = countMonths(start, end) - (end.day < start.day ? 1 : 0);
  switch (unit.toUpperCase()) {
    case 'Y':
      return Math.floor(monthCount / 12);
    case 'M':
      return monthCount;
    case 'D':
      return endSerial - startSerial;
    case 'YM':
      return monthCount % 12;
    case 'MD':
      return endSerial - toSerial(start.year, start.month + monthCount, start.day);
    case 'YD':
      return countDaysIgnoringYears(start, endSerial);
    default:
      throw ERRORS.number;
  }
}

export const DAY_COUNT_FUNCTIONS = [
  defineFunction(
    'DAYS',
    'The number of days between two dates.',
    [date('end_date'), date('start_date')],
    (end, start) => end - start,
  ),
  defineFunction(
    'DAYS360',
    'The number of days between two dates, in months of 30 days.',
    [roundedDate('start_date'), roundedDate('end_date'), optional(boolean('european'), false)],
    countDays360,
  ),
  defineFunction(
    'YEARFRAC',
    'The number of years between two dates, with a fraction.',
    [strictDate('start_date'), strictDate('end_date'), BASIS_PARAMETER],
    getYearFraction,
  ),
  defineFunction(
    'DATEDIF',
    'The whole years ("Y"), months ("M") or days ("D") between two dates.',
    [date('start_date'), date('end_date'), text('unit')],
    getDateDifference,
  ),
];
