import { deleteSelection } from '@tiptap/pm/commands';
import { undo } from '@tiptap/pm/history';

import { openLongPage, openPage } from '../../../../tests/support/editor/pageModel';
import { LIMITS } from '../../../domain/limits';
import { splitBlock } from '../editing/blockCommands';

it('refuses a block past the limit', () => {
  const page = openLongPage(LIMITS.blockCount);
  page.setCaret(0, 2);
  page.runCommand(splitBlock);

  expect([page.exceededLimits, page.listTexts()[0]]).toEqual([['blockCount'], 'Text']);
});

it('accepts typing in a document that is past the block limit', () => {
  const page = openLongPage(LIMITS.blockCount + 1);
  page.setCaret(0, 2);
  page.typeText('!');

  expect([page.exceededLimits, page.listTexts()[0]]).toEqual([[], 'Te!xt']);
});

it('undoes the deletion of a document that is past the block limit', () => {
  const page = openLongPage(LIMITS.blockCount + 1);
  page.selectAll();
  page.runCommand(deleteSelection);
  page.runCommand(undo);

  expect(page.listTexts()).toHaveLength(LIMITS.blockCount + 1);
});

it('refuses text that takes a block past its size in bytes', () => {
  const page = openPage('One');
  page.typeText('語'.repeat(LIMITS.blockByteCount / 3));

  expect([page.exceededLimits, page.listTexts(), page.edits]).toEqual([
    ['blockByteCount'],
    ['One'],
    [],
  ]);
});
