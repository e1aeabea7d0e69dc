import { seedSampleData } from '../../dev/seed';
import {
  captureScreen,
  createAccount,
  createThread,
  createUniqueEmail,
  expect,
  getThreadPath,
  listMails,
  test,
} from './support';

test('the sample data of npm run dev', async ({ openApp }) => {
  const { team, threadIds } = await seedSampleData();
  const page = await openApp(team.alex);
  await expect(page.getByText('Can we move the beta up a week?')).toBeVisible();
  await expect(page.getByText(/Maya commented/)).toBeVisible();
  await captureScreen(page, 'sample-inbox');

  const editor = page.frameLocator('iframe');
  for (const [name, threadId, content] of [
    ['document', threadIds.launchPlan, editor.getByText('$10,500')],
    ['spreadsheet', threadIds.tripBudget, page.getByText('€1,156.80')],
    ['tasks', threadIds.groceries, page.getByText('Coffee beans')],
    ['chat', threadIds.designChat, page.getByText('New icons are ready to look at')],
  ] as const) {
    await page.goto(getThreadPath(threadId));
    await expect(content).toBeVisible();
    await captureScreen(page, `sample-${name}`);
  }
});

test('the mails', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const threadId = await createThread(alex, 'document', 'Spring launch plan');
  const email = createUniqueEmail('Maya');
  await alex.call('addMember', { threadId, email, role: 'editor' });
  const page = await openApp(null, { path: 'about:blank' });

  for (const [name, recipient] of [
    ['code', alex.email],
    ['invitation', email],
  ] as const) {
    const [mail] = await listMails(recipient);
    await page.setContent(mail!.html);
    await captureScreen(page, `mail-${name}`);
  }
});
