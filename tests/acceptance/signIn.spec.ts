import {
  createAccount,
  createUniqueEmail,
  expect,
  goOffline,
  goOnline,
  readSignInCode,
  signInThroughScreen,
  test,
} from './support';

const EMPTY_INBOX = 'Nothing yet — create a document or chat';

test('check 1: a new address signs in to an empty Inbox', async ({ openApp }) => {
  const page = await openApp(null);

  await signInThroughScreen(page, createUniqueEmail());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Rivera');
  await page.getByRole('button', { name: 'Continue' }).tap();

  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
  await expect(page.getByText('Welcome, Alex')).toBeVisible();
});

test('the user stays signed in after an offline restart', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('Welcome, Alex')).toBeVisible();
  await expect(page.getByText('Offline. Changes sync when you’re back.')).toBeVisible();
});

test('sign-in explains an invalid address, no connection, wrong codes and the lock', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  const emailField = page.getByRole('textbox', { name: 'Email address' });
  const codeField = page.getByRole('textbox', { name: 'Code' });
  const sendButton = page.getByRole('button', { name: 'Send code' });

  await test.step('invalid address', async () => {
    await emailField.fill('alex@');
    await sendButton.tap();
    await expect(page.getByText('Enter a valid email address')).toBeVisible();
  });

  await test.step('no connection', async () => {
    await goOffline(page);
    await emailField.fill(` ${email.toUpperCase()} `);
    await sendButton.tap();
    await expect(page.getByText('Can’t reach Sheaf')).toBeVisible();
    await goOnline(page);
    await sendButton.tap();
    await expect(page.getByText(email, { exact: true })).toBeVisible();
  });

  const code = await readSignInCode(email);
  const createWrongCode = (offset: number) =>
    `${code.slice(0, -1)}${(Number(code.at(-1)) + offset) % 10}`;

  await test.step('wrong codes', async () => {
    for (const [index, triesLeft] of ['4 tries', '3 tries', '2 tries', '1 try'].entries()) {
      await codeField.fill(createWrongCode(index + 1));
      await expect(page.getByText(`${triesLeft} left`)).toBeVisible();
      await expect(page.getByText('Code incorrect')).toBeVisible();
    }
  });

  await test.step('lock', async () => {
    await codeField.fill(createWrongCode(5));
    await expect(page.getByText(/Too many tries\. Try again in 9:\d\d/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });
});
