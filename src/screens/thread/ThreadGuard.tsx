import { useState, type ReactElement, type ReactNode } from 'react';
import { useThread } from '../../hooks/sync';
import type { InboxItem } from '../../sync/types';
import { ThreadUnavailable } from './ThreadUnavailable';

interface ThreadGuardProps {
  threadId: string;
  children: (item: InboxItem) => ReactNode;
}

/** Renders `children` while the user can open the thread, and otherwise a screen that says why not. */
export function ThreadGuard({ threadId, children }: ThreadGuardProps): ReactElement {
  const item = useThread(threadId);
  const [lastThread, setLastThread] = useState(item?.thread);
  if (item && item.thread !== lastThread) setLastThread(item.thread);

  if (item) return <>{children(item)}</>;
  const lastTitle = lastThread?.id === threadId ? lastThread.title : undefined;
  return <ThreadUnavailable threadId={threadId} lastTitle={lastTitle} />;
}
