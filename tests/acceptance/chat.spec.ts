import { backdateThreads } from '../../dev/seed/backdate';
import { DAY_MS } from '../../src/domain/api';
import {
  createAccount,
  createThread,
  createUniqueEmail,
  expect,
  listMails,
  PHONE,
  sendMessage,
  shareThread,
  submitOperations,
  test,
} from './support';
import { createMessageOperations, createTexts } from './support/lists';
import { countUserDocuments } from './support/pushes';

test('check 8: a message gives the two other members a push and an unread badge', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const recipients = [await createAccount('Maya Chen'), await createAccount('Tom Okafor')];
  const alexPage = await openApp(alex, { permissions: ['notifications'] });
  await alexPage.getByRole('button', { name: 'New', exact: true }).last().tap();
  await alexPage.getByRole('button', { name: /^Group chat/ }).tap();
  await alexPage.getByRole('textbox', { name: 'Name' }).fill('Design team');
  for (const { email } of recipients) {
    await alexPage.getByRole('textbox', { name: 'Members' }).fill(email);
    await alexPage.getByRole('button', { name: `Add ${email}` }).tap();
  }
  await alexPage.getByRole('button', { name: 'Create chat' }).tap();
  await expect(alexPage.getByText('Maya, Tom and you')).toBeVisible();

  const pages = [];
  for (const recipient of recipients) {
    pages.push(await openApp(recipient, { permissions: ['notifications'] }));
    await expect.poll(() => countUserDocuments('deviceTokens', recipient.userId)).toBe(1);
  }

  // Being added is unread too, so it is cleared first.
  await pages[1]!.getByRole('button', { name: /^Design team.*1 unread/ }).tap();
  await expect(pages[1]!.getByText('No messages yet')).toBeVisible();
  await pages[1]!.getByRole('button', { name: 'Back' }).tap();
  await expect(pages[1]!.getByText('All caught up')).toBeVisible();

  await alexPage.getByRole('textbox', { name: 'Message' }).fill('New icons are ready');
  await alexPage.getByRole('button', { name: 'Send' }).tap();

  // A banner leaves after a few seconds, so both are awaited at once.
  await Promise.all(
    pages.map((page) =>
      expect(page.getByTestId('notification-banner')).toContainText(
        'Alex Rivera: New icons are ready',
      ),
    ),
  );
  await pages[0]!.getByTestId('notification-banner').tap();
  await expect(pages[0]!.getByTestId('message')).toContainText('New icons are ready');
  await expect(pages[1]!.getByRole('button', { name: /^Design team.*1 unread/ })).toBeVisible();
  expect(await countUserDocuments('pushNotifications', alex.userId)).toBe(0);
});

test('the chat does not move while someone reads older messages', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(alex, 'chat', 'Long chat');
  await submitOperations(alex, threadId, createMessageOperations(createTexts('Note', 540)));
  await shareThread(alex, threadId, maya);
  // Keeps the 540 out of the listener's first result, during which the emulator loses writes.
  await backdateThreads({ [threadId]: DAY_MS });
  const page = await openApp(alex, { threadId });
  const list = page.getByTestId('message-list');
  const getMessage = (text: string) => list.getByText(text, { exact: true });
  const jumpButton = page.getByRole('button', { name: 'Jump to latest' });

  await test.step('it opens at the latest message and follows a new one', async () => {
    await expect(getMessage('Note 540')).toBeInViewport();
    await sendMessage(maya, threadId, 'Hello');
    await expect(getMessage('Hello')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the latest message stays visible while the composer grows', async () => {
    const input = page.getByRole('textbox', { name: 'Message' });
    await input.fill('One\nTwo\nThree\nFour @');
    await page.getByRole('button', { name: 'Mention Maya Chen' }).waitFor();
    await expect(getMessage('Hello')).toBeInViewport({ ratio: 1 });
    await input.clear();
  });

  await test.step('older messages load above the one being read', async () => {
    await expect(async () => {
      await list.evaluate((element) => (element.scrollTop = 0));
      await expect(getMessage('Note 43')).toBeInViewport({ timeout: 1_000 });
    }).toPass();
    await expect(getMessage('Note 40')).toBeAttached();
    await expect(getMessage('Note 43')).toBeInViewport();
  });

  await test.step('a new message only adds a badge to the jump button', async () => {
    const box = await getMessage('Note 50').boundingBox();
    await sendMessage(maya, threadId, 'Are you there?');
    await expect(page.getByTestId('jump-to-latest').getByLabel('1 unread')).toBeVisible();
    expect(await getMessage('Note 50').boundingBox()).toEqual(box);

    await jumpButton.tap();
    await expect(getMessage('Are you there?')).toBeInViewport({ ratio: 1 });
  });
});

test('a rotation keeps the position in a long chat', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const texts = [...createTexts('Note', 300), 'A long message. '.repeat(30), 'Goodbye'];
  const threadId = await createThread(alex, 'chat', 'Long chat');
  await submitOperations(alex, threadId, createMessageOperations(texts));
  const page = await openApp(alex, { threadId });
  const list = page.getByTestId('message-list');
  const getMessage = (text: string) => list.getByText(text, { exact: true });

  async function expectInViewportAfterRotations(text: string) {
    for (const viewport of [{ width: 667, height: 375 }, PHONE.viewport]) {
      await expect(getMessage(text)).toBeInViewport();
      await page.setViewportSize(viewport);
      // The list measures its rows again over several frames.
      await page.waitForTimeout(500);
    }
    await expect(getMessage(text)).toBeInViewport();
  }

  await test.step('at the end', () => expectInViewportAfterRotations('Goodbye'));

  await test.step('at an older message', async () => {
    await list.evaluate((element) => element.scrollBy(0, -1_200));
    await getMessage('Note 270').evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await expectInViewportAfterRotations('Note 271');
  });
});

test('the owner invites an address, withdraws the invitation and changes a role', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(alex, 'tasklist', 'Groceries');
  await shareThread(alex, threadId, maya);
  const email = createUniqueEmail('Sam');
  const page = await openApp(alex, { threadId });
  await page.getByRole('button', { name: 'Share' }).tap();

  await page.getByRole('textbox', { name: 'Name or email' }).fill(email);
  await page.getByRole('button', { name: `Add ${email}` }).tap();
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  expect(await listMails(email)).toHaveLength(1);

  await page.getByRole('button', { name: `Withdraw the invitation to ${email}` }).tap();
  await expect(page.getByText('Joins as an editor at sign-in')).toBeHidden();

  await page.getByRole('button', { name: 'Change role of Maya Chen, Editor' }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Commenter/ })
    .tap();
  await expect(
    page.getByRole('button', { name: 'Change role of Maya Chen, Commenter' }),
  ).toBeVisible();
});
