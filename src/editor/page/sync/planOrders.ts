import { getOrCreate } from '../../../domain/maps';
import { compareByOrder, planInsertion, type Ordered } from '../../../domain/order';

/** The orders to save so that the blocks sort as `blockIds`, given the stored `orders`. */
export function planOrders(
  blockIds: readonly string[],
  orders: ReadonlyMap<string, number>,
): Map<string, number> {
  const sortedItems: Ordered[] = [];
  const insertions = new Map<number, string[]>();
  for (const id of blockIds) {
    const order = orders.get(id);
    const previousItem = sortedItems.at(-1);
    if (order !== undefined && (!previousItem || compareByOrder(previousItem, { id, order }) < 0)) {
      sortedItems.push({ id, order });
    } else {
      getOrCreate(insertions, sortedItems.length, () => []).push(id);
    }
  }

  const newOrders = new Map<string, number>();
  let items = sortedItems;
  // From the end, so that an insertion leaves the earlier indexes valid.
  for (const [index, ids] of [...insertions].reverse()) {
    const plan = planInsertion(items, index, ids.length);
    const insertedItems = ids.map((id, offset) => ({ id, order: plan.orders[offset] ?? 0 }));
    for (const { id, order } of [...insertedItems, ...plan.respacedItems]) newOrders.set(id, order);
    items = [...items.slice(0, index), ...insertedItems, ...items.slice(index)].map(
      ({ id, order }) => ({ id, order: newOrders.get(id) ?? order }),
    );
  }
  return newOrders;
}
