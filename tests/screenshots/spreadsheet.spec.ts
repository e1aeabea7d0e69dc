import type { Page } from '@playwright/test';

import { seedTripBudget } from '../../dev/seed/spreadsheets';
import type { Operation } from '../../src/domain/operations/operation';
import { createSharedDocument, getEditor } from '../acceptance/support/document';
import {
  getButton,
  getCell,
  getFormulaBar,
  selectKeyboard,
  tapButtons,
} from '../acceptance/support/spreadsheet';
import {
  captureScreen,
  createAccount,
  createThread,
  DESKTOP,
  dragByTouch,
  expect,
  goOffline,
  loadAppWithoutContent,
  longPress,
  shareThread,
  submitOperations,
  TABLET,
  test,
  waitForOfflineBanner,
} from './support';

const EVENT_DELAY_MS = 200;

async function createTripBudget() {
  const alex = await createAccount('Alex Rivera');
  const tom = await createAccount('Tom Okafor');
  return { alex, threadId: await seedTripBudget({ alex, tom, maya: tom, ines: tom }) };
}

/** The smaller variants scroll the grid to its selection, so the offsets are restored afterwards. */
async function captureGrid(page: Page, name: string) {
  const restoreScroll = await page.getByTestId('sheet-grid').evaluateHandle((grid) => {
    const scrollers = [...grid.querySelectorAll('[data-testid^="grid-"]')];
    const offsets = scrollers.map(({ scrollLeft, scrollTop }) => ({ scrollLeft, scrollTop }));
    return () => scrollers.forEach((scroller, index) => Object.assign(scroller, offsets[index]));
  });
  await captureScreen(page, name);
  // The grid learns of the restored window size and offsets from throttled events.
  await page.waitForTimeout(EVENT_DELAY_MS);
  await restoreScroll.evaluate((restore) => restore());
  await page.waitForTimeout(EVENT_DELAY_MS);
}

test('spreadsheet keyboards', async ({ openApp }) => {
  const { alex, threadId } = await createTripBudget();
  const page = await openApp(alex, { threadId });
  await getCell(page, 'D7').tap();
  await captureGrid(page, 'spreadsheet-selected');

  await getCell(page, 'D7').tap();
  await captureGrid(page, 'spreadsheet-numeric');
  await tapButtons(page, 'Cancel edit');

  await getCell(page, 'B7').tap();
  await selectKeyboard(page, 'Functions');
  await captureGrid(page, 'spreadsheet-functions');
  await tapButtons(page, 'Search');
  await page.getByPlaceholder('Search by name').fill('average');
  await captureGrid(page, 'spreadsheet-function-search');
  await page.getByPlaceholder('Search by name').fill('sumif');
  await page.getByPlaceholder('Search by name').press('Enter');
  await dragByTouch(getCell(page, 'B2'), { x: 0, y: 176 });
  await tapButtons(page, 'Comma');
  await getCell(page, 'C3').tap();
  await captureGrid(page, 'spreadsheet-picking');

  await tapButtons(page, 'Backspace', 'Backspace', 'Confirm');
  await selectKeyboard(page, 'Move');
  await captureGrid(page, 'spreadsheet-error-and-move');

  await selectKeyboard(page, 'ABC');
  await page.getByRole('textbox', { name: 'Formula bar' }).fill('=SU');
  await captureGrid(page, 'spreadsheet-text');

  await selectKeyboard(page, '123');
  await page.setViewportSize({ width: 740, height: 360 });
  await captureScreen(page, 'spreadsheet-landscape');
});

