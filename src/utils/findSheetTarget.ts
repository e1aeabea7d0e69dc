import { cellIdSchema, parseCellId } from '../domain/ids';
import type { ThreadTarget } from '../navigation/routes';
import type { ThreadView } from '../sync/types';

/** The cell that `target` names or comments on. */
export function findCellId(view: ThreadView, { collection, id }: ThreadTarget): string | undefined {
  if (collection === 'cellComments') return view.getEntity(collection, id)?.targetId;
  return collection === 'cells' && cellIdSchema.safeParse(id).success ? id : undefined;
}

/** The sheet that `target` names or is in. */
export function findSheetId(view: ThreadView, target: ThreadTarget): string | undefined {
  const cellId = findCellId(view, target);
  if (cellId) return parseCellId(cellId).sheetId;
  return target.collection === 'sheets' ? target.id : undefined;
}
