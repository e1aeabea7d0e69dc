import { createWorkbook, type CellInput } from '..';
import { createTestWorkbook, parsePosition, readValue } from '../../../tests/support/formula';

describe('inputs', () => {
  it.each<[CellInput, unknown]>([
    ['12.5', 12.5],
    ['007', '007'],
    ["'=1+1", '=1+1'],
    ['true', true],
    ['', null],
    ['#N/A', { error: '#N/A' }],
  ])('reads %p as %p', (input, expected) => {
    expect(createTestWorkbook({ A1: input }).getValue(parsePosition('A1'))).toEqual(expected);
  });

  it('refuses a position on a sheet that does not exist', () => {
    const position = { ...parsePosition('A1'), sheetIndex: 3 };
    expect(() => createTestWorkbook({}).setCell(position, 2)).toThrow('sheetIndex 3');
  });

  it('keeps apart formulas that differ only in numbers, rows or arrays', () => {
    const workbook = createTestWorkbook({
      A1: 1,
      A2: 10,
      B5: '=SUM(1:1,{1})*2',
      B6: '=SUM(1:1,{1})*3',
      B7: '=SUM(2:2,{1})*3',
      B8: '=SUM(2:2,{5})*3',
    });

    expect(['B5', 'B6', 'B7', 'B8'].map((address) => readValue(workbook, address))).toEqual([
      4, 6, 33, 45,
    ]);
  });
});

describe('recalculation', () => {
  it('marks only the dependents of an edit as dirty', () => {
    const workbook = createTestWorkbook({ A1: 1, B1: '=A1+1', A2: 1, B2: '=A2+1' });
    workbook.calculateArea({ sheetIndex: 0, top: 0, left: 0, bottom: 1, right: 1 }, Infinity);

    workbook.setCell(parsePosition('A1'), 5);

    expect(workbook.peekValue(parsePosition('B1'))).toBeUndefined();
    expect(workbook.peekValue(parsePosition('B2'))).toBe(2);
  });

  it('follows an edit on another sheet', () => {
    const workbook = createWorkbook([
      { name: 'Total', rows: [["=SUM('Trip costs'!A:A)"]] },
      { name: 'Trip costs', rows: [[1]] },
    ]);
    readValue(workbook, 'A1');

    workbook.setCell({ sheetIndex: 1, rowIndex: 900, columnIndex: 0 }, 2);

    expect(readValue(workbook, 'A1')).toBe(3);
  });

  it('follows an edit to the target of INDIRECT', () => {
    const workbook = createTestWorkbook({ A1: '=INDIRECT("C"&B1)', B1: 2, C2: 1 });
    readValue(workbook, 'A1');

    workbook.setCell(parsePosition('C2'), 9);

    expect(readValue(workbook, 'A1')).toBe(9);
  });

  it('keeps a volatile value until it is refreshed', () => {
    const workbook = createTestWorkbook({ A1: '=RAND()', B1: '=A1' });
    const first = readValue(workbook, 'B1');

    workbook.setCell(parsePosition('C1'), 1);
    expect(readValue(workbook, 'B1')).toBe(first);
    workbook.refreshVolatileCells();
    expect(readValue(workbook, 'B1')).not.toBe(first);
  });
});

describe('cycles', () => {
  const cells = { A1: '=B1+1', B1: '=A1+1', C1: '=IFERROR(A1,0)' };

  it.each(['A1', 'B1', 'C1'])('shows #CIRC in %s', (address) => {
    expect(readValue(createTestWorkbook(cells), address)).toBe('#CIRC');
  });

  it('recovers when the cycle is broken', () => {
    const workbook = createTestWorkbook(cells);
    readValue(workbook, 'C1');

    workbook.setCell(parsePosition('B1'), 1);

    expect(readValue(workbook, 'C1')).toBe(2);
  });
});

describe('calculation on demand', () => {
  function createChain(rowCount: number) {
    const getInput = jest.fn((rowIndex: number) => (rowIndex > 0 ? `=A${rowIndex}+1` : 1));
    const workbook = createWorkbook([{ name: 'Sheet1', rowCount, columnCount: 1, getInput }]);
    const lastCell = { sheetIndex: 0, top: rowCount - 1, left: 0, bottom: rowCount - 1, right: 0 };
    return { workbook, getInput, lastCell };
  }

  it('reads only the inputs that a value needs', () => {
    const { workbook, getInput } = createChain(5000);

    expect(readValue(workbook, 'A3')).toBe(3);
    expect(getInput).toHaveBeenCalledTimes(3);
  });

  it('finishes a heavy cell over several time slices', () => {
    const { workbook, lastCell } = createChain(5000);

    let sliceCount = 1;
    while (!workbook.calculateArea(lastCell, 0)) sliceCount++;

    expect(sliceCount).toBeGreaterThan(10);
    expect(workbook.peekValue(parsePosition('A5000'))).toBe(5000);
  });

  it('applies an edit that arrives between time slices', () => {
    const { workbook, lastCell } = createChain(5000);
    workbook.calculateArea(lastCell, 0);

    workbook.setCell(parsePosition('A4990'), 0);

    expect(readValue(workbook, 'A5000')).toBe(10);
  });
});

it('keeps the rows of formulas that share a program', () => {
  const workbook = createTestWorkbook({
    A1: 1,
    A2: 10,
    A3: 100,
    B1: '=A3+SUM($A$1:A2)',
    B2: '=A2+SUM($A$3:A2)',
  });

  expect([readValue(workbook, 'B1'), readValue(workbook, 'B2')]).toEqual([111, 120]);
});
