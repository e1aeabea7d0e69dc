import type { FunctionInfo } from '../../../formula';
import type { GridPosition } from '../range';
import {
  getSheetOrThrow,
  hasSameStructure,
  type SheetLayout,
  type WorkbookLayout,
} from '../sheetLayout';
import type { TextSpan } from './editedText';
import { rebaseSession, type EditSession } from './editSession';
import { rebaseSelection, selectCell, type Direction, type Selection } from './selection';

export const FIRST_CELL: GridPosition = { rowIndex: 0, columnIndex: 0 };

export type EditorState = {
  /** The structure that the positions and the references below refer to. */
  layout: WorkbookLayout;
  /** Names no sheet of `layout` while the thread is loading or has none. */
  sheetId: string;
  selection: Selection;
  session: EditSession | null;
  /** The column that "next row" returns to after a run of "next cell". */
  rowStartColumnIndex: number | null;
  /** Grows when the user moves the selection, and not when a remote edit does. */
  navigationCount: number;
};

/** Commands that change the text of the active cell. */
export type TextCommand =
  | { type: 'edit' }
  | { type: 'insertText'; text: string }
  | { type: 'insertFunction'; functionInfo: FunctionInfo }
  | { type: 'replaceText'; text: string }
  | { type: 'moveCaret'; caret: TextSpan }
  | { type: 'deleteBackward' }
  | { type: 'toggleAbsolute' };

/** Commands that pick a reference, or else commit the text and move the selection. */
export type NavigationCommand =
  | { type: 'select'; selection: Selection }
  | { type: 'goTo'; sheetId: string; selection: Selection }
  | { type: 'showSheet'; sheetId: string }
  | { type: 'move'; direction: Direction; isJump?: boolean; isExtending?: boolean }
  | { type: 'nextCell' }
  | { type: 'nextRow' }
  | { type: 'commit' }
  | { type: 'cancel' };

export type EditorCommand = TextCommand | NavigationCommand;

export function createEditorState(layout: WorkbookLayout, preferredSheetId?: string): EditorState {
  return {
    layout,
    sheetId: preferredSheetId ?? layout.sheets[0]?.id ?? '',
    selection: selectCell(FIRST_CELL),
    session: null,
    rowStartColumnIndex: null,
    navigationCount: 0,
  };
}

/** `state` in terms of `layout`. A deleted sheet yields the first one, if there is any. */
export function rebaseEditorState(state: EditorState, layout: WorkbookLayout): EditorState {
  if (state.layout === layout) return state;
  if (hasSameStructure(state.layout, layout)) return { ...state, layout };
  const session = state.session && rebaseSession(state.session, state.layout, layout);
  const previousSheet = state.layout.getSheet(state.sheetId);
  const sheet = layout.getSheet(state.sheetId);
  if (!sheet || !previousSheet) {
    const sheetId = sheet?.id ?? layout.sheets[0]?.id ?? state.sheetId;
    return { ...state, layout, sheetId, selection: selectCell(FIRST_CELL), session };
  }
  const selection = rebaseSelection(state.selection, previousSheet, sheet);
  return { ...state, layout, selection, session };
}

/** The sheet that the grid shows, which differs from the active one while picking a reference. */
export function getVisibleSheet({ layout, sheetId, session }: EditorState): SheetLayout {
  return layout.getSheet(session?.visibleSheetId ?? sheetId) ?? getSheetOrThrow(layout, sheetId);
}
