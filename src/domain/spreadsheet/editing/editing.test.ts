import {
  createTestWorkbook,
  parsePosition,
  parseRange,
  SHEET_ID,
} from '../../../../tests/support/workbook';
import { selectRange } from '../editor/selection';
import { listPositions } from '../range';
import { planCellEdits, type EditPlan } from './cellEdits';
import { formatClipboardText, parseClipboardText, planTextPaste } from './clipboardText';
import { getPasteRange, planBlockPaste, planFill, readBlock } from './copying';
import { planMove } from './moving';
import { planFormat, planSelectionSort, proposeSum } from './selectionEdits';
import { planLineDeletion, planLineInsertion } from './structure';
import { createUndoStep, listUndoOperations } from './undo';

type TestWorkbook = ReturnType<typeof createTestWorkbook>;

const BUDGET = [
  ['Item', 'Qty', 'Double'],
  ['Trains', 4, '=B2*2'],
  ['Flights', { input: 2, note: 'Return', format: { bold: true } }, '=B3*2'],
  ['Meals', 8, '=B4*2'],
  ['Total', '=SUM(B2:B4)', '=SUM(C2:C4)'],
];

function readInputs({ model }: TestWorkbook, range: string) {
  return listPositions(parseRange(range)).map((position) => model.getInput(SHEET_ID, position));
}

function selectInWorkbook({ target }: TestWorkbook, label: string) {
  return { ...target, selection: selectRange(parseRange(label)) };
}

function addComment(workbook: TestWorkbook, label: string) {
  workbook.applyOperations({
    type: 'addComment',
    collection: 'cellComments',
    id: 'question',
    targetId: `${SHEET_ID}-${label}`,
    body: 'Per person?',
    mentionIds: [],
  });
  return () => workbook.getEntity('cellComments', 'question')?.targetId;
}

describe('fill and paste', () => {
  it('fills down with relative references adjusted', () => {
    const workbook = createTestWorkbook([[1, '=A1*$A$1']]);
    workbook.applyPlan(planFill(workbook.target, parseRange('B1:B3'), 'down'));
    expect(readInputs(workbook, 'B2:B3')).toEqual(['=A2*$A$1', '=A3*$A$1']);
  });

  it('fills a single cell from the one to its left', () => {
    const workbook = createTestWorkbook([[1], ['=A1']]);
    workbook.applyPlan(planFill(workbook.target, parseRange('B2'), 'right'));
    expect(readInputs(workbook, 'B2')).toEqual(['=B1']);
  });

  it('repeats a copied block over a larger selection', () => {
    const workbook = createTestWorkbook([['x'], ['=A1']]);
    const block = readBlock(workbook.target, parseRange('A1:A2'));
    const range = getPasteRange(parseRange('C1:C5'), { rowCount: 2, columnCount: 1 });
    workbook.applyPlan(planBlockPaste(workbook.target, range, block));
    expect(readInputs(workbook, 'C1:C5')).toEqual(['x', '=C1', 'x', '=C3', '']);
  });

  it('keeps references on their cells after cut and paste', () => {
    const workbook = createTestWorkbook([[1, '=A1+C1', 5, '=B1']]);
    const source = { sheetId: SHEET_ID, range: parseRange('A1:B1') };
    workbook.applyPlan(
      planMove(workbook.model, source, { ...parsePosition('A3'), sheetId: SHEET_ID }),
    );
    expect(readInputs(workbook, 'A1:D1')).toEqual(['', '', '5', '=B3']);
    expect(readInputs(workbook, 'A3:B3')).toEqual(['1', '=A3+C1']);
  });

  it('moves a comment with its cut cell', () => {
    const workbook = createTestWorkbook(BUDGET, [{ id: 'other', name: 'Other', rows: [] }]);
    const getCommentCellId = addComment(workbook, 'B3');
    const source = { sheetId: SHEET_ID, range: parseRange('A2:B3') };
    workbook.applyPlan(
      planMove(workbook.model, source, { ...parsePosition('C7'), sheetId: 'other' }),
    );
    expect(getCommentCellId()).toBe('other-D8');
  });

  it('names the sheet in references after a move to another one', () => {
    const workbook = createTestWorkbook(
      [[1, '=A1', '=B1']],
      [{ id: 'other', name: 'Other', rows: [] }],
    );
    const source = { sheetId: SHEET_ID, range: parseRange('B1') };
    workbook.applyPlan(
      planMove(workbook.model, source, { ...parsePosition('A1'), sheetId: 'other' }),
    );
    expect([workbook.getCell('A1', 'other').input, workbook.getCell('C1').input]).toEqual([
      '=First!A1',
      '=Other!A1',
    ]);
  });

  it('reads text from another app as typed input', () => {
    const { target, applyPlan, getCell } = createTestWorkbook();
    applyPlan(planTextPaste(target, parseRange('A1'), '12%\t007\r\n"two\nlines"\t$5\r\n').plan);
    expect(['A1', 'B1', 'A2', 'B2'].map((label) => getCell(label).value)).toEqual([
      0.12,
      '007',
      'two\nlines',
      5,
    ]);
  });

  it('keeps a stray quotation mark in pasted text', () => {
    expect(parseClipboardText('"Big" one\t2\nnext\t3')).toEqual([
      ['"Big" one', '2'],
      ['next', '3'],
    ]);
  });

  it('copies text so that another app does not run it as a formula', () => {
    const { target } = createTestWorkbook([["'=1+1", '=1/3', 'a\tb']]);
    expect(formatClipboardText(target, parseRange('A1:C1'))).toBe(
      `'=1+1\t0.333333333333333\t"a\tb"`,
    );
  });

  it.each([
    ['A5000', '1\n2', 'outsideSheet'],
    ['A1:Z1000', '1', 'tooManyCells'],
    ['A1', `=${'1+'.repeat(4_000)}1`, 'formulaTooLong'],
  ])('refuses a paste at %s that does not fit', (range, text, problem) => {
    expect(planTextPaste(createTestWorkbook().target, parseRange(range), text).plan).toEqual({
      problem,
    });
  });
});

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
