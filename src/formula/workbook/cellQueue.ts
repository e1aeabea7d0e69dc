import type { CellAddress } from './model';

// A binary heap that yields cells from the top left, since precedents are usually above or to the left.

function isBefore(first: CellAddress, second: CellAddress): boolean {
  if (first.rowIndex !== second.rowIndex) return first.rowIndex < second.rowIndex;
  return first.column.index < second.column.index;
}

export function enqueueCell(heap: CellAddress[], cell: CellAddress): void {
  let index = heap.length;
  while (index > 0 && isBefore(cell, heap[(index - 1) >> 1]!)) {
    heap[index] = heap[(index - 1) >> 1]!;
    index = (index - 1) >> 1;
  }
  heap[index] = cell;
}

export function dequeueCell(heap: CellAddress[]): CellAddress | undefined {
  const first = heap[0];
  const last = heap.pop();
  if (!last || heap.length === 0) return first;
  let index = 0;
  for (let child = 1; child < heap.length; child = 2 * index + 1) {
    if (child + 1 < heap.length && isBefore(heap[child + 1]!, heap[child]!)) child++;
    if (!isBefore(heap[child]!, last)) break;
    heap[index] = heap[child]!;
    index = child;
  }
  heap[index] = last;
  return first;
}
