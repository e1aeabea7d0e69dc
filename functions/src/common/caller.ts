import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError, type Request } from 'firebase-functions/https';
import type { User } from '../../../src/domain/api';
import { auth } from './admin';
import { getUserReference } from './users';

export function requireUserId(userId: string | undefined): string {
  if (userId === undefined) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  }
  return userId;
}

/** A deleted user's ID token stays valid for an hour, so the user document must exist too. */
export function requireLiveUser(snapshot: DocumentSnapshot): User {
  if (!snapshot.exists) {
    throw new HttpsError('unauthenticated', `User ${snapshot.id} does not exist.`);
  }
  return snapshot.data() as User;
}

export async function readLiveUser(userId: string | undefined): Promise<User> {
  return requireLiveUser(await getUserReference(requireUserId(userId)).get());
}

/** Returns the live user of an `onRequest` call with an `Authorization: Bearer` header. */
export async function authenticateRequest(request: Request): Promise<User> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  const claims = idToken ? await auth.verifyIdToken(idToken).catch(() => undefined) : undefined;
  return readLiveUser(claims?.uid);
}
