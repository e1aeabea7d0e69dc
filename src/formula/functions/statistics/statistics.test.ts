import {
  createTestWorkbook,
  FRUIT_CELLS,
  parsePosition,
  readValue,
  testArrayFormulas,
  testFormulas,
} from '../../../../tests/support/formula';

describe('summaries', () => {
  testFormulas(
    [
      ['=AVERAGE(B:B)', 25],
      ['=AVERAGE(A:A)', '#DIV/0!'],
      ['=AVERAGEA(B1:B5)', 20],
      ['=COUNT(A:B)', 4],
      ['=COUNTA(A:B)', 10],
      ['=MEDIAN(B:B)', 25],
      ['=MODE(1,2,2,3,3)', 2],
      ['=GEOMEAN(2,8)', 4],
      ['=TRIMMEAN({4,5,6,7,2,3,4,5,1,2,3},0.2)', 3.777778],
      ['=STDEV(B:B)', 12.90994],
      ['=VAR.P(B:B)', 125],
      ['=KURT(3,4,5,2,3,4,5,6,4,7)', -0.1517996],
    ],
    FRUIT_CELLS,
  );
});

describe('criteria', () => {
  testFormulas(
    [
      ['=COUNTIF(A:A,"APPLE")', 2],
      ['=COUNTIF(A:A,"ap*")', 3],
      ['=COUNTIF(A1:A9,"<>apple")', 7],
      ['=COUNTBLANK(A1:A100)', 95],
      ['=SUMIF(B:B,">=20")', 90],
      ['=SUMIF(A2:A5,"apple",B2)', 50],
      ['=SUMIFS(B:B,A:A,"apple",B:B,">10")', 40],
      ['=SUMIFS(B1:B2,A1:A3,"apple")', '#VALUE!'],
      ['=MAXIFS(B:B,A:A,"b?nana")', 20],
      ['=AVERAGEIF(A:A,"pear",B:B)', '#DIV/0!'],
    ],
    FRUIT_CELLS,
  );
});

describe('ranks', () => {
  testFormulas(
    [
      ['=LARGE(B:B,2)', 30],
      ['=SMALL(B:B,5)', '#NUM!'],
      ['=PERCENTILE({1,3,2,4},0.3)', 1.9],
      ['=QUARTILE.EXC({6,7,15,36,39,40,41,42,43,47,49},1)', 15],
      ['=RANK(30,B:B)', 2],
      ['=RANK.AVG(2,{1,2,2,3})', 2.5],
      ['=PERCENTRANK({13,12,11,8,4,3,2,1,1,1},5)', 0.583],
    ],
    FRUIT_CELLS,
  );
});

describe('correlation and regression', () => {
  testFormulas(
    [
      ['=CORREL({3,2,4,5,6},{9,7,12,15,17})', 0.9970545],
      ['=COVARIANCE.P({3,2,4,5,6},{9,7,12,15,17})', 5.2],
      ['=COVARIANCE.S({2,4,8},{5,11,12})', 9.666667],
      ['=FORECAST(30,{6,7,9,15,21},{20,28,31,38,40})', 10.60725],
      ['=SLOPE({1,2},{3,3})', '#DIV/0!'],
      ['=INDEX(LINEST({1,9,5,7},{0,4,2,3}),1)', 2],
      ['=GROWTH({2,4,8},{1,2,3},4)', 16],
    ],
    FRUIT_CELLS,
  );
});

describe('equal numbers whose sum has a rounding error', () => {
  testFormulas(
    [
      ['=STDEV(A1:A6)', 0],
      ['=SKEW(A1:A6)', '#DIV/0!'],
      ['=KURT(A1:A6)', '#DIV/0!'],
      ['=CORREL(B1:B6,A1:A6)', '#DIV/0!'],
      ['=RSQ(A1:A6,B1:B6)', '#DIV/0!'],
      ['=SLOPE(B1:B6,A1:A6)', '#DIV/0!'],
      ['=INTERCEPT(B1:B6,A1:A6)', '#DIV/0!'],
      ['=STEYX(B1:B6,A1:A6)', '#DIV/0!'],
      ['=FORECAST(1,B1:B6,A1:A6)', '#DIV/0!'],
      ['=T.TEST(A1:A6,A1:A6*2,2,2)', '#DIV/0!'],
    ],
    { A1: '=SEQUENCE(6,1,0.1,0)', B1: '=SEQUENCE(6)^2' },
  );
});

