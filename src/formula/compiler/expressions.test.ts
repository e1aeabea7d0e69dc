import { testArrayFormulas, testFormulas } from '../../../tests/support/formula';

const CELLS = { A1: 1, B1: 2, A2: 3, B2: 4 };

describe('operators', () => {
  testFormulas(
    [
      ['=1+2*3^2', 19],
      ['=-2^2', 4],
      ['=2^3^2', 64],
      ['=50%*.5', 0.25],
      ['=1e3+1', 1001],
      ['="1"+TRUE', 2],
      ['="a"+1', '#VALUE!'],
      ['=1/0', '#DIV/0!'],
      ['=1E308*10', '#NUM!'],
      ['=0.1+0.2=0.3', true],
      ['=0.1+0.2-0.3', 0],
      ['="a"="A"', true],
      ['="a">9', true],
      ['=1/3&""', '0.333333333333333'],
      ['=C9+1', 1],
      ['=C9&"x"', 'x'],
      ['=C9', 0],
      ['=#N/A+1/0', '#N/A'],
    ],
    CELLS,
  );
});

describe('references', () => {
  testFormulas(
    [
      ['=sum(a1:$b$2)', 10],
      ['=SUM(B2:A1)', 10],
      ['=SUM(A:A)', 4],
      ['=SUM(2:2)', 7],
      ["='sheet1'!B2", 4],
      ['=Missing!A1', '#REF!'],
      ['=SUM(A1:B1 B1:B2)', 2],
      ['=A1:A2 B1:B2', '#NULL!'],
      ['=SUM((A1,B2))', 5],
      ['=SUM(A1:INDEX(A1:B2,2,2))', 10],
      ['=@A1:A2', 1],
    ],
    CELLS,
  );
});

describe('invalid formulas', () => {
  testFormulas(
    [
      ['=NOPE(1)', '#NAME?'],
      ['=nope', '#NAME?'],
      ['=1+', '#ERROR!'],
      ['=SIN(1,2)', '#ERROR!'],
      ['={1,2;3}', '#ERROR!'],
    ],
    CELLS,
  );
});

describe('broadcasting', () => {
  testArrayFormulas(
    [
      ['=A1:B2*10', '{10,20;30,40}'],
      ['={1,2}+{10;20}', '{11,12;21,22}'],
      ['={1,2,3}+{1,-2}', '{2,0,#N/A}'],
      ['=SQRT({4,-1})', '{2,#NUM!}'],
    ],
    CELLS,
  );
});

describe('parentheses', () => {
  testFormulas(
    [
      ['=(0.1+0.2-0.3)', 5.551115123125783e-17],
      ['=SUM((A1,A2:A3 A3))', 5],
    ],
    { A1: 1, A2: 2, A3: 4 },
  );
});
