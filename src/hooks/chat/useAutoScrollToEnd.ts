import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const END_TOLERANCE = 48;
// The keyboard resizes the list on every frame, faster than its scroll offset is reported.
const RESIZE_INTERVAL_MS = 200;

export function getDistanceFromEnd<Item>(list: FlashListRef<Item>, viewportHeight: number): number {
  const contentEnd = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentEnd - list.getAbsoluteLastScrollOffset() - viewportHeight;
}

interface AutoScrollHandlers {
  /** For the view around the list. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** For the list. */
  onContentSizeChange: () => void;
}

/**
 * Keeps a list at its end while the keyboard, a growing composer or a rotation takes space from it.
 * A list that is scrolled elsewhere does not move.
 */
export function useAutoScrollToEnd<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): AutoScrollHandlers {
  const sizeRef = useRef({ width: 0, height: 0 });
  const hasNewWidthRef = useRef(false);
  const lastScrollTimeRef = useRef(0);
  const isResizing = (): boolean => Date.now() - lastScrollTimeRef.current < RESIZE_INTERVAL_MS;

  function scrollToEnd(): void {
    lastScrollTimeRef.current = Date.now();
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    onLayout({ nativeEvent: { layout } }) {
      const list = listRef.current;
      const { width: previousWidth, height: previousHeight } = sizeRef.current;
      sizeRef.current = layout;
      hasNewWidthRef.current = layout.width !== previousWidth;
      if (!list || layout.height >= previousHeight) return;
      if (isResizing() || getDistanceFromEnd(list, previousHeight) <= END_TOLERANCE) scrollToEnd();
    },
    // A change of width wraps the rows again, which the list measures after the resize.
    onContentSizeChange() {
      if (hasNewWidthRef.current && isResizing()) scrollToEnd();
    },
  };
}
