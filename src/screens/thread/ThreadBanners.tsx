import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../components/common';
import { useLoadState } from '../../hooks/sync';
import { useConflictNotice } from '../../hooks/thread/useConflictNotice';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useIsOfflineSustained } from '../../hooks/useIsOfflineSustained';
import type { InboxItem } from '../../sync/types';
import { UnsavedWorkBanners } from './UnsavedWorkBanners';

export function ThreadBanners({ item: { thread, membership } }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const isOffline = useIsOfflineSustained();
  const { hasConflict, dismissConflicts } = useConflictNotice(membership);
  const [acknowledgedRole, setAcknowledgedRole] = useState(membership.role);
  const isInboxVisible = useColumnCount() > 1;
  const isUnavailable = useLoadState(thread.id) === 'unavailable';
  const isOfflineShownElsewhere = isInboxVisible || isUnavailable;

  function reviewConflicts(): void {
    dismissConflicts();
    navigation.navigate('History', { threadId: thread.id });
  }

  return (
    <>
      {isOffline && !isOfflineShownElsewhere && (
        <OfflineBanner message={thread.type === 'chat' ? t('banners.offlineChat') : undefined} />
      )}
      {hasConflict && (
        <Banner
          icon="account-edit-outline"
          message={t('banners.conflict')}
          action={{ label: t('banners.review'), onPress: reviewConflicts }}
          onDismiss={dismissConflicts}
        />
      )}
      {membership.role !== acknowledgedRole && (
        <Banner
          tone="document"
          icon="account-key-outline"
          message={t(`banners.role.${membership.role}`)}
          onDismiss={() => setAcknowledgedRole(membership.role)}
        />
      )}
      <UnsavedWorkBanners threadId={thread.id} />
    </>
  );
}
