import { findSuccessor, type GrantableRole, type User } from '../../../src/domain/api';
import { createMembership } from '../../../src/domain/createEntities';
import type { Membership } from '../../../src/domain/entities';
import {
  logMemberChange,
  readMembers,
  saveMembership,
  type ThreadTransaction,
  updateMembership,
  updateThread,
} from './threadTransaction';

function listOtherMemberIds({ thread }: ThreadTransaction, userId: string): string[] {
  return thread.memberIds.filter((memberId) => memberId !== userId);
}

/** `formerMembership` is the record of a user who was a member before. */
export function startMembership(
  scope: ThreadTransaction,
  user: User,
  role: GrantableRole,
  formerMembership: Membership | undefined,
): void {
  const { thread, context } = scope;
  const membership: Membership = {
    ...createMembership({ ...user, userId: user.id }, role, context),
    version: (formerMembership?.version ?? 0) + 1,
    deletedAt: thread.deletedAt,
  };
  saveMembership(scope, membership);
  logMemberChange(scope, 'memberJoined', membership);
  // Restoring a thread rebuilds memberIds from its memberships.
  if (thread.deletedAt === null) {
    updateThread(scope, { memberIds: [...thread.memberIds, user.id], lastActivityAt: context.now });
  }
}

/** Ends the membership of anyone but the owner. */
export function endMembership(scope: ThreadTransaction, membership: Membership): void {
  const { userId, now } = scope.context;
  updateMembership(scope, membership, { removedAt: now });
  updateThread(scope, { memberIds: listOtherMemberIds(scope, membership.userId) });
  logMemberChange(scope, membership.userId === userId ? 'memberLeft' : 'memberRemoved', membership);
}

/**
 * Ends the owner's membership and promotes their successor. Returns false, and writes nothing,
 * when there is no other member.
 */
export async function transferOwnership(
  scope: ThreadTransaction,
  owner: Membership,
): Promise<boolean> {
  const successor = findSuccessor(await readMembers(scope));
  if (!successor) return false;

  updateMembership(scope, owner, { role: 'editor', removedAt: scope.context.now });
  updateMembership(scope, successor, { role: 'owner' });
  updateThread(scope, {
    ownerId: successor.userId,
    memberIds: listOtherMemberIds(scope, owner.userId),
  });
  logMemberChange(scope, 'memberLeft', owner);
  logMemberChange(scope, 'roleChanged', { userId: successor.userId, role: 'owner' });
  return true;
}
