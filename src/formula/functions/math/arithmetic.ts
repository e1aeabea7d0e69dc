import { raiseToPower } from '../../compiler/operators';
import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction } from '../definition';
import { defineLibraryFunction } from '../library';
import { nonNegative, number, positive, strictNumber, trailing } from '../parameters';

// Above this quotient Excel refuses, because the remainder has too few significant digits.
const MAX_MOD_QUOTIENT = 1_125_900_000_000;

function getRemainder(dividend: number, divisor: number): number {
  throwUnless(divisor !== 0, ERRORS.divideByZero);
  throwUnless(Math.abs(dividend / divisor) < MAX_MOD_QUOTIENT);
  const remainder = dividend % divisor;
  return remainder !== 0 && remainder < 0 !== divisor < 0 ? remainder + divisor : remainder;
}

function getLogarithm(value: number, base: number): number {
  throwUnless(base !== 1, ERRORS.divideByZero);
  return Math.log10(value) / Math.log10(base);
}

export const ARITHMETIC_FUNCTIONS = [
  defineFunction('ABS', 'A number without its sign.', [number('number')], Math.abs),
  defineFunction(
    'SIGN',
    '1 for a positive number, -1 for a negative one, and 0 for zero.',
    [number('number')],
    Math.sign,
  ),
  defineFunction('SQRT', 'The square root of a number.', [number('number')], Math.sqrt),
  defineLibraryFunction('SQRTPI', 'The square root of a number times pi.', [
    nonNegative(strictNumber('number')),
  ]),
  defineFunction(
    'POWER',
    'Raises a number to a power.',
    [number('number'), number('power')],
    raiseToPower,
  ),
  defineFunction('EXP', 'Raises e to a power.', [number('power')], Math.exp),
  defineFunction('LN', 'The natural logarithm of a number.', [number('number')], Math.log),
  defineFunction('LOG10', 'The base-10 logarithm of a number.', [number('number')], Math.log10),
  defineFunction(
    'LOG',
    'The logarithm of a number, to base 10 unless you give another.',
    [positive(number('number')), trailing(positive(number('base')), 10)],
    getLogarithm,
  ),
  defineFunction(
    'MOD',
    'The remainder after a division.',
    [number('number'), number('divisor')],
    getRemainder,
  ),
  defineFunction(
    'QUOTIENT',
    'The whole-number part of a division.',
    [strictNumber('numerator'), strictNumber('denominator')],
    (numerator, denominator) =>
      denominator === 0 ? ERRORS.divideByZero : Math.trunc(numerator / denominator),
  ),
];
