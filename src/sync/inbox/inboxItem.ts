import type { Membership, Thread } from '../../domain/entities';
import type { InboxItem } from '../types';
import type { Digest } from './digest';

export function createInboxItem(
  thread: Thread,
  membership: Membership,
  digest: Digest | undefined,
  pendingCount: number,
): InboxItem {
  const countAfter = (times: number[] = [], readAt: number): number =>
    times.filter((time) => time > readAt).length;
  const unreadMessageCount = countAfter(digest?.messageTimes, membership.lastReadAt);
  return {
    thread,
    membership,
    lastEvent: digest?.lastEvent ?? null,
    lastActivityAt: Math.max(thread.lastActivityAt, digest?.lastEvent?.at ?? 0),
    unreadCount: unreadMessageCount + countAfter(digest?.changeTimes, membership.lastViewedAt),
    unreadMessageCount,
    pendingCount,
    taskProgress: digest?.taskProgress ?? null,
  };
}

export function compareByActivity(left: InboxItem, right: InboxItem): number {
  return right.lastActivityAt - left.lastActivityAt || (left.thread.id < right.thread.id ? -1 : 1);
}
