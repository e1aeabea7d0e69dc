import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { auth, firestore } from '../common/admin';
import { deleteDocuments, queryByField, readDocuments, readPages } from '../common/queries';
import { endMembership, transferOwnership } from '../members/membershipChanges';
import {
  readMembers,
  readMembership,
  runThreadTransaction,
  type ThreadTransaction,
  updateMembership,
  updateThread,
} from '../members/threadTransaction';
import { purgeThread } from './purgeThread';

/** A deletion time whose retention period is over, so the scheduled purge covers the thread too. */
const EXPIRED_DELETION_TIME = 1;

const TEXT_FIELDS = [
  ['messages', 'text'],
  ['cellComments', 'body'],
  ['blockComments', 'body'],
] as const;

const OWNER_FIELDS = [
  ['contacts', 'ownerId'],
  ['deviceTokens', 'userId'],
  ['exportJobs', 'userId'],
  ['idempotencyRecords', 'userId'],
  ['importJobs', 'userId'],
  ['invitations', 'invitedBy'],
  ['pushNotifications', 'actorId'],
  ['pushNotifications', 'userId'],
] as const;

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
  }
}

/** Ends the user's membership. Returns true when the thread has no successor and must be purged. */
async function releaseThread(scope: ThreadTransaction): Promise<boolean> {
  const membership = await readMembership(scope, scope.context.userId);
  if (membership?.removedAt !== null) return false;
  if (membership.role !== 'owner') {
    endMembership(scope, membership);
    return false;
  }
  if (scope.thread.deletedAt === null && (await transferOwnership(scope, membership))) return false;

  const deletedAt = EXPIRED_DELETION_TIME;
  for (const member of await readMembers(scope)) updateMembership(scope, member, { deletedAt });
  updateThread(scope, { deletedAt, memberIds: [] });
  return true;
}

/** Writes tombstones, which other members' devices fetch to replace their cached text. */
async function eraseAuthoredText(threadId: string, userId: string): Promise<void> {
  for (const [collection, textField] of TEXT_FIELDS) {
    const query = queryByField(collection, 'authorId', '==', userId)
      .where('threadId', '==', threadId)
      .select('deletedAt');
    for await (const page of readPages(query)) {
      const batch = firestore.batch();
      const now = Date.now();
      for (const { ref } of page.filter((snapshot) => snapshot.get('deletedAt') === null)) {
        batch.update(ref, {
          [textField]: '',
          mentionIds: [],
          deletedAt: now,
          updatedAt: now,
          version: FieldValue.increment(1),
        });
      }
      await batch.commit();
    }
  }
}

/** The emptied record replaces the name in other members' caches, previews and History. */
async function anonymizeMembership(scope: ThreadTransaction): Promise<void> {
  const membership = await readMembership(scope, scope.context.userId);
  if (!membership?.email) return;
  updateMembership(scope, membership, { displayName: '', email: '', avatarUrl: null });
  updateThread(scope);
}

async function eraseFromThread(threadId: string, userId: string): Promise<void> {
  // Ending the membership first stops a request in flight from adding text after the erasure.
  const mustPurge = await runThreadTransaction(threadId, userId, releaseThread);
  if (mustPurge) return purgeThread(threadId);
  await eraseAuthoredText(threadId, userId);
  await runThreadTransaction(threadId, userId, anonymizeMembership);
}

/** Removes a deleted user's data. Every step can be repeated, so a failed run is simply rerun. */
export async function eraseAccount(userId: string): Promise<void> {
  await deleteAuthUser(userId);
  const memberships = queryByField('memberships', 'userId', '==', userId).select('threadId');
  for await (const membership of readDocuments(memberships)) {
    await eraseFromThread(membership.get('threadId'), userId);
  }
  for (const [collection, field] of OWNER_FIELDS) {
    await deleteDocuments(queryByField(collection, field, '==', userId));
  }
}
