import { createTestWorkbook } from '../../../tests/support/workbook';
import { createSheetPreview } from './cellDisplay';
import { getTargetSheet } from './editing/cellEdits';

function readPreviewTexts(rows: string[][]) {
  const { model, target } = createTestWorkbook(rows);
  const preview = createSheetPreview(
    { model, commentedCellIds: new Set() },
    getTargetSheet(target),
  );
  return preview.rows.map((cells) => cells.map(({ text }) => text));
}

it('previews a small table without empty rows or columns', () => {
  const rows = [
    ['Item', 'Owner'],
    ['Video', 'Maya'],
  ];
  expect(readPreviewTexts(rows)).toEqual(rows);
});

it('previews an empty sheet as a 3 × 3 grid', () => {
  expect(readPreviewTexts([])).toEqual(Array(3).fill(['', '', '']));
});
