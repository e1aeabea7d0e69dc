import { toText } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { defineFunction, type EagerFunction, type Parameter } from '../definition';
import { bindLibraryFunction } from '../library';
import {
  bounded,
  constrained,
  createScalarParameter,
  integer,
  number,
  optional,
  strictInteger,
} from '../parameters';

type Base = {
  code: string;
  label: string;
  pattern: RegExp;
  parse(digits: string): number;
  format(value: number, minDigitCount: number | undefined): string;
};

function createBase(code: string, label: string, pattern: RegExp): Base {
  const format = bindLibraryFunction<string>(`DEC2${code}`);
  return {
    code,
    label,
    pattern,
    parse: bindLibraryFunction(`${code}2DEC`),
    format: (value, minDigitCount) => format(value, minDigitCount).toUpperCase(),
  };
}

const BASES = [
  createBase('BIN', 'binary', /^[01]{0,10}$/),
  createBase('OCT', 'octal', /^[0-7]{0,10}$/),
  createBase('HEX', 'hexadecimal', /^[\da-f]{0,10}$/i),
];
const PLACES = optional(bounded(strictInteger('places'), 1, 10));
const MAX_BIT_VALUE = 2 ** 48 - 1;
const HALF_WORD = 2 ** 24;

function declareDigits({ pattern }: Base): Parameter<string, false> {
  return createScalarParameter('number', (value) => {
    throwUnless(typeof value !== 'boolean', ERRORS.value);
    const digits = toText(value);
    throwUnless(pattern.test(digits));
    return digits || '0';
  });
}

function defineConversions(base: Base): EagerFunction[] {
  const { code, label } = base;
  return [
    defineFunction(
      `${code}2DEC`,
      `Converts a number from ${label} to decimal.`,
      [declareDigits(base)],
      base.parse,
    ),
    defineFunction(
      `DEC2${code}`,
      `Converts a number from decimal to ${label}.`,
      [strictInteger('number'), PLACES],
      base.format,
    ),
    ...BASES.filter((target) => target !== base).map((target) =>
      defineFunction(
        `${code}2${target.code}`,
        `Converts a number from ${label} to ${target.label}.`,
        [declareDigits(base), PLACES],
        (digits, minDigitCount) => target.format(base.parse(digits), minDigitCount),
      ),
    ),
  ];
}

const bits = (name: string): Parameter<number, false> =>
  constrained(bounded(number(name), 0, MAX_BIT_VALUE), Number.isInteger);

/** JavaScript's operators have 32 bits and Excel's have 48, so each half is done separately. */
function defineBitwise(
  name: string,
  description: string,
  combine: (first: number, second: number) => number,
): EagerFunction {
  return defineFunction(
    name,
    description,
    [bits('number1'), bits('number2')],
    (first, second) =>
      combine(first / HALF_WORD, second / HALF_WORD) * HALF_WORD +
      combine(first % HALF_WORD, second % HALF_WORD),
  );
}

function shiftLeft(value: number, bitCount: number): number {
  const result = Math.floor(value * 2 ** bitCount);
  throwUnless(result <= MAX_BIT_VALUE);
  return result;
}

const SHIFT = [bits('number'), bounded(integer('shift'), -53, 53)] as const;

export const NUMBER_BASE_FUNCTIONS = [
  ...BASES.flatMap(defineConversions),
  defineBitwise(
    'BITAND',
    'The bits that are set in both numbers.',
    (first, second) => first & second,
  ),
  defineBitwise(
    'BITOR',
    'The bits that are set in either number.',
    (first, second) => first | second,
  ),
  defineBitwise(
    'BITXOR',
    'The bits that are set in only one of two numbers.',
    (first, second) => first ^ second,
  ),
  defineFunction('BITLSHIFT', 'Shifts the bits of a number to the left.', SHIFT, shiftLeft),
  defineFunction(
    'BITRSHIFT',
    'Shifts the bits of a number to the right.',
    SHIFT,
    (value, bitCount) => shiftLeft(value, -bitCount),
  ),
];
