import { parseDate, parseTime } from 'numfmt';
import { chargeWork } from '../../limits';
import { WORK_PER_FORMATTED_NUMBER } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Scalar } from '../../values/types';
import { defineFunction, markVolatile, type EagerFunction } from '../definition';
import {
  bounded,
  integer,
  nonError,
  number,
  optional,
  strictInteger,
  trailing,
} from '../parameters';
import {
  addMonths,
  checkSerial,
  countDaysInMonth,
  date,
  getWeekdayIndex,
  MS_PER_DAY,
  strictDate,
  toCalendarDate,
  toSerial,
  UNIX_EPOCH_SERIAL,
} from './serial';

const SECONDS_PER_DAY = 86_400;
const MAX_TIME_PART = 32_767;
const MAX_DATE_TEXT_LENGTH = 255;
const ISO_WEEK_TYPE = 21;
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d?)-(\d\d?)$/;
const US_DATE_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4})$/;
const TIME_PATTERN = /^\d\d?:\d\d(:\d\d)?$/;

function getLocalNow(): number {
  const now = new Date();
  return (now.getTime() - now.getTimezoneOffset() * 60_000) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
}

function createDate(year: number, month: number, day: number): number {
  throwUnless(year >= 0 && year < 10_000);
  const fullYear = Math.floor(year) + (year < 1900 ? 1900 : 0);
  return checkSerial(toSerial(fullYear, Math.floor(month), Math.floor(day)));
}

function createTime(hours: number, minutes: number, seconds: number): number {
  const total = hours * 3600 + minutes * 60 + seconds;
  throwUnless(total >= 0 && Math.max(hours, minutes, seconds) <= MAX_TIME_PART);
  return (total % SECONDS_PER_DAY) / SECONDS_PER_DAY;
}

/** Reads 2024-03-31 and 3/31/2024, which fill columns, faster than numfmt does. */
function parseNumericDate(input: string): number | undefined {
  const iso = ISO_DATE_PATTERN.exec(input);
  const parts = iso ?? US_DATE_PATTERN.exec(input);
  if (!parts) return undefined;
  const year = Number(parts[iso ? 1 : 3]);
  const month = Number(parts[iso ? 2 : 1]);
  const day = Number(parts[iso ? 3 : 2]);
  const isValid = year > 1900 && month >= 1 && month <= 12 && day >= 1;
  return isValid && day <= countDaysInMonth(year, month) ? toSerial(year, month, day) : undefined;
}

function parseDateText(value: Scalar): number {
  throwUnless(typeof value === 'string' && value.length <= MAX_DATE_TEXT_LENGTH, ERRORS.value);
  chargeWork(WORK_PER_FORMATTED_NUMBER);
  const trimmed = value.trim();
  const serial = parseNumericDate(trimmed);
  if (serial !== undefined) return serial;
  const parsed = TIME_PATTERN.test(trimmed)
    ? parseTime(trimmed)
    : (parseDate(trimmed) ?? parseTime(trimmed));
  if (!parsed) throw ERRORS.value;
  return parsed.value;
}

/** Returns the weekday index on which a week of WEEKDAY's or WEEKNUM's `type` starts. */
function getWeekStart(type: number): number {
  if (type === 1 || type === 2) return type === 1 ? 6 : 0;
  throwUnless(type >= 11 && type <= 17);
  return type - 11;
}

function getDayOfWeek(serial: number, type: number): number {
  if (type === 3) return getWeekdayIndex(serial);
  return getWeekdayIndex(serial - getWeekStart(type)) + 1;
}

function getIsoWeekNumber(serial: number): number {
  const thursday = serial - getWeekdayIndex(serial) + 3;
  return Math.floor((thursday - toSerial(toCalendarDate(thursday).year, 1, 1)) / 7) + 1;
}

function getWeekNumber(serial: number, type: number): number {
  if (type === ISO_WEEK_TYPE) return getIsoWeekNumber(serial);
  const yearStart = toSerial(toCalendarDate(serial).year, 1, 1);
  return Math.floor((serial - yearStart + getWeekdayIndex(yearStart - getWeekStart(type))) / 7) + 1;
}

function defineTimePart(
  name: string,
  description: string,
  secondsPerUnit: number,
  unitCount: number,
): EagerFunction {
  return defineFunction(name, description, [number('time')], (serial) => {
    const seconds = Math.round((checkSerial(serial) % 1) * SECONDS_PER_DAY);
    return Math.floor(seconds / secondsPerUnit) % unitCount;
  });
}

const MONTH_OFFSET = [
  strictDate('start_date'),
  bounded(strictInteger('months'), -1e6, 1e6),
] as const;

export const CALENDAR_FUNCTIONS = [
  markVolatile(defineFunction('TODAY', 'Today’s date.', [], () => Math.floor(getLocalNow()))),
  markVolatile(defineFunction('NOW', 'The current date and time.', [], getLocalNow)),
  defineFunction(
    'DATE',
    'The date with this year, month and day.',
    [number('year'), number('month'), number('day')],
    createDate,
  ),
  defineFunction(
    'TIME',
    'The time with this hour, minute and second.',
    [integer('hour'), integer('minute'), integer('second')],
    createTime,
  ),
  defineFunction('DATEVALUE', 'Converts a text to a date.', [nonError('text')], (value) =>
    Math.floor(parseDateText(value)),
  ),
  defineFunction(
    'TIMEVALUE',
    'Converts a text to a time.',
    [nonError('text')],
    (value) => parseDateText(value) % 1,
  ),
  defineFunction(
    'YEAR',
    'The year of a date.',
    [date('date')],
    (serial) => toCalendarDate(serial).year,
  ),
  defineFunction(
    'MONTH',
    'The month of a date, from 1 to 12.',
    [date('date')],
    (serial) => toCalendarDate(serial).month,
  ),
  defineFunction(
    'DAY',
    'The day of the month of a date.',
    [date('date')],
    (serial) => toCalendarDate(serial).day,
  ),
  defineTimePart('HOUR', 'The hour of a time, from 0 to 23.', 3600, 24),
  defineTimePart('MINUTE', 'The minute of a time, from 0 to 59.', 60, 60),
  defineTimePart('SECOND', 'The second of a time, from 0 to 59.', 1, 60),
  defineFunction(
    'WEEKDAY',
    'The day of the week as a number, with Sunday as 1.',
    [date('date'), trailing(integer('type'), 1)],
    getDayOfWeek,
  ),
  defineFunction(
    'WEEKNUM',
    'The week of the year of a date.',
    [strictDate('date'), optional(strictInteger('type'), 1)],
    getWeekNumber,
  ),
  defineFunction(
    'ISOWEEKNUM',
    'The ISO week of the year of a date.',
    [date('date')],
    getIsoWeekNumber,
  ),
  defineFunction(
    'EDATE',
    'The date some months before or after a date.',
    MONTH_OFFSET,
    (serial, monthCount) => checkSerial(addMonths(toCalendarDate(serial), monthCount)),
  ),
  defineFunction(
    'EOMONTH',
    'The last day of the month some months from a date.',
    MONTH_OFFSET,
    (serial, monthCount) =>
      checkSerial(addMonths({ ...toCalendarDate(serial), day: 31 }, monthCount)),
  ),
];
