import { getPermissionsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** A web page cannot open the browser's settings. */
export const CAN_OPEN_SYSTEM_SETTINGS = Platform.OS !== 'web';

/** Asks the user nothing. */
export async function isNotificationPermissionDenied(): Promise<boolean> {
  return (await getPermissionsAsync()).status === 'denied';
}

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
