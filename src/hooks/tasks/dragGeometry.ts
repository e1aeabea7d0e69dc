const EDGE_SIZE = 72;
const BASE_SPEED_PER_MS = 0.6;
const ACCELERATION_INTERVAL_MS = 1_000;
const MAX_ACCELERATION = 12;

type RowLayout = { y: number; height: number };

/**
 * From -1 at the top of the viewport to 1 at its bottom, and 0 outside the edge zones. A row that
 * starts inside a zone scrolls the list only once `deltaY` is towards that edge.
 */
export function getEdgeDepth(centerY: number, viewportHeight: number, deltaY: number): number {
  const topDepth = (EDGE_SIZE - centerY) / EDGE_SIZE;
  const bottomDepth = (centerY - viewportHeight + EDGE_SIZE) / EDGE_SIZE;
  if (topDepth > 0 && deltaY < 0) return -Math.min(1, topDepth);
  if (bottomDepth > 0 && deltaY > 0) return Math.min(1, bottomDepth);
  return 0;
}

/** Points per millisecond. It grows while the row stays at the edge, to cross long lists. */
export function getAutoScrollSpeed(edgeDepth: number, timeAtEdgeMs: number): number {
  const acceleration = Math.min(
    MAX_ACCELERATION,
    1 + (timeAtEdgeMs / ACCELERATION_INTERVAL_MS) ** 2,
  );
  return edgeDepth * BASE_SPEED_PER_MS * acceleration;
}

/** The row that contains `contentY`, searching from `startIndex` within `rowCount` rows. */
export function findRowIndex(
  contentY: number,
  startIndex: number,
  rowCount: number,
  getLayout: (index: number) => RowLayout | undefined,
): number {
  const getTop = (index: number): number => getLayout(index)?.y ?? Infinity;
  let index = Math.min(startIndex, rowCount - 1);
  while (index > 0 && getTop(index) > contentY) index -= 1;
  while (index < rowCount - 1 && getTop(index + 1) <= contentY) index += 1;
  return index;
}

/** How far the row at `index` moves aside to open a gap at `toIndex`. */
export function getRowShift(
  index: number,
  { fromIndex, toIndex, height }: { fromIndex: number; toIndex: number; height: number },
): number {
  if (index > fromIndex && index <= toIndex) return -height;
  if (index < fromIndex && index >= toIndex) return height;
  return 0;
}
