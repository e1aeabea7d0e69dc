import { chargeArray, chargeWork } from '../limits';
import { ERRORS, throwUnless } from './errors';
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
    if (columnCount === this.columnCount && left === 0 && top + rowCount <= this.rowCount) {
      chargeWork(rowCount * columnCount);
      const values = this.values.slice(top * columnCount, (top + rowCount) * columnCount);
      return new Matrix(rowCount, columnCount, values);
    }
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
  const values: Scalar[] = [];
  for (const row of rows) {
    for (let index = 0; index < row.length; index++) values.push(row[index] as Scalar);
  }
  return new Matrix(rows.length, rows[0]?.length ?? 0, values);
}

export function listRows({ rowCount, columnCount, values }: Matrix): Scalar[][] {
  const rows = new Array<Scalar[]>(rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    rows[rowIndex] = values.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
  }
  return rows;
}

export function listColumnValues(
  { rowCount, columnCount, values }: Matrix,
  columnIndex: number,
): readonly Scalar[] {
  if (columnCount === 1) return values;
  chargeWork(rowCount);
  const columnValues = new Array<Scalar>(rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    columnValues[rowIndex] = values[rowIndex * columnCount + columnIndex] as Scalar;
  }
  return columnValues;
}

export function listIndexes(count: number): number[] {
  const indexes = new Array<number>(count);
  for (let index = 0; index < count; index++) indexes[index] = index;
  return indexes;
}

export function transposeMatrix({ rowCount, columnCount, values }: Matrix): Matrix {
  if (rowCount === 1 || columnCount === 1) return new Matrix(columnCount, rowCount, values);
  return createMatrix(
    columnCount,
    rowCount,
    (rowIndex, columnIndex) => values[columnIndex * columnCount + rowIndex] as Scalar,
  );
}

export function selectRows({ columnCount, values }: Matrix, rowIndexes: readonly number[]): Matrix {
  throwUnless(rowIndexes.length > 0, ERRORS.calculation);
  return createMatrix(
    rowIndexes.length,
    columnCount,
    (index, columnIndex) => values[rowIndexes[index]! * columnCount + columnIndex] as Scalar,
  );
}

/** Runs `transform`, which works on rows, on the columns instead if `isByColumn`. */
export function transformAlongAxis(
  array: Matrix,
  isByColumn: boolean,
  transform: (rows: Matrix) => Matrix,
): Matrix {
  return isByColumn ? transposeMatrix(transform(transposeMatrix(array))) : transform(array);
}
