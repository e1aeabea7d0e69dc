import { convertBinary } from '@borgar/xlsx-convert';
import type { SheetDraft } from '../../../../src/domain/spreadsheet';
import { createThreadContent } from '../../../../tests/support/export/threadContent';
import { writeXlsx } from './writeXlsx';

// The reader shares no code with ExcelJS, and calculates nothing.
async function exportSheets(...sheets: SheetDraft[]) {
  const bytes = await writeXlsx(createThreadContent('spreadsheet', { sheets }));
  return convertBinary(bytes, 'export.xlsx', { cellFormulas: true });
}

async function exportCells(rows: SheetDraft['rows']) {
  return (await exportSheets({ id: 'one', name: 'One', rows })).sheets[0]!.cells!;
}

it('stores each formula with its value, zero and false included', async () => {
  const cells = await exportCells([[2, '=A1*3', '=A1-2', '=A1>5', '=A1&"x"', '=1/0']]);

  expect(cells).toMatchObject({
    B1: { f: 'A1*3', v: 6 },
    C1: { f: 'A1-2', v: 0 },
    D1: { f: 'A1>5', v: false },
    E1: { f: 'A1&"x"', v: '2x' },
    F1: { f: '1/0', v: '#DIV/0!' },
  });
});

it.each(['=SUM(A1)', '007', 'TRUE', '+1-2', '@name', '<b>&', ' padded '])(
  'keeps the text "%s" as text',
  async (text) => {
    const { A1: cell } = await exportCells([[`'${text}`]]);

    expect(cell?.v).toBe(text);
    expect(cell?.f).toBeUndefined();
  },
);

it('stores a spilled formula as an array with all of its values', async () => {
  const cells = await exportCells([[1, '=A1:A2*2'], [2]]);

  expect(cells).toMatchObject({ B1: { f: 'A1:A2*2', F: 'B1:B2', v: 2 }, B2: { v: 4 } });
});

it('replaces an error that Excel lacks', async () => {
  expect((await exportCells([['=A1']])).A1).toMatchObject({ f: 'A1', v: '#VALUE!' });
});

it('stores a malformed formula as text', async () => {
  const { A1: cell } = await exportCells([['=1+*2']]);

  expect([cell?.f, cell?.v]).toEqual([undefined, '=1+*2']);
});

it('keeps the imported value of a function that Sheaf lacks', async () => {
  const cells = await exportCells([[{ input: '=STOCKPRICE("X")', importedValue: 42 }]]);

  expect(cells.A1).toMatchObject({ f: 'STOCKPRICE("X")', v: 42 });
});

it('renames a sheet that Excel would refuse, in formulas too', async () => {
  const { sheets } = await exportSheets(
    { id: 'one', name: '2027/28', rows: [[5]] },
    { id: 'two', name: 'Total', rows: [["='2027/28'!A1+1"]] },
  );

  expect(sheets.map((sheet) => sheet.name)).toEqual(['2027 28', 'Total']);
  expect(sheets[1]?.cells?.A1).toMatchObject({ f: "'2027 28'!A1+1", v: 6 });
});

it('keeps a reference to a span of sheets', async () => {
  const { sheets } = await exportSheets(
    { id: 'one', name: '2027/28', rows: [[5]] },
    { id: 'two', name: '2028/29', rows: [[2]] },
    { id: 'three', name: 'Total', rows: [["=SUM('2027/28:2028/29'!A1)"]] },
  );

  expect(sheets[2]?.cells?.A1).toMatchObject({ f: "SUM('2027 28:2028 29'!A1)", v: 7 });
});

it('widens a column whose date Excel would show as ####', async () => {
  const date = { input: 46_588, format: { numberFormat: 'yyyy-mm-dd' } };
  const sheet = { id: 'one', name: 'One', rows: [[date]], columnWidths: [60] };
  const bytes = await writeXlsx(createThreadContent('spreadsheet', { sheets: [sheet] }));

  const { sheets } = await convertBinary(bytes, 'export.xlsx', { resolveMdw: () => 1 });
  expect(sheets[0]?.columns?.[0]?.size).toBeGreaterThanOrEqual('2027-07-20'.length);
});

it('joins a cell’s note and comments, also on an empty row', async () => {
  const workbook = await exportSheets({
    id: 'one',
    name: 'One',
    rows: [[{ input: 1, note: 'Estimate' }]],
    comments: [
      { rowIndex: 0, columnIndex: 0, body: 'Too high?' },
      { rowIndex: 4, columnIndex: 2, body: 'Fill this in', resolved: true },
    ],
  });

  expect(workbook.sheets[0]?.notes).toMatchObject([
    { ref: 'A1', text: 'Estimate\n\nMaya Chen: Too high?' },
    { ref: 'C5', text: 'Maya Chen (resolved): Fill this in' },
  ]);
});
