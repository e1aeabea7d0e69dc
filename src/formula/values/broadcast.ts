import { chargeArray, chargeWork, recoverError } from '../limits';
import { ERRORS, type ErrorValue } from './errors';
import { Matrix } from './matrix';
import type { Scalar } from './types';

export type Shape = { rowCount: number; columnCount: number };

/** Returns the shape of the largest array in `operands`, and charges for a result of that shape. */
export function getBroadcastShape(operands: readonly unknown[]): Shape {
  let rowCount = 1;
  let columnCount = 1;
  for (const operand of operands) {
    if (!(operand instanceof Matrix)) continue;
    rowCount = Math.max(rowCount, operand.rowCount);
    columnCount = Math.max(columnCount, operand.columnCount);
  }
  chargeArray(rowCount, columnCount);
  chargeWork(rowCount * columnCount * (operands.length + 1));
  return { rowCount, columnCount };
}

/** A single row or column repeats. Any other array is #N/A past its edge. */
export function broadcastElements<Element>(
  elements: readonly Element[],
  source: Shape,
  { rowCount, columnCount }: Shape,
): readonly (Element | ErrorValue)[] {
  if (source.rowCount === rowCount && source.columnCount === columnCount) return elements;
  const result = new Array<Element | ErrorValue>(rowCount * columnCount).fill(ERRORS.notAvailable);
  const filledRowCount = source.rowCount === 1 ? rowCount : source.rowCount;
  for (let rowIndex = 0; rowIndex < filledRowCount; rowIndex++) {
    const sourceStart = source.rowCount === 1 ? 0 : rowIndex * source.columnCount;
    const start = rowIndex * columnCount;
    if (source.columnCount === 1) {
      result.fill(elements[sourceStart]!, start, start + columnCount);
      continue;
    }
    for (let index = 0; index < source.columnCount; index++) {
      result[start + index] = elements[sourceStart + index]!;
    }
  }
  return result;
}

/** Returns the values of `operand`, in row-major order, as an array of the given shape. */
export function broadcastOperand(operand: Scalar | Matrix, shape: Shape): readonly Scalar[] {
  if (operand instanceof Matrix) return broadcastElements(operand.values, operand, shape);
  return new Array<Scalar>(shape.rowCount * shape.columnCount).fill(operand);
}

/** `getElement` receives the row-major index. An error value that it throws becomes the element. */
export function mapShape(
  { rowCount, columnCount }: Shape,
  getElement: (index: number) => Scalar,
): Matrix {
  const values = new Array<Scalar>(rowCount * columnCount);
  for (let index = 0; index < values.length; index++) {
    try {
      values[index] = getElement(index);
    } catch (thrown) {
      values[index] = recoverError(thrown);
    }
  }
  return new Matrix(rowCount, columnCount, values);
}
