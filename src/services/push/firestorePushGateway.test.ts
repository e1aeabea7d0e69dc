import { onAuthStateChanged } from 'firebase/auth';
import { onSnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';

import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { createNotification } from '../../../tests/support/notifications';
import type { PushNotification } from '../../domain/api';
import type { Firebase } from '../firebase';
import { queryPushNotifications } from '../queries';
import { createFirestorePushGateway } from './firestorePushGateway';

jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(() => () => {}) }));
jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => jest.fn()) }));
jest.mock('../queries', () => ({ queryPushNotifications: jest.fn() }));

function createFixture({ isGranted = true, storage = createMemoryStorage() } = {}) {
  const auth = { currentUser: { uid: 'alex' }, authStateReady: async () => {} };
  const notifier = {
    requestPermission: async () => isGranted,
    showNotification: jest.fn(async () => {}),
    onOpen: () => () => {},
  };
  const gateway = createFirestorePushGateway({ auth } as unknown as Firebase, storage, notifier);
  const listener = jest.fn();
  gateway.onReceive(listener);
  return { auth, notifier, gateway, listener, storage };
}

function emitDocument(notification: PushNotification) {
  const [, onNext] = (onSnapshot as jest.Mock).mock.lastCall;
  onNext({ docChanges: () => [{ type: 'added', doc: { data: () => notification } }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

it('returns null and does not listen when permission is denied', async () => {
  expect(await createFixture({ isGranted: false }).gateway.register()).toBeNull();
  expect(onSnapshot).not.toHaveBeenCalled();
});

it('keeps its token across restarts', async () => {
  const { gateway, storage } = createFixture();
  expect(await gateway.register()).toBe(await createFixture({ storage }).gateway.register());
});

it('gives another account on the same installation another token', async () => {
  const { gateway, auth } = createFixture();
  const firstToken = await gateway.register();
  auth.currentUser = { uid: 'maya' };
  expect(await gateway.register()).not.toBe(firstToken);
});

it('listens once however often it is registered', async () => {
  const { gateway } = createFixture();
  await Promise.all([gateway.register(), gateway.register()]);
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

it.each([
  ['active', 1, 0],
  ['background', 0, 1],
] as const)(
  'delivers through one channel while the app is %s',
  async (state, bannerCount, systemCount) => {
    const { gateway, listener, notifier } = createFixture();
    await gateway.register();
    AppState.currentState = state;

    emitDocument(createNotification());

    expect(listener).toHaveBeenCalledTimes(bannerCount);
    expect(notifier.showNotification).toHaveBeenCalledTimes(systemCount);
  },
);

it('drops a notification that arrives more than ten minutes late', async () => {
  const { gateway, listener } = createFixture();
  await gateway.register();
  emitDocument(createNotification({ createdAt: Date.now() - 11 * 60_000 }));
  expect(listener).not.toHaveBeenCalled();
});

it('resumes after the last delivered notification on restart', async () => {
  const { gateway, storage } = createFixture();
  const notification = createNotification();
  const token = await gateway.register();
  emitDocument(notification);

  await createFixture({ storage }).gateway.register();

  expect(queryPushNotifications).toHaveBeenLastCalledWith(
    undefined,
    'alex',
    token,
    notification.createdAt,
  );
});

it('subscribes again after a listener error', async () => {
  await createFixture().gateway.register();
  jest.useFakeTimers();
  const [, , onError] = (onSnapshot as jest.Mock).mock.lastCall;

  onError();
  jest.runOnlyPendingTimers();

  expect(onSnapshot).toHaveBeenCalledTimes(2);
});

it('stops listening when the user signs out', async () => {
  await createFixture().gateway.register();
  const [, onUserChange] = (onAuthStateChanged as jest.Mock).mock.lastCall;

  onUserChange(null);

  expect(jest.mocked(onSnapshot).mock.results[0]?.value).toHaveBeenCalled();
});
