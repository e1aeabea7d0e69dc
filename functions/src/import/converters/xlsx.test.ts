import ExcelJS from 'exceljs';

import { CELL_COLORS } from '../../../../src/domain/fields';
import {
  convertCells,
  convertThread,
  createDocx,
  createXlsx,
  getFailure,
} from '../../../../tests/support/import';
import { CELL_FILL_COLORS, CELL_TEXT_COLORS } from '../../export/colors';
import { convertFile } from '../convertFile';

async function writeWorkbook(fill: (sheet: ExcelJS.Worksheet, workbook: ExcelJS.Workbook) => void) {
  const workbook = new ExcelJS.Workbook();
  fill(workbook.addWorksheet('Data'), workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

async function convertSheetDraft(bytes: Uint8Array) {
  return (await convertFile('a.xlsx', bytes)).threads[0]!.sheets[0]!;
}

describe('formulas', () => {
  it('recalculates a formula across sheets', async () => {
    const bytes = await writeWorkbook((sheet, workbook) => {
      workbook.addWorksheet('Q1 costs').addRow([2, 3]);
      sheet.getCell('A1').value = { formula: "SUM('Q1 costs'!A1:B1)", result: 999 };
    });

    expect((await convertThread('a.xlsx', bytes)).sheets).toMatchObject([
      { name: 'Data', cells: { A1: { raw: "=SUM('Q1 costs'!A1:B1)", value: 5 } } },
      { name: 'Q1 costs' },
    ]);
  });

  it('keeps the cached value of a formula that it cannot calculate, and reports it', async () => {
    const bytes = createXlsx(
      '<row><c r="A1"><f>TaxRate*2</f><v>8</v></c><c r="B1"><f>A1+1</f><v>9</v></c></row>',
    );
    const { sheets, warnings } = await convertThread('a.xlsx', bytes);

    expect(sheets[0]?.cells).toMatchObject({
      A1: { raw: '=TaxRate*2', value: 8 },
      B1: { value: 9 },
    });
    expect(warnings).toEqual([expect.stringContaining('1 formula')]);
  });

  it('calculates a formula that uses a named range', async () => {
    const bytes = createXlsx(
      '<row><c r="A1"><v>4</v></c><c r="B1"><f>taxrate*2&amp;"TaxRate"</f><v>0</v></c></row>',
      '<definedNames><definedName name="TaxRate">Data!$A$1</definedName></definedNames>',
    );

    expect(await convertCells('a.xlsx', bytes)).toMatchObject({
      B1: { raw: '=Data!$A$1*2&"TaxRate"', value: '8TaxRate' },
    });
  });

  it.each(['Data!A1', 'Data!$A$1+1'])('keeps the cached value when a name is %s', async (value) => {
    const bytes = createXlsx(
      '<row><c r="A1"><v>4</v></c><c r="B1"><f>Rate*2</f><v>7</v></c></row>',
      `<definedNames><definedName name="Rate">${value}</definedName></definedNames>`,
    );

    expect(await convertCells('a.xlsx', bytes)).toMatchObject({ B1: { raw: '=Rate*2', value: 7 } });
  });

  it.each([
    ['SUM(Costs[Unit price])', '=SUM($B$2:$B$3)', 30],
    ['Costs[[#This Row],[Unit price]]*2', '=$B2*2', 20],
    ['Costs[[#Totals],[Unit price]]', '=$B$4', 30],
    ['VLOOKUP("Ads",Costs,2,FALSE)', '=VLOOKUP("Ads",$A$2:$B$3,2,FALSE)', 20],
    ['ROWS(Costs[#All])', '=ROWS($A$1:$B$4)', 4],
    ['SUM(Costs[Missing])', '=SUM(Costs[Missing])', 999],
  ])('imports the table reference in %s as %s', async (formula, raw, value) => {
    const bytes = await writeWorkbook((sheet) => {
      sheet.addTable({
        name: 'Costs',
        ref: 'A1',
        totalsRow: true,
        columns: [{ name: 'Item' }, { name: 'Unit price', totalsRowFunction: 'sum' }],
        rows: [
          ['Video', 10],
          ['Ads', 20],
        ],
      });
      sheet.getCell('D2').value = { formula, result: 999 };
    });

    expect(await convertCells('a.xlsx', bytes)).toMatchObject({ D2: { raw, value } });
  });

  it('lets an array formula fill its range', async () => {
    const bytes = createXlsx(
      '<row><c r="A1"><f t="array" ref="A1:B1">{1,2}*2</f><v>2</v></c><c r="B1"><v>4</v></c></row>',
    );

    expect(await convertCells('a.xlsx', bytes)).toMatchObject({
      A1: { value: 2 },
      B1: { raw: '', value: 4 },
    });
  });

  it('keeps text that looks like a formula or a number as text', async () => {
    const bytes = await writeWorkbook((sheet) => sheet.addRow(['=1+1', '007', '12']));
    const cells = await convertCells('a.xlsx', bytes);

    expect(Object.values(cells).map(({ value }) => value)).toEqual(['=1+1', '007', '12']);
  });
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

describe('appearance', () => {
  it('keeps number formats and basic styles', async () => {
    const bytes = await writeWorkbook((sheet) => {
      sheet.getCell('A1').value = 0.5;
      sheet.getCell('A1').style = {
        numFmt: '0.0%',
        font: { bold: true, italic: true },
        alignment: { horizontal: 'center' },
      };
    });

    expect((await convertSheetDraft(bytes)).rows[0]?.[0]).toEqual({
      input: 0.5,
      format: { numberFormat: '0.0%', bold: true, italic: true, alignment: 'center' },
    });
  });

  it.each(CELL_COLORS)(
    'maps the exported text and fill of %s back to that colour',
    async (color) => {
      const toColor = (hex: string) => ({ argb: hex.replace('#', 'FF').toUpperCase() });
      const bytes = await writeWorkbook((sheet) => {
        sheet.getCell('A1').value = 1;
        sheet.getCell('A1').style = {
          font: { color: toColor(CELL_TEXT_COLORS[color]) },
          fill: { type: 'pattern', pattern: 'solid', fgColor: toColor(CELL_FILL_COLORS[color]) },
        };
      });

      expect((await convertSheetDraft(bytes)).rows[0]?.[0]).toMatchObject({
        format: { textColor: color, fillColor: color },
      });
    },
  );

  it('keeps column widths and frozen panes', async () => {
    const bytes = await writeWorkbook((sheet) => {
      sheet.getColumn(2).width = 20;
      sheet.views = [{ state: 'frozen', ySplit: 1 }];
    });

    expect(await convertSheetDraft(bytes)).toMatchObject({
      columnWidths: { 1: 140 },
      isFirstRowFrozen: true,
      isFirstColumnFrozen: false,
    });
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
});

describe('layout warnings', () => {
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
});

describe('rows and cells without an r attribute', () => {
  it('positions each after the previous one', async () => {
    const bytes = createXlsx(
      '<row><c><v>1</v></c><c/><c t="n"><v>2</v></c></row><row/><row><c><f>A1+C1</f></c></row>',
    );

    expect(await convertCells('a.xlsx', bytes)).toMatchObject({
      A1: { value: 1 },
      C1: { value: 2 },
      A3: { value: 3 },
    });
  });

  it('continues from a row or cell that has one', async () => {
    const bytes = createXlsx(
      '<row r="4"><c t="n" r="Z4"><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c></row>',
    );

    expect(Object.keys(await convertCells('a.xlsx', bytes))).toEqual(['Z4', 'AA4', 'A5']);
  });

  it.each([
    ['tooManyRows', `${'<row/>'.repeat(5_000)}<row><c><v>1</v></c></row>`],
    ['tooManyColumns', `<row>${'<c/>'.repeat(200)}<c><v>1</v></c></row>`],
    ['tooManyColumns', `<row>${'<c/>'.repeat(20_000)}<c><v>1</v></c></row>`],
  ])('refuses an oversized sheet with cause %s', async (cause, rows) => {
    expect(await getFailure('a.xlsx', createXlsx(rows))).toMatchObject({ cause });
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

describe('limits', () => {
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

  it('refuses a renamed Word document', async () => {
    expect(await getFailure('a.xlsx', createDocx(''))).toEqual({ cause: 'corrupt' });
  });
});
