import { chargeWork } from '../../limits';
import { toBoolean, toNumber } from '../../values/coercion';
import { getEqualityKey } from '../../values/comparison';
import { ERRORS, throwUnless } from '../../values/errors';
import {
  createMatrix,
  createMatrixFromRows,
  listRows,
  transposeMatrix,
  type Matrix,
} from '../../values/matrix';
import type { Scalar, Value } from '../../values/types';
import { defineArrayFunction } from '../definition';
import { anyValue, boolean, firstElement, matrix, optional, repeated } from '../parameters';
import { compareForSorting } from './search';

type SortKey = { values: readonly Scalar[]; direction: number };

/** Runs `transform`, which works on rows, on the columns instead if `isByColumn`. */
export function transformAlongAxis(
  array: Matrix,
  isByColumn: boolean,
  transform: (rows: Matrix) => Matrix,
): Matrix {
  return isByColumn ? transposeMatrix(transform(transposeMatrix(array))) : transform(array);
}

export function selectRows(array: Matrix, rowIndexes: readonly number[]): Matrix {
  throwUnless(rowIndexes.length > 0, ERRORS.calculation);
  return createMatrix(rowIndexes.length, array.columnCount, (index, columnIndex) =>
    array.getValue(rowIndexes[index]!, columnIndex),
  );
}

/** Returns whether `vector` has a value for each column of `array`, rather than for each row. */
function isAlongColumns(array: Matrix, vector: Matrix): boolean {
  if (vector.columnCount === 1 && vector.rowCount === array.rowCount) return false;
  throwUnless(vector.rowCount === 1 && vector.columnCount === array.columnCount, ERRORS.value);
  return true;
}

function filterArray(array: Matrix, include: Matrix, ifEmpty: Value): Value {
  const isByColumn = isAlongColumns(array, include);
  chargeWork(include.values.length);
  const indexes: number[] = [];
  include.values.forEach((value, index) => {
    if (toBoolean(value)) indexes.push(index);
  });
  if (indexes.length === 0) return ifEmpty;
  return transformAlongAxis(array, isByColumn, (rows) => selectRows(rows, indexes));
}

function sortRows(array: Matrix, keys: SortKey[]): Matrix {
  throwUnless(
    keys.every(({ direction }) => Math.abs(direction) === 1),
    ERRORS.value,
  );
  chargeWork(array.rowCount * Math.log2(array.rowCount + 1) * keys.length * 3);
  const compareRows = (first: number, second: number): number => {
    for (const { values, direction } of keys) {
      const left = values[first] as Scalar;
      const right = values[second] as Scalar;
      const order = compareForSorting(left, right);
      // Blanks stay last in both directions.
      if (order !== 0) return left === null || right === null ? order : order * direction;
    }
    return first - second;
  };
  return selectRows(
    array,
    Array.from({ length: array.rowCount }, (_, index) => index).sort(compareRows),
  );
}

function sortArray(
  array: Matrix,
  positions: Matrix | undefined,
  directions: Matrix | undefined,
  isByColumn: boolean,
): Matrix {
  return transformAlongAxis(array, isByColumn, (rows) => {
    const keys = (positions?.values ?? [1]).map((position, index) => {
      const columnIndex = Math.trunc(toNumber(position)) - 1;
      throwUnless(columnIndex >= 0 && columnIndex < rows.columnCount, ERRORS.value);
      const direction = toNumber(directions?.values[index] ?? directions?.values[0] ?? 1);
      return { values: rows.slice(0, columnIndex, rows.rowCount, 1).values, direction };
    });
    return sortRows(rows, keys);
  });
}

function sortByArrays(array: Matrix, ...operands: (Matrix | undefined)[]): Matrix {
  const isByColumn = isAlongColumns(array, operands[0]!);
  const keys: SortKey[] = [];
  for (let index = 0; index < operands.length; index += 2) {
    const vector = operands[index]!;
    throwUnless(isAlongColumns(array, vector) === isByColumn, ERRORS.value);
    keys.push({ values: vector.values, direction: toNumber(operands[index + 1]?.values[0] ?? 1) });
  }
  return transformAlongAxis(array, isByColumn, (rows) => sortRows(rows, keys));
}

function listUniqueRows(array: Matrix, isExactlyOnce: boolean): Matrix {
  chargeWork(array.values.length * 5);
  const groups = new Map<Scalar, Scalar[][]>();
  for (const row of listRows(array)) {
    const key =
      row.length === 1 ? getEqualityKey(row[0] as Scalar) : JSON.stringify(row.map(getEqualityKey));
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  const kept = [...groups.values()].filter((group) => !isExactlyOnce || group.length === 1);
  throwUnless(kept.length > 0, ERRORS.calculation);
  return createMatrixFromRows(kept.map((group) => group[0]!));
}

const IS_BY_COLUMN = optional(firstElement(boolean('by_column')), false);

export const FILTERING_FUNCTIONS = [
  defineArrayFunction(
    'FILTER',
    'Lists the rows that meet a condition.',
    [matrix('array'), matrix('include'), optional(anyValue('if_empty'), ERRORS.calculation)],
    filterArray,
  ),
  defineArrayFunction(
    'SORT',
    'Lists rows in order.',
    [
      matrix('array'),
      optional(matrix('sort_column')),
      optional(matrix('sort_order')),
      IS_BY_COLUMN,
    ],
    sortArray,
  ),
  defineArrayFunction(
    'SORTBY',
    'Lists rows in the order of another range.',
    [matrix('array'), repeated(matrix('by_array')), repeated(optional(matrix('sort_order')))],
    sortByArrays,
  ),
  defineArrayFunction(
    'UNIQUE',
    'Lists rows without duplicates.',
    [matrix('array'), IS_BY_COLUMN, optional(firstElement(boolean('exactly_once')), false)],
    (array, isByColumn, isExactlyOnce) =>
      transformAlongAxis(array, isByColumn, (rows) => listUniqueRows(rows, isExactlyOnce)),
  ),
];
