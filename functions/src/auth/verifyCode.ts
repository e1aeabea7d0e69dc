import { onCall } from 'firebase-functions/https';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type User,
  type VerifyCodeResponse,
  verifyCodeRequestSchema,
} from '../../../src/domain/api';
import { auth, firestore } from '../common/admin';
import { parseRequest } from '../common/defineFunction';
import { findUserByEmail } from '../common/users';
import { acceptInvitations } from '../members/invitations';
import { hashCode, signInCodeKey, updateSignInState } from './signInCodes';
import { checkCode } from './signInState';

/**
 * Only `users` maps an address to an account. Firebase Auth holds just the id, so an Auth record
 * that someone registers for the address through another provider gives no access.
 */
function findOrCreateUser(email: string): Promise<User> {
  return firestore.runTransaction(async (transaction) => {
    const existingUser = await findUserByEmail(transaction, email);
    if (existingUser) return existingUser;

    const reference = firestore.collection('users').doc();
    const user: User = {
      id: reference.id,
      email,
      displayName: '',
      avatarUrl: null,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      createdAt: Date.now(),
    };
    transaction.create(reference, user);
    return user;
  });
}

export const verifyCode = onCall(
  { secrets: [signInCodeKey] },
  async ({ data }): Promise<VerifyCodeResponse> => {
    const { email, code } = parseRequest(verifyCodeRequestSchema, data);
    const codeHash = hashCode(email, code);
    const result = await updateSignInState(email, (state) =>
      checkCode(state, codeHash, Date.now()),
    );
    if (result.status !== 'correct') return result;

    const user = await findOrCreateUser(email);
    await acceptInvitations(user);
    const customToken = await auth.createCustomToken(user.id);
    return { status: 'verified', customToken, userId: user.id };
  },
);
