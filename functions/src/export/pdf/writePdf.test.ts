import fc from 'fast-check';
import { readPdfInfo, readPdfPages, readPdfWords } from '../../../../tests/support/export/readPdf';
import {
  type BlockDraft,
  createThreadContent,
} from '../../../../tests/support/export/threadContent';
import { listIndexes, type SheetDraft } from '../../../../src/domain/spreadsheet';
import { writeExportFile } from '../writeExportFile';

const A4_RIGHT_MARGIN = 595.28 - 60;

function exportDocument(blocks: BlockDraft[], sheets: SheetDraft[] = [], locale = 'en-GB') {
  const content = createThreadContent('document', { title: 'Plan', blocks, sheets });
  return writeExportFile(content, { format: 'pdf', locale });
}

function exportTable(rows: SheetDraft['rows'], isFirstRowFrozen = false) {
  const sheet = { id: 'costs', name: 'Costs', rows, isFirstRowFrozen };
  return exportDocument([{ kind: 'sheetEmbed', sheetId: 'costs' }], [sheet]);
}

function getRightEdge(bytes: Buffer) {
  return Math.max(...readPdfWords(bytes).map((word) => word.right));
}

describe('text', () => {
  it.each([
    ['Korean, Russian and Chinese', '안녕하세요, Привет, 你好'],
    ['Japanese', 'こんにちは世界'],
    ['Greek', 'Γειά σου κόσμε'],
    ['Arabic', 'مرحبا بكم'],
    ['Hebrew', 'שלום עולם'],
    ['Devanagari', 'नमस्ते भारत'],
    ['Thai', 'สวัสดีชาวโลก'],
    ['emoji', 'Done 🎉 👍'],
  ])('writes %s as selectable text', async (_script, text) => {
    const [page] = readPdfPages(await exportDocument([{ text }]));

    expect(page).toContain(text);
  });

  it.each([
    ['starts with the title', 'Goals', /^Plan\s+Goals/],
    ['does not repeat a title that is also the first heading', 'Plan', /^Plan\s+Text/],
  ])('%s', async (_, heading, expected) => {
    const bytes = await exportDocument([{ kind: 'heading', text: heading }, { text: 'Text' }]);

    expect(readPdfPages(bytes)[0]?.trim()).toMatch(expected);
  });

  it('lays a right-to-left paragraph out from the right margin', async () => {
    const words = readPdfWords(await exportDocument([{ text: 'שלום one two עולם 2027' }]));

    const [first, one, two, year] = ['םולש', 'one', 'two', '2027'].map((text) =>
      words.find((word) => word.text === text)!,
    );
    expect(first!.right).toBeCloseTo(A4_RIGHT_MARGIN, 0);
    expect(year!.right).toBeLessThan(one!.left);
    expect(one!.right).toBeLessThan(two!.left);
    expect(two!.right).toBeLessThan(first!.left);
  });

  it('breaks a word that is wider than the page', async () => {
    const bytes = await exportDocument([{ text: 'x'.repeat(300) }]);

    expect(readPdfPages(bytes).join('').match(/x/g)).toHaveLength(300);
    expect(getRightEdge(bytes)).toBeLessThan(A4_RIGHT_MARGIN + 1);
  });

  it('makes links clickable', async () => {
    const runs = [{ text: 'the brief', href: 'https://example.com/brief?q=ä' }];

    const links = readPdfInfo(await exportDocument([{ runs }]), ['-url']);

    expect(links).toContain('https://example.com/brief?q=%C3%A4');
  });

  it('numbers each level of a list, and restarts after a paragraph', async () => {
    const createItem = (text: string, depth = 0): BlockDraft => ({
      kind: 'list',
      ordered: true,
      depth,
      text,
    });

    const [page] = readPdfPages(
      await exportDocument([
        createItem('Plan'),
        createItem('Draft', 1),
        createItem('Outline', 2),
        createItem('Review', 1),
        createItem('Ship'),
        { text: 'Later' },
        createItem('Rest'),
      ]),
    );

    expect(page).toContain('1. Plan\na. Draft\ni. Outline\nb. Review\n2. Ship\nLater\n1. Rest');
  });

  it('writes any text without failing', async () => {
    const scriptText = fc.string({
      unit: fc.constantFrom(...'aб \n\t(א)مَ١कि्ำ้你한\u200d\ufe0f\u0301👍🏽'),
    });
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), scriptText);

    await fc.assert(
      fc.asyncProperty(fc.array(textArbitrary, { minLength: 20, maxLength: 20 }), async (texts) => {
        const bytes = await exportDocument(texts.map((text) => ({ text })));
        expect(readPdfInfo(bytes)).toMatch(/Pages: +\d/);
      }),
      { seed: 7, numRuns: 10 },
    );
  });
});

