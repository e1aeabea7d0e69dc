import { useRef, useState, useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import type { WindowedCollectionName } from '../sync/types';
import { useThreadView } from './sync';

export type OlderEntitiesState = 'none' | 'available' | 'failed';

interface OlderEntities {
  olderState: OlderEntitiesState;
  loadOlder: () => Promise<void>;
}

/** Pages back through messages or changes that the device does not have yet. */
export function useOlderEntities(
  threadId: string,
  collection: WindowedCollectionName,
): OlderEntities {
  const { syncClient } = useSession();
  const view = useThreadView(threadId);
  const hasOlder = useSyncExternalStore(view.subscribe, () => view.hasOlder(collection));
  const [hasFailed, setHasFailed] = useState(false);
  const isLoadingRef = useRef(false);

  async function loadOlder(): Promise<void> {
    if (!hasOlder || isLoadingRef.current) return;
    isLoadingRef.current = true;
    setHasFailed(false);
    await syncClient.loadOlder(threadId, collection).catch(() => setHasFailed(true));
    isLoadingRef.current = false;
  }

  const loadableState = hasFailed ? 'failed' : 'available';
  return { olderState: hasOlder ? loadableState : 'none', loadOlder };
}
