import { FRUIT_CELLS, testFormulas } from '../../../../tests/support/formula';

describe('database functions', () => {
  testFormulas(
    [
      ['=DSUM(A1:B5,"Count",D1:D2)', 80],
      ['=DSUM(A1:B5,2,D1:E2)', 70],
      ['=DMAX(A1:B5,"count",D1:D2)', 40],
      ['=DMIN(A1:B5,"Count",E1:E2)', 20],
      ['=DCOUNT(A1:B5,,E1:E2)', 3],
      ['=DGET(A1:B5,"Count",{"Fruit";"=Banana"})', 20],
      ['=DGET(A1:B5,"Count",D1:D2)', '#NUM!'],
      ['=DSUM(A1:B5,"Price",D1:D2)', '#VALUE!'],
    ],
    FRUIT_CELLS,
  );
});
