import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, useStyles } from '../../styles/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (count <= 0) return null;
  return (
    <View accessible aria-label={t('unreadCount', { count })} style={styles.badge}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={1.3}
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
  count: { fontSize: 11 },
}));
