import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { getRowShift } from '../../hooks/tasks/dragGeometry';
import { useDragReorder } from '../../hooks/tasks/useDragReorder';
import { useScrollAnchor } from '../../hooks/tasks/useScrollAnchor';
import type { TaskListItem } from '../../hooks/tasks/useTaskSections';
import { useTargetHighlight } from '../../hooks/useTargetHighlight';
import { spacing } from '../../styles/theme';
import { DoneSectionHeader, type DoneSectionHandlers } from './DoneSectionHeader';
import { TaskListCell } from './TaskListCell';
import { TaskRow, type TaskRowContext } from './TaskRow';

const SHIFT_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;
// `useScrollAnchor` replaces FlashList's anchoring.
const NO_SCROLL_ANCHORING = { disabled: true };

interface TaskRowsProps {
  /** The open tasks, then the Done section. */
  items: readonly TaskListItem[];
  openCount: number;
  context: TaskRowContext;
  doneHandlers: DoneSectionHandlers;
  targetTaskId?: string;
  /** The list scrolls to this task when it appears. */
  addedTaskId?: string;
  bottomInset: number;
  onMove: (taskId: string, targetId: string) => void;
}

function getItemKey(item: TaskListItem): string {
  return 'type' in item ? item.type : item.id;
}

/** Changes when the task is reordered, or enters or leaves the Done section. */
function getPositionKey(item: TaskListItem, isOpen: boolean): string {
  return 'type' in item ? item.type : `${item.id}:${isOpen ? item.order : 'done'}`;
}

// A cell is recycled only within its type, so the handle of a running drag is never unmounted.
function getItemType(item: TaskListItem): string {
  if ('type' in item) return item.type;
  return item.done ? 'doneTask' : 'openTask';
}

export function TaskRows({
  items,
  openCount,
  context,
  doneHandlers,
  targetTaskId,
  addedTaskId,
  bottomInset,
  onMove,
}: TaskRowsProps): ReactElement {
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const isMotionReduced = useReducedMotion();
  const findIndex = (taskId?: string): number =>
    taskId === undefined ? -1 : items.findIndex((item) => getItemKey(item) === taskId);
  const { highlightedId, onLoad } = useTargetHighlight(
    listRef,
    targetTaskId,
    findIndex(targetTaskId),
  );
  const { drag, draggedTop, dragHandlers } = useDragReorder({
    listRef,
    items,
    movableCount: openCount,
    getKey: getItemKey,
    onMove,
  });
  const isDragging = drag !== null;
  // A drag has already shifted the rows, so its drop needs no correction.
  const positionKeys = useMemo(
    () => (isDragging ? [] : items.map((item, index) => getPositionKey(item, index < openCount))),
    [isDragging, items, openCount],
  );
  const anchorHandlers = useScrollAnchor(listRef, positionKeys);
  const draggedItem = drag?.items[drag.fromIndex];
  const draggedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: draggedTop.get() }] }));

  const scrollTaskIntoView = useEffectEvent((taskId: string) => {
    const index = findIndex(taskId);
    const visible = listRef.current?.computeVisibleIndices();
    if (!visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void listRef.current?.scrollToIndex({
      index,
      viewPosition: 1,
      viewOffset: spacing.sm,
      animated: true,
    });
  });
  useEffect(() => {
    if (addedTaskId !== undefined) scrollTaskIntoView(addedTaskId);
  }, [addedTaskId]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<TaskListItem>) => (
      <Animated.View
        style={[
          { transform: [{ translateY: drag ? getRowShift(index, drag) : 0 }] },
          drag && !isMotionReduced && SHIFT_TRANSITION,
          drag?.fromIndex === index && styles.hidden,
        ]}
      >
        <TaskListCell>
          {'type' in item ? (
            <DoneSectionHeader section={item} canEdit={context.canEdit} handlers={doneHandlers} />
          ) : (
            <TaskRow
              task={item}
              context={context}
              dragHandlers={dragHandlers}
              emphasis={item.id === highlightedId ? 'highlighted' : undefined}
            />
          )}
        </TaskListCell>
      </Animated.View>
    ),
    [context, doneHandlers, drag, dragHandlers, highlightedId, isMotionReduced],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="task-list"
        data={drag?.items ?? items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: spacing.md + bottomInset }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onLoad={onLoad}
        {...anchorHandlers}
      />
      {draggedItem && !('type' in draggedItem) && (
        <Animated.View aria-hidden style={[styles.draggedLayer, draggedStyle]}>
          <TaskListCell>
            <TaskRow
              task={draggedItem}
              context={context}
              dragHandlers={dragHandlers}
              emphasis="dragged"
            />
          </TaskListCell>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
  draggedLayer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
