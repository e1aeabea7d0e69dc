import { ERRORS, throwUnless } from '../../values/errors';
import { listScalars } from '../collections';
import { defineFunction } from '../definition';
import { bindLibraryFunction, defineLibraryFunction } from '../library';
import {
  anyValue,
  bounded,
  constrained,
  nonNegative,
  number,
  positive,
  strictNumber,
  toStrictNumber,
} from '../parameters';

function convertDollarFraction(price: number, denominator: number): number {
  throwUnless(denominator >= 1, ERRORS.divideByZero);
  const whole = Math.trunc(price);
  const divisor = Math.trunc(denominator);
  return whole + ((price - whole) * 10 ** Math.ceil(Math.log10(divisor))) / divisor;
}

const compoundRates = bindLibraryFunction('FVSCHEDULE');

const PERIODS_PER_YEAR = bounded(strictNumber('periods_per_year'), 1, 1e15);
const DENOMINATOR = nonNegative(strictNumber('fraction'));

export const RATE_FUNCTIONS = [
  defineLibraryFunction('EFFECT', 'The effective yearly rate for a nominal rate.', [
    positive(strictNumber('nominal_rate')),
    PERIODS_PER_YEAR,
  ]),
  defineLibraryFunction('NOMINAL', 'The nominal yearly rate for an effective rate.', [
    positive(strictNumber('effective_rate')),
    PERIODS_PER_YEAR,
  ]),
  defineFunction(
    'RRI',
    'The rate at which an investment grows to a value.',
    [positive(number('periods')), number('present_value'), number('future_value')],
    (periodCount, present, future) => (future / present) ** (1 / periodCount) - 1,
  ),
  defineLibraryFunction('PDURATION', 'The number of periods until an investment reaches a value.', [
    positive(number('rate')),
    positive(number('present_value')),
    positive(number('future_value')),
  ]),
  defineLibraryFunction(
    'ISPMT',
    'The interest in one period of a loan with even principal payments.',
    [
      number('rate'),
      number('period'),
      constrained(number('periods'), (count) => count !== 0, ERRORS.divideByZero),
      number('present_value'),
    ],
  ),
  defineFunction(
    'FVSCHEDULE',
    'What an amount grows to under a series of rates.',
    [strictNumber('principal'), anyValue('rates')],
    (principal, rates) => compoundRates(principal, listScalars([rates]).map(toStrictNumber)),
  ),
  defineFunction(
    'DOLLARDE',
    'Converts a price written as a fraction to a decimal.',
    [strictNumber('fractional_price'), DENOMINATOR],
    convertDollarFraction,
  ),
  defineLibraryFunction('DOLLARFR', 'Converts a decimal price to one written as a fraction.', [
    strictNumber('decimal_price'),
    DENOMINATOR,
  ]),
];
