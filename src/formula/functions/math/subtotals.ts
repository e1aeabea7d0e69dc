import { chargeWork } from '../../limits';
import { broadcast } from '../../values/broadcast';
import { dereference, toGrid, toScalar } from '../../values/coercion';
import { ERRORS, ErrorValue, throwUnless } from '../../values/errors';
import { createColumnVector, Matrix } from '../../values/matrix';
import { Reference, ReferenceUnion } from '../../values/reference';
import type { Grid, Scalar, Value } from '../../values/types';
import { getColumn } from '../../workbook/model';
import { listGrids } from '../collections';
import { callFunction, defineArrayFunction, defineFunction } from '../definition';
import { anyValue, bounded, eachReference, integer, repeated } from '../parameters';
import { AVERAGE_FUNCTIONS } from '../statistics/averages';
import { DISPERSION_FUNCTIONS } from '../statistics/dispersion';
import { RANK_FUNCTIONS } from '../statistics/ranks';
import { SUM_FUNCTIONS } from './sums';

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
const AGGREGATES = [
  ...SUM_FUNCTIONS,
  ...AVERAGE_FUNCTIONS,
  ...DISPERSION_FUNCTIONS,
  ...RANK_FUNCTIONS,
];
const FIRST_RANKED_FUNCTION_NUMBER = 14;

/** Applies a function such as SUM or VAR.S to `values` as if they were a range. */
export function applyAggregate(name: string, values: readonly Scalar[], ...rest: Scalar[]): Value {
  const definition = AGGREGATES.find((candidate) => candidate.name === name)!;
  return callFunction(definition, [createColumnVector(values), ...rest]);
}

function listValues(grid: Grid, skipsSubtotals: boolean): readonly Scalar[] {
  const { values, columnCount } = grid.toUsedMatrix();
  chargeWork(values.length);
  if (!skipsSubtotals || !(grid instanceof Reference)) return values;
  return values.filter((_, index) => {
    const column = getColumn(grid.sheet, grid.left + (index % columnCount));
    return !column.formulas[grid.top + Math.floor(index / columnCount)]?.program.hasSubtotal;
  });
}

function calculateSubtotal(functionNumber: number, ...ranges: Value[]): Value {
  // Sheaf has no hidden rows, so 101–111 are the same as 1–11.
  const index = (functionNumber > 100 ? functionNumber - 100 : functionNumber) - 1;
  throwUnless(index >= 0 && index < 11, ERRORS.value);
  const values = ranges.flatMap(listGrids).flatMap((grid) => listValues(grid, true));
  return applyAggregate(AGGREGATE_NAMES[index]!, values);
}

function calculateAggregate(functionNumber: number, options: number, ...operands: Value[]): Value {
  const isRanked = functionNumber >= FIRST_RANKED_FUNCTION_NUMBER;
  const isReference = (value: Value): boolean =>
    value instanceof Reference || value instanceof ReferenceUnion;
  throwUnless(isRanked ? operands.length === 2 : operands.every(isReference), ERRORS.value);
  const skipsErrors = options % 4 >= 2;
  const values = (isRanked ? [toGrid(operands[0] ?? null)] : operands.flatMap(listGrids))
    .flatMap((grid) => listValues(grid, options < 4))
    .filter((value) => !(skipsErrors && value instanceof ErrorValue));
  const name = AGGREGATE_NAMES[functionNumber - 1]!;
  if (!isRanked) return applyAggregate(name, values);
  const ranks = dereference(operands[1] ?? null);
  if (!(ranks instanceof Matrix)) return applyAggregate(name, values, ranks);
  return broadcast([ranks], (rowIndex, columnIndex) =>
    toScalar(applyAggregate(name, values, ranks.getValue(rowIndex, columnIndex))),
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
