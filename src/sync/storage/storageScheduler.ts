import { createEmitter } from '../emitter';
import type { Unsubscribe } from '../types';

/** A queue write may evict any cached thread; a cache write, only those that are not in memory. */
export type WritePriority = 'queue' | 'cache';

/** Frees the storage of one cached thread. Resolves to false if none is left to evict. */
export type Evictor = (priority: WritePriority) => Promise<boolean>;

/** Runs storage tasks one at a time, so that the order of writes is the order of the calls. */
export type StorageScheduler = {
  runRead<Result>(read: () => Promise<Result>): Promise<Result>;
  /**
   * Returns a function that runs `write` and resolves to whether it succeeded. Calls made before
   * the write starts share it. A write that fails is repeated after each eviction.
   */
  createWriter(priority: WritePriority, write: () => Promise<void>): () => Promise<boolean>;
  setEvictor(evictor: Evictor): void;
  /** True from the first failed write until the app restarts. */
  hasBeenFull(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  /** Waits for the scheduled tasks, and skips every write scheduled later. */
  close(): Promise<void>;
};

export function createStorageScheduler(): StorageScheduler {
  const emitter = createEmitter();
  let lastTask: Promise<unknown> = Promise.resolve();
  let evictThread: Evictor = async () => false;
  let hasBeenFull = false;
  let isClosed = false;

  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function writeWithEviction(
    priority: WritePriority,
    write: () => Promise<void>,
  ): Promise<boolean> {
    do {
      try {
        await write();
        return true;
      } catch {
        // Each platform words "storage is full" differently, and no other failure is expected.
        hasBeenFull = true;
        emitter.emit();
      }
    } while (await evictThread(priority).catch(() => false));
    return false;
  }

  return {
    runRead: runTask,
    createWriter(priority, write) {
      let scheduledWrite: Promise<boolean> | null = null;
      return () => {
        if (isClosed) return Promise.resolve(false);
        return (scheduledWrite ??= runTask(() => {
          scheduledWrite = null;
          return writeWithEviction(priority, write);
        }));
      };
    },
    setEvictor(evictor) {
      evictThread = evictor;
    },
    hasBeenFull: () => hasBeenFull,
    subscribe: emitter.subscribe,
    async close() {
      isClosed = true;
      await lastTask;
    },
  };
}
