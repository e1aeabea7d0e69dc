import { chargeArray, LAST_COLUMN_INDEX, LAST_ROW_INDEX } from '../limits';
import type { Area } from '../types';
import { getColumn, readCell, type Sheet } from '../workbook/model';
import { Matrix } from './matrix';
import type { Summary } from './summary';
import type { Grid, Scalar } from './types';

/** A range that few formulas read is not cached, which saves memory. */
const MIN_READ_COUNT_TO_CACHE = 3;

/** An area of a sheet. Reading it calculates its dirty cells. */
export class Reference implements Area {
  readonly rowCount: number;
  readonly columnCount: number;
  /** True for a range like A$1:A7, whose copies down a column are prefixes of one another. */
  isExpanding = false;
  /** True if formulas share this object through a RangeNode, so that it outlives one evaluation. */
  isShared = false;
  /** The summary of the leading columns, which lets a time slice end between two columns. */
  summaryProgress: { summary: Summary; columnCount: number } | undefined = undefined;
  private cache: Map<string, unknown> | undefined = undefined;
  private firstColumn: Reference | undefined = undefined;
  private readCount = 0;
  /** The number of leading columns that are known to be calculated. */
  private calculatedColumnCount = 0;

  constructor(
    readonly sheet: Sheet,
    readonly top: number,
    readonly left: number,
    readonly bottom: number,
    readonly right: number,
  ) {
    this.rowCount = bottom - top + 1;
    this.columnCount = right - left + 1;
  }

  getValue(rowIndex: number, columnIndex: number): Scalar {
    return readCell(getColumn(this.sheet, this.left + columnIndex), this.top + rowIndex);
  }

  slice(top: number, left: number, rowCount: number, columnCount: number): Reference {
    const rowIndex = this.top + top;
    const columnIndex = this.left + left;
    const bottom = rowIndex + rowCount - 1;
    return new Reference(this.sheet, rowIndex, columnIndex, bottom, columnIndex + columnCount - 1);
  }

  /** As an array, a whole column ends at the workbook's array extent. */
  getArrayRowCount(): number {
    if (this.bottom < LAST_ROW_INDEX) return this.rowCount;
    return Math.max(1, this.sheet.workbook.arrayRowCount - this.top);
  }

  getArrayColumnCount(): number {
    if (this.right < LAST_COLUMN_INDEX) return this.columnCount;
    return Math.max(1, this.sheet.workbook.arrayColumnCount - this.left);
  }

  toMatrix(): Matrix {
    return this.memoize('matrix', () =>
      this.readMatrix(this.getArrayRowCount(), this.getArrayColumnCount()),
    );
  }

  /**
   * Omits the blank rows and columns past the sheet's used area, except for the first of each,
   * because reading that one reveals any array that spills out of the used area.
   */
  toUsedMatrix(): Matrix {
    return this.memoize('usedMatrix', () =>
      this.readMatrix(this.getUsedRowCount(), this.getUsedColumnCount()),
    );
  }

  /** Returns whether the range has been read often enough since it changed to justify an index. */
  isFrequentlyRead(): boolean {
    // Caching every prefix of a column would take quadratic memory.
    return !this.isExpanding && ++this.readCount >= MIN_READ_COUNT_TO_CACHE;
  }

  /** Keeps the result of `compute` until a cell of the range changes. */
  memoize<Result>(key: string, compute: () => Result): Result {
    const cached = this.cache?.get(key) as Result | undefined;
    if (cached !== undefined) return cached;
    const result = compute();
    if (this.isFrequentlyRead()) (this.cache ??= new Map()).set(key, result);
    return result;
  }

  /** The slice keeps its lookup index while only the other columns change. */
  getFirstColumn(): Reference {
    if (this.columnCount === 1) return this;
    return (this.firstColumn ??= this.slice(0, 0, this.rowCount, 1));
  }

  clearCache(changedColumnIndex: number): void {
    if (changedColumnIndex === this.left) this.firstColumn = undefined;
    this.cache = undefined;
    this.summaryProgress = undefined;
    this.readCount = 0;
    this.calculatedColumnCount = 0;
  }

  getUsedRowCount(): number {
    const count = this.sheet.usedRowCount + 1 - this.top;
    return count >= this.rowCount ? this.rowCount : Math.max(1, count);
  }

  getUsedColumnCount(): number {
    const count = this.sheet.usedColumnCount + 1 - this.left;
    return count >= this.columnCount ? this.columnCount : Math.max(1, count);
  }

  private readMatrix(rowCount: number, columnCount: number): Matrix {
    chargeArray(rowCount, columnCount);
    if (columnCount > 1 && rowCount > 1) this.calculateCells(rowCount, columnCount);
    const values = new Array<Scalar>(rowCount * columnCount);
    const { sheet, top, left } = this;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const column = sheet.columns[left + columnIndex] ?? getColumn(sheet, left + columnIndex);
      const columnValues = column.values;
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        values[rowIndex * columnCount + columnIndex] =
          columnValues[top + rowIndex] ?? readCell(column, top + rowIndex);
      }
    }
    return new Matrix(rowCount, columnCount, values);
  }

  /** Records its progress, so that a suspended formula does not rescan a large range. */
  private calculateCells(rowCount: number, columnCount: number): void {
    for (; this.calculatedColumnCount < columnCount; this.calculatedColumnCount++) {
      const column = getColumn(this.sheet, this.left + this.calculatedColumnCount);
      for (let rowIndex = this.top; rowIndex < this.top + rowCount; rowIndex++) {
        if (column.values[rowIndex] === undefined) readCell(column, rowIndex);
      }
    }
  }
}

/** Several areas, as in (A1:A3,C1:C3) or Sheet1:Sheet3!A1. */
export class ReferenceUnion {
  constructor(readonly references: readonly Reference[]) {}
}

export function isGrid(value: unknown): value is Grid {
  return value instanceof Reference || value instanceof Matrix;
}

/** Caches on a reference. An array is a temporary value, so it has no cache. */
export function memoize<Result>(grid: Grid, key: string, compute: () => Result): Result {
  return grid instanceof Reference ? grid.memoize(key, compute) : compute();
}
