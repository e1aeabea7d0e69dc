import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useState, type RefObject } from 'react';

const HIGHLIGHT_DURATION_MS = 2_500;

/**
 * Scrolls a list to `targetId` once, as soon as it has that item, and highlights it briefly.
 * `targetIndex` is -1 until then. Pass `onLoad` to the list.
 */
export function useTargetHighlight<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  targetId: string | undefined,
  targetIndex: number,
): { highlightedId: string | undefined; onLoad: () => void } {
  const [isLoaded, setIsLoaded] = useState(false);
  const [expiredId, setExpiredId] = useState<string>();
  const isPresent = isLoaded && targetIndex !== -1;
  const highlightedId = isPresent && targetId !== expiredId ? targetId : undefined;

  const scrollToTarget = useEffectEvent(() => {
    void listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.4 });
  });

  useEffect(() => {
    if (highlightedId === undefined) return;
    scrollToTarget();
    const timer = setTimeout(() => setExpiredId(highlightedId), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  return { highlightedId, onLoad: useCallback(() => setIsLoaded(true), []) };
}