describe('pages', () => {
  it('puts the title and the page number on each page', async () => {
    const blocks = listIndexes(1, 40).map((number) => ({ text: `Paragraph ${number}` }));

    const footers = readPdfPages(await exportDocument(blocks)).map((page) =>
      page.split('\n').at(-1),
    );

    expect(footers).toEqual(['Plan 1 of 2', 'Plan 2 of 2']);
  });

  it.each([
    ['en-US', 'letter'],
    ['de-DE', 'A4'],
  ])('uses the paper size of %s', async (locale, paperName) => {
    expect(readPdfInfo(await exportDocument([], [], locale))).toContain(`(${paperName})`);
  });
});

describe('embedded spreadsheets', () => {
  it('shows calculated values in their number format', async () => {
    const total = { input: '=B1*2', format: { numberFormat: '$#,##0' } };

    const [page] = readPdfPages(await exportTable([['Video', 4000, total]]));

    expect(page).toContain('Costs\nVideo 4000 $8,000');
  });

  it('keeps all columns of a wide sheet inside the margins', async () => {
    const labels = listIndexes(1, 40).map((number) => `Column${number}`);

    const bytes = await exportTable([labels]);

    expect(readPdfWords(bytes).map((word) => word.text)).toEqual(expect.arrayContaining(labels));
    expect(getRightEdge(bytes)).toBeLessThan(A4_RIGHT_MARGIN + 1);
  });

  it('repeats a frozen first row on the next page', async () => {
    const rows = [['Item'], ...listIndexes(1, 50).map((number) => [number])];

    const [, secondPage] = readPdfPages(await exportTable(rows, true));

    expect(secondPage).toMatch(/^Item\n/);
  });

  it('continues a cell that is taller than a page', async () => {
    const lines = listIndexes(1, 120).map((number) => `Line${number}`);

    const words = readPdfWords(await exportTable([[lines.join('\n')]]));

    expect(words.map((word) => word.text)).toEqual(expect.arrayContaining(lines));
  });

  it('refuses more cells than the limit', async () => {
    const rows = [...Array.from({ length: 299 }, () => []), listIndexes(1, 200)];

    await expect(exportTable(rows)).rejects.toMatchObject({ reason: 'tooManyCells' });
  });
});

it('lists open tasks with their details, and then the finished ones', async () => {
  const content = createThreadContent('tasklist', {
    title: 'Groceries',
    tasks: [
      { text: 'Oat milk', done: true, doneBy: 'maya' },
      { text: 'Cake', assigneeId: 'maya', dueDate: '2027-07-20' },
      { text: 'Deleted', deletedAt: 1 },
    ],
  });

  const [page] = readPdfPages(await writeExportFile(content, { format: 'pdf', locale: 'en-GB' }));

  expect(page?.split('\n').slice(0, -1)).toEqual([
    'Groceries',
    '1 of 2 done',
    'Cake',
    'Maya Chen · Due 20 Jul 2027',
    'Done',
    'Oat milk',
    'Finished by Maya Chen',
  ]);
});
