import * as Haptics from 'expo-haptics';

const effects = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof effects): void {
  // The call rejects on a device without a haptic engine, which needs no handling.
  effects[effect]().catch(() => undefined);
}
