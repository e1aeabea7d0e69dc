import type { Page } from '@playwright/test';
import { createTaskOperations, createTexts } from '../acceptance/support/lists';
import {
  captureScreen,
  createAccount,
  createThread,
  expect,
  goOffline,
  tapButton,
  test,
} from './support';

/** Replaces `text` in the values of the app's IndexedDB store. Resolves to whether it occurred. */
function replaceStoredText(page: Page, text: string, replacement: string) {
  return page.evaluate(
    async (parameters) => {
      const openRequest = indexedDB.open('sheaf');
      await new Promise((resolve) => openRequest.addEventListener('success', resolve));
      const transaction = openRequest.result.transaction('values', 'readwrite');
      const cursorRequest = transaction.objectStore('values').openCursor();
      let isFound = false;
      cursorRequest.addEventListener('success', () => {
        const cursor = cursorRequest.result;
        if (cursor?.value.includes(parameters.text)) {
          cursor.update(cursor.value.replace(parameters.text, parameters.replacement));
          isFound = true;
        }
        cursor?.continue();
      });
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
      return isFound;
    },
    { text, replacement },
  );
}

test('many matches in one thread, and a filter without threads', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const title = 'Everything to pack before the office moves to the harbour';
  await createThread(alex, 'tasklist', title, createTaskOperations(createTexts('Label box', 30)));
  const page = await openApp(alex);

  await page.getByRole('textbox', { name: 'Search everything' }).fill('box');
  await page.getByText('Show 17 more').waitFor();
  await captureScreen(page, 'inbox-search-long');

  await tapButton(page, 'Documents');
  await page.getByText('Search all types').waitFor();
  await captureScreen(page, 'inbox-search-filtered');

  await tapButton(page, 'Clear');
  await captureScreen(page, 'inbox-filter-empty');
});

test('a search of corrupt stored content', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'tasklist', 'Groceries', createTaskOperations(['Lemons']));
  const page = await openApp(alex);
  await page.getByText('0 of 1 done').waitFor();
  await goOffline(page);
  await expect.poll(() => replaceStoredText(page, '"text":"Lemons"', '"text":null')).toBe(true);
  await page.reload();

  await page.getByRole('textbox', { name: 'Search everything' }).fill('lemons');

  await page.getByText('Couldn’t search this device').waitFor();
  await captureScreen(page, 'inbox-search-failed');
});