describe('a statistic that hot-formula-parser evaluates', () => {
  testFormulas([
    ['=DEVSQ(4,5,8,7,11,4,3)', 48],
    ['=HARMEAN(4,5,8,7,11,4,3)', 5.028376],
    ['=RSQ({2,3,9,1,8,7,5},{6,5,11,7,5,4,4})', 0.05795019],
    ['=INTERCEPT({2,3,9,1,8},{6,5,11,7,5})', 0.0483871],
    ['=STEYX({2,3,9,1,8,7,5},{6,5,11,7,5,4,4})', 3.305719],
    ['=STEYX({1.1,2.2,3.3},{0.1,0.2,0.3})', 0],
    ['=DEVSQ(1,3)+DEVSQ(1,5)', 10],
  ]);

  it('follows an edit of its second list', () => {
    const workbook = createTestWorkbook({ A1: 1, A2: 3, B1: 1, B2: 3, C1: '=COVAR(A1:A2,B1:B2)' });
    readValue(workbook, 'C1');
    workbook.setCell(parsePosition('B2'), 5);
    expect(readValue(workbook, 'C1')).toBe(2);
  });
});

describe('distributions and tests', () => {
  testFormulas(
    [
      ['=NORM.DIST(42,40,1.5,TRUE)', 0.9087888],
      ['=NORM.S.INV(0.975)', 1.959964],
      ['=NORM.INV(1,0,1)', '#NUM!'],
      ['=GAUSS(2)', 0.47725],
      ['=LOGNORMDIST(4,3.5,1.2)', 0.0390836],
      ['=T.INV.2T(0.05,10)', 2.228139],
      ['=TDIST(1.959999998,60,2)', 0.05464493],
      ['=F.DIST(15.2069,6,4,FALSE)', 0.00122379],
      ['=F.DIST.RT(15.2068649,6,4)', 0.01],
      ['=F.INV(0.01,6,4)', 0.10930991],
      ['=F.INV.RT(0.01,6,4)', 15.20686],
      ['=CHIINV(0.050001,10)', 18.306973],
      ['=BETADIST(2,8,10,1,3)', 0.6854706],
      ['=BINOM.DIST(6,10,0.5,FALSE)', 0.2050781],
      ['=BINOM.INV(6,0.5,0.75)', 4],
      ['=HYPGEOMDIST(1,4,8,20)', 0.3632611],
      ['=HYPGEOMDIST(5,4,8,20)', '#NUM!'],
      ['=NEGBINOMDIST(10,5,0.25)', 0.05504866],
      ['=POISSON(2,5,TRUE)', 0.124652],
      ['=T.TEST({3,4,5,8,9,1,2,4,5},{6,19,3,2,14,4,5,17,1},2,1)', 0.196016],
    ],
    FRUIT_CELLS,
  );
});

describe('frequencies', () => {
  testArrayFormulas([['=FREQUENCY(B:B,{15;30})', '{1;2;1}']], FRUIT_CELLS);
});

describe('inverse distributions', () => {
  testFormulas([
    ['=BETA.DIST(BETA.INV(0.3,5,7),5,7,TRUE)', 0.3],
    ['=GAMMA.DIST(GAMMA.INV(0.9,5,7),5,7,TRUE)', 0.9],
    ['=F.DIST.RT(F.INV.RT(0.05,5,7),5,7)', 0.05],
    ['=T.INV(0.975,10)', 2.228139],
    ['=BINOM.INV(6,0.5,0.75)', 4],
  ]);
});

describe('a range that is searched often enough to be sorted', () => {
  testFormulas(
    [
      ['=SUM(COUNTIF(A1:A50,">"&A1:A50))', 1000],
      ['=SUM(COUNTIF(A1:A50,"<="&A1:A50))', 1500],
      ['=SUM(SUMIF(A1:A50,">"&A1:A50))', 3000],
      ['=SUM(COUNTIFS(A1:A50,"<"&A1:A50,A1:A50,"<>0"))', 600],
      ['=SUM(XMATCH(A1:A50+0.5,A1:A50,-1))', 150],
      ['=SUM(XMATCH(A1:A50-0.5,A1:A50,1,-1))', 2400],
    ],
    { A1: '=MOD(SEQUENCE(50),5)' },
  );
});
