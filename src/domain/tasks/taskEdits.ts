import { isLive, type Task } from '../entities';
import type { TaskFields } from '../fields';
import { createId } from '../ids';
import type { OperationOf } from '../operations/operation';
import { planInsertion, sortByOrder, type Ordered } from '../order';
import type { NewTask } from './taskLines';

type SaveTask = OperationOf<'saveTask'>;

export function createSaveTask(id: string, fields: Partial<TaskFields>): SaveTask {
  return { type: 'saveTask', id, fields };
}

export function sortLiveTasks(tasks: readonly Task[]): Task[] {
  return sortByOrder(tasks.filter(isLive));
}

/** Appends `newTasks`. Tombstones count, so that an undone deletion returns to its position. */
export function planTaskAdditions(
  tasks: readonly Ordered[],
  newTasks: readonly NewTask[],
): SaveTask[] {
  const { orders } = planInsertion(sortByOrder(tasks), tasks.length, newTasks.length);
  return newTasks.map((task, index) =>
    createSaveTask(createId(), { ...task, order: orders[index] }),
  );
}

/** Moves `taskId` to the index of `targetId`: before it when moving up, after it when down. */
export function planTaskMove(
  sortedTasks: readonly Ordered[],
  taskId: string,
  targetId: string,
): SaveTask[] {
  const targetIndex = sortedTasks.findIndex((task) => task.id === targetId);
  const otherTasks = sortedTasks.filter((task) => task.id !== taskId);
  const isTaskMissing = otherTasks.length === sortedTasks.length;
  if (targetIndex === -1 || isTaskMissing || taskId === targetId) return [];

  const { orders, respacedItems } = planInsertion(otherTasks, targetIndex);
  return [
    ...respacedItems.map(({ id, order }) => createSaveTask(id, { order })),
    createSaveTask(taskId, { order: orders[0] }),
  ];
}

export const TASK_MOVES = ['moveToTop', 'moveUp', 'moveDown', 'moveToBottom'] as const;
export type TaskMove = (typeof TASK_MOVES)[number];

export function getMoveTargetIndex(move: TaskMove, index: number, taskCount: number): number {
  const indexes: Record<TaskMove, number> = {
    moveToTop: 0,
    moveUp: Math.max(0, index - 1),
    moveDown: Math.min(taskCount - 1, index + 1),
    moveToBottom: taskCount - 1,
  };
  return indexes[move];
}
