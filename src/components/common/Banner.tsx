import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertAnnouncement } from '../../hooks/useAlertAnnouncement';
import {
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  tones,
  useAppTheme,
  type Tone,
} from '../../styles/theme';
import { CloseButton } from './CloseButton';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text, type TextProps } from './Text';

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
  const textProps: TextProps = {
    variant: 'secondary',
    weight: 'semibold',
    color: foreground,
    maxFontSizeMultiplier: fontScaleLimits.chrome,
  };
  useAlertAnnouncement(message);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, isInset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <Icon isInline name={icon} size={18} color={foreground} />
      <Text {...textProps} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={action.onPress} style={styles.action}>
          <Text {...textProps} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && <CloseButton color={foreground} label={t('dismiss')} onPress={onDismiss} />}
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
