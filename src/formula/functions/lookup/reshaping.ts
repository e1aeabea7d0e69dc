import { chargeArray, chargeWork } from '../../limits';
import { toGrid, toNumber } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import {
  createColumnVector,
  createMatrix,
  Matrix,
  selectRows,
  transformAlongAxis,
  transposeMatrix,
} from '../../values/matrix';
import type { Grid, Scalar } from '../../values/types';
import { defineArrayFunction } from '../definition';
import {
  boolean,
  bounded,
  createValueParameter,
  firstElement,
  grid,
  integer,
  matrix,
  optional,
  positive,
  repeated,
  scalar,
} from '../parameters';

type Span = { start: number; length: number };

/** A negative count is from the end. */
function getTakenSpan(size: number, count = size): Span {
  const length = Math.min(size, Math.abs(count));
  return { start: count < 0 ? size - length : 0, length };
}

function getRemainingSpan(size: number, count = 0): Span {
  return { start: Math.max(0, count), length: size - Math.abs(count) };
}

function sliceSpans(array: Grid, rows: Span, columns: Span): Grid {
  throwUnless(rows.length > 0 && columns.length > 0, ERRORS.calculation);
  return array.slice(rows.start, columns.start, rows.length, columns.length);
}

function padMatrix(array: Matrix, rowCount: number, columnCount: number, padding: Scalar): Matrix {
  throwUnless(rowCount >= array.rowCount && columnCount >= array.columnCount, ERRORS.value);
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
    rowIndex < array.rowCount && columnIndex < array.columnCount
      ? array.getValue(rowIndex, columnIndex)
      : padding,
  );
}

/** A shorter or narrower array is padded with #N/A. */
function stackArrays(arrays: Matrix[], isVertical: boolean): Matrix {
  let rowCount = 0;
  let columnCount = 0;
  for (const array of arrays) {
    rowCount = isVertical ? rowCount + array.rowCount : Math.max(rowCount, array.rowCount);
    columnCount = isVertical
      ? Math.max(columnCount, array.columnCount)
      : columnCount + array.columnCount;
  }
  chargeArray(rowCount, columnCount);
  const values = new Array<Scalar>(rowCount * columnCount).fill(ERRORS.notAvailable);
  let start = 0;
  for (const array of arrays) {
    let sourceIndex = 0;
    for (let rowIndex = 0; rowIndex < array.rowCount; rowIndex++) {
      for (let columnIndex = 0; columnIndex < array.columnCount; columnIndex++) {
        values[start + rowIndex * columnCount + columnIndex] = array.values[
          sourceIndex++
        ] as Scalar;
      }
    }
    start += isVertical ? array.rowCount * columnCount : array.columnCount;
  }
  return new Matrix(rowCount, columnCount, values);
}

function chooseRows(array: Matrix, positions: Matrix[]): Matrix {
  for (const { values } of positions) chargeWork(values.length * 4);
  const rowIndexes = positions
    .flatMap(({ values }) => values)
    .map((value) => {
      const position = Math.trunc(toNumber(value));
      throwUnless(position !== 0 && Math.abs(position) <= array.rowCount, ERRORS.value);
      return position > 0 ? position - 1 : array.rowCount + position;
    });
  return selectRows(array, rowIndexes);
}

/** `skipMode` 1 skips blanks, 2 errors and 3 both. */
function flattenToColumn(array: Matrix, skipMode: number, isByColumn: boolean): Matrix {
  const { values: allValues } = isByColumn ? transposeMatrix(array) : array;
  if (skipMode === 0) return createColumnVector(allValues);
  chargeWork(allValues.length);
  const values = allValues.filter(
    (value) =>
      !(skipMode % 2 === 1 && value === null) && !(skipMode >= 2 && value instanceof ErrorValue),
  );
  throwUnless(values.length > 0, ERRORS.calculation);
  return createColumnVector(values);
}

