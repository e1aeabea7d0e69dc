import { LIMITS } from '../limits';

export const MAX_PASTED_LINE_COUNT = 1_000;

export type NewTask = { text: string; done: boolean };

const LINE_BREAK = /[\r\n\u2028\u2029]/;
const BULLET = /^(?:[-*•–]|\d{1,3}[.)])\s+/;
const CHECKBOX = /^(?:\[[ xX]\]|[☐☑✓])\s*/;
const CHECKED_BOX = /^(?:\[[xX]\]|[☑✓])/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/** Reads one task from each line, without its list marker. */
export function parseTaskLines(text: string): { tasks: NewTask[]; overlongLines: string[] } {
  const tasks: NewTask[] = [];
  const overlongLines: string[] = [];
  for (const line of text.split(LINE_BREAK)) {
    const item = line.trim().replace(BULLET, '');
    const taskText = item.replace(CHECKBOX, '');
    if (taskText.length > LIMITS.taskLength) overlongLines.push(line);
    else if (taskText !== '') tasks.push({ text: taskText, done: CHECKED_BOX.test(item) });
  }
  return { tasks, overlongLines };
}
