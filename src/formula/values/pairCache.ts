import type { Matrix } from './matrix';

type Entry = { second: Matrix; resultsByKey: Map<string, unknown> };

const entriesByFirstMatrix = new WeakMap<Matrix, Entry>();

/**
 * Like `memoize`, for a result that depends on two ranges. A range that is read often returns the
 * same Matrix object until one of its cells changes, so the two objects identify the inputs.
 */
export function memoizePair<Result>(
  first: Matrix,
  second: Matrix,
  key: string,
  compute: () => Result,
): Result {
  let entry = entriesByFirstMatrix.get(first);
  if (entry?.second !== second) {
    entry = { second, resultsByKey: new Map() };
    entriesByFirstMatrix.set(first, entry);
  }
  if (!entry.resultsByKey.has(key)) entry.resultsByKey.set(key, compute());
  return entry.resultsByKey.get(key) as Result;
}
