import { convertCells, convertThread, getFailure } from '../../../../tests/support/import';

async function convertColumn(texts: string[], delimiter = ',') {
  const lines = ['Value', ...texts].map((text) => `"${text}"${delimiter}x`);
  const cells = await convertCells('data.csv', lines.join('\n'));
  return texts.map((_, index) => cells[`A${index + 2}`]!);
}

async function convertValues(texts: string[], delimiter?: string) {
  return (await convertColumn(texts, delimiter)).map(({ value }) => value);
}

describe('values', () => {
  it.each([
    ['42', 42],
    ['-0.50', -0.5],
    ['.5', 0.5],
    ['2,000,000', 2_000_000],
    ['1.234,50', 1234.5],
    ['1 234,5', 1234.5],
    ["1'234.50", 1234.5],
    ['123456789012', 123_456_789_012],
    ['$1.00', 1],
    ['-$5.25', -5.25],
    ['4,50 €', 4.5],
    ['EUR 12', 12],
    ['12.5%', 0.125],
    ['+3.2%', 0.032],
    ['(56)', -56],
    ['($1,200.00)', -1200],
    ['15.25-', -15.25],
    ['−7', -7],
    ['1.20E3', 1200],
    ['1.5e-07', 1.5e-7],
    ['-2.5e+10', -2.5e10],
    ['1e-05', 1e-5],
    ['2024-01-31', 45322],
    ['31.01.2024', 45322],
    ['1/31/2024', 45322],
    ['31/01/24', 45322],
    ['31-Jan-24', 45322],
    ['January 31, 2024', 45322],
    ['2024-01-31T12:00:00Z', 45322.5],
    ['1/31/2024 6:00 PM', 45322.75],
  ])('reads %s as %d and displays it as written', async (text, value) => {
    expect(await convertColumn([text])).toMatchObject([{ value, displayText: text }]);
  });

  it.each([
    'vmx-15',
    '08123',
    '1-2',
    'SEPT2',
    '1.2.10',
    '2E10',
    '+12025550100',
    '4111111111111111',
    '192.168.100.200',
    '2024-02-30',
    'TRUE',
    '#N/A',
    "'quoted",
    '=1+1',
    '@SUM(A1)',
  ])('keeps %s as text', async (text) => {
    expect(await convertColumn([text])).toMatchObject([{ value: text, displayText: text }]);
  });

  it('reads an ambiguous date like the other dates of its column', async () => {
    expect(await convertValues(['01/02/2024', '31/01/2024'])).toEqual([45323, 45322]);
    expect(await convertValues(['01/02/2024', '01/31/2024'])).toEqual([45293, 45322]);
  });

  it('reads an ambiguous number like the other numbers of its column', async () => {
    expect(await convertValues(['1.234', '2,5'], ';')).toEqual([1234, 2.5]);
    expect(await convertValues(['1.234', '2.5'], ';')).toEqual([1.234, 2.5]);
  });

  it('keeps values that nothing decides as text, and reports them', async () => {
    const { sheets, warnings } = await convertThread('data.csv', 'a;b\n01/02/2024;1.234\n');

    expect(sheets[0]?.cells).toMatchObject({ A2: { value: '01/02/2024' }, B2: { value: '1.234' } });
    expect(warnings).toEqual([expect.stringContaining('2 unclear dates or numbers')]);
  });
});

describe('files as people save them', () => {
  const CLEAN_TEXT = 'Item,Price\nCrème brûlée,7\n"Tea, green",3\n';

  it.each([
    ['semicolons', 'Item;Price\nCrème brûlée;7\nTea, green;3\n'],
    ['tabs', 'Item\tPrice\nCrème brûlée\t7\nTea, green\t3'],
    ['a sep= line', 'sep=|\nItem|Price\nCrème brûlée|7\nTea, green|3\n'],
    ['a space after each comma', 'Item, Price\nCrème brûlée, 7\n"Tea, green", 3\n'],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['thousands of empty rows at the end', CLEAN_TEXT + ',\n'.repeat(9_000)],
  ])('reads a file with %s like a clean one', async (_, content) => {
    expect(await convertCells('data.csv', content)).toEqual(
      await convertCells('data.csv', CLEAN_TEXT),
    );
  });

  it('asks for the encoding of a file that is not Unicode', async () => {
    expect(await getFailure('data.csv', Buffer.from('Zoë,Köln', 'latin1'))).toEqual({
      cause: 'unknownEncoding',
      options: expect.arrayContaining([{ encoding: 'windows-1252', sample: 'Zoë, Köln' }]),
    });
  });

  it('reads a file in the chosen encoding', async () => {
    const { sheets } = await convertThread(
      'data.csv',
      Buffer.from('c8e2e0ed', 'hex'),
      'windows-1251',
    );

    expect(sheets[0]?.cells.A1?.value).toBe('Иван');
  });

  it('removes the space that follows each delimiter of a typed table', async () => {
    const cells = await convertCells('data.csv', 'Shop, Note, Cost\nLidl,"a, b", "1,200.50"\n');

    expect(cells).toMatchObject({
      B1: { raw: 'Note' },
      B2: { raw: 'a, b' },
      C2: { value: 1200.5 },
    });
  });

  it('finds the delimiter below title rows and empty rows', async () => {
    const cells = await convertCells('data.csv', 'Sales, 2024\n\nItem;Price\nTea;1,50\n');

    expect(cells).toMatchObject({ A1: { value: 'Sales, 2024' }, B4: { value: 1.5 } });
  });

  it('keeps a single column of decimal commas in one column', async () => {
    const cells = await convertCells('data.csv', 'Price\n1,50\n2,25\n');

    expect(Object.values(cells).map(({ value }) => value)).toEqual(['Price', 1.5, 2.25]);
  });
});

describe('refusals', () => {
  it('accepts 5,000 rows and refuses one more', async () => {
    expect(await getFailure('data.csv', 'a,1\n'.repeat(5_000))).toBeNull();
    expect(await getFailure('data.csv', 'a,1\n'.repeat(5_001))).toEqual({
      cause: 'tooManyRows',
      limit: 5_000,
    });
  });

  it('accepts 200 columns and refuses one more', async () => {
    expect(await getFailure('data.csv', 'a,'.repeat(200))).toBeNull();
    expect(await getFailure('data.csv', 'a,'.repeat(201))).toEqual({
      cause: 'tooManyColumns',
      limit: 200,
    });
  });

  it('names the row of a quote that is never closed', async () => {
    expect(await getFailure('data.csv', 'a,b\n1,2\n3,"four\n5,6\n')).toEqual({
      cause: 'unclosedQuote',
      rowNumber: 3,
    });
  });
});
