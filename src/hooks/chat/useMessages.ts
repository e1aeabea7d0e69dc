import { useMemo, useState, useSyncExternalStore } from 'react';

import { createMessageRows, type MessageRow } from '../../domain/chat/messageRows';
import { isLive, type Membership } from '../../domain/entities';
import { useEntities, useThreadView } from '../sync';
import { useOlderEntities, type OlderEntitiesState } from '../useOlderEntities';

interface Messages {
  rows: readonly MessageRow[];
  olderState: OlderEntitiesState;
  loadOlder: () => Promise<void>;
}

export function useMessages({ threadId, userId, lastReadAt }: Membership): Messages {
  const view = useThreadView(threadId);
  const messages = useEntities(threadId, 'messages');
  const { olderState, loadOlder } = useOlderEntities(threadId, 'messages');
  const hasOlder = olderState !== 'none';
  // A string, because a snapshot is compared by identity.
  const pendingIdList = useSyncExternalStore(view.subscribe, () =>
    view
      .listEntities('messages')
      .filter(({ id }) => view.isPending('messages', id))
      .map(({ id }) => id)
      .join(),
  );
  // The "New" divider marks what was unread on opening, and stays while that is being read.
  const [unreadRange] = useState(() => ({
    start: lastReadAt,
    // The device's clock can be behind the server's.
    end: Math.max(Date.now(), messages.at(-1)?.sentAt ?? 0),
  }));

  const rows = useMemo(() => {
    const firstUnread = messages.find(
      (message) =>
        message.authorId !== userId &&
        isLive(message) &&
        message.sentAt > unreadRange.start &&
        message.sentAt <= unreadRange.end,
    );
    const pendingIds = new Set(pendingIdList.split(','));
    return createMessageRows(messages, { firstUnreadId: firstUnread?.id, hasOlder, pendingIds });
  }, [hasOlder, messages, unreadRange, pendingIdList, userId]);

  return { rows, olderState, loadOlder };
}
