import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen, Skeleton } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useInbox, useIsOnline } from '../../hooks/sync';
import { UnsavedWorkBanners } from './UnsavedWorkBanners';

// A thread that was just shared or imported can reach the Inbox shortly after its link is opened.
const ARRIVAL_TIMEOUT_MS = 1500;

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
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isLoading = isOnline && (!isLoaded || !hasTimedOut);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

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
    if (isLoading) return <Skeleton variant="text" />;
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

  const title = deletedThread?.title ?? t(isLoading ? 'common:loading' : 'noAccess.header');
  return (
    <Screen header={<Header title={title} />}>
      <UnsavedWorkBanners threadId={threadId} />
      {renderState()}
    </Screen>
  );
}
