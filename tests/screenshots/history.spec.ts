import { seedTripBudget } from '../../dev/seed/spreadsheets';
import type { Operation } from '../../src/domain/operations/operation';
import { createSharedDocument } from '../acceptance/support/document';
import { getCell, tapButtons } from '../acceptance/support/spreadsheet';
import {
  captureScreen,
  createAccount,
  expect,
  goOffline,
  loadAppWithoutContent,
  shareThread,
  submitOperations,
  TABLET,
  tapButton,
  test,
} from './support';

test('History of a spreadsheet, for an editor and a commenter', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const tom = await createAccount('Tom Okafor');
  const threadId = await seedTripBudget({ alex, tom, maya: tom, ines: tom });
  const page = await openApp(alex, { threadId });
  await tapButtons(page, 'Row 4', 'Delete row', 'Column B', 'More cell actions', 'Clear');
  await tapButtons(page, 'More options', 'History');
  await expect(page.getByRole('button', { name: /^You cleared/ })).toBeVisible();
  await expect(page.getByText('Row deleted')).toBeHidden();
  await captureScreen(page, 'history-spreadsheet');

  await page.setViewportSize(TABLET.viewport);
  await captureScreen(page, 'history-tablet');

  const ines = await createAccount('Inês Maria de Albuquerque e Silva');
  await shareThread(alex, threadId, ines, 'commenter');
  const commenterPage = await openApp(ines, { threadId });
  await getCell(commenterPage, 'A1').waitFor();
  await tapButtons(commenterPage, 'More options', 'History');
  await expect(commenterPage.getByRole('button', { name: /^Alex cleared/ })).toBeVisible();
  await captureScreen(commenterPage, 'history-commenter');
});

test('History that is long, and offline', async ({ openApp }) => {
  const longText = 'We considered a second venue, and dropped it because of the cost. '.repeat(8);
  const { alex, maya, threadId } = await createSharedDocument([
    { kind: 'checklist', text: 'Book the venue' },
    longText,
  ]);
  const commentIds = Array.from({ length: 260 }, (_, index) => `c${index}`);
  const collection = 'blockComments';
  await submitOperations(maya, threadId, [
    ...commentIds.flatMap((id): Operation[] => [
      { type: 'addComment', collection, id, targetId: 'b0', body: 'Done?', mentionIds: [] },
      { type: 'resolveComment', collection, id, resolved: true },
    ]),
    { type: 'deleteEntity', collection: 'blocks', id: 'b1', baseVersion: 1 },
  ]);
  const page = await openApp(alex, { threadId });
  await tapButtons(page, 'History');
  await page.getByRole('button', { name: 'Show all' }).waitFor();
  await captureScreen(page, 'history-long');

  await goOffline(page);
  const notice = page.getByText('Older changes need a connection.');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(notice).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  // Each variant changes the list's height, which would scroll the notice out of view.
  await page.evaluate(() =>
    setInterval(() => [...document.querySelectorAll('[role=alert]')].at(-1)?.scrollIntoView(), 50),
  );
  await captureScreen(page, 'history-offline');
});

test('History of a document that has not synced yet', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  await page.getByText(/^Nothing yet/).waitFor();
  await goOffline(page);
  await tapButton(page, 'New');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Document/ })
    .tap();
  await tapButtons(page, 'Done', 'History');
  await page.getByText('No history yet').waitFor();
  await captureScreen(page, 'history-empty');
});

test('a document and its History that are not on the device', async ({ openApp }) => {
  const { alex } = await createSharedDocument(['One']);
  const page = await openApp(null);
  const row = await loadAppWithoutContent(page, alex, 'Spring launch plan');

  await row.tap();
  await captureScreen(page, 'document-loading');
  await tapButtons(page, 'History');
  await captureScreen(page, 'history-loading');

  await goOffline(page);
  await page
    .getByText(/on this device yet/)
    .last()
    .waitFor();
  await captureScreen(page, 'history-not-cached');
  await tapButton(page, 'Back');
  await captureScreen(page, 'document-not-cached');
});
