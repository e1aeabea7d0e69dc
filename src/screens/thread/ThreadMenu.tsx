import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/common';
import { EXPORT_FORMATS_BY_THREAD_TYPE } from '../../domain/export/formats';
import { hasPermission } from '../../domain/permissions';
import { useThread } from '../../hooks/sync';
import { useThreadActions } from '../../hooks/thread/useThreadActions';
import { ExportSheet } from './ExportSheet';
import { ThreadActionDialog, type ThreadAction } from './ThreadActionDialog';
import { getMembersLink, HISTORY_LINK } from './threadScreenLinks';

interface ThreadMenuProps {
  /** The thread whose menu is open, or null while it is closed. */
  threadId: string | null;
  /** Listed before the common actions. */
  extraActions?: readonly (SheetAction | false)[];
  /** Omits Rename, Leave and Delete, which would appear to apply to the embedded content. */
  isEmbedded?: boolean;
  onClose: () => void;
  /** Called after the user left or deleted the thread. */
  onRemoved?: () => void;
}

type MenuDialog = { threadId: string; action: ThreadAction | 'export' };

/** A thread's menu. It stays mounted while closed, since its dialogs outlive the menu itself. */
export function ThreadMenu({
  threadId,
  extraActions = [],
  isEmbedded = false,
  onClose,
  onRemoved,
}: ThreadMenuProps): ReactElement {
  const [dialog, setDialog] = useState<MenuDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      {threadId !== null && (
        <ThreadActionSheet
          threadId={threadId}
          extraActions={extraActions}
          isEmbedded={isEmbedded}
          onSelect={(action) => setDialog({ threadId, action })}
          onClose={onClose}
        />
      )}
      {dialog?.action === 'export' && (
        <ExportSheet threadId={dialog.threadId} onClose={closeDialog} />
      )}
      {dialog && dialog.action !== 'export' && (
        <ThreadActionDialog
          threadId={dialog.threadId}
          action={dialog.action}
          onClose={closeDialog}
          onRemoved={onRemoved}
        />
      )}
    </>
  );
}

interface ThreadActionSheetProps {
  threadId: string;
  extraActions: readonly (SheetAction | false)[];
  isEmbedded: boolean;
  onSelect: (action: MenuDialog['action']) => void;
  onClose: () => void;
}

function ThreadActionSheet({
  threadId,
  extraActions,
  isEmbedded,
  onSelect,
  onClose,
}: ThreadActionSheetProps): ReactElement | null {
  const { t } = useTranslation(['thread', 'common']);
  const navigation = useNavigation();
  const item = useThread(threadId);
  const { setMuted, copyLink } = useThreadActions(threadId);
  if (!item) return null;

  const { thread, membership } = item;
  const { isMuted } = membership;
  const links = [getMembersLink(item), ...(thread.type === 'chat' ? [] : [HISTORY_LINK])];
  const canExport = EXPORT_FORMATS_BY_THREAD_TYPE[thread.type].length > 0;

  return (
    <ActionSheet
      title={thread.title}
      subtitle={t(`common:threadType.${thread.type}`)}
      onClose={onClose}
      actions={[
        ...extraActions,
        !isEmbedded &&
          hasPermission(membership, 'edit') && {
            icon: 'pencil-outline',
            label: t('actions.rename'),
            onPress: () => onSelect('rename'),
          },
        ...links.map(({ name, icon, route }) => ({
          icon,
          label: t(`actions.${name}`),
          onPress: () => navigation.navigate(route, { threadId }),
        })),
        canExport && {
          icon: 'export-variant',
          label: t('actions.export'),
          onPress: () => onSelect('export'),
        },
        {
          icon: isMuted ? 'bell-outline' : 'bell-off-outline',
          label: t(isMuted ? 'actions.unmute' : 'actions.mute'),
          onPress: () => setMuted(!isMuted),
        },
        { icon: 'link-variant', label: t('actions.copyLink'), onPress: copyLink },
        !isEmbedded && {
          icon: 'exit-to-app',
          label: t('actions.leave'),
          isDestructive: true,
          onPress: () => onSelect('leave'),
        },
        !isEmbedded &&
          hasPermission(membership, 'manage') && {
            icon: 'trash-can-outline',
            label: t('actions.delete'),
            isDestructive: true,
            onPress: () => onSelect('delete'),
          },
      ]}
    />
  );
}
