import type { Locator } from '@playwright/test';
import { seedSampleData } from '../../dev/seed';
import { WINDOW_SIZE } from '../../src/sync/replica/cursor';
import { createMessageOperations, createTexts } from '../acceptance/support/lists';
import { countUserDocuments } from '../acceptance/support/pushes';
import {
  captureScreen,
  createAccount,
  createThread,
  expect,
  getThreadPath,
  goOffline,
  longPress,
  sendMessage,
  shareThread,
  stallRequests,
  submitOperations,
  tapButton,
  test,
  waitForOfflineBanner,
} from './support';

test('group chat', async ({ openApp }) => {
  const { team, threadIds } = await seedSampleData();
  const page = await openApp(team.alex, { threadId: threadIds.designChat });
  const input = page.getByRole('textbox', { name: 'Message' });
  await expect(page.getByTestId('message').first()).toBeVisible();
  await goOffline(page);
  await input.fill('Added. Going through a tunnel');
  await page.getByRole('button', { name: 'Send' }).tap();
  await waitForOfflineBanner(page);
  await captureScreen(page, 'chat-offline');

  await input.fill(
    'The brief is at https://example.com/brief and it is a long one, so take your time @',
  );
  await captureScreen(page, 'chat-mention');

  await longPress(page.getByTestId('message').getByText('Added. Going through a tunnel'));
  await captureScreen(page, 'chat-menu');

  await page.getByRole('button', { name: 'Edit' }).tap();
  await input.fill('A long message. '.repeat(240));
  await captureScreen(page, 'chat-editing');

  await input.fill(
    'Added, with a link: https://example.com/a/very/long/address/that/has/no/spaces',
  );
  await tapButton(page, 'Save changes');
  await input.fill('Wrong chat');
  await tapButton(page, 'Send');
  await longPress(page.getByTestId('message').getByText('Wrong chat'));
  await tapButton(page, 'Delete');
  await captureScreen(page, 'chat-delete');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'chat-edited');
});

test('chat beside a document, an empty chat and a notification', async ({ openApp }) => {
  const { team, threadIds } = await seedSampleData();
  const emptyChatId = await createThread(team.alex, 'chat', 'Book club');
  const page = await openApp(team.alex, {
    threadId: threadIds.launchPlan,
    permissions: ['notifications'],
  });
  await page.frameLocator('iframe').getByText('Before the beta').waitFor();
  await captureScreen(page, 'chat-preview');
  await page.getByRole('button', { name: 'Open chat' }).tap();
  await captureScreen(page, 'chat-sheet');

  await expect.poll(() => countUserDocuments('deviceTokens', team.alex.userId)).toBe(1);
  await page.goto(getThreadPath(emptyChatId));
  await page.getByText('No messages yet').waitFor();
  await sendMessage(
    team.tom,
    threadIds.designChat,
    '@Alex can you look at the icons before lunch?',
    [team.alex],
  );
  await page.getByTestId('notification-banner').waitFor();
  await captureScreen(page, 'chat-empty-notification');
});

test('many unread messages, and a message opened from search', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const maya = await createAccount('Maya Chen');
  const threadId = await createThread(
    alex,
    'chat',
    'Road trip',
    createMessageOperations(createTexts('Stop', 80)),
  );
  await shareThread(alex, threadId, maya);
  await submitOperations(maya, threadId, createMessageOperations(createTexts('Idea', 60)));
  const page = await openApp(alex, { threadId });
  const list = page.getByTestId('message-list');
  await expect(list.getByText('New', { exact: true })).toBeInViewport();
  await captureScreen(page, 'chat-unread');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('textbox', { name: 'Search everything' }).fill('Stop 33');
  await page.getByRole('button', { name: /Stop 33/ }).tap();
  await expect(list.getByText('Stop 33')).toBeInViewport();
  await captureScreen(page, 'chat-target');
});

test('a long message, and older messages that do not load', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const texts = [
    ...createTexts('Stop', WINDOW_SIZE + 20),
    'We leave at eight, so pack tonight. '.repeat(20),
  ];
  const threadId = await createThread(alex, 'chat', 'Road trip');
  await submitOperations(alex, threadId, createMessageOperations(texts));
  const page = await openApp(alex, { threadId });
  const list = page.getByTestId('message-list');
  await list.getByText('We leave at eight').waitFor();
  await captureScreen(page, 'chat-long');

  const scrollToTop = (status: Locator) =>
    expect(async () => {
      await list.evaluate((element) => (element.scrollTop = 0));
      await expect(status).toBeInViewport({ timeout: 1_000 });
    }).toPass({ timeout: 20_000 });

  await stallRequests(page, /\/Listen\/channel/, /structuredQuery/);
  const spinner = list.getByLabel('Loading older messages');
  await captureScreen(page, 'chat-older-loading', () => scrollToTop(spinner));

  await goOffline(page);
  await waitForOfflineBanner(page);
  const error = list.getByText('Couldn’t load older messages');
  await captureScreen(page, 'chat-older-failed', () => scrollToTop(error));
});
