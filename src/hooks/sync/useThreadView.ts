import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../../context/SessionContext';
import type { CollectionName, EntityMap, Membership } from '../../domain/entities';
import { isActiveMember } from '../../domain/permissions';
import type { ThreadLoadState, ThreadView } from '../../sync/types';

/** Keeps the thread loaded and listened to while the component is mounted. */
export function useThreadView(threadId: string): ThreadView {
  const { syncClient } = useSession();
  useEffect(() => syncClient.retainThread(threadId, { isLive: true }), [syncClient, threadId]);
  return syncClient.getThreadView(threadId);
}

function useViewValue<Value>(threadId: string, selectValue: (view: ThreadView) => Value): Value {
  const view = useThreadView(threadId);
  return useSyncExternalStore(view.subscribe, () => selectValue(view));
}

export function useLoadState(threadId: string): ThreadLoadState {
  return useViewValue(threadId, (view) => view.getLoadState());
}

/** Includes tombstones; see `ThreadView.listEntities`. */
export function useEntities<Name extends CollectionName>(
  threadId: string,
  collection: Name,
): readonly EntityMap[Name][] {
  return useViewValue(threadId, (view) => view.listEntities(collection));
}

export function useEntity<Name extends CollectionName>(
  threadId: string,
  collection: Name,
  id: string,
): EntityMap[Name] | undefined {
  return useViewValue(threadId, (view) => view.getEntity(collection, id));
}

/** The current members, in the order that they joined. */
export function useMembers(threadId: string): Membership[] {
  const memberships = useEntities(threadId, 'memberships');
  return useMemo(
    () => memberships.filter(isActiveMember).sort((left, right) => left.joinedAt - right.joinedAt),
    [memberships],
  );
}
