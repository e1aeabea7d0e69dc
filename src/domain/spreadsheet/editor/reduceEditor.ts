import type { EditPlan } from '../editing/cellEdits';
import { formatSheetPrefix } from '../references';
import { getSheetOrThrow, getSheetSize } from '../sheetLayout';
import {
  canPickReference,
  deleteBackward,
  insertFunction,
  insertText,
  pickReference,
  replaceText,
  toggleAbsoluteReference,
  type EditedText,
} from './editedText';
import {
  FIRST_CELL,
  getVisibleSheet,
  type EditorCommand,
  type EditorState,
  type NavigationCommand,
  type TextCommand,
} from './editorState';
import { planCommit, startSession, type EditorContext, type EditSession } from './editSession';
import {
  findDataEdge,
  findNeighbor,
  formatSelection,
  selectCell,
  type Selection,
} from './selection';

/** `state` applies only if `plan` is absent or is accepted, so that a refusal loses no text. */
type EditorTransition = { state: EditorState; plan?: EditPlan };

type MoveCommand = Extract<NavigationCommand, { type: 'move' }>;

function changeText(edited: EditedText, command: TextCommand): EditedText {
  switch (command.type) {
    case 'edit':
      return edited;
    case 'insertText':
      return insertText(edited, command.text);
    case 'insertFunction':
      return insertFunction(edited, command.functionInfo);
    case 'replaceText':
      return replaceText(edited, command.text);
    case 'moveCaret':
      return { ...edited, caret: command.caret, pickedSpan: null };
    case 'deleteBackward':
      return deleteBackward(edited);
    case 'toggleAbsolute':
      return toggleAbsoluteReference(edited);
  }
}

function applyTextCommand(
  state: EditorState,
  command: TextCommand,
  context: EditorContext,
): EditorState {
  if (command.type === 'moveCaret') {
    const caret = state.session?.edited.caret;
    // The text input also reports the caret positions that it was given.
    if (!caret || (caret.start === command.caret.start && caret.end === command.caret.end)) {
      return state;
    }
  }
  const isFromTextInput = command.type === 'replaceText' || command.type === 'moveCaret';
  const isReplacing = command.type !== 'edit' && !isFromTextInput;
  const { sheetId, selection } = state;
  const session = state.session ?? startSession(context, sheetId, selection.anchor, isReplacing);
  const edited = changeText(session.edited, command);
  return {
    ...state,
    selection: selectCell(selection.anchor),
    navigationCount: state.navigationCount + (state.session ? 0 : 1),
    session: {
      ...session,
      edited,
      isCaretControlled: !isFromTextInput,
      pickedSelection: edited.pickedSpan && session.pickedSelection,
    },
  };
}

function moveSelection(
  selection: Selection,
  sheetId: string,
  { direction, isJump, isExtending }: MoveCommand,
  { model }: EditorContext,
): Selection {
  const start = isExtending ? selection.focus : selection.anchor;
  const position = isJump
    ? findDataEdge(model, sheetId, start, direction)
    : findNeighbor(getSheetOrThrow(model.getLayout(), sheetId), start, direction);
  return isExtending ? { ...selection, focus: position } : selectCell(position);
}

function pickSelection(
  state: EditorState,
  session: EditSession,
  selection: Selection,
): EditorState {
  const sheet = getVisibleSheet(state);
  const sheetPrefix = formatSheetPrefix(sheet.id === session.sheet.id ? null : sheet.name);
  const label = formatSelection(selection, getSheetSize(sheet));
  const edited = pickReference(session.edited, sheetPrefix, label);
  return {
    ...state,
    navigationCount: state.navigationCount + 1,
    session: { ...session, edited, isCaretControlled: true, pickedSelection: selection },
  };
}

/** Returns null if `command` does not pick a reference for the formula being written. */
function applyPick(
  state: EditorState,
  command: NavigationCommand,
  context: EditorContext,
): EditorState | null {
  const { session } = state;
  if (!session || !canPickReference(session.edited)) return null;
  switch (command.type) {
    case 'select':
      return pickSelection(state, session, command.selection);
    case 'move': {
      const start = session.pickedSelection ?? state.selection;
      const selection = moveSelection(start, getVisibleSheet(state).id, command, context);
      return pickSelection(state, session, selection);
    }
    case 'showSheet':
      return {
        ...state,
        session: { ...session, visibleSheetId: command.sheetId, pickedSelection: null },
      };
    default:
      return null;
  }
}

function applyNavigation(
  state: EditorState,
  command: NavigationCommand,
  context: EditorContext,
): Partial<EditorState> {
  const sheet = getSheetOrThrow(state.layout, state.sheetId);
  const { anchor } = state.selection;
  const rowStartColumnIndex = state.rowStartColumnIndex ?? anchor.columnIndex;
  switch (command.type) {
    case 'select':
      return { sheetId: getVisibleSheet(state).id, selection: command.selection };
    case 'goTo':
      return { sheetId: command.sheetId, selection: command.selection };
    case 'showSheet':
      if (command.sheetId === sheet.id) return {};
      return { sheetId: command.sheetId, selection: selectCell(FIRST_CELL) };
    case 'move':
      return { selection: moveSelection(state.selection, sheet.id, command, context) };
    case 'nextCell':
      return { selection: selectCell(findNeighbor(sheet, anchor, 'right')), rowStartColumnIndex };
    case 'nextRow': {
      const rowStart = { ...anchor, columnIndex: rowStartColumnIndex };
      return { selection: selectCell(findNeighbor(sheet, rowStart, 'down')) };
    }
    case 'commit':
    case 'cancel':
      return { rowStartColumnIndex: state.rowStartColumnIndex };
  }
}

export function isTextCommand(command: EditorCommand): command is TextCommand {
  return TEXT_COMMAND_TYPES.has(command.type);
}

const TEXT_COMMAND_TYPES: ReadonlySet<string> = new Set<TextCommand['type']>([
  'edit',
  'insertText',
  'insertFunction',
  'replaceText',
  'moveCaret',
  'deleteBackward',
  'toggleAbsolute',
]);

/** `state.layout` must be the model's current layout. */
export function reduceEditor(
  state: EditorState,
  command: EditorCommand,
  context: EditorContext,
): EditorTransition {
  if (isTextCommand(command)) return { state: applyTextCommand(state, command, context) };
  const pickedState = applyPick(state, command, context);
  if (pickedState) return { state: pickedState };

  const nextState = {
    ...state,
    session: null,
    rowStartColumnIndex: null,
    navigationCount: state.navigationCount + 1,
    ...applyNavigation(state, command, context),
  };
  if (!state.session || command.type === 'cancel') return { state: nextState };
  return { state: nextState, plan: planCommit(state.session, context.model) };
}
