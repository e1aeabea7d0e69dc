import { chargeBisection, chargeWork } from '../limits';
import { findPartitionPoint } from '../values/bisection';
import { parseNumericText } from '../values/coercion';
import { foldCase } from '../values/comparison';
import { ERRORS, throwUnless } from '../values/errors';
import type { Matrix } from '../values/matrix';
import type { Grid, Scalar } from '../values/types';
import { parseCriterion, type Criterion } from './criteria';
import { findSortedIndex, findValueIndex } from './valueIndex';

export type Condition = { range: Grid; criterion: Criterion };

/** An equality criterion treats the text "5" as the number 5. */
function getCriterionKey(value: Scalar): Scalar {
  return typeof value === 'string' ? (parseNumericText(value) ?? foldCase(value)) : value;
}

/** Pairs up the arguments range, criterion, range, criterion… */
export function parseConditions(values: readonly (Grid | Scalar)[], shape?: Grid): Condition[] {
  throwUnless(values.length % 2 === 0, ERRORS.value);
  const { rowCount, columnCount } = shape ?? (values[0] as Grid);
  const conditions: Condition[] = [];
  for (let index = 0; index < values.length; index += 2) {
    const range = values[index] as Grid;
    throwUnless(range.rowCount === rowCount && range.columnCount === columnCount, ERRORS.value);
    conditions.push({ range, criterion: parseCriterion(values[index + 1] as Scalar) });
  }
  return conditions;
}

/** Pads `matrix` with blanks, since ranges on different sheets have different used areas. */
function padValues(matrix: Matrix, rowCount: number, columnCount: number): readonly Scalar[] {
  if (matrix.rowCount === rowCount && matrix.columnCount === columnCount) return matrix.values;
  return matrix.slice(0, 0, rowCount, columnCount).values;
}

/** Returns the condition with the fewest matches among those that an index can answer. */
function findIndexedMatches(
  conditions: readonly Condition[],
): { condition: Condition; indexes: readonly number[] } | undefined {
  let best;
  for (const condition of conditions) {
    const { key } = condition.criterion;
    if (key === undefined) continue;
    const valueIndex = findValueIndex(condition.range, 'criterionIndex', getCriterionKey);
    const indexes = valueIndex && (valueIndex.get(key) ?? []);
    if (indexes && (!best || indexes.length < best.indexes.length)) best = { condition, indexes };
  }
  return best;
}

/** Filters `indexes`, or every index of `values` if it is undefined. */
export function filterIndexes(
  indexes: readonly number[] | undefined,
  values: readonly Scalar[],
  { matches }: Criterion,
): number[] {
  const count = (indexes ?? values).length;
  chargeWork(count);
  const matchingIndexes: number[] = [];
  for (let position = 0; position < count; position++) {
    const index = indexes ? indexes[position]! : position;
    if (matches(values[index] as Scalar)) matchingIndexes.push(index);
  }
  return matchingIndexes;
}

export type Matches = {
  /** The row-major indexes, within the used area, that meet every condition. */
  indexes: readonly number[];
  /** The used area of `target`, which `indexes` refer to. */
  targetValues: readonly Scalar[];
};

export function findMatches(conditions: readonly Condition[], target: Grid): Matches {
  const matrices = conditions.map(({ range }) => range.toUsedMatrix());
  const targetMatrix = target === conditions[0]?.range ? matrices[0]! : target.toUsedMatrix();
  let { rowCount, columnCount } = targetMatrix;
  for (const matrix of matrices) {
    rowCount = Math.max(rowCount, matrix.rowCount);
    columnCount = Math.max(columnCount, matrix.columnCount);
  }
  const indexed = findIndexedMatches(
    conditions.filter((_, index) => matrices[index]!.columnCount === columnCount),
  );
  let indexes = indexed?.indexes;
  conditions.forEach((condition, index) => {
    if (condition === indexed?.condition) return;
    const values = padValues(matrices[index]!, rowCount, columnCount);
    indexes = filterIndexes(indexes, values, condition.criterion);
  });
  return { indexes: indexes ?? [], targetValues: padValues(targetMatrix, rowCount, columnCount) };
}

/** Counts by bisection, so that a column of COUNTIF(A:A,">"&A1) is not quadratic. */
export function countSortedMatches({ range, criterion }: Condition): number | undefined {
  const { matches, isBeforeMatches } = criterion;
  const values = isBeforeMatches && findSortedIndex(range)?.values;
  if (!values) return undefined;
  chargeBisection(values.length);
  const start = findPartitionPoint(0, values.length, (index) =>
    isBeforeMatches(values[index] as Scalar),
  );
  return (
    findPartitionPoint(start, values.length, (index) => matches(values[index] as Scalar)) - start
  );
}
