import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Skeleton, Text } from '../../components/common';
import { useLoadState } from '../../hooks/sync';
import { useMarkViewed } from '../../hooks/thread/useMarkViewed';
import { useColumnCount } from '../../hooks/useColumnCount';
import type { ThreadTarget } from '../../navigation/routes';
import { defineStyles, spacing, useStyles } from '../../styles/theme';
import type { InboxItem } from '../../sync/types';
import { ChatPanel } from './ChatPanel';
import { ChatSheet } from './ChatSheet';
import { ThreadBanners } from './ThreadBanners';
import { ThreadGuard } from './ThreadGuard';
import { ThreadHeader, type ThreadHeaderOptions } from './ThreadHeader';
import { ThreadOfflineState } from './ThreadUnavailable';

const CHAT_COLUMN_WIDTH = 320;

interface ThreadLayoutProps extends ThreadHeaderOptions {
  threadId: string;
  background?: 'background' | 'surface';
  /** Shows the last message in a bar under the content, unless the chat is a column. */
  isChatPreviewVisible?: boolean;
  /** Replaces the default loading state. */
  skeleton?: ReactNode;
  /** Rendered once the thread's content has loaded. */
  children: ReactNode;
}

/** The screen around every thread type: header, menu, banners, load states and chat. */
export function ThreadLayout(props: ThreadLayoutProps): ReactElement {
  return (
    <ThreadGuard threadId={props.threadId}>
      {(item) => <OpenThreadLayout {...props} item={item} />}
    </ThreadGuard>
  );
}

function useTargetMessageId(): string | undefined {
  const { target } = (useRoute().params ?? {}) as { target?: ThreadTarget };
  return target?.collection === 'messages' ? target.id : undefined;
}

function OpenThreadLayout({
  threadId,
  item,
  background,
  isChatPreviewVisible = false,
  skeleton = <Skeleton variant={background === 'surface' ? 'text' : 'rows'} />,
  children,
  ...headerOptions
}: ThreadLayoutProps & { item: InboxItem }): ReactElement {
  const { t } = useTranslation('thread');
  const styles = useStyles(createStyles);
  const loadState = useLoadState(threadId);
  const targetMessageId = useTargetMessageId();
  const hasSideChat = item.thread.type !== 'chat';
  const isChatDocked = useColumnCount() === 3 && hasSideChat;
  const [isChatOpen, setIsChatOpen] = useState(targetMessageId !== undefined);
  const openChat = (): void => setIsChatOpen(true);
  useMarkViewed(item.membership);

  return (
    <Screen
      background={background}
      header={
        <ThreadHeader
          item={item}
          isChatDocked={isChatDocked}
          onOpenChat={openChat}
          {...headerOptions}
        />
      }
    >
      <View style={styles.columns}>
        <View style={styles.content}>
          <ThreadBanners item={item} />
          <View style={styles.content}>
            {loadState === 'ready' && children}
            {loadState === 'loading' && skeleton}
            {loadState === 'unavailable' && <ThreadOfflineState />}
          </View>
          {hasSideChat && !isChatDocked && (
            <ChatSheet
              threadId={threadId}
              targetMessageId={targetMessageId}
              isOpen={isChatOpen}
              isPreviewVisible={isChatPreviewVisible}
              onOpen={openChat}
              onClose={() => setIsChatOpen(false)}
            />
          )}
        </View>
        {isChatDocked && (
          <View role="complementary" aria-label={t('actions.chat')} style={styles.chatColumn}>
            <Text role="heading" variant="rowTitle" style={styles.chatTitle}>
              {t('actions.chat')}
            </Text>
            <ChatPanel threadId={threadId} targetMessageId={targetMessageId} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  chatColumn: {
    width: CHAT_COLUMN_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  chatTitle: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
