import { randomUUID } from 'expo-crypto';
import { onAuthStateChanged } from 'firebase/auth';
import { onSnapshot, type QuerySnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';

import { pushNotificationSchema, type PushNotification } from '../../domain/api';
import { createEmitter } from '../../sync/emitter';
import { getAccountKeyPrefix } from '../../sync/storage/accountStorage';
import type { Unsubscribe } from '../../sync/types';
import type { LocalStorage } from '../dependencies';
import type { Firebase } from '../firebase';
import { listenWithRetry } from '../listenWithRetry';
import { queryPushNotifications } from '../queries';
import type { PushGateway, SystemNotifier, PushListener } from './types';

// Anything older is left to the unread badges.
const MAX_NOTIFICATION_AGE_MS = 10 * 60_000;

/** Delivers the documents that the server writes to `pushNotifications` while the app runs. */
export function createFirestorePushGateway(
  { auth, firestore }: Firebase,
  storage: LocalStorage,
  notifier: SystemNotifier,
): PushGateway {
  const receiveEmitter = createEmitter<Parameters<PushListener>>();
  let registration: { userId: string; token: Promise<string> } | null = null;

  function deliverNotification(notification: PushNotification): void {
    if (AppState.currentState !== 'background') return receiveEmitter.emit(notification);
    // The user can withdraw the permission at any time; the badges still count the event.
    notifier.showNotification(notification).catch(() => undefined);
  }

  function listenForNotifications(
    userId: string,
    token: string,
    cursorKey: string,
    initialCursor: number,
  ): Unsubscribe {
    let cursor = initialCursor;
    const getOldestTime = (): number => Date.now() - MAX_NOTIFICATION_AGE_MS;

    function handleSnapshot(snapshot: QuerySnapshot): void {
      const notifications = snapshot
        .docChanges()
        .filter((change) => change.type === 'added')
        .flatMap((change) => pushNotificationSchema.safeParse(change.doc.data()).data ?? []);
      if (notifications.length === 0) return;
      cursor = Math.max(cursor, ...notifications.map(({ createdAt }) => createdAt));
      // A lost cursor only repeats the last minutes' notifications after a restart.
      storage.setItem(cursorKey, String(cursor)).catch(() => undefined);
      notifications
        .filter(({ createdAt }) => createdAt > getOldestTime())
        .forEach(deliverNotification);
    }

    return listenWithRetry((onError) => {
      const createdAfter = Math.max(cursor, getOldestTime());
      const query = queryPushNotifications(firestore, userId, token, createdAfter);
      return onSnapshot(query, handleSnapshot, onError);
    });
  }

  /** Each account gets its own token on this installation, so no token ever changes accounts. */
  async function startListening(userId: string): Promise<string> {
    const tokenKey = `${getAccountKeyPrefix(userId)}push:installationToken`;
    const cursorKey = `${getAccountKeyPrefix(userId)}push:cursor`;
    const token = (await storage.getItem(tokenKey)) ?? randomUUID();
    await storage.setItem(tokenKey, token);

    const stopListening = listenForNotifications(
      userId,
      token,
      cursorKey,
      Number(await storage.getItem(cursorKey)),
    );
    const stopObserving = onAuthStateChanged(auth, (user) => {
      if (user?.uid === userId) return;
      stopListening();
      stopObserving();
      if (registration?.userId === userId) registration = null;
    });
    return token;
  }

  return {
    async register() {
      if (!(await notifier.requestPermission())) return null;
      await auth.authStateReady();
      const userId = auth.currentUser?.uid;
      if (userId === undefined) return null;
      if (registration?.userId !== userId) registration = { userId, token: startListening(userId) };
      try {
        return await registration.token;
      } catch (error) {
        // The next call tries again, for example after storage was freed.
        registration = null;
        throw error;
      }
    },
    onReceive: receiveEmitter.subscribe,
    onOpen: notifier.onOpen,
  };
}
