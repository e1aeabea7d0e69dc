import { useEffect } from 'react';

import { cellIdSchema } from '../../domain/ids';
import type { ThreadTarget } from '../../navigation/routes';
import { useLoadState, useThreadView } from '../sync';
import { useStableCallback } from './useStableCallback';

type TargetHandlers = Record<'showSheet' | 'showCell' | 'showComments', (id: string) => void>;

/** Shows what History, a search result or a notification points to, once the thread has loaded. */
export function useSheetTarget(
  threadId: string,
  target: ThreadTarget | undefined,
  handlers: TargetHandlers,
): void {
  const view = useThreadView(threadId);
  const isLoaded = useLoadState(threadId) === 'ready';

  const showTarget = useStableCallback(({ collection, id }: ThreadTarget) => {
    if (collection === 'sheets') handlers.showSheet(id);
    // A link can carry any text as its id.
    if (collection === 'cells' && cellIdSchema.safeParse(id).success) handlers.showCell(id);
    const comment = collection === 'cellComments' && view.getEntity(collection, id);
    if (!comment) return;
    handlers.showCell(comment.targetId);
    handlers.showComments(comment.targetId);
  });

  useEffect(() => {
    if (isLoaded && target) showTarget(target);
  }, [isLoaded, target, showTarget]);
}
