import { getBroadcastValue } from './broadcast';
import { Matrix } from './matrix';
import type { Reference } from './reference';
import type { Value } from './types';

/**
 * The result of OFFSET or INDIRECT for an array argument. SUMIF and its relatives run once for each
 * reference, and every other function sees the top-left value of each.
 */
export class ReferenceMatrix extends Matrix {
  /** `references` is parallel to `values`, and undefined where the element is an error. */
  constructor(
    { rowCount, columnCount, values }: Matrix,
    readonly references: readonly (Reference | undefined)[],
  ) {
    super(rowCount, columnCount, values);
  }

  /** Like `getBroadcastValue`, but returns the element's reference if it has one. */
  getBroadcastReference(rowIndex: number, columnIndex: number): Value {
    const row = this.rowCount === 1 ? 0 : rowIndex;
    const column = this.columnCount === 1 ? 0 : columnIndex;
    const reference =
      column < this.columnCount ? this.references[row * this.columnCount + column] : undefined;
    return reference ?? getBroadcastValue(this, rowIndex, columnIndex);
  }
}
