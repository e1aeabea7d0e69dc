import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { hasPermission } from '../../domain/permissions';
import {
  getCellIdAt,
  isSamePosition,
  locateCell,
  type GridPosition,
  type SheetPosition,
} from '../../domain/spreadsheet';
import { READ_ONLY_ACTIONS, type ActionName } from '../../domain/spreadsheet/editor/actions';
import { canPickReference } from '../../domain/spreadsheet/editor/editedText';
import { getVisibleSheet, type EditorCommand } from '../../domain/spreadsheet/editor/editorState';
import { getCellText } from '../../domain/spreadsheet/editor/editSession';
import { findKeyBinding, type KeyPress } from '../../domain/spreadsheet/editor/hardwareKeys';
import { isTextCommand } from '../../domain/spreadsheet/editor/reduceEditor';
import { selectCell } from '../../domain/spreadsheet/editor/selection';
import type { ThreadTarget } from '../../navigation/routes';
import { playHaptic } from '../../utils/haptics';
import { useLoadState, useThread, useThreadView } from '../sync';
import { useCellActions, type CellActions } from './useCellActions';
import { useCellEditor, type CellEditor } from './useCellEditor';
import { useClipboard, type Clipboard } from './useClipboard';
import { useInputPanel, type InputPanelState } from './useInputPanel';
import {
  useSheetOperations,
  type HistoryDirection,
  type SheetOperations,
} from './useSheetOperations';
import { useSheetTabs, type SheetTabActions } from './useSheetTabs';
import { useStableCallback } from './useStableCallback';
import { useWorkbookModel } from './useWorkbookModel';
import type { WorkbookSnapshot } from './workbookStore';

export type SpreadsheetOverlay =
  | { type: 'actions' | 'functionSearch' | 'find' }
  | { type: 'sheetMenu' | 'renameSheet'; sheetId: string }
  | { type: 'comments'; cellId: string };

export type Spreadsheet = CellActions & {
  threadId: string;
  /** Set for a sheet that is embedded in a document, which is shown without tabs. */
  embeddedSheetId: string | undefined;
  canEdit: boolean;
  workbook: WorkbookSnapshot;
  editor: CellEditor;
  operations: SheetOperations;
  clipboard: Clipboard;
  input: InputPanelState;
  tabs: SheetTabActions;
  overlay: SpreadsheetOverlay | null;
  setOverlay(overlay: SpreadsheetOverlay | null): void;
  /** Like `editor.dispatch`, but refuses typing for a commenter. */
  runCommand(command: EditorCommand): void;
  goToCell(position: SheetPosition): void;
  editActiveCell(): void;
  pressCell(position: GridPosition, isExtending: boolean): void;
  longPressCell(position: GridPosition): void;
  revertStep(direction: HistoryDirection): void;
  /** Returns whether the key was handled. */
  pressKey(press: KeyPress): boolean;
};

