import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  IconButton,
  InputFrame,
  LengthStatus,
  SectionLabel,
  useAutoGrow,
  type IconName,
} from '../../components/common';
import { AssigneeField } from '../../components/tasks/AssigneeField';
import { DueDateField } from '../../components/tasks/DueDateField';
import { useSession } from '../../context/SessionContext';
import type { Task } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { TASK_MOVES, type TaskMove } from '../../domain/tasks/taskEdits';
import { useMembers } from '../../hooks/sync';
import type { TaskActions } from '../../hooks/tasks/useTaskActions';
import { useTaskText } from '../../hooks/tasks/useTaskText';
import { spacing } from '../../styles/theme';

const MOVE_ICONS: Record<TaskMove, IconName> = {
  moveToTop: 'chevron-double-up',
  moveUp: 'chevron-up',
  moveDown: 'chevron-down',
  moveToBottom: 'chevron-double-down',
};

interface TaskSheetProps {
  task: Task;
  actions: TaskActions;
  onClose: () => void;
}

function TaskTextField({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation('tasks');
  const { text, setText, saveText } = useTaskText(task);
  const autoGrowProps = useAutoGrow(text, styles.input);
  const { length } = text.trim();
  return (
    <View style={styles.textField}>
      <InputFrame
        {...autoGrowProps}
        aria-label={t('sheet.text')}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={text}
        hasError={length > LIMITS.taskLength}
        onChangeText={setText}
        onBlur={saveText}
      />
      <LengthStatus length={length} limit={LIMITS.taskLength} />
    </View>
  );
}

/** Every change is saved as it is made. */
export function TaskSheet({ task, actions, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const members = useMembers(task.threadId);

  return (
    <BottomSheet
      title={t('sheet.title')}
      onClose={onClose}
      actions={
        <IconButton
          icon="trash-can-outline"
          iconSize={21}
          color="error"
          label={t('sheet.delete')}
          onPress={() => {
            onClose();
            actions.deleteTask(task.id);
          }}
        />
      }
    >
      <View>
        <TaskTextField task={task} />
        <SectionLabel label={t('sheet.assignee')} />
        <AssigneeField
          members={members}
          userId={user.id}
          value={task.assigneeId}
          onChange={(assigneeId) => actions.saveTask(task.id, { assigneeId })}
        />
        <SectionLabel label={t('sheet.dueDate')} style={styles.compactLabel} />
        <DueDateField
          value={task.dueDate}
          onChange={(dueDate) => actions.saveTask(task.id, { dueDate })}
        />
        {!task.done && (
          <View style={styles.positionRow}>
            <SectionLabel label={t('sheet.position')} style={styles.positionLabel} />
            <View style={styles.moves}>
              {TASK_MOVES.map((move) => (
                <IconButton
                  key={move}
                  variant="filled"
                  icon={MOVE_ICONS[move]}
                  label={t(move)}
                  onPress={() => actions.moveOpenTask(task.id, move)}
                />
              ))}
            </View>
          </View>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  textField: { gap: 6 },
  input: { maxHeight: 160, paddingVertical: spacing.md },
  compactLabel: { paddingBottom: spacing.xs },
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  moves: { flexDirection: 'row', gap: spacing.sm },
  positionLabel: { flexGrow: 1, paddingTop: 0, paddingBottom: 0 },
});
