import type { Runtime } from '../../../src/sync/ports';

const START_TIME = Date.UTC(2027, 0, 1);

export type VirtualRuntime = Runtime & {
  sleep(delayMs: number): Promise<void>;
  getTimerCount(): number;
  /** Runs every timer that is due within `durationMs`, and the promises that each one starts. */
  advance(durationMs: number): Promise<void>;
};

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A clock that moves only when told to, with a seeded linear congruential generator. */
export function createVirtualRuntime(seed: number): VirtualRuntime {
  let now = START_TIME;
  let randomState = seed >>> 0;
  let timers: { dueAt: number; callback: () => void }[] = [];

  const startTimer: Runtime['startTimer'] = (callback, delayMs) => {
    const timer = { dueAt: now + delayMs, callback };
    const laterIndex = timers.findIndex(({ dueAt }) => dueAt > timer.dueAt);
    timers.splice(laterIndex < 0 ? timers.length : laterIndex, 0, timer);
    return () => {
      timers = timers.filter((other) => other !== timer);
    };
  };

  return {
    getTime: () => now,
    getRandomInteger(exclusiveMaximum) {
      randomState = (Math.imul(randomState, 1664525) + 1013904223) >>> 0;
      return Math.floor((randomState / 2 ** 32) * exclusiveMaximum);
    },
    startTimer,
    getTimerCount: () => timers.length,
    sleep: (delayMs) => new Promise((resolve) => startTimer(resolve, delayMs)),
    async advance(durationMs) {
      const endTime = now + durationMs;
      await flushPromises();
      while (timers[0] && timers[0].dueAt <= endTime) {
        const timer = timers.shift()!;
        now = timer.dueAt;
        timer.callback();
        await flushPromises();
      }
      now = endTime;
    },
  };
}
