import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import type { Task } from '../../domain/entities';
import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { Card, Pressable, Text } from '../common';
import { DueDatePill } from './DueDatePill';
import { TaskCheckbox } from './TaskCheckbox';

// Keeps the checkbox in view. The task's sheet, which `onPress` opens, shows the full text.
const MAX_LINE_COUNT = 6;

interface TaskCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  task: Task;
  /** Shown under the text, after the due date. */
  detail?: ReactNode;
  trailing?: ReactNode;
  onDoneChange?: (isDone: boolean) => void;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TaskCard({
  task,
  detail,
  trailing,
  onDoneChange,
  onPress,
  style,
  ...accessibilityProps
}: TaskCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const dueDate = task.done ? null : task.dueDate;
  const content = (
    <>
      <Text
        weight={task.done ? 'regular' : 'medium'}
        color={task.done ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={onPress ? MAX_LINE_COUNT : undefined}
        style={task.done && styles.doneText}
      >
        {task.text}
      </Text>
      {(dueDate !== null || Boolean(detail)) && (
        <View style={styles.details}>
          {dueDate !== null && <DueDatePill dueDate={dueDate} />}
          {detail}
        </View>
      )}
    </>
  );

  return (
    <Card testID="task" style={[styles.card, task.done && styles.doneCard, style]}>
      <TaskCheckbox label={task.text} isChecked={task.done} onChange={onDoneChange} />
      {onPress ? (
        <Pressable onPress={onPress} style={styles.content} {...accessibilityProps}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Card>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: 2 },
  doneCard: { backgroundColor: colors.background, boxShadow: [] },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    minHeight: 52,
    paddingVertical: 10,
    paddingLeft: 2,
    paddingRight: spacing.sm,
    borderRadius: radii.small,
  },
  doneText: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 3,
  },
}));
