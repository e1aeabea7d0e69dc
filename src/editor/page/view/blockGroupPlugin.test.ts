import { undo } from '@tiptap/pm/history';
import { AllSelection } from '@tiptap/pm/state';

import { createEditorBlocks, type BlockDraft } from '../../../../tests/support/editor/blocks';
import { createPageModel, type PageModel } from '../../../../tests/support/editor/pageModel';
import { splitBlock, toggleStyle } from '../editing/blockCommands';
import { toggleTextMark } from '../editing/toggleTextMark';
import { listContinuations } from './listNumberPlugin';

/** The page loads the first block and receives the others in a patch. */
function openPage(blockCount: number, createDraft = (): BlockDraft => 'Text') {
  const blocks = createEditorBlocks(Array.from({ length: blockCount }, createDraft));
  const page = createPageModel(blocks.slice(0, 1));
  page.receivePatch({ blocks: blocks.slice(1) });
  return page;
}

function listGroupSizes(page: PageModel) {
  const sizesByKey = new Map<string, number>();
  for (const [group] of page.getState().doc.children.map((node) => node.marks)) {
    if (group) sizesByKey.set(group.attrs.key, (sizesByKey.get(group.attrs.key) ?? 0) + 1);
  }
  return [...sizesByKey.values()];
}

function selectAll(page: PageModel) {
  page.dispatch(page.getState().tr.setSelection(new AllSelection(page.getState().doc)));
}

describe('block groups', () => {
  it('leaves a short document ungrouped', () => {
    expect(listGroupSizes(openPage(100))).toEqual([]);
  });

  it('groups the blocks of a long document without an edit', () => {
    const page = openPage(161);

    expect(listGroupSizes(page)).toEqual([32, 32, 32, 32, 32]);
    expect(page.edits).toEqual([]);
  });

  it('keeps both halves of a split block in its group', () => {
    const page = openPage(161);
    page.setCaret(40, 2);
    page.runCommand(splitBlock);

    expect(listGroupSizes(page)).toEqual([32, 33, 32, 32, 32]);
  });

  it('does not split a group for the blocks that someone else inserts into it', () => {
    const page = openPage(161);
    const blocks = createEditorBlocks(Array(40).fill('New')).map((block, index) => ({
      ...block,
      id: `new${index}`,
      order: 3 * 1024 + 1 + index,
    }));
    page.receivePatch({ blocks });

    expect(listGroupSizes(page)).toEqual([72, 32, 32, 32, 32]);
  });

  it('continues the numbers of a list in each group', () => {
    const page = openPage(161, () => ({ kind: 'list', ordered: true, text: 'Item' }));
    const continuations = listContinuations(page.getState().doc);

    expect(continuations.map(({ numbers }) => numbers)).toEqual([[1], [33], [65], [97], [129]]);
  });
});

describe('formatting a whole document', () => {
  it.each([
    ['a block style', toggleStyle('checklist')],
    ['a text format', toggleTextMark('bold')],
  ])('applies %s in one step, which undo reverts', (_, command) => {
    const page = openPage(161);
    const blocksBefore = page.listBlocks();
    selectAll(page);
    command(page.getState(), (transaction) => {
      expect(transaction.steps).toHaveLength(1);
      page.dispatch(transaction);
    });
    expect(page.edits[0]?.saves).toHaveLength(161);

    page.runCommand(undo);
    expect(page.listBlocks()).toEqual(blocksBefore);
  });
});
