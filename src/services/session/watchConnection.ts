import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState, Platform } from 'react-native';

import type { SyncClient, Unsubscribe } from '../../sync/types';
import type { Dependencies } from '../dependencies';

/** The SDK queues both calls in order. Listeners resume from their last snapshot. */
function restartStreams(firestore: Firestore): void {
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}

/** Reports the network state to `syncClient`, and again when the app enters the foreground. */
export function watchConnection(
  { firebase: { firestore }, connectivity }: Dependencies,
  syncClient: SyncClient,
): Unsubscribe {
  let isConnected: boolean | undefined;
  const unsubscribe = connectivity.subscribe((isNowConnected) => {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    // On a phone the SDK sees no network events, and would wait out a backoff of up to a minute.
    void (isConnected ? enableNetwork(firestore) : disableNetwork(firestore));
    syncClient.setConnected(isConnected);
  });
  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      syncClient.sendReadPositions();
    }
    if (appState !== 'active') return;
    // A suspended app's streams can die silently, and the SDK sees no visibility events on a phone.
    if (isConnected && wasInBackground && Platform.OS !== 'web') restartStreams(firestore);
    if (isConnected) syncClient.setConnected(true);
    wasInBackground = false;
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
