import iconv from 'iconv-lite';

import { decodeText } from './decodeText';

const PROSE =
  'We met at the café on the corner and talked about the plan for the coming year. The team ' +
  'thinks that the first release should be in the spring, and that we should hire one more person.';

it.each(['utf-8', 'utf-16', 'windows-1252'])('reads English with one accent in %s', (encoding) => {
  expect(decodeText(iconv.encode(PROSE, encoding))).toBe(PROSE);
});

it('reads UTF-8 whose first non-ASCII character comes late', () => {
  const text = `${'a'.repeat(100_000)} Zoë`;

  expect(decodeText(Buffer.from(text))).toBe(text);
});

it('reads long UTF-8 with no ASCII character', () => {
  const text = '日本語のテキスト'.repeat(2_000);

  expect(decodeText(Buffer.from(text))).toBe(text);
});

it('turns every kind of line end into LF', () => {
  expect(decodeText(Buffer.from('a\r\nb\rc\r\r\nd\n'))).toBe('a\nb\nc\nd\n');
});

it('returns null for binary data', () => {
  expect(decodeText(Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'))).toBeNull();
});
