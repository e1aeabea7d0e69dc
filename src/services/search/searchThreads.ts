import type { Thread } from '../../domain/entities';
import { matchesTerms, normalizeText, parseTerms } from '../../domain/search';
import type { InboxItem } from '../../sync/types';
import type { SearchEntry } from './searchEntries';
import type { SearchIndex } from './searchIndex';
import { startTimeSlice } from './timeSlice';

export const MAX_MATCHES_PER_THREAD = 20;

export interface SearchResult {
  thread: Thread;
  /** The normalized words of the query. */
  terms: readonly string[];
  isTitleMatch: boolean;
  /** The first `MAX_MATCHES_PER_THREAD` of `matchCount`. */
  matches: readonly SearchEntry[];
  matchCount: number;
}

interface SearchOptions {
  index: SearchIndex;
  signal: AbortSignal;
  /** Receives the results so far during a long search. Later results only follow them. */
  onProgress: (results: SearchResult[]) => void;
}

/**
 * Searches the locally stored content of `items` for passages that hold every word of `query`.
 * Title matches come first, and otherwise the results keep the order of `items`. A blank `query`
 * matches nothing, but still fills the index.
 */
export async function searchThreads(
  query: string,
  items: readonly InboxItem[],
  { index, signal, onProgress }: SearchOptions,
): Promise<SearchResult[]> {
  const terms = parseTerms(query);
  const isMatch = (normalizedText: string): boolean =>
    terms.length > 0 && matchesTerms(normalizedText, terms);
  const titleMatches = new Set(items.filter(({ thread }) => isMatch(normalizeText(thread.title))));
  const results: SearchResult[] = [];
  let reportedCount = 0;
  const slice = startTimeSlice();

  for (const item of new Set([...titleMatches, ...items])) {
    const entries = await index.loadEntries(item);
    if (signal.aborted) break;
    const matches = entries.filter((entry) => isMatch(entry.normalizedText));
    const isTitleMatch = titleMatches.has(item);
    if (isTitleMatch || matches.length > 0) {
      results.push({
        thread: item.thread,
        terms,
        isTitleMatch,
        matches: matches.slice(0, MAX_MATCHES_PER_THREAD),
        matchCount: matches.length,
      });
    }

    if (!slice.isExpired()) continue;
    // Each report renders the list, so reports get rarer as the results fill more screens.
    if (results.length >= Math.max(1, 2 * reportedCount)) {
      reportedCount = results.length;
      onProgress([...results]);
    }
    await slice.waitForNext();
  }
  return results;
}
