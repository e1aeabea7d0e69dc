import { DEFAULT_BLOCK_FIELDS } from '../../../src/domain/createEntities';
import { type BlockFields, CELL_COLORS } from '../../../src/domain/fields';
import {
  createWorkbookModel,
  getColumnWidth,
  listIndexes,
  listPositions,
  type SheetDraft,
} from '../../../src/domain/spreadsheet';
import { type BlockDraft, createThreadContent } from '../../../tests/support/export/threadContent';
import { convertFile } from '../import/convertFile';
import type { ThreadContent } from './threadContent';
import { writeExportFile } from './writeExportFile';

async function exportAndImport(content: ThreadContent, format: 'docx' | 'xlsx') {
  const bytes = await writeExportFile(content, { format, locale: 'en-US' });
  const { threads, warnings } = await convertFile(`Export.${format}`, bytes);
  // Only the footer with the page number is left out.
  expect(warnings.filter(({ kind }) => kind !== 'headersAndFooters')).toEqual([]);
  return threads[0]!;
}

function describeBlock(block: Partial<BlockFields>) {
  const { kind, content, level, depth, ordered, checked } = { ...DEFAULT_BLOCK_FIELDS, ...block };
  return { kind, content, level, depth, ordered, checked };
}

function describeSheets(sheets: SheetDraft[]) {
  const model = createWorkbookModel(createThreadContent('spreadsheet', { sheets }));
  return model.getLayout().sheets.map((sheet) => {
    const { rowCount, columnCount } = model.getUsedSize(sheet.id);
    const range = { top: 0, left: 0, bottom: rowCount - 1, right: columnCount - 1 };
    return {
      name: sheet.name,
      isFirstRowFrozen: sheet.entity.isFirstRowFrozen,
      widths: listIndexes(0, columnCount - 1).map((index) => getColumnWidth(sheet, index)),
      cells: listPositions(range).map((position) => model.getCell(sheet.id, position)),
    };
  });
}

describe('Word', () => {
  it('returns the same blocks with the same inline formats', async () => {
    const blocks: BlockDraft[] = [
      { kind: 'heading', level: 1, text: 'Launch' },
      { kind: 'heading', level: 3, text: 'Привет, 你好, שלום 🎉' },
      {
        runs: [
          { text: 'plain ' },
          { text: 'bold', bold: true },
          { text: 'italic', italic: true },
          { text: 'underlined', underline: true },
          { text: 'struck', strike: true },
          { text: 'code', code: true },
          { text: 'link', href: 'https://example.com/a?b=1&c=2' },
          { text: '\n<second> line' },
        ],
      },
      { kind: 'list', ordered: true, text: 'First' },
      { kind: 'list', ordered: true, depth: 1, text: 'Nested' },
      { kind: 'list', depth: 2, text: 'Bullet' },
      { kind: 'list', ordered: true, text: 'Second' },
      { kind: 'checklist', checked: true, text: 'Done' },
      { kind: 'checklist', depth: 1, text: 'Open' },
    ];
    const content = createThreadContent('document', { blocks });

    const imported = await exportAndImport(content, 'docx');

    expect(imported.blocks.map(describeBlock)).toEqual(content.blocks.map(describeBlock));
  });

  it('returns the title as the title, and not as a block', async () => {
    const content = createThreadContent('document', { title: 'Q1/Q2 <plan> & more' });

    expect(await exportAndImport(content, 'docx')).toMatchObject({
      title: 'Q1/Q2 <plan> & more',
      blocks: [],
    });
  });

  it('returns an embedded spreadsheet with its name and displayed values', async () => {
    const total = { input: '=B1*2', format: { numberFormat: '$#,##0' } };
    const content = createThreadContent('document', {
      blocks: [{ kind: 'sheetEmbed', sheetId: 'costs' }],
      sheets: [{ id: 'costs', name: 'Launch costs', rows: [['Video', 4000, total]] }],
    });

    const imported = await exportAndImport(content, 'docx');

    const [sheet] = describeSheets(imported.sheets);
    expect(imported.blocks.map((block) => block.kind)).toEqual(['sheetEmbed']);
    expect(sheet?.name).toBe('Launch costs');
    expect(sheet?.cells.map((cell) => cell.text)).toEqual(['Video', '4000', '$8,000']);
  });
});

describe('Excel', () => {
  it('returns the same sheets, inputs, values, formats and widths', async () => {
    const sheets: SheetDraft[] = [
      {
        id: 'budget',
        name: 'Trip budget',
        isFirstRowFrozen: true,
        columnWidths: [160, 70],
        rows: [
          [
            { input: 'Item', format: { bold: true, italic: true, alignment: 'center' } },
            '007',
            "'=text",
          ],
          [
            { input: 46_588, format: { numberFormat: 'yyyy-mm-dd' } },
            true,
            'two\nlines',
            '_x0041_',
          ],
          [1.5, { input: '=A3*2', format: { numberFormat: '"€"#,##0.00' } }, '=A3:B3*2'],
          CELL_COLORS.map((color) => ({
            input: color,
            format: { textColor: color, fillColor: color },
          })),
        ],
      },
      {
        id: 'totals',
        name: 'Totals',
        rows: [["=SUM('Trip budget'!A3:B3)", '=CONCAT("a",A1)', '=LET(x,2,x*A1)', '=SUM(A1:A2*2)']],
      },
    ];

    const imported = await exportAndImport(createThreadContent('spreadsheet', { sheets }), 'xlsx');

    expect(describeSheets(imported.sheets)).toEqual(describeSheets(sheets));
  });

  it('returns a comment with its author in the text', async () => {
    const comments = [{ rowIndex: 1, columnIndex: 1, body: 'Is this final?' }];
    const sheets = [{ id: 'one', name: 'One', rows: [[1]], comments }];

    const imported = await exportAndImport(createThreadContent('spreadsheet', { sheets }), 'xlsx');

    expect(imported.sheets[0]?.comments).toMatchObject([
      { rowIndex: 1, columnIndex: 1, body: 'Maya Chen: Is this final?' },
    ]);
  });
});
