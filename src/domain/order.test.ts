import fc from 'fast-check';

import { planInsertion, sortByOrder, type Ordered } from './order';

function insertItem(items: Ordered[], index: number, id: string) {
  const { orders, respacedItems } = planInsertion(items, index);
  const newOrders = new Map(respacedItems.map((item) => [item.id, item.order]));
  const respaced = items.map((item) => ({ ...item, order: newOrders.get(item.id) ?? item.order }));
  return sortByOrder([...respaced, { id, order: orders[0]! }]);
}

const listIds = (items: Ordered[]) => items.map(({ id }) => id);

it('keeps 1,000 inserts at one position in order', () => {
  let items = [
    { id: 'first', order: 1 },
    { id: 'last', order: 2 },
  ];
  const insertedIds = Array.from({ length: 1000 }, (_, index) => `item${index}`);

  for (const id of insertedIds) items = insertItem(items, items.length - 1, id);

  expect(listIds(items)).toEqual(['first', ...insertedIds, 'last']);
});

it('touches no neighbour while the gap has room', () => {
  const items = [
    { id: 'a', order: 1 },
    { id: 'b', order: 2 },
  ];

  expect(planInsertion(items, 1)).toEqual({ orders: [1.5], respacedItems: [] });
});

it('inserts at the given index, also between items with equal orders', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 20 }), fc.nat(), (orders, position) => {
      const items = sortByOrder(orders.map((order, index) => ({ id: `item${index}`, order })));
      const index = position % (items.length + 1);
      const expectedIds = listIds(items);
      expectedIds.splice(index, 0, 'new');

      expect(listIds(insertItem(items, index, 'new'))).toEqual(expectedIds);
    }),
    { seed: 1 },
  );
});
