import { isLive, type Task } from '../../../../src/domain/entities';
import { sortByOrder } from '../../../../src/domain/order';
import { getMemberName, type ThreadContent } from '../threadContent';
import type { PrintBlock } from './printDocument';

/** Lists the open tasks and then the finished ones, as the app does. */
export function listTaskBlocks(content: ThreadContent, locale: string): PrintBlock[] {
  // A due date has no time zone, and Date parses it as midnight UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });

  function toChecklistItem(task: Task): PrintBlock {
    const finisherName = getMemberName(content, task.doneBy);
    const details = [
      getMemberName(content, task.assigneeId),
      task.dueDate && `Due ${dateFormat.format(new Date(task.dueDate))}`,
      finisherName && `Finished by ${finisherName}`,
    ];
    const detail = details.filter(Boolean).join(' · ');
    const runs = [{ text: task.text }];
    return { kind: 'checklistItem', depth: 0, isChecked: task.done, runs, detail };
  }

  const tasks = sortByOrder(content.tasks.filter(isLive));
  const doneItems = tasks.filter((task) => task.done).map(toChecklistItem);
  const doneHeading: PrintBlock = { kind: 'heading', level: 3, runs: [{ text: 'Done' }] };
  return [
    { kind: 'paragraph', runs: [{ text: `${doneItems.length} of ${tasks.length} done` }] },
    ...tasks.filter((task) => !task.done).map(toChecklistItem),
    ...(doneItems.length > 0 ? [doneHeading, ...doneItems] : []),
  ];
}
