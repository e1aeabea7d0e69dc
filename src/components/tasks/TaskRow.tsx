import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import type { Membership, Task } from '../../domain/entities';
import { isActiveMember } from '../../domain/permissions';
import { TASK_MOVES } from '../../domain/tasks/taskEdits';
import type { DragHandlers } from '../../hooks/tasks/useDragReorder';
import type { TaskActions } from '../../hooks/tasks/useTaskActions';
import { useNow } from '../../hooks/useNow';
import { defineStyles, shadows, spacing, useStyles } from '../../styles/theme';
import { describeMember } from '../../utils/describeMember';
import { formatRelativeTime } from '../../utils/formatDate';
import { Text } from '../common';
import { MemberAvatar } from '../members/MemberAvatar';
import { DragHandle } from './DragHandle';
import { SwipeToDelete } from './SwipeToDelete';
import { TaskCard } from './TaskCard';

/** What every row of a list shares. It keeps its identity while tasks change. */
export interface TaskRowContext {
  userId: string;
  /** Includes former members. */
  members: readonly Membership[];
  canEdit: boolean;
  actions: Pick<TaskActions, 'setTaskDone' | 'deleteTask' | 'moveOpenTask'>;
  onOpenTask: (taskId: string) => void;
}

interface TaskRowProps {
  task: Task;
  context: TaskRowContext;
  dragHandlers: DragHandlers;
  emphasis?: 'highlighted' | 'dragged';
}

function CompletionLabel({ task, context }: Pick<TaskRowProps, 'task' | 'context'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const member = context.members.find(({ userId }) => userId === task.doneBy);
  const name = task.doneBy === context.userId ? t('you') : describeMember(member);
  return (
    <Text variant="secondary" color="onSurfaceVariant">
      {`${name} · ${formatRelativeTime(task.doneAt ?? now, now)}`}
    </Text>
  );
}

export const TaskRow = memo(function TaskRow({
  task,
  context,
  dragHandlers,
  emphasis,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles(createStyles);
  const { canEdit, actions } = context;
  const assignee = context.members.find(({ userId }) => userId === task.assigneeId);

  const cardProps = {
    task,
    style: emphasis && styles[emphasis],
    detail: task.done && <CompletionLabel task={task} context={context} />,
    trailing: !task.done && (
      <>
        {isActiveMember(assignee) && (
          <View
            accessible
            role="img"
            aria-label={t('assignedTo', { name: assignee.displayName })}
            style={!canEdit && styles.lastElement}
          >
            <MemberAvatar member={assignee} size={28} />
          </View>
        )}
        {canEdit && <DragHandle itemId={task.id} handlers={dragHandlers} />}
      </>
    ),
  };
  if (!canEdit) return <TaskCard {...cardProps} />;

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const move = TASK_MOVES.find((name) => name === actionName);
    if (move) actions.moveOpenTask(task.id, move);
    if (actionName === 'delete') actions.deleteTask(task.id);
  }

  return (
    <SwipeToDelete itemId={task.id} onDelete={() => actions.deleteTask(task.id)}>
      <TaskCard
        {...cardProps}
        onDoneChange={(isDone) => actions.setTaskDone(task.id, isDone)}
        onPress={() => context.onOpenTask(task.id)}
        accessibilityActions={[
          ...(task.done ? [] : TASK_MOVES).map((name) => ({ name, label: t(name) })),
          { name: 'delete', label: t('common:delete') },
        ]}
        onAccessibilityAction={performAction}
      />
    </SwipeToDelete>
  );
});

const createStyles = defineStyles(({ colors }) => ({
  highlighted: { borderColor: colors.commentMarker, backgroundColor: colors.highlight },
  dragged: { borderColor: colors.primary, boxShadow: shadows.floating },
  lastElement: { marginRight: spacing.md },
}));
