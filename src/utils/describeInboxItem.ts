import { i18n } from '../locales';
import type { InboxItem } from '../sync/types';
import { describeThreadEvent } from './describeChange';

function describeTaskProgress(progress: InboxItem['taskProgress']): string | null {
  if (!progress || progress.totalCount === 0) return null;
  const isComplete = progress.doneCount === progress.totalCount;
  return i18n.t(isComplete ? 'inbox:allTasksDone' : 'inbox:taskProgress', progress);
}

/** The second line of an Inbox row: the last event, and a task list's progress. */
export function describeInboxItem({
  thread,
  membership,
  lastEvent,
  taskProgress,
}: InboxItem): string {
  const event = lastEvent && describeThreadEvent(lastEvent, membership.userId);
  const description = [event, describeTaskProgress(taskProgress)].filter(Boolean).join(' · ');
  return description || i18n.t(`threadType.${thread.type}`);
}
