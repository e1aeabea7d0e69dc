import mammoth from 'mammoth';

import {
  convertOutline,
  convertThread,
  createArchive,
  createDocx,
  createDocxParts,
  createListParagraph,
  createNumbering,
  createParagraph,
  getFailure,
} from '../../../../tests/support/import';

const numbering = createNumbering(['%1.', '•', '☐', '☒']);

it('keeps the levels of a numbered outline', async () => {
  const body = createListParagraph('One', 1) + createListParagraph('One a', 1, 1);

  expect(await convertOutline('a.docx', createDocx(body, { numbering }))).toEqual([
    { kind: 'list', text: 'One', depth: 0, ordered: true },
    { kind: 'list', text: 'One a', depth: 1, ordered: true },
  ]);
});

it('takes the depth of a built-in list style from its name', async () => {
  const styles =
    '<w:style w:type="paragraph" w:styleId="L2"><w:name w:val="List Number 2"/></w:style>';
  const docx = createDocx(createParagraph('Inner', '<w:pStyle w:val="L2"/>'), { styles });

  expect(await convertOutline('a.docx', docx)).toEqual([
    { kind: 'list', text: 'Inner', depth: 1, ordered: true },
  ]);
});

it('keeps the ninth list level', async () => {
  const docx = createDocx(createListParagraph('Deep', 2, 8), { numbering });

  expect(await convertOutline('a.docx', docx)).toMatchObject([{ depth: 8, ordered: false }]);
});

it('reads checklist states from bullets', async () => {
  const body = createListParagraph('Open', 3) + createListParagraph('Done', 4, 1);

  expect(await convertOutline('a.docx', createDocx(body, { numbering }))).toEqual([
    { kind: 'checklist', text: 'Open', depth: 0, checked: false },
    { kind: 'checklist', text: 'Done', depth: 1, checked: true },
  ]);
});

it('keeps a numbered heading a heading', async () => {
  const properties = '<w:pStyle w:val="Heading2"/><w:numPr><w:numId w:val="1"/></w:numPr>';
  const docx = createDocx(createParagraph('Scope', properties), { numbering });

  expect(await convertOutline('a.docx', docx)).toEqual([
    { kind: 'heading', text: 'Scope', level: 2 },
  ]);
});

it('keeps inline formats and links', async () => {
  const body = `<w:p><w:r><w:rPr><w:b/><w:u w:val="single"/></w:rPr><w:t>A</w:t></w:r>
    <w:hyperlink r:id="rId1"><w:r><w:t>B</w:t></w:r></w:hyperlink></w:p>`;

  expect((await convertThread('a.docx', createDocx(body))).blocks[0]?.content).toEqual([
    { text: 'A', bold: true, underline: true },
    { text: 'B', href: 'https://example.com/' },
  ]);
});

it('ends with the text of its footnotes', async () => {
  const body = '<w:p><w:r><w:t>Claim</w:t><w:footnoteReference w:id="7"/></w:r></w:p>';
  const footnotes = `<w:footnote w:id="7">${createParagraph('Source')}</w:footnote>`;

  expect(await convertOutline('a.docx', createDocx(body, { footnotes }))).toEqual([
    { kind: 'paragraph', text: 'Claim[1]' },
    { kind: 'paragraph', text: '[1] Source' },
  ]);
});

it('names an embedded sheet after the caption above its table', async () => {
  const styles =
    '<w:style w:type="paragraph" w:styleId="Caption"><w:name w:val="caption"/></w:style>';
  const table = `<w:tbl><w:tr><w:tc>${createParagraph('12')}</w:tc></w:tr></w:tbl>`;
  const body = createParagraph('Costs', '<w:pStyle w:val="Caption"/>') + table;

  expect(await convertThread('a.docx', createDocx(body, { styles }))).toMatchObject({
    blocks: [{ kind: 'sheetEmbed' }],
    sheets: [{ name: 'Costs', cells: { A1: { value: 12 } } }],
  });
});

