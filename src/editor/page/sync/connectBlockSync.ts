import type { Editor } from '@tiptap/core';

import type { BlockEdit, BlockPatch } from '../../protocol';
import { getBlockId } from '../model/blockNodes';
import type { BlockSync } from './blockSync';
import { isRemoteTransaction } from './remoteTransaction';

// ProseMirror reads the composed text from the DOM 20 ms after compositionend.
const COMPOSITION_END_DELAY_MS = 50;

/** Reports each edit of the user to `onEdit`, and returns the function that applies a patch. */
export function connectBlockSync(
  editor: Editor,
  blockSync: BlockSync,
  onEdit: (edit: BlockEdit) => void,
): (patch: BlockPatch) => void {
  function applyReceivedBlocks(): void {
    const { state, view } = editor;
    const composingId = view.composing ? getBlockId(state.selection.$head.parent) : null;
    const transaction = blockSync.createTransaction(state, composingId);
    if (transaction) view.dispatch(transaction);
  }

  editor.on('update', ({ transaction }) => {
    if (isRemoteTransaction(transaction)) return;
    const edit = blockSync.createEdit(transaction.before, editor.state.doc);
    if (edit) onEdit(edit);
  });
  for (const eventName of ['compositionend', 'blur']) {
    editor.view.dom.addEventListener(eventName, () => {
      setTimeout(applyReceivedBlocks, COMPOSITION_END_DELAY_MS);
    });
  }

  return (patch) => {
    blockSync.receivePatch(patch);
    applyReceivedBlocks();
  };
}
