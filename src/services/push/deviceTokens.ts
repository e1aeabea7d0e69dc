import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { Platform } from 'react-native';

import type { DeviceToken } from '../../domain/api';
import { getAccountKeyPrefix } from '../../sync/storage/accountStorage';
import { raceTimeout } from '../../utils/timeout';
import type { LocalStorage } from '../dependencies';
import type { Firebase } from '../firebase';

const DELETE_TIMEOUT_MS = 3_000;

function getStorageKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}push:savedToken`;
}

/** Stays pending for as long as the device is offline. */
export async function saveDeviceToken(
  { firestore }: Firebase,
  storage: LocalStorage,
  userId: string,
  token: string,
): Promise<void> {
  const platform = Platform.select<DeviceToken['platform']>({
    ios: 'ios',
    android: 'android',
    default: 'web',
  });
  await storage.setItem(getStorageKey(userId), token);
  await setDoc(doc(firestore, 'deviceTokens', token), {
    userId,
    platform,
    token,
  } satisfies DeviceToken);
}

/**
 * Call it while the user is still signed in. It never blocks a sign-out: a token that it fails to
 * delete is harmless, because only that user can read its notifications.
 */
export async function deleteDeviceToken(
  { firestore }: Firebase,
  storage: LocalStorage,
  userId: string,
): Promise<void> {
  async function deleteToken(): Promise<void> {
    const token = await storage.getItem(getStorageKey(userId));
    if (token !== null) await deleteDoc(doc(firestore, 'deviceTokens', token));
  }

  await raceTimeout(deleteToken(), DELETE_TIMEOUT_MS).catch(() => undefined);
}
