import { randomUUID } from 'node:crypto';
import { API_KEY, AUTH_URL, FIRESTORE_URL, PROJECT_ID } from '../settings';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  callFunction,
  postJson,
} from './callables';
import { readSignInCode } from './mail';

const DATABASE_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;

/** A signed-in user of the local stack, who has no more access than the app has. */
export interface Account {
  userId: string;
  email: string;
  displayName: string;
  idToken: string;
  /** For `signInWithCustomToken` in a client SDK. */
  customToken: string;
  call<Name extends CallableName>(
    name: Name,
    data: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

export function createUniqueEmail(displayName = 'user'): string {
  const localPart = displayName.toLowerCase().match(/[a-z]+/)?.[0] ?? 'user';
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function saveDisplayName(account: Account, displayName: string): Promise<void> {
  const write = {
    update: {
      name: `${DATABASE_PATH}/users/${account.userId}`,
      fields: { displayName: { stringValue: displayName } },
    },
    updateMask: { fieldPaths: ['displayName'] },
  };
  const url = `${FIRESTORE_URL}/v1/${DATABASE_PATH}:commit`;
  await postJson(url, { writes: [write] }, account.idToken);
}

/** Signs in by the real code flow, which creates the account if needed, and sets its name. */
export async function signIn(email: string, displayName: string): Promise<Account> {
  await callFunction('requestCode', { email });
  const result = await callFunction('verifyCode', { email, code: await readSignInCode(email) });
  if (result.status !== 'verified') {
    throw new Error(`verifyCode returned status "${result.status}" for ${email}.`);
  }
  const { userId, customToken } = result;
  const { idToken } = await postJson<{ idToken: string }>(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`,
    { token: customToken, returnSecureToken: true },
  );
  const account: Account = {
    userId,
    email,
    displayName,
    idToken,
    customToken,
    call: (name, data) => callFunction(name, data, idToken),
  };
  await saveDisplayName(account, displayName);
  return account;
}

export function createAccount(displayName: string): Promise<Account> {
  return signIn(createUniqueEmail(displayName), displayName);
}
