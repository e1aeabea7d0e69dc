import { createChange, type Change } from '../../domain/changes';
import { isLive, type ChangeLogEntry } from '../../domain/entities';
import { parseCellId } from '../../domain/ids';
import { formatColumnLabel, listLiveLineIds } from '../../domain/sheetAxis';
import { createExcerpt } from '../../domain/text';
import type { ProjectedThreadView } from '../replica/threadView';
import type { InboxItem, ThreadEvent, ThreadView } from '../types';

const MAX_UNREAD_TIME_COUNT = 100;
const MESSAGE_EXCERPT_LENGTH = 140;

/** What an Inbox row needs from a thread's content, so that the Inbox never loads content. */
export type Digest = Pick<InboxItem, 'lastEvent' | 'taskProgress'> & {
  /** The times of other people's latest messages and changes, to compare with a read position. */
  messageTimes: number[];
  changeTimes: number[];
};

function getMemberName(view: ThreadView, userId: string | null): string {
  return userId === null ? '' : (view.getEntity('memberships', userId)?.displayName ?? '');
}

function getCellLabel(view: ThreadView, { targetCollection, targetId }: Change): string | null {
  const commentedCellId =
    targetCollection === 'cellComments' ? view.getEntity('cellComments', targetId)?.targetId : null;
  const cellId = targetCollection === 'cells' ? targetId : commentedCellId;
  if (!cellId) return null;
  const { sheetId, rowId, columnId } = parseCellId(cellId);
  const sheet = view.getEntity('sheets', sheetId);
  if (!sheet) return null;
  const rowIndex = listLiveLineIds('rows', sheet.rows).indexOf(rowId);
  const columnIndex = listLiveLineIds('columns', sheet.columns).indexOf(columnId);
  return rowIndex < 0 || columnIndex < 0
    ? null
    : `${formatColumnLabel(columnIndex)}${rowIndex + 1}`;
}

/** A spreadsheet's first sheet is part of creating it. */
function isFirstSheet(view: ThreadView, { kind, targetCollection }: Change): boolean {
  const isSpreadsheet = view.getEntity('threads', view.threadId)?.type === 'spreadsheet';
  const isSheetAdded = kind === 'added' && targetCollection === 'sheets';
  return isSpreadsheet && isSheetAdded && view.listEntities('sheets').length === 1;
}

function createChangeEvent(
  view: ThreadView,
  { actorId, at, count, ...details }: Change & Pick<ChangeLogEntry, 'actorId' | 'at' | 'count'>,
): ThreadEvent {
  const { kind, targetCollection, targetId, excerpt, subjectId, role, lineIds } = isFirstSheet(
    view,
    details,
  )
    ? createChange('threadCreated', 'threads', view.threadId)
    : details;
  const change = { kind, targetCollection, targetId, excerpt, subjectId, role, lineIds };
  return {
    type: 'change',
    actorId,
    actorName: getMemberName(view, actorId),
    at,
    count,
    change: { ...change, lostValues: [] },
    subjectName: getMemberName(view, subjectId),
    cellLabel: getCellLabel(view, details),
  };
}

function findPendingChangeEvent(view: ProjectedThreadView, userId: string): ThreadEvent | null {
  const pendingChanges = view.listPendingChanges().sort((left, right) => left.at - right.at);
  const last = pendingChanges.at(-1);
  if (!last) return null;
  const count = pendingChanges.filter(
    ({ change }) =>
      change.kind === last.change.kind && change.targetCollection === last.change.targetCollection,
  ).length;
  return createChangeEvent(view, { ...last.change, actorId: userId, at: last.at, count });
}

function findLastEvent(view: ProjectedThreadView, userId: string): ThreadEvent | null {
  const message = view.listEntities('messages').filter(isLive).at(-1);
  const entry = view.listEntities('changeLog').filter(isLive).at(-1);
  const changeEvent =
    findPendingChangeEvent(view, userId) ?? (entry ? createChangeEvent(view, entry) : null);
  if (!message || (changeEvent && changeEvent.at > message.sentAt)) return changeEvent;
  return {
    type: 'message',
    actorId: message.authorId,
    actorName: getMemberName(view, message.authorId),
    at: message.sentAt,
    excerpt: createExcerpt(message.text, MESSAGE_EXCERPT_LENGTH),
  };
}

function isContentChange({ targetCollection, kind }: ChangeLogEntry): boolean {
  return targetCollection !== 'threads' && targetCollection !== 'memberships' && kind !== 'moved';
}

export function createDigest(view: ProjectedThreadView, userId: string): Digest {
  const membership = view.getEntity('memberships', userId);
  const selectUnreadTimes = (times: number[], readAt: number = 0): number[] =>
    times
      .filter((time) => time > readAt && time >= (membership?.joinedAt ?? 0))
      .slice(-MAX_UNREAD_TIME_COUNT);

  const messages = view.listEntities('messages').filter(isLive);
  const entries = view.listEntities('changeLog').filter(isLive);
  const tasks = view.listEntities('tasks').filter(isLive);
  const selectEntryTimes = (predicate: (entry: ChangeLogEntry) => boolean): number[] =>
    selectUnreadTimes(
      entries.filter((entry) => entry.actorId !== userId && predicate(entry)).map(({ at }) => at),
      membership?.lastViewedAt,
    );

  const messageTimes = selectUnreadTimes(
    messages.filter(({ authorId }) => authorId !== userId).map(({ sentAt }) => sentAt),
    membership?.lastReadAt,
  );
  const changeTimes = selectEntryTimes(isContentChange);
  const joinTimes = selectEntryTimes(
    ({ kind, subjectId }) => kind === 'memberJoined' && subjectId === userId,
  );
  return {
    lastEvent: findLastEvent(view, userId),
    taskProgress:
      tasks.length === 0
        ? null
        : { doneCount: tasks.filter((task) => task.done).length, totalCount: tasks.length },
    messageTimes,
    // Being added marks the thread as unread, but does not increase a count of other events.
    changeTimes: messageTimes.length + changeTimes.length > 0 ? changeTimes : joinTimes,
  };
}
