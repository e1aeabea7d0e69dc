import { chargeWork } from '../limits';
import { compareForSorting } from '../values/comparison';
import { listIndexes } from '../values/matrix';
import { Reference } from '../values/reference';
import type { Grid, Scalar } from '../values/types';

/** The ascending row-major indexes of the values that have each key. */
type ValueIndex = Map<Scalar, number[]>;

export function buildValueIndex(
  values: readonly Scalar[],
  getKey: (value: Scalar) => Scalar,
): ValueIndex {
  chargeWork(values.length);
  const valueIndex: ValueIndex = new Map();
  for (let index = 0; index < values.length; index++) {
    const key = getKey(values[index] ?? null);
    const indexes = valueIndex.get(key);
    if (indexes) indexes.push(index);
    else valueIndex.set(key, [index]);
  }
  return valueIndex;
}

/** Returns undefined until `grid` is searched often enough for an index to be faster than a scan. */
export function findValueIndex(
  grid: Grid,
  cacheKey: string,
  getKey: (value: Scalar) => Scalar,
): ValueIndex | undefined {
  if (!(grid instanceof Reference) || !grid.isFrequentlyRead()) return undefined;
  return grid.memoize(cacheKey, () => buildValueIndex(grid.toUsedMatrix().values, getKey));
}

/** Below this length, a scan is as fast as a bisection. */
const MIN_LENGTH_TO_SORT = 32;

/** Above this length, sorting would overrun a time slice by too much. */
const MAX_LENGTH_TO_SORT = 20_000;

/** Sorting takes about as long as this many scans, so their charges cover it. */
const MIN_SCAN_COUNT_TO_SORT = 40;

/** The values of a grid in sort order, with the row-major index of each. Equal values keep their order. */
export type SortedIndex = { values: Scalar[]; indexes: Int32Array };

function buildSortedIndex(values: readonly Scalar[]): SortedIndex {
  const indexes = listIndexes(values.length).sort(
    (first, second) =>
      compareForSorting(values[first] as Scalar, values[second] as Scalar) || first - second,
  );
  return {
    indexes: new Int32Array(indexes),
    values: indexes.map((index) => values[index] as Scalar),
  };
}

/** Returns undefined until `grid` is scanned often enough for sorting it to save time. */
export function findSortedIndex(grid: Grid): SortedIndex | undefined {
  const length = grid.rowCount * grid.columnCount;
  if (!(grid instanceof Reference) || length < MIN_LENGTH_TO_SORT) return undefined;
  const scans = grid.memoize('scans', () => ({ count: 0 }));
  if (++scans.count < MIN_SCAN_COUNT_TO_SORT) return undefined;
  const { values } = grid.toUsedMatrix();
  if (values.length > MAX_LENGTH_TO_SORT) return undefined;
  return grid.memoize('sortedIndex', () => buildSortedIndex(values));
}
