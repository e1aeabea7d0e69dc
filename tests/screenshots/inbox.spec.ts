import type { Page } from '@playwright/test';
import { MAX_SIGN_IN_FAILURES } from '../../src/domain/api';
import { serializeRuns } from '../../src/domain/inlineContent';
import type { Operation } from '../../src/domain/operations/operation';
import {
  captureScreen,
  createAccount,
  createThread,
  createUniqueEmail,
  DESKTOP,
  getThreadPath,
  goOffline,
  goOnline,
  longPress,
  postCallable,
  readSignInCode,
  sendMessage,
  shareThread,
  submitOperations,
  TABLET,
  test,
} from './support';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().tap();
const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}, `) });

function createParagraph(text: string, order: number): Operation {
  return {
    type: 'saveBlock',
    id: `block${order}`,
    fields: { kind: 'paragraph', order, content: serializeRuns([{ text }]) },
  };
}

function createTask(text: string, order: number): Operation {
  return { type: 'saveTask', id: `task${order}`, fields: { text, order } };
}

async function createTeam() {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  await createThread(
    alex,
    'document',
    'Minutes of the quarterly planning meeting with the regional leads',
  );
  await createThread(alex, 'spreadsheet', 'Lisbon trip budget', [
    { type: 'saveSheet', id: 'sheet1', fields: { name: 'Costs', order: 1 } },
    { type: 'saveCell', id: 'sheet1-A2', fields: { raw: 'Launch dinner' } },
  ]);
  const chatId = await createThread(alex, 'chat', 'Design team');
  await shareThread(alex, chatId, maya);
  await sendMessage(maya, chatId, 'New icons for the launch are ready to look at');
  const listId = await createThread(
    maya,
    'tasklist',
    'Groceries',
    ['Oat milk', 'Coffee beans', 'Lemons'].map(createTask),
  );
  await shareThread(maya, listId, alex);
  await submitOperations(maya, listId, [{ type: 'saveTask', id: 'task0', fields: { done: true } }]);
  const planId = await createThread(
    alex,
    'document',
    'Spring launch plan',
    [
      'We open the beta on 3 March to the first 200 teams, and launch to everyone in April.',
      'The launch video needs a voice-over.',
    ].map(createParagraph),
  );
  await shareThread(alex, planId, maya);
  await sendMessage(maya, planId, 'Can we move the beta up a week?');
  return { alex, maya, listId, planId };
}

test('sign-in', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await page.getByText('Welcome to Sheaf').waitFor();
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButton(page, 'Send code');
  await codeField.fill('48');
  await captureScreen(page, 'sign-in-code');

  const code = await readSignInCode(email);
  await codeField.fill(code === '481207' ? '481208' : '481207');
  await page.getByText('Code incorrect').waitFor();
  await captureScreen(page, 'sign-in-incorrect');

  await codeField.fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Rivera');
  await captureScreen(page, 'sign-in-name');

  await tapButton(page, 'Continue');
  await page.getByText('Nothing yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await page.goto(getThreadPath('unknown'));
  await page.getByText('You don’t have access').waitFor();
  await captureScreen(page, 'thread-no-access');

  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('button', { name: 'Use here' }).waitFor();
  await captureScreen(secondPage, 'other-tab');
});

test('sign-in lock', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  const wrongCode = (await readSignInCode(email)) === '000000' ? '000001' : '000000';
  for (let attempt = 1; attempt < MAX_SIGN_IN_FAILURES; attempt += 1) {
    await postCallable('verifyCode', { email, code: wrongCode });
  }
  await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode);
  await page.getByText('Too many tries').waitFor();
  await captureScreen(page, 'sign-in-locked');
});

test('Inbox', async ({ openApp }) => {
  const { alex } = await createTeam();
  const page = await openApp(alex);
  const searchField = page.getByRole('textbox', { name: 'Search everything' });
  await page.getByText('You edited A2').waitFor();
  await captureScreen(page, 'inbox');

  await tapButton(page, 'New');
  await captureScreen(page, 'inbox-new');
  await tapButton(page, 'Close');

  await searchField.fill('launch');
  await page.getByText('Costs · A2').waitFor();
  await captureScreen(page, 'inbox-search');
  await searchField.fill('zeppelin');
  await page.getByText('No results').waitFor();
  await captureScreen(page, 'inbox-search-empty');
  await tapButton(page, 'Clear');

  await longPress(getRow(page, 'Spring launch plan'));
  await captureScreen(page, 'inbox-menu');
  await tapButton(page, 'Leave');
  await captureScreen(page, 'inbox-leave');
  await tapButton(page, 'Cancel');

  await longPress(getRow(page, 'Design team'));
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'inbox-deleted');

  await goOffline(page);
  await longPress(getRow(page, 'Groceries'));
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Weekend groceries');
  await captureScreen(page, 'inbox-rename');
  await tapButton(page, 'Save');
  await captureScreen(page, 'inbox-offline');
});

test('thread banners', async ({ openApp }) => {
  const { alex, maya, listId } = await createTeam();
  const page = await openApp(alex, { threadId: listId });
  const taskField = page.getByRole('textbox', { name: 'Add a task' });
  await page.getByText('Lemons').waitFor();

  await goOffline(page);
  await taskField.fill('Birthday cake for Sunday');
  await taskField.press('Enter');
  await maya.call('setMemberRole', { threadId: listId, userId: alex.userId, role: 'commenter' });
  await goOnline(page);
  await page.getByRole('button', { name: 'View' }).waitFor();
  await captureScreen(page, 'thread-refused');

  await tapButton(page, 'View');
  await captureScreen(page, 'thread-refused-text');
});

test('tablet and desktop', async ({ openApp }) => {
  const { alex } = await createTeam();
  const page = await openApp(alex, TABLET);
  await page.getByText('You edited A2').waitFor();
  await captureScreen(page, 'tablet-inbox');

  await getRow(page, 'Groceries').tap();
  await page.getByText('Lemons').waitFor();
  await captureScreen(page, 'tablet-thread');

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'phone-landscape');

  await page.setViewportSize(DESKTOP.viewport);
  await getRow(page, 'Spring launch plan').tap();
  await page.frameLocator('iframe').getByText('The launch video').waitFor();
  await captureScreen(page, 'desktop-thread');

  await tapButton(page, 'New');
  await captureScreen(page, 'desktop-new');
  await tapButton(page, 'Close');

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await captureScreen(page, 'desktop-settings');
});
