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

type IndexedMatches = { condition: Condition; indexes: ArrayLike<number> };
type SortedMatches = { indexes: Int32Array; start: number; end: number };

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

/** The part of the range's sorted index, from `start` to before `end`, that meets an order criterion. */
function findSortedMatches({ range, criterion }: Condition): SortedMatches | undefined {
  const { matches, isBeforeMatches } = criterion;
  const sortedIndex = isBeforeMatches && findSortedIndex(range);
  if (!sortedIndex) return undefined;
  const { values, indexes } = sortedIndex;
  const start = findPartitionPoint(0, values.length, (index) =>
    isBeforeMatches(values[index] as Scalar),
  );
  const end = findPartitionPoint(start, values.length, (index) => matches(values[index] as Scalar));
  return { indexes, start, end };
}

/** Returns the equality condition with the fewest matches among those that have an index. */
function findEqualityMatches(conditions: readonly Condition[]): IndexedMatches | undefined {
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

/** Answers `condition` by bisection, which is charged like the scan that it replaces. */
function findOrderMatches(condition: Condition | undefined): IndexedMatches | undefined {
  const sorted = condition && findSortedMatches(condition);
  if (!sorted) return undefined;
  chargeWork(sorted.indexes.length);
  // Row order keeps the rounding of a sum, and its first error, the same as after a scan.
  return { condition, indexes: sorted.indexes.slice(sorted.start, sorted.end).sort() };
}

/** Filters `indexes`, or every index of `values` if it is undefined. */
export function filterIndexes(
  indexes: ArrayLike<number> | undefined,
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

type Matches = {
  /** The row-major indexes, within the used area, that meet every condition. */
  indexes: ArrayLike<number>;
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
  const indexable = conditions.filter((_, index) => matrices[index]!.columnCount === columnCount);
  const indexed = findEqualityMatches(indexable) ?? findOrderMatches(indexable[0]);
  let indexes = indexed?.indexes;
  conditions.forEach((condition, index) => {
    if (condition === indexed?.condition) return;
    const values = padValues(matrices[index]!, rowCount, columnCount);
    indexes = filterIndexes(indexes, values, condition.criterion);
  });
  return { indexes: indexes ?? [], targetValues: padValues(targetMatrix, rowCount, columnCount) };
}

/** Counts by bisection, so that a column of COUNTIF(A:A,">"&A1) is not quadratic. */
export function countSortedMatches(condition: Condition): number | undefined {
  const sorted = findSortedMatches(condition);
  if (!sorted) return undefined;
  chargeBisection(sorted.indexes.length);
  return sorted.end - sorted.start;
}
