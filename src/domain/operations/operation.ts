import { z } from 'zod';

import { THREAD_TYPES, type EntityKey } from '../entities';
import {
  blockFieldsSchema,
  cellFieldsSchema,
  commentBodySchema,
  mentionIdsSchema,
  messageTextSchema,
  sheetFieldsSchema,
  taskFieldsSchema,
  titleSchema,
} from '../fields';
import { cellIdSchema, columnIdSchema, idSchema, rowIdSchema } from '../ids';
import { LIMITS } from '../limits';

const timeSchema = z.int().min(0);
const commentCollectionSchema = z.enum(['cellComments', 'blockComments']);
const deletableCollectionSchema = z.enum(['blocks', 'tasks', 'sheets']);
const lineIdSchema = z.union([rowIdSchema, columnIdSchema]);

/** The `contentVersion` of the text that the user saw. The device fills it in when omitted. */
const baseVersionSchema = z.int().min(0).optional();

const lineFields = {
  id: idSchema,
  axis: z.enum(['rows', 'columns']),
  lineIds: z.array(lineIdSchema).min(1).max(LIMITS.rowCount),
};

function defineOperation<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): z.ZodObject<Shape & { type: z.ZodLiteral<Type> }, z.core.$strict> {
  return z.strictObject({ ...shape, type: z.literal(type) });
}

/**
 * Each operation changes one entity, named by `id`, and carries only the fields that changed.
 * A `save…` operation creates its entity if needed. It also restores a deleted one, unless all it
 * changes is `order`.
 */
export const operationSchema = z.discriminatedUnion('type', [
  defineOperation('createThread', { threadType: z.enum(THREAD_TYPES), title: titleSchema }),
  defineOperation('renameThread', { title: titleSchema }),
  /** The sender's own membership. The times only move forward. */
  defineOperation('saveMembership', {
    fields: z
      .strictObject({
        isMuted: z.boolean(),
        lastReadAt: timeSchema,
        lastViewedAt: timeSchema,
        conflictsSeenAt: timeSchema,
      })
      .partial(),
  }),
  /** A new block needs `kind` and `order`. */
  defineOperation('saveBlock', {
    id: idSchema,
    fields: blockFieldsSchema.partial(),
    baseVersion: baseVersionSchema,
  }),
  /** A new task needs `text` and `order`. */
  defineOperation('saveTask', {
    id: idSchema,
    fields: taskFieldsSchema.partial(),
    baseVersion: baseVersionSchema,
  }),
  defineOperation('saveCell', {
    id: cellIdSchema,
    fields: cellFieldsSchema.partial(),
    baseVersion: baseVersionSchema,
  }),
  /** A new sheet needs `name` and `order`. */
  defineOperation('saveSheet', { id: idSchema, fields: sheetFieldsSchema.partial() }),
  defineOperation('resizeColumn', {
    id: idSchema,
    columnId: columnIdSchema,
    width: z.int().min(24).max(1000),
  }),
  defineOperation('insertLines', { ...lineFields, beforeId: lineIdSchema }),
  defineOperation('deleteLines', lineFields),
  defineOperation('restoreLines', lineFields),
  defineOperation('deleteEntity', {
    collection: deletableCollectionSchema,
    id: idSchema,
    baseVersion: baseVersionSchema,
  }),
  defineOperation('restoreEntity', { collection: deletableCollectionSchema, id: idSchema }),
  defineOperation('sendMessage', {
    id: idSchema,
    text: messageTextSchema,
    mentionIds: mentionIdsSchema,
  }),
  defineOperation('editMessage', {
    id: idSchema,
    text: messageTextSchema,
    mentionIds: mentionIdsSchema,
  }),
  defineOperation('deleteMessage', { id: idSchema }),
  defineOperation('addComment', {
    collection: commentCollectionSchema,
    id: idSchema,
    targetId: z.union([idSchema, cellIdSchema]),
    body: commentBodySchema,
    mentionIds: mentionIdsSchema,
  }),
  defineOperation('editComment', {
    collection: commentCollectionSchema,
    id: idSchema,
    body: commentBodySchema,
    mentionIds: mentionIdsSchema,
  }),
  defineOperation('resolveComment', {
    collection: commentCollectionSchema,
    id: idSchema,
    resolved: z.boolean(),
  }),
  defineOperation('moveComment', {
    collection: z.literal('cellComments'),
    id: idSchema,
    targetId: cellIdSchema,
  }),
  defineOperation('deleteComment', { collection: commentCollectionSchema, id: idSchema }),
]);

export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

/** The entity that `operation` changes when `userId` applies it to `threadId`. */
export function getTargetKey(operation: Operation, threadId: string, userId: string): EntityKey {
  switch (operation.type) {
    case 'createThread':
    case 'renameThread':
      return { collection: 'threads', id: threadId };
    case 'saveMembership':
      return { collection: 'memberships', id: userId };
    case 'saveBlock':
      return { collection: 'blocks', id: operation.id };
    case 'saveTask':
      return { collection: 'tasks', id: operation.id };
    case 'saveCell':
      return { collection: 'cells', id: operation.id };
    case 'saveSheet':
    case 'resizeColumn':
    case 'insertLines':
    case 'deleteLines':
    case 'restoreLines':
      return { collection: 'sheets', id: operation.id };
    case 'sendMessage':
    case 'editMessage':
    case 'deleteMessage':
      return { collection: 'messages', id: operation.id };
    default:
      return { collection: operation.collection, id: operation.id };
  }
}
