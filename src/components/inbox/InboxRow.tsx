import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import type { InboxItem } from '../../sync/types';
import { describeInboxItem } from '../../utils/describeInboxItem';
import { formatActivityTime } from '../../utils/formatDate';
import { Badge, Card, Icon, Pill, Text, ThreadTypeTile } from '../common';

interface InboxRowProps {
  item: InboxItem;
  now: number;
  isSelected: boolean;
  onOpen: (threadId: string) => void;
  onOpenMenu: (threadId: string) => void;
}

export const InboxRow = memo(function InboxRow({
  item,
  now,
  isSelected,
  onOpen,
  onOpenMenu,
}: InboxRowProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles(createStyles);
  const { thread, membership, unreadCount, pendingCount } = item;
  const summary = describeInboxItem(item);
  const time = formatActivityTime(item.lastActivityAt, now);
  const labelParts = [
    thread.title,
    t(`common:threadType.${thread.type}`),
    unreadCount > 0 && t('common:unreadCount', { count: unreadCount }),
    pendingCount > 0 && t('pending'),
    membership.isMuted && t('muted'),
    summary,
    time,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('threadOptions') }]}
      onAccessibilityAction={() => onOpenMenu(thread.id)}
      onPress={() => onOpen(thread.id)}
      onLongPress={() => onOpenMenu(thread.id)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ThreadTypeTile type={thread.type} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            weight={unreadCount > 0 ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.text}
          >
            {thread.title}
          </Text>
          {membership.isMuted && (
            <Icon name="bell-off-outline" size={14} color="onSurfaceVariant" />
          )}
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.text}>
            {summary}
          </Text>
          {pendingCount > 0 && (
            <Pill tone="warning" icon="cloud-upload-outline" label={t('pending')} />
          )}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  text: { flex: 1 },
}));
