import type { DocumentReference } from 'firebase-admin/firestore';
import type { Invitation, User } from '../../../src/domain/api';
import { getDocumentId } from '../../../src/domain/ids';
import { firestore } from '../common/admin';
import { hashText } from '../common/hash';
import { queryByField, readDocuments } from '../common/queries';
import { startMembership } from './membershipChanges';
import { readMembership, runThreadTransaction } from './threadTransaction';

export function getInvitationReference(threadId: string, email: string): DocumentReference {
  return firestore.collection('invitations').doc(getDocumentId(threadId, hashText(email)));
}

async function acceptInvitation({ threadId, invitedBy }: Invitation, user: User): Promise<void> {
  const reference = getInvitationReference(threadId, user.email);
  await runThreadTransaction(threadId, invitedBy, async (scope) => {
    const invitation = (await scope.transaction.get(reference)).data() as Invitation | undefined;
    const membership = await readMembership(scope, user.id);
    if (!invitation) return;
    scope.transaction.delete(reference);
    if (membership?.removedAt !== null) startMembership(scope, user, invitation.role, membership);
  });
}

/** Runs at every sign-in, so that a failure at the first one loses no invitation. */
export async function acceptInvitations(user: User): Promise<void> {
  const query = queryByField('invitations', 'email', '==', user.email);
  for await (const snapshot of readDocuments(query)) {
    await acceptInvitation(snapshot.data() as Invitation, user);
  }
}
