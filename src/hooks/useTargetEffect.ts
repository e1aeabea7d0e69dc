import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { ThreadTarget } from '../navigation/routes';
import type { ThreadView } from '../sync/types';

/** A notification can name a comment that has not reached the replica yet. */
function isAvailable(view: ThreadView, { collection, id }: ThreadTarget): boolean {
  const isComment = collection === 'blockComments' || collection === 'cellComments';
  return view.getLoadState() === 'ready' && (!isComment || !!view.getEntity(collection, id));
}

/** Calls `showTarget` once `target`, from History, a search result or a notification, has loaded. */
export function useTargetEffect(
  view: ThreadView,
  target: ThreadTarget | undefined,
  showTarget: (target: ThreadTarget) => void,
): void {
  const canShow = useSyncExternalStore(view.subscribe, () => !!target && isAvailable(view, target));
  const handleTarget = useEffectEvent(showTarget);
  useEffect(() => {
    if (canShow && target) handleTarget(target);
  }, [canShow, target]);
}
