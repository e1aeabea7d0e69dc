const SLICE_DURATION_MS = 16;

/** Lets long work share the thread with typing and rendering. */
interface TimeSlice {
  isExpired(): boolean;
  /** Ends the current task, and resolves at the start of the next slice. */
  waitForNext(): Promise<void>;
}

export function startTimeSlice(): TimeSlice {
  let deadline = Date.now() + SLICE_DURATION_MS;
  return {
    isExpired: () => Date.now() > deadline,
    async waitForNext() {
      await new Promise((resolve) => setTimeout(resolve));
      deadline = Date.now() + SLICE_DURATION_MS;
    },
  };
}
