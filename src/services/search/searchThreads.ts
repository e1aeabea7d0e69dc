import type { Thread } from '../../domain/entities';
import type { InboxItem, SyncClient } from '../../sync/types';
import {
  createPassage,
  matchesTerms,
  normalizeText,
  parseTerms,
  type TextSegment,
} from '../../domain/search';
import { listSearchSections, type SearchEntry } from './searchEntries';

export const MAX_MATCHES_PER_THREAD = 20;
const YIELD_INTERVAL_MS = 16;

export interface SearchMatch extends Pick<SearchEntry, 'target' | 'label'> {
  passage: TextSegment[];
}

export interface SearchResult {
  thread: Thread;
  title: TextSegment[];
  isTitleMatch: boolean;
  /** The first `MAX_MATCHES_PER_THREAD` of `matchCount`. */
  matches: SearchMatch[];
  matchCount: number;
}

interface IndexedEntry extends SearchEntry {
  normalizedText: string;
}

/** Normalized text by Inbox item. An item is replaced when its thread changes. */
export type SearchIndex = WeakMap<InboxItem, Promise<IndexedEntry[]>>;

interface SearchOptions {
  syncClient: Pick<SyncClient, 'readThread'>;
  index: SearchIndex;
  /** Formats the numbers and dates in cells. */
  locale: string;
  signal: AbortSignal;
  /** Receives the results so far during a long search. */
  onProgress: (results: SearchResult[]) => void;
}

/** Ends the current task, so that typing and rendering continue. Resolves to the next deadline. */
async function yieldToEventLoop(): Promise<number> {
  await new Promise((resolve) => setTimeout(resolve));
  return Date.now() + YIELD_INTERVAL_MS;
}

async function indexThread(
  threadId: string,
  { syncClient, locale }: SearchOptions,
): Promise<IndexedEntry[]> {
  const sections = await syncClient.readThread(threadId, (view) =>
    listSearchSections(view, locale),
  );
  const entries: IndexedEntry[] = [];
  let deadline = Date.now() + YIELD_INTERVAL_MS;
  for (const section of sections) {
    for (const entry of section) {
      entries.push({ ...entry, normalizedText: normalizeText(entry.text) });
      if (Date.now() > deadline) deadline = await yieldToEventLoop();
    }
  }
  return entries;
}

function loadEntries(item: InboxItem, options: SearchOptions): Promise<IndexedEntry[]> {
  const entries = options.index.get(item) ?? indexThread(item.thread.id, options);
  options.index.set(item, entries);
  return entries;
}

function searchThread(
  thread: Thread,
  entries: IndexedEntry[],
  terms: string[],
): SearchResult | null {
  const isTitleMatch = matchesTerms(normalizeText(thread.title), terms);
  const matchingEntries = entries.filter((entry) => matchesTerms(entry.normalizedText, terms));
  if (!isTitleMatch && matchingEntries.length === 0) return null;
  return {
    thread,
    title: createPassage(thread.title, isTitleMatch ? terms : []),
    isTitleMatch,
    matches: matchingEntries
      .slice(0, MAX_MATCHES_PER_THREAD)
      .map(({ target, label, text }) => ({ target, label, passage: createPassage(text, terms) })),
    matchCount: matchingEntries.length,
  };
}

function rankResults(results: SearchResult[]): SearchResult[] {
  return [
    ...results.filter((result) => result.isTitleMatch),
    ...results.filter((result) => !result.isTitleMatch),
  ];
}

/**
 * Searches the locally stored content of `items` for passages that hold every word of `query`.
 * Title matches come first, and otherwise the results keep the order of `items`.
 */
export async function searchThreads(
  query: string,
  items: readonly InboxItem[],
  options: SearchOptions,
): Promise<SearchResult[]> {
  const terms = parseTerms(query);
  if (terms.length === 0) return [];
  const results: SearchResult[] = [];
  let deadline = Date.now() + YIELD_INTERVAL_MS;

  for (const item of items) {
    const entries = await loadEntries(item, options);
    if (options.signal.aborted) break;
    const result = searchThread(item.thread, entries, terms);
    if (result) results.push(result);

    if (Date.now() > deadline) {
      options.onProgress(rankResults(results));
      deadline = await yieldToEventLoop();
    }
  }
  return rankResults(results);
}
