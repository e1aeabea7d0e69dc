import { convertOutline } from '../../../../tests/support/import';

it('has a paragraph for each line, and no markup', async () => {
  expect(await convertOutline('a.txt', '# One\r\n\r\n  <b>Two</b>\r\n')).toEqual([
    { kind: 'paragraph', text: '# One' },
    { kind: 'paragraph', text: '  <b>Two</b>' },
  ]);
});

it('joins the lines of each paragraph when they outnumber the block limit', async () => {
  const blocks = await convertOutline('book.txt', 'a\nb\nc\n\n'.repeat(4_000));

  expect(blocks).toHaveLength(4_000);
});
