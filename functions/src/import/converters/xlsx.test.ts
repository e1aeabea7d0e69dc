import { convertCells, createDocx, createXlsx, getFailure } from '../../../../tests/support/import';
import { writeWorkbook } from '../../../../tests/support/import/workbooks';

it('keeps text that looks like a formula or a number as text', async () => {
  const bytes = await writeWorkbook((sheet) => sheet.addRow(['=1+1', '007', '12']));
  const cells = await convertCells('a.xlsx', bytes);

  expect(Object.values(cells).map(({ value }) => value)).toEqual(['=1+1', '007', '12']);
});

it('shows the same calendar date in a 1904 workbook, and leaves numbers and times', async () => {
  const bytes = createXlsx(
    '<row><c r="A1" s="1"><v>35430</v></c><c r="B1"><v>35430</v></c><c r="C1" s="2"><v>0.5</v></c></row>',
    '<workbookPr date1904="1"/>',
  );

  expect(await convertCells('a.xlsx', bytes)).toMatchObject({
    A1: { value: 36892 },
    B1: { value: 35430 },
    C1: { value: 0.5 },
  });
});

it('continues a long comment in a second one', async () => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.getCell('B2').value = 1;
    sheet.getCell('B2').note = 'x'.repeat(2_500);
  });

  expect((await convertCells('a.xlsx', bytes)).B2?.comments?.map(({ length }) => length)).toEqual([
    2_000, 500,
  ]);
});

it('refuses a renamed Word document', async () => {
  expect(await getFailure('a.xlsx', createDocx(''))).toEqual({ cause: 'corrupt' });
});
