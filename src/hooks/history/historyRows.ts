import { startOfDay } from 'date-fns';

import { isLive, type ChangeLogEntry, type Comment } from '../../domain/entities';
import { parseCellId } from '../../domain/ids';
import type { ThreadView } from '../../sync/types';

const BULK_INTERVAL_MS = 10_000;

type CommentCollection = 'blockComments' | 'cellComments';

export type HistoryRow = { key: string } & (
  | { type: 'commentsLabel'; count: number }
  | { type: 'comment'; collection: CommentCollection; comment: Comment }
  | { type: 'dayLabel'; time: number }
  /** The changes of one day share a card. */
  | { type: 'change'; entry: ChangeLogEntry; isFirst: boolean; isLast: boolean }
);

function listCommentRows(view: ThreadView): HistoryRow[] {
  const rows = (['blockComments', 'cellComments'] as const)
    .flatMap((collection) =>
      view
        .listEntities(collection)
        .filter((comment) => isLive(comment) && !comment.resolved)
        .map((comment) => ({ type: 'comment' as const, key: comment.id, collection, comment })),
    )
    .sort((left, right) => right.comment.createdAt - left.comment.createdAt);
  return rows.length > 0
    ? [{ type: 'commentsLabel', key: 'comments', count: rows.length }, ...rows]
    : [];
}

function getBulkKey({ kind, targetCollection, targetId }: ChangeLogEntry): string {
  const sheetId = targetCollection === 'cells' ? parseCellId(targetId).sheetId : '';
  return [kind, targetCollection, sheetId].join('/');
}

function isContinuation(previous: ChangeLogEntry, entry: ChangeLogEntry): boolean {
  return (
    previous.count > 1 &&
    entry.at - previous.at <= BULK_INTERVAL_MS &&
    getBulkKey(entry) === getBulkKey(previous)
  );
}

/** The server groups a bulk action, such as clearing a range, only within each of its batches. */
function mergeBulkEntries(entries: readonly ChangeLogEntry[]): ChangeLogEntry[] {
  const mergedEntries = new Set<ChangeLogEntry>();
  const latestByActorId = new Map<string, ChangeLogEntry>();
  for (const entry of entries) {
    const previous = latestByActorId.get(entry.actorId);
    let mergedEntry = entry;
    if (previous && isContinuation(previous, entry)) {
      const lostValues = previous.lostValues.concat(entry.lostValues);
      mergedEntry = { ...entry, id: previous.id, count: previous.count + entry.count, lostValues };
      mergedEntries.delete(previous);
    }
    mergedEntries.add(mergedEntry);
    latestByActorId.set(entry.actorId, mergedEntry);
  }
  return [...mergedEntries];
}

/** Omits the addition of a spreadsheet's first sheet, which is a part of its creation. */
function listUserEntries(view: ThreadView): ChangeLogEntry[] {
  const entries = view.listEntities('changeLog').filter(isLive);
  const isSpreadsheet = view.getEntity('threads', view.threadId)?.type === 'spreadsheet';
  const creation = entries.find(({ kind }) => kind === 'threadCreated');
  if (!isSpreadsheet || !creation) return entries;
  const firstSheetEntry = entries.find(
    ({ kind, targetCollection, actorId }) =>
      kind === 'added' && targetCollection === 'sheets' && actorId === creation.actorId,
  );
  return entries.filter((entry) => entry !== firstSheetEntry);
}

function listChangeRows(view: ThreadView): HistoryRow[] {
  const entries = mergeBulkEntries(listUserEntries(view)).reverse();
  const days = entries.map((entry) => startOfDay(entry.at).getTime());
  return entries.flatMap((entry, index): HistoryRow[] => {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const row: HistoryRow = { type: 'change', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ type: 'dayLabel', key: `day-${days[index]}`, time: entry.at }, row] : [row];
  });
}

/** Unresolved comments, then changes by day, newest first. */
export function listHistoryRows(view: ThreadView): HistoryRow[] {
  return [...listCommentRows(view), ...listChangeRows(view)];
}
