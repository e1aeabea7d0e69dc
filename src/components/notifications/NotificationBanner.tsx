import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PushNotification } from '../../domain/api';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, shadows, sizes, spacing, TRANSITION_DURATION_MS } from '../../styles/theme';
import { describeNotification } from '../../utils/describeNotification';
import { Avatar, Card, CloseButton, Pressable, Text } from '../common';

interface NotificationBannerProps {
  notification: PushNotification;
  onPress: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { title, body } = describeNotification(notification);
  const label = `${title}. ${body}`;
  const flingGesture = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <GestureDetector gesture={flingGesture}>
        <Animated.View
          role="alert"
          entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
          style={styles.frame}
        >
          <Card testID="notification-banner" style={styles.card}>
            <Pressable aria-label={label} onPress={onPress} style={styles.content}>
              <Avatar name={notification.actorName} colorKey={notification.actorId} />
              <View style={styles.text}>
                <Text variant="rowTitle" numberOfLines={1}>
                  {title}
                </Text>
                <Text
                  variant="secondary"
                  color="onSurfaceVariant"
                  numberOfLines={isLargeText ? 4 : 2}
                >
                  {body}
                </Text>
              </View>
            </Pressable>
            <CloseButton label={t('dismiss')} onPress={onDismiss} />
          </Card>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: sizes.formWidth },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
    borderRadius: radii.sheet,
  },
  text: { flex: 1 },
});
