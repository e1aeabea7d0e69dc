import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';
import type { Account } from '../../../dev/client';
import { getThreadPath, loadApp } from './app';
import { closeDevicePage, createDevicePage } from './browser';

export interface OpenAppOptions extends BrowserContextOptions {
  /** Opens this thread instead of the Inbox. */
  threadId?: string;
  path?: string;
}

/** Opens the app on a new device, signed in as `account`, or signed out for `null`. */
export type OpenApp = (account: Account | null, options?: OpenAppOptions) => Promise<Page>;

interface Fixtures {
  /** Functions that run in each page of `openApp` before the app loads. */
  initScripts: (() => void)[];
  openApp: OpenApp;
}

export const test = base.extend<Fixtures>({
  initScripts: [],
  openApp: async ({ browser, initScripts }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (account, { threadId, path, ...contextOptions } = {}) => {
      const page = await createDevicePage(browser, contextOptions);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      for (const script of initScripts) await page.addInitScript(script);
      await loadApp(page, account, threadId ? getThreadPath(threadId) : path);
      return page;
    });

    for (const page of pages) await closeDevicePage(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