test('spreadsheet ranges, formats and comments', async ({ openApp }) => {
  const { alex, threadId } = await createTripBudget();
  const page = await openApp(alex, { threadId });
  await getCell(page, 'C2').tap();
  await dragByTouch(page.getByTestId('selection-handle-end'), { x: 0, y: 176 });
  await captureGrid(page, 'spreadsheet-range');

  await tapButtons(page, 'Format');
  await page.getByRole('radio', { name: 'Fill, yellow' }).tap();
  await page.getByRole('radio', { name: 'Text color, red' }).tap();
  await captureGrid(page, 'spreadsheet-format');

  await tapButtons(page, 'Close formatting', 'More cell actions');
  await captureGrid(page, 'spreadsheet-actions');
  await tapButtons(page, 'Freeze first row', 'Column B');
  await captureGrid(page, 'spreadsheet-column');

  await longPress(getCell(page, 'C3'));
  await tapButtons(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Per night, with the city tax.');
  await tapButtons(page, 'Save');
  await captureGrid(page, 'spreadsheet-comments');

  await tapButtons(page, 'Close', 'Add sheet');
  await page.getByRole('tab', { name: 'Sheet2' }).tap();
  await captureScreen(page, 'spreadsheet-tab-menu');
  await tapButtons(page, 'Close', 'More cell actions', 'Find');
  await page.getByRole('textbox', { name: 'Find in cells' }).fill('112');
  await captureScreen(page, 'spreadsheet-find');
});

test('spreadsheet for a commenter and on a desktop', async ({ openApp }) => {
  const { alex, threadId } = await createTripBudget();
  const ines = await createAccount('Ines Silva');
  await shareThread(alex, threadId, ines, 'commenter');
  const phone = await openApp(ines, { threadId });
  await getCell(phone, 'D3').tap();
  await captureScreen(phone, 'spreadsheet-commenter');

  const desktop = await openApp(alex, { ...DESKTOP, threadId });
  await getCell(desktop, 'D7').click();
  await getButton(desktop, 'Copy').waitFor();
  await captureScreen(desktop, 'spreadsheet-desktop');
  await desktop.setViewportSize(TABLET.viewport);
  await getButton(desktop, 'Show keyboard').click();
  await captureScreen(desktop, 'spreadsheet-tablet');
});

test('spreadsheet that is empty, and one with frozen lines', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const emptyPage = await openApp(alex, {
    threadId: await createThread(alex, 'spreadsheet', 'Untitled spreadsheet'),
  });
  await getButton(emptyPage, 'Equals').waitFor();
  await captureScreen(emptyPage, 'spreadsheet-empty');

  const cells = [...'ABCDEFG'].flatMap((columnId, columnIndex) =>
    Array.from({ length: 30 }, (_, rowIndex): Operation => {
      const heading = rowIndex === 0 ? `Week ${columnIndex}` : `Store ${rowIndex}`;
      const raw =
        rowIndex === 0 || columnIndex === 0 ? heading : String(rowIndex * columnIndex * 37);
      return { type: 'saveCell', id: `sales-${columnId}${rowIndex + 1}`, fields: { raw } };
    }),
  );
  const threadId = await createThread(
    alex,
    'spreadsheet',
    'Weekly sales of every store this spring',
    [
      {
        type: 'saveSheet',
        id: 'sales',
        fields: { name: 'Sales', order: 1, isFirstRowFrozen: true, isFirstColumnFrozen: true },
      },
      ...cells,
      { type: 'saveCell', id: 'sales-D32', fields: { raw: 'Long text runs over empty cells' } },
    ],
  );
  const page = await openApp(alex, { threadId });
  await dragByTouch(getCell(page, 'C12'), { x: 0, y: -400 });
  await dragByTouch(getCell(page, 'C20'), { x: -190, y: 0 });
  await tapButtons(page, 'Column D');
  await dragByTouch(page.getByRole('slider', { name: 'Width of column D' }), { x: 40, y: 0 });
  await expect(getCell(page, 'D20')).toHaveCSS('width', '126px');
  await dragByTouch(getCell(page, 'D20'), { x: 0, y: -320 });
  await getCell(page, 'D24').tap();
  await dragByTouch(page.getByTestId('selection-handle-end'), { x: 60, y: 132 });
  await captureScreen(page, 'spreadsheet-frozen');
});

