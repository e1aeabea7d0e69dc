import {
  createAccount,
  createThread,
  DESKTOP,
  expect,
  getThreadPath,
  PHONE,
  TABLET,
  test,
} from './support';
import { getInboxRow } from './support/inbox';

test('a tablet shows the Inbox beside the thread, and resizing keeps the thread and its draft', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'tasklist', 'Groceries');
  const page = await openApp(alex, TABLET);
  const inboxHeading = page.getByRole('heading', { name: 'Inbox' });
  const taskField = page.getByRole('textbox', { name: 'Add a task' });
  const chatColumn = page.getByRole('complementary', { name: 'Chat' });

  await getInboxRow(page, 'Groceries').tap();
  await taskField.fill('Oat mi');
  await expect(inboxHeading).toBeVisible();
  await expect(chatColumn).toBeHidden();

  await page.setViewportSize({ width: TABLET.viewport.height, height: TABLET.viewport.width });
  await expect(chatColumn).toBeVisible();
  await expect(taskField).toHaveValue('Oat mi');

  await page.setViewportSize(PHONE.viewport);
  await expect(inboxHeading).toBeHidden();
  await expect(taskField).toHaveValue('Oat mi');
});

test('the desktop client has links, history, keyboard input and one active tab', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  const listId = await createThread(alex, 'tasklist', 'Groceries');
  const chatId = await createThread(alex, 'chat', 'Design team');
  const page = await openApp(alex, { ...DESKTOP, threadId: listId });
  const chatColumn = page.getByRole('complementary', { name: 'Chat' });

  await test.step('a link opens its thread after sign-in', async () => {
    await expect(page).toHaveTitle('Groceries · Sheaf');
  });

  await test.step('Enter sends a message, and Shift+Enter starts a line', async () => {
    await chatColumn.getByRole('textbox').fill('Two things');
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('first, milk');
    await page.keyboard.press('Enter');
    await expect(chatColumn.getByRole('textbox')).toHaveValue('');
    await expect(chatColumn.getByText('Two things first, milk')).toBeVisible();
  });

  await test.step('a right click opens a menu that takes the focus and closes on Escape', async () => {
    await getInboxRow(page, 'Groceries').click({ button: 'right' });
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('the back button returns to the previous thread', async () => {
    await getInboxRow(page, 'Design team').click();
    await expect(page).toHaveURL(getThreadPath(chatId));
    await page.goBack();
    await expect(page).toHaveURL(getThreadPath(listId));
    await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeVisible();
  });

  await test.step('search runs beside the open thread', async () => {
    await page.getByRole('textbox', { name: 'Search everything' }).fill('milk');
    await expect(
      page.getByRole('button', { name: 'Alex Rivera Two things first, milk', exact: true }),
    ).toBeVisible();
  });

  await test.step('a second tab takes over the stored data', async () => {
    const secondPage = await page.context().newPage();
    await secondPage.goto(getThreadPath(listId));
    await secondPage.getByRole('button', { name: 'Use here' }).click();
    await expect(secondPage.getByRole('complementary').getByText('Two things')).toBeVisible();
    await expect(page.getByText('Sheaf is open in another tab')).toBeVisible();
  });
});
