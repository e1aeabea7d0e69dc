import {
  type DoneResponse,
  getPurgeTime,
  type RestoreThreadResponse,
  threadRequestSchema,
} from '../../../src/domain/api';
import { createChange } from '../../../src/domain/changes';
import { defineCallable } from '../common/defineFunction';
import {
  logChange,
  readMembers,
  runOwnerTransaction,
  type ThreadTransaction,
  updateMembership,
  updateThread,
} from './threadTransaction';

export async function moveToTrash(scope: ThreadTransaction): Promise<void> {
  const deletedAt = scope.context.now;
  for (const member of await readMembers(scope)) updateMembership(scope, member, { deletedAt });
  updateThread(scope, { deletedAt, memberIds: [scope.thread.ownerId] });
}

async function restoreFromTrash(scope: ThreadTransaction): Promise<RestoreThreadResponse> {
  const { thread, context } = scope;
  if (thread.deletedAt === null) return { status: 'done' };
  // From this time on, the purge may already have removed part of the content.
  if (context.now >= getPurgeTime(thread.deletedAt)) return { status: 'expired' };

  const members = await readMembers(scope);
  for (const member of members) updateMembership(scope, member, { deletedAt: null });
  const memberIds = members.map(({ userId }) => userId);
  updateThread(scope, { deletedAt: null, memberIds, lastActivityAt: context.now });
  logChange(scope, createChange('threadRestored', 'threads', thread.id));
  return { status: 'done' };
}

export const deleteThread = defineCallable(threadRequestSchema, ({ threadId }, caller) =>
  runOwnerTransaction<DoneResponse>(
    threadId,
    caller.id,
    async (scope) => {
      if (scope.thread.deletedAt === null) await moveToTrash(scope);
      return { status: 'done' };
    },
    { allowsDeleted: true },
  ),
);

export const restoreThread = defineCallable(threadRequestSchema, ({ threadId }, caller) =>
  runOwnerTransaction(threadId, caller.id, restoreFromTrash, { allowsDeleted: true }),
);
