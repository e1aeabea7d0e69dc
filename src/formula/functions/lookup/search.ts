import { chargeBisection, chargeWork } from '../../limits';
import { findPartitionPoint } from '../../values/bisection';
import {
  compareForSorting,
  compareScalars,
  createComparer,
  getEqualityKey,
} from '../../values/comparison';
import { ErrorValue } from '../../values/errors';
import { memoize } from '../../values/reference';
import type { Grid, Scalar } from '../../values/types';
import { findSortedIndex, findValueIndex, type SortedIndex } from '../valueIndex';
import { createWildcardMatcher, hasWildcards } from '../wildcards';

// Each search takes a single row or column, and returns a zero-based index or -1.

/** Keeps the slice, and with it the slice's index, for as long as `table` is unchanged. */
export function getFirstRow(table: Grid): Grid {
  if (table.rowCount === 1) return table;
  return memoize(table, 'firstRow', () => table.slice(0, 0, 1, table.columnCount));
}

export function findFirst(
  vector: Grid,
  matches: (value: Scalar) => boolean,
  isReversed: boolean,
): number {
  const { values } = vector.toUsedMatrix();
  chargeWork(values.length);
  for (let step = 0; step < values.length; step++) {
    const index = isReversed ? values.length - 1 - step : step;
    if (matches(values[index] as Scalar)) return index;
  }
  return -1;
}

export function findExact(vector: Grid, target: Scalar, isReversed = false): number {
  const key = getEqualityKey(target);
  const valueIndex = findValueIndex(vector, 'lookupIndex', getEqualityKey);
  if (!valueIndex) return findFirst(vector, (value) => getEqualityKey(value) === key, isReversed);
  const indexes = valueIndex.get(key);
  return indexes ? indexes[isReversed ? indexes.length - 1 : 0]! : -1;
}

export function findWithWildcards(vector: Grid, target: Scalar, isReversed = false): number {
  if (typeof target !== 'string' || !hasWildcards(target))
    return findExact(vector, target, isReversed);
  const matches = createWildcardMatcher(target);
  return findFirst(vector, (value) => typeof value === 'string' && matches(value), isReversed);
}

/**
 * The binary search of VLOOKUP, MATCH and LOOKUP: the last value that is not past `target` in the
 * sort order given by `direction`. It skips values of other types.
 */
export function findInSorted(vector: Grid, target: Scalar, direction: 1 | -1): number {
  const { values } = vector.toUsedMatrix();
  const isComparable = (index: number): boolean => typeof values[index] === typeof target;
  let low = 0;
  let high = values.length - 1;
  let foundIndex = -1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    let index = middle;
    while (index <= high && !isComparable(index)) index++;
    chargeWork(index - middle + 1);
    const order = index > high ? 1 : direction * compareScalars(values[index] as Scalar, target);
    if (order === 0) {
      // Excel stops at a match, and takes the last of the equal values next to it.
      while (
        direction > 0 &&
        isComparable(index + 1) &&
        compareScalars(values[index + 1] as Scalar, target) === 0
      ) {
        chargeWork(1);
        index++;
      }
      return index;
    }
    if (order > 0) high = middle - 1;
    else [foundIndex, low] = [index, index + 1];
  }
  return foundIndex;
}

function findNearestInSorted(
  { values, indexes }: SortedIndex,
  target: Scalar,
  side: number,
  isReversed: boolean,
): number {
  chargeBisection(values.length);
  const findBound = (value: Scalar, isUpper: boolean): number =>
    findPartitionPoint(0, values.length, (position) => {
      const order = compareForSorting(values[position] as Scalar, value);
      return order < 0 || (isUpper && order === 0);
    });
  let position = side > 0 ? findBound(target, false) : findBound(target, true) - 1;
  while (values[position] instanceof ErrorValue) {
    position =
      side > 0
        ? findBound(values[position] as Scalar, true)
        : findBound(values[position] as Scalar, false) - 1;
  }
  const nearest = values[position];
  if (nearest === undefined) return -1;
  return indexes[isReversed ? findBound(nearest, true) - 1 : findBound(nearest, false)]!;
}

/** In unsorted values, finds `target` or else the closest value below (-1) or above (1) it. */
export function findNearest(
  vector: Grid,
  target: Scalar,
  side: number,
  isReversed: boolean,
): number {
  const sortedIndex = findSortedIndex(vector);
  if (sortedIndex) return findNearestInSorted(sortedIndex, target, side, isReversed);
  const { values } = vector.toUsedMatrix();
  chargeWork(2 * values.length);
  const compareToTarget = createComparer(target);
  let compareToBest: typeof compareToTarget | undefined;
  let bestIndex = -1;
  for (let step = 0; step < values.length; step++) {
    const index = isReversed ? values.length - 1 - step : step;
    const value = values[index] as Scalar;
    const order = side * compareToTarget(value);
    if (order === 0) return index;
    if (order < 0 || value instanceof ErrorValue) continue;
    if (compareToBest && side * compareToBest(value) >= 0) continue;
    compareToBest = createComparer(value);
    bestIndex = index;
  }
  return bestIndex;
}

/** The binary search of XLOOKUP. `side` is as in `findNearest`, or 0 for an exact match only. */
export function findByBisection(
  vector: Grid,
  target: Scalar,
  side: number,
  direction: number,
): number {
  const { values } = vector.toUsedMatrix();
  // Searches the values as if they were ascending.
  const toIndex = (position: number): number =>
    direction > 0 ? position : values.length - 1 - position;
  const compareAt = (position: number): number =>
    compareForSorting(values[toIndex(position)] as Scalar, target);
  const low = findPartitionPoint(0, values.length, (position) => compareAt(position) < 0);
  if (low < values.length && compareAt(low) === 0) return toIndex(low);
  const position = side < 0 ? low - 1 : low;
  return side !== 0 && position >= 0 && position < values.length ? toIndex(position) : -1;
}
