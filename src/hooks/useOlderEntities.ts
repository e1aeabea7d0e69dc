import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import type { WindowedCollectionName } from '../sync/types';
import { useIsOnline, useThreadView } from './sync';

export type OlderEntitiesState = 'none' | 'available' | 'failed';

interface OlderEntities {
  olderState: OlderEntitiesState;
  loadOlder: () => Promise<void>;
}

/**
 * Pages back through messages or changes that the device does not have yet. A page that failed is
 * requested again when the connection returns.
 */
export function useOlderEntities(
  threadId: string,
  collection: WindowedCollectionName,
): OlderEntities {
  const { syncClient } = useSession();
  const view = useThreadView(threadId);
  const hasOlder = useSyncExternalStore(view.subscribe, () => view.hasOlder(collection));
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const isLoadingRef = useRef(false);

  async function loadOlder(): Promise<void> {
    if (!hasOlder || isLoadingRef.current) return;
    isLoadingRef.current = true;
    setHasFailed(false);
    await syncClient.loadOlder(threadId, collection).catch(() => setHasFailed(true));
    isLoadingRef.current = false;
  }

  const retryFailedPage = useEffectEvent(() => {
    if (hasFailed) void loadOlder();
  });
  useEffect(() => {
    if (isOnline) retryFailedPage();
  }, [isOnline]);

  const loadableState = hasFailed ? 'failed' : 'available';
  return { olderState: hasOlder ? loadableState : 'none', loadOlder };
}
