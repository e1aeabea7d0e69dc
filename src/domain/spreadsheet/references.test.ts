import { shiftFormula } from './references';

describe('shiftFormula', () => {
  it.each([
    ['=A1+$A1+A$1+$A$1', '=C2+$A2+C$1+$A$1'],
    ['=SUM(A:B,1:2)', '=SUM(C:D,2:3)'],
    ['=LOG10(A1)&"A1"&1E5', '=LOG10(C2)&"A1"&1E5'],
    ["='Q1 A1'!A1+Q1!A1", "='Q1 A1'!C2+'Q1'!C2"],
    ['=LET(total1,A1,total1)', '=LET(total1,C2,total1)'],
  ])('shifts %s', (formula, expected) => {
    expect(shiftFormula(formula, 1, 2)).toBe(expected);
  });

  it('gives #REF! for a reference that leaves the sheet', () => {
    expect(shiftFormula('=A1+A2', -1, 0)).toBe('=#REF!+A1');
  });
});
