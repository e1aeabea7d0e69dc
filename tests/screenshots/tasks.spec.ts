import { seedSampleData } from '../../dev/seed';
import {
  createTaskOperations,
  getTask,
  holdDrag,
  listTaskTexts,
} from '../acceptance/support/lists';
import {
  captureScreen,
  createAccount,
  createThread,
  DESKTOP,
  expect,
  goOffline,
  test,
  waitForOfflineBanner,
} from './support';

test('task list and My tasks', async ({ openApp }) => {
  const { team, threadIds } = await seedSampleData();
  const page = await openApp(team.alex, { threadId: threadIds.groceries });
  await getTask(page, 'Lemons').waitFor();
  await captureScreen(page, 'tasks');

  await holdDrag(getTask(page, 'Lemons').getByTestId('drag-handle'), 215, () =>
    captureScreen(page, 'tasks-dragging'),
  );

  await page.getByRole('button', { name: /^Birthday cake/ }).tap();
  await page.getByRole('radio', { name: 'You' }).tap();
  await captureScreen(page, 'task-sheet');
  await page
    .getByRole('button', { name: /Yesterday/ })
    .last()
    .tap();
  await captureScreen(page, 'task-date-picker');

  await page.goto('/');
  await page.getByRole('tab', { name: 'My tasks' }).tap();
  await getTask(page, 'Coffee beans').waitFor();
  await captureScreen(page, 'my-tasks');

  await goOffline(page);
  await waitForOfflineBanner(page);
  await page.getByRole('checkbox', { name: 'Coffee beans' }).tap();
  await captureScreen(page, 'my-tasks-offline');

  await team.alex.call('setMemberRole', {
    threadId: threadIds.groceries,
    userId: team.tom.userId,
    role: 'commenter',
  });
  const commenterPage = await openApp(team.tom, { threadId: threadIds.groceries });
  await getTask(commenterPage, 'Lemons').waitFor();
  await captureScreen(commenterPage, 'tasks-commenter');
});

test('no tasks', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex, { threadId: await createThread(alex, 'tasklist', 'Weekend') });
  await page.getByText('Nothing on this list yet').waitFor();
  await captureScreen(page, 'tasks-empty');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'My tasks' }).tap();
  await captureScreen(page, 'my-tasks-empty');
});

test('long tasks', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const texts = ['Call the landlord about the boiler. '.repeat(13), 'W'.repeat(60), 'Milk'];
  const page = await openApp(alex, {
    threadId: await createThread(alex, 'tasklist', 'Home', createTaskOperations(texts)),
  });
  await page.getByRole('textbox', { name: 'Add a task' }).fill('Far too long. '.repeat(40));
  await captureScreen(page, 'tasks-long');

  await page.getByRole('button', { name: /^Call the landlord/ }).tap();
  await captureScreen(page, 'task-sheet-long');
});

test('task list on a desktop, reordered with a mouse', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(
    alex,
    'tasklist',
    'Groceries',
    createTaskOperations(['Milk', 'Eggs', 'Lemons']),
  );
  const page = await openApp(alex, { ...DESKTOP, threadId });
  await getTask(page, 'Lemons').getByTestId('drag-handle').hover();
  const box = (await getTask(page, 'Milk').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 22, box.y, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => listTaskTexts(page)).toEqual(['Lemons', 'Milk', 'Eggs']);
  await captureScreen(page, 'tasks-desktop');
});