it('reports comments and a header with text', async () => {
  const body = '<w:p><w:r><w:t>A</w:t><w:commentReference w:id="0"/></w:r></w:p>';
  const withHeader = createDocx(body, { header1: createParagraph('Confidential') });

  expect((await convertThread('a.docx', withHeader)).warnings).toEqual([
    'Left out: 1 comment',
    'Left out: Page headers and footers',
  ]);
});

it('does not report a footer with only a page number', async () => {
  const docx = createDocx(createParagraph('A'), { footer1: createParagraph('1') });
  expect((await convertThread('a.docx', docx)).warnings).toEqual([]);
});

describe('colour warnings', () => {
  function createRun(properties: string, text = 'A') {
    return `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
  }

  async function listWarnings(paragraphContent: string) {
    return (await convertThread('a.docx', createDocx(`<w:p>${paragraphContent}</w:p>`))).warnings;
  }

  it.each([
    ['<w:color w:val="C00000"/>', 'Left out: Text colours'],
    ['<w:highlight w:val="yellow"/>', 'Left out: Highlighting'],
    ['<w:shd w:val="clear" w:fill="fff2cc"/>', 'Left out: Highlighting'],
  ])('reports text with %s', async (properties, expected) => {
    expect(await listWarnings(createRun(properties))).toEqual([expected]);
  });

  const RED = '<w:color w:val="FF0000"/>';

  it.each([
    ['dark grey on white', createRun('<w:color w:val="222222"/><w:highlight w:val="white"/>')],
    ['the automatic colour', createRun('<w:color w:val="auto"/><w:shd w:fill="auto"/>')],
    ['a coloured link', `<w:hyperlink r:id="rId1">${createRun(RED)}</w:hyperlink>`],
    ['a coloured space', createRun(RED, ' ') + createRun('')],
    ['a coloured paragraph mark', `<w:pPr><w:rPr>${RED}</w:rPr></w:pPr>${createRun('')}`],
  ])('ignores %s', async (_, paragraphContent) => {
    expect(await listWarnings(paragraphContent)).toEqual([]);
  });
});

describe('refusals', () => {
  // Offset 24 of a central directory entry holds its uncompressed size.
  function declareSize(archive: Buffer, byteCount: number) {
    archive.writeUInt32LE(byteCount, archive.lastIndexOf('PK\x01\x02') + 24);
    return archive;
  }

  it('refuses an archive that would expand past the limit', async () => {
    const docx = declareSize(createDocx(createParagraph('A')), 2 ** 31);

    expect(await getFailure('a.docx', docx)).toMatchObject({ cause: 'archiveTooLarge' });
  });

  it('refuses an entry that expands past its declared size', async () => {
    const docx = declareSize(createDocx(createParagraph('A'.repeat(100_000))), 1_000);

    expect(await getFailure('a.docx', docx)).toEqual({ cause: 'corrupt' });
  });

  it('refuses more than 10,000 paragraphs without calling the parser', async () => {
    const convertToHtml = jest.spyOn(mammoth, 'convertToHtml');
    const docx = createDocx(createParagraph('A').repeat(10_001));

    expect(await getFailure('a.docx', docx)).toEqual({ cause: 'tooManyBlocks', limit: 10_000 });
    expect(convertToHtml).not.toHaveBeenCalled();
    convertToHtml.mockRestore();
  });

  it('refuses XML that nests too deep', async () => {
    const docx = createDocx('<w:sdt>'.repeat(600) + '</w:sdt>'.repeat(600));

    expect(await getFailure('a.docx', docx)).toEqual({ cause: 'nestingTooDeep', limit: 500 });
  });

  it('refuses XML that declares entities', async () => {
    const parts = { ...createDocxParts(''), 'word/styles.xml': '<!DOCTYPE a [<!ENTITY b "c">]>' };

    expect(await getFailure('a.docx', createArchive(parts))).toEqual({ cause: 'corrupt' });
  });

  it('tells a password-protected file from a damaged one', async () => {
    const compoundFile = Buffer.from('d0cf11e0a1b11ae10000', 'hex');

    expect(await getFailure('a.docx', compoundFile)).toEqual({ cause: 'protectedOrLegacy' });
    expect(await getFailure('a.docx', createDocx('').subarray(0, 99))).toEqual({
      cause: 'corrupt',
    });
  });
});
