import type { FunctionInfo } from '../../../formula';
import { formatReference, listReferences, type LineReference } from '../references';
import { endsInsideString } from './formulaSyntax';

export type TextSpan = { start: number; end: number };

/** The text of the formula bar. `caret` is a selection when its ends differ. */
export type EditedText = {
  text: string;
  caret: TextSpan;
  /** The reference that was just picked on the grid, which the next pick replaces. */
  pickedSpan: TextSpan | null;
};

export function createEditedText(text: string, caretIndex: number = text.length): EditedText {
  return { text, caret: { start: caretIndex, end: caretIndex }, pickedSpan: null };
}

export function getTextBeforeCaret({ text, caret }: EditedText): string {
  return text.slice(0, caret.start);
}

function replaceSpan({ text }: EditedText, span: TextSpan, replacement: string): EditedText {
  const prefix = text.slice(0, span.start) + replacement;
  return createEditedText(prefix + text.slice(span.end), prefix.length);
}

export function insertText(edited: EditedText, text: string): EditedText {
  return replaceSpan(edited, edited.caret, text);
}

/** Deletes the selection, the reference that was just picked, or one character. */
export function deleteBackward(edited: EditedText): EditedText {
  const { caret, pickedSpan } = edited;
  if (caret.start < caret.end) return replaceSpan(edited, caret, '');
  const characterLength = [...getTextBeforeCaret(edited).slice(-2)].at(-1)?.length ?? 0;
  const lastCharacter = { start: caret.start - characterLength, end: caret.end };
  return replaceSpan(edited, pickedSpan ?? lastCharacter, '');
}

/** Takes over `text` from the system keyboard, with the caret after the part that changed. */
export function replaceText({ text: previous, caret }: EditedText, text: string): EditedText {
  const suffix = previous.slice(caret.end);
  return createEditedText(text, text.endsWith(suffix) ? text.length - suffix.length : text.length);
}

/** Whether a reference belongs at the caret: after an operator, a bracket or a comma. */
function isAwaitingReference(edited: EditedText): boolean {
  const prefix = getTextBeforeCaret(edited);
  return (
    prefix.startsWith('=') &&
    /[=(,:+\-*/^&<>]$/.test(prefix.trimEnd()) &&
    !/^[\w$"'(]/.test(edited.text.slice(edited.caret.end)) &&
    !endsInsideString(prefix)
  );
}

export function canPickReference(edited: EditedText): boolean {
  return edited.pickedSpan !== null || isAwaitingReference(edited);
}

/** `sheetPrefix` is left out after a colon, where the start of the range already has it. */
export function pickReference(edited: EditedText, sheetPrefix: string, label: string): EditedText {
  const span = edited.pickedSpan ?? edited.caret;
  const reference = edited.text[span.start - 1] === ':' ? label : sheetPrefix + label;
  const pickedSpan = { start: span.start, end: span.start + reference.length };
  return { ...replaceSpan(edited, span, reference), pickedSpan };
}

/** The function name that is being typed at the caret; "" if there is none. */
export function getNamePrefix(edited: EditedText): string {
  const prefix = getTextBeforeCaret(edited);
  if (!prefix.startsWith('=') || edited.pickedSpan || endsInsideString(prefix)) return '';
  return /[=(,+\-*/^&<> ]([A-Za-z][\w.]*)$/.exec(prefix)?.[1] ?? '';
}

/** Completes the name at the caret. Outside a formula, a typed number becomes the first argument. */
export function insertFunction(edited: EditedText, { name, parameters }: FunctionInfo): EditedText {
  const call = parameters.length === 0 ? `${name}()` : `${name}(`;
  if (!edited.text.startsWith('=')) {
    const isArgument = parameters.length > 0 && /^-?[\d.]+$/.test(edited.text);
    return createEditedText(`=${call}${isArgument ? edited.text : ''}`);
  }
  const start = Math.max(1, edited.caret.start - getNamePrefix(edited).length);
  return replaceSpan(edited, { start, end: Math.max(start, edited.caret.end) }, call);
}

/** Steps the reference at the caret through $A$1, A$1, $A1 and A1, or else inserts "$". */
export function toggleAbsoluteReference(edited: EditedText): EditedText {
  const caretIndex = edited.caret.start;
  const match = listReferences(edited.text).find(
    ({ start, end }) => start < caretIndex && caretIndex <= end,
  );
  if (!match) return insertText(edited, '$');
  const { rows, columns } = match.reference;
  const wasRowAbsolute = (rows[0] ?? columns[0])?.isAbsolute ?? false;
  const wasColumnAbsolute = columns[0]?.isAbsolute ?? wasRowAbsolute;
  const setAbsolute = (lines: LineReference[], isAbsolute: boolean): LineReference[] =>
    lines.map((line) => ({ ...line, isAbsolute }));
  const isRowAbsolute = columns.length > 0 ? wasRowAbsolute === wasColumnAbsolute : !wasRowAbsolute;
  const reference = formatReference({
    ...match.reference,
    rows: setAbsolute(rows, isRowAbsolute),
    columns: setAbsolute(columns, !wasColumnAbsolute),
  });
  return replaceSpan(edited, match, reference);
}
