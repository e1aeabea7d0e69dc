import { doc } from 'firebase/firestore';

import type { RequestCodeResponse, User, VerifyCodeResponse } from '../domain/api';
import { commitWrites } from './commitWrites';
import { callFunction, type Firebase } from './firebase';

type ProfileFields = Partial<Pick<User, 'displayName' | 'avatarUrl'>>;

/** Rejects when the server cannot be reached. */
export function requestCode(firebase: Firebase, email: string): Promise<RequestCodeResponse> {
  return callFunction(firebase, 'requestCode', { email });
}

/** Rejects when the server cannot be reached. Pass a verified token to the session's `signIn`. */
export function verifyCode(
  firebase: Firebase,
  email: string,
  code: string,
): Promise<VerifyCodeResponse> {
  return callFunction(firebase, 'verifyCode', { email, code });
}

/** The session's user changes only once the server has `fields`. Rejects if it is unreachable. */
export function commitProfile(
  { firestore }: Firebase,
  userId: string,
  fields: ProfileFields,
): Promise<void> {
  return commitWrites(firestore, (transaction) =>
    transaction.update(doc(firestore, 'users', userId), fields),
  );
}
