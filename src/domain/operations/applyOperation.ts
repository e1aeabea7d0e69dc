import { CONTENT_COLLECTIONS, type CollectionName, type EntityKey } from '../entities';
import { parseCellId } from '../ids';
import { hasPermission, isActiveMember } from '../permissions';
import { applySaveBlock } from './blockOperations';
import { applySaveCell } from './cellOperations';
import {
  applyAddComment,
  applyChangeComment,
  applyChangeMessage,
  applyMoveComment,
  applyResolveComment,
  applySendMessage,
} from './discussionOperations';
import { getTargetKey, type Operation } from './operation';
import { refuseOperation, type OperationContext, type OperationResult } from './result';
import { applyLineOperation, applyResizeColumn, applySaveSheet } from './sheetOperations';
import { applySaveTask } from './taskOperations';
import { applyCreateThread, applyRenameThread, applySaveMembership } from './threadOperations';
import { applyDeleteEntity, applyRestoreEntity } from './tombstoneOperations';

const COMMENTER_COLLECTIONS = ['messages', 'cellComments', 'blockComments', 'memberships'];

/** Every entity that `applyOperation` reads for `operation`, besides the sender's membership. */
export function listReadKeys(operation: Operation, threadId: string, userId: string): EntityKey[] {
  const targetKey = getTargetKey(operation, threadId, userId);
  if (operation.type !== 'saveCell') return [targetKey];
  return [targetKey, { collection: 'sheets', id: parseCellId(operation.id).sheetId }];
}

/** Applies `operation` without checking the sender's role. */
export function applyAuthorizedOperation(
  operation: Operation,
  context: OperationContext,
): OperationResult {
  switch (operation.type) {
    case 'createThread':
      return applyCreateThread(operation, context);
    case 'renameThread':
      return applyRenameThread(operation, context);
    case 'saveMembership':
      return applySaveMembership(operation, context);
    case 'saveBlock':
      return applySaveBlock(operation, context);
    case 'saveTask':
      return applySaveTask(operation, context);
    case 'saveCell':
      return applySaveCell(operation, context);
    case 'saveSheet':
      return applySaveSheet(operation, context);
    case 'resizeColumn':
      return applyResizeColumn(operation, context);
    case 'insertLines':
    case 'deleteLines':
    case 'restoreLines':
      return applyLineOperation(operation, context);
    case 'deleteEntity':
      return applyDeleteEntity(operation, context);
    case 'restoreEntity':
      return applyRestoreEntity(operation, context);
    case 'sendMessage':
      return applySendMessage(operation, context);
    case 'editMessage':
    case 'deleteMessage':
      return applyChangeMessage(operation, context);
    case 'addComment':
      return applyAddComment(operation, context);
    case 'editComment':
    case 'deleteComment':
      return applyChangeComment(operation, context);
    case 'resolveComment':
      return applyResolveComment(operation, context);
    case 'moveComment':
      return applyMoveComment(operation, context);
  }
}

/** An entity in a collection that the thread's type lacks would never be fetched. */
function isCollectionAllowed(collection: CollectionName, context: OperationContext): boolean {
  const threadType = context.getEntity('threads', context.threadId)?.type ?? context.threadType;
  // A device can receive a membership before its thread, and then leaves the check to the server.
  if (threadType === undefined || collection === 'threads') return true;
  return CONTENT_COLLECTIONS[threadType].includes(collection);
}

/** The device calls this for the optimistic result, and the server for the authoritative one. */
export function applyOperation(operation: Operation, context: OperationContext): OperationResult {
  if (operation.type !== 'createThread') {
    const membership = context.getEntity('memberships', context.userId);
    if (!isActiveMember(membership)) return refuseOperation('notMember');
    const { collection } = getTargetKey(operation, context.threadId, context.userId);
    if (!isCollectionAllowed(collection, context)) return refuseOperation('invalid');
    const isDiscussion =
      COMMENTER_COLLECTIONS.includes(collection) && operation.type !== 'moveComment';
    const permission = isDiscussion ? 'comment' : 'edit';
    if (!hasPermission(membership, permission)) return refuseOperation('forbidden');
  }
  return applyAuthorizedOperation(operation, context);
}
