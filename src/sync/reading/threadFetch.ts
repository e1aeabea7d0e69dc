import {
  CONTENT_COLLECTIONS,
  type ChangeLogEntry,
  type ContentCollectionName,
  type EntityRecord,
  type Message,
  type Thread,
} from '../../domain/entities';
import type { ChangesQuery, PageQuery } from '../ports';
import {
  getChangesStart,
  getWindowTime,
  isWindowed,
  setWindowStart,
  WINDOW_SIZE,
  type Cursor,
} from '../replica/cursor';
import type { WindowedCollectionName } from '../types';
import type { ReadingContext } from './readingContext';

// More than one batch, whose entries can share a time, so that each page reaches further back.
const OLDER_PAGE_SIZE = 250;

/** Where the window starts after a page: at its oldest entity, or at 0 if no page follows. */
function findWindowStart(page: readonly EntityRecord[], limit: number): number {
  if (page.length < limit) return 0;
  return Math.min(...page.map(({ entity }) => getWindowTime(entity as Message | ChangeLogEntry)));
}

function createQuery(
  threadId: string,
  collection: ContentCollectionName,
  cursor: Cursor | null,
): ChangesQuery | PageQuery {
  if (!cursor && isWindowed(collection)) {
    return { kind: 'page', threadId, collection, until: null, limit: WINDOW_SIZE };
  }
  return { kind: 'changes', threadId, collection, since: cursor ? getChangesStart(cursor) : 0 };
}

/** Fetches what changed since the thread's cursor, or all of it, and advances the cursor. */
export function fetchThread(context: ReadingContext, thread: Thread): Promise<void> {
  const { transport, connection, inbox, cache } = context;
  return cache.runWithThread(thread.id, async ({ replica, updateDigest }) => {
    const generation = replica.getGeneration();
    const startCursor = replica.getCursor();
    // Both are times on the server's clock that had passed before the read began.
    const syncedAt = Math.max(connection.getServerTime(), thread.updatedAt);
    const pages = await Promise.all(
      CONTENT_COLLECTIONS[thread.type].map((collection) =>
        transport.fetchRecords(createQuery(thread.id, collection, startCursor)),
      ),
    );
    if (replica.getGeneration() !== generation || !inbox.getReadableThread(thread.id)) return;

    const records = pages.flat();
    const findFirstWindowStart = (collection: WindowedCollectionName): number =>
      findWindowStart(
        records.filter((record) => record.collection === collection),
        WINDOW_SIZE,
      );
    const windowStarts = replica.getCursor()?.windowStarts ?? {
      messages: findFirstWindowStart('messages'),
      changeLog: findFirstWindowStart('changeLog'),
    };
    replica.merge(records);
    replica.setCursor({ syncedAt, threadVersion: thread.version, windowStarts });
    // This schedules the Inbox's write ahead of the cursor's.
    updateDigest();
    await replica.persist();
  });
}

export function fetchOlderPage(
  { transport, cache }: ReadingContext,
  threadId: string,
  collection: WindowedCollectionName,
): Promise<void> {
  return cache.runWithThread(threadId, async ({ replica }) => {
    const until = replica.getCursor()?.windowStarts[collection];
    if (!until) return;
    const limit = OLDER_PAGE_SIZE;
    const page = await transport.fetchRecords({ kind: 'page', threadId, collection, until, limit });
    const cursor = replica.getCursor();
    // If the window moved meanwhile, the page no longer adjoins it.
    if (cursor?.windowStarts[collection] !== until) return;
    replica.merge(page);
    replica.setCursor(setWindowStart(cursor, collection, findWindowStart(page, limit)));
    await replica.persist();
  });
}
