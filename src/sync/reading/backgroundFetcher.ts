import type { Thread } from '../../domain/entities';
import { ACTIVITY_THROTTLE_MS } from '../../domain/operations/batch';
import { createRetryTimer } from '../retryTimer';
import type { ReadingContext } from './readingContext';
import { fetchThread } from './threadFetch';

const CONCURRENT_FETCH_COUNT = 3;
// Edits in this interval after a thread's updatedAt do not advance it. The margin is for clock
// differences between server instances.
const REFETCH_DELAY_MS = ACTIVITY_THROTTLE_MS + 1_000;

/** Fetches the threads that are not open, newest first, so that all of them open offline. */
export type BackgroundFetcher = {
  /** Fetches whatever is out of date, unless a retry is already scheduled. */
  requestRound(): void;
  /** Resets the backoff and starts a round if the device is connected. */
  restart(): void;
};

export function createBackgroundFetcher(
  context: ReadingContext,
  shouldSkip: (threadId: string) => boolean,
): BackgroundFetcher {
  const { connection, runtime, inbox, cache } = context;
  const retryTimer = createRetryTimer(runtime, requestRound);
  let cancelRefetchTimer: (() => void) | undefined;
  let isRunning = false;
  let isRoundRequested = false;

  const hasNewActivity = (thread: Thread): boolean =>
    (cache.getCursor(thread.id)?.threadVersion ?? 0) < thread.version;

  const getRefetchTime = (thread: Thread): number => thread.updatedAt + REFETCH_DELAY_MS;

  const listStaleThreads = (): Thread[] =>
    inbox
      .listThreadIdsByActivity()
      .flatMap((threadId) =>
        shouldSkip(threadId) ? [] : (inbox.getReadableThread(threadId) ?? []),
      )
      .filter(
        (thread) =>
          hasNewActivity(thread) ||
          (cache.getCursor(thread.id)?.syncedAt ?? 0) < getRefetchTime(thread),
      );

  async function fetchAndTrim(thread: Thread): Promise<void> {
    await fetchThread(context, thread);
    if (shouldSkip(thread.id)) return;
    await cache.runWithThread(thread.id, ({ replica }) => replica.trimWindows());
  }

  /** Resolves to whether every fetch succeeded. */
  async function fetchDueThreads(): Promise<boolean> {
    const attemptedVersions = new Map<string, number>();
    let hasFailure = false;
    while (connection.isOnline()) {
      const threads = listStaleThreads()
        .filter((thread) => attemptedVersions.get(thread.id) !== thread.version)
        .filter(
          (thread) =>
            hasNewActivity(thread) || connection.getServerTime() >= getRefetchTime(thread),
        )
        .slice(0, CONCURRENT_FETCH_COUNT);
      if (threads.length === 0) return !hasFailure;
      for (const thread of threads) attemptedVersions.set(thread.id, thread.version);
      const results = await Promise.allSettled(threads.map(fetchAndTrim));
      hasFailure ||= results.some(({ status }) => status === 'rejected');
    }
    return false;
  }

  async function runRound(): Promise<boolean> {
    // This request also tells when a server that could not be reached is back.
    const needsServerTime =
      connection.getServerTime() === 0 ||
      !connection.isOnline() ||
      listStaleThreads().some((thread) => !hasNewActivity(thread));
    if (needsServerTime) await connection.refreshServerTime();
    return fetchDueThreads();
  }

  function finishRound(isComplete: boolean): void {
    isRunning = false;
    cancelRefetchTimer?.();
    if (!connection.isConnected()) return;
    if (!isComplete) return retryTimer.schedule();
    retryTimer.reset();
    if (isRoundRequested) return requestRound();
    if (listStaleThreads().length > 0) {
      cancelRefetchTimer = runtime.startTimer(requestRound, REFETCH_DELAY_MS);
    }
  }

  function requestRound(): void {
    isRoundRequested = isRunning;
    if (isRunning || retryTimer.isScheduled() || !connection.isConnected()) return;
    isRunning = true;
    // Deferred, so that one snapshot's many changes start one round.
    Promise.resolve()
      .then(() => {
        isRoundRequested = false;
        return runRound();
      })
      .then(finishRound, () => finishRound(false));
  }

  inbox.subscribeToHeads(requestRound);
  connection.subscribe(requestRound);

  return {
    requestRound,
    restart() {
      retryTimer.reset();
      cancelRefetchTimer?.();
      requestRound();
    },
  };
}
