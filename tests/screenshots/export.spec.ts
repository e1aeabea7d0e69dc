import {
  captureScreen,
  createAccount,
  createThread,
  expect,
  goOffline,
  longPress,
  test,
} from './support';

const EXPORT_URL = '**/exportThread';
const OPERATIONS_URL = '**/applyOperations';

test('export sheet', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'spreadsheet', 'Lisbon trip budget');
  await createThread(alex, 'document', 'Spring launch plan');
  const page = await openApp(alex);
  async function runThreadAction(title: string, action: string) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await longPress(page.getByText(title, { exact: true }));
    await page.getByRole('button', { name: action }).tap();
  }

  await runThreadAction('Spring launch plan', 'Export');
  await captureScreen(page, 'export-formats');

  const heldRoute = new Promise<{ abort(): Promise<void> }>((resolve) =>
    page.route(EXPORT_URL, resolve),
  );
  await page.getByRole('button', { name: /^PDF/ }).tap();
  const route = await heldRoute;
  await captureScreen(page, 'export-creating');
  await route.abort();
  await page.unroute(EXPORT_URL);
  await captureScreen(page, 'export-failed');

  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  await captureScreen(page, 'export-ready');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: 'Download again' }).tap();
  await expect(page.getByText(/hand the file over/)).toBeVisible();
  await captureScreen(page, 'export-not-delivered');

  await page.getByRole('button', { name: 'Done' }).tap();
  await runThreadAction('Spring launch plan', 'Export');
  await page.route(EXPORT_URL, (refusedRoute) =>
    refusedRoute.fulfill({ status: 400, json: { error: { details: 'tooManyCells' } } }),
  );
  await page.getByRole('button', { name: /^PDF/ }).tap();
  await expect(page.getByText(/too many to put on pages/)).toBeVisible();
  await captureScreen(page, 'export-refused');

  await page.getByRole('button', { name: 'Close' }).tap();
  // The request gets no answer, so the new title stays pending.
  await page.route(OPERATIONS_URL, () => {});
  await runThreadAction('Spring launch plan', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Summer launch plan');
  await page.getByRole('textbox', { name: 'Title' }).press('Enter');
  await runThreadAction('Summer launch plan', 'Export');
  await page.getByRole('button', { name: /^Word/ }).tap();
  await expect(page.getByText('Saving your latest edits…')).toBeVisible();
  await captureScreen(page, 'export-syncing');

  await page.getByRole('button', { name: 'Close' }).tap();
  await goOffline(page);
  await runThreadAction('Lisbon trip budget', 'Export');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'export-offline');
});

test('export of a thread with a long title', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const title =
    'Everything to pack, book and cancel before the family moves to Lisbon in the spring';
  await createThread(alex, 'tasklist', title);
  const page = await openApp(alex);

  await longPress(page.getByText(title));
  await page.getByRole('button', { name: 'Export' }).tap();
  await page.getByRole('button', { name: /^Word/ }).tap();
  await expect(page.getByText(/^Downloaded/)).toBeVisible();
  await captureScreen(page, 'export-long-title');
});
