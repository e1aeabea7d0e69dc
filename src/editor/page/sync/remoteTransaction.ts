import { Fragment, type Node } from '@tiptap/pm/model';
import { TextSelection, type EditorState, type Transaction } from '@tiptap/pm/state';

import { createEmptyParagraph, findBlock, getBlockId } from '../model/blockNodes';
import { replaceDocument, type ReplacedRange } from '../model/documentStep';

const REMOTE_META = 'remote';

/** Also true of a transaction that a plugin appends to a remote one. */
export function isRemoteTransaction(transaction: Transaction): boolean {
  const rootTransaction: Transaction = transaction.getMeta('appendedTransaction') ?? transaction;
  return rootTransaction.getMeta(REMOTE_META) === true;
}

/** Only the text that differs, so that the caret and the undo history map through the rest. */
function findReplacedText(position: number, node: Node, newNode: Node): ReplacedRange | null {
  const start = node.content.findDiffStart(newNode.content);
  const end = node.content.findDiffEnd(newNode.content);
  if (start === null || end === null) return null;
  // In repeated text the common prefix and suffix overlap.
  const overlap = Math.max(0, start - Math.min(end.a, end.b));
  return {
    from: position + 1 + start,
    oldSize: end.a + overlap - start,
    newSize: end.b + overlap - start,
  };
}

/** The nodes for `blockIds`, and the fewest ranges of `doc` that they replace. */
function mergeBlocks(
  doc: Node,
  blockIds: readonly string[],
  changedNodes: ReadonlyMap<string, Node>,
): { nodes: Node[]; ranges: ReplacedRange[] } {
  const nodes: Node[] = [];
  const ranges: ReplacedRange[] = [];
  let nodeIndex = 0;
  let position = 0;

  function extendRange(oldSize: number, newSize: number): void {
    const lastRange = ranges.at(-1);
    if (lastRange && lastRange.from + lastRange.oldSize === position) {
      lastRange.oldSize += oldSize;
      lastRange.newSize += newSize;
    } else {
      ranges.push({ from: position, oldSize, newSize });
    }
  }

  function keepNode(node: Node, newNode: Node | undefined): void {
    const updatedNode = newNode?.mark(node.marks);
    const isChanged = updatedNode !== undefined && !updatedNode.eq(node);
    const range = isChanged && findReplacedText(position, node, updatedNode);
    if (range) ranges.push(range);
    nodes.push(isChanged ? updatedNode : node);
    position += node.nodeSize;
    nodeIndex += 1;
  }

  function removeNode(): void {
    const { nodeSize } = doc.child(nodeIndex);
    extendRange(nodeSize, 0);
    position += nodeSize;
    nodeIndex += 1;
  }

  let uninsertedIds: Set<string> | undefined;
  for (const blockId of blockIds) {
    const newNode = changedNodes.get(blockId);
    for (;;) {
      const node = doc.maybeChild(nodeIndex);
      if (node && getBlockId(node) === blockId && node.type === (newNode ?? node).type) {
        keepNode(node, newNode);
        break;
      }
      // A new or moved block goes before a node that stays, and after the ones that are removed.
      if (newNode && (!node || (uninsertedIds ??= new Set(blockIds)).has(getBlockId(node)))) {
        extendRange(0, newNode.nodeSize);
        nodes.push(newNode);
        uninsertedIds?.delete(blockId);
        break;
      }
      removeNode();
    }
  }
  while (nodeIndex < doc.childCount) removeNode();
  return { nodes, ranges };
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
 * Makes the document consist of `blockIds`, outside the undo history, or returns null if it already
 * does. `changedNodes` must have every block that is new, moved or edited.
 */
export function createRemoteTransaction(
  state: EditorState,
  blockIds: readonly string[],
  changedNodes: ReadonlyMap<string, Node>,
): Transaction | null {
  const { doc, schema, storedMarks } = state;
  const transaction = state.tr.setMeta(REMOTE_META, true).setMeta('addToHistory', false);
  if (blockIds.length === 0) {
    return transaction.replaceWith(0, doc.content.size, createEmptyParagraph(schema));
  }
  const { nodes, ranges } = mergeBlocks(doc, blockIds, changedNodes);
  const newDoc = doc.copy(Fragment.fromArray(nodes));
  if (newDoc.eq(doc)) return null;
  replaceDocument(transaction, newDoc, ranges);
  followMovedBlock(state, transaction);
  // Every step clears the format that the user chose for the next character.
  return transaction.setStoredMarks(storedMarks);
}
