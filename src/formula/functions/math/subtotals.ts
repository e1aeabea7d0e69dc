import { chargeWork } from '../../limits';
import { getBroadcastShape, mapShape } from '../../values/broadcast';
import { dereference, toGrid, toScalar } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import { Matrix } from '../../values/matrix';
import { Reference, ReferenceUnion } from '../../values/reference';
import type { Scalar, Value } from '../../values/types';
import { applyAggregate } from '../aggregates';
import { listGrids } from '../collections';
import { defineArrayFunction, defineFunction } from '../definition';
import { anyValue, bounded, eachReference, integer, repeated } from '../parameters';

/** In the order of AGGREGATE's function numbers. SUBTOTAL has the first eleven. */
const AGGREGATE_NAMES = [
  'AVERAGE',
  'COUNT',
  'COUNTA',
  'MAX',
  'MIN',
  'PRODUCT',
  'STDEV.S',
  'STDEV.P',
  'SUM',
  'VAR.S',
  'VAR.P',
  'MEDIAN',
  'MODE.SNGL',
  'LARGE',
  'SMALL',
  'PERCENTILE.INC',
  'QUARTILE.INC',
  'PERCENTILE.EXC',
  'QUARTILE.EXC',
];
const FIRST_RANKED_FUNCTION_NUMBER = 14;

/** Returns the values of `range`, with a blank for each cell that holds a subtotal. */
function omitSubtotals(
  { sheet, top, left }: Reference,
  { rowCount, columnCount, values }: Matrix,
): readonly Scalar[] {
  let kept: Scalar[] | undefined;
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    // Reading `values` has created the column.
    const { formulas } = sheet.columns[left + columnIndex]!;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      if (!formulas[top + rowIndex]?.program.hasSubtotal) continue;
      kept ??= values.slice();
      kept[rowIndex * columnCount + columnIndex] = null;
    }
  }
  return kept ?? values;
}

function listValues(ranges: readonly Value[], skipsSubtotals: boolean): readonly Scalar[] {
  let values: readonly Scalar[] = [];
  for (const range of ranges) {
    for (const grid of listGrids(range)) {
      const array = grid.toUsedMatrix();
      chargeWork(array.values.length + (values.length >> 4));
      const isFiltered = skipsSubtotals && grid instanceof Reference;
      const added = isFiltered ? omitSubtotals(grid, array) : array.values;
      values = values.length === 0 ? added : values.concat(added);
    }
  }
  return values;
}

function calculateSubtotal(functionNumber: number, ...ranges: Value[]): Value {
  // Sheaf has no hidden rows, so 101–111 are the same as 1–11.
  const index = (functionNumber > 100 ? functionNumber - 100 : functionNumber) - 1;
  throwUnless(index >= 0 && index < 11, ERRORS.value);
  return applyAggregate(AGGREGATE_NAMES[index]!, listValues(ranges, true));
}

function calculateAggregate(functionNumber: number, options: number, ...operands: Value[]): Value {
  const isRanked = functionNumber >= FIRST_RANKED_FUNCTION_NUMBER;
  const isReference = (value: Value): boolean =>
    value instanceof Reference || value instanceof ReferenceUnion;
  throwUnless(isRanked ? operands.length === 2 : operands.every(isReference), ERRORS.value);
  const skipsErrors = options % 4 >= 2;
  const values = listValues(
    isRanked ? [toGrid(operands[0] ?? null)] : operands,
    options < 4,
  ).filter((value) => !(skipsErrors && value instanceof ErrorValue));
  const name = AGGREGATE_NAMES[functionNumber - 1]!;
  if (!isRanked) return applyAggregate(name, values);
  const ranks = dereference(operands[1] ?? null);
  if (!(ranks instanceof Matrix)) return applyAggregate(name, values, ranks);
  return mapShape(getBroadcastShape([ranks]), (index) =>
    toScalar(applyAggregate(name, values, ranks.values[index])),
  );
}

export const SUBTOTAL_FUNCTIONS = [
  defineFunction(
    'SUBTOTAL',
    'A sum, average or count that leaves out other subtotals.',
    [integer('function_number'), repeated(eachReference(anyValue('range')))],
    calculateSubtotal,
  ),
  defineArrayFunction(
    'AGGREGATE',
    'A sum, average or other summary that can skip errors.',
    [
      bounded(integer('function_number'), 1, AGGREGATE_NAMES.length, ERRORS.value),
      bounded(integer('options'), 0, 7, ERRORS.value),
      repeated(anyValue('range')),
    ],
    calculateAggregate,
  ),
];
