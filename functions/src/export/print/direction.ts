import { joinRuns, type TextRun } from '../../../../src/domain/inlineContent';

const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export function hasRightToLeftScript(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPT.test(text);
}

/** A paragraph takes the direction of its first letter, as with `dir="auto"` in HTML. */
export function isRightToLeftParagraph(runs: readonly TextRun[]): boolean {
  return hasRightToLeftScript(/\p{L}/u.exec(joinRuns(runs))?.[0] ?? '');
}
