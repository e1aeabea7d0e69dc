import { useEffect } from 'react';

import type { MessageRow } from '../../domain/chat/messageRows';
import type { Membership } from '../../domain/entities';
import { useSubmit } from '../sync';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Advances `lastReadAt` to the latest of other people's messages up to `lastVisibleId`. */
export function useMarkRead(
  { threadId, userId, lastReadAt }: Membership,
  rows: readonly MessageRow[],
  lastVisibleId: string | undefined,
): void {
  const submit = useSubmit(threadId);
  const isVisible = useIsScreenVisible();
  const seenAt = rows
    .slice(0, rows.findIndex(({ message }) => message.id === lastVisibleId) + 1)
    .reduce((time, { message }) => (message.authorId === userId ? time : message.sentAt), 0);

  useEffect(() => {
    if (!isVisible || seenAt <= lastReadAt) return;
    submit([{ type: 'saveMembership', fields: { lastReadAt: seenAt } }]);
  }, [isVisible, lastReadAt, seenAt, submit]);
}
