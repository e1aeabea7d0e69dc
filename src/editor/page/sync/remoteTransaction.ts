import type { Node } from '@tiptap/pm/model';
import { TextSelection, type EditorState, type Transaction } from '@tiptap/pm/state';

import { changeMarkup } from '../model/blockMarkupStep';
import { createEmptyParagraph, findBlock, getBlockId } from '../model/blockNodes';

const REMOTE_META = 'remote';

export function isRemoteTransaction(transaction: Transaction): boolean {
  return transaction.getMeta(REMOTE_META) === true;
}

/** Replaces only the text that differs, so the caret and the undo history map through it. */
function updateText(transaction: Transaction, position: number, node: Node, newNode: Node): void {
  const start = node.content.findDiffStart(newNode.content);
  const end = node.content.findDiffEnd(newNode.content);
  if (start === null || end === null) return;
  // In repeated text the common prefix and suffix overlap.
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  transaction.replaceWith(
    position + 1 + start,
    position + 1 + end.a + overlap,
    newNode.content.cut(start, end.b + overlap),
  );
}

type Splice = { from: number; to: number; nodes: Node[] };

/** The fewest splices that turn the blocks of `doc` into `blockIds`, moving only changed ones. */
function planSplices(doc: Node, blockIds: string[], changedNodes: Map<string, Node>): Splice[] {
  const splices: Splice[] = [];
  let nodeIndex = 0;
  let position = 0;
  const getSplice = (): Splice => {
    const lastSplice = splices.at(-1);
    if (lastSplice?.to === position) return lastSplice;
    splices.push({ from: position, to: position, nodes: [] });
    return getSplice();
  };
  const consumeNode = (): void => {
    position += doc.child(nodeIndex).nodeSize;
    nodeIndex += 1;
  };
  const removeNode = (): void => {
    const splice = getSplice();
    consumeNode();
    splice.to = position;
  };

  let unconsumedIds: Set<string> | undefined;
  for (const blockId of blockIds) {
    const newNode = changedNodes.get(blockId);
    for (;;) {
      const node = doc.maybeChild(nodeIndex);
      if (node && getBlockId(node) === blockId && node.type === (newNode ?? node).type) {
        consumeNode();
        break;
      }
      unconsumedIds ??= new Set(blockIds);
      if (newNode && (!node || unconsumedIds.has(getBlockId(node)))) {
        getSplice().nodes.push(newNode);
        unconsumedIds.delete(blockId);
        break;
      }
      removeNode();
    }
  }
  while (nodeIndex < doc.childCount) removeNode();
  return splices;
}

function updateBlocks(transaction: Transaction, changedNodes: Map<string, Node>): void {
  const updates: { position: number; node: Node; newNode: Node }[] = [];
  transaction.doc.forEach((node, position) => {
    const newNode = changedNodes.get(getBlockId(node));
    if (newNode) updates.push({ position, node, newNode });
  });
  const markupChanges = updates
    .filter(({ node, newNode }) => !node.hasMarkup(newNode.type, newNode.attrs, node.marks))
    .map(({ position, newNode }) => ({ position, attributes: newNode.attrs }));
  changeMarkup(transaction, markupChanges);
  // From the end, so that a change of length leaves the earlier positions valid.
  for (const { position, node, newNode } of updates.reverse()) {
    updateText(transaction, position, node, newNode);
  }
}

/** A moved block is deleted and inserted, which would leave the caret behind. */
function followMovedBlock({ selection: { $head } }: EditorState, transaction: Transaction): void {
  const blockId = getBlockId($head.parent);
  if (!$head.parent.isTextblock || getBlockId(transaction.selection.$head.parent) === blockId)
    return;
  const block = findBlock(transaction.doc, blockId);
  if (!block?.node.isTextblock) return;
  const offset = Math.min($head.parentOffset, block.node.content.size);
  transaction.setSelection(TextSelection.create(transaction.doc, block.position + 1 + offset));
}

/**
 * Makes the document consist of `blockIds`, outside the undo history. `changedNodes` must have
 * every block that is new, moved or edited.
 */
export function createRemoteTransaction(
  state: EditorState,
  blockIds: string[],
  changedNodes: Map<string, Node>,
): Transaction {
  const transaction = state.tr.setMeta(REMOTE_META, true).setMeta('addToHistory', false);
  if (blockIds.length === 0) {
    return transaction.replaceWith(0, state.doc.content.size, createEmptyParagraph(state.schema));
  }
  for (const { from, to, nodes } of planSplices(state.doc, blockIds, changedNodes).reverse()) {
    transaction.replaceWith(from, to, nodes);
  }
  updateBlocks(transaction, changedNodes);
  followMovedBlock(state, transaction);
  // Every step clears the format that the user chose for the next character.
  return transaction.setStoredMarks(state.storedMarks);
}
