import { contentSchema, serializeRuns } from './inlineContent';

it('serializes equal text with equal formats to the same string', () => {
  const split = serializeRuns([
    { bold: true, text: 'Hel' },
    { text: '' },
    { text: 'lo', bold: true },
  ]);

  expect(split).toBe(serializeRuns([{ text: 'Hello', bold: true }]));
});

it.each([
  ['text that is not JSON', 'Hello'],
  ['a script link', '[{"text":"a","href":"javascript:alert(1)"}]'],
  ['an unknown format', '[{"text":"a","html":"<b>"}]'],
  ['more than 100 KB', serializeRuns([{ text: '€'.repeat(34_000) }])],
])('refuses %s', (_name, content) => {
  expect(contentSchema.safeParse(content).success).toBe(false);
});
