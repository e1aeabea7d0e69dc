import fc from 'fast-check';

import { sortByOrder } from '../../../domain/order';
import { planOrders } from './planOrders';

it('keeps the orders of existing blocks when their gap is large enough', () => {
  const orders = new Map([
    ['a', 1024],
    ['c', 2048],
  ]);

  expect(planOrders(['a', 'b', 'c'], orders)).toEqual(new Map([['b', 1536]]));
});

it('sorts the blocks as given, whatever their stored orders and ties', () => {
  const orderArbitrary = fc.constantFrom(undefined, 1, 1 + 1e-9, 2, 1024);
  fc.assert(
    fc.property(fc.array(orderArbitrary, { maxLength: 30 }), (storedOrders) => {
      const ids = storedOrders.map((_, index) => `b${index}`);
      const orders = new Map(
        ids.flatMap((id, index) =>
          storedOrders[index] ? [[id, storedOrders[index]] as const] : [],
        ),
      );

      const finalOrders = new Map([...orders, ...planOrders(ids, orders)]);

      const sortedItems = sortByOrder(Array.from(finalOrders, ([id, order]) => ({ id, order })));
      expect(sortedItems.map(({ id }) => id)).toEqual(ids);
    }),
    { seed: 4, numRuns: 300 },
  );
});
