import { createRetryTimer } from '../sync/retryTimer';
import { SYSTEM_RUNTIME } from '../sync/runtime';
import type { Unsubscribe } from '../sync/types';

/** A Firestore listener ends at its first error. This calls `startListener` again, with backoff. */
export function listenWithRetry(startListener: (onError: () => void) => Unsubscribe): Unsubscribe {
  const retryTimer = createRetryTimer(SYSTEM_RUNTIME, subscribe);
  let unsubscribe: Unsubscribe;

  function subscribe(): void {
    unsubscribe = startListener(retryTimer.schedule);
  }

  subscribe();
  return () => {
    retryTimer.reset();
    unsubscribe();
  };
}
