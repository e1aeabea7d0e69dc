import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';

import type { Unsubscribe } from '../sync/types';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Like `onSnapshot`, whose listener ends at its first error, but subscribes again with backoff. */
export function listenWithRetry(
  createQuery: () => Query,
  listener: (snapshot: QuerySnapshot) => void,
): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancel: Unsubscribe;

  function scheduleRetry(): void {
    const timer = setTimeout(subscribe, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    cancel = () => clearTimeout(timer);
  }

  function subscribe(): void {
    cancel = onSnapshot(createQuery(), listener, scheduleRetry);
  }

  subscribe();
  return () => cancel();
}
