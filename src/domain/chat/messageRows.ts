import { isSameDay } from 'date-fns';

import type { Message } from '../entities';

const GROUP_INTERVAL_MS = 5 * 60_000;

export type MessageRow = {
  message: Message;
  isPending: boolean;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
};

type MessageRowOptions = {
  firstUnreadId: string | undefined;
  hasOlder: boolean;
  pendingIds: ReadonlySet<string>;
};

export function createMessageRows(
  messages: readonly Message[],
  { firstUnreadId, hasOlder, pendingIds }: MessageRowOptions,
): MessageRow[] {
  function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
    if (!earlier || !later) return false;
    return (
      earlier.authorId === later.authorId &&
      later.id !== firstUnreadId &&
      later.sentAt - earlier.sentAt < GROUP_INTERVAL_MS &&
      pendingIds.has(earlier.id) === pendingIds.has(later.id) &&
      isSameDay(earlier.sentAt, later.sentAt)
    );
  }

  const rows = messages.map((message, index): MessageRow => {
    const previous = messages[index - 1];
    return {
      message,
      isPending: pendingIds.has(message.id),
      isFirstOfDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
      isFirstUnread: message.id === firstUnreadId,
      isGroupStart: !isSameGroup(previous, message),
      isGroupEnd: !isSameGroup(message, messages[index + 1]),
    };
  });
  // A row's height depends on the message before it. The oldest loaded message is withheld until
  // that one is known, so loading older messages never resizes a row that is on screen.
  return hasOlder && rows.length > 1 ? rows.slice(1) : rows;
}
