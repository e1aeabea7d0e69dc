import {
  captureScreen,
  createAccount,
  expect,
  goOffline,
  loadApp,
  stallRequests,
  test,
} from './support';

test('screens on a device that has not loaded its data yet', async ({ openApp }) => {
  const page = await openApp(null);
  // Sign-in reads one document, which passes. Every query stays unanswered.
  await stallRequests(page, /\/Listen\/channel/, /structuredQuery/);
  await loadApp(page, await createAccount('Alex Rivera'));

  async function captureScreens(state: string) {
    await page.getByRole('tab', { name: 'Inbox' }).tap();
    await captureScreen(page, `inbox-${state}`);
    await page.getByRole('tab', { name: 'My tasks' }).tap();
    await captureScreen(page, `my-tasks-${state}`);
    await page.getByRole('tab', { name: 'Contacts' }).tap();
    await captureScreen(page, `contacts-${state}`);
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.getByRole('button', { name: /^Trash/ }).tap();
    await captureScreen(page, `trash-${state}`);
    await page.getByRole('button', { name: 'Back' }).tap();
  }

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreens('loading');

  await goOffline(page);
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await page.getByText('Your Inbox isn’t on this device yet').waitFor();
  await captureScreens('not-cached');
});
