import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export const END_TOLERANCE = 48;
// The keyboard resizes the list on every frame, faster than its scroll offset is reported.
const RESIZE_INTERVAL_MS = 200;

export function getDistanceFromEnd<Item>(list: FlashListRef<Item>, viewportHeight: number): number {
  const contentEnd = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return contentEnd - list.getAbsoluteLastScrollOffset() - viewportHeight;
}

/**
 * Keeps a list at its end while the keyboard or a growing composer reduces its height. A list that
 * is scrolled elsewhere does not move. Returns the `onLayout` of the view around the list.
 */
export function useAutoScrollToEnd<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): (event: LayoutChangeEvent) => void {
  const heightRef = useRef(0);
  const lastScrollTimeRef = useRef(0);

  return ({ nativeEvent: { layout } }) => {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = layout.height;
    if (!list || layout.height >= previousHeight) return;
    const isResizing = Date.now() - lastScrollTimeRef.current < RESIZE_INTERVAL_MS;
    if (!isResizing && getDistanceFromEnd(list, previousHeight) > END_TOLERANCE) return;
    lastScrollTimeRef.current = Date.now();
    list.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
}
