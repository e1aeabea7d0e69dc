import { HttpsError, type Request } from 'firebase-functions/https';
import type { User } from '../../../src/domain/api';
import { auth, firestore } from './admin';

/** A deleted user's ID token stays valid for an hour, so the user document must exist too. */
export async function requireLiveUser(userId: string | undefined): Promise<User> {
  if (userId === undefined) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  }
  const snapshot = await firestore.collection('users').doc(userId).get();
  if (!snapshot.exists) {
    throw new HttpsError('unauthenticated', `User ${userId} does not exist.`);
  }
  return snapshot.data() as User;
}

/** Returns the live user of an `onRequest` call with an `Authorization: Bearer` header. */
export async function authenticateRequest(request: Request): Promise<User> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  const claims = idToken ? await auth.verifyIdToken(idToken).catch(() => undefined) : undefined;
  return requireLiveUser(claims?.uid);
}
