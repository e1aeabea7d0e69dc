import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Skeleton } from '../../components/common';
import { InboxList } from '../../components/inbox/InboxList';
import { SearchResultCard } from '../../components/inbox/SearchResultCard';
import { useInboxCriteria } from '../../context/InboxContext';
import { createExcerpt } from '../../domain/text';
import type { Search } from '../../hooks/inbox/useSearch';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { OpenThread } from '../../hooks/useOpenThread';
import type { SearchResult } from '../../services/search/searchThreads';

interface SearchResultsProps {
  search: Search;
  /** True while the content of some searched thread has not been fetched. */
  isIncomplete: boolean;
  onOpen: OpenThread;
}

export function SearchResults({ search, isIncomplete, onOpen }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const { query, filter, setQuery, setFilter } = useInboxCriteria();
  const { results, resultQuery, status, retrySearch } = search;
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useAndroidBack(() => setQuery(''));
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resultQuery]);

  if (results.length > 0) {
    return (
      <InboxList
        ref={listRef}
        data={results}
        keyExtractor={({ thread }) => thread.id}
        ListFooterComponent={
          status === 'searching' ? <Skeleton count={1} style={styles.footer} /> : null
        }
        renderItem={({ item }) => <SearchResultCard result={item} onOpen={onOpen} />}
      />
    );
  }
  if (status === 'searching') return <Skeleton count={2} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('search.failed')}
        message={t('search.failedHint')}
        action={{ label: t('common:retry'), onPress: retrySearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('search.noResults', { query: createExcerpt(query) })}
      message={t(isIncomplete ? 'search.incompleteHint' : 'search.noResultsHint')}
      secondaryAction={
        filter === 'all'
          ? undefined
          : { label: t('search.clearFilter'), onPress: () => setFilter('all') }
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: 0 } });
