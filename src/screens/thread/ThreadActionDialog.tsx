import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, PromptDialog } from '../../components/common';
import { findSuccessor, TRASH_RETENTION_DAYS } from '../../domain/api';
import { LIMITS } from '../../domain/limits';
import { useMembers, useThread } from '../../hooks/sync';
import { useThreadActions } from '../../hooks/thread/useThreadActions';
import { useThreadRemoval, type RemovalAction } from '../../hooks/thread/useThreadRemoval';
import type { InboxItem } from '../../sync/types';

export type ThreadAction = 'rename' | RemovalAction;

interface ThreadActionDialogProps {
  threadId: string;
  action: ThreadAction;
  onClose: () => void;
  /** Called after the user left or deleted the thread. */
  onRemoved?: () => void;
}

export function ThreadActionDialog({
  threadId,
  action,
  onClose,
  onRemoved,
}: ThreadActionDialogProps): ReactElement | null {
  const { t } = useTranslation('thread');
  const item = useThread(threadId);
  const { renameThread } = useThreadActions(threadId);
  if (!item) return null;
  if (action !== 'rename')
    return <RemovalDialog item={item} action={action} onClose={onClose} onRemoved={onRemoved} />;
  return (
    <PromptDialog
      title={t('actions.rename')}
      label={t('rename.label')}
      initialValue={item.thread.title}
      lengthLimit={LIMITS.titleLength}
      onSubmit={renameThread}
      onClose={onClose}
    />
  );
}

interface RemovalDialogProps extends Pick<ThreadActionDialogProps, 'onClose' | 'onRemoved'> {
  item: InboxItem;
  action: RemovalAction;
}

function RemovalDialog({
  item: { thread, membership },
  action,
  onClose,
  onRemoved,
}: RemovalDialogProps): ReactElement {
  const { t } = useTranslation('thread');
  const successor = findSuccessor(useMembers(thread.id));
  const { isRemoving, error, removeThread, cancelRemoval } = useThreadRemoval(
    thread,
    action,
    () => {
      onClose();
      onRemoved?.();
    },
  );

  function getMessage(): string {
    if (action === 'delete') return t('delete.message', { days: TRASH_RETENTION_DAYS });
    if (membership.role !== 'owner') return t('leave.member');
    if (thread.memberIds.length === 1) return t('leave.lastMember');
    return t('leave.successor', { name: successor?.displayName ?? t('leave.unknownSuccessor') });
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t(`${action}.title`, { title: thread.title })}
      message={getMessage()}
      confirmLabel={t(`actions.${action}`)}
      isLoading={isRemoving}
      error={error}
      onConfirm={removeThread}
      onClose={() => {
        cancelRemoval();
        onClose();
      }}
    />
  );
}
