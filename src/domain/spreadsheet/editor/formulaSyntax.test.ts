import { completeFormula, findEnclosingCall } from './formulaSyntax';

it.each([
  ['=sum(a1,max(b1', '=SUM(A1,MAX(B1))'],
  ['=len("a(', '=LEN("a(")'],
  ['=SUM({1,2', '=SUM({1,2})'],
])('completes %s', (formula, expected) => {
  expect(completeFormula(formula)).toBe(expected);
});

it('finds the argument at the caret past nested calls, strings and arrays', () => {
  expect(findEnclosingCall('=IF(MAX(1,2),"a,b",({1,2')).toEqual({
    functionName: 'IF',
    argumentIndex: 2,
  });
});
