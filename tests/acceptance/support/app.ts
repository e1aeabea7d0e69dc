import type { Page } from '@playwright/test';
import { type Account, readSignInCode } from '../../../dev/client';

export function getThreadPath(threadId: string) {
  return `/thread/${threadId}`;
}

/** Fills in the sign-in screen that `page` shows, with the code from the SMTP catcher. */
export async function signInThroughScreen(page: Page, email: string) {
  const emailField = page.getByRole('textbox', { name: 'Email address' });
  await emailField.fill(email);
  await emailField.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
  await codeField.waitFor({ state: 'detached' });
}

/** Loads the app at `path`, and signs in if an account is given. */
export async function loadApp(page: Page, account: Account | null, path = '/') {
  await page.goto(path);
  if (account) await signInThroughScreen(page, account.email);
}
