import { constants } from 'node:os';

type Cleanup = () => Promise<unknown> | void;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run when the script ends. Cleanups run in reverse order. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

async function exitScript(exitCode: number, error?: unknown): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (error !== undefined) console.error(error instanceof Error ? error.message : error);
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
}

/** Runs `main`, then every cleanup, also after a failure or Ctrl-C. A failure prints one line. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitScript(128 + constants.signals[signal]));
  }
  main().then(
    () => exitScript(0),
    (error: unknown) => exitScript(1, error),
  );
}
