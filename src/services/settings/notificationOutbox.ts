import {
  type NotificationKind,
  type NotificationSettings,
  notificationSettingsSchema,
} from '../../domain/api';
import { createEmitter } from '../../sync/emitter';
import { getAccountKeyPrefix } from '../../sync/storage/accountStorage';
import type { Observable } from '../../sync/types';
import type { LocalStorage } from '../dependencies';

export type NotificationChanges = Partial<NotificationSettings>;

/** Its state is the changes that the server has not confirmed. */
export type NotificationOutbox = Observable<NotificationChanges> & {
  /** Resolves once the server has the change. Rejects if storage or the server refuses it. */
  setEnabled(kind: NotificationKind, isEnabled: boolean): Promise<void>;
};

const changesSchema = notificationSettingsSchema.partial();

/**
 * Firestore keeps an unconfirmed write only in memory. The outbox stores it too, and sends the
 * changes of an earlier run again when it is created.
 */
export function createNotificationOutbox(
  storage: LocalStorage,
  userId: string,
  sendChanges: (changes: NotificationChanges) => Promise<void>,
): NotificationOutbox {
  // `eraseAccountStorage` keeps this key, by name, when the credentials are lost.
  const storageKey = `${getAccountKeyPrefix(userId)}notificationChanges`;
  const emitter = createEmitter();
  let unconfirmedChanges: NotificationChanges = {};

  function setChanges(changes: NotificationChanges): void {
    unconfirmedChanges = changes;
    emitter.emit();
  }

  async function submitChanges(addedChanges: NotificationChanges): Promise<void> {
    const changes = { ...unconfirmedChanges, ...addedChanges };
    setChanges(changes);
    try {
      await storage.setItem(storageKey, JSON.stringify(changes));
      await sendChanges(changes);
    } finally {
      // A later submission contains these changes, and removes them when it ends.
      if (changes === unconfirmedChanges) {
        setChanges({});
        await storage.removeItem(storageKey);
      }
    }
  }

  async function resendStoredChanges(): Promise<void> {
    const json = await storage.getItem(storageKey);
    if (json === null) return;
    await submitChanges({ ...changesSchema.parse(JSON.parse(json)), ...unconfirmedChanges });
  }

  // The server refuses a valid change only for a deleted account, which needs no settings.
  resendStoredChanges().catch(() => undefined);

  return {
    getState: () => unconfirmedChanges,
    subscribe: emitter.subscribe,
    setEnabled: (kind, isEnabled) => submitChanges({ [kind]: isEnabled }),
  };
}
