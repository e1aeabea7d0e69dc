import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../components/common';
import { InboxList } from '../../components/inbox/InboxList';
import { SearchResultCard } from '../../components/inbox/SearchResultCard';
import { useInboxCriteria } from '../../context/InboxContext';
import { createExcerpt } from '../../domain/text';
import { useSearch } from '../../hooks/inbox/useSearch';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { OpenThread } from '../../hooks/useOpenThread';
import type { InboxItem } from '../../sync/types';

interface SearchResultsProps {
  items: readonly InboxItem[];
  onOpen: OpenThread;
}

export function SearchResults({ items, onOpen }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { query, filter, setQuery, setFilter } = useInboxCriteria();
  const { results, status } = useSearch(query, items);
  useAndroidBack(() => setQuery(''));

  if (results.length > 0) {
    return (
      <InboxList
        data={results}
        keyExtractor={({ thread }) => thread.id}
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
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('search.noResults', { query: createExcerpt(query) })}
      message={t('search.noResultsHint')}
      secondaryAction={
        filter === 'all'
          ? undefined
          : { label: t('search.clearFilter'), onPress: () => setFilter('all') }
      }
    />
  );
}
