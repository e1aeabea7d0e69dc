import { checkFormula, MAX_FORMULA_LENGTH } from '.';

it('accepts a formula that refers to a known sheet', () => {
  expect(checkFormula('=LET(x,Costs!A1,SUM(x))', ['Costs'])).toBeUndefined();
});

it.each([
  ['=CELL("filename",A1)', { kind: 'unstoredInformation', name: 'CELL' }],
  ['=LET(x,Rate,x)', { kind: 'unknownName', name: 'Rate' }],
  ['=IF(TRUE,1,WEBSERVICE(A1))', { kind: 'unknownFunction', name: 'WEBSERVICE' }],
  ['=TaxRate*2', { kind: 'unknownName', name: 'TaxRate' }],
  ['=SUM(Sales[Total])', { kind: 'unknownName', name: 'Sales[Total]' }],
  ['=Costs!A1', { kind: 'unknownSheet', name: 'Costs' }],
  ['=round(1)', { kind: 'argumentCount', name: 'ROUND' }],
  ['=SUM(1', { kind: 'syntax' }],
])('reports the problem with %s', (formula, expected) => {
  expect(checkFormula(formula)).toEqual(expected);
});

it('refuses a formula that is one character too long', () => {
  const formula = '=1'.padEnd(MAX_FORMULA_LENGTH, '+1');

  expect(checkFormula(formula)).toBeUndefined();
  expect(checkFormula(`${formula}0`)).toEqual({ kind: 'tooLong' });
});
