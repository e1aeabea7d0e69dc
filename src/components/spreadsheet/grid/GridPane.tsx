import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';

import {
  countCells,
  intersectRanges,
  listIndexes,
  type GridRange,
} from '../../../domain/spreadsheet';
import { getRectangle, type Point } from '../../../domain/spreadsheet/gridGeometry';
import { useCellDisplays } from '../../../hooks/spreadsheet/useCellDisplays';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import { createDragGesture } from './dragGesture';
import { GridRow } from './GridRow';
import type { GridScene } from './gridScene';
import { RangeOutlineView } from './RangeOutlineView';
import { SelectionHandle } from './SelectionHandle';

type GridPaneProps = {
  scene: GridScene;
  /** The cells that scroll together: frozen or scrolling rows by frozen or scrolling columns. */
  range: GridRange;
  /** The part of `range` that is near the viewport. */
  mountedRange: GridRange;
};

export function GridPane({ scene, range, mountedRange }: GridPaneProps): ReactElement {
  const { workbook, sheet, geometry, marks, handlers, drag, styles } = scene;
  const { activeCell, isPicking } = marks;
  const readDisplay = useCellDisplays(workbook, sheet, mountedRange);
  const pane = getRectangle(geometry, range);

  const startDrag = useStableCallback(({ x, y }: Point, pointerType: PointerType) => {
    if (isPicking || pointerType === PointerType.MOUSE) {
      drag.start({ point: { x: pane.left + x, y: pane.top + y } });
    }
  });
  // A browser decides from `touchAction` whether a touch scrolls, so each case has its own gesture.
  const [pickGesture, mouseGesture] = useMemo(() => {
    const dragHandlers = {
      onTouch: drag.reset,
      onStart: startDrag,
      onMove: drag.update,
      onEnd: drag.end,
    };
    return [
      createDragGesture(dragHandlers).enabled(isPicking).withTestId('pick-range'),
      createDragGesture(dragHandlers).enabled(!isPicking && Platform.OS === 'web'),
    ];
  }, [drag, startDrag, isPicking]);

  // One line past the mounted cells, so that the edge of a clipped outline is never seen.
  const outlinedRange = {
    top: Math.max(0, mountedRange.top - 1),
    left: Math.max(0, mountedRange.left - 1),
    bottom: mountedRange.bottom + 1,
    right: mountedRange.right + 1,
  };
  const outlines = marks.outlines
    .filter((outline) => countCells(intersectRanges(outline.range, mountedRange)) > 0)
    .map((outline) => {
      const { left, top, ...extent } = getRectangle(
        geometry,
        intersectRanges(outline.range, outlinedRange),
      );
      return { outline, frame: { ...extent, left: left - pane.left, top: top - pane.top } };
    });

  return (
    <View
      onTouchStart={drag.reset}
      style={[styles.pane, { width: pane.width, height: pane.height }]}
    >
      {outlines.map(
        ({ outline: { fill }, frame }, index) =>
          fill && <View key={index} style={[styles.outline, frame, { backgroundColor: fill }]} />,
      )}
      <GestureDetector gesture={pickGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={mouseGesture} touchAction="auto">
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              {listIndexes(mountedRange.top, mountedRange.bottom).map((rowIndex) => (
                <GridRow
                  key={rowIndex}
                  rowIndex={rowIndex}
                  firstColumnIndex={mountedRange.left}
                  lastColumnIndex={mountedRange.right}
                  activeColumnIndex={
                    activeCell?.rowIndex === rowIndex ? activeCell.columnIndex : -1
                  }
                  originX={pane.left}
                  originY={pane.top}
                  geometry={geometry}
                  readDisplay={readDisplay}
                  handlers={handlers}
                  styles={styles}
                />
              ))}
            </View>
          </GestureDetector>
        </View>
      </GestureDetector>
      {outlines.map(({ outline, frame }, index) => (
        <RangeOutlineView key={index} outline={outline} frame={frame} styles={styles} />
      ))}
      <SelectionHandle scene={scene} paneRange={range} corner="start" />
      <SelectionHandle scene={scene} paneRange={range} corner="end" />
    </View>
  );
}
