import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageContext } from '../../components/chat/MessageBody';
import { MessageList, type MessageListHandle } from '../../components/chat/MessageList';
import { EmptyState, Skeleton } from '../../components/common';
import type { Message } from '../../domain/entities';
import { useMarkRead } from '../../hooks/chat/useMarkRead';
import { useMessages } from '../../hooks/chat/useMessages';
import { useMemberProfiles } from '../../hooks/members/useMemberProfiles';
import { useInbox, useLoadState, useThread } from '../../hooks/sync';
import { useOpenThread } from '../../hooks/useOpenThread';
import { defineStyles, useStyles } from '../../styles/theme';
import type { InboxItem } from '../../sync/types';
import { ChatComposer } from '../chat/ChatComposer';
import { MessageMenu } from '../chat/MessageMenu';
import { ThreadOfflineState } from './ThreadUnavailable';

interface ChatPanelProps {
  threadId: string;
  targetMessageId?: string;
}

/** The chat of any thread: the whole of a group chat, and the sheet or column beside the others. */
export function ChatPanel({ threadId, targetMessageId }: ChatPanelProps): ReactElement {
  const item = useThread(threadId);
  const loadState = useLoadState(threadId);
  if (loadState === 'unavailable') return <ThreadOfflineState />;
  if (!item || loadState === 'loading') return <Skeleton variant="messages" />;
  return <Conversation item={item} targetMessageId={targetMessageId} />;
}

function Conversation({
  item: { membership, unreadMessageCount },
  targetMessageId,
}: {
  item: InboxItem;
  targetMessageId?: string;
}): ReactElement {
  const { threadId, userId } = membership;
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  const { itemsById } = useInbox();
  const openThread = useOpenThread();
  const members = useMemberProfiles(threadId);
  const { rows, olderState, loadOlder } = useMessages(membership);
  const listRef = useRef<MessageListHandle>(null);
  const [lastVisibleId, setLastVisibleId] = useState<string>();
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  useMarkRead(membership, rows, lastVisibleId);

  const context = useMemo<MessageContext>(
    () => ({
      userId,
      members,
      getKnownThread: (linkedThreadId) => itemsById.get(linkedThreadId)?.thread,
      onOpenThread: openThread,
      onOpenMenu: setMenuMessage,
    }),
    [itemsById, members, openThread, userId],
  );

  return (
    <View style={styles.panel}>
      {rows.length === 0 ? (
        <EmptyState
          icon="forum-outline"
          tone="chat"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <MessageList
          ref={listRef}
          rows={rows}
          context={context}
          targetMessageId={targetMessageId}
          unreadCount={unreadMessageCount}
          olderState={olderState}
          onLoadOlder={loadOlder}
          onLastVisibleChange={setLastVisibleId}
        />
      )}
      <ChatComposer
        threadId={threadId}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
        onSent={() => listRef.current?.scrollToLatest()}
      />
      <MessageMenu
        threadId={threadId}
        message={menuMessage}
        onEdit={setEditedMessage}
        onClose={() => setMenuMessage(null)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.background },
}));
