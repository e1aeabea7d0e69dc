import { Gesture, type PanGesture, type PointerType } from 'react-native-gesture-handler';

import type { Point } from '../../../domain/spreadsheet/gridGeometry';

type DragHandlers = {
  onTouch?(): void;
  /** `point` is where the finger went down, relative to the gesture's view. */
  onStart?(point: Point, pointerType: PointerType): void;
  onMove(translation: Point): void;
  onEnd(velocity: Point): void;
};

/**
 * A one-finger drag whose translation counts from the first touch, not from activation. Create it
 * once for a view, since it keeps the state of the current touch.
 */
export function createDragGesture({ onTouch, onStart, onMove, onEnd }: DragHandlers): PanGesture {
  let touch = { x: 0, y: 0, absoluteX: 0, absoluteY: 0 };
  const reportMove = ({ absoluteX, absoluteY }: typeof touch): void =>
    onMove({ x: absoluteX - touch.absoluteX, y: absoluteY - touch.absoluteY });
  // Callbacks chained directly to `Gesture.Pan()` are compiled to worklets, which copy `touch`.
  const gesture = Gesture.Pan().runOnJS(true).maxPointers(1).minDistance(6);
  return gesture
    .onBegin((event) => {
      touch = event;
      onTouch?.();
    })
    .onStart((event) => {
      onStart?.({ x: touch.x, y: touch.y }, event.pointerType);
      reportMove(event);
    })
    .onUpdate(reportMove)
    .onEnd(({ velocityX, velocityY }) => onEnd({ x: velocityX, y: velocityY }));
}
