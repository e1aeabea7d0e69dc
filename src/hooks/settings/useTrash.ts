import { DAY_MS, getPurgeTime, TRASH_RETENTION_DAYS } from '../../domain/api';
import type { Thread } from '../../domain/entities';
import { useInbox } from '../sync';
import { useNow } from '../useNow';

export interface TrashItem {
  thread: Thread;
  /** Rounded up, so it is 1 on the last day. */
  remainingDayCount: number;
}

/** The deleted threads that can still be restored, latest deletion first. */
export function useTrash(): { isLoaded: boolean; items: TrashItem[] } {
  const { isLoaded, trash } = useInbox();
  const now = useNow();
  const items = trash
    .map((thread) => {
      const remainingMs = getPurgeTime(thread.deletedAt ?? now) - now;
      // `now` can be earlier than a deletion that the server has just timed.
      const remainingDayCount = Math.min(Math.ceil(remainingMs / DAY_MS), TRASH_RETENTION_DAYS);
      return { thread, remainingDayCount };
    })
    .filter(({ remainingDayCount }) => remainingDayCount > 0);
  return { isLoaded, items };
}
