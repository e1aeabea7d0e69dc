import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '../../utils/haptics';
import { findRowIndex, getAutoScrollSpeed, getEdgeDepth } from './dragGeometry';

const MAX_FRAME_DURATION_MS = 50;

export interface DragHandlers {
  startDrag(itemId: string, pointerY: number): void;
  moveDrag(pointerY: number): void;
  endDrag(isCompleted: boolean): void;
}

interface Drag<Item> {
  /** The list as it was at the start. It is shown until the drop, so remote edits move no row. */
  items: readonly Item[];
  fromIndex: number;
  toIndex: number;
  height: number;
}

/** The values of a drag that change on every frame. */
interface DragSession<Item> extends Drag<Item> {
  movableCount: number;
  startPointerY: number;
  /** In viewport coordinates. */
  startTop: number;
  deltaY: number;
  scrollOffset: number;
  timeAtEdgeMs: number;
}

interface DragReorderOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
  /** The first `movableCount` items can be reordered. */
  movableCount: number;
  getKey: (item: Item) => string;
  onMove: (itemId: string, targetId: string) => void;
}

function scrollNearEdge<Item>(
  list: FlashListRef<Item>,
  session: DragSession<Item>,
  elapsedMs: number,
): void {
  const viewportHeight = list.getWindowSize().height;
  const centerY = session.startTop + session.deltaY + session.height / 2;
  const edgeDepth = getEdgeDepth(centerY, viewportHeight, session.deltaY);
  session.timeAtEdgeMs = edgeDepth === 0 ? 0 : session.timeAtEdgeMs + elapsedMs;
  const lastLayout = list.getLayout(session.movableCount - 1);
  if (edgeDepth === 0 || !lastLayout) return;

  const endOffset = list.getFirstItemOffset() + lastLayout.y + lastLayout.height - viewportHeight;
  const offset =
    session.scrollOffset + getAutoScrollSpeed(edgeDepth, session.timeAtEdgeMs) * elapsedMs;
  session.scrollOffset = Math.max(0, Math.min(offset, Math.max(endOffset, session.scrollOffset)));
  list.scrollToOffset({ offset: session.scrollOffset, animated: false });
}

function findDropIndex<Item>(list: FlashListRef<Item>, session: DragSession<Item>): number {
  const { startTop, deltaY, height, scrollOffset, toIndex, movableCount } = session;
  const contentY = startTop + deltaY + height / 2 + scrollOffset - list.getFirstItemOffset();
  return findRowIndex(contentY, toIndex, movableCount, list.getLayout);
}

/**
 * Drag to reorder for a FlashList. The list recycles the dragged row once it scrolls away, so the
 * drag's state lives here and the caller draws a copy of the row at `draggedTop`.
 */
export function useDragReorder<Item>(options: DragReorderOptions<Item>): {
  drag: Drag<Item> | null;
  draggedTop: SharedValue<number>;
  dragHandlers: DragHandlers;
} {
  const [drag, setDrag] = useState<Drag<Item> | null>(null);
  const draggedTop = useSharedValue(0);
  const sessionRef = useRef<DragSession<Item> | null>(null);
  // The handlers keep their identity, or every row would render whenever `items` changes.
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });

  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      startDrag(itemId, pointerY) {
        const { listRef, items, movableCount, getKey } = optionsRef.current;
        const fromIndex = items.findIndex((item) => getKey(item) === itemId);
        const list = listRef.current;
        const layout = list?.getLayout(fromIndex);
        if (!list || !layout || sessionRef.current) return;

        const scrollOffset = list.getAbsoluteLastScrollOffset();
        const startTop = list.getFirstItemOffset() + layout.y - scrollOffset;
        const newDrag = { items, fromIndex, toIndex: fromIndex, height: layout.height };
        sessionRef.current = {
          ...newDrag,
          movableCount,
          startPointerY: pointerY,
          startTop,
          deltaY: 0,
          scrollOffset,
          timeAtEdgeMs: 0,
        };
        draggedTop.set(startTop);
        setDrag(newDrag);
        playHaptic('impact');
      },

      moveDrag(pointerY) {
        const session = sessionRef.current;
        const list = optionsRef.current.listRef.current;
        if (!session || !list) return;
        session.deltaY = pointerY - session.startPointerY;
        const maximumTop = list.getWindowSize().height - session.height;
        draggedTop.set(Math.max(0, Math.min(maximumTop, session.startTop + session.deltaY)));
      },

      endDrag(isCompleted) {
        const { listRef, getKey, onMove } = optionsRef.current;
        const session = sessionRef.current;
        sessionRef.current = null;
        setDrag(null);
        if (!session || !listRef.current || !isCompleted) return;
        const item = session.items[session.fromIndex];
        const target = session.items[findDropIndex(listRef.current, session)];
        if (item && target && item !== target) onMove(getKey(item), getKey(target));
      },
    }),
    [draggedTop],
  );

  const advanceFrame = useEffectEvent((elapsedMs: number) => {
    const session = sessionRef.current;
    const list = options.listRef.current;
    if (!session || !list) return;
    scrollNearEdge(list, session, Math.min(elapsedMs, MAX_FRAME_DURATION_MS));
    const toIndex = findDropIndex(list, session);
    if (toIndex === session.toIndex) return;
    session.toIndex = toIndex;
    setDrag((current) => current && { ...current, toIndex });
    if (session.timeAtEdgeMs === 0) playHaptic('selection');
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function runFrame(time) {
      advanceFrame(time - (previousTime ?? time));
      previousTime = time;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return { drag, draggedTop, dragHandlers };
}
