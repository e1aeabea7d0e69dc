import { createWorkbook } from '..';
import { createTestWorkbook, parsePosition, readValue } from '../../../tests/support/formula';

it('gives a spilled value before its formula has been read', () => {
  expect(readValue(createTestWorkbook({ A1: '=SEQUENCE(3,3)' }), 'C3')).toBe(9);
});

it('includes a spill past the last input in a whole column', () => {
  expect(readValue(createTestWorkbook({ A1: '=SUM(C:C)', B1: '=SEQUENCE(4,2)' }), 'A1')).toBe(20);
});

it('reports the area from any of its cells', () => {
  const workbook = createTestWorkbook({ B2: '=SEQUENCE(2,2)' });

  expect(workbook.getSpillArea(parsePosition('C3'))).toEqual({
    top: 1,
    left: 1,
    bottom: 2,
    right: 2,
  });
});

it('clears the cells that a shrinking array leaves', () => {
  const workbook = createTestWorkbook({ A1: 3, B1: '=SEQUENCE(A1)' });
  readValue(workbook, 'B3');

  workbook.setCell(parsePosition('A1'), 2);

  expect(readValue(workbook, 'B3')).toBeNull();
});

it('updates the readers of the cells that a growing array reaches', () => {
  const workbook = createTestWorkbook({ A1: 1, B1: '=SEQUENCE(A1)', C1: '=B3*2' });
  readValue(workbook, 'C1');

  workbook.setCell(parsePosition('A1'), 3);

  expect(readValue(workbook, 'C1')).toBe(6);
});

it('shows #SPILL! while a cell is in the way', () => {
  const workbook = createTestWorkbook({ A1: '=SEQUENCE(3)', A3: 'x' });
  expect(readValue(workbook, 'A1')).toBe('#SPILL!');

  workbook.setCell(parsePosition('A3'), null);

  expect(readValue(workbook, 'A3')).toBe(3);
});

it('lets the leftmost of two overlapping arrays spill', () => {
  const workbook = createTestWorkbook({ B1: '=SEQUENCE(3)', A2: '=SEQUENCE(1,3)' });

  expect([readValue(workbook, 'B1'), readValue(workbook, 'B2')]).toEqual(['#SPILL!', 2]);
});

it('shows #CIRC for an array that spills into its own precedent', () => {
  expect(readValue(createTestWorkbook({ A1: '=SEQUENCE(3)+A3' }), 'A1')).toBe('#CIRC');
});

it('calculates a long chain of arrays that each read the one above', () => {
  const rows = Array.from({ length: 1000 }, (_, index) => [index ? `=B${index}+{0,1}` : '={0,1}']);
  const workbook = createWorkbook([{ name: 'Sheet1', rows }]);

  expect(readValue(workbook, 'B1000')).toBe(1000);
});

it('spills past an array that an input blocks', () => {
  const workbook = createTestWorkbook({ B1: '=A1:A4', A4: '=SEQUENCE(1,3)', C4: 1 });

  expect([readValue(workbook, 'B1'), readValue(workbook, 'A4')]).toEqual([0, '#SPILL!']);
});

it('keeps a cell that is typed while its array waits for the next time slice', () => {
  const workbook = createTestWorkbook({ A1: '=SEQUENCE(6000)' });
  const isDone = workbook.calculateArea({ sheetIndex: 0, top: 0, left: 0, bottom: 0, right: 0 }, 0);

  workbook.setCell(parsePosition('A2'), 'typed');

  expect(isDone).toBe(false);
  expect([readValue(workbook, 'A1'), readValue(workbook, 'A2')]).toEqual(['#SPILL!', 'typed']);
});

it('spills an array whose calculation an edit interrupts', () => {
  const rows = Array.from({ length: 2000 }, (_, index) => [index ? `=A${index}+1` : 1]);
  rows[0]!.push('=SEQUENCE(2,1,A2000)');
  const workbook = createWorkbook([{ name: 'Sheet1', rows }]);
  workbook.calculateArea({ sheetIndex: 0, top: 0, left: 1, bottom: 0, right: 1 }, 0);

  workbook.setCell(parsePosition('A1'), 2);

  expect(readValue(workbook, 'B2')).toBe(2002);
});
