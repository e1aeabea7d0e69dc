import type { Task } from '../entities';
import { getDueGroup, groupByDueDate } from './dueDates';

const LATE_EVENING = new Date('2027-07-20T23:59').getTime();

it.each([
  ['2027-07-19', 'overdue'],
  ['2027-07-20', 'today'],
  ['2027-07-21', 'tomorrow'],
  ['2027-07-27', 'upcoming'],
  ['2027-07-28', 'later'],
  [null, 'none'],
])('puts %s in the group "%s" on 20 July', (dueDate, expectedGroup) => {
  expect(getDueGroup(dueDate, LATE_EVENING)).toBe(expectedGroup);
});

it('orders groups by urgency and tasks by date, and omits empty groups', () => {
  const tasks = [null, '2027-07-19', '2027-07-01'].map(
    (dueDate, index) => ({ id: `t${index}`, threadId: 'list', order: index, dueDate }) as Task,
  );
  const groups = groupByDueDate(tasks, LATE_EVENING);
  expect(
    groups.map(({ group, tasks: groupTasks }) => [group, groupTasks.map(({ id }) => id)]),
  ).toEqual([
    ['overdue', ['t2', 't1']],
    ['none', ['t0']],
  ]);
});
