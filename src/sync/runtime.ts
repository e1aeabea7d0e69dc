import { getRandomInteger } from '../domain/ids';
import type { Runtime } from './ports';

export const SYSTEM_RUNTIME: Runtime = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandomInteger,
};
