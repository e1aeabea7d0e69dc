import type { Page } from '@playwright/test';
import { FIRESTORE_URL, PROJECT_ID } from '../../dev/settings';
import {
  type Account,
  createAccount,
  createThread,
  expect,
  sendMessage,
  shareThread,
  signInThroughScreen,
  test,
} from './support';
import { chooseFile } from './support/files';
import { countUserDocuments } from './support/pushes';

/** The keys and values of every IndexedDB store and of localStorage, as JSON. */
async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** In the form of Firestore's REST API. */
async function readNotificationFields({ userId, idToken }: Account) {
  const url = `${FIRESTORE_URL}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${userId}`;
  const response = await fetch(url, { headers: { Authorization: `Bearer ${idToken}` } });
  return (await response.json()).fields.notificationSettings.mapValue.fields;
}

test('check 12: deleting the data signs the user out, and the old data is gone', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  await createThread(alex, 'document', 'Private diary');
  const chatId = await createThread(alex, 'chat', 'Design team');
  await shareThread(alex, chatId, maya);
  await sendMessage(alex, chatId, 'See you on Friday');
  const page = await openApp(alex);
  await expect(page.getByText('Private diary')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).toContain('Private diary');
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await page.getByRole('button', { name: 'Delete my data' }).tap();
  await expect(page.getByText('Passes to Maya Chen')).toBeVisible();
  const deleteButton = page.getByRole('button', { name: 'Delete everything' });
  await expect(deleteButton).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await deleteButton.tap();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(
    new RegExp(`${alex.email}|Private diary|See you on Friday`),
  );
  await expect(alex.call('restoreThread', { threadId: chatId })).rejects.toThrow('UNAUTHENTICATED');

  await signInThroughScreen(page, alex.email);
  await page.getByRole('textbox', { name: /name/i }).fill('Alex');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nothing yet — create a document or chat')).toBeVisible();
});

test('a deletion on another device signs this one out and erases its data', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'document', 'Private diary');
  const page = await openApp(alex);
  await expect.poll(() => readDeviceStorage(page)).toContain('Private diary');

  await alex.call('deleteAccount', { userId: alex.userId });

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('Private diary');
});

test('a profile save that cannot reach the server fails and keeps the name', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('Alex Rivera'), { path: '/settings/profile' });
  const nameField = page.getByRole('textbox', { name: 'Display name' });
  await nameField.fill('Alex R.');
  await page.route(`${FIRESTORE_URL}/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText('Something went wrong. Try again.')).toBeVisible();
  await expect(nameField).toHaveValue('Alex R.');
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('signing out deletes the device token', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const chatId = await createThread(alex, 'chat', 'Family');
  await shareThread(alex, chatId, await createAccount('Maya Chen'));
  const page = await openApp(alex, { path: '/settings', permissions: ['notifications'] });
  await expect.poll(() => countUserDocuments('deviceTokens', alex.userId)).toBe(1);

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect.poll(() => countUserDocuments('deviceTokens', alex.userId)).toBe(0);
});

test('Settings saves a profile, restores from Trash, and signs out without leaving data', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  await alex.call('deleteThread', { threadId: await createThread(alex, 'document', 'Old plan') });
  const page = await openApp(alex, { path: '/settings' });

  await test.step('profile', async () => {
    await page.getByRole('button', { name: /^Edit profile/ }).tap();
    await chooseFile(
      page.getByRole('button', { name: 'Add a photo' }),
      'photo.png',
      await page.screenshot(),
      'image/png',
    );
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
    await page.getByRole('textbox', { name: 'Display name' }).fill('Alex R.');
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('button', { name: /^Edit profile, Alex R\./ })).toBeVisible();
  });

  await test.step('Trash', async () => {
    await page.getByRole('button', { name: /^Trash/ }).tap();
    await page.getByRole('button', { name: 'Restore Old plan' }).tap();
    await expect(page.getByText('Trash is empty')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
  });

  await test.step('sign out', async () => {
    await page.getByRole('button', { name: 'Sign out' }).tap();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
    await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
    expect(await readDeviceStorage(page)).not.toContain(alex.userId);
  });
});

test('a notification switch flipped during a stall reaches the server after a restart', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const page = await openApp(alex, { path: '/settings' });
  await page.route(/\/Write\/channel/, () => {});
  await page.getByRole('switch', { name: 'Mentions' }).tap();
  await expect.poll(() => readDeviceStorage(page)).toContain('notificationChanges');
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto('/');

  await expect
    .poll(() => readNotificationFields(alex))
    .toMatchObject({ mention: { booleanValue: false } });
});
