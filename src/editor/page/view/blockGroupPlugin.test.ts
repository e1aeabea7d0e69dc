import { undo } from '@tiptap/pm/history';

import { createEditorBlocks } from '../../../../tests/support/editor/blocks';
import { openLongPage, type PageModel } from '../../../../tests/support/editor/pageModel';
import { splitBlock, toggleStyle } from '../editing/blockCommands';
import { setLink, toggleTextMark } from '../editing/markCommands';
import { listContinuations } from './listNumberPlugin';

function listGroupSizes(page: PageModel) {
  const sizesByKey = new Map<string, number>();
  for (const [group] of page.getState().doc.children.map((node) => node.marks)) {
    if (group) sizesByKey.set(group.attrs.key, (sizesByKey.get(group.attrs.key) ?? 0) + 1);
  }
  return [...sizesByKey.values()];
}

describe('block groups', () => {
  it('leaves a short document ungrouped', () => {
    expect(listGroupSizes(openLongPage(100))).toEqual([]);
  });

  it('groups the blocks of a long document without an edit', () => {
    const page = openLongPage(161);

    expect(listGroupSizes(page)).toEqual([32, 32, 32, 32, 32]);
    expect(page.edits).toEqual([]);
  });

  it('keeps both halves of a split block in its group', () => {
    const page = openLongPage(161);
    page.setCaret(40, 2);
    page.runCommand(splitBlock);

    expect(listGroupSizes(page)).toEqual([32, 33, 32, 32, 32]);
  });

  it('does not split a group for the blocks that someone else inserts into it', () => {
    const page = openLongPage(161);
    const blocks = createEditorBlocks(Array(40).fill('New')).map((block, index) => ({
      ...block,
      id: `new${index}`,
      order: 3 * 1024 + 1 + index,
    }));
    page.receivePatch({ blocks });

    expect(listGroupSizes(page)).toEqual([72, 32, 32, 32, 32]);
  });

  it('continues the numbers of a list in each group', () => {
    const page = openLongPage(161, { kind: 'list', ordered: true, text: 'Item' });
    const continuations = listContinuations(page.getState().doc);

    expect(continuations.map(({ numbers }) => numbers)).toEqual([[1], [33], [65], [97], [129]]);
  });
});

describe('formatting a whole document', () => {
  it.each([
    ['a block style', toggleStyle('checklist')],
    ['a text format', toggleTextMark('bold')],
    ['a link', setLink('https://example.com')],
  ])('applies %s in one step, which undo reverts', (_, command) => {
    const page = openLongPage(161);
    const blocksBefore = page.listBlocks();
    page.selectAll();
    command(page.getState(), (transaction) => {
      expect(transaction.steps).toHaveLength(1);
      page.dispatch(transaction);
    });
    expect(page.edits[0]?.saves).toHaveLength(161);

    page.runCommand(undo);
    expect(page.listBlocks()).toEqual(blocksBefore);
  });
});
