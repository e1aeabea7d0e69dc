import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestDependencies } from '../../../tests/support/renderScreen';
import type { SyncClient } from '../../sync/types';
import { createNativeConnectivity } from '../platform/connectivity';
import { watchConnection } from './watchConnection';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

const syncClient = { setConnected: jest.fn(), sendReadPositions: jest.fn() };

function startWatching({ isConnected }: { isConnected: boolean }) {
  const listeners: ((appState: AppStateStatus) => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.push(listener);
    return { remove: () => {} };
  });
  const dependencies = {
    ...createTestDependencies(null),
    connectivity: createNativeConnectivity(),
  };
  watchConnection(dependencies, syncClient as unknown as SyncClient);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);
  jest.clearAllMocks();
  return (appState: AppStateStatus) => listeners.forEach((listener) => listener(appState));
}

it('restarts the Firestore streams after the background', () => {
  const setAppState = startWatching({ isConnected: true });

  setAppState('background');
  setAppState('active');

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

it('keeps the streams after an interruption that does not suspend the app', () => {
  const setAppState = startWatching({ isConnected: true });

  setAppState('inactive');
  setAppState('active');

  expect(disableNetwork).not.toHaveBeenCalled();
});

it('reads the network state again before it reconnects an offline device', () => {
  const setAppState = startWatching({ isConnected: false });

  setAppState('background');
  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
  expect(enableNetwork).not.toHaveBeenCalled();
});

it('sends the read positions before the app is suspended', () => {
  const setAppState = startWatching({ isConnected: true });

  setAppState('background');

  expect(syncClient.sendReadPositions).toHaveBeenCalledTimes(1);
});
