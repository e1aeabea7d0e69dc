import { getCellIdAt, isSamePosition, type GridPosition } from '../../domain/spreadsheet';
import { canPickReference } from '../../domain/spreadsheet/editor/editedText';
import { getVisibleSheet } from '../../domain/spreadsheet/editor/editorState';
import { selectCell } from '../../domain/spreadsheet/editor/selection';
import { playHaptic } from '../../utils/haptics';
import type { CellEditor } from './useCellEditor';
import { useStableCallback } from './useStableCallback';

export type CellPresses = {
  /** Selects the cell, picks it for a formula, or edits it if it is selected already. */
  pressCell(position: GridPosition, isExtending: boolean): void;
  longPressCell(position: GridPosition): void;
};

export function useCellPresses(
  editor: CellEditor,
  editActiveCell: () => void,
  openComments: (cellId: string) => void,
): CellPresses {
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
    openComments(getCellIdAt(sheet, position));
  });

  return { pressCell, longPressCell };
}
