import { chargeArray, chargeWork, recoverError } from '../limits';
import { ERRORS } from './errors';
import { createMatrix, Matrix } from './matrix';
import type { Scalar } from './types';

/** A single row or column repeats. Any other array is #N/A past its edge. */
export function getBroadcastValue(
  operand: Scalar | Matrix,
  rowIndex: number,
  columnIndex: number,
): Scalar {
  if (!(operand instanceof Matrix)) return operand;
  const { rowCount, columnCount } = operand;
  const row = rowCount === 1 ? 0 : rowIndex;
  const column = columnCount === 1 ? 0 : columnIndex;
  if (row >= rowCount || column >= columnCount) return ERRORS.notAvailable;
  return operand.values[row * columnCount + column] ?? null;
}

/** Creates an array as large as the largest operand. A thrown error value becomes the element. */
export function broadcast(
  operands: readonly unknown[],
  getElement: (rowIndex: number, columnIndex: number) => Scalar,
): Matrix {
  const matrices = operands.filter((operand) => operand instanceof Matrix);
  const rowCount = Math.max(1, ...matrices.map((matrix) => matrix.rowCount));
  const columnCount = Math.max(1, ...matrices.map((matrix) => matrix.columnCount));
  chargeArray(rowCount, columnCount);
  chargeWork(rowCount * columnCount * operands.length);
  return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) => {
    try {
      return getElement(rowIndex, columnIndex);
    } catch (thrown) {
      return recoverError(thrown);
    }
  });
}
