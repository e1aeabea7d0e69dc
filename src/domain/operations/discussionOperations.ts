import { createChange } from '../changes';
import { createMetadata, updateEntity } from '../createEntities';
import { isLive, type Comment, type Message } from '../entities';
import { cellIdSchema } from '../ids';
import type { OperationOf } from './operation';
import {
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';

// Messages and comments. Only the author changes the text, and deleting erases it for good.

export function applySendMessage(
  { id, text, mentionIds }: OperationOf<'sendMessage'>,
  context: OperationContext,
): OperationResult {
  if (context.getEntity('messages', id)) return refuseOperation('alreadyExists');
  return writeEntity('messages', {
    ...createMetadata(id, context),
    authorId: context.userId,
    text,
    mentionIds,
    sentAt: context.now,
    editedAt: null,
  });
}

export function applyChangeMessage(
  operation: OperationOf<'editMessage' | 'deleteMessage'>,
  context: OperationContext,
): OperationResult {
  const message = context.getEntity('messages', operation.id);
  if (!message) return refuseOperation('notFound');
  if (message.authorId !== context.userId) return refuseOperation('forbidden');
  const isEdit = operation.type === 'editMessage';
  if (!isLive(message)) return isEdit ? refuseOperation('notFound') : UNCHANGED;

  const fields: Partial<Message> = isEdit
    ? { text: operation.text, mentionIds: operation.mentionIds, editedAt: context.now }
    : { text: '', mentionIds: [], deletedAt: context.now };
  return writeEntity('messages', updateEntity(message, fields, context));
}

export function applyAddComment(
  { collection, id, targetId, body, mentionIds }: OperationOf<'addComment'>,
  context: OperationContext,
): OperationResult {
  const isCellTarget = cellIdSchema.safeParse(targetId).success;
  if (isCellTarget !== (collection === 'cellComments')) return refuseOperation('invalid');
  if (context.getEntity(collection, id)) return refuseOperation('alreadyExists');
  const comment: Comment = {
    ...createMetadata(id, context),
    targetId,
    authorId: context.userId,
    body,
    mentionIds,
    resolved: false,
    createdAt: context.now,
    editedAt: null,
  };
  return writeEntity(collection, comment, [createChange('commented', collection, id)]);
}

export function applyChangeComment(
  operation: OperationOf<'editComment' | 'deleteComment'>,
  context: OperationContext,
): OperationResult {
  const comment = context.getEntity(operation.collection, operation.id);
  if (!comment) return refuseOperation('notFound');
  if (comment.authorId !== context.userId) return refuseOperation('forbidden');
  const isEdit = operation.type === 'editComment';
  if (!isLive(comment)) return isEdit ? refuseOperation('notFound') : UNCHANGED;

  const fields: Partial<Comment> = isEdit
    ? { body: operation.body, mentionIds: operation.mentionIds, editedAt: context.now }
    : { body: '', mentionIds: [], deletedAt: context.now };
  return writeEntity(operation.collection, updateEntity(comment, fields, context));
}

export function applyResolveComment(
  { collection, id, resolved }: OperationOf<'resolveComment'>,
  context: OperationContext,
): OperationResult {
  const comment = context.getEntity(collection, id);
  if (!comment) return refuseOperation('notFound');
  if (!isLive(comment) || comment.resolved === resolved) return UNCHANGED;
  return writeEntity(collection, updateEntity(comment, { resolved }, context), [
    createChange(resolved ? 'commentResolved' : 'commentReopened', collection, id),
  ]);
}

/** Part of a sort or a cut, whose cell edits already have History entries. */
export function applyMoveComment(
  { collection, id, targetId }: OperationOf<'moveComment'>,
  context: OperationContext,
): OperationResult {
  const comment = context.getEntity(collection, id);
  if (!comment) return refuseOperation('notFound');
  if (!isLive(comment) || comment.targetId === targetId) return UNCHANGED;
  return writeEntity(collection, updateEntity(comment, { targetId }, context));
}
