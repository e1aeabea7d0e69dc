import { getBroadcastValue } from '../../values/broadcast';
import { dereference } from '../../values/coercion';
import { check, ERRORS } from '../../values/errors';
import { createMatrix, Matrix } from '../../values/matrix';
import type { Grid, Lambda, Scalar, Value } from '../../values/types';
import { defineArrayFunction, type FunctionDefinition } from '../definition';
import { anyValue, grid, integer, lambda, matrix, positive, repeated } from '../parameters';

/** An array cannot hold another array. */
function toElement(value: Value): Scalar {
  const element = dereference(value);
  check(!(element instanceof Matrix), ERRORS.calculation);
  return element;
}

function checkArity(callback: Lambda, argumentCount: number): void {
  check(callback.parameterCount === argumentCount, ERRORS.value);
}

function mapElements(...values: Value[]): Matrix {
  const callback = LAMBDA.convert(values.pop());
  checkArity(callback, values.length);
  const arrays = values.map(matrix('array').convert);
  const rowCount = Math.max(...arrays.map((array) => array.rowCount));
  const columnCount = Math.max(...arrays.map((array) => array.columnCount));
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
    toElement(callback(arrays.map((array) => getBroadcastValue(array, rowIndex, columnIndex)))),
  );
}

function reduceElements(initial: Value, { values }: Matrix, callback: Lambda): Value {
  checkArity(callback, 2);
  return values.reduce<Value>((total, value) => callback([total, value]), initial);
}

function scanElements(initial: Value, array: Matrix, callback: Lambda): Matrix {
  checkArity(callback, 2);
  let total = initial;
  return createMatrix(array.rowCount, array.columnCount, (rowIndex, columnIndex) => {
    total = callback([total, array.getValue(rowIndex, columnIndex)]);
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
const ACCUMULATION = [anyValue('initial_value'), matrix('array'), LAMBDA] as const;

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
