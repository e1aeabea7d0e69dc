import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Header, IconButton, type SheetAction } from '../../components/common';
import { hasPermission } from '../../domain/permissions';
import { useThreadStatus } from '../../hooks/thread/useThreadStatus';
import type { InboxItem } from '../../sync/types';
import { ThreadActionDialog } from './ThreadActionDialog';
import { useThreadChat } from './ThreadChatContext';
import { ThreadMenu } from './ThreadMenu';

// Below this width, buttons that the menu repeats give their space to the title.
const NARROW_WIDTH = 360;

type HeaderAction = 'share' | 'members' | 'history' | 'chat' | ReactElement | false;

export interface ThreadHeaderOptions {
  /** Buttons before the menu button: the name of a common one, or an element with a key. */
  actions?: readonly HeaderAction[];
  /** Listed first in the menu. */
  menuActions?: readonly (SheetAction | false)[];
  /** The name of embedded content, which replaces the thread's title. */
  title?: string;
  /** Replaces the sync state. */
  subtitle?: string;
}

export function ThreadHeader({
  item,
  actions = ['share', 'chat'],
  menuActions,
  title,
  subtitle,
}: ThreadHeaderOptions & { item: InboxItem }): ReactElement {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const status = useThreadStatus(item);
  const { isChatDocked, openChat } = useThreadChat();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const threadId = item.thread.id;
  const isEmbedded = title !== undefined;
  const canRename = !isEmbedded && hasPermission(item.membership, 'edit');

  function renderAction(action: HeaderAction): ReactNode {
    switch (action) {
      case 'share':
      case 'members':
        return (
          <IconButton
            key={action}
            icon={action === 'share' ? 'account-plus-outline' : 'account-multiple-outline'}
            label={t(`actions.${action}`)}
            onPress={() => navigation.navigate('Members', { threadId })}
          />
        );
      case 'history':
        return (
          !isNarrow && (
            <IconButton
              key={action}
              icon="history"
              label={t('actions.history')}
              onPress={() => navigation.navigate('History', { threadId })}
            />
          )
        );
      case 'chat':
        return (
          !isChatDocked && (
            <IconButton
              key={action}
              icon="forum-outline"
              label={t('actions.chat')}
              badgeCount={item.unreadMessageCount}
              onPress={openChat}
            />
          )
        );
      default:
        return action;
    }
  }

  return (
    <>
      <Header
        title={title ?? item.thread.title}
        subtitle={subtitle ?? status.text}
        subtitleIcon={subtitle === undefined ? status.icon : undefined}
        titleAction={
          canRename ? { label: t('actions.rename'), onPress: () => setIsRenaming(true) } : undefined
        }
        actions={
          <>
            {actions.map(renderAction)}
            <IconButton
              icon="dots-vertical"
              label={t('actions.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ThreadMenu
        threadId={isMenuOpen ? threadId : null}
        extraActions={menuActions}
        isEmbedded={isEmbedded}
        onClose={() => setIsMenuOpen(false)}
        onRemoved={() => navigation.dispatch(StackActions.popToTop())}
      />
      {isRenaming && (
        <ThreadActionDialog
          threadId={threadId}
          action="rename"
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
