import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readPdfPages } from '../support/export/readPdf';
import { toBlockFields } from '../support/export/threadContent';
import { createAccount, createThread, expect, longPress, test } from './support';
import { downloadFile } from './support/files';

async function exportThread(page: Page, title: string, format: RegExp) {
  await longPress(page.getByText(title, { exact: true }));
  await page.getByRole('button', { name: 'Export' }).tap();
  const file = await downloadFile(page.getByRole('button', { name: format }));
  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  return file;
}

test('check 9: a document exports as a PDF, and a spreadsheet as Excel with its values', async ({
  openApp,
}) => {
  const alex = await createAccount('Alex Rivera');
  await createThread(alex, 'document', 'Launch plan', [
    {
      type: 'saveBlock',
      id: 'text',
      fields: toBlockFields({ text: '안녕하세요, Привет, 你好' }, 1),
    },
  ]);
  await createThread(alex, 'spreadsheet', 'Budget', [
    { type: 'saveSheet', id: 'costs', fields: { name: 'Costs', order: 1 } },
    { type: 'saveCell', id: 'costs-A1', fields: { raw: '40' } },
    { type: 'saveCell', id: 'costs-A2', fields: { raw: '=A1+2' } },
  ]);
  const page = await openApp(alex);

  const pdf = await exportThread(page, 'Launch plan', /^PDF/);
  expect(pdf.name).toBe('Launch plan.pdf');
  expect(readPdfPages(pdf.bytes)[0]).toContain('안녕하세요, Привет, 你好');

  const workbook = await exportThread(page, 'Budget', /^Excel/);
  expect(workbook.name).toBe('Budget.xlsx');
  const sheetXml = strFromU8(unzipSync(workbook.bytes)['xl/worksheets/sheet1.xml']!);
  expect(sheetXml).toMatch(/r="A1"[^>]*><v>40<\/v>.*r="A2"[^>]*><f>A1\+2<\/f><v>42<\/v>/);
});
