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

test('export sheet', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'spreadsheet', 'Lisbon trip budget');
  await createThread(alex, 'document', 'Spring launch plan');
  const page = await openApp(alex);
  async function openSheet(title: string) {
    await longPress(page.getByText(title));
    await page.getByRole('button', { name: 'Export' }).tap();
  }

  await openSheet('Spring launch plan');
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

  await page.getByRole('button', { name: 'Done' }).tap();
  await goOffline(page);
  await openSheet('Lisbon trip budget');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await captureScreen(page, 'export-offline');
});
