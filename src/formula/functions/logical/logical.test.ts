import { testArrayFormulas, testFormulas } from '../../../../tests/support/formula';

describe('conditions', () => {
  testFormulas([
    ['=IF(B1=0,0,1/B1)', 0],
    ['=IF(FALSE,1)', false],
    ['=IF(TRUE,1,Z1)', 1],
    ['=IF("maybe",1,2)', '#VALUE!'],
    ['=IFERROR(1/0,"x")', 'x'],
    ['=IFNA(1/0,"x")', '#DIV/0!'],
    ['=IFS(FALSE,1,TRUE,2)', 2],
    ['=SWITCH(3,1,"a",2,"b","other")', 'other'],
    ['=CHOOSE(2,"a","b")', 'b'],
    ['=AND(TRUE,{1,0})', false],
    ['=OR(B1:B3)', '#VALUE!'],
    ['=XOR(TRUE,TRUE,TRUE)', true],
  ]);
});

describe('names and lambdas', () => {
  testFormulas([
    ['=LET(x,2,y,x*3,x+y)', 8],
    ['=_xlfn.LET(_xlpm.x,2,_xlpm.x+1)', 3],
    ['=LET(twice,LAMBDA(x,x*2),twice(4))', 8],
    ['=LAMBDA(a,[b],IF(ISOMITTED(b),a,a+b))(1)', 1],
    ['=LAMBDA(a,[b],LET(x,5,a+x))(1)', 6],
    ['=SUM(Rate)', '#NAME?'],
    ['=LET(f,LAMBDA(self,n,IF(n=0,1,n*self(self,n-1))),f(f,10))', 3628800],
    ['=REDUCE(1,{2,3,4},LAMBDA(total,x,total*x))', 24],
    ['=REDUCE(,{2,3,4},LAMBDA(total,x,total*x))', 24],
    ['=LAMBDA(x,x)', '#CALC!'],
  ]);
});

describe('arrays', () => {
  testArrayFormulas([
    ['=IF({1,0},"y","n")', '{"y","n"}'],
    ['=IFERROR(1/{1,0},-1)', '{1,-1}'],
    ['=MAP({1,2},{3,4},LAMBDA(a,b,a*b))', '{3,8}'],
    ['=SCAN(0,{1,2,3},LAMBDA(total,x,total+x))', '{1,3,6}'],
    ['=SCAN(,{2,3,4},LAMBDA(total,x,total*x))', '{2,6,24}'],
    ['=BYROW({1,2;3,4},LAMBDA(row,SUM(row)))', '{3;7}'],
    ['=MAKEARRAY(2,2,LAMBDA(i,j,i*j))', '{1,2;2,4}'],
  ]);
});

describe('a function name as a lambda', () => {
  testArrayFormulas([
    ['=BYROW({1,2;3,4},SUM)', '{3;7}'],
    ['=BYCOL({1,2;3,4},_xleta.MAX)', '{3,4}'],
    ['=MAP({4,9},SQRT)', '{2,3}'],
    ['=SCAN(0,{1,2,3},SUM)', '{1,3,6}'],
    ['=LET(f,MIN,BYROW({1,2;3,4},f))', '{1;3}'],
    ['=BYROW({1,2;3,4},IF(TRUE,MAX,MIN))', '{2;4}'],
  ]);
});
