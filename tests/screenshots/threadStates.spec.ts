import { createSaveTask } from '../../src/domain/tasks/taskEdits';
import { getInboxRow } from '../acceptance/support/inbox';
import { createTaskOperations } from '../acceptance/support/lists';
import {
  captureScreen,
  createAccount,
  createThread,
  goOffline,
  goOnline,
  loadAppWithoutContent,
  shareThread,
  stallRequests,
  submitOperations,
  tapButton,
  test,
  waitForOfflineBanner,
} from './support';

async function createSharedList() {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const taskId = 'task1';
  const tasks = [
    createSaveTask(taskId, { text: 'Oat milk', order: -1 }),
    ...createTaskOperations(['Coffee beans', 'Lemons']),
  ];
  const threadId = await createThread(maya, 'tasklist', 'Groceries', tasks);
  await shareThread(maya, threadId, alex);
  return { alex, maya, threadId, taskId };
}

test('a change of role, refused edits and a removal', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedList();
  const page = await openApp(alex, { threadId });
  const taskField = page.getByRole('textbox', { name: 'Add a task' });
  await page.getByText('Lemons').waitFor();

  await goOffline(page);
  await taskField.fill('Birthday cake for Sunday');
  await taskField.press('Enter');
  await waitForOfflineBanner(page);
  await captureScreen(page, 'tasks-offline');

  await maya.call('setMemberRole', { threadId, userId: alex.userId, role: 'commenter' });
  await goOnline(page);
  await page.getByRole('button', { name: 'View' }).waitFor();
  await captureScreen(page, 'thread-refused');

  await tapButton(page, 'View');
  await captureScreen(page, 'thread-refused-text');

  await maya.call('removeMember', { threadId, userId: alex.userId });
  await page.getByText('You no longer have access', { exact: true }).waitFor();
  await captureScreen(page, 'thread-removed');
});

test('a slow connection, then a conflict', async ({ openApp }) => {
  const { alex, maya, threadId, taskId } = await createSharedList();
  const page = await openApp(alex, { threadId });
  await tapButton(page, 'Oat milk');
  await page.getByRole('textbox', { name: 'Task text' }).fill('Soy milk');
  await stallRequests(page, /applyOperations/);
  await tapButton(page, 'Close');
  await page.getByText('edits are safe').waitFor();
  await captureScreen(page, 'thread-slow');

  await submitOperations(maya, threadId, [createSaveTask(taskId, { text: 'Almond milk' })]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await page.getByText('Changed by someone else').waitFor();
  await captureScreen(page, 'thread-conflict');
});

test('a thread whose content has not arrived', async ({ openApp }) => {
  const { alex } = await createSharedList();
  await createThread(alex, 'chat', 'Family');
  const page = await openApp(null);
  const row = await loadAppWithoutContent(page, alex, 'Groceries');

  await getInboxRow(page, 'Family').tap();
  await captureScreen(page, 'chat-loading');
  await tapButton(page, 'Back');

  await row.tap();
  await captureScreen(page, 'thread-loading');
  await tapButton(page, 'Members');
  await captureScreen(page, 'members-loading');

  await goOffline(page);
  await page.getByText('The members appear').waitFor();
  await waitForOfflineBanner(page);
  await captureScreen(page, 'members-not-cached');
  await tapButton(page, 'Back');
  await captureScreen(page, 'thread-not-cached');
});
