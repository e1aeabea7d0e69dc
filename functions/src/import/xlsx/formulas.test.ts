import { convertCells, convertThread, createXlsx } from '../../../../tests/support/import';
import { writeWorkbook } from '../../../../tests/support/import/workbooks';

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
