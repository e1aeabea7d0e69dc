import { createWorkbook, MAX_FORMULA_LENGTH } from '.';
import { evaluateFormula, testFormulas } from '../../tests/support/formula';

function nestToLimit(prefix: string, core: string, suffix: string): string {
  const depth = Math.floor((MAX_FORMULA_LENGTH - 1 - core.length) / (prefix + suffix).length);
  return `=${prefix.repeat(depth)}${core}${suffix.repeat(depth)}`;
}

describe('the call stack', () => {
  it.each([
    ['(', ')'],
    ['ABS(', ')'],
    ['IF(1,', ')'],
    ['--', ''],
    ['', '*1'],
    ['1*(', ')'],
  ])('evaluates the deepest nesting of %s7%s', (prefix, suffix) => {
    expect(evaluateFormula(nestToLimit(prefix, '7', suffix))).toBe(7);
  });

  it.each([
    ['@', ''],
    ['LET(x,1,', ')'],
    ['', ':A1'],
  ])('refuses the deepest nesting of %sA1%s', (prefix, suffix) => {
    expect(evaluateFormula(nestToLimit(prefix, 'A1', suffix))).toBe('#ERROR!');
  });

  it('calculates a chain of 100,000 cells from its end', () => {
    const rows = Array.from({ length: 100_000 }, (_, index) => [index ? `=A${index}+1` : 1]);
    const workbook = createWorkbook([{ name: 'Sheet1', rows }]);

    expect(workbook.getValue({ sheetIndex: 0, rowIndex: 99_999, columnIndex: 0 })).toBe(100_000);
  });
});

describe('requests for too much work', () => {
  testFormulas([
    ['=REPT("ab",1E9)', '#VALUE!'],
    ['=SUBSTITUTE(REPT("a",30000),"a",REPT("b",30000))', '#VALUE!'],
    ['=REDUCE("a",SEQUENCE(60),LAMBDA(text,x,text&text))', '#VALUE!'],
    ['=SEQUENCE(1E5,1E4)', '#NUM!'],
    ['=SEQUENCE(1E5)', '#SPILL!'],
    ['=SUM(SEQUENCE(1E4)*SEQUENCE(1,1E4))', '#NUM!'],
    ['=COMBIN(1E15,5E14)', '#NUM!'],
    ['=WORKDAY(1,1E15)', '#NUM!'],
    ['=MINVERSE(MUNIT(500))', '#NUM!'],
    ['=BESSELJ(1,1E12)', '#NUM!'],
    ['=VDB(1,0,1E15,0,1E15)', '#NUM!'],
    ['=BINOM.DIST.RANGE(1E9,0.5,0,1E9)', '#NUM!'],
    ['=LET(f,LAMBDA(self,self(self)),f(f))', '#NUM!'],
    ['=LET(f,LAMBDA(self,n,IF(n,self(self,n-1)+self(self,n-1),1)),IFERROR(f(f,50),0))', '#NUM!'],
    ['=LET(a,SEQUENCE(1E5),ROWS(MAP(SEQUENCE(99),LAMBDA(i,XIRR(a,a)))))', '#NUM!'],
    ['=LET(a,SEQUENCE(1E5),ROWS(MAP(SEQUENCE(99),LAMBDA(i,ROWS(TOCOL(a,1))))))', '#NUM!'],
    ['=ARRAYTOTEXT(SEQUENCE(1E6))', '#VALUE!'],
    ['=REGEXREPLACE(REPT("a",3000),"a*?b|a","x")', '#NUM!'],
    ['=SUM(BETA.INV(0.3,1E9+SEQUENCE(1000),1E9))', '#NUM!'],
    ['=FILTERXML("<t>"&REPT("<s/>",999)&"</t>","//*[//*[//*]]")', '#NUM!'],
    ['=SUM(MAP(SEQUENCE(1E5),LAMBDA(x,SUM(SEQUENCE(1E5)))))', '#NUM!'],
  ]);
});

describe('patterns that make a backtracking matcher hang', () => {
  testFormulas(
    [
      ['=MATCH(REPT("*a",50)&"b",A1,0)', '#N/A'],
      ['=REGEXTEST(A1&"!","^(a+)+$")', false],
    ],
    { A1: 'a'.repeat(5000) },
  );
});
