import { getNumberFormatKind } from './numberFormats';

it('treats a lower-case exponent like an upper-case one', () => {
  expect(getNumberFormatKind('0.0e-00')).toBe(getNumberFormatKind('0.0E-00'));
});
