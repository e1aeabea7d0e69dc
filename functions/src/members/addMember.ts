import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/https';
import {
  addMemberRequestSchema,
  type AddMemberResponse,
  type GrantableRole,
  type Invitation,
  type User,
} from '../../../src/domain/api';
import type { Thread } from '../../../src/domain/entities';
import { LIMITS } from '../../../src/domain/limits';
import { isActiveMember } from '../../../src/domain/permissions';
import { defineCallable } from '../common/defineFunction';
import { sendMail, smtpUrl } from '../common/mail';
import { queryByField } from '../common/queries';
import { consumeRateLimit, HOUR_MS, type RateLimit } from '../common/rateLimit';
import { findUserByEmail } from '../common/users';
import { composeInvitationMail } from './invitationMail';
import { getInvitationReference } from './invitations';
import { startMembership } from './membershipChanges';
import { readMembership, runOwnerTransaction, type ThreadTransaction } from './threadTransaction';

interface NewInvitation {
  status: 'mailPending';
  invitation: Invitation;
  thread: Thread;
}

export function getInvitationRateLimit(userId: string): RateLimit {
  return { key: `invitations:${userId}`, maxCount: 30, windowMs: HOUR_MS };
}

async function addOrInvite(
  scope: ThreadTransaction,
  email: string,
  role: GrantableRole,
): Promise<AddMemberResponse | NewInvitation> {
  const { transaction, thread, context } = scope;
  const user = await findUserByEmail(transaction, email);
  const membership = user && (await readMembership(scope, user.id));
  if (isActiveMember(membership)) return { status: 'alreadyMember' };

  const reference = getInvitationReference(thread.id, email);
  const invitations = await transaction.get(
    queryByField('invitations', 'threadId', '==', thread.id),
  );
  const isInvited = invitations.docs.some(({ id }) => id === reference.id);
  if (!isInvited && thread.memberIds.length + invitations.size >= LIMITS.memberCount) {
    return { status: 'threadFull' };
  }

  if (user) {
    if (isInvited) transaction.delete(reference);
    startMembership(scope, user, role, membership);
    return { status: 'added', userId: user.id };
  }
  if (isInvited) {
    transaction.update(reference, { role });
    return { status: 'invited' };
  }
  const invitation: Invitation = {
    id: reference.id,
    threadId: thread.id,
    email,
    role,
    invitedBy: context.userId,
    createdAt: context.now,
  };
  transaction.create(reference, invitation);
  return { status: 'mailPending', invitation, thread };
}

/** An invitation that is not mailed is withdrawn, so that a pending one always has a mail. */
async function sendInvitation(
  { invitation, thread }: NewInvitation,
  inviter: User,
): Promise<AddMemberResponse> {
  const reference = getInvitationReference(thread.id, invitation.email);
  const retryAfterMs = await consumeRateLimit(getInvitationRateLimit(inviter.id), Date.now());
  if (retryAfterMs > 0) {
    await reference.delete();
    return { status: 'rateLimited', retryAfterMs };
  }
  try {
    await sendMail(composeInvitationMail(invitation, thread, inviter));
  } catch (error) {
    logger.error('Sending an invitation failed.', error);
    await reference.delete();
    throw new HttpsError('unavailable', 'The mail server did not accept the invitation.');
  }
  return { status: 'invited' };
}

export const addMember = defineCallable(
  addMemberRequestSchema,
  async ({ threadId, email, role }, caller): Promise<AddMemberResponse> => {
    const result = await runOwnerTransaction(threadId, caller.id, (scope) =>
      addOrInvite(scope, email, role),
    );
    return result.status === 'mailPending' ? sendInvitation(result, caller) : result;
  },
  { secrets: [smtpUrl] },
);
