import { useEffect, useState } from 'react';
import { useIsOnline } from './sync';

export const OFFLINE_DELAY_MS = 2_000;

/**
 * True once the app has been offline for `OFFLINE_DELAY_MS`, or if it was when the caller mounted.
 * A banner for each dropped request would move the content under the user's finger.
 */
export function useIsOfflineSustained(): boolean {
  const isOnline = useIsOnline();
  const [isSustained, setIsSustained] = useState(!isOnline);
  if (isOnline && isSustained) setIsSustained(false);

  useEffect(() => {
    if (isOnline || isSustained) return;
    const timer = setTimeout(() => setIsSustained(true), OFFLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, isSustained]);

  return isSustained;
}
