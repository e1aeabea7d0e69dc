import { testArrayFormulas, testFormulas } from '../../../../tests/support/formula';

const CELLS = {
  A1: 1,
  A2: 2,
  A3: "'5",
  A4: true,
  B1: 5,
  B2: 7,
  B3: '=SUBTOTAL(9,B1:B2)',
  B4: '#N/A',
};

describe('sums', () => {
  testFormulas(
    [
      ['=SUM(A1:A4)', 3],
      ['=SUM("2",TRUE)', 3],
      ['=SUM(A1,1/0)', '#DIV/0!'],
      ['=PRODUCT(A1:A4,5)', 10],
      ['=SUMPRODUCT({1,2},{3,4})', 11],
      ['=SUMPRODUCT((A:A=2)*3)', 3],
      ['=SUMXMY2({2,3},{6,5})', 20],
      ['=SERIESSUM(2,0,1,{1,2,3})', 17],
      ['=PERCENTOF(A1,A1:A2)', 0.333333],
      ['=SUBTOTAL(9,B1:B3)', 12],
      ['=AGGREGATE(9,2,B1:B4)', 12],
      ['=AGGREGATE(14,6,B1:B4,2)', 7],
      ['=SUM(AGGREGATE(14,6,{1,5,9},{1,2}))', 14],
    ],
    CELLS,
  );
});

describe('rounding', () => {
  testFormulas(
    [
      ['=ROUND(1.005,2)', 1.01],
      ['=ROUND(-2.5,0)', -3],
      ['=ROUND(1250,-2)', 1300],
      ['=ROUNDUP(0.1+0.2,1)', 0.3],
      ['=INT(-8.9)', -9],
      ['=TRUNC(-8.9)', -8],
      ['=MROUND(10,3)', 9],
      ['=CEILING(-2.5,2)', -2],
      ['=FLOOR(2.5,-2)', '#NUM!'],
      ['=FLOOR.MATH(-5.5,2,1)', -4],
      ['=ODD(2)', 3],
    ],
    CELLS,
  );
});

describe('arithmetic and trigonometry', () => {
  testFormulas(
    [
      ['=MOD(-3,2)', 1],
      ['=LOG(8,2)', 3],
      ['=LN(0)', '#NUM!'],
      ['=SQRTPI(2)', 2.506628],
      ['=DEGREES(ACOS(0))', 90],
      ['=ATAN2(-1,1)', 2.356194],
      ['=COT(0)', '#DIV/0!'],
    ],
    CELLS,
  );
});

describe('counting and numerals', () => {
  testFormulas(
    [
      ['=FACT(5.9)', 120],
      ['=FACT(171)', '#NUM!'],
      ['=FACTDOUBLE(7)', 105],
      ['=COMBIN(52,5)', 2598960],
      ['=COMBINA(4,3)', 20],
      ['=MULTINOMIAL(2,3,4)', 1260],
      ['=LCM(24,36)', 72],
      ['=ROMAN(499)', 'CDXCIX'],
      ['=ROMAN(499,4)', 'ID'],
      ['=ARABIC("mcmxii")', 1912],
      ['=BASE(255,16,4)', '00FF'],
      ['=DECIMAL("zap",36)', 45745],
      ['=DECIMAL("12",2)', '#NUM!'],
    ],
    CELLS,
  );
});

describe('random numbers', () => {
  testFormulas(
    [
      ['=AND(RAND()>=0,RAND()<1)', true],
      ['=RANDBETWEEN(3,3)', 3],
      ['=COUNT(UNIQUE(RANDARRAY(500,1,1,3,TRUE)))', 3],
    ],
    CELLS,
  );
});

describe('matrices', () => {
  testArrayFormulas(
    [
      ['=MMULT({1,2;3,4},{5;6})', '{17;39}'],
      ['=MINVERSE({4,-1;2,0})', '{0,0.5;-1,2}'],
      ['=SEQUENCE(2,2,10,5)', '{10,15;20,25}'],
    ],
    CELLS,
  );
});
