import { chargeWork } from '../../limits';
import { normalizeNumber } from '../../values/coercion';
import { ERRORS, throwUnless } from '../../values/errors';
import { createMatrix, createMatrixFromRows, listRows, type Matrix } from '../../values/matrix';
import { defineArrayFunction, defineFunction } from '../definition';
import { firstElement, integer, matrix, positive, throwIfError } from '../parameters';

export function listNumericRows(input: Matrix): number[][] {
  chargeWork(input.values.length);
  for (const value of input.values)
    throwUnless(typeof throwIfError(value) === 'number', ERRORS.value);
  return listRows(input) as number[][];
}

/** Gauss-Jordan elimination with partial pivoting. A singular matrix has no inverse. */
function invertMatrix(array: Matrix): { determinant: number; inverse?: number[][] } {
  const size = array.rowCount;
  throwUnless(array.columnCount === size, ERRORS.value);
  chargeWork(2 * size ** 3);
  const rows = listNumericRows(array).map((row, rowIndex) => [
    ...row,
    ...row.map((_, index) => +(index === rowIndex)),
  ]);
  let determinant = 1;
  for (let step = 0; step < size; step++) {
    let pivotIndex = step;
    for (let index = step + 1; index < size; index++) {
      if (Math.abs(rows[index]![step]!) > Math.abs(rows[pivotIndex]![step]!)) pivotIndex = index;
    }
    const pivot = rows[pivotIndex]![step]!;
    if (pivot === 0) return { determinant: 0 };
    determinant *= pivotIndex === step ? pivot : -pivot;
    const pivotRow = rows[pivotIndex]!.map((value) => value / pivot);
    rows[pivotIndex] = rows[step]!;
    rows.forEach((row, rowIndex) => {
      rows[rowIndex] =
        rowIndex === step
          ? pivotRow
          : row.map((value, index) => value - row[step]! * pivotRow[index]!);
    });
  }
  return { determinant, inverse: rows.map((row) => row.slice(size)) };
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  throwUnless(left.columnCount === right.rowCount, ERRORS.value);
  chargeWork(left.values.length * right.columnCount);
  const leftRows = listNumericRows(left);
  const rightRows = listNumericRows(right);
  return createMatrix(left.rowCount, right.columnCount, (rowIndex, columnIndex) =>
    normalizeNumber(
      leftRows[rowIndex]!.reduce(
        (sum, value, index) => sum + value * rightRows[index]![columnIndex]!,
        0,
      ),
    ),
  );
}

export const MATRIX_FUNCTIONS = [
  defineArrayFunction(
    'MMULT',
    'Multiplies two matrices.',
    [matrix('array1'), matrix('array2')],
    multiplyMatrices,
  ),
  defineFunction(
    'MDETERM',
    'The determinant of a square matrix.',
    [matrix('array')],
    (input) => invertMatrix(input).determinant,
  ),
  defineArrayFunction('MINVERSE', 'The inverse of a square matrix.', [matrix('array')], (input) => {
    const { inverse } = invertMatrix(input);
    return inverse
      ? createMatrixFromRows(inverse.map((row) => row.map(normalizeNumber)))
      : ERRORS.number;
  }),
  defineArrayFunction(
    'MUNIT',
    'The identity matrix of a given size.',
    [firstElement(positive(integer('size'), ERRORS.value))],
    (size) => createMatrix(size, size, (rowIndex, columnIndex) => +(rowIndex === columnIndex)),
  ),
];
