import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { LIMITS } from '../../../domain/limits';
import { getByteCount } from '../../../domain/text';
import type { LimitName } from '../../protocol';
import { serializeContent } from '../model/blockNodes';
import { findChangedBlocks } from '../model/changedBlocks';
import { isRemoteTransaction } from './remoteTransaction';

function findExceededLimit(oldDoc: Node, newDoc: Node): LimitName | null {
  // Concurrent inserts can take a document past the limit, and it must stay editable then.
  if (newDoc.childCount > Math.max(LIMITS.blockCount, oldDoc.childCount)) return 'blockCount';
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
    filterTransaction(transaction, state) {
      if (!transaction.docChanged || isRemoteTransaction(transaction)) return true;
      const limit = findExceededLimit(state.doc, transaction.doc);
      if (limit) onExceeded(limit);
      return limit === null;
    },
  });
}
