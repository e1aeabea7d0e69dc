import fc from 'fast-check';

import { createTestWorkbook, parseRange, SHEET_ID } from '../../../tests/support/workbook';
import { getByteCount } from '../text';
import { decodeChunkHeader, encodeChunks } from './cellChunk';
import { planCellEdits } from './editing/cellEdits';
import { planLineDeletion, planLineInsertion } from './editing/structure';
import { listPositions } from './range';
import { parseLiteral, serializeLiteral } from './rawInput';
import { findCells } from './scanning';
import { advanceTask } from './timeSlicing';

const NUMBERS = [[1], [2], [3], ['=SUM(A1:A3)', '=A2*2', '=$A$3']];
const RATES = { id: 'rates', name: 'Tax rates', rows: [[0.2]] };

const createRowSpan = (first: number, last = first) => ({ axis: 'rows' as const, first, last });

describe('imported cells', () => {
  it('keeps text that looks like a number as text', () => {
    const { getCell } = createTestWorkbook([['007', '12', 'TRUE', "'=A1", 12]]);
    const values = ['A1', 'B1', 'C1', 'D1', 'E1'].map((label) => getCell(label).value);
    expect(values).toEqual(['007', '12', 'TRUE', '=A1', 12]);
  });

  it('overrides an imported cell field by field', () => {
    const format = { numberFormat: '0.00', bold: true };
    const { getCell, applyOperations } = createTestWorkbook([[{ input: 5, format, note: 'Net' }]]);
    applyOperations({ type: 'saveCell', id: 'first-A1', fields: { format: { bold: null } } });
    expect(getCell('A1')).toMatchObject({ text: '5.00', note: 'Net', format: { bold: null } });
  });

  it('uses the imported value of a formula until the cell is edited', () => {
    const { getCell, applyOperations } = createTestWorkbook([
      [{ input: '=CUBEVALUE(1)', importedValue: 7 }, '=A1+1'],
    ]);
    expect(getCell('B1').value).toBe(8);
    applyOperations({ type: 'saveCell', id: 'first-A1', fields: { raw: '1' } });
    expect(getCell('B1').value).toBe(2);
  });

  it('reads a row that is split over several chunks', () => {
    const row = Array.from({ length: 40 }, (_, index) => `${index}`.padEnd(30_000, 'é'));
    const { model } = createTestWorkbook([['top'], row, ['bottom']]);
    const values = listPositions(parseRange('A2:AN2')).map((cell) =>
      model.getValue(SHEET_ID, cell),
    );
    expect(values).toEqual(row);
  });

  it('keeps every payload under 500 KB', () => {
    const payloads = encodeChunks(2, () => Array(30).fill({ raw: '語'.repeat(32_767) }));
    expect(Math.max(...payloads.map(getByteCount))).toBeLessThan(500_000);
    expect(decodeChunkHeader(payloads.at(-1)!).lastRowIndex).toBe(1);
  });

  it('round-trips any literal through raw input', () => {
    const value = fc.oneof(
      fc.string({ minLength: 1 }),
      fc.boolean(),
      fc.double({ noNaN: true, min: 1e-300, max: 1e300 }),
    );
    fc.assert(
      fc.property(value, (literal) => parseLiteral(serializeLiteral(literal)) === literal),
      { seed: 1 },
    );
  });
});

