import {
  convertCells,
  convertOutline,
  convertThread,
  getFailure,
} from '../../../../tests/support/import';
import { convertFile } from '../convertFile';

async function convertRuns(html: string) {
  return (await convertThread('page.html', html)).blocks.flatMap(({ content }) => content);
}

describe('text', () => {
  it('collapses source whitespace and keeps line breaks', async () => {
    expect(await convertOutline('page.html', '<p>\n One  <b> </b>two<br> three </p>')).toEqual([
      { kind: 'paragraph', text: 'One two\nthree' },
    ]);
  });

  it('gives headings below the third level the third level', async () => {
    expect(await convertOutline('page.html', '<h2>Two</h2><h5>Five</h5>')).toMatchObject([
      { kind: 'heading', level: 2 },
      { kind: 'heading', level: 3 },
    ]);
  });

  it('leaves out scripts, styles and the page title', async () => {
    const html = '<title>T</title><style>p{}</style><script>run()</script><p>Text';

    expect(await convertOutline('page.html', html)).toEqual([{ kind: 'paragraph', text: 'Text' }]);
  });

  it('reads formats from CSS classes', async () => {
    const html = '<style>.c1{font-weight:700;font-style:italic}</style><span class="c1">A</span>';

    expect(await convertRuns(html)).toEqual([{ text: 'A', bold: true, italic: true }]);
  });

  it('lets a style outrank its tag', async () => {
    expect(await convertRuns('<b style="font-weight:normal">A</b>')).toEqual([{ text: 'A' }]);
  });

  it('keeps superscript digits distinct', async () => {
    expect(await convertRuns('10<sup>2</sup>')).toEqual([{ text: '10²' }]);
  });

  it("unwraps Google's link redirect", async () => {
    const html = '<a href="https://www.google.com/url?q=https://example.com/&amp;sa=D">A</a>';

    expect(await convertRuns(html)).toEqual([{ text: 'A', href: 'https://example.com/' }]);
  });

  it('keeps only the text of a script link, and reports it', async () => {
    const { blocks, warnings } = await convertThread('page.html', '<a href="javascript:x()">A</a>');

    expect(blocks[0]?.content).toEqual([{ text: 'A' }]);
    expect(warnings).toEqual([expect.stringContaining('1 link')]);
  });

  it('reports images and embedded media', async () => {
    const { warnings } = await convertThread('page.html', '<img><svg></svg><iframe></iframe>');

    expect(warnings).toEqual(['Left out: 2 images', 'Left out: 1 video or embedded page']);
  });

  it.each([
    ['<p style="color: rgb(252, 18, 51)"><b>A</b></p>', 'Left out: Text colours'],
    ['<style>.c1{color:#f00}</style><span class="c1">A</span>', 'Left out: Text colours'],
    ['<font color="Green">A</font>', 'Left out: Text colours'],
    ['<span style="background-color:#ffef9e">A</span>', 'Left out: Highlighting'],
    ['<mark>A</mark>', 'Left out: Highlighting'],
  ])('reports the colour in %s', async (html, expected) => {
    expect((await convertThread('page.html', html)).warnings).toEqual([expected]);
  });

  it.each([
    '<span style="color:#000000;background-color:transparent">A</span>',
    '<span style="color:windowtext;background:white">A</span>',
    '<p style="color:red"> <span style="color:#333">A</span></p>',
    '<span style="color:#1155cc"><a href="https://example.com/">A</a></span>',
    '<pre><span style="color:blue">A</span></pre>',
    '<div style="background-color:yellow">A</div>',
  ])('ignores the colour in %s', async (html) => {
    expect((await convertThread('page.html', html)).warnings).toEqual([]);
  });

  it('continues a paragraph past the size of a block in further blocks', async () => {
    const text = `${'Wörter '.repeat(40_000)}Ende`;
    const blocks = await convertOutline('page.html', `<p>${text}</p>`);

    expect(blocks.length).toBeGreaterThan(1);
    expect(blocks.map((block) => block.text).join('')).toBe(text);
  });
});

