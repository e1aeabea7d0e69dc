import { useSyncExternalStore } from 'react';
import { useSession } from '../../context/SessionContext';

export function useUnreadThreadCount(): number {
  const { inbox } = useSession().syncClient;
  return useSyncExternalStore(
    inbox.subscribe,
    () => inbox.getState().items.filter((item) => item.unreadCount > 0).length,
  );
}
