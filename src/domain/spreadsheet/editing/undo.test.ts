import {
  createTestWorkbook,
  parsePosition,
  parseRange,
  SHEET_ID,
} from '../../../../tests/support/workbook';
import {
  addComment,
  BUDGET,
  readInputs,
  selectInWorkbook,
  type TestWorkbook,
} from '../../../../tests/support/workbookEditing';
import { planCellEdits, type EditPlan } from './cellEdits';
import { planTextPaste } from './clipboardText';
import { planFormat, planSelectionSort } from './selectionEdits';
import { planLineDeletion, planLineInsertion } from './structure';
import { createUndoStep, listUndoOperations } from './undo';

describe('undo', () => {
  function applyUndoablePlan(workbook: TestWorkbook, plan: EditPlan) {
    const step = createUndoStep('operations' in plan ? plan.operations : [], workbook.model);
    workbook.applyPlan(plan);
    return () => workbook.applyOperations(...listUndoOperations(step, workbook.model));
  }

  it.each<[string, (workbook: TestWorkbook) => EditPlan]>([
    ['a paste', ({ target }) => planTextPaste(target, parseRange('A1:C3'), 'x').plan],
    ['a sort', (workbook) => planSelectionSort(selectInWorkbook(workbook, 'A2'), 'ascending')],
    [
      'an insertion',
      ({ target }) => planLineInsertion(target, { axis: 'columns', first: 1, last: 1 }, 'before'),
    ],
    ['a deletion', ({ target }) => planLineDeletion(target, { axis: 'rows', first: 1, last: 2 })],
  ])('reverts %s', (_name, createPlan) => {
    const workbook = createTestWorkbook(BUDGET);
    const inputs = readInputs(workbook, 'A1:D6');
    const undo = applyUndoablePlan(workbook, createPlan(workbook));
    expect(readInputs(workbook, 'A1:D6')).not.toEqual(inputs);
    undo();
    expect(readInputs(workbook, 'A1:D6')).toEqual(inputs);
  });

  it('returns a sorted comment to its cell', () => {
    const workbook = createTestWorkbook(BUDGET);
    const getCommentCellId = addComment(workbook, 'B3');
    const plan = planSelectionSort(selectInWorkbook(workbook, 'A2'), 'ascending');
    const undo = applyUndoablePlan(workbook, plan);
    undo();
    expect(getCommentCellId()).toBe(`${SHEET_ID}-B3`);
  });

  it('leaves a cell that someone else has changed since', () => {
    const workbook = createTestWorkbook([[1, 2]]);
    const undo = applyUndoablePlan(
      workbook,
      planTextPaste(workbook.target, parseRange('A1'), '8\t9').plan,
    );
    workbook.applyPlan(
      planCellEdits(workbook.target, [{ position: parsePosition('B1'), input: 'theirs' }]),
    );
    undo();
    expect(readInputs(workbook, 'A1:B1')).toEqual(['1', 'theirs']);
  });

  it('leaves a format that someone else has changed since', () => {
    const workbook = createTestWorkbook([[1]]);
    const target = selectInWorkbook(workbook, 'A1');
    const undo = applyUndoablePlan(workbook, planFormat(target, { fillColor: 'red' }));
    workbook.applyPlan(planFormat(target, { fillColor: 'blue' }));
    undo();
    expect(workbook.getCell('A1').format.fillColor).toBe('blue');
  });

  it('leaves an inserted row that someone else has typed in', () => {
    const workbook = createTestWorkbook([[1], [2], ['=SUM(A1:A2)']]);
    const plan = planLineInsertion(workbook.target, { axis: 'rows', first: 2, last: 2 }, 'before');
    const undo = applyUndoablePlan(workbook, plan);
    workbook.applyPlan(planTextPaste(workbook.target, parseRange('A3'), '4').plan);
    undo();
    expect(readInputs(workbook, 'A3:A4')).toEqual(['4', '=SUM(A1:A3)']);
  });

  it('leaves an added sheet that someone else has typed in', () => {
    const workbook = createTestWorkbook();
    const undo = applyUndoablePlan(workbook, {
      operations: [{ type: 'saveSheet', id: 'notes', fields: { name: 'Notes', order: 9 } }],
    });
    workbook.applyOperations({ type: 'saveCell', id: 'notes-B2', fields: { raw: 'theirs' } });
    undo();
    expect(workbook.getCell('B2', 'notes').value).toBe('theirs');
  });
});
