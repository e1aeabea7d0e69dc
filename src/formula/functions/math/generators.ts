import { chargeArray } from '../../limits';
import { normalizeNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix, Matrix } from '../../values/matrix';
import type { Scalar } from '../../values/types';
import { defineArrayFunction, defineFunction, markVolatile, type Parameter } from '../definition';
import {
  boolean,
  integer,
  nonNegative,
  number,
  optional,
  positive,
  strictNumber,
} from '../parameters';

function drawInteger(min: number, max: number): number {
  const low = Math.ceil(min);
  return low + Math.floor(Math.random() * (Math.max(low, Math.floor(max)) - low + 1));
}

function createSequence(
  rowCount: number,
  columnCount: number,
  start: number,
  step: number,
): Matrix {
  chargeArray(rowCount, columnCount);
  const values = new Array<Scalar>(rowCount * columnCount);
  for (let index = 0; index < values.length; index++) {
    values[index] = normalizeNumber(start + step * index);
  }
  return new Matrix(rowCount, columnCount, values);
}

function createRandomArray(
  rowCount: number,
  columnCount: number,
  min: number,
  max: number,
  isInteger: boolean,
): Matrix {
  throwUnless(min <= max, ERRORS.value);
  return createMatrix(rowCount, columnCount, () =>
    normalizeNumber(isInteger ? drawInteger(min, max) : min + Math.random() * (max - min)),
  );
}

function declareSize(name: string): Parameter<number, false> {
  return optional(positive(nonNegative(integer(name), ERRORS.value), ERRORS.calculation), 1);
}

const SIZE = [declareSize('rows'), declareSize('columns')] as const;

export const GENERATOR_FUNCTIONS = [
  defineArrayFunction(
    'SEQUENCE',
    'Fills cells with a sequence of numbers.',
    [...SIZE, optional(number('start'), 1), optional(number('step'), 1)],
    createSequence,
  ),
  ...[
    defineFunction('RAND', 'A random number from 0 up to 1.', [], () => Math.random()),
    defineFunction(
      'RANDBETWEEN',
      'A random whole number between two numbers.',
      [strictNumber('bottom'), strictNumber('top')],
      (min, max) => (min <= max ? drawInteger(min, max) : ERRORS.number),
    ),
    defineArrayFunction(
      'RANDARRAY',
      'Fills cells with random numbers.',
      [
        ...SIZE,
        optional(number('min'), 0),
        optional(number('max'), 1),
        optional(boolean('whole_number'), false),
      ],
      createRandomArray,
    ),
  ].map(markVolatile),
];
