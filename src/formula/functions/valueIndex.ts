import { chargeWork } from '../limits';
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
