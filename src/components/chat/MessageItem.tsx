import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { getFirstName } from '../../domain/names';
import type { MessageRow } from '../../domain/chat/messageRows';
import { isLive, type Membership, type Message, type Thread } from '../../domain/entities';
import { defineStyles, sizes, spacing, useStyles } from '../../styles/theme';
import { extractThreadLinks } from '../../utils/extractThreadLinks';
import { formatTime } from '../../utils/formatDate';
import { Icon, Pressable, Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';
import { MentionText } from './MentionText';
import { DaySeparator, UnreadDivider } from './MessageDividers';
import { ThreadLinkCard } from './ThreadLinkCard';

const AVATAR_SIZE = 28;
const BUBBLE_RADIUS = 18;

/** What every message of a list shares. */
export interface MessageContext {
  userId: string;
  /** Includes former members. */
  members: readonly Membership[];
  getKnownThread: (threadId: string) => Thread | undefined;
  onOpenThread: (threadId: string) => void;
  onOpenMenu: (message: Message) => void;
}

interface MessageItemProps extends MessageRow {
  context: MessageContext;
  isHighlighted: boolean;
}

function MessageBody({
  message,
  context,
}: {
  message: Message;
  context: MessageContext;
}): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  const { remainingText, threads } = useMemo(
    () => extractThreadLinks(message.text, context.getKnownThread),
    [context.getKnownThread, message.text],
  );
  const isOwn = message.authorId === context.userId;
  const openMenu = (): void => context.onOpenMenu(message);

  if (!isLive(message)) {
    return (
      <View style={[styles.bubble, styles.deletedBubble]}>
        <Text weight="italic" color="onSurfaceVariant">
          {t('deleted')}
        </Text>
      </View>
    );
  }
  return (
    <>
      {remainingText !== '' && (
        <Pressable
          role={undefined}
          accessibilityActions={[{ name: 'longpress', label: t('messageOptions') }]}
          onAccessibilityAction={openMenu}
          // A mouse and a keyboard have no long press.
          onPress={Platform.OS === 'web' ? openMenu : undefined}
          onLongPress={openMenu}
          style={[styles.bubble, isOwn && styles.ownBubble]}
        >
          <MentionText
            text={remainingText}
            mentionIds={message.mentionIds}
            members={context.members}
            isOnPrimary={isOwn}
            onLongPress={openMenu}
          />
          {message.editedAt !== null && (
            <Text
              variant="caption"
              color={isOwn ? 'onPrimary' : 'onSurfaceVariant'}
              style={styles.edited}
            >
              {t('edited')}
            </Text>
          )}
        </Pressable>
      )}
      {threads.map((thread) => (
        <ThreadLinkCard
          key={thread.id}
          thread={thread}
          onPress={() => context.onOpenThread(thread.id)}
          onLongPress={openMenu}
        />
      ))}
    </>
  );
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
                {getFirstName(author?.displayName ?? '') || t('formerMember')}
              </Text>
              {` · ${time}`}
            </Text>
          )}
          <MessageBody message={message} context={context} />
          {isOwn && isGroupEnd && (
            <View style={styles.status}>
              {isPending && <Icon name="clock-outline" size={13} color="onSurfaceVariant" />}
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
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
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
  bubble: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  deletedBubble: { backgroundColor: colors.background },
  edited: { alignSelf: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.xs },
}));
