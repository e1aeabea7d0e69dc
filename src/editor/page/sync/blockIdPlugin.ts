import type { Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';

import { createId } from '../../../domain/ids';
import { changeMarkup, type MarkupChange } from '../model/blockMarkupStep';
import { getBlockId } from '../model/blockNodes';
import { findChangedBlocks } from '../model/changedBlocks';
import { isRemoteTransaction } from './remoteTransaction';

/** The index of the node that keeps each id: of the halves of a split, the first with text. */
function findIdOwners(nodes: readonly Node[]): Map<string, number> {
  const ownerIndexes = new Map<string, number>();
  nodes.forEach((node, index) => {
    const owner = nodes[ownerIndexes.get(getBlockId(node)) ?? -1];
    if (!owner || (owner.childCount === 0 && node.childCount > 0)) {
      ownerIndexes.set(getBlockId(node), index);
    }
  });
  return ownerIndexes;
}

function assignIds(oldDoc: Node, state: EditorState): Transaction | null {
  const { position, oldNodes, newNodes } = findChangedBlocks(oldDoc, state.doc);
  const replacedIds = new Set(oldNodes.map(getBlockId));
  const ownerIndexes = findIdOwners(newNodes);
  let existingIds: Set<string> | undefined;
  // Undo can insert a block that a collaborator's edit has already restored.
  const isIdInUse = (id: string): boolean =>
    !replacedIds.has(id) && (existingIds ??= new Set(oldDoc.children.map(getBlockId))).has(id);

  const changes: MarkupChange[] = [];
  let nodePosition = position;
  newNodes.forEach((node, index) => {
    const id = getBlockId(node);
    if (!id || ownerIndexes.get(id) !== index || isIdInUse(id)) {
      changes.push({ position: nodePosition, attributes: { id: createId() } });
    }
    nodePosition += node.nodeSize;
  });
  return changes.length > 0 ? changeMarkup(state.tr, changes) : null;
}

/** Keeps the id of every block present and unique. */
export function createBlockIdPlugin(): Plugin {
  return new Plugin({
    appendTransaction(transactions, oldState, newState) {
      const hasLocalChange = transactions.some(
        (transaction) => transaction.docChanged && !isRemoteTransaction(transaction),
      );
      return hasLocalChange ? assignIds(oldState.doc, newState) : null;
    },
  });
}
