import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { User } from '../../../src/domain/api';
import { queryByField, readDocuments } from '../common/queries';
import { getUserReference } from '../common/users';
import {
  readMembership,
  runThreadTransaction,
  type ThreadTransaction,
  updateMembership,
  updateThread,
} from './threadTransaction';

type Profile = Pick<User, 'displayName' | 'avatarUrl'>;

function isSameProfile(left: Profile, right: Profile): boolean {
  return left.displayName === right.displayName && left.avatarUrl === right.avatarUrl;
}

/** Copies the current user document, because events can arrive late, twice or out of order. */
async function copyProfile(scope: ThreadTransaction): Promise<void> {
  const { userId } = scope.context;
  const userSnapshot = await scope.transaction.get(getUserReference(userId));
  const user = userSnapshot.data() as User | undefined;
  const membership = await readMembership(scope, userId);
  if (!user || membership?.removedAt !== null || isSameProfile(user, membership)) return;

  updateMembership(scope, membership, { displayName: user.displayName, avatarUrl: user.avatarUrl });
  updateThread(scope);
}

export const copyProfileToMemberships = onDocumentUpdated(
  { document: 'users/{userId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params: { userId } }) => {
    if (!data || isSameProfile(data.before.data() as User, data.after.data() as User)) return;
    const query = queryByField('memberships', 'userId', '==', userId).select('threadId');
    for await (const membership of readDocuments(query)) {
      await runThreadTransaction(membership.get('threadId'), userId, copyProfile);
    }
  },
);
