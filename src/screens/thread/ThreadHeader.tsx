import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Header, IconButton, type SheetAction } from '../../components/common';
import { hasPermission } from '../../domain/permissions';
import { useThreadStatus } from '../../hooks/thread/useThreadStatus';
import { fontScaleLimits } from '../../styles/theme';
import type { InboxItem } from '../../sync/types';
import { ThreadActionDialog } from './ThreadActionDialog';
import { getMembersLink, HISTORY_LINK } from './threadScreenLinks';
import { ThreadMenu } from './ThreadMenu';

// The menu repeats Share and History, so on a narrow screen they give their space to the title.
const TWO_ACTIONS_MIN_WIDTH = 360;
const ONE_ACTION_MIN_WIDTH = 260;

type HeaderAction = 'share' | 'history' | 'chat' | ReactElement | false;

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

interface ThreadHeaderProps extends ThreadHeaderOptions {
  item: InboxItem;
  /** True when the chat is a column beside the thread, so that it needs no button. */
  isChatDocked: boolean;
  onOpenChat: () => void;
}

export function ThreadHeader({
  item,
  actions = ['share', 'chat'],
  menuActions,
  title,
  subtitle,
  isChatDocked,
  onOpenChat,
}: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const status = useThreadStatus(item);
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.min(fontScale, fontScaleLimits.chrome);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const threadId = item.thread.id;
  const isEmbedded = title !== undefined;
  const canRename = !isEmbedded && hasPermission(item.membership, 'edit');

  function renderAction(action: HeaderAction): ReactNode {
    if (typeof action !== 'string') return action;
    if (action === 'chat') {
      return (
        !isChatDocked && (
          <IconButton
            key={action}
            icon="forum-outline"
            label={t('actions.chat')}
            badgeCount={item.unreadMessageCount}
            onPress={onOpenChat}
          />
        )
      );
    }
    const isSecondary = action === 'history' || actions.includes('chat');
    if (scaledWidth < (isSecondary ? TWO_ACTIONS_MIN_WIDTH : ONE_ACTION_MIN_WIDTH)) return null;
    const { icon, name, route } = action === 'history' ? HISTORY_LINK : getMembersLink(item);
    return (
      <IconButton
        key={action}
        icon={icon}
        label={t(`actions.${name}`)}
        onPress={() => navigation.navigate(route, { threadId })}
      />
    );
  }

  return (
    <>
      <Header
        title={title ?? item.thread.title}
        subtitle={subtitle ?? status.text}
        subtitleIcon={subtitle === undefined ? status.icon : undefined}
        titleAction={
          canRename ? { hint: t('actions.rename'), onPress: () => setIsRenaming(true) } : undefined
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
