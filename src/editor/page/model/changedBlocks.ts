import type { Node } from '@tiptap/pm/model';

export type ChangedBlocks = {
  /** Where the changed blocks start in both documents. */
  index: number;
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
    index: start,
    position,
    oldNodes: oldNodes.slice(start, oldEnd),
    newNodes: newNodes.slice(start, newEnd),
  };
}

/** Whether only the text of one block differs. */
export function isTextChange(oldDoc: Node, newDoc: Node): boolean {
  const { oldNodes, newNodes } = findChangedBlocks(oldDoc, newDoc);
  const [oldNode] = oldNodes;
  if (!oldNode || oldNodes.length > 1 || newNodes.length > 1) return false;
  return newNodes[0]?.sameMarkup(oldNode) ?? false;
}
