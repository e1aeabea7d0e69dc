import { format } from 'numfmt';
import { chargeWork } from '../../limits';
import { parseNumericText, toNumber, toText } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import type { Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import { defineFunction } from '../definition';
import { roundToDigits } from '../math/rounding';
import {
  boolean,
  bounded,
  eachReference,
  firstElement,
  integer,
  matrix,
  nonError,
  number,
  optional,
  scalar,
  text,
  trailing,
} from '../parameters';
import { formatCommonPattern } from './commonPatterns';
import { joinText } from './joining';

const MAX_PATTERN_LENGTH = 255;
const WORK_PER_FORMAT = 200;
const FORMAT_OPTIONS = { nbsp: false, dateSpanLarge: false, dateErrorThrows: true };

function formatValue(value: Exclude<Scalar, ErrorValue>, pattern: string): string {
  throwUnless(pattern.length <= MAX_PATTERN_LENGTH, ERRORS.value);
  if (typeof value === 'boolean') return toText(value);
  const input = typeof value === 'string' ? (parseNumericText(value) ?? value) : (value ?? 0);
  if (pattern === '') return typeof input === 'string' ? input : '';
  chargeWork(WORK_PER_FORMAT + pattern.length * 5);
  const formatted = typeof input === 'number' ? formatCommonPattern(input, pattern) : undefined;
  if (formatted !== undefined) return formatted;
  try {
    return format(pattern, input, FORMAT_OPTIONS);
  } catch {
    throw ERRORS.value;
  }
}

export function formatFixed(value: number, digitCount: number, omitsCommas: boolean): string {
  const fraction = digitCount > 0 ? `.${'0'.repeat(digitCount)}` : '';
  return formatValue(roundToDigits(value, digitCount), (omitsCommas ? '0' : '#,##0') + fraction);
}

function formatDollars(value: number, digitCount: number): string {
  const amount = `$${formatFixed(Math.abs(value), digitCount, false)}`;
  return value < 0 ? `(${amount})` : amount;
}

function parseLocalNumber(input: string, [decimalMark]: string, [groupMark]: string): number {
  throwUnless(
    decimalMark !== undefined && groupMark !== undefined && decimalMark !== groupMark,
    ERRORS.value,
  );
  const compact = input.replace(/[ \t\r\n]/g, '');
  let length = compact.length;
  while (compact[length - 1] === '%') length--;
  const [whole = '', ...fractions] = compact.slice(0, length).split(decimalMark);
  throwUnless(fractions.length <= 1 && !fractions[0]?.includes(groupMark), ERRORS.value);
  const numeral = [whole.split(groupMark).join(''), ...fractions].join('.');
  return length === 0 ? 0 : toNumber(numeral) / 100 ** (compact.length - length);
}

export function describeValue(value: Scalar, isStrict: boolean): string {
  if (value instanceof ErrorValue) return value.error;
  return isStrict && typeof value === 'string' ? `"${value.replace(/"/g, '""')}"` : toText(value);
}

function describeArray({ values, columnCount }: Matrix, isStrict: boolean): string {
  const convert = (value: Scalar): string => describeValue(value, isStrict);
  if (!isStrict) return joinText(values, [', '], convert);
  const delimiters = new Array<string>(columnCount).fill(',').fill(';', -1);
  return `{${joinText(values, delimiters, convert)}}`;
}

const DECIMALS = trailing(bounded(integer('decimals'), -Infinity, 127, ERRORS.value), 2);
const STRICT_FORMAT = 1;
const FORMAT = optional(bounded(integer('format'), 0, 1, ERRORS.value), 0);

export const CONVERSION_FUNCTIONS = [
  defineFunction(
    'TEXT',
    'Formats a number or date as text.',
    [nonError('value'), text('format')],
    formatValue,
  ),
  defineFunction(
    'FIXED',
    'Formats a number as text with fixed decimal places.',
    [number('number'), DECIMALS, optional(boolean('no_commas'), false)],
    formatFixed,
  ),
  defineFunction(
    'DOLLAR',
    'Formats a number as text in dollars.',
    [number('number'), DECIMALS],
    formatDollars,
  ),
  defineFunction('VALUE', 'Converts a text to a number.', [scalar('text')], (value) =>
    typeof value === 'boolean' ? ERRORS.value : toNumber(value),
  ),
  defineFunction(
    'NUMBERVALUE',
    'Converts a text to a number, with the separators that you give.',
    [text('text'), optional(text('decimal_separator'), '.'), optional(text('group_separator'))],
    (input, decimalMark, groupMark) =>
      parseLocalNumber(input, decimalMark, groupMark ?? (decimalMark[0] === ',' ? '.' : ',')),
  ),
  defineFunction(
    'T',
    'A value if it is text, and otherwise empty text.',
    [eachReference(firstElement(nonError('value')))],
    (value) => (typeof value === 'string' ? value : ''),
  ),
  defineFunction('VALUETOTEXT', 'Any value as text.', [scalar('value'), FORMAT], (value, mode) =>
    describeValue(value, mode === STRICT_FORMAT),
  ),
  defineFunction(
    'ARRAYTOTEXT',
    'The values of a range as one text.',
    [matrix('array'), FORMAT],
    (array, mode) => describeArray(array, mode === STRICT_FORMAT),
  ),
];
