import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL, type Functions } from 'firebase/functions';

import type { FirebaseSettings } from '../config/firebaseSettings';
import type { CallableContracts } from '../domain/api';
import type { BatchRequest, BatchResponse } from '../domain/operations/batch';

const CALL_TIMEOUT_MS = 30_000;

export type Firebase = {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
};

type Contracts = CallableContracts & {
  applyOperations: { request: BatchRequest; response: BatchResponse };
};

/** `appName` tells several apps in one process apart. */
export function createFirebase(
  { functionsUrl, ...options }: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): Firebase {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}

export function getFunctionUrl(firebase: Firebase, name: string): string {
  return `${firebase.functionsUrl}/${name}`;
}

export async function callFunction<Name extends keyof Contracts>(
  firebase: Firebase,
  name: Name,
  request: Contracts[Name]['request'],
  timeoutMs: number = CALL_TIMEOUT_MS,
): Promise<Contracts[Name]['response']> {
  const call = httpsCallableFromURL<Contracts[Name]['request'], Contracts[Name]['response']>(
    firebase.functions,
    getFunctionUrl(firebase, name),
    { timeout: timeoutMs },
  );
  return (await call(request)).data;
}

/** The header that an `onRequest` function expects. Rejects when nobody is signed in. */
export async function getAuthorizationHeaders({
  auth,
}: Firebase): Promise<{ Authorization: string }> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('auth.currentUser is null');
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
}
