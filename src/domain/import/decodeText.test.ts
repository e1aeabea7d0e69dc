import { decodeText, listEncodingOptions } from './decodeText';

it.each([
  ['UTF-8', Buffer.from('Zoë')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFZoë')],
  ['UTF-16 with a byte order mark', Buffer.from('\uFEFFZoë', 'utf16le')],
])('decodes %s by default', (_, bytes) => {
  expect(decodeText(bytes)).toBe('Zoë');
});

it('turns every kind of line end into LF', () => {
  expect(decodeText(Buffer.from('a\r\nb\rc\r\r\nd\n'))).toBe('a\nb\nc\nd\n');
});

it.each([
  ['windows-1252', '5a6feb3b4bf66c6e', 'Zoë, Köln'],
  ['windows-1250', 'a3f3649f', 'Łódź'],
  ['windows-1251', 'c8e2e0ed', 'Иван'],
  ['shift_jis', '8e529363', '山田'],
])('offers a short file in %s with its words', (encoding, hex, sample) => {
  expect(listEncodingOptions(Buffer.from(hex, 'hex'))).toContainEqual({ encoding, sample });
});

it('offers equal results once', () => {
  const options = listEncodingOptions(Buffer.from('Köln', 'latin1'));

  expect(options.filter(({ sample }) => sample === 'Köln')).toHaveLength(1);
});

it('offers no code page that leaves a byte undefined', () => {
  const options = listEncodingOptions(Buffer.from([0x81]));

  expect(options.map(({ encoding }) => encoding)).not.toContain('windows-1252');
});

it('finds the words of a long file whose first accent comes late', () => {
  const options = listEncodingOptions(Buffer.from(`${'a '.repeat(100_000)}Zoë`, 'latin1'));

  expect(options[0]).toEqual({ encoding: 'windows-1252', sample: 'Zoë' });
});

it('offers no choice for a damaged file with a byte order mark', () => {
  expect(listEncodingOptions(Buffer.from('efbbbf5a6feb', 'hex'))).toHaveLength(1);
});
