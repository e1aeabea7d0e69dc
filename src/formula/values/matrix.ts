import { chargeArray } from '../limits';
import type { Scalar } from './types';

/** An immutable array value in row-major order. */
export class Matrix {
  constructor(
    readonly rowCount: number,
    readonly columnCount: number,
    readonly values: readonly Scalar[],
  ) {}

  getValue(rowIndex: number, columnIndex: number): Scalar {
    if (columnIndex >= this.columnCount) return null;
    return this.values[rowIndex * this.columnCount + columnIndex] ?? null;
  }

  slice(top: number, left: number, rowCount: number, columnCount: number): Matrix {
    return createMatrix(rowCount, columnCount, (rowIndex, columnIndex) =>
      this.getValue(top + rowIndex, left + columnIndex),
    );
  }

  getFirstColumn(): Matrix {
    return this.columnCount === 1 ? this : this.slice(0, 0, this.rowCount, 1);
  }

  toMatrix(): Matrix {
    return this;
  }

  toUsedMatrix(): Matrix {
    return this;
  }
}

export function createMatrix(
  rowCount: number,
  columnCount: number,
  getValue: (rowIndex: number, columnIndex: number) => Scalar,
): Matrix {
  chargeArray(rowCount, columnCount);
  const values = new Array<Scalar>(rowCount * columnCount);
  let index = 0;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      values[index++] = getValue(rowIndex, columnIndex);
    }
  }
  return new Matrix(rowCount, columnCount, values);
}

export function createColumnVector(values: readonly Scalar[]): Matrix {
  return new Matrix(values.length, 1, values);
}

export function createMatrixFromRows(rows: readonly (readonly Scalar[])[]): Matrix {
  return new Matrix(rows.length, rows[0]?.length ?? 0, rows.flat());
}

export function listRows({ rowCount, columnCount, values }: Matrix): Scalar[][] {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    values.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function transposeMatrix(matrix: Matrix): Matrix {
  return createMatrix(matrix.columnCount, matrix.rowCount, (rowIndex, columnIndex) =>
    matrix.getValue(columnIndex, rowIndex),
  );
}
