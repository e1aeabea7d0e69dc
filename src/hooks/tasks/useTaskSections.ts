import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Task } from '../../domain/entities';
import { sortLiveTasks } from '../../domain/tasks/taskEdits';
import { useEntities } from '../sync';

const MOVE_TO_DONE_DELAY_MS = 700;

export interface DoneSection {
  type: 'doneSection';
  count: number;
  isExpanded: boolean;
}

export type TaskListItem = Task | DoneSection;

interface TaskSections {
  /** The open tasks in their order, then the Done section with the latest first. */
  items: readonly TaskListItem[];
  openCount: number;
  doneCount: number;
  totalCount: number;
  toggleDoneSection: () => void;
  /** Keeps a task among the open ones briefly, so that rows don't move between quick checks. */
  deferMoveToDone: (taskId: string) => void;
}

export function useTaskSections(threadId: string): TaskSections {
  const tasks = useEntities(threadId, 'tasks');
  const [isExpanded, setIsExpanded] = useState(true);
  const [deferredIds, setDeferredIds] = useState<readonly string[]>([]);

  useEffect(() => {
    if (deferredIds.length === 0) return;
    const timer = setTimeout(() => setDeferredIds([]), MOVE_TO_DONE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [deferredIds]);

  const sections = useMemo(() => {
    const liveTasks = sortLiveTasks(tasks);
    const isInDoneSection = (task: Task): boolean => task.done && !deferredIds.includes(task.id);
    const openTasks = liveTasks.filter((task) => !isInDoneSection(task));
    const doneTasks = liveTasks
      .filter(isInDoneSection)
      .sort((left, right) => (right.doneAt ?? 0) - (left.doneAt ?? 0));
    const header: DoneSection = { type: 'doneSection', count: doneTasks.length, isExpanded };
    const doneItems = isExpanded ? [header, ...doneTasks] : [header];
    return {
      items: doneTasks.length > 0 ? [...openTasks, ...doneItems] : openTasks,
      openCount: openTasks.length,
      doneCount: liveTasks.filter((task) => task.done).length,
      totalCount: liveTasks.length,
    };
  }, [deferredIds, isExpanded, tasks]);

  return {
    ...sections,
    toggleDoneSection: useCallback(() => setIsExpanded((current) => !current), []),
    deferMoveToDone: useCallback((taskId) => setDeferredIds((ids) => [...ids, taskId]), []),
  };
}
