import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import type { Task } from '../../domain/entities';
import { hasPermission } from '../../domain/permissions';
import { groupByDueDate, type DueGroup } from '../../domain/tasks/dueDates';
import { createSaveTask } from '../../domain/tasks/taskEdits';
import { createExcerpt } from '../../domain/text';
import { playHaptic } from '../../utils/haptics';
import { useInbox, useIsOnline } from '../sync';
import { useNow } from '../useNow';
import { useAssignedTasks } from './useAssignedTasks';
import { useOfferUndo } from './useOfferUndo';

export type MyTasksItem =
  | { type: 'group'; key: string; group: DueGroup; count: number }
  | { type: 'task'; key: string; task: Task; listTitle: string; canEdit: boolean };

interface MyTasks {
  /** False while the Inbox or one of the lists is not on this device. */
  isComplete: boolean;
  isLoading: boolean;
  items: readonly MyTasksItem[];
  summary: string;
  finishTask: (task: Task) => void;
}

export function useMyTasks(): MyTasks {
  const { t } = useTranslation('tasks');
  const { syncClient } = useSession();
  const offerUndo = useOfferUndo();
  const { isLoaded, itemsById } = useInbox();
  const { isLoading, isIncomplete, tasks } = useAssignedTasks();
  const isComplete = isLoaded && !isLoading && !isIncomplete;
  const isOnline = useIsOnline();
  const now = useNow();
  const groups = useMemo(() => groupByDueDate(tasks, now), [now, tasks]);

  const items = groups.flatMap(({ group, tasks: groupTasks }): MyTasksItem[] => [
    { type: 'group', key: group, group, count: groupTasks.length },
    ...groupTasks.map((task): MyTasksItem => {
      const list = itemsById.get(task.threadId);
      const canEdit = hasPermission(list?.membership, 'edit');
      return {
        type: 'task',
        key: `${task.threadId}/${task.id}`,
        task,
        listTitle: list?.thread.title ?? '',
        canEdit,
      };
    }),
  ]);

  function getSummary(): string {
    if (tasks.length === 0) return t(isComplete ? 'mine.nothingOpen' : 'mine.subtitle');
    const summary = t('mine.summary', { count: tasks.length });
    const overdueCount = groups.find(({ group }) => group === 'overdue')?.tasks.length;
    return overdueCount ? t('mine.summaryWithOverdue', { summary, overdueCount }) : summary;
  }

  function finishTask({ threadId, id, text }: Task): void {
    playHaptic('impact');
    if (syncClient.submit(threadId, [createSaveTask(id, { done: true })]).status === 'refused')
      return;
    offerUndo(t('finished', { text: createExcerpt(text) }), threadId, [
      createSaveTask(id, { done: false }),
    ]);
  }

  return {
    isComplete,
    isLoading: isLoading || (!isComplete && isOnline),
    items,
    summary: getSummary(),
    finishTask,
  };
}
