import type { Node } from '@tiptap/pm/model';

export type ChangedBlocks = {
  /** Where the changed blocks start in both documents. */
  position: number;
  oldNodes: readonly Node[];
  newNodes: readonly Node[];
};

/** The span of blocks that differs. Untouched nodes are shared, so identity finds it cheaply. */
export function findChangedBlocks(oldDoc: Node, newDoc: Node): ChangedBlocks {
  const { children: oldNodes } = oldDoc;
  const { children: newNodes } = newDoc;
  let oldEnd = oldNodes.length;
  let newEnd = newNodes.length;
  let start = 0;
  let position = 0;
  while (start < oldEnd && oldNodes[start] === newNodes[start]) {
    position += oldDoc.child(start).nodeSize;
    start += 1;
  }
  while (oldEnd > start && newEnd > start && oldNodes[oldEnd - 1] === newNodes[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return {
    position,
    oldNodes: oldNodes.slice(start, oldEnd),
    newNodes: newNodes.slice(start, newEnd),
  };
}
