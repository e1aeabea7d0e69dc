import { createTestWorkbook, parsePosition, SHEET_ID } from '../../../../tests/support/workbook';
import type { AxisName } from '../../sheetAxis';
import { planLineDeletion, planLineInsertion } from './structure';

function insertLine(
  workbook: ReturnType<typeof createTestWorkbook>,
  axis: AxisName,
  index: number,
) {
  const span = { axis, first: index, last: index };
  workbook.applyPlan(planLineInsertion(workbook.target, span, 'before'));
  return (label: string) => workbook.model.getInput(SHEET_ID, parsePosition(label));
}

describe('inserting a line before a total', () => {
  it.each([
    ['=SUM(B1:B2)', '=SUM(B1:B3)'],
    ['=SUMIF($A$1:$A$2,">1",B1:B2)', '=SUMIF($A$1:$A$3,">1",B1:B3)'],
    ['=SUM(A1:A2)', '=SUM(A1:A2)'],
    ['=B2*2', '=B2*2'],
  ])('turns %s under two rows into %s', (formula, expectedFormula) => {
    const workbook = createTestWorkbook([
      [1, 2],
      [3, 4],
      [null, formula],
    ]);

    expect(insertLine(workbook, 'rows', 2)('B4')).toBe(expectedFormula);
  });

  it('extends a total at the end of a row', () => {
    const workbook = createTestWorkbook([[1, 2, '=SUM(A1:B1)']]);

    expect(insertLine(workbook, 'columns', 2)('D1')).toBe('=SUM(A1:C1)');
  });

  it('extends a total whose last row was deleted', () => {
    const workbook = createTestWorkbook([[1], [2], [3], ['=SUM(A1:A3)']]);
    workbook.applyPlan(planLineDeletion(workbook.target, { axis: 'rows', first: 2, last: 2 }));

    expect(insertLine(workbook, 'rows', 2)('A4')).toBe('=SUM(A1:A3)');
  });
});
