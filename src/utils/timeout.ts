/** Longer than a function's cold start, and short enough to watch a spinner for. */
export const RESPONSE_TIMEOUT_MS = 8_000;

/**
 * Resolves with the result of `task`, or with "timedOut" after `timeoutMs`. It rejects if `task`
 * does so in time. A timeout does not stop `task`.
 */
export async function raceTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result | 'timedOut'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timedOut'>((resolve) => {
    timer = setTimeout(() => resolve('timedOut'), timeoutMs);
  });
  try {
    return await Promise.race([task, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
