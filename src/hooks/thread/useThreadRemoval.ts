import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Thread } from '../../domain/entities';
import { deleteThread, leaveThread, restoreThread } from '../../services/members';
import { useOnlineAction } from '../useOnlineAction';

export type RemovalAction = 'leave' | 'delete';

interface ThreadRemoval {
  isRemoving: boolean;
  error: string | null;
  removeThread: () => Promise<void>;
  /** Has no effect once the request has been sent. */
  cancelRemoval: () => void;
}

/** Leaves or deletes `thread`, after its pending edits have reached the server. */
export function useThreadRemoval(
  thread: Thread,
  action: RemovalAction,
  onRemoved: () => void,
): ThreadRemoval {
  const { t } = useTranslation('thread');
  const { firebase } = useDependencies();
  const showSnackbar = useSnackbar();
  const { isRunning, error, runAction, cancelAction } = useOnlineAction();

  async function undoDeletion(): Promise<void> {
    const response = await restoreThread(firebase, thread.id).catch(() => null);
    if (response?.status !== 'done') showSnackbar({ message: t('delete.restoreFailed') });
  }

  async function requestRemoval(): Promise<void> {
    await (action === 'leave' ? leaveThread : deleteThread)(firebase, thread.id);
    showSnackbar({
      message: t(`${action}.done`, { title: thread.title }),
      onUndo: action === 'delete' ? undoDeletion : undefined,
    });
  }

  async function removeThread(): Promise<void> {
    const failure = await runAction(requestRemoval, { threadId: thread.id });
    if (failure === null) onRemoved();
  }

  return { isRemoving: isRunning, error, removeThread, cancelRemoval: cancelAction };
}
