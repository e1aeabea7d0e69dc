import { Matrix } from './matrix';
import type { Value } from './types';

/**
 * The result of OFFSET or INDIRECT for an array argument. SUMIF and its relatives run once for each
 * reference, and every other function receives the top-left value of each.
 */
export class ReferenceMatrix extends Matrix {
  /** `elements` is parallel to `values`, and holds an error where there is no reference. */
  constructor(
    { rowCount, columnCount, values }: Matrix,
    readonly elements: readonly Value[],
  ) {
    super(rowCount, columnCount, values);
  }
}
