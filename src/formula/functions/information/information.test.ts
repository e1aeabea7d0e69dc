import { testFormulas } from '../../../../tests/support/formula';

const CELLS = { A1: 1, A2: '=A1+1' };

describe('information functions', () => {
  testFormulas(
    [
      ['=ISBLANK(C1)', true],
      ['=ISNUMBER("1")', false],
      ['=ISERR(NA())', false],
      ['=ISODD(-3.5)', true],
      ['=ISREF(A1)', true],
      ['=ISFORMULA(A2)', true],
      ['=FORMULATEXT(A2)', '=A1+1'],
      ['=ERROR.TYPE(1/0)', 2],
      ['=TYPE({1,2})', 64],
      ['=N("7")', 0],
      ['=SHEET()+SHEETS()', 2],
      ['=CELL("address",A2)', '$A$2'],
    ],
    CELLS,
  );
});

describe('INFO', () => {
  testFormulas([
    ['=INFO("numfile")', 1],
    ['=INFO("Recalc")', 'Automatic'],
    ['=INFO("directory")', '#N/A'],
    ['=INFO("other")', '#VALUE!'],
  ]);
});
