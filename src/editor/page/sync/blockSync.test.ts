import { joinBackward } from '@tiptap/pm/commands';
import { closeHistory, undo } from '@tiptap/pm/history';

import { createEditorBlocks, toContent } from '../../../../tests/support/editor/blocks';
import { openPage } from '../../../../tests/support/editor/pageModel';
import {
  changeDepth,
  deleteBlock,
  liftBlock,
  splitBlock,
  toggleChecked,
  toggleStyle,
} from '../editing/blockCommands';

function createRemoteBlock(id: string, order: number, text: string) {
  return { ...createEditorBlocks([text])[0]!, id, order, contentVersion: 2 };
}

describe('local edits', () => {
  it('reports only the text of the block that was typed in', () => {
    const page = openPage('One', 'Two', 'Three');
    page.setCaret(1, 3);
    page.typeText('!');

    const save = { id: 'b1', fields: { content: toContent('Two!') }, baseVersion: 1 };
    expect(page.edits).toEqual([{ sequence: 1, saves: [save], deletions: [] }]);
  });

  it('reports a check without the text or a base version', () => {
    const page = openPage({ kind: 'checklist', text: 'Milk' });
    page.runCommand(toggleChecked(0));

    expect(page.edits[0]?.saves).toEqual([{ id: 'b0', fields: { checked: true } }]);
  });

  it('stores the paragraph of an empty document only once it is typed in', () => {
    const page = openPage();
    page.setCaret(0, 0);
    expect(page.edits).toEqual([]);

    page.typeText('A');
    expect(page.edits[0]?.saves[0]?.fields).toMatchObject({ kind: 'paragraph', order: 1024 });
  });

  it('gives the second half of a split a new id and an order between its neighbours', () => {
    const page = openPage('OneTwo', 'Three');
    page.setCaret(0, 3);
    page.runCommand(splitBlock);

    expect(page.edits[0]?.saves).toMatchObject([
      { id: 'b0', fields: { content: toContent('One') } },
      { id: expect.stringMatching(/^\w{20}$/), fields: { content: toContent('Two'), order: 1536 } },
    ]);
  });

  it('keeps the id with the text when Enter is pressed before it', () => {
    const page = openPage({ kind: 'checklist', checked: true, text: 'Milk' });
    page.setCaret(0, 0);
    page.runCommand(splitBlock);

    expect(page.listBlocks()).toMatchObject([{ checked: false }, { id: 'b0', checked: true }]);
  });

  it('deletes the second of two joined blocks', () => {
    const page = openPage('One', 'Two');
    page.setCaret(1, 0);
    page.runCommand(joinBackward);

    expect(page.edits[0]?.deletions).toEqual([{ id: 'b1', baseVersion: 1 }]);
  });

  it('restores a deleted embed with its id and its sheet on undo', () => {
    const page = openPage('One', { kind: 'sheetEmbed', sheetId: 'sheet1' });
    page.runCommand(deleteBlock('b1'));
    page.runCommand(undo);

    expect(page.edits[1]?.saves).toMatchObject([{ id: 'b1', fields: { sheetId: 'sheet1' } }]);
  });

  it('keeps the depth of an item that changes its list style', () => {
    const page = openPage({ kind: 'list', text: 'One' });
    page.runCommand(changeDepth(1));
    page.runCommand(toggleStyle('checklist'));

    expect(page.listBlocks()).toMatchObject([{ id: 'b0', kind: 'checklist', depth: 1 }]);
  });

  it('outdents a nested item on Backspace before it ends the list', () => {
    const page = openPage({ kind: 'list', depth: 1, text: 'One' });
    page.runCommand(liftBlock);
    page.runCommand(liftBlock);

    expect(page.edits.map(({ saves }) => saves[0]?.fields)).toEqual([
      { depth: 0 },
      { kind: 'paragraph' },
    ]);
  });
});

describe('remote edits', () => {
  it('creates no edit', () => {
    const page = openPage('One', 'Two');
    page.receivePatch({ blocks: [createRemoteBlock('b0', 1024, 'Changed')], deletedIds: ['b1'] });
    page.setCaret(0, 1);

    expect([page.listTexts(), page.edits]).toEqual([['Changed'], []]);
  });

  it('keeps the caret on its character when text is added before it in the same block', () => {
    const page = openPage('world');
    page.setCaret(0, 2);
    page.receivePatch({ blocks: [createRemoteBlock('b0', 1024, 'Hello world')] });

    expect(page.getCaret()).toEqual({ blockId: 'b0', offset: 8 });
  });

  it('moves the caret to the nearest block when its own is deleted', () => {
    const page = openPage('One', 'Two', 'Three');
    page.setCaret(1, 2);
    page.receivePatch({ deletedIds: ['b1'] });

    expect(page.getCaret()).toEqual({ blockId: 'b2', offset: 0 });
  });

  it('keeps the caret in a block that moves', () => {
    const page = openPage('One', 'Two', 'Three');
    page.setCaret(2, 2);
    page.receivePatch({ blocks: [createRemoteBlock('b2', 1, 'Three')] });

    expect([page.listTexts(), page.getCaret()]).toEqual([
      ['Three', 'One', 'Two'],
      { blockId: 'b2', offset: 2 },
    ]);
  });

  it('replaces the unstored paragraph of an empty document', () => {
    const page = openPage();
    page.receivePatch({ blocks: [createRemoteBlock('new', 1024, 'Hello')] });

    expect(page.listTexts()).toEqual(['Hello']);
  });

  it('ignores a block that the host read before the latest local edit', () => {
    const page = openPage('One');
    page.typeText('A');
    page.receivePatch({ blocks: [createRemoteBlock('b0', 1024, 'Remote')], sequence: 0 });

    expect(page.listTexts()).toEqual(['AOne']);
  });

  it('defers only the block that is being composed, until composition ends', () => {
    const page = openPage('One', 'Two');
    const blocks = [createRemoteBlock('b0', 1024, 'Uno'), createRemoteBlock('b1', 2048, 'Dos')];
    page.receivePatch({ blocks }, 'b0');
    expect(page.listTexts()).toEqual(['One', 'Dos']);

    page.applyReceivedBlocks();
    expect(page.listTexts()).toEqual(['Uno', 'Dos']);
  });

  it('bases an edit on the version that was shown, not on one that was deferred', () => {
    const page = openPage('One');
    page.receivePatch({ blocks: [createRemoteBlock('b0', 1024, 'Uno')] }, 'b0');
    page.typeText('A');

    expect(page.edits[0]?.saves[0]?.baseVersion).toBe(1);
  });

  it("undoes the user's own edit only", () => {
    const page = openPage('One', 'Two');
    page.typeText('A');
    page.receivePatch({ blocks: [createRemoteBlock('b1', 2048, 'Dos')] });
    page.runCommand(undo);

    expect(page.listTexts()).toEqual(['One', 'Dos']);
  });

  it('gives a new id to an undone deletion whose block a collaborator has restored', () => {
    const page = openPage('One', 'Two', 'Three');
    page.runCommand(deleteBlock('b0'));
    page.dispatch(closeHistory(page.getState().tr));
    page.receivePatch({ blocks: [createRemoteBlock('b0', 9000, 'Uno')] });
    page.runCommand(undo);

    expect(new Set(page.listBlocks().map(({ id }) => id)).size).toBe(4);
  });
});
