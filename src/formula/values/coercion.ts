import { parseDate, parseNumber, parseTime } from 'numfmt';
import { chargeWork } from '../limits';
import { ERRORS, ErrorValue } from './errors';
import { Lambda } from './lambda';
import { Matrix } from './matrix';
import { isGrid } from './reference';
import type { Grid, Scalar, Value } from './types';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_NUMERIC_TEXT_LENGTH = 255;
const WORK_PER_NUMERAL = 10;
export const WORK_PER_FORMATTED_NUMBER = 100;
const MIN_NORMAL_NUMBER = 2 ** -1022;

/** Rounds to the 15 significant digits that Excel keeps. */
export function roundToPrecision(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

/** Excel ignores spaces around a number, but not before a date. */
function parseDateTime(text: string): { value: number } | undefined {
  return (text[0] === ' ' ? undefined : parseDate(text.trim())) ?? parseTime(text.trim());
}

/** Reads a number, percentage, amount of money, date or time. */
export function parseNumericText(text: string): number | undefined {
  if (text.length > MAX_NUMERIC_TEXT_LENGTH || !/\d/.test(text)) return undefined;
  const trimmed = text.trim();
  const isDecimal = DECIMAL_PATTERN.test(trimmed);
  chargeWork(isDecimal ? WORK_PER_NUMERAL : WORK_PER_FORMATTED_NUMBER);
  const value = isDecimal ? Number(trimmed) : (parseNumber(trimmed) ?? parseDateTime(text))?.value;
  return Number.isFinite(value) ? value : undefined;
}

/** `numeral` has a decimal point. */
function removeTrailingZeros(numeral: string): string {
  let length = numeral.length;
  while (numeral[length - 1] === '0') length--;
  return numeral.slice(0, numeral[length - 1] === '.' ? length - 1 : length);
}

export function formatNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude < 1e15 && Number.isInteger(value)) return String(value);
  chargeWork(WORK_PER_NUMERAL);
  if (magnitude >= 1e-4 && magnitude < 1e13) return removeTrailingZeros(value.toPrecision(15));
  const [mantissa = '', exponentText = ''] = value.toExponential(14).split('e');
  const exponent = Number(exponentText);
  const significand = String(Number(mantissa));
  const digitCount = significand.replace(/\D/g, '').length;
  // Excel uses decimal notation while it fits in 20 characters.
  if (exponent >= 0 && exponent < 20) return String(Number(value.toPrecision(15)));
  if (exponent < 0 && digitCount - exponent < 20) return value.toFixed(digitCount - exponent - 1);
  const exponentDigits = String(Math.abs(exponent)).padStart(2, '0');
  return `${significand}E${exponent < 0 ? '-' : '+'}${exponentDigits}`;
}

export function coerceNumber(value: Scalar): number | ErrorValue {
  if (typeof value === 'string') return parseNumericText(value) ?? ERRORS.value;
  return value instanceof ErrorValue ? value : Number(value);
}

/** Like the other `to…` functions, throws the error value when there is no conversion. */
export function toNumber(value: Scalar): number {
  if (typeof value === 'number') return value;
  const number = coerceNumber(value);
  if (typeof number !== 'number') throw number;
  return number;
}

export function toText(value: Scalar): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return formatNumber(value);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (value === null) return '';
  throw value;
}

export function parseBoolean(text: string): boolean | undefined {
  if (text.length > 'FALSE'.length) return undefined;
  const upperCase = text.toUpperCase();
  if (upperCase === 'TRUE') return true;
  return upperCase === 'FALSE' ? false : undefined;
}

export function toBoolean(value: Scalar): boolean {
  if (value instanceof ErrorValue) throw value;
  if (typeof value !== 'string') return Boolean(value);
  const boolean = parseBoolean(value);
  if (boolean === undefined) throw ERRORS.value;
  return boolean;
}

export function isScalar(value: Value): value is Scalar {
  return typeof value !== 'object' || value === null || value instanceof ErrorValue;
}

/** Reads a reference, and unwraps a single value. */
export function dereference(value: Value): Scalar | Matrix {
  if (isScalar(value)) return value;
  if (!isGrid(value)) return value instanceof Lambda ? ERRORS.calculation : ERRORS.value;
  return value.rowCount === 1 && value.columnCount === 1 ? value.getValue(0, 0) : value.toMatrix();
}

/** Returns the top-left value of an array or a reference. */
export function toScalar(value: Value): Scalar {
  if (isScalar(value)) return value;
  return isGrid(value) ? value.getValue(0, 0) : ERRORS.value;
}

export function toGrid(value: Value): Grid {
  if (isGrid(value)) return value;
  if (value instanceof ErrorValue) throw value;
  if (!isScalar(value)) throw ERRORS.value;
  return new Matrix(1, 1, [value]);
}

/** Replaces what an Excel cell cannot hold: NaN, an infinity, a subnormal and negative zero. */
export function normalizeNumber(value: number): number | ErrorValue {
  if (value < MIN_NORMAL_NUMBER && value > -MIN_NORMAL_NUMBER) return 0;
  return value < Infinity && value > -Infinity ? value : ERRORS.number;
}
