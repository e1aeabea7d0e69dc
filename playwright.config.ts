import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './tests/acceptance/support/browser';

// The tests need the local stack, which `npm test` and `npm run test:acceptance` start.
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  // The first call of each function starts a process in the emulator.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
});
