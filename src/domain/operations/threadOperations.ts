import { createChange } from '../changes';
import { createMembership, createThread, updateEntity } from '../createEntities';
import { createExcerpt } from '../text';
import type { OperationOf } from './operation';
import {
  isEmpty,
  pickChangedFields,
  refuseOperation,
  UNCHANGED,
  writeEntity,
  type OperationContext,
  type OperationResult,
} from './result';

export function applyCreateThread(
  { threadType, title }: OperationOf<'createThread'>,
  context: OperationContext,
): OperationResult {
  if (context.getEntity('threads', context.threadId)) return refuseOperation('alreadyExists');
  return {
    status: 'applied',
    records: [
      { collection: 'threads', entity: createThread(threadType, title, context) },
      { collection: 'memberships', entity: createMembership(context.profile, 'owner', context) },
    ],
    changes: [createChange('threadCreated', 'threads', context.threadId)],
  };
}

export function applyRenameThread(
  { title }: OperationOf<'renameThread'>,
  context: OperationContext,
): OperationResult {
  const thread = context.getEntity('threads', context.threadId);
  if (!thread) return refuseOperation('notFound');
  if (thread.title === title) return UNCHANGED;
  return writeEntity('threads', updateEntity(thread, { title }, context), [
    createChange('threadRenamed', 'threads', thread.id, { excerpt: createExcerpt(title) }),
  ]);
}

export function applySaveMembership(
  { fields }: OperationOf<'saveMembership'>,
  context: OperationContext,
): OperationResult {
  const membership = context.getEntity('memberships', context.userId);
  if (!membership) return refuseOperation('notMember');
  const changedFields = pickChangedFields(membership, {
    isMuted: fields.isMuted,
    lastReadAt: Math.max(membership.lastReadAt, fields.lastReadAt ?? 0),
    lastViewedAt: Math.max(membership.lastViewedAt, fields.lastViewedAt ?? 0),
    conflictsSeenAt: Math.max(membership.conflictsSeenAt, fields.conflictsSeenAt ?? 0),
  });
  if (isEmpty(changedFields)) return UNCHANGED;
  // Other members query by `updatedAt`, and need none of these fields. The user's own devices
  // receive the membership through the Inbox.
  const { updatedAt } = membership;
  return writeEntity('memberships', {
    ...updateEntity(membership, changedFields, context),
    updatedAt,
  });
}
