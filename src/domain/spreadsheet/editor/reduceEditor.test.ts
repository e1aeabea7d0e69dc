import {
  createTestWorkbook,
  parsePosition,
  parseRange,
  SHEET_ID,
} from '../../../../tests/support/workbook';
import { findFunction } from '../../../formula';
import { planLineDeletion, planLineInsertion } from '../editing/structure';
import { getSheetOrThrow, getSheetSize } from '../sheetLayout';
import { createEditorState, rebaseEditorState, type EditorCommand } from './editorState';
import { listHighlights } from './formulaSyntax';
import { reduceEditor } from './reduceEditor';
import { formatSelection, selectRange } from './selection';

const EUROS = { numberFormat: '"€"#,##0.00' };

const typeText = (text: string): EditorCommand => ({ type: 'insertText', text });
const selectCells = (label: string): EditorCommand => ({
  type: 'select',
  selection: selectRange(parseRange(label)),
});
const COMMIT: EditorCommand = { type: 'commit' };

function createTestEditor(...parameters: Parameters<typeof createTestWorkbook>) {
  const workbook = createTestWorkbook(...parameters);
  const { model } = workbook;
  const getContentVersion = (id: string) => workbook.getEntity('cells', id)?.contentVersion ?? 0;
  let state = createEditorState(model.getLayout());
  const getState = () => rebaseEditorState(state, model.getLayout());
  const reduce = (command: EditorCommand) =>
    reduceEditor(getState(), command, { model, getContentVersion });
  return {
    ...workbook,
    reduce,
    run(...commands: EditorCommand[]) {
      for (const command of commands) {
        const transition = reduce(command);
        if (transition.plan) workbook.applyPlan(transition.plan);
        state = transition.state;
      }
    },
    getText: () => getState().session?.edited.text,
    getLabel: () =>
      formatSelection(
        getState().selection,
        getSheetSize(getSheetOrThrow(model.getLayout(), SHEET_ID)),
      ),
  };
}

describe('typing', () => {
  it('replaces the content when a key starts the edit', () => {
    const editor = createTestEditor([[5]]);
    editor.run(typeText('7'), COMMIT);
    expect(editor.getCell('A1').value).toBe(7);
  });

  it('inserts and deletes at the caret', () => {
    const editor = createTestEditor([['a😀c']]);
    editor.run(
      { type: 'edit' },
      { type: 'moveCaret', caret: { start: 3, end: 3 } },
      { type: 'deleteBackward' },
      typeText('b'),
    );
    expect(editor.getText()).toBe('abc');
  });

  it('writes nothing when the text is unchanged', () => {
    const editor = createTestEditor([[1 / 3]]);
    editor.run({ type: 'edit' });
    expect(editor.reduce(COMMIT).plan).toEqual({ operations: [] });
  });

  it('refuses a formula of more than 8,000 characters', () => {
    const editor = createTestEditor();
    editor.run(typeText(`=${'1+'.repeat(4_000)}1`));
    expect(editor.reduce(COMMIT).plan).toEqual({ problem: 'formulaTooLong' });
  });

  it.each([
    ['=A1*B1', '€6.00'],
    ['=sum(B1:B1', '€3.00'],
    ['=B1/B1', '1'],
    ['=COUNT(B1)', '1'],
  ])('shows %s as %s', (formula, text) => {
    const editor = createTestEditor([[2, { input: 3, format: EUROS }]]);
    editor.run(selectCells('C1'), typeText(formula), COMMIT);
    expect(editor.getCell('C1').text).toBe(text);
  });

  it.each([
    ['=A1+7', '3/11/2026'],
    ['=MAX(A1:A2)', '3/9/2026'],
    ['=EDATE(DATE(2026,1,5),1)', '2/5/2026'],
    ['=A2-A1', '5'],
    ['=A1>B1', 'TRUE'],
    ['=B2-B1', '8:30'],
    ['=SUM(B1:B2)', '26:30'],
    ['=(B2-B1)*24', '8.5'],
  ])('shows %s of dates and times as %s', (formula, text) => {
    const editor = createTestEditor();
    const inputs = { A1: '3/4/2026', A2: '3/9/2026', B1: '9:00', B2: '17:30', C1: formula };
    for (const [label, input] of Object.entries(inputs))
      editor.run(selectCells(label), typeText(input), COMMIT);
    expect(editor.getCell('C1').text).toBe(text);
  });

  it('shows the cents of an amount that is calculated from whole euros', () => {
    const editor = createTestEditor([[1.5, { input: 3, format: { numberFormat: '"€"#,##0' } }]]);
    editor.run(selectCells('C1'), typeText('=A1*B1'), COMMIT);
    expect(editor.getCell('C1').text).toBe('€4.50');
  });

  it('completes a typed function name', () => {
    const editor = createTestEditor();
    editor.run(typeText('=1+av'), {
      type: 'insertFunction',
      functionInfo: findFunction('AVERAGE')!,
    });
    expect(editor.getText()).toBe('=1+AVERAGE(');
  });

  it('steps a reference through its absolute forms', () => {
    const editor = createTestEditor();
    editor.run(typeText('=B2'));
    const texts = [1, 2, 3, 4].map(() => {
      editor.run({ type: 'toggleAbsolute' });
      return editor.getText();
    });
    expect(texts).toEqual(['=$B$2', '=B$2', '=$B2', '=B2']);
  });
});

