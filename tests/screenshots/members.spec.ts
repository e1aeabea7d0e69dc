import { seedSampleData } from '../../dev/seed';
import {
  captureScreen,
  createAccount,
  createThread,
  createUniqueEmail,
  goOffline,
  shareThread,
  stallRequests,
  tapButton,
  test,
  waitForOfflineBanner,
} from './support';

test('Share, Members and New group chat', async ({ openApp }) => {
  const { team, threadIds } = await seedSampleData();
  const threadId = await createThread(team.alex, 'document', 'Spring launch plan');
  await team.alex.call('addMember', { threadId, email: team.maya.email, role: 'editor' });
  await team.alex.call('addMember', { threadId, email: team.ines.email, role: 'commenter' });
  await team.alex.call('addMember', { threadId, email: createUniqueEmail('Sam'), role: 'editor' });
  const page = await openApp(team.alex, { threadId });
  await page.getByRole('button', { name: 'Share' }).tap();
  await page.getByText('Invited · 1').waitFor();
  await captureScreen(page, 'share');

  const searchField = page.getByRole('textbox', { name: 'Name or email' });
  await searchField.fill('Zed');
  await captureScreen(page, 'share-no-matches');

  await searchField.fill('to');
  await page.getByRole('button', { name: 'Add Tom Okafor' }).waitFor();
  await captureScreen(page, 'share-search');
  await page.getByRole('button', { name: /^Change role of Maya/ }).tap();
  await captureScreen(page, 'share-role');

  await page.goto('/');
  await page.getByRole('button', { name: 'New', exact: true }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Group chat/ })
    .tap();
  await tapButton(page, 'Create chat');
  await captureScreen(page, 'new-chat-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Book club');
  await page.getByRole('button', { name: 'Add Maya Chen' }).tap();
  await captureScreen(page, 'new-chat');

  const memberPage = await openApp(team.tom, { threadId: threadIds.launchPlan });
  await memberPage.getByRole('button', { name: 'Members' }).tap();
  await captureScreen(memberPage, 'members-read-only');
});

test('Share and New group chat with long names, offline', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const member = await createAccount('Maria-Alexandra Fitzgerald de Albuquerque');
  const threadId = await createThread(
    alex,
    'tasklist',
    'Everything to pack for three weeks in Portugal',
  );
  await shareThread(alex, threadId, member, 'commenter');
  const page = await openApp(alex, { threadId });
  await tapButton(page, 'Share');
  await page.getByText('Members · 2').waitFor();
  await goOffline(page);
  const searchField = page.getByRole('textbox', { name: 'Name or email' });
  await searchField.fill('sam@example.com');
  await searchField.press('Enter');
  await waitForOfflineBanner(page);
  await captureScreen(page, 'share-offline');

  await page.getByRole('button', { name: /^Change role/ }).tap();
  await tapButton(page, 'Remove from this task list');
  await captureScreen(page, 'share-remove');

  await page.goto('/new-chat');
  await page.getByRole('textbox', { name: 'Name' }).fill('Portugal');
  await page.getByRole('button', { name: /^Add Maria/ }).tap();
  await tapButton(page, 'Create chat');
  await captureScreen(page, 'new-chat-offline');
});

test('a new group chat whose members could not be added', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'), { path: '/new-chat' });
  await stallRequests(page, /addMember/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Book club');
  await page.getByRole('textbox', { name: 'Members' }).fill('sam@example.com');

  await tapButton(page, 'Create chat');

  await page.getByText('some people couldn’t be added').waitFor();
  await captureScreen(page, 'new-chat-incomplete');
});
