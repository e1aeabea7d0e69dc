import { useEffect, useMemo, useRef } from 'react';

import { isSamePosition, type GridPosition } from '../../domain/spreadsheet';
import type { Selection } from '../../domain/spreadsheet/editor/selection';
import { findPosition, getFrozenExtent, type Point } from '../../domain/spreadsheet/gridGeometry';
import { playHaptic } from '../../utils/haptics';
import type { GridViewport } from './useGridViewport';
import { useStableCallback } from './useStableCallback';

/** Within this distance of the viewport's edge, a held finger keeps extending the range. */
const EDGE_MARGIN = 14;
const MIN_PUSH_DISTANCE = 4;
const EDGE_INTERVAL_MS = 140;

type DragStart = {
  /** Where the finger went down, in content coordinates. */
  point: Point;
  /** Added to the finger's position, so that a handle on a corner stays on its own cell. */
  offset?: Point;
  /** The corner that stays. By default it is the cell at `point`. */
  fixedCorner?: Pick<Selection, 'kind' | 'anchor'>;
};

export type RangeDrag = {
  start(dragStart: DragStart): void;
  /** `translation` is the finger's distance from where it went down. */
  update(translation: Point): void;
  end(): void;
  /** Call when a finger or the mouse goes down. */
  reset(): void;
  /** Whether the latest touch was a drag. A browser follows one with a click. */
  hasDragged(): boolean;
};

type ActiveDrag = Required<Omit<DragStart, 'point'>> & {
  viewportPoint: Point;
  translation: Point;
  focus: GridPosition | null;
  timer: ReturnType<typeof setInterval>;
};

/** A drag along the edge, as from a handle that sits there, does not scroll toward it. */
function isPushingEdge(start: number, translation: number, length: number): boolean {
  return start + translation > length - EDGE_MARGIN && translation > MIN_PUSH_DISTANCE;
}

/** Selects a range as a finger moves. The grid scrolls because it reveals the moving corner. */
export function useRangeDrag(
  viewport: GridViewport,
  onSelect: (selection: Selection) => void,
): RangeDrag {
  const activeDrag = useRef<ActiveDrag | null>(null);
  const hasDragged = useRef(false);

  const selectAtFinger = useStableCallback((isTimerTick: boolean) => {
    const drag = activeDrag.current;
    if (!drag) return;
    const { extent, geometry } = viewport;
    const scroll = viewport.getScroll();
    const frozen = getFrozenExtent(geometry);
    const x = drag.viewportPoint.x + drag.translation.x;
    const y = drag.viewportPoint.y + drag.translation.y;
    const isAtRight = isPushingEdge(drag.viewportPoint.x, drag.translation.x, extent.width);
    const isAtBottom = isPushingEdge(drag.viewportPoint.y, drag.translation.y, extent.height);
    const isPastEdge =
      isAtRight ||
      isAtBottom ||
      (x < frozen.width && scroll.x > 0) ||
      (y < frozen.height && scroll.y > 0);
    // Past an edge each step scrolls, so the timer alone sets the pace.
    if (isPastEdge !== isTimerTick) return;
    const focus = findPosition(geometry, {
      x: x + (isAtRight ? 2 * EDGE_MARGIN : 0) + drag.offset.x + scroll.x,
      y: y + (isAtBottom ? 2 * EDGE_MARGIN : 0) + drag.offset.y + scroll.y,
    });
    if (drag.focus && isSamePosition(drag.focus, focus)) return;
    drag.focus = focus;
    playHaptic('selection');
    onSelect({ ...drag.fixedCorner, focus });
  });

  const endDrag = useStableCallback(() => {
    clearInterval(activeDrag.current?.timer);
    activeDrag.current = null;
  });
  useEffect(() => endDrag, [endDrag]);

  const startDrag = useStableCallback(
    ({ point, offset = { x: 0, y: 0 }, fixedCorner }: DragStart) => {
      endDrag();
      const scroll = viewport.getScroll();
      const frozen = getFrozenExtent(viewport.geometry);
      hasDragged.current = true;
      activeDrag.current = {
        viewportPoint: {
          x: point.x + offset.x < frozen.width ? point.x : point.x - scroll.x,
          y: point.y + offset.y < frozen.height ? point.y : point.y - scroll.y,
        },
        offset,
        fixedCorner: fixedCorner ?? {
          kind: 'cells',
          anchor: findPosition(viewport.geometry, point),
        },
        translation: { x: 0, y: 0 },
        focus: null,
        timer: setInterval(() => selectAtFinger(true), EDGE_INTERVAL_MS),
      };
    },
  );

  return useMemo(
    () => ({
      start: startDrag,
      end: endDrag,
      update(translation) {
        if (activeDrag.current) activeDrag.current.translation = translation;
        selectAtFinger(false);
      },
      reset: () => void (hasDragged.current = false),
      hasDragged: () => hasDragged.current,
    }),
    [startDrag, endDrag, selectAtFinger],
  );
}
