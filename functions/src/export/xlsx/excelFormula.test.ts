import { toExcelFormula } from './excelFormula';

it.each([
  ['=sum(A1:A3)', 'SUM(A1:A3)'],
  ['=IFS(A1>1,"CONCAT(")', '_xlfn.IFS(A1>1,"CONCAT(")'],
  ['=SORT(UNIQUE(A1:A3))', '_xlfn._xlws.SORT(_xlfn.UNIQUE(A1:A3))'],
  ['=LET(rate,2,rate*A1)', '_xlfn.LET(_xlpm.rate,2,_xlpm.rate*A1)'],
  ['=BYROW(A1:B3,sum)', '_xlfn.BYROW(A1:B3,_xleta.SUM)'],
  ['=LET(f, SUM, f(1))', '_xlfn.LET(_xlpm.f, _xleta.SUM, _xlpm.f(1))'],
  ['=MAP(A1,LAMBDA(rate,rate))', '_xlfn.MAP(A1,_xlfn.LAMBDA(_xlpm.rate,_xlpm.rate))'],
  ['=SUM(A1#)', 'SUM(_xlfn.ANCHORARRAY(A1))'],
])('stores %s as %s', (formula, expectedText) => {
  expect(toExcelFormula(formula)?.text).toBe(expectedText);
});

it.each([
  ['=A1*2', false],
  ['=SUM( A1:A3 )/COUNT(Other!B:B)', false],
  ['=SUM(A1:A3*B1:B3)', true],
  ['=SUM(LEN(A1:A3))', true],
])('decides whether %s needs the array flag', (formula, isExpected) => {
  expect(toExcelFormula(formula)?.needsArrayFlag).toBe(isExpected);
});

it('refuses a reference to a table', () => {
  expect(toExcelFormula('=SUM(Sales[Total])')).toBeNull();
});
