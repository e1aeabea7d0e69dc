import fc from 'fast-check';

import { contactSchema } from '../api';
import type { TextEncoding } from '../import/encodings';
import { parseAddressBook } from './addressBook';

function parseEntries(content: string | Uint8Array, encoding?: TextEncoding) {
  const result = parseAddressBook(Buffer.from(content), encoding);
  return 'entries' in result ? result.entries : undefined;
}

function createCard(...lines: string[]) {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

describe('vCard', () => {
  it.each([
    ['UTF-8', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=\r\n=A4ger'],
    ['Windows-1252', 'FN;CHARSET=Windows-1252;QUOTED-PRINTABLE:J=E4ger'],
  ])('decodes a quoted-printable name in %s', (_, line) => {
    expect(parseEntries(createCard('VERSION:2.1', line, 'EMAIL:j@example.com'))).toEqual([
      { name: 'Jäger', email: 'j@example.com' },
    ]);
  });

  it('reads folded lines, escapes, groups and quoted parameters', () => {
    const card = createCard('fn:Lee\\, An', ' n', 'item1.EMAIL;LABEL="a:b":mailto:Ann@Example.com');

    expect(parseEntries(card)).toEqual([{ name: 'Lee, Ann', email: 'ann@example.com' }]);
  });

  it('builds a missing full name from its parts, or else from the organization', () => {
    const entries = parseEntries(createCard('N:Lee;Ann;;;') + createCard('ORG:Acme;Sales'));

    expect(entries?.map(({ name }) => name)).toEqual(['Ann Lee', 'Acme']);
  });

  it('takes the first valid address', () => {
    const card = createCard('EMAIL:none', 'EMAIL:b@example.com', 'EMAIL:c@example.com');

    expect(parseEntries(card)).toMatchObject([{ email: 'b@example.com' }]);
  });

  it("does not mix an assistant's nested card into its parent", () => {
    const card = createCard('AGENT:', createCard('EMAIL:aide@example.com'), 'EMAIL:a@example.com');

    expect(parseEntries(card)).toMatchObject([{ email: 'a@example.com' }]);
  });

  it('reads files that were joined without a line break', () => {
    expect(parseEntries(createCard('FN:A').trim() + createCard('FN:B'))).toHaveLength(2);
  });
});

describe('CSV', () => {
  it.each([
    [
      'Google',
      'First Name,Last Name,E-mail 1 - Label,E-mail 1 - Value\nAnn,Lee,Home,a@example.com',
    ],
    ['old Google', 'Name,Given Name,E-mail 1 - Value\nAnn Lee,Ann,a@example.com'],
    ['Outlook', 'First Name,Last Name,E-mail Address,E-mail 2 Address\nAnn,Lee,,a@example.com'],
    ['German Outlook', 'Vorname;Nachname;E-Mail-Adresse\nAnn;Lee;a@example.com'],
    ['Yahoo', '"First","Last","Email","Alternate Email 1"\n"Ann","Lee","","a@example.com"'],
    ['Italian Outlook', 'Nome,Cognome,Società,Posta elettronica\nAnn,Lee,,a@example.com'],
    ['headerless', 'Ann,Lee,a@example.com'],
    ['address-first', 'a@example.com,Ann Lee'],
    ['hand-made', 'Our club\n\nNAME;EMAIL\n;\nAnn Lee;Ann <A@example.com>\n'],
  ])('reads the %s layout', (_, text) => {
    expect(parseEntries(text)).toEqual([{ name: 'Ann Lee', email: 'a@example.com' }]);
  });

  it('makes one contact of several addresses in one field', () => {
    expect(parseEntries('Name,E-mail 1 - Value\nAnn,a@example.com ::: b@example.com')).toEqual([
      { name: 'Ann', email: 'a@example.com' },
    ]);
  });

  it("does not take an address from a contact's notes", () => {
    expect(parseEntries('Name,Email,Notes\nAnn,,Ask b@example.com')).toMatchObject([
      { email: null },
    ]);
  });

  it('refuses a file without an address', () => {
    expect(parseAddressBook(Buffer.from('Item,Price\nTea,3'))).toEqual({ cause: 'noEmailColumn' });
  });

  it('names the row of a quote that hides the remaining rows', () => {
    const text = 'Name,Email\n"Ann,a@example.com\nBen,b@example.com';

    expect(parseAddressBook(Buffer.from(text))).toEqual({ cause: 'unclosedQuote', rowNumber: 2 });
  });
});

describe('a legacy encoding', () => {
  it.each([
    ['a CSV file', 'Name,Email\nZoë,z@example.com'],
    ['a quoted-printable value', createCard('FN;QUOTED-PRINTABLE:Zo=EB', 'EMAIL:z@example.com')],
  ])('in %s is offered, and read once it is chosen', (_, text) => {
    const bytes = Buffer.from(text, 'latin1');

    expect(parseAddressBook(bytes)).toEqual({
      cause: 'unknownEncoding',
      options: expect.arrayContaining([{ encoding: 'windows-1252', sample: 'Zoë' }]),
    });
    expect(parseEntries(bytes, 'windows-1252')).toEqual([{ name: 'Zoë', email: 'z@example.com' }]);
  });

  it('needs no choice when only the ignored columns use it', () => {
    const bytes = Buffer.from('Name,Email,City\nAnn,a@example.com,Köln', 'latin1');

    expect(parseEntries(bytes)).toEqual([{ name: 'Ann', email: 'a@example.com' }]);
  });
});

it('returns storable contacts or a failure for any input', () => {
  const token = fc.oneof(
    fc.constantFrom(
      ...'BEGIN:VCARD\n¦END:VCARD¦\nFN¦\nN¦\nEMAIL¦\nAGENT:\n¦;CHARSET=¦hex¦;QUOTED-PRINTABLE¦:¦=¦=FF¦\n¦ ¦"¦\\¦;¦,¦Name,Email\n¦a@example.com'.split(
        '¦',
      ),
    ),
    fc.string({ unit: 'binary', maxLength: 2 }).map((text) => text.repeat(150)),
  );
  const text = fc.array(token, { maxLength: 40, size: 'max' }).map((tokens) => tokens.join(''));
  const bytes = fc.oneof(
    fc.uint8Array(),
    text.map((value) => Buffer.from(`BEGIN:VCARD\n${value}`)),
    text.map((value) => Buffer.from(`Name,Email\n${value}`)),
  );
  const entrySchema = contactSchema
    .pick({ name: true })
    .extend({ email: contactSchema.shape.email.nullable() });

  fc.assert(
    fc.property(bytes, (value) => {
      expect(() => entrySchema.array().optional().parse(parseEntries(value))).not.toThrow();
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
