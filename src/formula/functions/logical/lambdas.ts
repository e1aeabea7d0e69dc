import { getBroadcastValue } from '../../values/broadcast';
import { dereference, toGrid } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix, Matrix } from '../../values/matrix';
import { Reference } from '../../values/reference';
import type { Grid, Lambda, Scalar, Value } from '../../values/types';
import { defineArrayFunction, type FunctionDefinition } from '../definition';
import { anyValue, grid, integer, lambda, positive, repeated } from '../parameters';

/** An array cannot hold another array. */
function toElement(value: Value): Scalar {
  const element = dereference(value);
  throwUnless(!(element instanceof Matrix), ERRORS.calculation);
  return element;
}

function checkArity(callback: Lambda, argumentCount: number): void {
  throwUnless(callback.parameterCount === argumentCount, ERRORS.value);
}

type Operand = { source: Grid; array: Matrix };

function createOperand(source: Grid): Operand {
  return { source, array: source.toMatrix() };
}

/** The cell of a range stays a reference, so that a LAMBDA can pass it to OFFSET or ROW. */
function getElement({ source, array }: Operand, rowIndex: number, columnIndex: number): Value {
  const isInside = rowIndex < array.rowCount && columnIndex < array.columnCount;
  return source instanceof Reference && isInside
    ? source.slice(rowIndex, columnIndex, 1, 1)
    : getBroadcastValue(array, rowIndex, columnIndex);
}

function mapElements(...values: Value[]): Matrix {
  const callback = LAMBDA.convert(values.pop());
  checkArity(callback, values.length);
  const operands = values.map(toGrid).map(createOperand);
  const rowCount = Math.max(...operands.map(({ array }) => array.rowCount));
  const columnCount = Math.max(...operands.map(({ array }) => array.columnCount));
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
    toElement(callback(operands.map((operand) => getElement(operand, rowIndex, columnIndex)))),
  );
}

function reduceElements(initial: Value, source: Grid, callback: Lambda): Value {
  checkArity(callback, 2);
  const operand = createOperand(source);
  const { columnCount, values } = operand.array;
  return values.reduce<Value>(
    (total, _, index) =>
      callback([total, getElement(operand, Math.floor(index / columnCount), index % columnCount)]),
    initial,
  );
}

function scanElements(initial: Value, source: Grid, callback: Lambda): Matrix {
  checkArity(callback, 2);
  const operand = createOperand(source);
  const { rowCount, columnCount } = operand.array;
  let total = initial;
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) => {
    total = callback([total, getElement(operand, rowIndex, columnIndex)]);
    return toElement(total);
  });
}

function mapRows(array: Grid, callback: Lambda): Matrix {
  const { rowCount, columnCount } = array.toMatrix();
  return createMatrix(rowCount, 1, (index) =>
    toElement(callback([array.slice(index, 0, 1, columnCount)])),
  );
}

function mapColumns(array: Grid, callback: Lambda): Matrix {
  const { rowCount, columnCount } = array.toMatrix();
  return createMatrix(1, columnCount, (_, index) =>
    toElement(callback([array.slice(0, index, rowCount, 1)])),
  );
}

const LAMBDA = lambda('lambda');
const ACCUMULATION = [anyValue('initial_value'), grid('array'), LAMBDA] as const;

export const LAMBDA_FUNCTIONS: FunctionDefinition[] = [
  {
    kind: 'syntax',
    name: 'LET',
    description: 'Gives names to values, to use them in a calculation.',
    parameters: [repeated(anyValue('name')), repeated(anyValue('value')), anyValue('calculation')],
  },
  {
    kind: 'syntax',
    name: 'LAMBDA',
    description: 'Makes a function of your own.',
    parameters: [repeated(anyValue('parameter')), anyValue('calculation')],
  },
  {
    kind: 'syntax',
    name: 'ISOMITTED',
    description: 'TRUE if a LAMBDA was not given this value.',
    parameters: [anyValue('parameter')],
  },
  defineArrayFunction(
    'MAP',
    'Applies a LAMBDA to each value.',
    [anyValue('array'), repeated(anyValue('array_or_lambda'))],
    mapElements,
  ),
  defineArrayFunction(
    'REDUCE',
    'Combines values into one with a LAMBDA.',
    ACCUMULATION,
    reduceElements,
  ),
  defineArrayFunction(
    'SCAN',
    'Combines values with a LAMBDA and lists every step.',
    ACCUMULATION,
    scanElements,
  ),
  defineArrayFunction('BYROW', 'Applies a LAMBDA to each row.', [grid('array'), LAMBDA], mapRows),
  defineArrayFunction(
    'BYCOL',
    'Applies a LAMBDA to each column.',
    [grid('array'), LAMBDA],
    mapColumns,
  ),
  defineArrayFunction(
    'MAKEARRAY',
    'Fills cells by applying a LAMBDA to each row and column number.',
    [positive(integer('rows'), ERRORS.value), positive(integer('columns'), ERRORS.value), LAMBDA],
    (rowCount, columnCount, callback) => {
      checkArity(callback, 2);
      return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
        toElement(callback([rowIndex + 1, columnIndex + 1])),
      );
    },
  ),
];
