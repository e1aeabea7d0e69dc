import type { Runtime } from './ports';

const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

export type RetryTimer = {
  /** Runs the callback after a delay that doubles with each call, with jitter. */
  schedule(): void;
  /** Cancels a scheduled run and starts over from the shortest delay. */
  reset(): void;
  isScheduled(): boolean;
};

export function createRetryTimer(runtime: Runtime, callback: () => void): RetryTimer {
  let delayMs = FIRST_DELAY_MS;
  let cancelTimer: (() => void) | null = null;

  return {
    schedule() {
      if (cancelTimer) return;
      cancelTimer = runtime.startTimer(
        () => {
          cancelTimer = null;
          callback();
        },
        delayMs / 2 + runtime.getRandomInteger(delayMs / 2),
      );
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      cancelTimer?.();
      cancelTimer = null;
      delayMs = FIRST_DELAY_MS;
    },
    isScheduled: () => cancelTimer !== null,
  };
}
