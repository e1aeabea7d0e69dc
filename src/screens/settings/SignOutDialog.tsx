import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common';
import { useSessionActions } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/sync';

/** Follows the queue, so that the warning disappears once the last edit is sent. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut } = useSessionActions();
  const { pendingCount, refusedEdits } = useSyncStatus();
  const unsentCount = pendingCount + refusedEdits.length;
  const hasUnsentEdits = unsentCount > 0;
  return (
    <ConfirmDialog
      isDestructive={hasUnsentEdits}
      title={hasUnsentEdits ? t('signOut.unsentTitle', { count: unsentCount }) : t('signOut.title')}
      message={t(hasUnsentEdits ? 'signOut.unsentMessage' : 'signOut.message')}
      confirmLabel={t(hasUnsentEdits ? 'signOut.unsentAction' : 'signOut.action')}
      cancelLabel={hasUnsentEdits ? t('signOut.stay') : undefined}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
