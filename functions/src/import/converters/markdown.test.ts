import {
  convertCells,
  convertOutline,
  convertThread,
  getFailure,
} from '../../../../tests/support/import';

it('reads nested lists and task states', async () => {
  expect(await convertOutline('notes.md', '1. One\n   - [x] Done\n\n   - [ ] Open\n')).toEqual([
    { kind: 'list', text: 'One', depth: 0, ordered: true },
    { kind: 'checklist', text: 'Done', depth: 1, checked: true },
    { kind: 'checklist', text: 'Open', depth: 1, checked: false },
  ]);
});

it('keeps the lines and indentation of a code block', async () => {
  const { blocks } = await convertThread('notes.md', '```\n# not a heading\n  <b>\n```');

  expect(blocks[0]?.content).toEqual([{ text: '# not a heading\n  <b>', code: true }]);
});

it('keeps the text of a one-word footnote', async () => {
  const blocks = await convertOutline('notes.md', 'Claim[^1]\n\n[^1]: Ibid.');

  expect(blocks.map(({ text }) => text)).toEqual(['Claim[^1]', '[^1]: Ibid.']);
});

it('leaves out front matter, and reports it', async () => {
  const { blocks, warnings } = await convertThread('notes.md', '---\ntags: a\n---\nText');

  expect(blocks).toMatchObject([{ kind: 'paragraph', text: 'Text' }]);
  expect(warnings).toEqual([expect.stringContaining('Front matter')]);
});

it('does not take text between two rules for front matter', async () => {
  const blocks = await convertOutline('notes.md', '---\n\nFirst\n\n---\nSecond');

  expect(blocks.map(({ text }) => text)).toEqual(['First', 'Second']);
});

it('embeds a table', async () => {
  const cells = await convertCells('notes.md', '| Item | Cost |\n|---|--:|\n| Tea | 1,200 |');

  expect(cells).toMatchObject({ A2: { value: 'Tea' }, B2: { value: 1200, displayText: '1,200' } });
});

it('refuses nesting that overflows the parser', async () => {
  expect(await getFailure('notes.md', `${'>'.repeat(20_000)} a`)).toEqual({ cause: 'tooComplex' });
});

it('keeps a placeholder in angle brackets, and reads HTML tags', async () => {
  const [block] = await convertOutline('a.md', 'Log in as <name> with <kbd>Enter</kbd>');

  expect(block?.text).toBe('Log in as <name> with Enter');
});

it('does not repeat the title as the first heading', async () => {
  expect(await convertOutline('Lisbon.md', '# Lisbon\n\nIn May')).toEqual([
    { kind: 'paragraph', text: 'In May' },
  ]);
});
