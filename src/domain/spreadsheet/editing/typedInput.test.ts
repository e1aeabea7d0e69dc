import { formatValue } from '../displayText';
import { registerLocale } from '../numberFormats';
import { parseLiteral } from '../rawInput';
import { formatEditedText, parseTypedInput } from './typedInput';

function enterText(text: string, locale = 'en-US', cellFormat: string | null = null) {
  const { input, numberFormat = cellFormat } = parseTypedInput(text, cellFormat, locale);
  const value = parseLiteral(input);
  return { input, numberFormat, value, shown: formatValue(value, numberFormat, locale) };
}

describe('parseTypedInput', () => {
  it.each([
    ['12%', 'en-US', 0.12, '12%'],
    ['12.5%', 'en-US', 0.125, '12.5%'],
    ['$1,200', 'en-US', 1200, '$1,200'],
    ['-€14.2', 'en-US', -14.2, '-€14.20'],
    ['1.200,50 €', 'de-DE', 1200.5, '1.200,50 €'],
    ['R$5', 'pt-BR', 5, 'R$5'],
    ['12,50 zł', 'pl-PL', 12.5, '12,50 zł'],
    ['5:30pm', 'en-US', 17.5 / 24, '5:30 PM'],
    ['1,5', 'de-DE', 1.5, '1,5'],
    ['1.5', 'de-DE', 1.5, '1,5'],
    ['3/4/2026', 'en-US', 46085, '3/4/2026'],
    ['3/4/2026', 'en-GB', 46115, '03/04/2026'],
    ['9:30', 'en-US', 9.5 / 24, '9:30'],
    ['0.5', 'en-US', 0.5, '0.5'],
    [' true ', 'en-US', true, 'TRUE'],
  ])('reads %s in %s as %s', (text, locale, value, shown) => {
    expect(enterText(text, locale)).toMatchObject({ value, shown });
  });

  it.each([
    '007',
    '1-2',
    'vmx-15',
    '+15551234567',
    '4111111111111111',
    '-4111111111111111',
    'May',
    '$',
    '5$5',
    '1e999',
  ])('keeps %s as typed', (text) => {
    expect(enterText(text).value).toBe(text);
  });

  it('keeps a number and a formula as text in a plain text cell', () => {
    expect(['12', '=A1'].map((text) => enterText(text, 'en-US', '@').value)).toEqual(['12', '=A1']);
  });

  it('reads a bare number in a percent cell as a percentage', () => {
    expect(enterText('15', 'en-US', '0%').value).toBe(0.15);
  });

  it('keeps the format of a cell that already shows the currency', () => {
    expect(enterText('€5', 'en-US', '€#,##0.00').shown).toBe('€5.00');
  });

  it('shows the cents typed into a cell of whole dollars', () => {
    expect(enterText('$12.50', 'en-US', '$#,##0').shown).toBe('$12.50');
  });

  it("uses the device's decimal comma with an English interface", () => {
    const device = {
      languageCode: 'en',
      regionCode: 'DE',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    };
    expect(enterText('1,5', registerLocale(device)).value).toBe(1.5);
  });
});

describe('formatEditedText', () => {
  it('gives a duration of more than a day in hours', () => {
    expect(formatEditedText('1.0625', '[h]:mm', 'en-US')).toBe('25:30');
  });

  it.each([
    ['12.5%', 'en-US'],
    ['1,5', 'de-DE'],
    ['3.4.2026', 'de-DE'],
    ['2026-03-04 10:30', 'en-GB'],
    ['9:30:15', 'en-US'],
    ["'12%", 'en-US'],
    ["'=A1", 'en-US'],
    ["''quoted", 'en-US'],
  ])('gives text that reads back as %s in %s', (text, locale) => {
    const { input, numberFormat } = enterText(text, locale);
    const editedText = formatEditedText(input, numberFormat, locale);
    expect(enterText(editedText, locale, numberFormat).input).toBe(input);
  });
});
