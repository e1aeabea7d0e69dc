import { useSyncExternalStore } from 'react';

import { useSession } from '../../context/SessionContext';
import type { InboxItem, InboxState, SyncStatus } from '../../sync/types';

export function useInbox(): InboxState {
  const { inbox } = useSession().syncClient;
  return useSyncExternalStore(inbox.subscribe, inbox.getState);
}

/** undefined if the user cannot open the thread. */
export function useThread(threadId: string): InboxItem | undefined {
  const { inbox } = useSession().syncClient;
  return useSyncExternalStore(inbox.subscribe, () => inbox.getState().itemsById.get(threadId));
}

/** Renders again with every edit; prefer `useIsOnline` where that is all a component needs. */
export function useSyncStatus(): SyncStatus {
  const { status } = useSession().syncClient;
  return useSyncExternalStore(status.subscribe, status.getState);
}

export function useIsOnline(): boolean {
  const { status } = useSession().syncClient;
  return useSyncExternalStore(status.subscribe, () => status.getState().isOnline);
}
