import { useEffect, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { isLive, type Task } from '../../domain/entities';
import type { SyncClient, Unsubscribe } from '../../sync/types';
import { useInbox } from '../sync';
import { useIsScreenVisible } from '../useIsScreenVisible';

interface AssignedTasks {
  /** True while the lists are being read from the local store. */
  isLoading: boolean;
  /** True while some list has not been fetched to this device. */
  isIncomplete: boolean;
  tasks: readonly Task[];
}

/** The lists are not listened to: the sync client fetches each one when the Inbox shows activity. */
function observeAssignedTasks(
  syncClient: SyncClient,
  threadIds: readonly string[],
  listener: (assignedTasks: AssignedTasks) => void,
): Unsubscribe {
  const releases = threadIds.map((threadId) =>
    syncClient.retainThread(threadId, { isLive: false }),
  );
  const views = threadIds.map((threadId) => syncClient.getThreadView(threadId));
  const isAssigned = (task: Task): boolean =>
    isLive(task) && !task.done && task.assigneeId === syncClient.userId;
  let isLoading = true;
  let isSubscribed = true;

  function notifyListener(): void {
    listener({
      isLoading,
      isIncomplete: views.some((view) => view.getLoadState() !== 'ready'),
      tasks: views.flatMap((view) => view.listEntities('tasks').filter(isAssigned)),
    });
  }

  const subscriptions = views.map((view) => view.subscribe(notifyListener));
  notifyListener();
  // A view's load state is "loading" both during the read and for a list that was never fetched.
  void Promise.all(threadIds.map((threadId) => syncClient.readThread(threadId, () => null))).then(
    () => {
      isLoading = false;
      if (isSubscribed) notifyListener();
    },
  );
  return () => {
    isSubscribed = false;
    for (const dispose of [...subscriptions, ...releases]) dispose();
  };
}

/** The user's open tasks in every list, from the local store. */
export function useAssignedTasks(): AssignedTasks {
  const { syncClient } = useSession();
  const isVisible = useIsScreenVisible();
  const [assignedTasks, setAssignedTasks] = useState<AssignedTasks>({
    isLoading: true,
    isIncomplete: false,
    tasks: [],
  });
  // A sorted string, so that activity in the Inbox does not reload the lists.
  const threadIdList = useInbox()
    .items.flatMap(({ thread }) => (thread.type === 'tasklist' ? [thread.id] : []))
    .sort()
    .join();

  useEffect(() => {
    if (!isVisible) return;
    return observeAssignedTasks(syncClient, threadIdList.split(',').filter(Boolean), (next) =>
      // While the lists reload, the previous tasks stay on screen.
      setAssignedTasks((current) =>
        next.isLoading && current.tasks.length > next.tasks.length ? current : next,
      ),
    );
  }, [isVisible, syncClient, threadIdList]);

  return assignedTasks;
}
