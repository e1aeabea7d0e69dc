import type { StorageLock } from '../dependencies';

const LOCK_NAME = 'sheaf-storage';
// After a reload, the previous page can hold the lock for a moment.
const RELOAD_WAIT_MS = 500;

/** A phone runs one copy of the app. */
export const UNCONTENDED_STORAGE_LOCK: StorageLock = { acquire: async () => true };

/** One tab owns the store. Another asks for it over a channel, and waits for its Web Lock. */
export function createWebStorageLock(): StorageLock {
  const channel = new BroadcastChannel(LOCK_NAME);

  const waitForTakeOver = (): Promise<unknown> =>
    new Promise((resolve) => channel.addEventListener('message', resolve, { once: true }));

  const requestLock = (options: LockOptions, onRelease: () => Promise<void>): Promise<boolean> =>
    new Promise((resolve) => {
      navigator.locks
        .request(LOCK_NAME, options, async (lock) => {
          resolve(lock !== null);
          if (!lock) return;
          await waitForTakeOver();
          await onRelease();
        })
        .catch(() => resolve(false));
    });

  return {
    async acquire({ shouldTakeOver, onRelease }) {
      if (await requestLock({ ifAvailable: true }, onRelease)) return true;
      if (!shouldTakeOver) {
        return requestLock({ signal: AbortSignal.timeout(RELOAD_WAIT_MS) }, onRelease);
      }
      channel.postMessage('release');
      return requestLock({}, onRelease);
    },
  };
}
