/** Long work that yields often, so that its caller can spread it over several frames. */
export type SlicedTask<Result> = Generator<undefined, Result>;

/** How long one step of a task may calculate before it yields. */
export const CALCULATION_SLICE_MS = 12;

/** Runs `task` for about `timeoutMs`. Returns null if it needs another call. */
export function advanceTask<Result>(
  task: SlicedTask<Result>,
  timeoutMs: number,
): { result: Result } | null {
  const deadline = Date.now() + timeoutMs;
  do {
    const step = task.next();
    if (step.done) return { result: step.value };
  } while (Date.now() < deadline);
  return null;
}
