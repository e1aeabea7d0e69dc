import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { hasPermission } from '../../domain/permissions';
import { locateCell, type SheetPosition } from '../../domain/spreadsheet';
import { READ_ONLY_ACTIONS, type ActionName } from '../../domain/spreadsheet/editor/actions';
import type { EditorCommand } from '../../domain/spreadsheet/editor/editorState';
import { getCellText } from '../../domain/spreadsheet/editor/editSession';
import {
  findKeyBinding,
  type KeyPress,
  type Shortcut,
} from '../../domain/spreadsheet/editor/hardwareKeys';
import { isTextCommand } from '../../domain/spreadsheet/editor/reduceEditor';
import { selectCell } from '../../domain/spreadsheet/editor/selection';
import type { ThreadTarget } from '../../navigation/routes';
import { useThread } from '../sync';
import { useCellActions, type CellActions } from './useCellActions';
import { useCellEditor, type CellEditor } from './useCellEditor';
import { useCellPresses, type CellPresses } from './useCellPresses';
import { useClipboard, type Clipboard } from './useClipboard';
import { useInputPanel, type InputPanelState, type KeyboardMode } from './useInputPanel';
import {
  useSheetOperations,
  type HistoryDirection,
  type SheetOperations,
} from './useSheetOperations';
import { useSheetTarget } from './useSheetTarget';
import { useSheetTabs, type SheetTabActions } from './useSheetTabs';
import { useWorkbookModel } from './useWorkbookModel';
import type { WorkbookSnapshot } from './workbookStore';

type SpreadsheetOverlay =
  | { type: 'actions' | 'functionSearch' | 'find' }
  | { type: 'sheetMenu' | 'renameSheet'; sheetId: string }
  | { type: 'comments'; cellId: string };

export type Spreadsheet = CellActions &
  CellPresses & {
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
    showKeyboard(mode: KeyboardMode): void;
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
    if (command.type === 'cancel' || command.type === 'insertText') clipboard.clearMark();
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

  function showKeyboard(mode: KeyboardMode): void {
    // The system keyboard needs a new text input, and "edit" gives that input the caret.
    if (mode === 'text' || editor.getState().session) editor.dispatch({ type: 'edit' });
    input.showPanel(mode);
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

  const { pressCell, longPressCell } = useCellPresses(editor, editActiveCell, (cellId) =>
    openOverlay({ type: 'comments', cellId }),
  );

  function revertStep(direction: HistoryDirection): void {
    if (editor.getState().session) return runCommand({ type: 'cancel' });
    const lastOperation = operations.revertStep(direction).at(-1);
    if (lastOperation?.type === 'saveCell') goToCellId(lastOperation.id);
  }

  function runShortcut(shortcut: Shortcut): void {
    const { sheetId, selection } = editor.getState();
    if (shortcut === 'selectAll') {
      return runCommand({ type: 'select', selection: { ...selection, kind: 'sheet' } });
    }
    if (!checkCanEdit()) return;
    if (shortcut === 'undo' || shortcut === 'redo') return revertStep(shortcut);
    const { format } = model.getContent(sheetId, selection.anchor);
    cellActions.applyFormat({ [shortcut]: format[shortcut] ? null : true });
  }

  function pressKey(press: KeyPress): boolean {
    const binding = findKeyBinding(press, editor.getState().session);
    if (!binding) return false;
    if ('command' in binding) runCommand(binding.command);
    else if ('action' in binding) runAction(binding.action);
    else runShortcut(binding.shortcut);
    return true;
  }

  useSheetTarget(threadId, target, {
    showSheet(sheetId) {
      const canShow = embeddedSheetId === undefined && model.getLayout().getSheet(sheetId);
      if (canShow) editor.dispatch({ type: 'showSheet', sheetId });
    },
    showCell: goToCellId,
    showComments: (cellId) => openOverlay({ type: 'comments', cellId }),
  });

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
    showKeyboard,
    pressCell,
    longPressCell,
    revertStep,
    pressKey,
  };
}
