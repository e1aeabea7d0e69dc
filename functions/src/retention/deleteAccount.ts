import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';
import { deleteAccountRequestSchema, type DoneResponse } from '../../../src/domain/api';
import { getSignInStateReference } from '../auth/signInCodes';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/defineFunction';
import { getUserReference } from '../common/users';
import { eraseAccount } from './eraseAccount';

/** Deleting the user document ends all access. The job that is created with it does the rest. */
export const deleteAccount = defineCallable(
  deleteAccountRequestSchema,
  async ({ userId }, caller): Promise<DoneResponse> => {
    if (userId !== caller.id) {
      throw new HttpsError('permission-denied', `userId ${userId} is not the caller's id.`);
    }
    await firestore
      .batch()
      .delete(getUserReference(userId))
      .delete(getSignInStateReference(caller.email))
      .set(firestore.collection('accountDeletions').doc(userId), { createdAt: Date.now() })
      .commit();
    return { status: 'done' };
  },
);

export const eraseDeletedAccount = onDocumentCreated(
  { document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: 540 },
  ({ params }) => eraseAccount(params.userId),
);
