import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { WEB_URL } from '../../../dev/settings';
import { getChromiumPath } from '../../../dev/stack/prerequisites';
import { trackListenChannels } from './listenChannels';

const ACTION_TIMEOUT_MS = 30_000;
const NAVIGATION_TIMEOUT_MS = 120_000;
// The Firestore SDK probes a Google host after a failed connection.
const LOCAL_HOSTS_ONLY =
  '--host-resolver-rules=MAP * ~NOTFOUND,EXCLUDE localhost,EXCLUDE 127.0.0.1';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const TABLET = { viewport: { width: 820, height: 1180 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: getChromiumPath(), args: ['--disable-gpu', LOCAL_HOSTS_ONLY] };
}

const releaseFunctions = new WeakMap<Page, () => Promise<void>>();

/** Returns a blank page in a context of its own: a fresh install on a phone, by default. */
export async function createDevicePage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    ...PHONE,
    baseURL: WEB_URL,
    locale: 'en-US',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  releaseFunctions.set(page, trackListenChannels(page));
  return page;
}

/** Closes a page from `createDevicePage`, and releases its listeners in the emulator. */
export async function closeDevicePage(page: Page) {
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().close();
  await releaseFunctions.get(page)?.();
}

const APP_FILES = `${WEB_URL}/**`;

/** Airplane mode. The app's own files still load, as those of an installed app do. */
export async function goOffline(page: Page) {
  // Chromium takes an intercepted page for a public site, which needs this to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page
    .context()
    .route(APP_FILES, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.context().unrouteAll({ behavior: 'wait' });
}
