import { erf, erfc } from 'jstat';
import { chargeWork } from '../../limits';
import { addAliases, defineFunction, type EagerFunction } from '../definition';
import { bindLibraryFunction } from '../library';
import {
  bounded,
  nonNegative,
  optional,
  positive,
  strictInteger,
  strictNumber,
} from '../parameters';

/** Near zero jstat's 1 - erfc(x) loses digits, and two terms of the series are exact. */
function getErf(x: number): number {
  return Math.abs(x) < 1e-4 ? (2 / Math.sqrt(Math.PI)) * (x - x ** 3 / 3) : erf(x);
}

const X = strictNumber('x');

function defineBessel(name: string, description: string, parameter: typeof X): EagerFunction {
  const calculate = bindLibraryFunction(name);
  return defineFunction(
    name,
    description,
    [parameter, nonNegative(strictInteger('order'))],
    (x, order) => {
      // The recurrence takes a step for each order.
      chargeWork(order * 4);
      // The library's BESSELI is wrong below x = -3.75. In and Jn have the parity of their order.
      return calculate(Math.abs(x), order) * (x < 0 && order % 2 === 1 ? -1 : 1);
    },
  );
}

export const SPECIAL_FUNCTIONS = [
  defineFunction(
    'ERF',
    'The error function, from zero or between two limits.',
    [strictNumber('lower_limit'), optional(strictNumber('upper_limit'))],
    (lower, upper) => (upper === undefined ? getErf(lower) : getErf(upper) - getErf(lower)),
  ),
  defineFunction('ERF.PRECISE', 'The error function.', [X], getErf),
  ...addAliases(
    defineFunction('ERFC', 'The complementary error function.', [X], erfc),
    'ERFC.PRECISE',
  ),
  defineBessel('BESSELI', 'The modified Bessel function In(x).', bounded(X, -1e3, 1e3)),
  defineBessel('BESSELJ', 'The Bessel function Jn(x).', X),
  defineBessel('BESSELK', 'The modified Bessel function Kn(x).', positive(X)),
  defineBessel('BESSELY', 'The Bessel function Yn(x).', positive(X)),
  defineFunction(
    'DELTA',
    '1 if two numbers are equal, and otherwise 0.',
    [strictNumber('number1'), optional(strictNumber('number2'), 0)],
    (first, second) => Number(first === second),
  ),
  defineFunction(
    'GESTEP',
    '1 if a number is at least a threshold, and otherwise 0.',
    [strictNumber('number'), optional(strictNumber('step'), 0)],
    (value, step) => Number(value >= step),
  ),
];
