import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card, Pressable, Text, ThreadTypeTile } from '../../components/common';
import { useThreadRestoration } from '../../hooks/settings/useThreadRestoration';
import type { TrashItem } from '../../hooks/settings/useTrash';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { defineStyles, radii, sizes, spacing, useAppTheme, useStyles } from '../../styles/theme';

const URGENT_DAY_COUNT = 3;

export function TrashRow({ thread, remainingDayCount }: TrashItem): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const { isRestoring, restoreFromTrash } = useThreadRestoration(thread);
  const isLargeText = useIsLargeText();
  const isUrgent = remainingDayCount <= URGENT_DAY_COUNT;

  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      <ThreadTypeTile type={thread.type} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={3}>
          {thread.title}
        </Text>
        <Text
          variant="secondary"
          weight={isUrgent ? 'semibold' : 'regular'}
          color={isUrgent ? 'error' : 'onSurfaceVariant'}
        >
          {t('trash.remainingDays', { count: remainingDayCount })}
        </Text>
      </View>
      <Pressable
        aria-label={t('trash.restoreLabel', { title: thread.title })}
        aria-busy={isRestoring}
        onPress={isRestoring ? undefined : restoreFromTrash}
        style={[styles.button, isLargeText && styles.stackedButton]}
      >
        {isRestoring ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Text variant="secondary" weight="semibold" color="primary">
            {t('trash.restore')}
          </Text>
        )}
      </Pressable>
    </Card>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  stackedCard: { flexWrap: 'wrap' },
  text: { flex: 1 },
  stackedButton: { width: '100%' },
  button: {
    minWidth: 80,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer,
  },
}));
