import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when the caller mounts. iOS ignores `aria-live`. */
export function useAlertAnnouncement(message: string): void {
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => {
    if (Platform.OS === 'ios') announceMessage();
  }, []);
}
