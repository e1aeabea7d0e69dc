import type { Operation } from '../../operations/operation';
import type { SheetPosition } from '../range';
import { getCellIdAt, getSheetOrThrow, locateCell } from '../sheetLayout';
import type { WorkbookModel } from '../workbookModel';
import type { EditPlan } from './cellEdits';

/** Moves comments along with their cells. `getDestination` returns null for a cell that stays. */
export function planCommentMoves(
  model: WorkbookModel,
  getDestination: (position: SheetPosition) => SheetPosition | null,
): EditPlan {
  const layout = model.getLayout();
  const operations = [...model.getCellIdsByCommentId()].flatMap(([id, cellId]): Operation[] => {
    const position = locateCell(layout, cellId);
    const destination = position && getDestination(position);
    if (!destination) return [];
    const targetId = getCellIdAt(getSheetOrThrow(layout, destination.sheetId), destination);
    return targetId === cellId
      ? []
      : [{ type: 'moveComment', collection: 'cellComments', id, targetId }];
  });
  return { operations };
}
