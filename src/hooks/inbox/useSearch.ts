import { useIsFocused } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { registerLocale } from '../../domain/spreadsheet/numberFormats';
import {
  searchThreads,
  type SearchIndex,
  type SearchResult,
} from '../../services/search/searchThreads';
import type { InboxItem } from '../../sync/types';

const DEBOUNCE_DELAY_MS = 120;

interface SearchState {
  /** The results of an earlier query stay until the new ones arrive. */
  results: SearchResult[];
  status: 'searching' | 'done' | 'failed';
}

/** Searches `items`. The text that it has read stays in memory until the caller unmounts. */
export function useSearch(query: string, items: readonly InboxItem[]): SearchState {
  const { syncClient } = useSession();
  const [locale] = useState(() => registerLocale(getLocales()[0]));
  const isFocused = useIsFocused();
  const [index] = useState<SearchIndex>(() => new WeakMap());
  const [state, setState] = useState<SearchState & { query: string }>({
    results: [],
    status: 'searching',
    query,
  });

  useEffect(() => {
    // Otherwise each edit to an opened result would read its thread again.
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;

    function publishResults(results: SearchResult[], status: SearchState['status']): void {
      if (signal.aborted) return;
      // Partial results of a repeated search would shorten the list under the user's finger.
      setState((current) => {
        const isRepeated = current.query === query && current.status === 'done';
        return isRepeated && status === 'searching' ? current : { results, status, query };
      });
    }

    const timer = setTimeout(() => {
      const onProgress = (results: SearchResult[]): void => publishResults(results, 'searching');
      searchThreads(query, items, { syncClient, index, locale, signal, onProgress }).then(
        (results) => publishResults(results, 'done'),
        () => publishResults([], 'failed'),
      );
    }, DEBOUNCE_DELAY_MS);

    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [query, items, syncClient, index, locale, isFocused]);

  return { results: state.results, status: state.query === query ? state.status : 'searching' };
}
