import { convertSheetDrafts, writeWorkbook } from '../../../../tests/support/import/workbooks';

it('keeps numbers and repeated strings on their own sheets', async () => {
  const bytes = await writeWorkbook((sheet, workbook) => {
    sheet.addRow(['Tea', -1.5, 'Tea']);
    workbook.addWorksheet('Second').addRow([7, 'Tea', 'Tea']);
  });
  expect((await convertSheetDrafts(bytes)).map(({ rows }) => rows)).toEqual([
    [[{ input: "'Tea" }, { input: -1.5 }, { input: "'Tea" }]],
    [[{ input: 7 }, { input: "'Tea" }, { input: "'Tea" }]],
  ]);
});

it('gives a repeated string its own format', async () => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.addRow(['Tea', 'Tea']).getCell(2).font = { bold: true };
  });
  const [draft] = await convertSheetDrafts(bytes);
  expect(draft?.rows).toEqual([[{ input: "'Tea" }, { input: "'Tea", format: { bold: true } }]]);
});

it('keeps the link of a repeated string', async () => {
  const hyperlink = 'https://example.com/';
  const bytes = await writeWorkbook((sheet) => sheet.addRow(['Site', { text: 'Site', hyperlink }]));
  const [draft] = await convertSheetDrafts(bytes);
  expect(draft?.rows).toEqual([[{ input: "'Site" }, { input: "'Site", note: hyperlink }]]);
});
