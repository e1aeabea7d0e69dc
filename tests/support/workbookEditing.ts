import { listPositions } from '../../src/domain/spreadsheet';
import { selectRange } from '../../src/domain/spreadsheet/editor/selection';
import { type createTestWorkbook, parseRange, SHEET_ID } from './workbook';

export type TestWorkbook = ReturnType<typeof createTestWorkbook>;

export const BUDGET = [
  ['Item', 'Qty', 'Double'],
  ['Trains', 4, '=B2*2'],
  ['Flights', { input: 2, note: 'Return', format: { bold: true } }, '=B3*2'],
  ['Meals', 8, '=B4*2'],
  ['Total', '=SUM(B2:B4)', '=SUM(C2:C4)'],
];

export function readInputs({ model }: TestWorkbook, range: string) {
  return listPositions(parseRange(range)).map((position) => model.getInput(SHEET_ID, position));
}

export function selectInWorkbook({ target }: TestWorkbook, label: string) {
  return { ...target, selection: selectRange(parseRange(label)) };
}

export function addComment(workbook: TestWorkbook, label: string) {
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
