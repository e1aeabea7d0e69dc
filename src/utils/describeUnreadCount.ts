import type { AccessibilityValue } from 'react-native';
import { i18n } from '../locales';

/** The `accessibilityValue` of a button with a badge: a screen reader skips the badge's own label. */
export function describeUnreadCount(count: number): AccessibilityValue | undefined {
  return count > 0 ? { text: i18n.t('unreadCount', { count }) } : undefined;
}
