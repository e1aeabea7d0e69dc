import { addDays, format } from 'date-fns';

import type { Task } from '../entities';
import { compareByOrder } from '../order';

const UPCOMING_DAY_COUNT = 7;

const DUE_GROUPS = ['overdue', 'today', 'tomorrow', 'upcoming', 'later', 'none'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** The local calendar date `dayOffset` days after `time`, as YYYY-MM-DD. */
export function toCalendarDate(time: number | Date, dayOffset: number = 0): string {
  return format(addDays(time, dayOffset), 'yyyy-MM-dd');
}

export function getDueGroup(dueDate: string | null, now: number): DueGroup {
  if (dueDate === null) return 'none';
  const today = toCalendarDate(now);
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'today';
  if (dueDate === toCalendarDate(now, 1)) return 'tomorrow';
  return dueDate <= toCalendarDate(now, UPCOMING_DAY_COUNT) ? 'upcoming' : 'later';
}

function compareByDueDate(left: Task, right: Task): number {
  return (
    (left.dueDate ?? '').localeCompare(right.dueDate ?? '') ||
    left.threadId.localeCompare(right.threadId) ||
    compareByOrder(left, right)
  );
}

/** The non-empty groups, most urgent first. */
export function groupByDueDate(
  tasks: readonly Task[],
  now: number,
): { group: DueGroup; tasks: Task[] }[] {
  const groups = DUE_GROUPS.map((group) => ({ group, tasks: [] as Task[] }));
  for (const task of [...tasks].sort(compareByDueDate)) {
    groups[DUE_GROUPS.indexOf(getDueGroup(task.dueDate, now))]?.tasks.push(task);
  }
  return groups.filter((group) => group.tasks.length > 0);
}
