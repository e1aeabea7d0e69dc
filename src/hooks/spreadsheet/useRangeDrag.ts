import { useEffect, useMemo, useRef } from 'react';

import { isSamePosition, type GridPosition } from '../../domain/spreadsheet';
import type { Selection } from '../../domain/spreadsheet/editor/selection';
import { findPosition, getFrozenExtent, type Point } from '../../domain/spreadsheet/gridGeometry';
import { playHaptic } from '../../utils/haptics';
import type { GridViewport } from './useGridViewport';
import { useStableCallback } from './useStableCallback';

/** Within this distance of the viewport's edge, a held finger keeps extending the range. */
const EDGE_MARGIN = 14;
const EDGE_INTERVAL_MS = 140;

export type DragStart = {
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

function pushPastEdge(coordinate: number, length: number): number {
  return coordinate > length - EDGE_MARGIN ? coordinate + 2 * EDGE_MARGIN : coordinate;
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
    const isPastEdge =
      x > extent.width - EDGE_MARGIN ||
      y > extent.height - EDGE_MARGIN ||
      (x < frozen.width && scroll.x > 0) ||
      (y < frozen.height && scroll.y > 0);
    // Past an edge each step scrolls, so the timer alone sets the pace.
    if (isPastEdge !== isTimerTick) return;
    const focus = findPosition(geometry, {
      x: pushPastEdge(x, extent.width) + drag.offset.x + scroll.x,
      y: pushPastEdge(y, extent.height) + drag.offset.y + scroll.y,
    });
    if (drag.focus && isSamePosition(drag.focus, focus)) return;
    drag.focus = focus;
    playHaptic('selection');
    onSelect({ ...drag.fixedCorner, focus });
  });

  const end = useStableCallback(() => {
    clearInterval(activeDrag.current?.timer);
    activeDrag.current = null;
  });
  useEffect(() => end, [end]);

  const start = useStableCallback(({ point, offset = { x: 0, y: 0 }, fixedCorner }: DragStart) => {
    end();
    const scroll = viewport.getScroll();
    const frozen = getFrozenExtent(viewport.geometry);
    hasDragged.current = true;
    activeDrag.current = {
      viewportPoint: {
        x: point.x + offset.x < frozen.width ? point.x : point.x - scroll.x,
        y: point.y + offset.y < frozen.height ? point.y : point.y - scroll.y,
      },
      offset,
      fixedCorner: fixedCorner ?? { kind: 'cells', anchor: findPosition(viewport.geometry, point) },
      translation: { x: 0, y: 0 },
      focus: null,
      timer: setInterval(() => selectAtFinger(true), EDGE_INTERVAL_MS),
    };
  });

  return useMemo(
    () => ({
      start,
      end,
      update(translation) {
        if (activeDrag.current) activeDrag.current.translation = translation;
        selectAtFinger(false);
      },
      reset: () => void (hasDragged.current = false),
      hasDragged: () => hasDragged.current,
    }),
    [start, end, selectAtFinger],
  );
}
