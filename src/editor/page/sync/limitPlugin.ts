import { isHistoryTransaction } from '@tiptap/pm/history';
import { Plugin, type Transaction } from '@tiptap/pm/state';

import { LIMITS } from '../../../domain/limits';
import { getByteCount } from '../../../domain/text';
import type { LimitName } from '../../protocol';
import { serializeContent } from '../model/blockNodes';
import { findChangedBlocks } from '../model/changedBlocks';
import { isRemoteTransaction } from './remoteTransaction';

function findExceededLimit(transaction: Transaction): LimitName | null {
  const { before: oldDoc, doc: newDoc } = transaction;
  // Concurrent inserts can take a document past the limit. It must stay editable then, and undo
  // must restore its deleted blocks.
  const exceedsBlockCount = newDoc.childCount > Math.max(LIMITS.blockCount, oldDoc.childCount);
  if (exceedsBlockCount && !isHistoryTransaction(transaction)) return 'blockCount';
  const { oldNodes, newNodes } = findChangedBlocks(oldDoc, newDoc);
  const oldContents = new Set(oldNodes.map((node) => node.content));
  const hasOversizedBlock = newNodes
    .filter((node) => !oldContents.has(node.content))
    .some((node) => getByteCount(serializeContent(node)) > LIMITS.blockByteCount);
  return hasOversizedBlock ? 'blockByteCount' : null;
}

/** Refuses a whole edit that would exceed a limit, leaving the document as it was. */
export function createLimitPlugin(onExceeded: (limit: LimitName) => void): Plugin {
  return new Plugin({
    filterTransaction(transaction) {
      if (!transaction.docChanged || isRemoteTransaction(transaction)) return true;
      const limit = findExceededLimit(transaction);
      if (limit) onExceeded(limit);
      return limit === null;
    },
  });
}
