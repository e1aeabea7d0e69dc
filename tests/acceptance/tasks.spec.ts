import type { Operation } from '../../src/domain/operations/operation';
import {
  createAccount,
  createThread,
  dragByTouch,
  expect,
  shareThread,
  submitOperations,
  test,
} from './support';
import {
  createTaskOperations,
  createTexts,
  getTask,
  holdDrag,
  listTaskTexts,
} from './support/lists';

test('check 3: a checked task shows on another device within 2 s, with the name', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(alex, 'tasklist', 'Groceries');
  await shareThread(alex, threadId, maya);
  const alexPage = await openApp(alex, { threadId });
  const mayaPage = await openApp(maya, { threadId });
  await alexPage.getByRole('textbox', { name: 'Add a task' }).tap();
  await alexPage.keyboard.type('Oat milk\nEggs\n');
  await expect(mayaPage.getByRole('progressbar', { name: '0 of 2 done' })).toBeVisible();
  await expect(alexPage.getByText(/^Saved/)).toBeVisible();

  await alexPage.getByRole('checkbox', { name: 'Oat milk' }).tap();

  await expect(getTask(mayaPage, 'Oat milk')).toContainText('Alex · Just now', { timeout: 2_000 });
  await expect(mayaPage.getByRole('checkbox', { name: 'Oat milk' })).toBeChecked();
});

test('tasks are reordered, scrolled and deleted by touch', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(
    alex,
    'tasklist',
    'Packing',
    createTaskOperations(createTexts('Task', 100)),
  );
  const page = await openApp(alex, { threadId });
  const getHandle = (text: string) => getTask(page, text).getByTestId('drag-handle');
  const listFirstTexts = async () => (await listTaskTexts(page)).slice(0, 3);

  await test.step('a drag moves a task', async () => {
    await dragByTouch(getHandle('Task 1'), { x: 0, y: 150 });
    await expect.poll(listFirstTexts).toEqual(['Task 2', 'Task 3', 'Task 1']);
  });

  await test.step('a swipe deletes a task, and Undo restores it', async () => {
    await dragByTouch(page.getByText('Task 3', { exact: true }), { x: -170, y: 0 });
    await expect(getTask(page, 'Task 3')).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect.poll(listFirstTexts).toEqual(['Task 2', 'Task 3', 'Task 1']);
  });

  await test.step('a drag held at the edge scrolls through the recycled rows to the end', async () => {
    await holdDrag(getHandle('Task 2'), 830, () =>
      expect(getTask(page, 'Task 100')).toBeInViewport({ ratio: 0.9 }),
    );
    await expect
      .poll(async () => (await listTaskTexts(page)).slice(-2))
      .toEqual(['Task 100', 'Task 2']);
  });
});

test('the visible tasks stay in position when the rows above them change', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const tasks = createTaskOperations(createTexts('Task', 60));
  const threadId = await createThread(alex, 'tasklist', 'Packing', tasks);
  const page = await openApp(alex, { threadId });
  const getTop = async () => Math.round((await getTask(page, 'Task 25').boundingBox())!.y);

  async function editRemotely(operation: Operation, expectedProgress: string) {
    await submitOperations(alex, threadId, [operation]);
    await expect(page.getByRole('progressbar', { name: expectedProgress })).toBeVisible();
  }
  const insertTask = (id: string, order: number): Operation => ({
    type: 'saveTask',
    id,
    fields: { text: id, order },
  });
  const checkTask = (id: string): Operation => ({ type: 'saveTask', id, fields: { done: true } });

  await test.step('an unscrolled list shows a new first task', async () => {
    await expect(getTask(page, 'Task 1')).toBeVisible();
    await editRemotely(insertTask('Passport', -1), '0 of 61 done');
    await expect(getTask(page, 'Passport')).toBeInViewport({ ratio: 1 });
  });

  await page.getByTestId('task-list').evaluate((list) => list.scrollBy(0, 1_250));
  await expect(getTask(page, 'Task 25')).toBeInViewport();
  const expectedTop = await getTop();

  await test.step('a task is inserted above', async () => {
    await editRemotely(insertTask('Tickets', -2), '0 of 62 done');
    await expect.poll(getTop).toBe(expectedTop);
  });

  await test.step('a task above is checked', async () => {
    await editRemotely(checkTask('Passport'), '1 of 62 done');
    await expect.poll(getTop).toBe(expectedTop);
  });
});

test('a due date is the same day at UTC−4 and UTC+13', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const fields = {
    text: 'Renew passport',
    order: 1,
    assigneeId: alex.userId,
    dueDate: '2099-07-20',
  };
  await createThread(alex, 'tasklist', 'Travel', [{ type: 'saveTask', id: 'passport', fields }]);

  for (const timezoneId of ['America/Caracas', 'Pacific/Tongatapu']) {
    const page = await openApp(alex, { timezoneId });
    await page.getByRole('tab', { name: 'My tasks' }).tap();
    await expect(getTask(page, 'Renew passport')).toContainText('Jul 20, 2099');
  }
});
