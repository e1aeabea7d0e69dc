import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/common';
import type { InboxItem } from '../../sync/types';
import { useSyncStatus } from '../sync';
import { useThreadAudience } from './useThreadAudience';

interface ThreadStatus {
  text: string;
  icon?: IconName;
}

/** The line under a thread's title: its sync state and who it is shared with. */
export function useThreadStatus(item: InboxItem): ThreadStatus {
  const { t } = useTranslation(['thread', 'common']);
  const audience = useThreadAudience(item);
  const { isConnectionSlow, isStorageFull, refusedEdits } = useSyncStatus();
  const { thread, membership, pendingCount } = item;
  const hasRefusedEdits = refusedEdits.some(({ threadId }) => threadId === thread.id);
  const appendAudience = (state: string): string => [state, audience].filter(Boolean).join(' · ');

  if (pendingCount > 0 && isConnectionSlow && !isStorageFull) {
    return { icon: 'cloud-clock-outline', text: t('status.slow') };
  }
  // Each message of a chat shows its own sync state.
  if (thread.type === 'chat') return { text: audience ?? t('common:threadType.chat') };
  if (pendingCount > 0) {
    return { icon: 'cloud-upload-outline', text: t('status.pending', { count: pendingCount }) };
  }
  if (membership.role === 'commenter') {
    return { icon: 'comment-outline', text: appendAudience(t('status.readOnly')) };
  }
  if (hasRefusedEdits) return { text: audience ?? t(`common:threadType.${thread.type}`) };
  return { icon: 'cloud-check-outline', text: appendAudience(t('status.saved')) };
}
