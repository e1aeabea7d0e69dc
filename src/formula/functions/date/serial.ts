import { chargeWork } from '../../limits';
import { toNumber } from '../../values/coercion';
import { throwUnless } from '../../values/errors';
import type { Parameter } from '../definition';
import { constrained, createScalarParameter, createStrictParameter } from '../parameters';

// Serial numbers follow Excel's 1900 system, in which day 60 is the nonexistent 29 February 1900.
// Only UTC arithmetic is used, so no result depends on the time zone.

/** `month` is 1–12. */
export type CalendarDate = { year: number; month: number; day: number };

export const MAX_SERIAL = 2_958_465;
export const MS_PER_DAY = 86_400_000;
export const UNIX_EPOCH_SERIAL = 25_569;
const FALSE_LEAP_DAY_SERIAL = 60;
const WORK_PER_DATE = 10;

export function checkSerial(serial: number): number {
  throwUnless(isSerial(serial));
  return serial;
}

/** A month or day outside its range rolls over. */
export function toSerial(year: number, month: number, day: number): number {
  const monthStart = Date.UTC(year, month - 1, 1) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
  return (monthStart > FALSE_LEAP_DAY_SERIAL ? monthStart : monthStart - 1) + day - 1;
}

export function toCalendarDate(serial: number): CalendarDate {
  chargeWork(WORK_PER_DATE);
  if (serial === 0) return { year: 1900, month: 1, day: 0 };
  if (serial === FALSE_LEAP_DAY_SERIAL) return { year: 1900, month: 2, day: 29 };
  const dayCount = serial - UNIX_EPOCH_SERIAL + (serial < FALSE_LEAP_DAY_SERIAL ? 1 : 0);
  const date = new Date(dayCount * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MS_PER_DAY;
}

export function isLastDayOfMonth({ year, month, day }: CalendarDate): boolean {
  return day === countDaysInMonth(year, month);
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns the same day of a later month, or that month's last day if it is shorter. */
export function addMonths({ year, month, day }: CalendarDate, monthCount: number): number {
  return toSerial(
    year,
    month + monthCount,
    Math.min(day, countDaysInMonth(year, month + monthCount)),
  );
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(serial: number): number {
  return (((serial + 5) % 7) + 7) % 7;
}

export function isSerial(serial: number): boolean {
  return serial >= 0 && serial < MAX_SERIAL + 1;
}

/** A parameter that takes a date and drops its time. */
export const date = (name: string): Parameter<number, false> =>
  constrained(
    createScalarParameter(name, (value) => Math.floor(toNumber(value))),
    isSerial,
  );

/** Like `date`, but rounds to a second first, so the last instant of a day is the next day. */
export const roundedDate = (name: string): Parameter<number, false> =>
  constrained(
    createScalarParameter(name, (value) => Math.floor(toNumber(value) + 500 / MS_PER_DAY)),
    isSerial,
  );

export const strictDate = (name: string): Parameter<number, false> =>
  constrained(createStrictParameter(name, Math.floor), isSerial);
