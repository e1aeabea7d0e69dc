import { getByteCount } from '../text';
import { createExportFileName } from './fileName';

it.each([
  ['Spring launch plan', 'Spring launch plan.pdf'],
  ['Отчёт 你好 🎉', 'Отчёт 你好 🎉.pdf'],
  ['../Q1/Q2: "plan"?', 'Q1 Q2 plan.pdf'],
  ['[Draft] plan', '(Draft) plan.pdf'],
  ['...', 'Untitled.pdf'],
  ['CON', 'CON_.pdf'],
])('names the file for "%s"', (title, expectedName) => {
  expect(createExportFileName(title, 'pdf')).toBe(expectedName);
});

it('shortens a title to the bytes that a file system allows', () => {
  const name = createExportFileName('🎉'.repeat(100), 'xlsx');

  expect(getByteCount(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^(🎉)+\.xlsx$/u);
});
