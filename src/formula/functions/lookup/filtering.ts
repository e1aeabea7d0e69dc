import { chargeSort, chargeWork } from '../../limits';
import { toBoolean, toNumber } from '../../values/coercion';
import { compareInDirection, getEqualityKey } from '../../values/comparison';
import { ERRORS, throwUnless } from '../../values/errors';
import {
  listColumnValues,
  listIndexes,
  listRows,
  selectRows,
  transformAlongAxis,
  type Matrix,
} from '../../values/matrix';
import type { Scalar, Value } from '../../values/types';
import { defineArrayFunction } from '../definition';
import { anyValue, boolean, firstElement, matrix, optional, repeated } from '../parameters';
import { buildValueIndex } from '../valueIndex';

type SortKey = { values: readonly Scalar[]; direction: number };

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
  for (let index = 0; index < include.values.length; index++) {
    const value = include.values[index] as Scalar;
    if (value !== false && toBoolean(value)) indexes.push(index);
  }
  if (indexes.length === 0) return ifEmpty;
  return transformAlongAxis(array, isByColumn, (rows) => selectRows(rows, indexes));
}

function sortRows(array: Matrix, keys: SortKey[]): Matrix {
  throwUnless(
    keys.every(({ direction }) => Math.abs(direction) === 1),
    ERRORS.value,
  );
  chargeSort(array.rowCount, keys.length);
  const compareRows = (first: number, second: number): number => {
    for (let index = 0; index < keys.length; index++) {
      const { values, direction } = keys[index]!;
      const order = compareInDirection(
        values[first] as Scalar,
        values[second] as Scalar,
        direction,
      );
      if (order !== 0) return order;
    }
    return first - second;
  };
  return selectRows(array, listIndexes(array.rowCount).sort(compareRows));
}

function sortArray(
  array: Matrix,
  positions: Matrix | undefined,
  directions: Matrix | undefined,
  isByColumn: boolean,
): Matrix {
  chargeWork((positions?.values.length ?? 1) * 3);
  return transformAlongAxis(array, isByColumn, (rows) => {
    const keys = (positions?.values ?? [1]).map((position, index) => {
      const columnIndex = Math.trunc(toNumber(position)) - 1;
      throwUnless(columnIndex >= 0 && columnIndex < rows.columnCount, ERRORS.value);
      const direction = toNumber(directions?.values[index] ?? directions?.values[0] ?? 1);
      return { values: listColumnValues(rows, columnIndex), direction };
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
  chargeWork(array.values.length * 3);
  const keys =
    array.columnCount === 1
      ? array.values
      : listRows(array).map((row) => JSON.stringify(row.map(getEqualityKey)));
  const rowIndexes: number[] = [];
  buildValueIndex(keys, getEqualityKey).forEach((group) => {
    if (!isExactlyOnce || group.length === 1) rowIndexes.push(group[0]!);
  });
  return selectRows(array, rowIndexes);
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