describe('picking references', () => {
  it('replaces the picked reference until something is typed', () => {
    const editor = createTestEditor();
    editor.run(
      typeText('='),
      selectCells('B1'),
      selectCells('B2:C3'),
      typeText('+'),
      selectCells('D4'),
    );
    expect(editor.getText()).toBe('=B2:C3+D4');
  });

  it('picks with the arrow keys', () => {
    const editor = createTestEditor();
    editor.run(
      typeText('='),
      { type: 'move', direction: 'right' },
      { type: 'move', direction: 'down', isExtending: true },
    );
    expect(editor.getText()).toBe('=B1:B2');
  });

  it('picks from another sheet', () => {
    const editor = createTestEditor([], [{ id: 'rates', name: 'Tax rates', rows: [[2], [3]] }]);
    editor.run(
      typeText('=SUM('),
      { type: 'showSheet', sheetId: 'rates' },
      selectCells('A1'),
      typeText(':'),
      selectCells('A2'),
      COMMIT,
    );
    expect(editor.getCell('A1')).toMatchObject({ input: "=SUM('Tax rates'!A1:A2)", value: 5 });
  });

  it('commits when a cell is tapped where no reference fits', () => {
    const editor = createTestEditor();
    editor.run(typeText('=1+2'), selectCells('C3'));
    expect([editor.getCell('A1').value, editor.getLabel()]).toEqual([3, 'C3']);
  });

  it('gives equal references the same colour', () => {
    const { model } = createTestWorkbook();
    const highlights = listHighlights('=A1+B1+$a$1', SHEET_ID, model.getLayout());
    expect(highlights.map(({ colorIndex }) => colorIndex)).toEqual([0, 1, 0]);
  });
});

describe('navigation', () => {
  it('returns to the starting column on the next row', () => {
    const editor = createTestEditor();
    editor.run(selectCells('B1'), typeText('1'), { type: 'nextCell' }, typeText('2'), {
      type: 'nextRow',
    });
    expect(editor.getLabel()).toBe('B2');
  });

  it('jumps to the end of the data, then to the next data', () => {
    const editor = createTestEditor([[1], [2], [3], [], [], [4]]);
    const labels = [1, 2, 3].map(() => {
      editor.run({ type: 'move', direction: 'down', isJump: true });
      return editor.getLabel();
    });
    expect(labels).toEqual(['A3', 'A6', 'A6']);
  });

  it('stops at the edge of the sheet', () => {
    const editor = createTestEditor();
    editor.run({ type: 'move', direction: 'up' });
    expect(editor.getLabel()).toBe('A1');
  });
});

describe('remote edits while typing', () => {
  const firstRow = { axis: 'rows', first: 0, last: 0 } as const;

  it('keeps the cell and its references when a row is inserted above', () => {
    const editor = createTestEditor([[4]]);
    editor.run(selectCells('A2'), typeText('=A1*'));
    editor.applyPlan(planLineInsertion(editor.target, firstRow, 'before'));
    editor.run(typeText('2'), COMMIT);
    expect(editor.getCell('A3')).toMatchObject({ input: '=A2*2', value: 8 });
  });

  it('commits against the version that the user saw', () => {
    const editor = createTestEditor();
    editor.run(typeText('mine'));
    editor.applyOperations({ type: 'saveCell', id: 'first-A1', fields: { raw: 'theirs' } });
    expect(editor.reduce(COMMIT).plan).toMatchObject({
      operations: [{ baseVersion: 0, fields: { raw: 'mine' } }],
    });
  });

  it('does not write into the row that replaced a deleted one', () => {
    const editor = createTestEditor([['old'], ['next']]);
    editor.run(typeText('mine'));
    editor.applyPlan(planLineDeletion(editor.target, firstRow));
    editor.run(COMMIT);
    expect(editor.model.getInput(SHEET_ID, parsePosition('A1'))).toBe('next');
  });
});
