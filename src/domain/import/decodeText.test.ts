import { decodeText, listEncodingOptions } from './decodeText';

function listOptions(bytes: Uint8Array) {
  return listEncodingOptions((encoding) => decodeText(bytes, encoding));
}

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
  expect(listOptions(Buffer.from(hex, 'hex'))).toContainEqual({ encoding, sample });
});

it('offers equal results once', () => {
  const options = listOptions(Buffer.from('Köln', 'latin1'));

  expect(options.filter(({ sample }) => sample === 'Köln')).toHaveLength(1);
});

it('offers no code page that leaves a byte undefined', () => {
  const options = listOptions(Buffer.from([0x81]));

  expect(options.map(({ encoding }) => encoding)).not.toContain('windows-1252');
});
