import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import type { Account } from '../../dev/client';
import { AUTH_URL, getFirebaseSettings, LOOPBACK_HOST, PORTS } from '../../dev/settings';
import { createId } from '../../src/domain/ids';
import { createFirebase, type Firebase } from '../../src/services/firebase';
import { createSyncTransport } from '../../src/services/syncTransport';
import { openSyncClient } from '../../src/sync/openSyncClient';
import type { SyncTransport } from '../../src/sync/ports';
import { createMemoryStorage } from './memoryStorage';

const LISTENER_REMOVAL_MS = 1_000;

/** The part of an account that can be serialized and passed to another process or a page. */
export type Credentials = Omit<Account, 'call'>;

export const getCredentials = ({ call: _call, ...credentials }: Account): Credentials =>
  credentials;

export function connectToEmulators(): Firebase {
  const settings = getFirebaseSettings(LOOPBACK_HOST);
  const firebase = createFirebase(settings, inMemoryPersistence, createId());
  connectAuthEmulator(firebase.auth, AUTH_URL, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, PORTS.firestore);
  return firebase;
}

/** The emulator keeps the listeners of a browser that disconnects before it has removed them. */
export async function disconnectFromEmulators({ auth }: Firebase) {
  await new Promise((resolve) => setTimeout(resolve, LISTENER_REMOVAL_MS));
  await deleteApp(auth.app);
}

/** The app's sync client and Firebase transport in Node, signed in as `account`. */
export async function startEmulatorDevice(
  account: Credentials,
  overrides: Partial<SyncTransport> = {},
) {
  const { userId, displayName, email } = account;
  const firebase = connectToEmulators();
  await signInWithCustomToken(firebase.auth, account.customToken);
  const storage = createMemoryStorage();
  const client = await openSyncClient({
    profile: { userId, displayName, email, avatarUrl: null },
    storage,
    transport: { ...createSyncTransport(firebase, userId), ...overrides },
  });
  client.setConnected(true);
  return {
    client,
    firebase,
    storage,
    async stop() {
      await client.stop();
      await disconnectFromEmulators(firebase);
    },
  };
}
