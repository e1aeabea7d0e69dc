import { normalizeText } from '../../domain/search';
import type { InboxItem, SyncClient } from '../../sync/types';
import { listSearchSections, type SearchEntry } from './searchEntries';
import { startTimeSlice } from './timeSlice';

interface IndexedEntry extends SearchEntry {
  normalizedText: string;
}

/** The normalized text of the threads in the local store, read on demand and kept in memory. */
export interface SearchIndex {
  /** Reads an item once, unless that fails. The sync client replaces it when its thread changes. */
  loadEntries(item: InboxItem): Promise<IndexedEntry[]>;
  clear(): void;
}

/** `locale` formats the numbers and dates in cells. */
export function createSearchIndex(
  syncClient: Pick<SyncClient, 'readThread'>,
  locale: string,
): SearchIndex {
  let entriesByItem = new WeakMap<InboxItem, Promise<IndexedEntry[]>>();

  async function indexThread(threadId: string): Promise<IndexedEntry[]> {
    const sections = await syncClient.readThread(threadId, (view) =>
      listSearchSections(view, locale),
    );
    const entries: IndexedEntry[] = [];
    const slice = startTimeSlice();
    for (const section of sections) {
      for (const { target, text, label } of section) {
        entries.push({ target, text, label, normalizedText: normalizeText(text) });
        if (slice.isExpired()) await slice.waitForNext();
      }
    }
    return entries;
  }

  return {
    loadEntries(item) {
      const cachedEntries = entriesByItem.get(item);
      if (cachedEntries) return cachedEntries;
      const entries = indexThread(item.thread.id);
      entriesByItem.set(item, entries);
      entries.catch(() => entriesByItem.delete(item));
      return entries;
    },
    clear() {
      entriesByItem = new WeakMap();
    },
  };
}