test('embedded spreadsheet that is removed, after a long formula', async ({ openApp }) => {
  const { alex, maya, threadId } = await createSharedDocument(
    [{ kind: 'sheetEmbed', sheetId: 'costs' }],
    [
      { type: 'saveSheet', id: 'costs', fields: { name: 'Launch costs', order: 1 } },
      { type: 'saveCell', id: 'costs-A1', fields: { raw: '1234567890123' } },
    ],
  );
  const page = await openApp(alex, { threadId });
  await getEditor(page).getByRole('button', { name: 'Open Launch costs' }).tap();
  await getCell(page, 'B2').tap();
  await getFormulaBar(page).fill(
    '=IF(SUMIFS(C3:C9,A3:A9,"Video",B3:B9,">100")>AVERAGE(D3:D9),"Over budget",XLOOKUP(A1,A3:A9,',
  );
  await captureScreen(page, 'spreadsheet-long-formula');
  await tapButtons(page, 'Cancel edit');

  await submitOperations(maya, threadId, [
    { type: 'deleteEntity', collection: 'sheets', id: 'costs' },
  ]);
  await page.getByText('This spreadsheet was removed').waitFor();
  await captureScreen(page, 'spreadsheet-removed');
});

test('spreadsheet that is offline', async ({ openApp }) => {
  const { alex, threadId } = await createTripBudget();
  const page = await openApp(alex, { threadId });
  await getCell(page, 'B3').tap();
  await goOffline(page);
  await tapButtons(page, 'Show keyboard', '5', 'Enter');
  await waitForOfflineBanner(page);
  await captureScreen(page, 'spreadsheet-offline');
});

test('spreadsheet that refuses a formula', async ({ openApp }) => {
  const { alex, threadId } = await createTripBudget();
  const page = await openApp(alex, { threadId });
  await tapButtons(page, 'Show keyboard');
  await selectKeyboard(page, '123');
  await getFormulaBar(page).fill(`=${'1+'.repeat(4_000)}1`);
  await tapButtons(page, 'Confirm');
  await page.getByText('A formula can have up to').waitFor();
  await captureScreen(page, 'spreadsheet-refused');
});

test('spreadsheet whose cells have not arrived', async ({ openApp }) => {
  const { alex } = await createTripBudget();
  const page = await openApp(null);
  const row = await loadAppWithoutContent(page, alex, 'Lisbon trip budget');

  await row.tap();
  await captureScreen(page, 'spreadsheet-loading');
  await goOffline(page);
  await page
    .getByText(/on this device yet/)
    .last()
    .waitFor();
  await captureScreen(page, 'spreadsheet-not-cached');
});

test('spreadsheet with long content, and one without sheets', async ({ openApp }) => {
  const alex = await createAccount('Alex Rivera');
  const names = ['Guest list and seating for the reception', 'Suppliers', 'Payments due', 'Gifts'];
  const note = 'Ask about the vegetarian menu and a high chair before the end of May. '.repeat(6);
  const threadId = await createThread(alex, 'spreadsheet', 'Wedding', [
    ...names.map((name, order): Operation => ({
      type: 'saveSheet',
      id: `sheet${order}`,
      fields: { name, order },
    })),
    {
      type: 'saveCell',
      id: 'sheet0-A1',
      fields: { raw: 'The Rivera-Fitzgerald family from Porto', note },
    },
    { type: 'saveCell', id: 'sheet0-B1', fields: { raw: '4' } },
  ]);
  const page = await openApp(alex, { threadId });
  await getCell(page, 'A1').waitFor();
  await captureScreen(page, 'spreadsheet-long-content');
  await longPress(getCell(page, 'A1'));
  await captureScreen(page, 'spreadsheet-long-note');
  await tapButtons(page, 'Close');

  await page.getByRole('tab', { name: names[0] }).tap();
  await tapButtons(page, 'Rename sheet');
  await page.getByRole('textbox', { name: 'Sheet name' }).fill('Gifts');
  await tapButtons(page, 'Save');
  await captureScreen(page, 'spreadsheet-rename-error');

  await submitOperations(
    alex,
    threadId,
    names.map((_, order) => ({ type: 'deleteEntity', collection: 'sheets', id: `sheet${order}` })),
  );
  await page.getByText('No sheets here').waitFor();
  await captureScreen(page, 'spreadsheet-no-sheets');
});
