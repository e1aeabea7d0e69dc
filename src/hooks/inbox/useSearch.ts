import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { searchThreads, type SearchResult } from '../../services/search/searchThreads';
import type { InboxItem } from '../../sync/types';
import { useSearchIndex } from './useSearchIndex';

interface SearchState {
  /** The results of an earlier query stay until the new ones arrive. */
  results: SearchResult[];
  /** The query that `results` belong to. */
  resultQuery: string;
  status: 'searching' | 'done' | 'failed';
}

export interface Search extends SearchState {
  retrySearch: () => void;
}

const IDLE_STATE: SearchState = { results: [], resultQuery: '', status: 'done' };

/** Searches `items`. Indexing starts when the search field gets focus, before the user has typed. */
export function useSearch(
  query: string,
  items: readonly InboxItem[],
  isFieldFocused: boolean,
): Search {
  const index = useSearchIndex();
  const isScreenFocused = useIsFocused();
  const isActive = isFieldFocused || query !== '';
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState(IDLE_STATE);
  if (query === '' && state.resultQuery !== '') setState(IDLE_STATE);

  useEffect(() => {
    // Behind an opened result, each edit would read its thread again.
    if (!isActive || !isScreenFocused) return;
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
  }, [query, items, index, isActive, isScreenFocused, retryCount]);

  function retrySearch(): void {
    setState(IDLE_STATE);
    setRetryCount((count) => count + 1);
  }

  const status = state.resultQuery === query ? state.status : 'searching';
  return { ...state, status, retrySearch };
}
