export type Ordered = { id: string; order: number };

const ORDER_STEP = 1024;
// Far above the spacing of doubles at any order that a thread reaches.
const MIN_GAP = 1e-6;
const MIN_RESPACED_GAP = 1;

/** By `order`, with ties broken by id, so that every device sorts alike. */
export function compareByOrder(left: Ordered, right: Ordered): number {
  return left.order - right.order || (left.id < right.id ? -1 : Number(left.id > right.id));
}

export function sortByOrder<T extends Ordered>(items: readonly T[]): T[] {
  return [...items].sort(compareByOrder);
}

/** The order of the item at `index` of a list that is written all at once. */
export function getInitialOrder(index: number): number {
  return (index + 1) * ORDER_STEP;
}

export type OrderPlan = {
  /** One ascending order for each inserted item. */
  orders: number[];
  /** Existing items that must be saved with a new order to make room. Usually empty. */
  respacedItems: Ordered[];
};

function spreadOrders(
  lower: number | undefined,
  upper: number | undefined,
  count: number,
): { orders: number[]; gap: number } {
  const gap =
    lower !== undefined && upper !== undefined ? (upper - lower) / (count + 1) : ORDER_STEP;
  const start = lower ?? (upper === undefined ? 0 : upper - gap * (count + 1));
  return { gap, orders: Array.from({ length: count }, (_, index) => start + gap * (index + 1)) };
}

/**
 * Plans the insertion of `count` items before `sortedItems[index]`. To move an item, leave it out
 * of `sortedItems`. When the gap is exhausted, a doubling window of neighbours is respaced.
 */
export function planInsertion(
  sortedItems: readonly Ordered[],
  index: number,
  count: number = 1,
): OrderPlan {
  for (let radius = 0; ; radius = Math.max(1, radius * 2)) {
    const start = Math.max(0, index - radius);
    const end = Math.min(sortedItems.length, index + radius);
    const { orders, gap } = spreadOrders(
      sortedItems[start - 1]?.order,
      sortedItems[end]?.order,
      end - start + count,
    );
    if (gap < (radius === 0 ? MIN_GAP : MIN_RESPACED_GAP)) continue;

    const insertedOrders = orders.splice(index - start, count);
    const respacedItems = sortedItems
      .slice(start, end)
      .map((item, offset) => ({ id: item.id, order: orders[offset] ?? item.order }));
    return { orders: insertedOrders, respacedItems };
  }
}
