import { getSchema } from '@tiptap/core';
import { history } from '@tiptap/pm/history';
import {
  AllSelection,
  EditorState,
  TextSelection,
  type Command,
  type Transaction,
} from '@tiptap/pm/state';

import {
  createDocumentNode,
  getBlockId,
  getNodeFields,
} from '../../../src/editor/page/model/blockNodes';
import { SCHEMA_EXTENSIONS } from '../../../src/editor/page/model/schemaExtensions';
import { createBlockIdPlugin } from '../../../src/editor/page/sync/blockIdPlugin';
import { createBlockSync } from '../../../src/editor/page/sync/blockSync';
import { createLimitPlugin } from '../../../src/editor/page/sync/limitPlugin';
import { createBlockGroupPlugin } from '../../../src/editor/page/view/blockGroupPlugin';
import type { BlockEdit, BlockPatch, EditorBlock, LimitName } from '../../../src/editor/protocol';
import { createEditorBlocks, type BlockDraft } from './blocks';

const schema = getSchema(SCHEMA_EXTENSIONS);

export type PageModel = ReturnType<typeof createPageModel>;

/** The editor page's state, plugins and synchronization, without a DOM. */
export function createPageModel(blocks: EditorBlock[]) {
  const edits: BlockEdit[] = [];
  const exceededLimits: LimitName[] = [];
  const blockSync = createBlockSync(blocks);
  let state = EditorState.create({
    doc: createDocumentNode(schema, blocks),
    plugins: [
      history(),
      createBlockIdPlugin(),
      createBlockGroupPlugin(),
      createLimitPlugin((limit) => exceededLimits.push(limit)),
    ],
  });

  function dispatch(transaction: Transaction) {
    const oldDoc = state.doc;
    state = state.apply(transaction);
    const edit = blockSync.createEdit(oldDoc, state.doc);
    if (edit) edits.push(edit);
  }

  function applyReceivedBlocks(composingId: string | null = null) {
    const transaction = blockSync.createTransaction(state, composingId);
    if (transaction) state = state.apply(transaction);
  }

  return {
    edits,
    exceededLimits,
    dispatch,
    applyReceivedBlocks,
    getState: () => state,
    listTexts: () => state.doc.children.map((node) => node.textContent),
    listBlocks: () =>
      state.doc.children.map((node) => ({ id: getBlockId(node), ...getNodeFields(node) })),
    getCaret: () => ({
      blockId: getBlockId(state.selection.$head.parent),
      offset: state.selection.$head.parentOffset,
    }),
    runCommand: (command: Command) => command(state, dispatch),
    typeText: (text: string) => dispatch(state.tr.insertText(text)),
    selectAll: () => dispatch(state.tr.setSelection(new AllSelection(state.doc))),
    selectText: (from: number, to: number) =>
      dispatch(state.tr.setSelection(TextSelection.create(state.doc, from, to))),
    setCaret(blockIndex: number, offset: number) {
      const position = state.doc.resolve(0).posAtIndex(blockIndex) + 1 + offset;
      dispatch(state.tr.setSelection(TextSelection.near(state.doc.resolve(position))));
    },
    receivePatch(patch: Partial<BlockPatch>, composingId: string | null = null) {
      blockSync.receivePatch({
        blocks: [],
        deletedIds: [],
        sequence: edits.at(-1)?.sequence ?? 0,
        ...patch,
      });
      applyReceivedBlocks(composingId);
    },
  };
}

export function openPage(...drafts: BlockDraft[]) {
  return createPageModel(createEditorBlocks(drafts));
}

/** Loads the first block and receives the others in a patch, which groups a long document. */
export function openLongPage(blockCount: number, draft: BlockDraft = 'Text') {
  const blocks = createEditorBlocks(Array<BlockDraft>(blockCount).fill(draft));
  const page = createPageModel(blocks.slice(0, 1));
  page.receivePatch({ blocks: blocks.slice(1) });
  return page;
}
