import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useInboxCriteria } from '../../context/InboxContext';
import { useSession } from '../../context/SessionContext';
import { parseCellId } from '../../domain/ids';
import type { InboxItem } from '../../sync/types';
import { getFirstName } from '../../domain/names';
import { useInbox } from '../sync';
import { useOpenThread, type OpenThread } from '../useOpenThread';
import { useUnreadThreadCount } from './useUnreadThreadCount';

interface InboxScreenState {
  isLoaded: boolean;
  /** The threads that pass the type filter. */
  items: readonly InboxItem[];
  subtitle: string;
  openItem: OpenThread;
}

export function useInboxScreen(): InboxScreenState {
  const { t } = useTranslation(['inbox', 'common']);
  const { user, syncClient } = useSession();
  const { isLoaded, items: allItems } = useInbox();
  const { filter } = useInboxCriteria();
  const unreadCount = useUnreadThreadCount();
  const navigation = useNavigation();
  const openThread = useOpenThread();

  const items = useMemo(
    () => allItems.filter(({ thread }) => filter === 'all' || thread.type === filter),
    [allItems, filter],
  );

  function getSubtitle(): string {
    if (allItems.length === 0) return t('welcome', { name: getFirstName(user.displayName) });
    return unreadCount > 0 ? t('common:unreadCount', { count: unreadCount }) : t('caughtUp');
  }

  const openItem = useCallback<OpenThread>(
    (threadId, target) => {
      Keyboard.dismiss();
      const type = syncClient.inbox.getState().itemsById.get(threadId)?.thread.type;
      if (type !== 'document' || target?.collection !== 'cells')
        return openThread(threadId, target);
      const { sheetId } = parseCellId(target.id);
      navigation.dispatch(StackActions.push('EmbeddedSheet', { threadId, sheetId, target }));
    },
    [navigation, openThread, syncClient],
  );

  return { isLoaded, items, subtitle: getSubtitle(), openItem };
}
