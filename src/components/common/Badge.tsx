import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, fontScaleLimits, radii, useStyles } from '../../styles/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (count <= 0) return null;
  return (
    <View accessible aria-label={t('unreadCount', { count })} style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  count: { fontSize: 11, lineHeight: 14 },
}));
