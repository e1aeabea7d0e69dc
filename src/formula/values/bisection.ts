/** Returns the first integer from `low` that fails `isBefore`, or `high` if none below it does. */
export function findPartitionPoint(
  low: number,
  high: number,
  isBefore: (index: number) => boolean,
): number {
  let start = low;
  let end = high;
  while (start < end) {
    const middle = start + Math.floor((end - start) / 2);
    if (isBefore(middle)) start = middle + 1;
    else end = middle;
  }
  return start;
}
