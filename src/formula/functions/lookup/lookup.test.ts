import { FRUIT_CELLS, testArrayFormulas, testFormulas } from '../../../../tests/support/formula';

describe('lookups', () => {
  testFormulas(
    [
      ['=VLOOKUP("BANANA",A:B,2,FALSE)', 20],
      ['=VLOOKUP("apr*",A:B,2,FALSE)', 30],
      ['=VLOOKUP("pear",A:B,2,FALSE)', '#N/A'],
      ['=VLOOKUP("apple",A:B,3,FALSE)', '#REF!'],
      ['=HLOOKUP("Count",A1:B5,3,FALSE)', 20],
      ['=MATCH(35,B:B)', 4],
      ['=LOOKUP(2,1/(A1:A5="apple"),B1:B5)', 40],
      ['=XLOOKUP("apple",A:A,B:B,,0,-1)', 40],
      ['=XLOOKUP("pear",A:A,B:B,"none")', 'none'],
      ['=XLOOKUP(25,B2:B5,A2:A5,,1)', 'apricot'],
      ['=XMATCH(25,B2:B5,-1,2)', 2],
      ['=XMATCH("^B",A:A,3)', 3],
    ],
    FRUIT_CELLS,
  );
});

describe('references', () => {
  testFormulas(
    [
      ['=INDEX(A1:B5,3,2)', 20],
      ['=SUM(INDEX(A1:B5,0,2))', 100],
      ['=SUM(OFFSET(A1,1,1,2,1))', 30],
      ['=SUM(OFFSET(B5,0,0,-2))', 70],
      ['=OFFSET(A1,-1,0)', '#REF!'],
      ['=INDIRECT("b"&3)', 20],
      ['=SUM(INDIRECT("\'Sheet1\'!B:B"))', 100],
      ['=INDIRECT("R3C2",FALSE)', 20],
      ['=INDIRECT("R[1]C[-24]",FALSE)', 10],
      ['=INDIRECT("nonsense")', '#REF!'],
      ['=SUM(N(OFFSET(B2,{0,2},0)))', 40],
      ['=SUM(COUNTIF(INDIRECT({"A:A","D:D"}),"ap*"))', 4],
      ['=ROW(Z1)+COLUMN()', 27],
      ['=ROWS(A:A)', 1048576],
      ['=ADDRESS(2,3,2,TRUE,"My sheet")', "'My sheet'!C$2"],
    ],
    FRUIT_CELLS,
  );
});

describe('arrays', () => {
  testArrayFormulas(
    [
      ['=FILTER(A2:B5,B2:B5>25)', '{"apricot",30;"apple",40}'],
      ['=SORT(A2:A5)', '{"apple";"apple";"apricot";"Banana"}'],
      ['=SORTBY(A2:A3,B2:B3,-1)', '{"Banana";"apple"}'],
      ['=UNIQUE(A2:A5)', '{"apple";"Banana";"apricot"}'],
      ['=UNIQUE({1,1,2},TRUE)', '{1,2}'],
      ['=TAKE(B2:B5,-2)', '{30;40}'],
      ['=DROP(A1:B3,1,1)', '{10;20}'],
      ['=VSTACK({1,2},3)', '{1,2;3,#N/A}'],
      ['=HSTACK(1,1/0)', '{1,#DIV/0!}'],
      ['=SUBTOTAL(9,OFFSET(B2,0,0,{1;2;3}))', '{10;30;60}'],
      ['=SUMIF(INDIRECT({"B:B","nonsense"}),">15")', '{90,#REF!}'],
      ['=MAP(B2:B4,LAMBDA(cell,SUM(B2:cell)))', '{10;30;60}'],
      ['=SCAN(0,A2:A3,LAMBDA(total,cell,total+OFFSET(cell,0,1)))', '{10;30}'],
      ['=CHOOSECOLS({1,2,3},-1,1)', '{3,1}'],
      ['=TOROW({1,2;3,4},0,TRUE)', '{1,3,2,4}'],
      ['=WRAPROWS({1,2,3},5)', '{1,2,3}'],
      ['=WRAPROWS({1,2,3},2,0)', '{1,2;3,0}'],
      ['=WRAPCOLS({1,2,3},2,0)', '{1,3;2,0}'],
      ['=TRIMRANGE(E:F)', '{"Count";">15"}'],
    ],
    FRUIT_CELLS,
  );
});
