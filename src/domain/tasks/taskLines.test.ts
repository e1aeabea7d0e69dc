import { parseTaskLines } from './taskLines';

const listTexts = (text: string) => parseTaskLines(text).tasks.map((task) => task.text);

it('reads one task from each non-empty line', () => {
  expect(listTexts('Milk\r\n\r\n  Eggs  \nBread\n')).toEqual(['Milk', 'Eggs', 'Bread']);
});

it('removes bullets, numbers and checkboxes', () => {
  expect(listTexts('- Milk\n• Eggs\n2. Bread\n* [ ] Tea')).toEqual([
    'Milk',
    'Eggs',
    'Bread',
    'Tea',
  ]);
});

it('keeps a leading number or sign that belongs to the text', () => {
  expect(listTexts('1.5 l milk\n12 eggs\n-5 degrees')).toEqual([
    '1.5 l milk',
    '12 eggs',
    '-5 degrees',
  ]);
});

it('keeps the checked state of a pasted checklist', () => {
  expect(parseTaskLines('- [x] Milk\n- [ ] Eggs').tasks.map((task) => task.done)).toEqual([
    true,
    false,
  ]);
});

it('returns a line over 500 characters whole instead of cutting it', () => {
  const [longest, overlong] = ['a'.repeat(500), 'b'.repeat(501)];
  expect(parseTaskLines(`${longest}\n${overlong}`)).toEqual({
    tasks: [{ text: longest, done: false }],
    overlongLines: [overlong],
  });
});
