import type { TextRun } from '../../../../src/domain/inlineContent';
import type { BlockStyle } from '../documentBuilder';

export type TextBlock = { style: BlockStyle; runs: TextRun[] };

export const UNCHECKED_GLYPH = '☐';
export const CHECKED_GLYPH = '☑';

const LEADING_CHECKBOX = /^\s*([☐☑☒])\uFE0F?/;
const LINE_BREAK_BEFORE_CHECKBOX = /(?<=\n)(?= ?[☐☑☒])/;

export function hasText({ text }: TextRun): boolean {
  return text.trim() !== '';
}

/** Removes the whitespace around a block, except the indentation of code. */
export function trimRuns(runs: readonly TextRun[]): TextRun[] {
  const innerRuns = runs.slice(
    Math.max(0, runs.findIndex(hasText)),
    runs.findLastIndex(hasText) + 1,
  );
  return innerRuns.map((run, index) => {
    let { text } = run;
    if (index === 0) text = run.code ? text.replace(/^\n+/, '') : text.trimStart();
    if (index === innerRuns.length - 1) text = text.trimEnd();
    return { ...run, text };
  });
}

function splitBeforeCheckboxes(runs: readonly TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [[]];
  let isAtLineStart = false;
  for (const run of runs) {
    for (const text of run.code ? [run.text] : run.text.split(LINE_BREAK_BEFORE_CHECKBOX)) {
      if (isAtLineStart && !run.code && LEADING_CHECKBOX.test(text)) groups.push([]);
      groups.at(-1)?.push({ ...run, text });
      isAtLineStart = text.endsWith('\n');
    }
  }
  return groups;
}

/** Turns each line that starts with a checkbox glyph into a checklist item. Drops empty blocks. */
export function extractChecklistItems({ style, runs }: TextBlock): TextBlock[] {
  return splitBeforeCheckboxes(runs).flatMap((group): TextBlock[] => {
    const [firstRun, ...otherRuns] = trimRuns(group);
    if (!firstRun) return [];
    const glyph = firstRun.code ? undefined : LEADING_CHECKBOX.exec(firstRun.text)?.[1];
    if (!glyph || style.kind === 'heading') return [{ style, runs: [firstRun, ...otherRuns] }];

    const text = firstRun.text.replace(LEADING_CHECKBOX, '');
    return [
      {
        style: { kind: 'checklist', depth: style.depth ?? 0, checked: glyph !== UNCHECKED_GLYPH },
        runs: trimRuns([{ ...firstRun, text }, ...otherRuns]),
      },
    ];
  });
}
