import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import {
  createNotificationOutbox,
  type NotificationOutbox,
} from '../../services/settings/notificationOutbox';
import { sendNotificationChanges } from '../../services/settings/sendNotificationChanges';
import type { SyncClient } from '../../sync/types';

// Each session has its own sync client, so an outbox ends with the session that opened it.
const outboxesBySession = new WeakMap<SyncClient, NotificationOutbox>();

/** The first call in a session resends the changes that were unconfirmed when the app closed. */
export function useNotificationOutbox(): NotificationOutbox {
  const { firebase, storage } = useDependencies();
  const { syncClient } = useSession();
  const { userId } = syncClient;
  const outbox =
    outboxesBySession.get(syncClient) ??
    createNotificationOutbox(storage, userId, (changes) =>
      sendNotificationChanges(firebase, userId, changes),
    );
  outboxesBySession.set(syncClient, outbox);
  return outbox;
}
