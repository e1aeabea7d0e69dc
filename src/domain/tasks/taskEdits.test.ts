import fc from 'fast-check';

import { ALEX, createSyncFixture, MAYA, openThread } from '../../../tests/support/syncFixture';
import { waitUntil } from '../../../tests/support/waitUntil';
import type { ThreadView } from '../../sync/types';
import type { Operation } from '../operations/operation';
import { getInitialOrder, sortByOrder, type Ordered } from '../order';
import { createSaveTask, planTaskMove, sortLiveTasks } from './taskEdits';

function createOrderedTasks(count: number): Ordered[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `t${index}`,
    order: getInitialOrder(index),
  }));
}

function applyMove(tasks: Ordered[], taskId: string, targetId: string) {
  const orders = new Map(
    planTaskMove(tasks, taskId, targetId).map(({ id, fields }) => [id, fields.order]),
  );
  return sortByOrder(tasks.map(({ id, order }) => ({ id, order: orders.get(id) ?? order })));
}

describe('planTaskMove', () => {
  it('puts the task at the index of its target, also among equal orders', () => {
    const orders = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(orders, fc.nat(), fc.nat(), (orderValues, from, to) => {
        const tasks = sortByOrder(orderValues.map((order, index) => ({ id: `t${index}`, order })));
        const [task, target] = [tasks[from % tasks.length]!, tasks[to % tasks.length]!];
        const expectedIds = tasks.filter((other) => other !== task).map(({ id }) => id);
        expectedIds.splice(to % tasks.length, 0, task.id);

        expect(applyMove(tasks, task.id, target.id).map(({ id }) => id)).toEqual(expectedIds);
      }),
      { seed: 1 },
    );
  });

  it('keeps the order of 1,000 insertions at one position', () => {
    let tasks = createOrderedTasks(1_002);
    const expectedIds = ['t0', ...tasks.slice(2).map(({ id }) => id), 't1'];
    for (let count = 0; count < 1_000; count += 1)
      tasks = applyMove(tasks, tasks.at(-1)!.id, tasks[1]!.id);
    expect(tasks.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('writes one task for an ordinary move', () => {
    expect(planTaskMove(createOrderedTasks(5_000), 't4999', 't10')).toHaveLength(1);
  });

  it('writes nothing when the target was deleted during the drag', () => {
    expect(planTaskMove(createOrderedTasks(3), 't0', 'deleted')).toEqual([]);
  });
});

describe('concurrent edits', () => {
  /** Alex and Maya edit offline and reconnect in that order. Returns the tasks that each sees. */
  async function editConcurrently(alexOperations: Operation[], mayaOperations: Operation[]) {
    const fixture = createSyncFixture();
    const operations = createOrderedTasks(4).map(({ id, order }) =>
      createSaveTask(id, { text: id, order }),
    );
    const threadId = await fixture.createThread('tasklist', { editors: [MAYA], operations });
    const devices = [await fixture.startDevice(ALEX), await fixture.startDevice(MAYA)];
    const views: ThreadView[] = [];
    for (const device of devices) {
      views.push(await openThread(device, threadId));
      device.client.setConnected(false);
      device.client.submit(threadId, device.user === ALEX ? alexOperations : mayaOperations);
    }
    for (const { client } of devices) {
      client.setConnected(true);
      await waitUntil(() => client.status.getState().pendingCount === 0);
    }
    const listTasks = () => views.map((view) => sortLiveTasks(view.listEntities('tasks')));
    await waitUntil(() =>
      listTasks().every((tasks) => tasks.some((task) => task.updatedBy === MAYA.id)),
    );
    return listTasks();
  }

  it('converges when two people move tasks to the same position', async () => {
    const tasks = createOrderedTasks(4);
    const lists = await editConcurrently(
      planTaskMove(tasks, 't3', 't1'),
      planTaskMove(tasks, 't2', 't1'),
    );
    for (const list of lists) expect(list.map(({ id }) => id)).toEqual(['t0', 't2', 't3', 't1']);
  });

  it('keeps both a check and a rename', async () => {
    const lists = await editConcurrently(
      [createSaveTask('t0', { done: true })],
      [createSaveTask('t0', { text: 'Oat milk' })],
    );
    for (const [task] of lists)
      expect(task).toMatchObject({ text: 'Oat milk', done: true, doneBy: ALEX.id });
  });

  it('credits the last of two checks', async () => {
    const check = [createSaveTask('t0', { done: true })];
    for (const [task] of await editConcurrently(check, check)) {
      expect(task).toMatchObject({ done: true, doneBy: MAYA.id, doneAt: task!.updatedAt });
    }
  });
});
