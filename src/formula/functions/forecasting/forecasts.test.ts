import { evaluateFormula, testFormulas } from '../../../../tests/support/formula';

/** A line that rises by 1, plus the season 5, -3, -2. */
const SEASONAL = '{16;9;11;19;12;14;22;15;17;25;18;20},SEQUENCE(12)';
const NOISY = '{10;13;12;16;15;19;21;20;24;26},SEQUENCE(10)';

describe('exact series', () => {
  testFormulas([
    [`=FORECAST.ETS(13,${SEASONAL})`, 28],
    [`=FORECAST.ETS(14,${SEASONAL},3)`, 21],
    [`=FORECAST.ETS.SEASONALITY(${SEASONAL})`, 3],
    ['=FORECAST.ETS.SEASONALITY({2;4;6;8;10;12},SEQUENCE(6))', 0],
  ]);
});

describe('timelines', () => {
  testFormulas([
    ['=FORECAST.ETS(60,{8;2;4;10},{40;10;20;50})', 12],
    ['=FORECAST.ETS(4,{1;1;4;6},{1;1;2;3},0,1,7)', 8],
    ['=FORECAST.ETS(DATE(2024,6,1),{1;2;3;4},DATE(2024,{1;2;3;4},1))', 6],
    ['=FORECAST.ETS(DATE(2024,6,30),{1;2;3;4},EOMONTH(DATE(2024,1,1),{0;1;2;3}))', 6],
    ['=FORECAST.ETS.STAT({1;2;3},{7;14;21},8)', 7],
    ['=FORECAST.ETS(9,{1;2;3},{1;2;3.7})', '#NUM!'],
    ['=FORECAST.ETS(9,{1;2;3},{1;2;8})', '#NUM!'],
    ['=FORECAST.ETS(2,{1;2;3},{1;2;3})', '#NUM!'],
    ['=FORECAST.ETS(9,{1;2;3},{1;2})', '#N/A'],
  ]);
});

it('gives a margin of 1.96 root mean square errors for the next step', () => {
  const ratio = `=FORECAST.ETS.CONFINT(11,${NOISY})/FORECAST.ETS.STAT(${NOISY},7)`;

  expect(evaluateFormula(ratio)).toBeCloseTo(1.96, 2);
});

it('gives a wider margin for a later target', () => {
  expect(
    evaluateFormula(`=FORECAST.ETS.CONFINT(30,${NOISY})>FORECAST.ETS.CONFINT(11,${NOISY})`),
  ).toBe(true);
});
