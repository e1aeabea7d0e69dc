import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Rounds the corners, for a banner inside the gutter. */
  isInset?: boolean;
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  action,
  onDismiss,
  isInset,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, isInset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="secondary" weight="semibold" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text variant="secondary" weight="semibold" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          color={foreground}
          label={t('dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  inset: { borderRadius: radii.card },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: 11 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
