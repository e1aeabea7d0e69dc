import type { Page } from '@playwright/test';
import type { Account } from '../../../dev/client';
import { loadApp } from '../../acceptance/support';
import { getInboxRow } from '../../acceptance/support/inbox';

/** Leaves each request that `url` and `body` match unanswered, as a stalled connection does. */
export async function stallRequests(page: Page, url: RegExp, body = /(?:)/) {
  // Chromium needs this permission to reach the emulators from a page with intercepted requests.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(url, async (route) => {
    if (!body.test(route.request().postData() ?? '')) await route.continue();
  });
}

/** Signs in so that the Inbox arrives but no thread's content does. Returns the row of `title`. */
export async function loadAppWithoutContent(page: Page, account: Account, title: string) {
  // A request to this function precedes every background fetch.
  await stallRequests(page, /applyOperations/);
  await loadApp(page, account);
  const row = getInboxRow(page, title);
  await row.waitFor();
  await stallRequests(page, /\/Listen\/channel/, /structuredQuery/);
  return row;
}

/** The banner appears only after the app has been offline for a moment. */
export function waitForOfflineBanner(page: Page) {
  return page
    .getByRole('alert')
    .getByText(/^Offline/)
    .waitFor();
}
