import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

interface Anchor {
  key: string;
  /** The row's offset in the list's content. */
  y: number;
}

interface Viewport {
  rowKeys: readonly string[];
  scrollOffset: number;
  anchors: readonly Anchor[];
}

function listAnchors<Item>(list: FlashListRef<Item>, rowKeys: readonly string[]): Anchor[] {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return rowKeys.slice(startIndex, endIndex + 1).flatMap((key, index) => {
    const layout = list.getLayout(startIndex + index);
    return layout ? [{ key, y: layout.y }] : [];
  });
}

/** Returns the displacement of the first of `anchors` that is still in `rowKeys`, or 0. */
function measureDisplacement<Item>(
  list: FlashListRef<Item>,
  anchors: readonly Anchor[],
  rowKeys: readonly string[],
): number {
  const anchor = anchors.find(({ key }) => rowKeys.includes(key));
  const layout = anchor && list.getLayout(rowKeys.indexOf(anchor.key));
  return anchor && layout ? layout.y - anchor.y : 0;
}

/**
 * Keeps the visible rows in position when rows above them are inserted, removed or moved.
 * FlashList's own anchoring follows the first visible row even when that row is the one that moved,
 * and hides a row inserted at the top of an unscrolled list.
 *
 * `rowKeys` has one key for each item. A row that moves must get a new key, so that it is not
 * followed. Empty `rowKeys` suspend anchoring. Pass the returned handlers to the list.
 */
export function useScrollAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  rowKeys: readonly string[],
): { onScroll: () => void; onCommitLayoutEffect: () => void } {
  const viewportRef = useRef<Viewport>({ rowKeys, scrollOffset: 0, anchors: [] });

  function recordViewport(list: FlashListRef<Item>, scrollOffset: number): void {
    const anchors = scrollOffset > 0 ? listAnchors(list, rowKeys) : [];
    viewportRef.current = { rowKeys, scrollOffset, anchors };
  }

  return {
    onScroll() {
      const list = listRef.current;
      if (list) recordViewport(list, list.getAbsoluteLastScrollOffset());
    },
    onCommitLayoutEffect() {
      const list = listRef.current;
      if (!list) return;
      const previous = viewportRef.current;
      const displacement =
        previous.rowKeys === rowKeys ? 0 : measureDisplacement(list, previous.anchors, rowKeys);
      const offset = Math.max(0, previous.scrollOffset + displacement);
      if (displacement !== 0) list.scrollToOffset({ offset, animated: false });
      recordViewport(list, offset);
    },
  };
}
