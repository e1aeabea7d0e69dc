import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';

import { createRetryTimer } from '../sync/retryTimer';
import { SYSTEM_RUNTIME } from '../sync/runtime';
import type { Unsubscribe } from '../sync/types';

/** Like `onSnapshot`, whose listener ends at its first error, but subscribes again with backoff. */
export function listenWithRetry(
  createQuery: () => Query,
  listener: (snapshot: QuerySnapshot) => void,
): Unsubscribe {
  const retryTimer = createRetryTimer(SYSTEM_RUNTIME, subscribe);
  let unsubscribe: Unsubscribe;

  function subscribe(): void {
    unsubscribe = onSnapshot(createQuery(), listener, retryTimer.schedule);
  }

  subscribe();
  return () => {
    retryTimer.reset();
    unsubscribe();
  };
}
