import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../dependencies';

export function createNativeConnectivity(): Connectivity {
  // The app's own requests tell whether its server is reachable, so no third party is probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS sends no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

/** NetInfo's web build misses the `online` and `offline` events in Chromium. */
export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: controller.signal });
      window.addEventListener('offline', reportState, { signal: controller.signal });
      reportState();
      return () => controller.abort();
    },
  };
}
