import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { findLinks } from '../../domain/chat/textSegments';
import { isLive, type Membership, type Message, type Thread } from '../../domain/entities';
import { useOpenLink } from '../../hooks/useOpenLink';
import { defineStyles, radii, sizes, spacing, useStyles } from '../../styles/theme';
import { extractThreadLinks } from '../../utils/extractThreadLinks';
import { Pressable, Text } from '../common';
import { MentionText } from './MentionText';
import { ThreadLinkCard } from './ThreadLinkCard';

/** What every message of a list shares. */
export interface MessageContext {
  userId: string;
  /** Includes former members. */
  members: readonly Membership[];
  getKnownThread: (threadId: string) => Thread | undefined;
  onOpenThread: (threadId: string) => void;
  onOpenMenu: (message: Message) => void;
}

interface MessageBodyProps {
  message: Message;
  context: MessageContext;
}

/** A message's bubble, and a card for each thread that it links to. */
export function MessageBody({ message, context }: MessageBodyProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  const { remainingText, threads } = useMemo(
    () => extractThreadLinks(message.text, context.getKnownThread),
    [context.getKnownThread, message.text],
  );
  const urls = useMemo(() => findLinks(remainingText).map(({ url }) => url), [remainingText]);
  const openLink = useOpenLink();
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
          // The bubble is one element to a screen reader, so each link is an action named by its URL.
          accessibilityActions={[
            { name: 'longpress', label: t('messageOptions') },
            ...urls.map((url) => ({ name: url, label: t('openLink', { url }) })),
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            urls.includes(actionName) ? openLink(actionName) : openMenu()
          }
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

const createStyles = defineStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  deletedBubble: { backgroundColor: colors.background },
  edited: { alignSelf: 'flex-end' },
}));
