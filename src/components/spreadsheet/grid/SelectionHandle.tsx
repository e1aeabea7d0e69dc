import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { containsPosition, createRange, type GridRange } from '../../../domain/spreadsheet';
import { FIRST_CELL } from '../../../domain/spreadsheet/editor/editorState';
import { selectCell } from '../../../domain/spreadsheet/editor/selection';
import { findPosition, getRectangle, type Point } from '../../../domain/spreadsheet/gridGeometry';
import { useStableCallback } from '../../../hooks/spreadsheet/useStableCallback';
import { sizes } from '../../../styles/theme';
import { createDragGesture } from './dragGesture';
import type { GridScene } from './gridScene';

/** How far a handle moves before the range gains a line. */
const DRAG_THRESHOLD = 20;
const DOT_RADIUS = 6;

type SelectionHandleProps = { scene: GridScene; paneRange: GridRange; corner: 'start' | 'end' };

/** Every pane mounts both handles, so that a drag continues when its corner leaves the pane. */
export function SelectionHandle({ scene, paneRange, corner }: SelectionHandleProps): ReactElement {
  const { geometry, marks, drag, handlers, styles } = scene;
  const { kind, anchor, focus } = marks.selection ?? selectCell(FIRST_CELL);
  const range = createRange(anchor, focus);
  const topLeft = { rowIndex: range.top, columnIndex: range.left };
  const bottomRight = { rowIndex: range.bottom, columnIndex: range.right };
  const isStart = corner === 'start';
  const color = containsPosition(paneRange, isStart ? topLeft : bottomRight)
    ? marks.handleColor
    : null;

  const pane = getRectangle(geometry, paneRange);
  const { left, top, width, height } = getRectangle(geometry, range);
  const clampCoordinate = (coordinate: number, start: number, length: number): number =>
    Math.min(Math.max(coordinate, start + DOT_RADIUS), start + length - DOT_RADIUS);
  // Whole rows and columns have no corners, so their handles sit on the middle of an edge.
  const x = kind === 'rows' ? left + width / 2 : left + (isStart ? 0 : width - 1);
  const y = kind === 'columns' ? top + height / 2 : top + (isStart ? 0 : height - 1);
  const origin = {
    x: clampCoordinate(x, pane.left, pane.width) - sizes.touchTarget / 2,
    y: clampCoordinate(y, pane.top, pane.height) - sizes.touchTarget / 2,
  };

  const startDrag = useStableCallback((touch: Point) => {
    const inset = isStart ? DRAG_THRESHOLD : -DRAG_THRESHOLD;
    const center = sizes.touchTarget / 2;
    drag.start({
      point: { x: origin.x + touch.x, y: origin.y + touch.y },
      offset: { x: center - touch.x + inset, y: center - touch.y + inset },
      fixedCorner: { kind, anchor: isStart ? bottomRight : topLeft },
    });
  });
  // The target is larger than its dot and covers parts of four cells, which stay tappable.
  const pressCell = useStableCallback((touch: Point) => {
    drag.reset();
    handlers.onPress(
      findPosition(geometry, { x: origin.x + touch.x, y: origin.y + touch.y }),
      false,
    );
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        createDragGesture({ onStart: startDrag, onMove: drag.update, onEnd: drag.end }),
        Gesture.Tap().runOnJS(true).onStart(pressCell),
      ),
    [startDrag, pressCell, drag],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID={color ? `selection-handle-${corner}` : undefined}
        style={[
          styles.handleTarget,
          !color && styles.hiddenHandle,
          { left: origin.x - pane.left, top: origin.y - pane.top },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: color ?? undefined }]} />
      </View>
    </GestureDetector>
  );
}
