import { createTestWorkbook, parseRange, SHEET_ID } from '../../../tests/support/workbook';
import { listSummaryFigures, summarizeRange } from './rangeSummary';
import { advanceTask } from './timeSlicing';

it('sums the numbers of a column and counts all its values', () => {
  const { model } = createTestWorkbook([['Cost'], [2], [], ['=SEQUENCE(2)']]);
  const outcome = advanceTask(summarizeRange(model, SHEET_ID, parseRange('A:A')), Infinity);
  expect(outcome?.result).toMatchObject({ sum: 5, numberCount: 3, valueCount: 4 });
});

it('resumes a summary that ran out of time', () => {
  const { model } = createTestWorkbook([[1], [2], [3]]);
  const task = summarizeRange(model, SHEET_ID, parseRange('A1:A3'));
  expect(advanceTask(task, 0)).toBeNull();
  expect(advanceTask(task, Infinity)?.result.sum).toBe(6);
});

it.each([
  [null, 24_691_357, ['24,691,357', '12,345,678.5', '2']],
  [null, 0.00001, ['0.00001', '0.000005', '2']],
  ['"€"#,##0.00', 3, ['€3.00', '€1.50', '2']],
  ['h:mm', 1.25, ['30:00', '15:00', '2']],
  ['m/d/yyyy', 92_170, ['3/4/2026', '2']],
])('shows two numbers of format %s that add up to %d', (numberFormat, sum, expectedTexts) => {
  const figures = listSummaryFigures({ sum, numberCount: 2, valueCount: 2, numberFormat }, 'en-US');
  expect(figures.map(({ text }) => text)).toEqual(expectedTexts);
});