export function useSpreadsheet(
  threadId: string,
  embeddedSheetId?: string,
  target?: ThreadTarget,
): Spreadsheet {
  const { t } = useTranslation('spreadsheet');
  const showSnackbar = useSnackbar();
  const canEdit = hasPermission(useThread(threadId)?.membership, 'edit');
  const workbook = useWorkbookModel(threadId);
  const { model } = workbook;
  const operations = useSheetOperations(threadId, model);
  const editor = useCellEditor(threadId, model, operations.applyPlan, embeddedSheetId);
  const clipboard = useClipboard(model, operations.applyPlan);
  const input = useInputPanel();
  const [overlay, setOverlay] = useState<SpreadsheetOverlay | null>(null);
  const tabs = useSheetTabs(model.getLayout(), operations.applyPlan, (sheetId) =>
    editor.dispatch({ type: 'showSheet', sheetId }),
  );

  function checkCanEdit(): boolean {
    if (!canEdit) showSnackbar({ message: t('readOnly') });
    return canEdit;
  }

  function runCommand(command: EditorCommand): void {
    if (command.type === 'cancel') clipboard.clearMark();
    if (!isTextCommand(command) || checkCanEdit()) editor.dispatch(command);
  }

  function goToCell({ sheetId, ...position }: SheetPosition): void {
    if (embeddedSheetId !== undefined && sheetId !== embeddedSheetId) return;
    editor.dispatch({ type: 'goTo', sheetId, selection: selectCell(position) });
  }

  function goToCellId(cellId: string): void {
    const position = locateCell(model.getLayout(), cellId);
    if (position) goToCell(position);
  }

  function openOverlay(nextOverlay: SpreadsheetOverlay | null): void {
    if (nextOverlay?.type === 'find' || nextOverlay?.type === 'comments')
      input.showPanel('toolbar');
    setOverlay(nextOverlay);
  }

  function editActiveCell(): void {
    if (!checkCanEdit()) return;
    const { sheetId, selection, session } = editor.getState();
    const text = session?.edited.text ?? getCellText(model, sheetId, selection.anchor);
    editor.dispatch({ type: 'edit' });
    input.suggestKeyboard(text);
  }

  const cellActions = useCellActions({
    model,
    editor,
    operations,
    clipboard,
    screenActions: {
      openComments: (cellId) => openOverlay({ type: 'comments', cellId }),
      openFind: () => openOverlay({ type: 'find' }),
      openFormat: () => input.showPanel('format'),
      startFormula(formula) {
        editor.dispatch({ type: 'insertText', text: formula });
        input.suggestKeyboard(formula);
      },
    },
  });

  function runAction(name: ActionName): void {
    if (READ_ONLY_ACTIONS.includes(name) || checkCanEdit()) cellActions.runAction(name);
  }

  const pressCell = useStableCallback((position: GridPosition, isExtending: boolean) => {
    const { selection, session } = editor.getState();
    const isPicking = session !== null && canPickReference(session.edited);
    const current = (isPicking && session.pickedSelection) || selection;
    const isActiveCell =
      selection.kind === 'cells' &&
      isSamePosition(selection.anchor, position) &&
      isSamePosition(selection.focus, position);
    if (isActiveCell && !isPicking && !isExtending) return editActiveCell();
    const nextSelection = isExtending ? { ...current, focus: position } : selectCell(position);
    editor.dispatch({ type: 'select', selection: nextSelection });
  });

  const longPressCell = useStableCallback((position: GridPosition) => {
    const { session } = editor.getState();
    // A slow tap or the start of a drag must not interrupt the formula.
    if (session && canPickReference(session.edited)) return pressCell(position, false);
    const sheet = getVisibleSheet(editor.getState());
    if (!editor.dispatch({ type: 'select', selection: selectCell(position) })) return;
    playHaptic('impact');
    openOverlay({ type: 'comments', cellId: getCellIdAt(sheet, position) });
  });

  function revertStep(direction: HistoryDirection): void {
    if (editor.getState().session) return runCommand({ type: 'cancel' });
    const lastOperation = operations.revertStep(direction).at(-1);
    if (lastOperation?.type === 'saveCell') goToCellId(lastOperation.id);
  }

  function pressKey(press: KeyPress): boolean {
    const { session, sheetId, selection } = editor.getState();
    const binding = findKeyBinding(press, session);
    if (!binding) return false;
    if ('command' in binding) runCommand(binding.command);
    else if ('action' in binding) runAction(binding.action);
    else if (binding.shortcut === 'selectAll') {
      runCommand({ type: 'select', selection: { ...selection, kind: 'sheet' } });
    } else if (!checkCanEdit()) return true;
    else if (binding.shortcut === 'undo' || binding.shortcut === 'redo')
      revertStep(binding.shortcut);
    else {
      const { format } = model.getContent(sheetId, selection.anchor);
      cellActions.applyFormat({ [binding.shortcut]: format[binding.shortcut] ? null : true });
    }
    return true;
  }

  const view = useThreadView(threadId);
  const isLoaded = useLoadState(threadId) === 'ready';
  const showTarget = useStableCallback((collection: string, id: string) => {
    const cellId = collection === 'cellComments' ? view.getEntity(collection, id)?.targetId : id;
    if (collection === 'sheets' && model.getLayout().getSheet(id) && !embeddedSheetId) {
      editor.dispatch({ type: 'showSheet', sheetId: id });
    }
    if (cellId === undefined || (collection !== 'cells' && collection !== 'cellComments')) return;
    goToCellId(cellId);
    if (collection === 'cellComments') openOverlay({ type: 'comments', cellId });
  });
  useEffect(() => {
    if (isLoaded && target) showTarget(target.collection, target.id);
  }, [isLoaded, target, showTarget]);

  return {
    ...cellActions,
    threadId,
    embeddedSheetId,
    canEdit,
    workbook,
    editor,
    operations,
    clipboard,
    input,
    tabs,
    overlay,
    setOverlay: openOverlay,
    runCommand,
    runAction,
    goToCell,
    editActiveCell,
    pressCell,
    longPressCell,
    revertStep,
    pressKey,
  };
}
