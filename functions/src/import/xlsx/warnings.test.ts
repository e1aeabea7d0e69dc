import { convertThread, createXlsx } from '../../../../tests/support/import';
import { writeWorkbook } from '../../../../tests/support/import/workbooks';
import { convertFile } from '../convertFile';

const THIN = { style: 'thin' } as const;
const FILLED_CELL = '<c r="A1"><v>1</v></c>';

async function listWarnings(bytes: Uint8Array) {
  return (await convertThread('a.xlsx', bytes)).warnings;
}

it.each([
  ['reports a line under a cell', { bottom: THIN }, ['Left out: Cell borders']],
  ['ignores a thin box', { top: THIN, right: THIN, bottom: THIN, left: THIN }, []],
])('%s', async (_, border, expected) => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.getCell('A1').value = 1;
    sheet.getCell('A1').border = border;
  });

  expect(await listWarnings(bytes)).toEqual(expected);
});

it.each([
  ['ht="60" customHeight="1"', ['Left out: Row heights']],
  ['hidden="1"', [expect.stringContaining('1 hidden row')]],
  ['hidden="true"', [expect.stringContaining('1 hidden row')]],
  ['ht="15.75" customHeight="1"', []],
  ['ht="60" customHeight="false" hidden="false"', []],
])('lists the warnings of a row with %s', async (attributes, expected) => {
  const bytes = createXlsx(`<row ${attributes}>${FILLED_CELL}</row>`);

  expect(await listWarnings(bytes)).toEqual(expected);
});

it('reports strike-through', async () => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.getCell('A1').value = 'Cancelled';
    sheet.getCell('A1').font = { strike: true };
  });

  expect(await listWarnings(bytes)).toEqual(['Left out: Lines through crossed-out text']);
});

it('ignores an empty hidden row', async () => {
  const bytes = createXlsx('<row hidden="1"/><row><c r="A2"><v>1</v></c></row>');

  expect(await listWarnings(bytes)).toEqual([]);
});

it('counts only the hidden columns that have a filled cell', async () => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.addRow([1, 2, 3]);
    for (const number of [2, 3, 4]) sheet.getColumn(number).hidden = true;
  });

  expect(await listWarnings(bytes)).toEqual([expect.stringContaining('2 hidden columns')]);
});

it('reports merged cells and hidden sheets', async () => {
  const bytes = await writeWorkbook((sheet, workbook) => {
    sheet.mergeCells('A1:B2');
    workbook.addWorksheet('Salaries', { state: 'hidden' });
  });

  expect((await convertFile('a.xlsx', bytes)).warnings).toEqual([
    { kind: 'mergedCells', count: 1 },
    { kind: 'hiddenSheets', count: 1 },
  ]);
});
