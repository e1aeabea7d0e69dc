import { MAX_SIGN_IN_FAILURES } from '../../src/domain/api';
import {
  captureScreen,
  createUniqueEmail,
  DESKTOP,
  getThreadPath,
  goOffline,
  postCallable,
  readSignInCode,
  stallRequests,
  tapButton,
  test,
} from './support';

test('sign-in', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await page.getByText('Welcome to Sheaf').waitFor();
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButton(page, 'Send code');
  await codeField.fill('48');
  await captureScreen(page, 'sign-in-code');

  const code = await readSignInCode(email);
  await codeField.fill(code === '481207' ? '481208' : '481207');
  await page.getByText('Code incorrect').waitFor();
  await captureScreen(page, 'sign-in-incorrect');

  await codeField.fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Rivera');
  await captureScreen(page, 'sign-in-name');

  await tapButton(page, 'Continue');
  await page.getByText('Nothing yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await page.goto(getThreadPath('unknown'));
  await page.getByText('You don’t have access').waitFor();
  await captureScreen(page, 'thread-no-access');

  const secondPage = await page.context().newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('button', { name: 'Use here' }).waitFor();
  await captureScreen(secondPage, 'other-tab');
});

test('sign-in lock', async ({ openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await tapButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  const wrongCode = (await readSignInCode(email)) === '000000' ? '000001' : '000000';
  for (let attempt = 1; attempt < MAX_SIGN_IN_FAILURES; attempt += 1) {
    await postCallable('verifyCode', { email, code: wrongCode });
  }
  await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode);
  await page.getByText('Too many tries').waitFor();
  await captureScreen(page, 'sign-in-locked');
});

test('sign-in without a connection', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill('alex@example.com');
  await goOffline(page);
  await tapButton(page, 'Send code');
  await page.getByText('Can’t reach Sheaf').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in on a desktop, while the request runs', async ({ openApp }) => {
  const page = await openApp(null, DESKTOP);
  await stallRequests(page, /requestCode/);
  await page.getByRole('textbox', { name: 'Email address' }).fill('alex@example.com');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'desktop-sign-in');
});