describe('structure changes', () => {
  it('widens a range and moves references when a row is inserted', () => {
    const { getCell, applyPlan, target } = createTestWorkbook(NUMBERS);
    applyPlan(planLineInsertion(target, createRowSpan(1), 'before'));
    expect(['A5', 'B5', 'C5'].map((label) => getCell(label).input)).toEqual([
      '=SUM(A1:A4)',
      '=A3*2',
      '=$A$4',
    ]);
  });

  it("gives an inserted row its neighbour's number format", () => {
    const { getCell, applyPlan, target } = createTestWorkbook([
      ['Rate'],
      [{ input: 1, format: { numberFormat: '0%' } }],
    ]);
    applyPlan(planLineInsertion(target, createRowSpan(1), 'before'));
    expect(getCell('A2').format).toEqual({ numberFormat: '0%' });
  });

  it('shows #REF! for a deleted target', () => {
    const { getCell, applyPlan, target } = createTestWorkbook(NUMBERS);
    applyPlan(planLineDeletion(target, createRowSpan(1)));
    expect(getCell('B3')).toMatchObject({ input: '=#REF!*2', text: '#REF!' });
  });

  it.each([
    [createRowSpan(0), 'A3', '=SUM(A1:A2)'],
    [createRowSpan(2), 'A3', '=SUM(A1:A2)'],
    [createRowSpan(0, 2), 'A1', '=SUM(#REF!)'],
  ])('shrinks a range when rows %j are deleted', (span, label, input) => {
    const { getCell, applyPlan, target } = createTestWorkbook(NUMBERS);
    applyPlan(planLineDeletion(target, span));
    expect(getCell(label).input).toBe(input);
  });

  it('calculates a formula that refers to an inserted row and column', () => {
    const { getCell, applyPlan, target } = createTestWorkbook([[1]]);
    applyPlan(planLineInsertion(target, createRowSpan(0), 'before'));
    applyPlan(planLineInsertion(target, { axis: 'columns', first: 0, last: 0 }, 'before'));
    applyPlan(
      planCellEdits(target, [
        { position: { rowIndex: 0, columnIndex: 0 }, input: '4' },
        {
          position: { rowIndex: 2, columnIndex: 2 },
          input: '=SUM($A$1:B2)+SUM(A:A)+SUM(1:1)&"A1"',
        },
      ]),
    );
    expect(getCell('C3')).toMatchObject({
      input: '=SUM($A$1:B2)+SUM(A:A)+SUM(1:1)&"A1"',
      value: '13A1',
    });
  });

  it('labels a cell by its current position, and a deleted one not at all', () => {
    const { model, applyPlan, target } = createTestWorkbook(NUMBERS);
    applyPlan(planLineDeletion(target, createRowSpan(0)));
    expect([model.getCellLabel('first-B3'), model.getCellLabel('first-B1')]).toEqual(['B2', null]);
  });

  it('follows a renamed sheet', () => {
    const { getCell, applyOperations } = createTestWorkbook([["='tax rates'!A1"]], [RATES]);
    applyOperations({ type: 'saveSheet', id: 'rates', fields: { name: "Bob's" } });
    expect(getCell('A1')).toMatchObject({ input: "='Bob''s'!A1", value: 0.2 });
  });

  it('shows #REF! for a deleted sheet', () => {
    const { getCell, applyOperations } = createTestWorkbook([["='Tax rates'!A1"]], [RATES]);
    applyOperations({ type: 'deleteEntity', collection: 'sheets', id: 'rates' });
    expect(getCell('A1').text).toBe('#REF!');
  });

  it('tells apart two sheets of the same name', () => {
    const { model } = createTestWorkbook([], [{ ...RATES, name: 'first' }]);
    expect(model.getLayout().sheets.map(({ name }) => name)).toEqual(['First', 'first (2)']);
  });

  it('refuses an insertion that would push data out of the sheet', () => {
    const { target } = createTestWorkbook(Array.from({ length: 5_000 }, () => [1]));
    expect(planLineInsertion(target, createRowSpan(0), 'before')).toEqual({ problem: 'sheetFull' });
  });

  it('equals a model built afresh after any sequence of edits', () => {
    const index = fc.nat(4);
    const input = fc.constantFrom('', '5', 'text', '=A1+1', '=SUM(B1:C3)', '=SEQUENCE(2)', '=D$2');
    const step = fc.record({
      kind: fc.nat(3),
      axis: fc.constantFrom('rows', 'columns'),
      rowIndex: index,
      columnIndex: index,
      input,
    });
    const property = fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      const { model, createModel, applyPlan, target } = createTestWorkbook(NUMBERS);
      const readCells = (source: typeof model) =>
        listPositions(parseRange('A1:F6')).map((position) => source.getCell(SHEET_ID, position));
      for (const { kind, axis, input: text, ...position } of steps) {
        const span = { axis, first: position.rowIndex, last: position.rowIndex };
        if (kind === 0) applyPlan(planLineInsertion(target, span, 'before'));
        else if (kind === 1) applyPlan(planLineDeletion(target, span));
        else applyPlan(planCellEdits(target, [{ position, input: text }]));
        readCells(model);
      }
      expect(readCells(model)).toEqual(readCells(createModel()));
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('reading ranges', () => {
  it('includes spilled values in the used size', () => {
    const { model } = createTestWorkbook([['=SEQUENCE(4,3)']]);
    expect(model.getUsedSize(SHEET_ID)).toEqual({ rowCount: 4, columnCount: 3 });
  });

  it('leaves cleared cells out of the used size', () => {
    const { model, applyOperations } = createTestWorkbook([[1], [null, 2]]);
    applyOperations({ type: 'saveCell', id: 'first-B2', fields: { raw: '' } });
    expect(model.getUsedSize(SHEET_ID)).toEqual({ rowCount: 1, columnCount: 1 });
  });

  it('finds shown text and formulas, ignoring case and accents', () => {
    const { model } = createTestWorkbook([['Café', 'tea', '="CA"&"FE"', '=LEN("cafe")']]);
    const outcome = advanceTask(findCells(model, [SHEET_ID], 'cafe'), Infinity);
    expect(outcome?.result.map(({ columnIndex }) => columnIndex)).toEqual([0, 2, 3]);
  });
});
