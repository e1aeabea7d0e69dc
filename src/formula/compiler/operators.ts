import { chargeText, recoverError } from '../limits';
import { broadcastOperand, getBroadcastShape } from '../values/broadcast';
import { coerceNumber, dereference, normalizeNumber, toText } from '../values/coercion';
import { compareNumbers, compareScalars, foldCase } from '../values/comparison';
import { ERRORS, ErrorValue } from '../values/errors';
import { Matrix } from '../values/matrix';
import type { Scalar, Value } from '../values/types';

type NumericOperation = (left: number, right: number) => Scalar;
type ScalarOperation = (left: Scalar, right: Scalar) => Scalar;

/** `applyToNumbers` is the fast path, which skips coercion and broadcasting. */
export type Operator = { applyToNumbers: NumericOperation; applyToScalars: ScalarOperation };

/** Gives 0 when the sum is only the rounding error of its operands. */
function addAndSnapToZero(left: number, right: number): Scalar {
  const sum = left + right;
  const ratio = sum / left;
  return ratio < 1e-15 && ratio > -1e-15 ? 0 : normalizeNumber(sum);
}

export function raiseToPower(base: number, exponent: number): number | ErrorValue {
  if (base === 0 && exponent <= 0) return exponent === 0 ? ERRORS.number : ERRORS.divideByZero;
  // A negative power is the reciprocal of a positive one, which may underflow.
  if (exponent < 0 && base ** -exponent === 0) return ERRORS.divideByZero;
  const isOddRoot = base < 0 && Math.abs((1 / exponent) % 2) === 1;
  return normalizeNumber(isOddRoot ? -((-base) ** exponent) : base ** exponent);
}

function createArithmetic(applyToNumbers: NumericOperation): Operator {
  const applyToScalars: ScalarOperation = (left, right) => {
    const first = typeof left === 'number' ? left : coerceNumber(left);
    if (typeof first !== 'number') return first;
    const second = typeof right === 'number' ? right : coerceNumber(right);
    return typeof second === 'number' ? applyToNumbers(first, second) : second;
  };
  return { applyToNumbers, applyToScalars };
}

function createComparison(isSatisfied: (order: number) => boolean): Operator {
  return {
    applyToNumbers: (left, right) => isSatisfied(compareNumbers(left, right)),
    applyToScalars: (left, right) => {
      if (left instanceof ErrorValue) return left;
      return right instanceof ErrorValue ? right : isSatisfied(compareScalars(left, right));
    },
  };
}

function createEquality(isEqualExpected: boolean): Operator {
  const comparison = createComparison((order) => (order === 0) === isEqualExpected);
  return {
    ...comparison,
    applyToScalars: (left, right) =>
      typeof left === 'string' && typeof right === 'string'
        ? (foldCase(left) === foldCase(right)) === isEqualExpected
        : comparison.applyToScalars(left, right),
  };
}

function concatenate(left: Scalar, right: Scalar): Scalar {
  try {
    const text = toText(left) + toText(right);
    chargeText(text.length);
    return text;
  } catch (thrown) {
    return recoverError(thrown);
  }
}

export const OPERATORS = {
  '+': createArithmetic((left, right) => normalizeNumber(left + right)),
  '-': createArithmetic((left, right) => normalizeNumber(left - right)),
  '*': createArithmetic((left, right) => normalizeNumber(left * right)),
  '/': createArithmetic((left, right) =>
    right === 0 ? ERRORS.divideByZero : normalizeNumber(left / right),
  ),
  '^': createArithmetic(raiseToPower),
  '&': { applyToNumbers: concatenate, applyToScalars: concatenate },
  '=': createEquality(true),
  '<>': createEquality(false),
  '<': createComparison((order) => order < 0),
  '<=': createComparison((order) => order <= 0),
  '>': createComparison((order) => order > 0),
  '>=': createComparison((order) => order >= 0),
} satisfies Record<string, Operator>;

/** Like Excel, hides rounding error only in the last operation of a formula. */
export const FINAL_OPERATORS: typeof OPERATORS = {
  ...OPERATORS,
  '+': createArithmetic(addAndSnapToZero),
  '-': createArithmetic((left, right) => addAndSnapToZero(left, -right)),
};

export function applyOperator(operator: Operator, left: Value, right: Value): Value {
  const { applyToNumbers, applyToScalars } = operator;
  const first = dereference(left);
  const second = dereference(right);
  if (!(first instanceof Matrix || second instanceof Matrix)) return applyToScalars(first, second);
  const shape = getBroadcastShape([first, second]);
  const firstValues = broadcastOperand(first, shape);
  const secondValues = broadcastOperand(second, shape);
  const values = new Array<Scalar>(firstValues.length);
  for (let index = 0; index < values.length; index++) {
    const firstValue = firstValues[index] as Scalar;
    const secondValue = secondValues[index] as Scalar;
    values[index] =
      typeof firstValue === 'number' && typeof secondValue === 'number'
        ? applyToNumbers(firstValue, secondValue)
        : applyToScalars(firstValue, secondValue);
  }
  return new Matrix(shape.rowCount, shape.columnCount, values);
}
