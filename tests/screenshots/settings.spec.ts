import {
  captureScreen,
  createAccount,
  createThread,
  DESKTOP,
  expect,
  goOffline,
  shareThread,
  TABLET,
  test,
} from './support';

test('settings', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'document', 'Weekly notes');
  await shareThread(
    alex,
    await createThread(alex, 'tasklist', 'Groceries'),
    await createAccount('Maya Chen'),
  );
  const deletedIds = [
    await createThread(alex, 'spreadsheet', 'Office move: quotes from all four removal companies'),
    await createThread(alex, 'chat', 'Summer party'),
  ];
  for (const threadId of deletedIds) await alex.call('deleteThread', { threadId });
  const page = await openApp(alex, { path: '/settings', permissions: ['notifications'] });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });

  await page.getByRole('switch', { name: 'Comments' }).tap();
  await captureScreen(page, 'settings');

  await getButton(/^Edit profile/).tap();
  await captureScreen(page, 'settings-profile');
  await page.getByRole('textbox', { name: 'Display name' }).clear();
  await getButton('Save').tap();
  await captureScreen(page, 'settings-profile-error');
  await getButton('Back').tap();
  await getButton('Discard').tap();

  await getButton('Delete my data').tap();
  await captureScreen(page, 'settings-delete-data');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton('Delete everything').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-delete-data-confirmed');
  await getButton('Back').tap();

  await getButton(/^Trash/).tap();
  await captureScreen(page, 'trash');
  for (const threadId of deletedIds) await alex.call('restoreThread', { threadId });
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await captureScreen(page, 'trash-empty');
  await getButton('Back').tap();

  await getButton('Sign out').tap();
  await captureScreen(page, 'settings-sign-out');
  await getButton('Cancel').tap();

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await expect(page.getByText('Notifications are off on this device')).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');

  await alex.call('deleteThread', { threadId: deletedIds[0]! });
  await expect(getButton(/^Trash/)).toContainText('1');
  await goOffline(page);
  await page.getByRole('switch', { name: 'Mentions' }).tap();
  await captureScreen(page, 'settings-offline');
  for (const [buttonName, captureName] of [
    [/^Edit profile/, 'settings-profile-offline'],
    [/^Trash/, 'trash-offline'],
    [/^Delete my data/, 'settings-delete-data-offline'],
  ] as const) {
    await getButton(buttonName).tap();
    await captureScreen(page, captureName);
    await getButton('Back').tap();
  }

  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await getButton('New').tap();
  await getButton(/^Task list/)
    .last()
    .tap();
  await getButton('Back').tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton('Sign out').tap();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('settings with a long name, and on large screens', async ({ openApp }) => {
  const account = await createAccount('Maximiliana Featherstonehaugh-Wolfeschlegel de la Cruz');
  await createThread(account, 'document', 'Weekly notes');
  const page = await openApp(account, { path: '/settings', permissions: ['notifications'] });
  await expect(page.getByRole('switch', { name: 'Comments' })).toBeVisible();
  await captureScreen(page, 'settings-long');
  for (const { viewport } of [TABLET, DESKTOP]) {
    await page.setViewportSize(viewport);
    await captureScreen(page, 'settings');
  }
  await page.getByRole('button', { name: 'Delete my data' }).tap();
  await captureScreen(page, 'settings-delete-data');
});
