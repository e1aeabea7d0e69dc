import type { Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';

import { createId } from '../../../domain/ids';
import { BLOCK_GROUP, GROUP_BLOCK_COUNT } from '../model/blockGroup';
import { changeMarkup, type MarkupChange } from '../model/blockMarkupStep';
import { getBlockId } from '../model/blockNodes';
import { findChangedBlocks } from '../model/changedBlocks';
import { isRemoteTransaction } from '../sync/remoteTransaction';

/** A shorter document is fast without groups. */
const MIN_GROUPED_BLOCK_COUNT = 150;

/** Consecutive new blocks: the index of the first, and the position of each. */
type Insertion = { index: number; positions: number[] };

function listUngroupedInsertions(oldDoc: Node, newDoc: Node): Insertion[] {
  const changedBlocks = findChangedBlocks(oldDoc, newDoc);
  const oldNodes = new Map(changedBlocks.oldNodes.map((node) => [getBlockId(node), node]));
  const insertions: Insertion[] = [];
  let { index, position } = changedBlocks;
  for (const node of changedBlocks.newNodes) {
    const wasUngrouped = oldNodes.get(getBlockId(node))?.marks.length === 0;
    if (node.marks.length === 0 && !wasUngrouped) {
      const last = insertions.at(-1);
      if (last && last.index + last.positions.length === index) last.positions.push(position);
      else insertions.push({ index, positions: [position] });
    }
    index += 1;
    position += node.nodeSize;
  }
  return insertions;
}

function planGroups(doc: Node, { index, positions }: Insertion, isRemote: boolean): MarkupChange[] {
  const previousGroup = doc.maybeChild(index - 1)?.marks[0];
  const nextGroup = doc.maybeChild(index + positions.length)?.marks[0];
  // Splitting a group renders its second half again, which would end a composition there.
  const mustJoin = isRemote && previousGroup && nextGroup?.eq(previousGroup);
  const isLong = positions.length >= GROUP_BLOCK_COUNT && doc.childCount >= MIN_GROUPED_BLOCK_COUNT;
  let group = previousGroup ?? nextGroup;
  return positions.flatMap((position, offset) => {
    if (isLong && !mustJoin && offset % GROUP_BLOCK_COUNT === 0) {
      group = doc.type.schema.mark(BLOCK_GROUP, { key: createId() });
    }
    return group ? { position, marks: [group] } : [];
  });
}

function groupNewBlocks(
  transactions: readonly Transaction[],
  oldState: EditorState,
  { doc, tr }: EditorState,
): Transaction | null {
  if (oldState.doc === doc) return null;
  const isRemote = transactions.some(isRemoteTransaction);
  const changes = listUngroupedInsertions(oldState.doc, doc).flatMap((insertion) =>
    planGroups(doc, insertion, isRemote),
  );
  return changes.length > 0 ? changeMarkup(tr, changes) : null;
}

/** A few new blocks join their neighbour's group, and many get groups of their own. */
export function createBlockGroupPlugin(): Plugin {
  return new Plugin({ appendTransaction: groupNewBlocks });
}
