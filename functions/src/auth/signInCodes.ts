import { createHmac, randomInt } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { SIGN_IN_CODE_LENGTH } from '../../../src/domain/api';
import { firestore } from '../common/admin';
import { hashText } from '../common/hash';
import { requireSetting } from '../common/settings';
import { INITIAL_SIGN_IN_STATE, type SignInState, type Transition } from './signInState';

export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** An unkeyed hash of six digits could be reversed by trying all of them. */
export function hashCode(email: string, code: string): string {
  return createHmac('sha256', requireSetting(signInCodeKey))
    .update(`${email}:${code}`)
    .digest('hex');
}

export function getSignInStateReference(email: string): DocumentReference {
  return firestore.collection('signInCodes').doc(hashText(email));
}

/** Applies `getTransition` in a transaction, so that concurrent guesses are all counted. */
export function updateSignInState<Result>(
  email: string,
  getTransition: (state: SignInState) => Transition<Result>,
): Promise<Result> {
  const reference = getSignInStateReference(email);
  return firestore.runTransaction(async (transaction) => {
    const state = (await transaction.get(reference)).data() as SignInState | undefined;
    const { result, nextState } = getTransition(state ?? INITIAL_SIGN_IN_STATE);
    if (nextState === null) transaction.delete(reference);
    if (nextState) transaction.set(reference, nextState);
    return result;
  });
}
