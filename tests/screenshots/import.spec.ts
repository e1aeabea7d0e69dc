import ExcelJS from 'exceljs';

import { chooseImportFile, IMPORT_REQUESTS } from '../support/import/chooseFile';
import { createEnex, createNote } from '../support/import/enexFiles';
import {
  captureScreen,
  createAccount,
  DESKTOP,
  goOffline,
  goOnline,
  TABLET,
  test,
} from './support';

const NOTE_TITLES = [
  'Sourdough starter',
  'Lisbon, what to see and where to eat in May',
  'Gift ideas',
];

async function createBudget() {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Budget', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = [{ width: 22 }, { width: 14, style: { numFmt: '$#,##0.00' } }, { width: 12 }];
  sheet.addRow(['Item', 'Cost', 'Due']).font = { bold: true };
  sheet.addRow(['Flights', 378, new Date('2027-05-03')]);
  sheet.addRow(['Hotel', 450, new Date('2027-05-04')]);
  sheet.addRow(['Total', { formula: 'SUM(B2:B3)', result: 828 }]);
  sheet.addRow(['With tax', { formula: 'B4*TaxRate', result: 910.8 }]);
  sheet.mergeCells('A7:C7');
  sheet.getCell('B3').note = 'Breakfast included';
  sheet.getCell('A2').dataValidation = { type: 'list', formulae: ['"Flights,Hotel"'] };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

test('import', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  const tapButton = (name: string) => page.getByRole('button', { name }).tap();
  const captureWithText = async (text: string, name: string) => {
    await page.getByText(text, { exact: true }).first().waitFor();
    await captureScreen(page, name);
  };

  await tapButton('Import a file');
  await captureWithText('Bring your files with you', 'import');
  await goOffline(page);
  await captureWithText('Needs a connection', 'import-offline');
  await goOnline(page);

  await chooseImportFile(page, 'Orders 2026.csv', 'a,1\n'.repeat(5_001));
  await captureWithText('Could not read this file', 'import-refused');

  const legacyFile = Buffer.from('Name;City\nZoë Müller;Köln\nJosé Muñoz;Málaga', 'latin1');
  await chooseImportFile(page, 'Members.csv', legacyFile);
  await captureWithText('Which one looks right?', 'import-encoding');

  const heldRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route(IMPORT_REQUESTS, (route) => resolve(() => route.abort()));
  });
  const body = '<en-media type="image/png"/><en-crypt>RU5DMA==</en-crypt>';
  const notes = NOTE_TITLES.map((title) => createNote(title, body));
  await chooseImportFile(
    page,
    'Family notebook, exported from Evernote in 2026.enex',
    createEnex(...notes),
  );
  await captureWithText('Uploading', 'import-progress');
  await tapButton('Back');
  await captureWithText('Stop importing?', 'import-leave');
  await tapButton('Keep going');

  const abortRequest = await heldRoute;
  await abortRequest();
  await captureWithText('The import didn’t finish', 'import-interrupted');
  await page.unrouteAll();
  await tapButton('Try again');
  await captureWithText('3 documents are ready', 'import-summary-notes');

  await chooseImportFile(page, 'Lisbon trip budget.xlsx', await createBudget());
  await captureWithText('Your spreadsheet is ready', 'import-summary-workbook');
  await page.getByRole('button', { name: 'Open spreadsheet' }).tap();
  await captureWithText('$828.00', 'import-opened-workbook');
});

test('import of a long notebook', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'));
  const notes = Array.from({ length: 45 }, (_, index) => createNote(`Week ${index + 1}`, 'Notes'));
  await page.getByRole('button', { name: 'Import a file' }).tap();
  await chooseImportFile(page, 'Weekly notes.enex', createEnex(...notes));
  await page.getByText('and 25 more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-summary-long');
});

test('import on large screens', async ({ openApp }) => {
  const page = await openApp(await createAccount('Alex Rivera'), TABLET);
  await page.getByRole('button', { name: 'Import a file' }).tap();
  for (const { viewport } of [TABLET, DESKTOP]) {
    await page.setViewportSize(viewport);
    await captureScreen(page, 'import');
  }
});
