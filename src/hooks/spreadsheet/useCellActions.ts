import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import type { CellFormat, SheetFields } from '../../domain/fields';
import type { AxisName } from '../../domain/sheetAxis';
import { createRange, getCellIdAt, type WorkbookModel } from '../../domain/spreadsheet';
import { getTargetSheet } from '../../domain/spreadsheet/editing/cellEdits';
import { planFill } from '../../domain/spreadsheet/editing/copying';
import {
  getDataRange,
  planClear,
  planColumnFit,
  planDecimalChange,
  planFormat,
  planSelectionSort,
  proposeSum,
  type SelectionTarget,
} from '../../domain/spreadsheet/editing/selectionEdits';
import {
  listLineIds,
  planLineDeletion,
  planLineInsertion,
  type LineSpan,
} from '../../domain/spreadsheet/editing/structure';
import type { ActionName } from '../../domain/spreadsheet/editor/actions';
import { selectCell, selectRange } from '../../domain/spreadsheet/editor/selection';
import { playHaptic } from '../../utils/haptics';
import type { CellEditor } from './useCellEditor';
import type { Clipboard } from './useClipboard';
import type { SheetOperations } from './useSheetOperations';
import { useStableCallback } from './useStableCallback';

type CellActionOptions = {
  model: WorkbookModel;
  editor: CellEditor;
  operations: SheetOperations;
  clipboard: Clipboard;
  /** The actions that open or start something on the screen. */
  screenActions: {
    openComments(cellId: string): void;
    openFind(): void;
    openFormat(): void;
    startFormula(formula: string): void;
  };
};

export type CellActions = {
  runAction(name: ActionName): void;
  pasteText(text: string | null): void;
  applyFormat(format: CellFormat): void;
  changeDecimals(change: number): void;
};

function getLineSpan({ selection }: SelectionTarget, axis: AxisName): LineSpan {
  const { top, left, bottom, right } = createRange(selection.anchor, selection.focus);
  return axis === 'rows' ? { axis, first: top, last: bottom } : { axis, first: left, last: right };
}

/** What the toolbar, the menu and the keyboard shortcuts do to the selection. */
export function useCellActions(options: CellActionOptions): CellActions {
  const { model, editor, operations, clipboard, screenActions } = options;
  const { applyPlan } = operations;
  const { t } = useTranslation('spreadsheet');
  const showSnackbar = useSnackbar();

  /** Saves the cell being typed first, and does nothing if that is refused. */
  function runOnSelection(action: (target: SelectionTarget) => void): void {
    if (editor.getState().session && !editor.dispatch({ type: 'commit' })) return;
    const { sheetId, selection } = editor.getState();
    action({ model, sheetId, selection });
  }

  const pasteText = useStableCallback((text: string | null) =>
    runOnSelection((target) => {
      const { anchor, focus, kind } = target.selection;
      const isWholeLine = kind !== 'cells';
      const selected = isWholeLine ? getDataRange(target) : createRange(anchor, focus);
      const range = clipboard.paste(target, selected, text);
      if (range) editor.dispatch({ type: 'select', selection: selectRange(range) });
      else if (!text) showSnackbar({ message: t('problems.emptyClipboard') });
    }),
  );

  function copyCells(target: SelectionTarget, isCut: boolean): void {
    if (clipboard.copy(target, getDataRange(target), isCut)) playHaptic('success');
  }

  function insertLines(target: SelectionTarget, axis: AxisName, side: 'before' | 'after'): void {
    const span = getLineSpan(target, axis);
    if (!applyPlan(planLineInsertion(target, span, side))) return;
    const index = side === 'before' ? span.first : span.last + 1;
    const indexName = axis === 'rows' ? 'rowIndex' : 'columnIndex';
    const selection = selectCell({ ...target.selection.anchor, [indexName]: index });
    editor.dispatch({ type: 'select', selection });
  }

  function deleteLines(target: SelectionTarget, axis: AxisName): void {
    const span = getLineSpan(target, axis);
    const lineIds = listLineIds(target, span);
    if (!applyPlan(planLineDeletion(target, span))) return;
    showSnackbar({
      message: t(`deleted.${axis}`, { count: lineIds.length }),
      onUndo: () =>
        applyPlan({ operations: [{ type: 'restoreLines', id: target.sheetId, axis, lineIds }] }),
    });
  }

  function startSum(target: SelectionTarget): void {
    const { position, formula } = proposeSum(target);
    editor.dispatch({ type: 'select', selection: selectCell(position) });
    screenActions.startFormula(formula);
  }

  function saveSheet({ sheetId }: SelectionTarget, fields: Partial<SheetFields>): void {
    applyPlan({ operations: [{ type: 'saveSheet', id: sheetId, fields }] });
  }

  const actions: Record<ActionName, (target: SelectionTarget) => void> = {
    copy: (target) => copyCells(target, false),
    cut: (target) => copyCells(target, true),
    paste: () => void clipboard.readText().then(pasteText),
    clear: (target) => applyPlan(planClear(target)),
    format: screenActions.openFormat,
    find: screenActions.openFind,
    comment: (target) =>
      screenActions.openComments(getCellIdAt(getTargetSheet(target), target.selection.anchor)),
    sum: startSum,
    fillDown: (target) => applyPlan(planFill(target, getDataRange(target), 'down')),
    fillRight: (target) => applyPlan(planFill(target, getDataRange(target), 'right')),
    sortAscending: (target) => applyPlan(planSelectionSort(target, 'ascending')),
    sortDescending: (target) => applyPlan(planSelectionSort(target, 'descending')),
    insertRowAbove: (target) => insertLines(target, 'rows', 'before'),
    insertRowBelow: (target) => insertLines(target, 'rows', 'after'),
    deleteRows: (target) => deleteLines(target, 'rows'),
    insertColumnLeft: (target) => insertLines(target, 'columns', 'before'),
    insertColumnRight: (target) => insertLines(target, 'columns', 'after'),
    deleteColumns: (target) => deleteLines(target, 'columns'),
    fitColumns: (target) => applyPlan(planColumnFit(target)),
    freezeRow: (target) => saveSheet(target, { isFirstRowFrozen: true }),
    unfreezeRow: (target) => saveSheet(target, { isFirstRowFrozen: false }),
    freezeColumn: (target) => saveSheet(target, { isFirstColumnFrozen: true }),
    unfreezeColumn: (target) => saveSheet(target, { isFirstColumnFrozen: false }),
  };

  return {
    runAction: (name) => runOnSelection(actions[name]),
    pasteText,
    applyFormat: (format) => runOnSelection((target) => applyPlan(planFormat(target, format))),
    changeDecimals: (change) =>
      runOnSelection((target) => applyPlan(planDecimalChange(target, change))),
  };
}
