import { DAY_MS } from '../../../../src/domain/api/retention';
import type { FormattedValue } from './numberText';

/** Of a date such as 01/02/2024. */
export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Excel counts 29 February 1900, so earlier serial numbers name other days. */
const FIRST_RELIABLE_SERIAL = 61;
/** As in Excel, a two-digit year lies between 1930 and 2029. */
const CENTURY_PIVOT = 30;

const DATE_PATTERN =
  /^(\d{1,4}|[A-Za-z]{3,9})([-/. ])(\d{1,2}|[A-Za-z]{3,9})(\2|, )(\d{1,4})(?:(,? |T)(.+))?$/;
const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?(?:( ?)([AP]M)|(Z))?$/;

type FieldName = 'year' | 'month' | 'day';
type Fields = [string, string, string];

function identifyFields(
  [first, second, third]: Fields,
  separator: string,
  order: DateOrder,
): FieldName[] | null {
  const isName = (field: string): boolean => /\D/.test(field);
  if (/^\d{4}$/.test(first)) return separator === ' ' ? null : ['year', 'month', 'day'];
  if (third.length % 2 === 1) return null;
  if (isName(first)) return ['month', 'day', 'year'];
  if (isName(second)) return ['day', 'month', 'year'];
  // With other separators, three short numbers are as likely a version or a part number.
  if (separator === ' ' || (third.length === 2 && separator !== '/')) return null;
  const isDayFirst = order === 'dayFirst' || separator === '.';
  return isDayFirst ? ['day', 'month', 'year'] : ['month', 'day', 'year'];
}

function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
}

function parseYear(text: string): number {
  if (text.length === 4) return Number(text);
  return Number(text) + (Number(text) < CENTURY_PIVOT ? 2000 : 1900);
}

function createFieldCode(name: FieldName, text: string, isPadded: boolean): string {
  if (name === 'year') return 'y'.repeat(text.length);
  if (/\D/.test(text)) return text.length === 3 ? 'mmm' : 'mmmm';
  return name.charAt(0).repeat(isPadded ? text.length : 1);
}

function parseTime(text: string): FormattedValue | null {
  const [, hours, minutes, seconds, space = '', meridiem, zone] = TIME_PATTERN.exec(text) ?? [];
  if (hours === undefined || Number(hours) > 23) return null;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'PM' ? 12 : 0) : Number(hours);
  const ending = (meridiem ? `${space}AM/PM` : '') + (zone ? '"Z"' : '');
  return {
    value: (hour * 3600 + Number(minutes) * 60 + Number(seconds ?? 0)) / 86_400,
    numberFormat: `${'h'.repeat(hours.length)}:mm${seconds ? ':ss' : ''}${ending}`,
  };
}

/** Reads a date with a year, and an optional time, as an Excel serial number. */
export function parseDateText(text: string, order: DateOrder): FormattedValue | null {
  const [, first, separator, second, lastSeparator, third, timeSeparator, timeText] =
    DATE_PATTERN.exec(text) ?? [];
  if (!first || !separator || !second || !lastSeparator || !third) return null;
  const fields: Fields = [first, second, third];
  const names = identifyFields(fields, separator, order);
  const time = timeText === undefined ? undefined : parseTime(timeText);
  if (!names || time === null) return null;

  const getField = (name: FieldName): string => fields[names.indexOf(name)] ?? '';
  const monthIndex = parseMonth(getField('month')) - 1;
  const timestamp = Date.UTC(parseYear(getField('year')), monthIndex, Number(getField('day')));
  const serial = (timestamp - SERIAL_EPOCH_MS) / DAY_MS;
  if (new Date(timestamp).getUTCMonth() !== monthIndex || serial < FIRST_RELIABLE_SERIAL) {
    return null;
  }

  const isPadded = /^\d+$/.test(second + first) || fields.some((field) => field.startsWith('0'));
  const [firstCode, secondCode, thirdCode] = names.map((name) =>
    createFieldCode(name, getField(name), isPadded),
  );
  const dateCode = `${firstCode}"${separator}"${secondCode}"${lastSeparator}"${thirdCode}`;
  return {
    value: serial + (time?.value ?? 0),
    numberFormat: time ? `${dateCode}"${timeSeparator}"${time.numberFormat}` : dateCode,
  };
}
