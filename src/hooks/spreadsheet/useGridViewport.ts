import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import {
  getColumnWidth,
  getSheetSize,
  isSamePosition,
  type GridPosition,
  type GridRange,
  type GridSize,
  type SheetLayout,
} from '../../domain/spreadsheet';
import { FIRST_CELL } from '../../domain/spreadsheet/editor/editorState';
import {
  findMountOrigin,
  getMountedRange,
  getRevealingScroll,
  growSize,
  listColumnOffsets,
  type Extent,
  type GridGeometry,
  type Point,
} from '../../domain/spreadsheet/gridGeometry';
import { MAX_CELL_FONT_SCALE } from '../../domain/spreadsheet/valueFitting';
import { useStableCallback } from './useStableCallback';

const ROW_HEIGHT = 44;
/** A wider first column is not frozen, since it would leave no room to scroll. */
const MAX_FROZEN_FRACTION = 0.6;

export type ColumnResize = { columnIndex: number; width: number };

export type GridViewport = {
  geometry: GridGeometry;
  /** The area of the cells, without the headers. */
  extent: Extent;
  mountedRange: GridRange;
  verticalScrollRef: AnimatedRef<Animated.ScrollView>;
  horizontalScrollRef: AnimatedRef<Animated.ScrollView>;
  getScroll(): Point;
  /** Records the offset that a scroll view reported. */
  trackScroll(offset: Partial<Point>): void;
  revealCell(position: GridPosition): void;
};

type ViewportOptions = {
  sheet: SheetLayout;
  /** The rows and columns that hold data or are selected. */
  occupiedSize: GridSize;
  extent: Extent;
  /** The width of a column that is being dragged. */
  resize: ColumnResize | null;
};

export function useGridViewport({
  sheet,
  occupiedSize,
  extent,
  resize,
}: ViewportOptions): GridViewport {
  const verticalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const horizontalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const scroll = useRef<Point>({ x: 0, y: 0 });
  const [origin, setOrigin] = useState(FIRST_CELL);
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_CELL_FONT_SCALE);
  const rowHeight = Math.round(ROW_HEIGHT * scale);

  const allColumnOffsets = useMemo(
    () =>
      listColumnOffsets(sheet.columns.lineCount, (index) => {
        const width = index === resize?.columnIndex ? resize.width : getColumnWidth(sheet, index);
        return Math.round(width * scale);
      }),
    [sheet, resize, scale],
  );
  const viewportRight = (allColumnOffsets[origin.columnIndex + 1] ?? 0) + extent.width;
  const { rowCount, columnCount } = growSize(
    {
      rowCount: Math.max(occupiedSize.rowCount, origin.rowIndex + extent.height / rowHeight),
      columnCount: Math.max(
        occupiedSize.columnCount,
        allColumnOffsets.filter((offset) => offset < viewportRight).length,
      ),
    },
    getSheetSize(sheet),
  );
  const canFreezeColumn = (allColumnOffsets[1] ?? 0) < extent.width * MAX_FROZEN_FRACTION;
  const frozenColumnCount = Number(sheet.entity.isFirstColumnFrozen && canFreezeColumn);
  const frozenRowCount = Number(sheet.entity.isFirstRowFrozen);
  const geometry = useMemo(
    () => ({
      rowCount,
      columnCount,
      scale,
      rowHeight,
      columnOffsets: allColumnOffsets.slice(0, columnCount + 1),
      frozenRowCount,
      frozenColumnCount,
    }),
    [rowCount, columnCount, scale, rowHeight, allColumnOffsets, frozenRowCount, frozenColumnCount],
  );

  const trackScroll = useStableCallback((offset: Partial<Point>) => {
    scroll.current = { ...scroll.current, ...offset };
    const position = findMountOrigin(geometry, scroll.current);
    setOrigin((current) => (isSamePosition(current, position) ? current : position));
  });

  const revealCell = useStableCallback((position: GridPosition) => {
    const { x, y } = getRevealingScroll(geometry, position, scroll.current, extent);
    if (x !== scroll.current.x) horizontalScrollRef.current?.scrollTo({ x, animated: false });
    if (y !== scroll.current.y) verticalScrollRef.current?.scrollTo({ y, animated: false });
    trackScroll({ x, y });
  });

  return {
    geometry,
    extent,
    mountedRange: getMountedRange(geometry, origin, extent),
    verticalScrollRef,
    horizontalScrollRef,
    getScroll: useStableCallback(() => scroll.current),
    trackScroll,
    revealCell,
  };
}
