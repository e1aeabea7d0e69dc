import { CONTENT_COLLECTIONS, type Thread } from '../../domain/entities';
import { getOrCreate } from '../../domain/maps';
import { getChangesStart } from '../replica/cursor';
import { createRetryTimer } from '../retryTimer';
import type { Unsubscribe } from '../types';
import type { ReadingContext } from './readingContext';
import { fetchThread } from './threadFetch';

/** Keeps the open threads up to date through listeners. */
export type LiveThreads = {
  openThread(threadId: string): Unsubscribe;
  isOpen(threadId: string): boolean;
  /** Subscribes again if the device is connected, and otherwise stops. */
  restart(): void;
};

type LiveThreadCallbacks = {
  onClose(): void;
  /** Called when a thread's listeners fail, and not again while their retries keep failing. */
  onListenerError(): void;
};

type ThreadListener = { restart(): void; restartIfAccessChanged(): void; stop(): void };

// Listeners leave the cursor alone. The background fetch advances it once the thread is closed.
function startThreadListener(
  context: ReadingContext,
  threadId: string,
  onListenerError: () => void,
): ThreadListener {
  const { transport, connection, runtime, inbox, cache } = context;
  const release = cache.retainThread(threadId);
  const { replica, view } = cache.getThread(threadId);
  const retryTimer = createRetryTimer(runtime, resubscribe);
  let unsubscribes: Unsubscribe[] = [];
  let currentAttempt = 0;
  let attemptedAccess = '';
  let hasFailed = false;

  /** Changes when the thread becomes readable or unreadable, and when its cache is erased. */
  const describeAccess = (): string =>
    `${inbox.getReadableThread(threadId) !== undefined}/${replica.getGeneration()}`;

  function unsubscribeAll(): void {
    currentAttempt += 1;
    for (const unsubscribe of unsubscribes) unsubscribe();
    unsubscribes = [];
  }

  function handleListenerError(): void {
    retryTimer.schedule();
    if (hasFailed) return;
    hasFailed = true;
    onListenerError();
  }

  async function subscribe(thread: Thread, attempt: number): Promise<void> {
    await replica.loading;
    if (!replica.getCursor()) await fetchThread(context, thread);
    if (attempt !== currentAttempt) return;
    const cursor = replica.getCursor();
    if (!cursor) throw new Error(`The cache of thread ${threadId} was erased during its fetch`);

    const since = getChangesStart(cursor);
    unsubscribes = CONTENT_COLLECTIONS[thread.type].map((collection) =>
      transport.listenToChanges(
        { kind: 'changes', threadId, collection, since },
        {
          onSnapshot({ records }) {
            replica.merge(records);
            void replica.persist();
          },
          onError: handleListenerError,
        },
      ),
    );
  }

  function resubscribe(): void {
    unsubscribeAll();
    attemptedAccess = describeAccess();
    const attempt = currentAttempt;
    const thread = inbox.getReadableThread(threadId);
    if (!thread || !connection.isConnected()) return;
    subscribe(thread, attempt).catch(() => {
      if (attempt !== currentAttempt) return;
      view.setUnreachable(true);
      retryTimer.schedule();
    });
  }

  function restart(): void {
    hasFailed = false;
    retryTimer.reset();
    view.setUnreachable(!connection.isConnected());
    resubscribe();
  }

  restart();
  return {
    restart,
    restartIfAccessChanged() {
      if (describeAccess() !== attemptedAccess) restart();
    },
    stop() {
      retryTimer.reset();
      unsubscribeAll();
      void cache.runWithThread(threadId, () => replica.trimWindows());
      release();
    },
  };
}

export function createLiveThreads(
  context: ReadingContext,
  { onClose, onListenerError }: LiveThreadCallbacks,
): LiveThreads {
  const openThreads = new Map<string, { listener: ThreadListener; openCount: number }>();
  context.inbox.subscribeToHeads((threadId) =>
    openThreads.get(threadId)?.listener.restartIfAccessChanged(),
  );

  return {
    openThread(threadId) {
      const openThread = getOrCreate(openThreads, threadId, () => ({
        listener: startThreadListener(context, threadId, onListenerError),
        openCount: 0,
      }));
      openThread.openCount += 1;
      return () => {
        openThread.openCount -= 1;
        if (openThread.openCount > 0) return;
        openThreads.delete(threadId);
        openThread.listener.stop();
        onClose();
      };
    },
    isOpen: (threadId) => openThreads.has(threadId),
    restart() {
      for (const { listener } of openThreads.values()) listener.restart();
    },
  };
}
