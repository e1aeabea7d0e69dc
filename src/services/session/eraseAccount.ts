import { signOut } from 'firebase/auth';

import type { User } from '../../domain/api';
import { eraseAccountStorage } from '../../sync/storage/accountStorage';
import type { Dependencies, LocalStorage } from '../dependencies';
import { deleteDeviceToken } from '../push/deviceTokens';
import { removeStoredUser } from './storedUser';

// Present while a full erasure is under way, so that the next start finishes an interrupted one.
const ERASING_KEY = 'sheaf:erasing';

/** Holds the id of an account whose unsent edits were kept when it lost its credentials. */
const getKeptAccountKey = (email: string): string => `sheaf:keptAccount:${email}`;

export async function wasErasureInterrupted(storage: LocalStorage): Promise<boolean> {
  return (await storage.getItem(ERASING_KEY)) !== null;
}

/** Signs out of Auth and removes the account's data from the device. */
export async function eraseAccount(
  { firebase, storage, fileGateway }: Dependencies,
  user: User,
  { keepUnsent }: { keepUnsent: boolean },
): Promise<void> {
  // Full storage must not prevent signing out.
  if (!keepUnsent) await storage.setItem(ERASING_KEY, 'true').catch(() => undefined);
  await deleteDeviceToken(firebase, storage, user.id);
  await signOut(firebase.auth);
  const hasKeptData = await eraseAccountStorage(storage, user.id, { keepUnsent });
  if (hasKeptData) await storage.setItem(getKeptAccountKey(user.email), user.id);
  await fileGateway.deleteCachedFiles();
  await removeStoredUser(storage);
  await storage.removeItem(ERASING_KEY);
}

/**
 * Auth reports a deleted account like any other loss of credentials. A sign-in that finds a new id
 * behind the same address shows that the earlier account was deleted.
 */
export async function eraseReplacedAccount(storage: LocalStorage, user: User): Promise<void> {
  const keptAccountKey = getKeptAccountKey(user.email);
  const keptUserId = await storage.getItem(keptAccountKey);
  if (keptUserId !== null && keptUserId !== user.id) {
    await eraseAccountStorage(storage, keptUserId, { keepUnsent: false });
  }
  await storage.multiRemove([keptAccountKey, ERASING_KEY]);
}
