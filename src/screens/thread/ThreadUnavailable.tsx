import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, OfflineState, Screen, Skeleton } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import { useInbox, useIsOnline } from '../../hooks/sync';
import { UnsavedWorkBanners } from './UnsavedWorkBanners';

// A thread that was just shared or imported can reach the Inbox shortly after its link is opened.
const ARRIVAL_TIMEOUT_MS = 1500;

export function ThreadOfflineState(): ReactElement {
  const { t } = useTranslation('thread');
  return <OfflineState title={t('unavailable.title')} message={t('unavailable.message')} />;
}

interface ThreadUnavailableProps {
  threadId: string;
  /** Set when the user lost access while the thread was open. */
  lastTitle?: string;
}

/** The screen for a thread that is not in the user's Inbox. */
export function ThreadUnavailable({ threadId, lastTitle }: ThreadUnavailableProps): ReactElement {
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
    const cause = lastTitle === undefined ? 'noAccess' : 'lostAccess';
    if (cause === 'noAccess' && !isOnline) return <ThreadOfflineState />;
    if (cause === 'noAccess' && isLoading) return <Skeleton variant="text" />;
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`, { email: user.email })}
        action={{
          label: t('noAccess.action'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' })),
        }}
      />
    );
  }

  const title =
    deletedThread?.title ?? lastTitle ?? t(isLoading ? 'common:loading' : 'noAccess.header');
  return (
    <Screen header={<Header title={title} />}>
      <UnsavedWorkBanners threadId={threadId} />
      {renderState()}
    </Screen>
  );
}
