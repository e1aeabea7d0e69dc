import { type Account, submitOperations } from '../client';
import { getDueDate, listTaskOperations } from './content';
import { createSharedThread, markAsRead, type Team } from './team';

export async function seedGroceries({ alex, maya, tom }: Team): Promise<string> {
  const tasks = listTaskOperations([
    { text: 'Birthday cake for Sunday', assigneeId: maya.userId, dueDate: getDueDate(-1) },
    { text: 'Coffee beans', assigneeId: alex.userId, dueDate: getDueDate(0) },
    { text: 'Dish soap' },
    { text: 'Lemons' },
    { text: 'Pick up the dry cleaning', assigneeId: tom.userId, dueDate: getDueDate(5) },
    { text: 'Oat milk' },
    { text: 'Sourdough' },
    { text: 'Eggs', done: true },
    { text: 'Olive oil', done: true },
  ]);
  const threadId = await createSharedThread([alex, maya, tom], 'tasklist', 'Groceries', tasks);
  const finishTask = (account: Account, text: string): Promise<void> =>
    submitOperations(
      account,
      threadId,
      tasks
        .filter(({ fields }) => fields.text === text)
        .map(({ id }) => ({ type: 'saveTask', id, fields: { done: true } })),
    );

  await finishTask(maya, 'Sourdough');
  await markAsRead(alex, threadId);
  await finishTask(tom, 'Oat milk');
  return threadId;
}

export async function seedOfficeMove({ alex, ines }: Team): Promise<string> {
  const threadId = await createSharedThread([ines, alex], 'tasklist', 'Office move');
  const tasks = listTaskOperations([
    { text: 'Order the moving crates', assigneeId: alex.userId, dueDate: getDueDate(3) },
    { text: 'Update the address on invoices', assigneeId: alex.userId },
    { text: 'Sign the lease', done: true },
    { text: 'Book the movers', done: true },
    { text: 'Transfer the internet contract', done: true },
  ]);
  await submitOperations(ines, threadId, tasks);
  await markAsRead(alex, threadId);
  return threadId;
}
