import { changeDecimalCount, getNumberFormatKind } from './numberFormats';

it('treats a lower-case exponent like an upper-case one', () => {
  expect(getNumberFormatKind('0.0e-00')).toBe(getNumberFormatKind('0.0E-00'));
});

describe('changeDecimalCount', () => {
  it.each([
    [null, 1, '0.000'],
    ['#,##0.00', -1, '#,##0.0'],
    ['0%', 1, '0.0%'],
    ['0', -1, '0'],
    ['"€"#,##0;[Red]-"€"#,##0', 1, '"€"#,##0.0;[Red]-"€"#,##0.0'],
    ['[$€-407]0.0', 1, '[$€-407]0.00'],
    ['m/d/yyyy', 1, 'm/d/yyyy'],
  ])('changes %s by %i', (format, change, expected) => {
    expect(changeDecimalCount(format, 1.25, change)).toBe(expected);
  });
});

it('recognizes a currency whose symbol has an accented letter', () => {
  expect(getNumberFormatKind('#,##0.00 "Kč"')).toBe('currency');
});
