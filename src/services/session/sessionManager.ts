import { signInWithCustomToken } from 'firebase/auth';
import { doc, enableNetwork, getDocFromServer } from 'firebase/firestore';

import { userSchema, type User } from '../../domain/api';
import { getMemberProfile } from '../../domain/createEntities';
import { createEmitter } from '../../sync/emitter';
import { openSyncClient } from '../../sync/openSyncClient';
import type { Observable, SyncClient, Unsubscribe } from '../../sync/types';
import type { Dependencies } from '../dependencies';
import { createSyncTransport } from '../syncTransport';
import { eraseAccount, eraseReplacedAccount, wasErasureInterrupted } from './eraseAccount';
import { loadStoredUser, saveStoredUser } from './storedUser';
import { watchAccount } from './watchAccount';
import { watchConnection } from './watchConnection';

export type Session = { user: User; syncClient: SyncClient };

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | ({ status: 'signedIn' } & Session)
  /** Another browser tab owns the local store. */
  | { status: 'inOtherTab' }
  /** The local store could not be opened. Nothing in it was changed. */
  | { status: 'failed'; error: unknown };

export type SessionManager = Observable<SessionState> & {
  /** Opens the stored session. Call it again after `failed`, or to take over from another tab. */
  start(): Promise<void>;
  /** Rejects when the server cannot be reached; the same token can be tried again. */
  signIn(customToken: string): Promise<void>;
  /** Erases the account's data from the device, unsent edits included. */
  signOut(): Promise<void>;
  stop(): Promise<void>;
};

export function createSessionManager(dependencies: Dependencies): SessionManager {
  const { firebase, storage, storageLock } = dependencies;
  const emitter = createEmitter();
  let state: SessionState = { status: 'loading' };
  let watchers: Unsubscribe[] = [];
  let hasLock = false;
  let lastTransition: Promise<unknown> = Promise.resolve();

  function setState(nextState: SessionState): void {
    state = nextState;
    emitter.emit();
  }

  /** Transitions run one at a time, since a deletion and a sign-out can arrive together. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  function updateUser(user: User): void {
    if (state.status !== 'signedIn' || JSON.stringify(user) === JSON.stringify(state.user)) return;
    state.syncClient.setProfile(getMemberProfile(user));
    setState({ ...state, user });
    // On full storage the older copy stays, and the listener corrects it after the next start.
    saveStoredUser(storage, user).catch(() => undefined);
  }

  async function openSession(user: User): Promise<void> {
    const syncClient = await openSyncClient({
      profile: getMemberProfile(user),
      storage,
      transport: createSyncTransport(firebase, user.id),
    });
    watchers = [
      watchConnection(dependencies, syncClient),
      watchAccount(dependencies, user.id, {
        onUserChange: updateUser,
        onDeletion: () => void runTransition(() => endSession({ keepUnsent: false })),
        onCredentialLoss: () => void runTransition(() => endSession({ keepUnsent: true })),
      }),
    ];
    setState({ status: 'signedIn', user, syncClient });
  }

  async function closeSession(nextState: SessionState): Promise<void> {
    const previousState = state;
    for (const unsubscribe of watchers.splice(0)) unsubscribe();
    setState(nextState);
    if (previousState.status === 'signedIn') await previousState.syncClient.stop();
  }

  async function endSession({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
    if (state.status !== 'signedIn') return;
    const { user } = state;
    await closeSession({ status: 'loading' });
    try {
      await eraseAccount(dependencies, user, { keepUnsent });
    } finally {
      setState({ status: 'signedOut' });
    }
  }

  function releaseStore(): Promise<void> {
    hasLock = false;
    return runTransition(() => closeSession({ status: 'inOtherTab' }));
  }

  async function restoreSession(): Promise<void> {
    if (state.status === 'signedIn') return;
    try {
      const shouldTakeOver = state.status === 'inOtherTab';
      hasLock ||= await storageLock.acquire({ shouldTakeOver, onRelease: releaseStore });
      if (!hasLock) return setState({ status: 'inOtherTab' });
      const user = await loadStoredUser(storage);
      if (user && !(await wasErasureInterrupted(storage))) return await openSession(user);
      if (user) await eraseAccount(dependencies, user, { keepUnsent: false });
      setState({ status: 'signedOut' });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  async function signIn(customToken: string): Promise<void> {
    if (state.status === 'signedIn') return;
    const { user: authUser } = await signInWithCustomToken(firebase.auth, customToken);
    await enableNetwork(firebase.firestore);
    const snapshot = await getDocFromServer(doc(firebase.firestore, 'users', authUser.uid));
    const user = userSchema.parse(snapshot.data());
    await eraseReplacedAccount(storage, user);
    await saveStoredUser(storage, user);
    await openSession(user);
  }

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    start: () => runTransition(restoreSession),
    signIn: (customToken) => runTransition(() => signIn(customToken)),
    signOut: () => runTransition(() => endSession({ keepUnsent: false })),
    stop: () => runTransition(() => closeSession({ status: 'loading' })),
  };
}
