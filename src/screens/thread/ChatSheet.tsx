import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { ChatPreviewBar } from '../../components/chat/ChatPreviewBar';
import { BottomSheet } from '../../components/common';
import { isLive } from '../../domain/entities';
import { useMemberProfiles } from '../../hooks/members/useMemberProfiles';
import { useEntities, useLoadState, useThread } from '../../hooks/sync';
import { ChatPanel } from './ChatPanel';

interface ChatSheetProps {
  threadId: string;
  targetMessageId?: string;
  isOpen: boolean;
  /** Shows the last message in a bar, which takes space in the layout. */
  isPreviewVisible: boolean;
  onOpen: () => void;
  onClose: () => void;
}

function LastMessagePreview({
  threadId,
  onOpen,
}: Pick<ChatSheetProps, 'threadId' | 'onOpen'>): ReactElement {
  const item = useThread(threadId);
  const isLoaded = useLoadState(threadId) === 'ready';
  const members = useMemberProfiles(threadId);
  const lastMessage = useEntities(threadId, 'messages').filter(isLive).at(-1);
  return (
    <ChatPreviewBar
      isLoaded={isLoaded}
      lastMessage={lastMessage}
      author={members.find((member) => member.userId === lastMessage?.authorId)}
      isOwnMessage={lastMessage?.authorId === item?.membership.userId}
      unreadCount={item?.unreadMessageCount ?? 0}
      onOpen={onOpen}
    />
  );
}

export function ChatSheet({
  threadId,
  targetMessageId,
  isOpen,
  isPreviewVisible,
  onOpen,
  onClose,
}: ChatSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const item = useThread(threadId);
  return (
    <>
      {isPreviewVisible && <LastMessagePreview threadId={threadId} onOpen={onOpen} />}
      {isOpen && (
        <BottomSheet
          title={t('title')}
          subtitle={item?.thread.title}
          height="full"
          onClose={onClose}
        >
          <Divider bold />
          <ChatPanel threadId={threadId} targetMessageId={targetMessageId} />
        </BottomSheet>
      )}
    </>
  );
}
