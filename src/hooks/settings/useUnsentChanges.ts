import { useSyncExternalStore } from 'react';
import { useSyncStatus } from '../sync';
import { useNotificationOutbox } from './useNotificationOutbox';

interface UnsentChanges {
  kind: 'edit' | 'draft' | 'notificationSetting';
  count: number;
}

/** What the user has entered that exists only on this device. Kinds with none are left out. */
export function useUnsentChanges(): UnsentChanges[] {
  const { pendingCount, refusedEdits, draftCount, pendingMuteCount } = useSyncStatus();
  const outbox = useNotificationOutbox();
  const switchCount = Object.keys(useSyncExternalStore(outbox.subscribe, outbox.getState)).length;
  const changes: UnsentChanges[] = [
    { kind: 'edit', count: pendingCount + refusedEdits.length },
    { kind: 'draft', count: draftCount },
    { kind: 'notificationSetting', count: switchCount + pendingMuteCount },
  ];
  return changes.filter(({ count }) => count > 0);
}
