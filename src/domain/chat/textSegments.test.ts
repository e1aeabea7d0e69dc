import fc from 'fast-check';

import { findLinks, splitIntoSegments } from './textSegments';

const TOM = { userId: 'tom', displayName: 'Tom Okafor' };

it.each([
  ['See https://example.com/a_(b).', 'https://example.com/a_(b)'],
  ['(www.example.com)', 'http://www.example.com'],
  ['Mail sam@example.com', 'mailto:sam@example.com'],
  ['Open sheaf://thread/abc123, please', 'sheaf://thread/abc123'],
])('finds the link in "%s"', (text, expectedUrl) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'ftp://example.com', '<b>bold</b>'])(
  'leaves "%s" as text',
  (text) => {
    expect(splitIntoSegments(text, [])).toEqual([{ type: 'text', text }]);
  },
);

it('does not read a mention inside a link', () => {
  const segments = splitIntoSegments('@Tom https://example.com/@Tom', [TOM]);
  expect(segments.map(({ type }) => type)).toEqual(['mention', 'text', 'link']);
});

it('keeps every character of any text', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('@Tom', ' ', 'https://a.com/', '\n'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const text = words.join('');
      expect(
        splitIntoSegments(text, [TOM])
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
