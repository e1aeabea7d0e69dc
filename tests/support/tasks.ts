import { screen } from '@testing-library/react-native';

import type { TaskFields } from '../../src/domain/fields';
import { getInitialOrder } from '../../src/domain/order';
import { createSaveTask } from '../../src/domain/tasks/taskEdits';

export type TaskInput = string | Partial<TaskFields>;

export const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

export function createTaskOperations(tasks: TaskInput[]) {
  return tasks.map((task, index) =>
    createSaveTask(`t${index}`, {
      order: getInitialOrder(index),
      ...(typeof task === 'string' ? { text: task } : task),
    }),
  );
}
