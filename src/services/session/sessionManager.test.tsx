import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';
import { getDocFromServer, onSnapshot } from 'firebase/firestore';

import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { createTestDependencies } from '../../../tests/support/renderScreen';
import { ALEX } from '../../../tests/support/syncFixture';
import { waitUntil } from '../../../tests/support/waitUntil';
import type { User } from '../../domain/api';
import { createSessionManager, type SessionManager } from './sessionManager';

jest.mock('firebase/auth', () => ({
  onAuthStateChanged: jest.fn(() => () => {}),
  signInWithCustomToken: jest.fn(),
  signOut: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  enableNetwork: jest.fn(),
  getDocFromServer: jest.fn(),
  onSnapshot: jest.fn(() => () => {}),
}));
jest.mock('../push/deviceTokens', () => ({ deleteDeviceToken: jest.fn() }));

const managers: SessionManager[] = [];
afterEach(() => Promise.all(managers.splice(0).map((manager) => manager.stop())));

async function startManager(storage = createMemoryStorage()) {
  const manager = createSessionManager({ ...createTestDependencies(null), storage });
  managers.push(manager);
  await manager.start();
  return manager;
}

async function signIn(manager: SessionManager, user: User) {
  jest.mocked(signInWithCustomToken).mockResolvedValue({ user: { uid: user.id } } as never);
  jest.mocked(getDocFromServer).mockResolvedValue({ data: () => user } as never);
  await manager.signIn('token');
}

function getSyncClient(manager: SessionManager) {
  const state = manager.getState();
  if (state.status !== 'signedIn') throw new Error(`status is ${state.status}`);
  return state.syncClient;
}

async function signInWithUnsentEdit() {
  const storage = createMemoryStorage();
  const manager = await startManager(storage);
  await signIn(manager, ALEX);
  getSyncClient(manager).createThread('chat', 'Unsent');
  return { storage, manager };
}

async function clearCredentials(manager: SessionManager) {
  const reportUser = jest.mocked(onAuthStateChanged).mock.lastCall![1] as (user: null) => void;
  reportUser(null);
  await waitUntil(() => manager.getState().status === 'signedOut');
}

function reportMissingUser(fromCache: boolean) {
  const [, , reportSnapshot] = jest.mocked(onSnapshot).mock.lastCall as unknown[];
  (reportSnapshot as (snapshot: object) => void)({ exists: () => false, metadata: { fromCache } });
}

it('starts signed in from storage while Auth has not answered', async () => {
  const { storage, manager } = await signInWithUnsentEdit();
  await manager.stop();

  const restarted = await startManager(storage);

  expect(restarted.getState()).toMatchObject({ status: 'signedIn', user: ALEX });
});

it('leaves nothing in storage after signing out', async () => {
  const { storage, manager } = await signInWithUnsentEdit();

  await manager.signOut();

  expect([...storage.values.keys()]).toEqual([]);
});

it('finishes an interrupted sign-out at the next start', async () => {
  const { storage, manager } = await signInWithUnsentEdit();
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('The process has crashed'));
  await manager.signOut().catch(() => {});

  await startManager(storage);

  expect([...storage.values.keys()]).toEqual([]);
});

it('keeps the queue when the credentials are lost', async () => {
  const { manager } = await signInWithUnsentEdit();
  await clearCredentials(manager);

  await signIn(manager, ALEX);

  expect(getSyncClient(manager).status.getState().pendingCount).toBe(1);
});

it('erases a kept queue once its address belongs to a new account', async () => {
  const { storage, manager } = await signInWithUnsentEdit();
  await clearCredentials(manager);

  await signIn(manager, { ...ALEX, id: 'newAlex' });

  expect([...storage.values.values()].join()).not.toContain('Unsent');
});

it('erases everything when the server reports that the account is deleted', async () => {
  const { storage, manager } = await signInWithUnsentEdit();

  reportMissingUser(false);
  await waitUntil(() => manager.getState().status === 'signedOut');

  expect([...storage.values.keys()]).toEqual([]);
});

it("does not take the SDK's empty offline cache for a deletion", async () => {
  const { manager } = await signInWithUnsentEdit();

  reportMissingUser(true);
  await manager.start();

  expect(manager.getState().status).toBe('signedIn');
});
