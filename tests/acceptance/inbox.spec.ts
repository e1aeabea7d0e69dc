import type { Page } from '@playwright/test';
import { serializeRuns } from '../../src/domain/inlineContent';
import {
  createAccount,
  createThread,
  expect,
  getThreadPath,
  goOffline,
  goOnline,
  longPress,
  sendMessage,
  shareThread,
  test,
} from './support';
import { getInboxRow } from './support/inbox';

async function chooseMenuAction(page: Page, title: string, action: string) {
  await longPress(getInboxRow(page, title));
  await page.getByRole('dialog').getByRole('button', { name: action }).tap();
}

test('the Inbox orders, counts and filters threads, and marks offline changes', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const chatId = await createThread(alex, 'chat', 'Design team');
  await shareThread(alex, chatId, maya);
  await createThread(alex, 'tasklist', 'Groceries');
  const page = await openApp(alex);
  const rows = page.getByRole('button', { name: /, (Group chat|Task list), / });

  await test.step('a message moves its thread to the top, with a badge', async () => {
    await expect(rows).toHaveCount(2);
    await sendMessage(maya, chatId, 'New icons are ready');
    await expect(getInboxRow(page, 'Design team')).toHaveAccessibleName(
      /unread, Maya: New icons are ready/,
    );
    const getTop = async (title: string) =>
      (await getInboxRow(page, title).boundingBox())?.y ?? NaN;
    await expect
      .poll(async () => (await getTop('Groceries')) - (await getTop('Design team')))
      .toBeGreaterThan(0);
  });

  await test.step('opening the thread clears the badge', async () => {
    await getInboxRow(page, 'Design team').tap();
    await expect(page.getByText('New icons are ready', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByText('All caught up')).toBeVisible();
  });

  await test.step('the filter keeps one type', async () => {
    await page.getByRole('button', { name: 'Task lists' }).tap();
    await expect(rows).toHaveText([/Groceries/]);
  });

  await test.step('an offline rename is pending until the device reconnects', async () => {
    await goOffline(page);
    await chooseMenuAction(page, 'Groceries', 'Rename');
    await page.getByRole('textbox', { name: 'Title' }).fill('Weekend shop');
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(getInboxRow(page, 'Weekend shop')).toContainText('Pending');
    await goOnline(page);
    await expect(getInboxRow(page, 'Weekend shop')).not.toContainText('Pending');
  });
});

test('search finds content of unopened threads offline, and opens the thread there', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const content = serializeRuns([{ text: 'Meet at the Café Lisboa' }]);
  await createThread(alex, 'document', 'Trip notes', [
    { type: 'saveBlock', id: 'block1', fields: { kind: 'paragraph', order: 1, content } },
  ]);
  await createThread(alex, 'spreadsheet', 'Trip budget', [
    { type: 'saveSheet', id: 'sheet1', fields: { name: 'Costs', order: 1 } },
    { type: 'saveCell', id: 'sheet1-B7', fields: { raw: 'CAFE visits' } },
  ]);
  const listId = await createThread(alex, 'tasklist', 'Errands', [
    { type: 'saveTask', id: 'task1', fields: { text: 'Clean the cafetière', order: 1 } },
  ]);
  await sendMessage(alex, listId, 'Which café was it?');
  const page = await openApp(alex);
  const searchField = page.getByRole('textbox', { name: 'Search everything' });
  const passages = page.getByRole('button', { name: /caf[eé]/i });

  await searchField.fill('cafe');
  await expect(passages).toHaveCount(4);
  await goOffline(page);
  await searchField.fill('no such words');
  await expect(page.getByText('No results for “no such words”')).toBeVisible();
  await searchField.fill('');
  await searchField.fill('CAFÉ');

  await expect(passages).toHaveCount(4);
  await expect(page.getByRole('button', { name: 'Costs · B7 CAFE visits' })).toBeVisible();
  await page.getByRole('button', { name: 'Which café was it?' }).tap();
  await expect(page.getByRole('dialog').getByText('Which café was it?')).toBeVisible();
});

test('the owner deletes a thread, undoes that, then leaves it to the first editor', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const ines = await createAccount('Ines Silva');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(alex, 'tasklist', 'Office move');
  await shareThread(alex, threadId, ines, 'commenter');
  await shareThread(alex, threadId, maya);
  const page = await openApp(alex);
  const dialog = page.getByRole('dialog');

  await test.step('deleting needs a connection', async () => {
    await expect(getInboxRow(page, 'Office move')).toContainText('Maya');
    await goOffline(page);
    await chooseMenuAction(page, 'Office move', 'Delete');
    await dialog.getByRole('button', { name: 'Delete' }).tap();
    await expect(dialog).toContainText('Needs a connection');
    await goOnline(page);
    await expect(page.getByText('Offline.')).toBeHidden();
  });

  await test.step('delete and undo', async () => {
    await dialog.getByRole('button', { name: 'Delete' }).tap();
    await expect(page.getByText('Nothing yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getInboxRow(page, 'Office move')).toBeVisible();
  });

  await test.step('leave', async () => {
    await chooseMenuAction(page, 'Office move', 'Leave');
    await expect(dialog).toContainText('Maya Chen will become the owner');
    await dialog.getByRole('button', { name: 'Leave' }).tap();
    await expect(page.getByText('Nothing yet')).toBeVisible();
  });

  await test.step('its link no longer opens it', async () => {
    await page.goto(getThreadPath(threadId));
    // The second wording appears if the page reloaded before it had stored the departure.
    await expect(page.getByText(/^You (don’t|no longer) have access/)).toBeVisible();
  });
});

test('a removal closes the thread on the screen of the removed member', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(alex, 'chat', 'Design team');
  await shareThread(alex, threadId, maya);
  const page = await openApp(maya, { threadId });
  await sendMessage(alex, threadId, 'Goodbye');
  await expect(page.getByTestId('message')).toContainText('Goodbye');

  await alex.call('removeMember', { threadId, userId: maya.userId });

  await expect(page.getByText('You no longer have access')).toBeVisible();
});
