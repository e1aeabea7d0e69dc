import {
  createTestWorkbook,
  parsePosition,
  parseRange,
  SHEET_ID,
} from '../../../../tests/support/workbook';
import { addComment, BUDGET, readInputs } from '../../../../tests/support/workbookEditing';
import { formatClipboardText, parseClipboardText, planTextPaste } from './clipboardText';
import { getPasteRange, planBlockPaste, planFill, readBlock } from './copying';
import { planMove } from './moving';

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
