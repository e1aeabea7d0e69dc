import { useIsFocused } from '@react-navigation/native';
import { getLocales } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { registerLocale } from '../../domain/spreadsheet/numberFormats';
import { createSearchIndex } from '../../services/search/searchIndex';
import { searchThreads, type SearchResult } from '../../services/search/searchThreads';
import type { InboxItem } from '../../sync/types';

export interface SearchState {
  /** The results of an earlier query stay until the new ones arrive. */
  results: SearchResult[];
  /** The query that `results` belong to. */
  resultQuery: string;
  status: 'searching' | 'done' | 'failed';
}

const IDLE_STATE: SearchState = { results: [], resultQuery: '', status: 'done' };

/**
 * Searches `items`. The threads are read from the moment that the search field has focus, while the
 * user is still typing, and stay in memory until the field is both empty and blurred.
 */
export function useSearch(
  query: string,
  items: readonly InboxItem[],
  isFieldFocused: boolean,
): SearchState {
  const { syncClient } = useSession();
  const isScreenFocused = useIsFocused();
  const isActive = isFieldFocused || query !== '';
  const index = useMemo(
    () => (isActive ? createSearchIndex(syncClient, registerLocale(getLocales()[0])) : null),
    [isActive, syncClient],
  );
  const [state, setState] = useState(IDLE_STATE);
  if (query === '' && state.resultQuery !== '') setState(IDLE_STATE);

  useEffect(() => {
    // Behind an opened result, each edit would read its thread again.
    if (!index || !isScreenFocused) return;
    const controller = new AbortController();
    const { signal } = controller;

    function publishResults(results: SearchResult[], status: SearchState['status']): void {
      if (signal.aborted || query === '') return;
      // Partial results of a repeated search would shorten the list under the user's finger.
      setState((current) => {
        const isRepeated = current.resultQuery === query && current.status === 'done';
        return isRepeated && status === 'searching'
          ? current
          : { results, status, resultQuery: query };
      });
    }

    const onProgress = (results: SearchResult[]): void => publishResults(results, 'searching');
    searchThreads(query, items, { index, signal, onProgress }).then(
      (results) => publishResults(results, 'done'),
      () => publishResults([], 'failed'),
    );
    return () => controller.abort();
  }, [query, items, index, isScreenFocused]);

  return state.resultQuery === query ? state : { ...state, status: 'searching' };
}
