import {
  createArchive,
  createXlsx,
  createXlsxParts,
  getFailure,
} from '../../../../tests/support/import';

it.each([
  ['tooManyRows', '<c r="A5001"><v>1</v></c>'],
  ['tooManyColumns', '<c r="GS1"><v>1</v></c>'],
  [
    'tooMuchText',
    `<c r="A1"><f t="shared" si="0">${'1+'.repeat(4_000)}1</f></c>${'<c r="B1"><f t="shared" si="0"/></c>'.repeat(7_000)}`,
  ],
  ['tooManyCells', '<c r="A1"><f t="array" ref="A1:XFD1048576">1</f></c>'],
])('refuses a workbook with cause %s', async (cause, cell) => {
  expect(await getFailure('a.xlsx', createXlsx(`<row>${cell}</row>`))).toMatchObject({ cause });
});

it('ignores empty formatted cells past the limits', async () => {
  const bytes = createXlsx('<row><c r="GR5000"><v>1</v></c><c r="XFD9000" s="1"/></row>');

  expect(await getFailure('a.xlsx', bytes)).toBeNull();
});

it('refuses two sheets that share one part', async () => {
  const parts = createXlsxParts('<row><c r="A1"><v>1</v></c></row>');
  const workbookXml = parts['xl/workbook.xml']!.replace(
    '</sheets>',
    '<sheet name="Copy" sheetId="2" r:id="rId1"/></sheets>',
  );
  const bytes = createArchive({ ...parts, 'xl/workbook.xml': workbookXml });
  expect(await getFailure('a.xlsx', bytes)).toEqual({ cause: 'corrupt' });
});
