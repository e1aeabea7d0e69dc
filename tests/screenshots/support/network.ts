import type { Page } from '@playwright/test';

/** Leaves each request that `url` and `body` match unanswered, as a stalled connection does. */
export async function stallRequests(page: Page, url: RegExp, body = /(?:)/) {
  // Chromium needs this permission to reach the emulators from a page with intercepted requests.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(url, async (route) => {
    if (!body.test(route.request().postData() ?? '')) await route.continue();
  });
}

/** The banner appears only after the app has been offline for a moment. */
export function waitForOfflineBanner(page: Page) {
  return page
    .getByRole('alert')
    .getByText(/^Offline/)
    .waitFor();
}
