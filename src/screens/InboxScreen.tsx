import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  OfflineBanner,
  OfflineState,
  Pressable,
  Screen,
  SearchField,
  Skeleton,
  TabHeader,
} from '../components/common';
import { InboxEmptyState } from '../components/inbox/InboxEmptyState';
import { InboxList } from '../components/inbox/InboxList';
import { InboxRow } from '../components/inbox/InboxRow';
import { TypeFilter } from '../components/inbox/TypeFilter';
import { useInboxCriteria } from '../context/InboxContext';
import { useSession } from '../context/SessionContext';
import { useInboxScreen } from '../hooks/inbox/useInboxScreen';
import { useNewThread } from '../hooks/inbox/useNewThread';
import { useSearch } from '../hooks/inbox/useSearch';
import { useColumnCount } from '../hooks/useColumnCount';
import { useIsOfflineSustained } from '../hooks/useIsOfflineSustained';
import { useNow } from '../hooks/useNow';
import { radii } from '../styles/theme';
import { NewThreadSheet } from './inbox/NewThreadSheet';
import { SearchResults } from './inbox/SearchResults';
import { ThreadMenu } from './thread/ThreadMenu';
import { UnsavedWorkBanners } from './thread/UnsavedWorkBanners';

// Below these window heights the title is hidden: always, and during a search, for the keyboard.
const LANDSCAPE_PHONE_HEIGHT = 480;
const SMALL_PHONE_HEIGHT = 700;

interface InboxScreenProps {
  /** The thread that is open beside the Inbox, on a wide screen. */
  selectedThreadId?: string | null;
}

export function InboxScreen({ selectedThreadId = null }: InboxScreenProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { user } = useSession();
  const isOffline = useIsOfflineSustained();
  const { query, filter, setQuery, setFilter } = useInboxCriteria();
  const { isLoaded, items, subtitle, openItem } = useInboxScreen();
  const { createThread, openImport } = useNewThread();
  const [menuThreadId, setMenuThreadId] = useState<string | null>(null);
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const search = useSearch(query, items, isSearchFocused);
  const now = useNow();
  const { height } = useWindowDimensions();
  const isSidebar = useColumnCount() > 1;
  const hasQuery = query.trim() !== '';
  const isLandscapePhone = height < LANDSCAPE_PHONE_HEIGHT;
  const isTitleHidden = isLandscapePhone || (hasQuery && !isSidebar && height < SMALL_PHONE_HEIGHT);

  function renderContent(): ReactElement {
    if (hasQuery) {
      const isIncomplete = !isLoaded || items.some(({ lastEvent }) => lastEvent === null);
      return <SearchResults search={search} isIncomplete={isIncomplete} onOpen={openItem} />;
    }
    if (items.length > 0) {
      return (
        <InboxList
          key={filter}
          data={items}
          keyExtractor={({ thread }) => thread.id}
          renderItem={({ item }) => (
            <InboxRow
              item={item}
              now={now}
              isSelected={item.thread.id === selectedThreadId}
              onOpen={openItem}
              onOpenMenu={setMenuThreadId}
            />
          )}
        />
      );
    }
    if (isLoaded) {
      return (
        <InboxEmptyState
          filter={filter}
          onNew={() => setIsNewSheetOpen(true)}
          onCreate={createThread}
          onImport={openImport}
        />
      );
    }
    if (!isOffline) return <Skeleton />;
    return <OfflineState title={t('unavailable.title')} message={t('unavailable.message')} />;
  }

  const profileButton = (
    <Pressable
      aria-label={t('profile')}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.profileButton}
    >
      <Avatar name={user.displayName} colorKey={user.id} imageUrl={user.avatarUrl} />
    </Pressable>
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={subtitle}
          actions={profileButton}
          isTitleHidden={isTitleHidden}
        >
          <SearchField
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          />
          <TypeFilter
            value={filter}
            isWrapped={isSidebar && !isLandscapePhone}
            onChange={setFilter}
          />
        </TabHeader>
      }
    >
      {isOffline && (isLoaded || items.length > 0) && <OfflineBanner />}
      <UnsavedWorkBanners />
      {renderContent()}
      <ThreadMenu threadId={menuThreadId} onClose={() => setMenuThreadId(null)} />
      {isNewSheetOpen && <NewThreadSheet onClose={() => setIsNewSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ profileButton: { padding: 2, borderRadius: radii.round } });
