import ExcelJS from 'exceljs';

import { convertFile } from '../convertFile';

async function convertWorkbook(fillWorkbook: (workbook: ExcelJS.Workbook) => void) {
  const workbook = new ExcelJS.Workbook();
  fillWorkbook(workbook);
  const { threads } = await convertFile('a.xlsx', Buffer.from(await workbook.xlsx.writeBuffer()));
  return threads[0]!.sheets;
}

it('keeps numbers and repeated strings on their own sheets', async () => {
  const sheets = await convertWorkbook((workbook) => {
    workbook.addWorksheet('First').addRow(['Tea', -1.5, 'Tea']);
    workbook.addWorksheet('Second').addRow([7, 'Tea', 'Tea']);
  });

  expect(sheets.map(({ rows }) => rows)).toEqual([
    [[{ input: "'Tea" }, { input: -1.5 }, { input: "'Tea" }]],
    [[{ input: 7 }, { input: "'Tea" }, { input: "'Tea" }]],
  ]);
});

it('gives a repeated string its own format', async () => {
  const [sheet] = await convertWorkbook((workbook) => {
    workbook.addWorksheet('Data').addRow(['Tea', 'Tea']).getCell(2).font = { bold: true };
  });

  expect(sheet?.rows).toEqual([[{ input: "'Tea" }, { input: "'Tea", format: { bold: true } }]]);
});

it('keeps the link of a repeated string', async () => {
  const hyperlink = 'https://example.com/';
  const [sheet] = await convertWorkbook((workbook) => {
    workbook.addWorksheet('Data').addRow(['Site', { text: 'Site', hyperlink }]);
  });

  expect(sheet?.rows).toEqual([[{ input: "'Site" }, { input: "'Site", note: hyperlink }]]);
});
