import { chargeWork } from '../../limits';
import { toNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Scalar } from '../../values/types';
import { defineFunction } from '../definition';
import { bindLibraryFunction } from '../library';
import { bounded, createScalarParameter, integer, optional, text } from '../parameters';
import { trimSpaces } from '../text/editing';

const ROMAN_SYMBOLS = 'MDCLXVI';
const ROMAN_VALUES = [1000, 500, 100, 50, 10, 5, 1];
const MAX_NUMERAL_LENGTH = 255;

/** Each step of `form` lets a smaller symbol be subtracted: 499 goes from CDXCIX to ID. */
function formatRoman(value: number, form: number): string {
  let remainder = value;
  let numeral = '';
  for (let index = 0; index < ROMAN_VALUES.length; index += 2) {
    const unit = ROMAN_VALUES[index]!;
    const digit = Math.floor(remainder / unit);
    if (digit % 5 !== 4) {
      if (digit > 4) numeral += ROMAN_SYMBOLS[index - 1]!;
      numeral += ROMAN_SYMBOLS[index]!.repeat(digit % 5);
      remainder %= unit;
      continue;
    }
    const largeIndex = digit === 4 ? index - 1 : index - 2;
    const large = ROMAN_VALUES[largeIndex]!;
    let smallIndex = index;
    while (smallIndex - index < form && large - (ROMAN_VALUES[smallIndex + 1] ?? 0) <= remainder) {
      smallIndex++;
    }
    numeral += ROMAN_SYMBOLS[smallIndex]! + ROMAN_SYMBOLS[largeIndex]!;
    remainder -= large - ROMAN_VALUES[smallIndex]!;
  }
  return numeral;
}

function parseRoman(input: string): number {
  const numeral = trimSpaces(input).toUpperCase();
  throwUnless(numeral.length <= MAX_NUMERAL_LENGTH && /^-?[MDCLXVI]*$/.test(numeral), ERRORS.value);
  chargeWork(numeral.length * 2);
  let total = 0;
  let largest = 0;
  for (const symbol of numeral.replace('-', '').split('').reverse()) {
    const value = ROMAN_VALUES[ROMAN_SYMBOLS.indexOf(symbol)]!;
    total += value < largest ? -value : value;
    largest = Math.max(largest, value);
  }
  return numeral.startsWith('-') ? -total : total;
}

function toRomanForm(value: Scalar): number {
  if (typeof value === 'boolean') return value ? 0 : 4;
  return Math.trunc(toNumber(value));
}

function parseDigits(digits: string, radix: number): number {
  throwUnless(digits.length <= MAX_NUMERAL_LENGTH, ERRORS.value);
  chargeWork(digits.length * 2);
  return digits
    .trim()
    .split('')
    .reduce((total, digit) => total * radix + parseInt(digit, radix), 0);
}

const formatInRadix = bindLibraryFunction<string>('BASE');

const RADIX = bounded(integer('radix'), 2, 36);

export const NUMERAL_FUNCTIONS = [
  defineFunction(
    'ROMAN',
    'Writes a number in Roman numerals.',
    [
      bounded(integer('number'), 0, 3999, ERRORS.value),
      optional(bounded(createScalarParameter('form', toRomanForm), 0, 4, ERRORS.value), 0),
    ],
    formatRoman,
  ),
  defineFunction('ARABIC', 'Converts Roman numerals to a number.', [text('text')], parseRoman),
  defineFunction(
    'BASE',
    'Writes a number in another base.',
    [
      bounded(integer('number'), 0, 2 ** 53),
      RADIX,
      optional(bounded(integer('min_length'), 0, MAX_NUMERAL_LENGTH), 0),
    ],
    (...values) => formatInRadix(...values).toUpperCase(),
  ),
  defineFunction(
    'DECIMAL',
    'Converts digits in another base to a number.',
    [text('text'), RADIX],
    parseDigits,
  ),
];
