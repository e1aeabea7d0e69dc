import { roundToPrecision } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { addAliases, defineFunction } from '../definition';
import { integer, number, optional, strictNumber } from '../parameters';

type RoundInteger = (value: number) => number;

/** Applies `round` to the 15-digit decimal value, so that 1.005 * 100 counts as 100.5. */
function roundDecimal(value: number, round: RoundInteger): number {
  const margin = Math.abs(value) * 1e-14;
  const result = round(value - margin);
  return result === round(value + margin) ? result : round(roundToPrecision(value));
}

function roundMagnitude(value: number, digitCount: number, round: RoundInteger): number {
  const scale = 10 ** Math.min(Math.abs(digitCount), 308);
  const magnitude = value < 0 ? -value : value;
  const scaled = digitCount < 0 ? magnitude / scale : magnitude * scale;
  if (scaled >= 1e15) return value;
  const rounded = roundDecimal(scaled, round);
  throwUnless(digitCount >= -308 || rounded === 0);
  const result = digitCount < 0 ? rounded * scale : rounded / scale;
  return value < 0 ? -result : result;
}

/** Rounds half away from zero. */
export function roundToDigits(value: number, digitCount: number): number {
  return roundMagnitude(value, digitCount, Math.round);
}

function roundDown(value: number, digitCount: number): number {
  return roundMagnitude(value, digitCount, Math.floor);
}

function roundToMultiple(value: number, multiple: number, round: RoundInteger): number {
  if (value === 0 || multiple === 0) return 0;
  return roundToPrecision(roundDecimal(value / multiple, round) * multiple);
}

function roundAwayToParity(value: number, parity: number): number {
  const magnitude = Math.ceil((Math.abs(value) - parity) / 2) * 2 + parity;
  return value < 0 ? -magnitude : magnitude;
}

const DIGITS = [number('number'), integer('digits')] as const;
const MULTIPLE = [number('number'), number('multiple')] as const;
const OPTIONAL_MULTIPLE = [number('number'), optional(number('multiple'), 1)] as const;
const MULTIPLE_AND_MODE = [...OPTIONAL_MULTIPLE, optional(number('mode'), 0)] as const;

export const ROUNDING_FUNCTIONS = [
  defineFunction('ROUND', 'Rounds a number to a number of decimal places.', DIGITS, roundToDigits),
  defineFunction('ROUNDUP', 'Rounds a number away from zero.', DIGITS, (value, digitCount) =>
    roundMagnitude(value, digitCount, Math.ceil),
  ),
  defineFunction('ROUNDDOWN', 'Rounds a number towards zero.', DIGITS, roundDown),
  defineFunction(
    'TRUNC',
    'Cuts off the decimal places of a number.',
    [number('number'), optional(integer('digits'), 0)],
    roundDown,
  ),
  defineFunction('INT', 'Rounds a number down to a whole number.', [number('number')], (value) =>
    roundDecimal(value, Math.floor),
  ),
  defineFunction('EVEN', 'Rounds away from zero to an even number.', [number('number')], (value) =>
    roundAwayToParity(value, 0),
  ),
  defineFunction('ODD', 'Rounds away from zero to an odd number.', [number('number')], (value) =>
    roundAwayToParity(value, 1),
  ),
  defineFunction(
    'MROUND',
    'Rounds a number to the nearest multiple.',
    [strictNumber('number'), strictNumber('multiple')],
    (value, multiple) => {
      throwUnless(value * multiple >= 0);
      return roundToMultiple(value, multiple, Math.round);
    },
  ),
  defineFunction('CEILING', 'Rounds a number up to a multiple.', MULTIPLE, (value, multiple) => {
    throwUnless(value <= 0 || multiple >= 0);
    return roundToMultiple(value, multiple, Math.ceil);
  }),
  defineFunction('FLOOR', 'Rounds a number down to a multiple.', MULTIPLE, (value, multiple) => {
    throwUnless(value <= 0 || multiple >= 0);
    throwUnless(value === 0 || multiple !== 0, ERRORS.divideByZero);
    return roundToMultiple(value, multiple, Math.floor);
  }),
  defineFunction(
    'CEILING.MATH',
    'Rounds up to a multiple, with a choice for negative numbers.',
    MULTIPLE_AND_MODE,
    (value, multiple, mode) =>
      roundToMultiple(value, Math.abs(multiple), value < 0 && mode ? Math.floor : Math.ceil),
  ),
  defineFunction(
    'FLOOR.MATH',
    'Rounds down to a multiple, with a choice for negative numbers.',
    MULTIPLE_AND_MODE,
    (value, multiple, mode) =>
      roundToMultiple(value, Math.abs(multiple), value < 0 && mode ? Math.ceil : Math.floor),
  ),
  ...addAliases(
    defineFunction(
      'CEILING.PRECISE',
      'Rounds up to a multiple, whatever the sign.',
      OPTIONAL_MULTIPLE,
      (value, multiple) => roundToMultiple(value, Math.abs(multiple), Math.ceil),
    ),
    'ISO.CEILING',
  ),
  defineFunction(
    'FLOOR.PRECISE',
    'Rounds down to a multiple, whatever the sign.',
    OPTIONAL_MULTIPLE,
    (value, multiple) => roundToMultiple(value, Math.abs(multiple), Math.floor),
  ),
];
