import type { Node } from '@tiptap/pm/model';
import type { EditorState, Transaction } from '@tiptap/pm/state';

import type { BlockFields } from '../../../domain/fields';
import { isEmpty, pickChangedFields } from '../../../domain/operations/result';
import { compareByOrder } from '../../../domain/order';
import type { BlockEdit, BlockPatch, EditorBlock } from '../../protocol';
import { createBlockNode, findBlock, getBlockId, getNodeFields } from '../model/blockNodes';
import { findChangedBlocks, type ChangedBlocks } from '../model/changedBlocks';
import { planOrders } from './planOrders';
import { createRemoteTransaction } from './remoteTransaction';

/** The page's half of the synchronization: documents to edits, and patches to transactions. */
export type BlockSync = {
  /** Returns null when the stored blocks need no change. */
  createEdit(oldDoc: Node, newDoc: Node): BlockEdit | null;
  receivePatch(patch: BlockPatch): void;
  /** Applies the received blocks, except `composingId`, which stays for a later call. */
  createTransaction(state: EditorState, composingId: string | null): Transaction | null;
};

/** `block` is null for a deletion. */
type ReceivedBlock = { block: EditorBlock | null; sequence: number };

export function createBlockSync(initialBlocks: readonly EditorBlock[]): BlockSync {
  /** Of every stored block that the document shows. */
  const orders = new Map<string, number>();
  /** Of the text that the user saw. Deleted blocks stay, since undo can restore them. */
  const contentVersions = new Map<string, number>();
  const editSequences = new Map<string, number>();
  const receivedBlocks = new Map<string, ReceivedBlock>();
  let sequence = 0;

  function trackBlock({ id, order, contentVersion }: EditorBlock): void {
    orders.set(id, order);
    contentVersions.set(id, contentVersion);
  }

  function listSortedIds(): string[] {
    return Array.from(orders, ([id, order]) => ({ id, order }))
      .sort(compareByOrder)
      .map(({ id }) => id);
  }

  function hasSameStoredBlocks({ oldNodes, newNodes }: ChangedBlocks): boolean {
    const oldIds = oldNodes.map(getBlockId);
    return newNodes.every(
      (node, index) => getBlockId(node) === oldIds[index] && orders.has(getBlockId(node)),
    );
  }

  function collectSavedFields(
    newDoc: Node,
    changedBlocks: ChangedBlocks,
  ): Map<string, Partial<BlockFields>> {
    const savedFields = new Map<string, Partial<BlockFields>>();
    const oldNodes = new Map(changedBlocks.oldNodes.map((node) => [getBlockId(node), node]));
    for (const node of changedBlocks.newNodes) {
      const oldNode = oldNodes.get(getBlockId(node));
      if (!oldNode || oldNode === node) continue;
      const fields = pickChangedFields(getNodeFields(oldNode), getNodeFields(node));
      if (!isEmpty(fields)) savedFields.set(getBlockId(node), fields);
    }
    if (hasSameStoredBlocks(changedBlocks)) return savedFields;

    const newOrders = planOrders(newDoc.children.map(getBlockId), orders);
    for (const node of newDoc.children) {
      const id = getBlockId(node);
      const order = newOrders.get(id);
      if (order === undefined) continue;
      const fields = orders.has(id) ? savedFields.get(id) : getNodeFields(node);
      savedFields.set(id, { ...fields, order });
    }
    return savedFields;
  }

  function createEdit(oldDoc: Node, newDoc: Node): BlockEdit | null {
    const changedBlocks = findChangedBlocks(oldDoc, newDoc);
    const keptIds = new Set(changedBlocks.newNodes.map(getBlockId));
    const deletions = changedBlocks.oldNodes
      .map(getBlockId)
      .filter((id) => !keptIds.has(id) && orders.has(id))
      .map((id) => ({ id, baseVersion: contentVersions.get(id) }));
    const saves = Array.from(collectSavedFields(newDoc, changedBlocks), ([id, fields]) => ({
      id,
      fields,
      baseVersion: fields.content === undefined ? undefined : contentVersions.get(id),
    }));
    if (saves.length === 0 && deletions.length === 0) return null;

    sequence += 1;
    for (const { id } of [...saves, ...deletions]) editSequences.set(id, sequence);
    for (const { id } of deletions) orders.delete(id);
    for (const { id, fields } of saves)
      if (fields.order !== undefined) orders.set(id, fields.order);
    return { sequence, saves, deletions };
  }

  function receivePatch(patch: BlockPatch): void {
    for (const block of patch.blocks)
      receivedBlocks.set(block.id, { block, sequence: patch.sequence });
    for (const id of patch.deletedIds)
      receivedBlocks.set(id, { block: null, sequence: patch.sequence });
  }

  function isBlockCurrent({ doc, schema }: EditorState, block: EditorBlock | null): boolean {
    if (!block || orders.get(block.id) !== block.order) return false;
    const node = findBlock(doc, block.id)?.node;
    return node?.eq(createBlockNode(schema, block).mark(node.marks)) ?? false;
  }

  function createTransaction(state: EditorState, composingId: string | null): Transaction | null {
    const changedNodes = new Map<string, Node>();
    let isOrderChanged = false;
    for (const [id, { block, sequence: patchSequence }] of receivedBlocks) {
      // The host read this block before the user's last edit of it, and will send it again.
      const isStale = patchSequence < (editSequences.get(id) ?? 0);
      if (!isStale && id === composingId && !isBlockCurrent(state, block)) continue;
      receivedBlocks.delete(id);
      if (isStale) continue;
      if (block) {
        isOrderChanged ||= orders.get(id) !== block.order;
        trackBlock(block);
        changedNodes.set(id, createBlockNode(state.schema, block));
      } else if (orders.delete(id)) {
        isOrderChanged = true;
      }
    }
    if (changedNodes.size === 0 && !isOrderChanged) return null;
    const blockIds = isOrderChanged ? listSortedIds() : state.doc.children.map(getBlockId);
    return createRemoteTransaction(state, blockIds, changedNodes);
  }

  initialBlocks.forEach(trackBlock);
  return { createEdit, receivePatch, createTransaction };
}
