import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageRow } from '../../domain/chat/messageRows';
import { centeredColumn, defineStyles, spacing, useStyles } from '../../styles/theme';
import { describeMember } from '../../utils/describeMember';
import { formatTime } from '../../utils/formatDate';
import { Icon, Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';
import { MessageBody, type MessageContext } from './MessageBody';
import { DaySeparator, UnreadDivider } from './MessageDividers';

const AVATAR_SIZE = 28;

interface MessageItemProps extends MessageRow {
  context: MessageContext;
  isHighlighted: boolean;
}

export const MessageItem = memo(function MessageItem({
  message,
  isPending,
  isFirstOfDay,
  isFirstUnread,
  isGroupStart,
  isGroupEnd,
  isHighlighted,
  context,
}: MessageItemProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  const isOwn = message.authorId === context.userId;
  const author = context.members.find((member) => member.userId === message.authorId);
  const time = formatTime(message.sentAt);

  return (
    <View testID="message" style={styles.item}>
      {isFirstOfDay && <DaySeparator time={message.sentAt} />}
      {isFirstUnread && <UnreadDivider />}
      <View
        style={[styles.row, isGroupStart && styles.groupStart, isHighlighted && styles.highlighted]}
      >
        {!isOwn && (
          <View style={styles.avatar}>
            {isGroupEnd && <MemberAvatar member={author} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {!isOwn && isGroupStart && (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.author}
            >
              <Text variant="caption" weight="semibold" color="onSurfaceVariant">
                {describeMember(author)}
              </Text>
              {` · ${time}`}
            </Text>
          )}
          <MessageBody message={message} context={context} />
          {isOwn && isGroupEnd && (
            <View style={styles.status}>
              {isPending && (
                <Icon isInline name="clock-outline" size={13} color="onSurfaceVariant" />
              )}
              <Text variant="caption" color="onSurfaceVariant">
                {isPending ? t('waiting') : time}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  item: {
    ...centeredColumn,
    paddingHorizontal: spacing.md,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  groupStart: { marginTop: spacing.sm },
  highlighted: { backgroundColor: colors.highlight },
  avatar: { width: AVATAR_SIZE, justifyContent: 'flex-end' },
  column: { flex: 1, alignItems: 'flex-start', gap: 3, marginRight: '12%' },
  ownColumn: { alignItems: 'flex-end', marginRight: 0, marginLeft: '20%' },
  author: { marginLeft: 10 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
}));
