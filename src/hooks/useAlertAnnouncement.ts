import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when the caller mounts on the focused screen. iOS ignores `aria-live`. */
export function useAlertAnnouncement(message: string): void {
  const navigation = use(NavigationContext);
  const announceMessage = useEffectEvent(() => {
    if (navigation?.isFocused() ?? true) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => {
    if (Platform.OS === 'ios') announceMessage();
  }, []);
}
