import type { ThreadTarget } from '../../navigation/routes';
import { findCellId } from '../../utils/findSheetTarget';
import { useThreadView } from '../sync';
import { useTargetEffect } from '../useTargetEffect';

type TargetHandlers = Record<'showSheet' | 'showCell' | 'showComments', (id: string) => void>;

/** Shows the sheet, cell or comment that `target` names. */
export function useSheetTarget(
  threadId: string,
  target: ThreadTarget | undefined,
  handlers: TargetHandlers,
): void {
  const view = useThreadView(threadId);
  useTargetEffect(view, target, ({ collection, id }) => {
    if (collection === 'sheets') handlers.showSheet(id);
    const cellId = findCellId(view, { collection, id });
    if (cellId === undefined) return;
    handlers.showCell(cellId);
    if (collection === 'cellComments') handlers.showComments(cellId);
  });
}
