import { evaluateFormula, testFormulas } from '../../../../tests/support/formula';

describe('dates and times', () => {
  testFormulas([
    ['=DATE(2024,2,29)', 45351],
    ['=DATE(2024,14,0)', 45688],
    ['=DATE(1900,2,29)', 60],
    ['=DATE(10000,1,1)', '#NUM!'],
    ['=YEAR(45351)&"-"&MONTH(45351)&"-"&DAY(45351)', '2024-2-29'],
    ['=DATEVALUE("2024-02-29")', 45351],
    ['=HOUR(TIME(25,30,0))', 1],
    ['=TIMEVALUE("6:00 PM")', 0.75],
    ['=WEEKDAY(45351,2)', 4],
    ['=ISOWEEKNUM(DATE(2021,1,3))', 53],
    ['=WEEKNUM(DATE(2021,1,3))', 2],
    ['=EDATE(DATE(2024,1,31),1)', 45351],
    ['=EOMONTH(DATE(2024,3,15),-1)', 45351],
  ]);
});

describe('spans', () => {
  testFormulas([
    ['=DATEDIF(DATE(2001,6,1),DATE(2002,8,15),"YD")', 75],
    ['=DATEDIF(DATE(2024,1,31),DATE(2025,4,30),"YD")', 90],
    ['=DAYS360(DATE(2011,1,30),DATE(2011,12,31))', 330],
    ['=YEARFRAC(DATE(2012,1,1),DATE(2012,7,30),1)', 0.5765027],
    ['=NETWORKDAYS(DATE(2012,10,1),DATE(2013,3,1),DATE(2012,11,22))', 109],
    ['=NETWORKDAYS.INTL(45351,45357,"1111100")', 2],
    ['=WORKDAY(DATE(2008,10,1),151)', 39933],
    ['=WORKDAY(45355,-1,45352)', 45351],
  ]);
});

describe('the clock', () => {
  afterEach(() => jest.useRealTimers());

  it('gives NOW in local time', () => {
    jest.useFakeTimers({ now: new Date(2024, 1, 29, 18, 0) });

    expect(evaluateFormula('=NOW()')).toBeCloseTo(45351.75);
  });
});

describe('rounding and common date texts', () => {
  testFormulas([
    ['=DAYS360(45658,45658.9999999)', 1],
    ['=DATEVALUE("3/5/2024")', 45356],
    ['=DATEVALUE("2023-02-29")', '#VALUE!'],
  ]);
});
