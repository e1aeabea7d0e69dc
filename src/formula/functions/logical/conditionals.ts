import { recoverError } from '../../limits';
import { broadcastOperand, getBroadcastShape, mapShape } from '../../values/broadcast';
import { dereference, toBoolean, toNumber } from '../../values/coercion';
import { compareScalars } from '../../values/comparison';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import { Matrix } from '../../values/matrix';
import type { Scalar, Value } from '../../values/types';
import type { Evaluator, FormulaCell, Variables } from '../../workbook/model';
import { defineLazyFunction } from '../definition';
import { anyValue, optional, repeated, throwIfError } from '../parameters';

/** Returns the index of the operand that is the result, reading only the operands that it needs. */
type SelectOperand = (readOperand: (index: number) => Scalar) => number;

/** Thrown when a condition turns out to be an array. */
const ARRAY_SIGNAL = { signal: 'array' };

function selectForEachElement(select: SelectOperand, operands: (Scalar | Matrix)[]): Matrix {
  const shape = getBroadcastShape(operands);
  const valueLists = operands.map((operand) => broadcastOperand(operand, shape));
  let elementIndex = 0;
  const readOperand = (index: number): Scalar => valueLists[index]![elementIndex] as Scalar;
  return mapShape(shape, (index) => {
    elementIndex = index;
    return readOperand(select(readOperand));
  });
}

/** `values` holds the operands that have been evaluated already, so none is evaluated twice. */
function evaluateSelection(
  select: SelectOperand,
  operands: Evaluator[],
  cell: FormulaCell,
  variables: Variables,
  values: (Scalar | Matrix | undefined)[],
): Value {
  const getOperand = (index: number): Scalar | Matrix => {
    if (values[index] === undefined) values[index] = dereference(operands[index]!(cell, variables));
    return values[index];
  };
  let selectedIndex;
  try {
    selectedIndex = select((index) => {
      const value = getOperand(index);
      if (value instanceof Matrix) throw ARRAY_SIGNAL;
      return value;
    });
  } catch (thrown) {
    if (thrown !== ARRAY_SIGNAL) return recoverError(thrown);
    return selectForEachElement(
      select,
      operands.map((_, index) => getOperand(index)),
    );
  }
  const value = values[selectedIndex];
  return value === undefined ? operands[selectedIndex]!(cell, variables) : value;
}

function createSelection(operands: Evaluator[], select: SelectOperand): Evaluator {
  return (cell, variables) => evaluateSelection(select, operands, cell, variables, []);
}

function createIf([test, whenTrue, whenFalse = () => false]: Evaluator[]): Evaluator {
  const operands = [test!, whenTrue!, whenFalse];
  const select: SelectOperand = (readOperand) => (toBoolean(readOperand(0)) ? 1 : 2);
  return (cell, variables) => {
    const condition = test!(cell, variables);
    if (typeof condition === 'boolean' || typeof condition === 'number') {
      return condition ? whenTrue!(cell, variables) : whenFalse(cell, variables);
    }
    return evaluateSelection(select, operands, cell, variables, [dereference(condition)]);
  };
}

function createErrorHandler(
  operands: Evaluator[],
  isHandled: (value: Scalar) => boolean,
): Evaluator {
  const select: SelectOperand = (readOperand) => (isHandled(readOperand(0)) ? 1 : 0);
  return (cell, variables) => {
    const value = dereference(operands[0]!(cell, variables));
    if (value instanceof Matrix)
      return evaluateSelection(select, operands, cell, variables, [value]);
    return isHandled(value) ? operands[1]!(cell, variables) : value;
  };
}

function createIfs(operands: Evaluator[]): Evaluator {
  return createSelection(operands, (readOperand) => {
    for (let index = 0; index + 1 < operands.length; index += 2) {
      if (toBoolean(readOperand(index))) return index + 1;
    }
    throw ERRORS.notAvailable;
  });
}

function createSwitch(operands: Evaluator[]): Evaluator {
  return createSelection(operands, (readOperand) => {
    const value = throwIfError(readOperand(0));
    for (let index = 1; index + 1 < operands.length; index += 2) {
      if (compareScalars(value, throwIfError(readOperand(index))) === 0) return index + 1;
    }
    throwUnless(operands.length % 2 === 0, ERRORS.notAvailable);
    return operands.length - 1;
  });
}

function createChoose(operands: Evaluator[]): Evaluator {
  return createSelection(operands, (readOperand) => {
    const index = Math.trunc(toNumber(readOperand(0)));
    throwUnless(index >= 1 && index < operands.length, ERRORS.value);
    return index;
  });
}

export const CONDITIONAL_FUNCTIONS = [
  defineLazyFunction(
    'IF',
    'One value if a condition is true, and another if it is not.',
    [anyValue('condition'), anyValue('value_if_true'), optional(anyValue('value_if_false'))],
    createIf,
  ),
  defineLazyFunction(
    'IFS',
    'The value for the first condition that is true.',
    [repeated(anyValue('condition')), repeated(anyValue('value'))],
    createIfs,
  ),
  defineLazyFunction(
    'IFERROR',
    'A value, or a replacement if it is an error.',
    [anyValue('value'), anyValue('value_if_error')],
    (operands) => createErrorHandler(operands, (value) => value instanceof ErrorValue),
  ),
  defineLazyFunction(
    'IFNA',
    'A value, or a replacement if it is #N/A.',
    [anyValue('value'), anyValue('value_if_na')],
    (operands) => createErrorHandler(operands, (value) => value === ERRORS.notAvailable),
  ),
  defineLazyFunction(
    'SWITCH',
    'The result for the first case that equals a value.',
    [anyValue('value'), repeated(anyValue('case')), repeated(anyValue('result'))],
    createSwitch,
  ),
  defineLazyFunction(
    'CHOOSE',
    'Picks a value from a list by its position.',
    [anyValue('position'), repeated(anyValue('value'))],
    createChoose,
  ),
];
