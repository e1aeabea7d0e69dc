import type { InboxCollectionName } from '../ports';
import { createRetryTimer } from '../retryTimer';
import type { Unsubscribe } from '../types';
import type { ReadingContext } from './readingContext';

const INBOX_COLLECTIONS = ['threads', 'memberships'] as const;

export type InboxListener = {
  /** Subscribes again if the device is connected, and otherwise stops. */
  restart(): void;
};

export function createInboxListener(context: ReadingContext): InboxListener {
  const { transport, connection, runtime, inbox } = context;
  const retryTimer = createRetryTimer(runtime, resubscribe);
  const completeCollections = new Set<InboxCollectionName>();
  let unsubscribes: Unsubscribe[] = [];

  function listenToCollection(collection: InboxCollectionName): Unsubscribe {
    // A thread confirmed after this point may be missing from a snapshot that is older than it.
    let expectedIds = inbox.listConfirmedThreadIds(collection);
    return transport.listenToInbox(collection, {
      onSnapshot(snapshot) {
        inbox.merge(snapshot.records);
        const threadIds = snapshot.listThreadIds();
        if (!threadIds) return;
        const presentIds = new Set(threadIds);
        const missingIds = expectedIds.filter((threadId) => !presentIds.has(threadId));
        expectedIds = threadIds;
        inbox.removeMissing(collection, missingIds);
        completeCollections.add(collection);
        if (completeCollections.size === INBOX_COLLECTIONS.length) inbox.markLoaded();
      },
      onError: retryTimer.schedule,
    });
  }

  function resubscribe(): void {
    for (const unsubscribe of unsubscribes) unsubscribe();
    unsubscribes = connection.isConnected() ? INBOX_COLLECTIONS.map(listenToCollection) : [];
  }

  return {
    restart() {
      retryTimer.reset();
      resubscribe();
    },
  };
}
