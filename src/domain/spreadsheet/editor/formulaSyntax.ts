import { isFunction, tokenize, type Token } from '@borgar/fx';

import type { GridRange } from '../range';
import { getReferenceRange, listReferences, replaceReferences } from '../references';
import type { WorkbookLayout } from '../sheetLayout';

/** An opening bracket that is not closed yet. `functionName` is null for a group or an array. */
type OpenBracket = { closer: string; functionName: string | null; argumentIndex: number };

type FunctionCall = { functionName: string; argumentIndex: number };

export type ReferenceHighlight = {
  start: number;
  end: number;
  sheetId: string;
  range: GridRange;
  /** Equal references share an index. */
  colorIndex: number;
};

const CLOSERS: Record<string, string | undefined> = { '(': ')', '{': '}' };

function listOpenBrackets(tokens: readonly Token[]): OpenBracket[] {
  const brackets: OpenBracket[] = [];
  tokens.forEach(({ type, value }, index) => {
    if (type !== 'operator') return;
    const closer = CLOSERS[value];
    const innermost = brackets.at(-1);
    const previous = tokens[index - 1];
    if (closer) {
      const functionName = previous && isFunction(previous) ? previous.value.toUpperCase() : null;
      brackets.push({ closer, functionName, argumentIndex: 0 });
    } else if (value === innermost?.closer) {
      brackets.pop();
    } else if (value === ',' && innermost) {
      innermost.argumentIndex += 1;
    }
  });
  return brackets;
}

export function endsInsideString(formula: string): boolean {
  return tokenize(formula).at(-1)?.unterminated === true;
}

/** Closes an open string and open brackets, and puts function names and references in capitals. */
export function completeFormula(formula: string): string {
  const tokens = tokenize(formula);
  const text = tokens
    .map((token) => (isFunction(token) ? token.value.toUpperCase() : token.value))
    .join('');
  const quote = endsInsideString(formula) ? '"' : '';
  const closers = listOpenBrackets(tokens).map(({ closer }) => closer);
  return replaceReferences(text + quote + closers.reverse().join(''), (reference) => reference);
}

/** The innermost function whose argument is being written at the end of `textBeforeCaret`. */
export function findEnclosingCall(textBeforeCaret: string): FunctionCall | null {
  for (const { functionName, argumentIndex } of listOpenBrackets(
    tokenize(textBeforeCaret),
  ).reverse()) {
    if (functionName !== null) return { functionName, argumentIndex };
  }
  return null;
}

/** The references of `text`, a formula on `ownSheetId`, for the formula bar and the grid. */
export function listHighlights(
  text: string,
  ownSheetId: string,
  layout: WorkbookLayout,
): ReferenceHighlight[] {
  if (!text.startsWith('=')) return [];
  const colorIndexes = new Map<string, number>();
  return listReferences(text).flatMap(({ reference, start, end }) => {
    const sheetId =
      reference.sheet === null ? ownSheetId : layout.findSheetByName(reference.sheet)?.id;
    if (sheetId === undefined) return [];
    const range = getReferenceRange(reference);
    const key = JSON.stringify([sheetId, range]);
    const colorIndex = colorIndexes.get(key) ?? colorIndexes.size;
    colorIndexes.set(key, colorIndex);
    return [{ start, end, sheetId, range, colorIndex }];
  });
}
