import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen, Skeleton } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useInbox, useIsOnline } from '../../hooks/sync';
import { UnsavedWorkBanners } from './UnsavedWorkBanners';

export function ThreadOfflineState(): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    />
  );
}

/** The screen for a thread that is not in the user's Inbox. */
export function ThreadUnavailable({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const { isLoaded, trash } = useInbox();
  const isOnline = useIsOnline();
  const deletedThread = trash.find((thread) => thread.id === threadId);

  function renderState(): ReactElement {
    if (deletedThread) {
      return (
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title={t('inTrash.title')}
          message={t('inTrash.message')}
          action={{ label: t('inTrash.action'), onPress: () => navigation.navigate('Trash') }}
        />
      );
    }
    if (!isOnline) return <ThreadOfflineState />;
    if (!isLoaded) return <Skeleton variant="text" />;
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('noAccess.title')}
        message={t('noAccess.message', { email: user.email })}
        action={{
          label: t('noAccess.action'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' })),
        }}
      />
    );
  }

  const title = deletedThread?.title ?? t(isLoaded ? 'noAccess.header' : 'common:loading');
  return (
    <Screen header={<Header title={title} />}>
      <UnsavedWorkBanners threadId={threadId} />
      {renderState()}
    </Screen>
  );
}
