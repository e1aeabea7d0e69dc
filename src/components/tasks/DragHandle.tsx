import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { DragHandlers } from '../../hooks/tasks/useDragReorder';
import { sizes } from '../../styles/theme';
import { Icon } from '../common';

// Below the distance at which the scroll view or the swipe takes the touch.
const ACTIVATION_DISTANCE = 2;

interface DragHandleProps {
  itemId: string;
  handlers: DragHandlers;
}

/** Hidden from screen readers, which move a task with the actions of its row. */
export function DragHandle({ itemId, handlers }: DragHandleProps): ReactElement {
  const gesture = Gesture.Pan()
    .withTestId(`drag-${itemId}`)
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart((event) => handlers.startDrag(itemId, event.absoluteY))
    .onUpdate((event) => handlers.moveDrag(event.absoluteY))
    .onEnd((_event, isCompleted) => handlers.endDrag(isCompleted));

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drag-handle" collapsable={false} aria-hidden style={styles.handle}>
        <Icon name="drag" size={22} color="outline" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
