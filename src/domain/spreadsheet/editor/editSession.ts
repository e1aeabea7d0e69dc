import type { CellFields, CellFormat } from '../../fields';
import { findLengthProblem, type EditPlan } from '../editing/cellEdits';
import { formatEditedText, parseTypedInput } from '../editing/typedInput';
import type { GridPosition } from '../range';
import { isFormula } from '../rawInput';
import {
  getCellIdAt,
  getSheetOrThrow,
  type SheetLayout,
  type WorkbookLayout,
} from '../sheetLayout';
import { toA1Formula, toStoredFormula } from '../storedFormula';
import type { WorkbookModel } from '../workbookModel';
import { createEditedText, getTextBeforeCaret, type EditedText } from './editedText';
import { inferNumberFormat } from './formatInference';
import { completeFormula } from './formulaSyntax';
import type { Selection } from './selection';

/** One cell being typed. Nothing is written until it is committed. */
export type EditSession = {
  cellId: string;
  /** The cell's sheet as last seen, kept so that the text survives the sheet's deletion. */
  sheet: SheetLayout;
  /** The `contentVersion` that the user saw, so that an edit made meanwhile is a conflict. */
  baseVersion: number;
  numberFormat: CellFormat['numberFormat'];
  initialText: string;
  edited: EditedText;
  /** True when typing replaced the content. Arrow keys then leave the cell, not move the caret. */
  isReplacing: boolean;
  /** False while the text input moves the caret by itself. */
  isCaretControlled: boolean;
  /** The sheet that references are picked from. */
  visibleSheetId: string;
  /** The cells of `edited.pickedSpan`. */
  pickedSelection: Selection | null;
};

export type EditorContext = {
  model: WorkbookModel;
  getContentVersion(cellId: string): number;
};

export function getCellText(model: WorkbookModel, sheetId: string, position: GridPosition): string {
  const { numberFormat } = model.getContent(sheetId, position).format;
  return formatEditedText(model.getInput(sheetId, position), numberFormat, model.locale);
}

export function startSession(
  { model, getContentVersion }: EditorContext,
  sheetId: string,
  position: GridPosition,
  isReplacing: boolean,
): EditSession {
  const sheet = getSheetOrThrow(model.getLayout(), sheetId);
  const cellId = getCellIdAt(sheet, position);
  const initialText = getCellText(model, sheetId, position);
  return {
    cellId,
    sheet,
    baseVersion: getContentVersion(cellId),
    numberFormat: model.getContent(sheetId, position).format.numberFormat,
    initialText,
    edited: createEditedText(isReplacing ? '' : initialText),
    isReplacing,
    isCaretControlled: true,
    visibleSheetId: sheetId,
    pickedSelection: null,
  };
}

/** Keeps the references being typed on the same cells when someone changes the structure. */
export function rebaseSession(
  session: EditSession,
  previous: WorkbookLayout,
  current: WorkbookLayout,
): EditSession {
  const sheet = current.getSheet(session.sheet.id) ?? session.sheet;
  const rebaseText = (text: string): string =>
    isFormula(text)
      ? toA1Formula(toStoredFormula(text, session.sheet, previous), sheet, current)
      : text;
  const visibleSheetId = current.getSheet(session.visibleSheetId)?.id ?? sheet.id;
  const rebased = {
    ...session,
    sheet,
    visibleSheetId,
    initialText: rebaseText(session.initialText),
  };

  const text = rebaseText(session.edited.text);
  if (text.toUpperCase() === session.edited.text.toUpperCase()) return rebased;
  const caretIndex = Math.min(rebaseText(getTextBeforeCaret(session.edited)).length, text.length);
  const edited = createEditedText(text, caretIndex);
  return { ...rebased, edited, isCaretControlled: true, pickedSelection: null };
}

export function planCommit(session: EditSession, model: WorkbookModel): EditPlan {
  const { cellId, sheet, baseVersion, edited } = session;
  if (edited.text === session.initialText || edited.text === '=') return { operations: [] };

  const typed = parseTypedInput(edited.text, session.numberFormat, model.locale);
  const typedProblem = findLengthProblem(typed.input, typed.input);
  if (typedProblem) return { problem: typedProblem };

  const fields: Partial<CellFields> = { raw: typed.input };
  let numberFormat = typed.numberFormat ?? null;
  if (isFormula(typed.input)) {
    const formula = completeFormula(typed.input);
    fields.raw = toStoredFormula(formula, sheet, model.getLayout());
    const problem = findLengthProblem(formula, fields.raw);
    if (problem) return { problem };
    if (!session.numberFormat) numberFormat = inferNumberFormat(formula, sheet.id, model);
  }
  if (numberFormat) fields.format = { numberFormat };
  return { operations: [{ type: 'saveCell', id: cellId, fields, baseVersion }] };
}
