import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common';
import { useSessionActions } from '../../context/SessionContext';
import { useUnsentChanges } from '../../hooks/settings/useUnsentChanges';

/** Its warning disappears once the last change is sent. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { signOut } = useSessionActions();
  const unsentChanges = useUnsentChanges();
  const totalCount = unsentChanges.reduce((sum, { count }) => sum + count, 0);
  const summary = unsentChanges
    .map(({ kind, count }) => t(`signOut.unsent.kinds.${kind}`, { count }))
    .join(', ');

  const content =
    totalCount === 0
      ? {
          title: t('signOut.title'),
          message: t('signOut.message'),
          confirmLabel: t('signOut.action'),
        }
      : {
          title: t('signOut.unsent.title', { count: totalCount }),
          message: t('signOut.unsent.message', { count: totalCount, summary }),
          confirmLabel: t('signOut.unsent.action'),
          cancelLabel: t('signOut.unsent.stay'),
          isDestructive: true,
        };
  return <ConfirmDialog {...content} onConfirm={signOut} onClose={onClose} />;
}
