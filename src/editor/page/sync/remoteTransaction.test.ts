import fc from 'fast-check';

import { createEditorBlocks } from '../../../../tests/support/editor/blocks';
import { createPageModel, openLongPage } from '../../../../tests/support/editor/pageModel';
import { createBlockNode, getBlockId } from '../model/blockNodes';
import { createRemoteTransaction } from './remoteTransaction';

const ORIGINAL_BLOCKS = createEditorBlocks(['aa', 'ab', '', 'ba', 'bb', 'aba']);

const changedBlocksArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.nat(8), fc.nat(7), fc.constantFrom('', 'a', 'aaa', 'ab', 'bab'))
    .map(([idIndex, orderIndex, text]) => ({
      ...createEditorBlocks([text])[0]!,
      id: `b${idIndex}`,
      order: 1024 * orderIndex,
    })),
  { selector: ({ id }) => id },
);

it('shows the same document after any patch as after a reload', () => {
  const deletedIdsArbitrary = fc.subarray(ORIGINAL_BLOCKS.slice(1).map(({ id }) => id));
  fc.assert(
    fc.property(changedBlocksArbitrary, deletedIdsArbitrary, (blocks, deletedIds) => {
      const page = createPageModel(ORIGINAL_BLOCKS);
      page.receivePatch({ blocks, deletedIds });

      const blocksById = new Map([...ORIGINAL_BLOCKS, ...blocks].map((block) => [block.id, block]));
      for (const id of deletedIds) blocksById.delete(id);
      expect(page.listBlocks()).toEqual(createPageModel([...blocksById.values()]).listBlocks());
    }),
    { seed: 9, numRuns: 500 },
  );
});

it('keeps the caret on its character in a block that any patch leaves unchanged', () => {
  fc.assert(
    fc.property(changedBlocksArbitrary, (blocks) => {
      const page = createPageModel(ORIGINAL_BLOCKS);
      page.setCaret(5, 2);
      page.receivePatch({ blocks: blocks.filter(({ id }) => id !== 'b5') });

      expect(page.getCaret()).toEqual({ blockId: 'b5', offset: 2 });
    }),
    { seed: 9, numRuns: 500 },
  );
});

it('applies a change of every block in one step', () => {
  const state = openLongPage(161).getState();
  const blocks = createEditorBlocks(Array(161).fill('Changed'));
  const nodes = new Map(blocks.map((block) => [block.id, createBlockNode(state.schema, block)]));

  const transaction = createRemoteTransaction(state, state.doc.children.map(getBlockId), nodes);

  expect(transaction?.steps).toHaveLength(1);
});
