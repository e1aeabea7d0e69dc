import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`. Not for use while rendering. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const latestCallback = useRef(callback);
  useInsertionEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
