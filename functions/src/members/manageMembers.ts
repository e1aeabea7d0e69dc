import { HttpsError } from 'firebase-functions/https';
import {
  type DoneResponse,
  removeMemberRequestSchema,
  setMemberRoleRequestSchema,
  type SetMemberRoleResponse,
  threadRequestSchema,
  withdrawInvitationRequestSchema,
} from '../../../src/domain/api';
import type { Membership } from '../../../src/domain/entities';
import { isActiveMember } from '../../../src/domain/permissions';
import { defineCallable } from '../common/defineFunction';
import { getInvitationReference } from './invitations';
import { endMembership, transferOwnership } from './membershipChanges';
import {
  logMemberChange,
  readMembership,
  runOwnerTransaction,
  runThreadTransaction,
  type ThreadTransaction,
  updateMembership,
  updateThread,
} from './threadTransaction';
import { moveToTrash } from './trash';

// Each callable here can be repeated safely, because a response can be lost.

function readOtherMembership(
  scope: ThreadTransaction,
  userId: string,
): Promise<Membership | undefined> {
  if (userId === scope.thread.ownerId) {
    throw new HttpsError('invalid-argument', `userId ${userId} is the owner, who can only leave.`);
  }
  return readMembership(scope, userId);
}

export const setMemberRole = defineCallable(
  setMemberRoleRequestSchema,
  ({ threadId, userId, role }, caller) =>
    runOwnerTransaction<SetMemberRoleResponse>(threadId, caller.id, async (scope) => {
      const membership = await readOtherMembership(scope, userId);
      if (!isActiveMember(membership)) return { status: 'notMember' };
      if (membership.role !== role) {
        updateMembership(scope, membership, { role });
        updateThread(scope);
        logMemberChange(scope, 'roleChanged', { userId, role });
      }
      return { status: 'done' };
    }),
);

export const removeMember = defineCallable(
  removeMemberRequestSchema,
  ({ threadId, userId }, caller) =>
    runOwnerTransaction<DoneResponse>(threadId, caller.id, async (scope) => {
      const membership = await readOtherMembership(scope, userId);
      if (isActiveMember(membership)) endMembership(scope, membership);
      return { status: 'done' };
    }),
);

export const withdrawInvitation = defineCallable(
  withdrawInvitationRequestSchema,
  ({ threadId, email }, caller) =>
    runOwnerTransaction<DoneResponse>(threadId, caller.id, async ({ transaction }) => {
      transaction.delete(getInvitationReference(threadId, email));
      return { status: 'done' };
    }),
);

async function leaveAsMember(scope: ThreadTransaction, membership: Membership): Promise<void> {
  if (membership.removedAt !== null) return;
  if (membership.role !== 'owner') return endMembership(scope, membership);
  if (scope.thread.deletedAt !== null) return;
  const hasSuccessor = await transferOwnership(scope, membership);
  if (!hasSuccessor) await moveToTrash(scope);
}

export const leaveThread = defineCallable(
  threadRequestSchema,
  async ({ threadId }, caller): Promise<DoneResponse> => {
    const wasMember = await runThreadTransaction(threadId, caller.id, async (scope) => {
      const membership = await readMembership(scope, caller.id);
      if (membership) await leaveAsMember(scope, membership);
      return membership !== undefined;
    });
    if (!wasMember) {
      throw new HttpsError('permission-denied', `User ${caller.id} is not in thread ${threadId}.`);
    }
    return { status: 'done' };
  },
);
