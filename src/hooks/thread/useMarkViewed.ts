import { useEffect } from 'react';
import type { Membership } from '../../domain/entities';
import { useEntities, useSubmit } from '../sync';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Advances `lastViewedAt` past other people's changes while the thread is on screen. */
export function useMarkViewed({ threadId, userId, lastViewedAt }: Membership): void {
  const submit = useSubmit(threadId);
  const isVisible = useIsScreenVisible();
  const latestChangeAt = useEntities(threadId, 'changeLog').reduce(
    (latestAt, entry) => (entry.actorId === userId ? latestAt : Math.max(latestAt, entry.at)),
    0,
  );

  useEffect(() => {
    if (!isVisible || latestChangeAt <= lastViewedAt) return;
    submit([{ type: 'saveMembership', fields: { lastViewedAt: latestChangeAt } }]);
  }, [isVisible, latestChangeAt, lastViewedAt, submit]);
}
