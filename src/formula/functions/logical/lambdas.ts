import { checkArraySize, requireWork } from '../../limits';
import { broadcastOperand, type Shape } from '../../values/broadcast';
import { dereference, toGrid } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import type { Lambda } from '../../values/lambda';
import { createMatrix, Matrix } from '../../values/matrix';
import { Reference } from '../../values/reference';
import type { Grid, Scalar, Value } from '../../values/types';
import { defineArrayFunction, type FunctionDefinition } from '../definition';
import {
  allowFunctionName,
  anyValue,
  grid,
  integer,
  lambda,
  omittable,
  positive,
  repeated,
  toLambda,
} from '../parameters';

/** An array cannot hold another array. */
function toElement(value: Value): Scalar {
  const element = dereference(value);
  throwUnless(!(element instanceof Matrix), ERRORS.calculation);
  return element;
}

function checkCalls(callback: Lambda, argumentCount: number, callCount: number): void {
  throwUnless(callback.acceptsArgumentCount(argumentCount), ERRORS.value);
  requireWork(callback.workPerCall * callCount);
}

/** The cell of a range stays a reference, so that a LAMBDA can pass it to OFFSET or ROW. */
function createElementReader(source: Grid, array: Matrix, shape: Shape): (index: number) => Value {
  const values = broadcastOperand(array, shape);
  if (!(source instanceof Reference)) return (index) => values[index] as Scalar;
  return (index) => {
    const rowIndex = Math.floor(index / shape.columnCount);
    const columnIndex = index % shape.columnCount;
    const isInside = rowIndex < array.rowCount && columnIndex < array.columnCount;
    return isInside ? source.slice(rowIndex, columnIndex, 1, 1) : (values[index] as Scalar);
  };
}

function mapElements(...values: Value[]): Matrix {
  const callback = toLambda(values.pop() ?? null);
  const sources = values.map(toGrid);
  const arrays = sources.map((source) => source.toMatrix());
  const rowCount = Math.max(...arrays.map((array) => array.rowCount));
  const columnCount = Math.max(...arrays.map((array) => array.columnCount));
  checkArraySize(rowCount, columnCount);
  checkCalls(callback, sources.length, rowCount * columnCount);
  requireWork(rowCount * columnCount * sources.length);
  const readers = sources.map((source, index) =>
    createElementReader(source, arrays[index]!, { rowCount, columnCount }),
  );
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) => {
    const elementIndex = rowIndex * columnCount + columnIndex;
    const elements = new Array<Value>(readers.length);
    for (let index = 0; index < readers.length; index++) {
      elements[index] = readers[index]!(elementIndex);
    }
    return toElement(callback.call(elements));
  });
}

/** Returns the accumulator after each element in turn. Without `initial`, the first element is it. */
function createAccumulator(
  initial: Value | undefined,
  source: Grid,
  array: Matrix,
  callback: Lambda,
): (index: number) => Value {
  checkCalls(callback, 2, array.values.length - 1);
  const readElement = createElementReader(source, array, array);
  let total = initial;
  return (index) => {
    total = total === undefined ? readElement(index) : callback.call([total, readElement(index)]);
    return total;
  };
}

function reduceElements(initial: Value | undefined, source: Grid, callback: Lambda): Value {
  const array = source.toMatrix();
  const accumulate = createAccumulator(initial, source, array, callback);
  let total: Value = null;
  for (let index = 0; index < array.values.length; index++) total = accumulate(index);
  return total;
}

function scanElements(initial: Value | undefined, source: Grid, callback: Lambda): Matrix {
  const array = source.toMatrix();
  const accumulate = createAccumulator(initial, source, array, callback);
  return createMatrix(array.rowCount, array.columnCount, (rowIndex, columnIndex) =>
    toElement(accumulate(rowIndex * array.columnCount + columnIndex)),
  );
}

function mapRows(array: Grid, callback: Lambda): Matrix {
  const { rowCount, columnCount } = array.toMatrix();
  requireWork(callback.workPerCall * rowCount);
  return createMatrix(rowCount, 1, (index) =>
    toElement(callback.call([array.slice(index, 0, 1, columnCount)])),
  );
}

function mapColumns(array: Grid, callback: Lambda): Matrix {
  const { rowCount, columnCount } = array.toMatrix();
  requireWork(callback.workPerCall * columnCount);
  return createMatrix(1, columnCount, (_, index) =>
    toElement(callback.call([array.slice(0, index, rowCount, 1)])),
  );
}

function makeArray(rowCount: number, columnCount: number, callback: Lambda): Matrix {
  checkArraySize(rowCount, columnCount);
  checkCalls(callback, 2, rowCount * columnCount);
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
    toElement(callback.call([rowIndex + 1, columnIndex + 1])),
  );
}

const LAMBDA = lambda('lambda');
const ACCUMULATION = [omittable(anyValue('initial_value')), grid('array'), LAMBDA] as const;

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
    [anyValue('array'), repeated(allowFunctionName(anyValue('array_or_lambda')))],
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
    makeArray,
  ),
];
