import { createTestWorkbook, parsePosition, SHEET_ID } from '../../../../tests/support/workbook';
import {
  addComment,
  BUDGET,
  readInputs,
  selectInWorkbook,
} from '../../../../tests/support/workbookEditing';
import { planFormat, planSelectionSort, proposeSum } from './selectionEdits';

describe('actions on the selection', () => {
  it('sorts the table around a cell, leaving its header and total rows', () => {
    const workbook = createTestWorkbook(BUDGET);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'B3'), 'descending'));
    expect(readInputs(workbook, 'A1:A5')).toEqual(['Item', 'Meals', 'Trains', 'Flights', 'Total']);
  });

  it('leaves a bold header of years in place', () => {
    const header = ['Item', 2026].map((input) => ({ input, format: { bold: true } }));
    const workbook = createTestWorkbook([header, ['Rent', 9], ['Food', 4]]);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'B2'), 'ascending'));
    expect(readInputs(workbook, 'A1:A3')).toEqual(['Item', 'Food', 'Rent']);
  });

  it('leaves a total with absolute references in place', () => {
    const workbook = createTestWorkbook([[1], [2], ['=SUM($A$1:$A$2)']]);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A1'), 'descending'));
    expect(readInputs(workbook, 'A1:A3')).toEqual(['2', '1', '=SUM($A$1:$A$2)']);
  });

  it('sorts a last row that shares its range with the rows above', () => {
    const rank = '=COUNT($A$1:$A$2)';
    const workbook = createTestWorkbook([
      [1, rank],
      [2, rank],
      [3, rank],
    ]);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A1'), 'descending'));
    expect(readInputs(workbook, 'A1:A3')).toEqual(['3', '2', '1']);
  });

  it('keeps a sorted formula on its cell of another sheet', () => {
    const workbook = createTestWorkbook(
      [
        ['Hotel', '=Prices!A1*First!C1'],
        ['Flights', '=Prices!A2*First!C2'],
      ],
      [{ id: 'prices', name: 'Prices', rows: [[90], [200]] }],
    );
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A1'), 'ascending'));
    expect(readInputs(workbook, 'A1:B1')).toEqual(['Flights', '=Prices!A2*First!C1']);
  });

  it('moves the imported value of a formula with its sorted row', () => {
    const workbook = createTestWorkbook([
      [2, { input: '=CUBEVALUE(A1)', importedValue: 20 }],
      [1, { input: '=CUBEVALUE(A2)', importedValue: 10 }],
    ]);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A1'), 'ascending'));
    expect(readInputs(workbook, 'A1:B2')).toEqual(['1', '10', '2', '20']);
  });

  it('keeps a sorted formula that cannot be calculated in the note of its value', () => {
    const workbook = createTestWorkbook([
      [2, { input: '=CUBEVALUE(A1)', importedValue: 20, note: 'Sales' }],
      [1, 10],
    ]);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A1'), 'ascending'));
    expect(workbook.getCell('B2').note).toBe('Sales\n=CUBEVALUE(A1)');
  });

  it('refuses to sort such a formula when it does not fit in a note', () => {
    const workbook = createTestWorkbook([
      [2, { input: `=CUBEVALUE("${'x'.repeat(500)}")`, importedValue: 20 }],
      [1, 10],
    ]);
    const plan = planSelectionSort(selectInWorkbook(workbook, 'A1'), 'ascending');
    expect(plan).toEqual({ problem: 'noteTooLong' });
  });

  it('moves formulas, formats and notes with their sorted row', () => {
    const workbook = createTestWorkbook(BUDGET);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A2'), 'ascending'));
    expect(workbook.getCell('B2')).toMatchObject({
      value: 2,
      note: 'Return',
      format: { bold: true },
    });
    expect(workbook.getCell('C2')).toMatchObject({ input: '=B2*2', value: 4 });
  });

  it.each([
    ['B3', 'B2'],
    ['B2', 'B4'],
    ['B5', 'B5'],
    ['E3', 'E3'],
  ])('has a comment on %s at %s after a sort', (label, expectedLabel) => {
    const workbook = createTestWorkbook(BUDGET);
    const getCommentCellId = addComment(workbook, label);
    workbook.applyPlan(planSelectionSort(selectInWorkbook(workbook, 'A2'), 'ascending'));
    expect(getCommentCellId()).toBe(`${SHEET_ID}-${expectedLabel}`);
  });

  it('formats a column past its data', () => {
    const workbook = createTestWorkbook(BUDGET);
    const target = selectInWorkbook(workbook, 'B1');
    workbook.applyPlan(
      planFormat(
        { ...target, selection: { ...target.selection, kind: 'columns' } },
        { italic: true },
      ),
    );
    expect(workbook.getCell('B50').format.italic).toBe(true);
  });

  it.each([
    ['C5', '=SUM(C2:C4)', 'C5'],
    ['B2:B4', '=SUM(B2:B4)', 'B5'],
    ['B2:C2', '=SUM(B2:C2)', 'D2'],
  ])('sums with %s selected as %s in %s', (selectedLabel, formula, label) => {
    const workbook = createTestWorkbook(BUDGET.slice(0, -1));
    expect(proposeSum(selectInWorkbook(workbook, selectedLabel))).toEqual({
      formula,
      position: parsePosition(label),
    });
  });
});
