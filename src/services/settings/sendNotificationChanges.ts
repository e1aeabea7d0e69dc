import { doc, updateDoc } from 'firebase/firestore';
import type { Firebase } from '../firebase';
import type { NotificationChanges } from './notificationOutbox';

/** Writes only the changed kinds. Stays pending for as long as the server is unreachable. */
export function sendNotificationChanges(
  { firestore }: Firebase,
  userId: string,
  changes: NotificationChanges,
): Promise<void> {
  const fieldEntries = Object.entries(changes).map(([kind, isEnabled]) => [
    `notificationSettings.${kind}`,
    isEnabled,
  ]);
  return updateDoc(doc(firestore, 'users', userId), Object.fromEntries(fieldEntries));
}
