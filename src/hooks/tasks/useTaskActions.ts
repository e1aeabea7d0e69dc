import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Task } from '../../domain/entities';
import type { TaskFields } from '../../domain/fields';
import type { Operation } from '../../domain/operations/operation';
import {
  createSaveTask,
  getMoveTargetIndex,
  planTaskAdditions,
  planTaskMove,
  sortLiveTasks,
  type TaskMove,
} from '../../domain/tasks/taskEdits';
import type { NewTask } from '../../domain/tasks/taskLines';
import { playHaptic } from '../../utils/haptics';
import { useSubmit, useThreadView } from '../sync';
import { useOfferUndo } from './useOfferUndo';

export interface TaskActions {
  /** Returns the ids of the new tasks, or none when they are refused. */
  addTasks(newTasks: readonly NewTask[]): string[];
  saveTask(taskId: string, fields: Partial<TaskFields>): void;
  setTaskDone(taskId: string, isDone: boolean): void;
  moveTask(taskId: string, targetId: string): void;
  /** Moves among the open tasks, and announces the new position to a screen reader. */
  moveOpenTask(taskId: string, move: TaskMove): void;
  deleteTask(taskId: string): void;
  uncheckAll(): void;
  clearDone(): void;
}

function listTombstoneOperations(
  type: 'deleteEntity' | 'restoreEntity',
  ids: readonly string[],
): Operation[] {
  return ids.map((id) => ({ type, collection: 'tasks', id }));
}

/** The actions read the tasks when they are called, so they keep their identity across edits. */
export function useTaskActions(threadId: string): TaskActions {
  const { t } = useTranslation('tasks');
  const view = useThreadView(threadId);
  const submit = useSubmit(threadId);
  const offerUndo = useOfferUndo();

  return useMemo(() => {
    const listTasks = (): Task[] => sortLiveTasks(view.listEntities('tasks'));
    const listDoneIds = (): string[] => listTasks().flatMap((task) => (task.done ? [task.id] : []));

    function deleteTasks(ids: readonly string[]): void {
      if (submit(listTombstoneOperations('deleteEntity', ids)).status === 'refused') return;
      offerUndo(
        t('deleted', { count: ids.length }),
        threadId,
        listTombstoneOperations('restoreEntity', ids),
      );
    }

    function moveTask(taskId: string, targetId: string): void {
      const operations = planTaskMove(listTasks(), taskId, targetId);
      if (operations.length > 0) submit(operations);
    }

    return {
      addTasks(newTasks) {
        const operations = planTaskAdditions(view.listEntities('tasks'), newTasks);
        if (submit(operations).status === 'refused') return [];
        const ids = operations.map(({ id }) => id);
        if (ids.length > 1) {
          offerUndo(
            t('added', { count: ids.length }),
            threadId,
            listTombstoneOperations('deleteEntity', ids),
          );
        }
        return ids;
      },
      saveTask: (taskId, fields) => submit([createSaveTask(taskId, fields)]),
      setTaskDone(taskId, done) {
        playHaptic('impact');
        submit([createSaveTask(taskId, { done })]);
      },
      moveTask,
      moveOpenTask(taskId, move) {
        const openIds = listTasks().flatMap((task) => (task.done ? [] : [task.id]));
        const index = getMoveTargetIndex(move, openIds.indexOf(taskId), openIds.length);
        moveTask(taskId, openIds[index] ?? taskId);
        AccessibilityInfo.announceForAccessibility(
          t('moved', { position: index + 1, total: openIds.length }),
        );
      },
      deleteTask: (taskId) => deleteTasks([taskId]),
      uncheckAll() {
        const ids = listDoneIds();
        if (submit(ids.map((id) => createSaveTask(id, { done: false }))).status === 'refused')
          return;
        offerUndo(
          t('unchecked', { count: ids.length }),
          threadId,
          ids.map((id) => createSaveTask(id, { done: true })),
        );
      },
      clearDone: () => deleteTasks(listDoneIds()),
    };
  }, [offerUndo, submit, t, threadId, view]);
}
