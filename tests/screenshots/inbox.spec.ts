import { serializeRuns } from '../../src/domain/inlineContent';
import type { Operation } from '../../src/domain/operations/operation';
import { getInboxRow } from '../acceptance/support/inbox';
import {
  captureScreen,
  createAccount,
  createThread,
  DESKTOP,
  goOffline,
  longPress,
  sendMessage,
  shareThread,
  submitOperations,
  TABLET,
  tapButton,
  test,
  waitForOfflineBanner,
} from './support';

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
  return alex;
}

test('Inbox', async ({ openApp }) => {
  const alex = await createTeam();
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

  await longPress(getInboxRow(page, 'Spring launch plan'));
  await captureScreen(page, 'inbox-menu');
  await tapButton(page, 'Leave');
  await captureScreen(page, 'inbox-leave');
  await tapButton(page, 'Cancel');

  await longPress(getInboxRow(page, 'Design team'));
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.getByText('2 unread').waitFor();
  await captureScreen(page, 'inbox-deleted');

  await goOffline(page);
  await longPress(getInboxRow(page, 'Groceries'));
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Weekend groceries');
  await captureScreen(page, 'inbox-rename');
  await tapButton(page, 'Save');
  await waitForOfflineBanner(page);
  await captureScreen(page, 'inbox-offline');

  await longPress(getInboxRow(page, 'Weekend groceries'));
  await tapButton(page, 'Leave');
  await tapButton(page, 'Leave');
  await page.getByText('Needs a connection').waitFor();
  await captureScreen(page, 'inbox-leave-offline');
});

test('tablet and desktop', async ({ openApp }) => {
  const alex = await createTeam();
  const page = await openApp(alex, TABLET);
  await page.getByText('You edited A2').waitFor();
  await captureScreen(page, 'tablet-inbox');

  await getInboxRow(page, 'Groceries').tap();
  await page.getByText('Lemons').waitFor();
  await captureScreen(page, 'tablet-thread');

  await getInboxRow(page, 'Design team').tap();
  await page.getByTestId('message').waitFor();
  await captureScreen(page, 'tablet-chat');

  await tapButton(page, 'Members');
  await page.getByText('Members · 2').waitFor();
  await captureScreen(page, 'tablet-members');

  await getInboxRow(page, 'Groceries').tap();
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'phone-landscape');

  await page.setViewportSize(DESKTOP.viewport);
  await getInboxRow(page, 'Spring launch plan').tap();
  await page.frameLocator('iframe').getByText('The launch video').waitFor();
  await captureScreen(page, 'desktop-thread');

  await tapButton(page, 'New');
  await captureScreen(page, 'desktop-new');
  await tapButton(page, 'Close');

  await page.getByRole('textbox', { name: 'Search everything' }).fill('launch');
  await page.getByText('Costs · A2').waitFor();
  await page.getByRole('tab', { name: 'My tasks' }).tap();
  await captureScreen(page, 'desktop-search');

  await page.getByRole('tab', { name: 'Settings' }).tap();
  await captureScreen(page, 'desktop-settings');
});
