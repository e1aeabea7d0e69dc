import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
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
  const textProps = isLargeText ? { numberOfLines: 2 } : { numberOfLines: 1, style: styles.fill };

  const title = (
    <Text variant="rowTitle" weight={unreadCount > 0 ? 'bold' : 'semibold'} {...textProps}>
      {thread.title}
    </Text>
  );
  const summaryText = (
    <Text variant="secondary" color="onSurfaceVariant" {...textProps}>
      {summary}
    </Text>
  );
  const timeStatus = (
    <>
      {membership.isMuted && (
        <Icon isInline name="bell-off-outline" size={14} color="onSurfaceVariant" />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {time}
      </Text>
    </>
  );
  const markers = (
    <>
      {pendingCount > 0 && <Pill tone="warning" icon="cloud-upload-outline" label={t('pending')} />}
      <Badge count={unreadCount} />
    </>
  );

  return (
    <Card
      testID="inbox-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'longpress', label: t('threadOptions') }]}
      onAccessibilityAction={() => onOpenMenu(thread.id)}
      onPress={() => onOpen(thread.id)}
      onLongPress={() => onOpenMenu(thread.id)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ThreadTypeTile type={thread.type} />
      {isLargeText ? (
        <View style={styles.lines}>
          {title}
          {summaryText}
          <View style={[styles.line, styles.statusLine]}>
            {timeStatus}
            <View style={styles.fill} />
            {markers}
          </View>
        </View>
      ) : (
        <View style={styles.lines}>
          <View style={styles.line}>
            {title}
            {timeStatus}
          </View>
          <View style={styles.line}>
            {summaryText}
            {markers}
          </View>
        </View>
      )}
    </Card>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  statusLine: { flexWrap: 'wrap', marginTop: 2 },
  fill: { flex: 1 },
}));