function wrapRows(
  { rowCount, columnCount, values }: Matrix,
  maxWidth: number,
  padding: Scalar,
): Matrix {
  throwUnless(rowCount === 1 || columnCount === 1, ERRORS.value);
  const width = Math.min(maxWidth, values.length);
  return createMatrix(Math.ceil(values.length / width), width, (rowIndex, columnIndex) => {
    const value = values[rowIndex * width + columnIndex];
    return value === undefined ? padding : value;
  });
}

/** A single error is stacked like any other value, except #CALC!, which stands for an empty array. */
const STACKED_ARRAYS = repeated(
  createValueParameter('array', (value) =>
    value instanceof ErrorValue && value !== ERRORS.calculation
      ? createColumnVector([value])
      : toGrid(value).toMatrix(),
  ),
);
const SIZE = [optional(integer('rows')), optional(integer('columns'))] as const;
const PADDING = optional(firstElement(scalar('pad_with')), ERRORS.notAvailable);
const FLATTENING = [
  matrix('array'),
  optional(bounded(integer('ignore'), 0, 3, ERRORS.value), 0),
  optional(boolean('by_column'), false),
] as const;
const WRAPPING = [matrix('vector'), positive(integer('wrap_count')), PADDING] as const;

export const RESHAPING_FUNCTIONS = [
  defineArrayFunction('TRANSPOSE', 'Swaps rows and columns.', [matrix('array')], transposeMatrix),
  defineArrayFunction(
    'TAKE',
    'Keeps the first or last rows and columns.',
    [grid('array'), ...SIZE],
    (array, rowCount, columnCount) =>
      sliceSpans(
        array,
        getTakenSpan(array.rowCount, rowCount),
        getTakenSpan(array.columnCount, columnCount),
      ),
  ),
  defineArrayFunction(
    'DROP',
    'Leaves out the first or last rows and columns.',
    [grid('array'), ...SIZE],
    (array, rowCount, columnCount) =>
      sliceSpans(
        array,
        getRemainingSpan(array.rowCount, rowCount),
        getRemainingSpan(array.columnCount, columnCount),
      ),
  ),
  defineArrayFunction(
    'EXPAND',
    'Pads a range to a number of rows and columns.',
    [matrix('array'), ...SIZE, PADDING],
    (array, rowCount, columnCount, padding) =>
      padMatrix(array, rowCount ?? array.rowCount, columnCount ?? array.columnCount, padding),
  ),
  defineArrayFunction('VSTACK', 'Puts ranges under one another.', [STACKED_ARRAYS], (...arrays) =>
    stackArrays(arrays, true),
  ),
  defineArrayFunction('HSTACK', 'Puts ranges side by side.', [STACKED_ARRAYS], (...arrays) =>
    stackArrays(arrays, false),
  ),
  defineArrayFunction(
    'CHOOSEROWS',
    'Picks rows by their numbers.',
    [matrix('array'), repeated(matrix('row_number'))],
    (array, ...positions) => chooseRows(array, positions),
  ),
  defineArrayFunction(
    'CHOOSECOLS',
    'Picks columns by their numbers.',
    [matrix('array'), repeated(matrix('column_number'))],
    (array, ...positions) => transformAlongAxis(array, true, (rows) => chooseRows(rows, positions)),
  ),
  defineArrayFunction('TOCOL', 'Lists a range in one column.', FLATTENING, flattenToColumn),
  defineArrayFunction('TOROW', 'Lists a range in one row.', FLATTENING, (...values) =>
    transposeMatrix(flattenToColumn(...values)),
  ),
  defineArrayFunction('WRAPROWS', 'Wraps a list into rows of a given length.', WRAPPING, wrapRows),
  defineArrayFunction(
    'WRAPCOLS',
    'Wraps a list into columns of a given length.',
    WRAPPING,
    (...values) => transposeMatrix(wrapRows(...values)),
  ),
];
