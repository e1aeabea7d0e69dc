import { CELL_COLORS } from '../../../../src/domain/fields';
import { estimateCellWidth } from '../../../../src/domain/spreadsheet/valueFitting';
import { convertSheetDrafts, writeWorkbook } from '../../../../tests/support/import/workbooks';
import { CELL_FILL_COLORS, CELL_TEXT_COLORS } from '../../export/colors';

it('keeps number formats and basic styles', async () => {
  const bytes = await writeWorkbook((sheet) => {
    sheet.getCell('A1').value = 0.5;
    sheet.getCell('A1').style = {
      numFmt: '0.0%',
      font: { bold: true, italic: true },
      alignment: { horizontal: 'center' },
    };
  });

  expect((await convertSheetDrafts(bytes))[0]?.rows[0]?.[0]).toEqual({
    input: 0.5,
    format: { numberFormat: '0.0%', bold: true, italic: true, alignment: 'center' },
  });
});

it.each(CELL_COLORS)('maps the exported text and fill of %s back to that colour', async (color) => {
  const toColor = (hex: string) => ({ argb: hex.replace('#', 'FF').toUpperCase() });
  const bytes = await writeWorkbook((sheet) => {
    sheet.getCell('A1').value = 1;
    sheet.getCell('A1').style = {
      font: { color: toColor(CELL_TEXT_COLORS[color]) },
      fill: { type: 'pattern', pattern: 'solid', fgColor: toColor(CELL_FILL_COLORS[color]) },
    };
  });

  expect((await convertSheetDrafts(bytes))[0]?.rows[0]?.[0]).toMatchObject({
    format: { textColor: color, fillColor: color },
  });
});

it('makes a column fit as many digits as it does in Excel', async () => {
  // Excel stores this width for a column of ten digits.
  const bytes = await writeWorkbook((sheet) => (sheet.getColumn(2).width = 10.7109375));
  const [draft] = await convertSheetDrafts(bytes);
  expect(draft?.columnWidths?.[1]).toBe(Math.round(estimateCellWidth('1234567890')));
});

it('keeps frozen panes', async () => {
  const bytes = await writeWorkbook((sheet) => (sheet.views = [{ state: 'frozen', ySplit: 1 }]));
  const [draft] = await convertSheetDrafts(bytes);
  expect(draft).toMatchObject({ isFirstRowFrozen: true, isFirstColumnFrozen: false });
});