describe('lists', () => {
  it.each([
    ['nested lists', '<ol><li>One<ul><li>Two</li></ul></li></ol>'],
    [
      'the sibling lists of Google Docs',
      '<ol class="lst-kix_a1-0"><li>One</li></ol><ul class="lst-kix_a1-1"><li>Two</li></ul>',
    ],
    [
      'the paragraphs of a web page saved by Word',
      `<p style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">1.</span>One</p>
       <p style="mso-list:l0 level2 lfo1"><span style="mso-list:Ignore">o</span>Two</p>`,
    ],
  ])('reads depth and numbering from %s', async (_, html) => {
    expect(await convertOutline('page.html', html)).toEqual([
      { kind: 'list', text: 'One', depth: 0, ordered: true },
      { kind: 'list', text: 'Two', depth: 1, ordered: false },
    ]);
  });

  it.each([
    ['inputs', '<li><input type=checkbox checked> Eggs<li><input type=checkbox><p>Milk'],
    ['ARIA states', '<li aria-checked="true">Eggs</li><li aria-checked="false">Milk</li>'],
    ['glyphs', '<p>☑ Eggs<br>☐ Milk</p>'],
  ])('reads checklist states from %s', async (_, html) => {
    expect(await convertOutline('page.html', html)).toEqual([
      { kind: 'checklist', text: 'Eggs', depth: 0, checked: true },
      { kind: 'checklist', text: 'Milk', depth: 0, checked: false },
    ]);
  });

  it('keeps the paragraphs of one item in that item', async () => {
    expect(await convertOutline('page.html', '<ol><li><p>One</p><p>More</p></ol>')).toMatchObject([
      { kind: 'list', text: 'One\nMore' },
    ]);
  });
});

describe('tables', () => {
  it('embeds a table as a sheet named after its caption', async () => {
    const html = '<p>Above<table><caption>Costs</caption><tr><th>Tea<td>$4.50</table>Below';
    const { blocks, sheets } = await convertThread('page.html', html);

    expect(blocks.map(({ kind }) => kind)).toEqual(['paragraph', 'sheetEmbed', 'paragraph']);
    expect(sheets).toMatchObject([{ name: 'Costs', cells: { B1: { value: 4.5 } } }]);
  });

  it('keeps the value of a merged cell at its top left, and reports it', async () => {
    const html = '<table><tr><td rowspan=2 colspan=2>A<td>B<tr><td>C</table>';
    const { sheets, warnings } = await convertThread('page.html', html);

    expect(Object.keys(sheets[0]!.cells)).toEqual(['A1', 'C1', 'C2']);
    expect(warnings).toEqual([expect.stringContaining('1 merged cell')]);
  });

  it('keeps a formula as text', async () => {
    const cells = await convertCells('page.html', '<table><tr><td>=1+1<td>x</table>');

    expect(cells.A1?.value).toBe('=1+1');
  });

  it("keeps a cell's shared format, and its link as a note", async () => {
    const html = '<table><tr><th align=right><a href="https://example.com/">A</a><td>x</table>';
    const { threads } = await convertFile('page.html', Buffer.from(html));

    expect(threads[0]?.sheets[0]?.rows[0]?.[0]).toMatchObject({
      format: { bold: true, alignment: 'right' },
      note: 'https://example.com/',
    });
  });

  it('reads a layout table as text around the tables inside it', async () => {
    const html = '<table><tr><td><h1>News</h1><td><table><tr><td>a<td>b</table></table>';

    expect(await convertOutline('page.html', html)).toMatchObject([
      { kind: 'heading' },
      { kind: 'sheetEmbed' },
    ]);
  });
});

it.each([
  ['nestingTooDeep', '<div>'.repeat(1_000_000)],
  [
    'tooMuchText',
    `<a href="https://example.com/${'x'.repeat(7_000)}">${'a<b>b</b>'.repeat(4_000)}`,
  ],
  ['tooManyBlocks', '<p>a'.repeat(10_001)],
  ['tooManyColumns', '<table><tr><td colspan=999999999>a<td>b</table>'],
  ['tooManySheets', '<table><tr><td>a<td>b</table>'.repeat(501)],
])('refuses a page with cause %s', async (cause, html) => {
  expect(await getFailure('page.html', html)).toMatchObject({ cause });
});
