import { useCallback, useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the remaining time, which changes once a second, and a function that restarts it. */
export function useCountdown(): [remainingMs: number, start: (durationMs: number) => void] {
  const [endTime, setEndTime] = useState(0);
  const [remainingMs, setRemainingMs] = useState(0);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Timers stop while the user reads their mail in another app, so each tick reads the clock.
    const timer = setInterval(() => {
      setRemainingMs(Math.max(0, Math.ceil((endTime - Date.now()) / 1000) * 1000));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  const start = useCallback((durationMs: number) => {
    setEndTime(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }, []);

  return [remainingMs, start];
}
