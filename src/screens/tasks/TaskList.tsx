import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, threadTypeIcons } from '../../components/common';
import { TaskProgress } from '../../components/tasks/TaskProgress';
import type { TaskRowContext } from '../../components/tasks/TaskRow';
import { TaskRows } from '../../components/tasks/TaskRows';
import { useSession } from '../../context/SessionContext';
import { isLive } from '../../domain/entities';
import { hasPermission } from '../../domain/permissions';
import type { NewTask } from '../../domain/tasks/taskLines';
import { useMemberProfiles } from '../../hooks/members/useMemberProfiles';
import { useEntity, useThread } from '../../hooks/sync';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useTaskSections } from '../../hooks/tasks/useTaskSections';
import { ThreadActionDialog } from '../thread/ThreadActionDialog';
import { TaskComposer } from './TaskComposer';
import { TaskSheet } from './TaskSheet';

interface TaskListProps {
  threadId: string;
  targetTaskId?: string;
}

export function TaskList({ threadId, targetTaskId }: TaskListProps): ReactElement {
  const { t } = useTranslation(['tasks', 'inbox']);
  const insets = useSafeAreaInsets();
  const userId = useSession().user.id;
  const item = useThread(threadId);
  const canEdit = hasPermission(item?.membership, 'edit');
  const isUntitled = item?.thread.title === t('inbox:new.defaultTitle.tasklist');
  const members = useMemberProfiles(threadId);
  const actions = useTaskActions(threadId);
  const { items, openCount, doneCount, totalCount, toggleDoneSection, deferMoveToDone } =
    useTaskSections(threadId);
  const [openTaskId, setOpenTaskId] = useState<string>();
  const [addedTaskId, setAddedTaskId] = useState<string>();
  const [isRenaming, setIsRenaming] = useState(false);
  const openTask = useEntity(threadId, 'tasks', openTaskId ?? '');

  const rowContext = useMemo<TaskRowContext>(() => {
    function setTaskDone(taskId: string, isDone: boolean): void {
      if (isDone) deferMoveToDone(taskId);
      actions.setTaskDone(taskId, isDone);
    }
    return {
      userId,
      members,
      canEdit,
      actions: { ...actions, setTaskDone },
      onOpenTask: setOpenTaskId,
    };
  }, [actions, canEdit, deferMoveToDone, members, userId]);
  const doneHandlers = useMemo(
    () => ({
      onToggle: toggleDoneSection,
      onUncheckAll: actions.uncheckAll,
      onClearDone: actions.clearDone,
    }),
    [actions, toggleDoneSection],
  );

  function addTasks(newTasks: readonly NewTask[]): boolean {
    const lastId = actions.addTasks(newTasks).at(-1);
    setAddedTaskId(lastId);
    return lastId !== undefined;
  }

  return (
    <>
      {totalCount === 0 ? (
        <EmptyState
          {...threadTypeIcons.tasklist}
          title={t('empty.title')}
          message={t(canEdit ? 'empty.editor' : 'empty.commenter')}
          secondaryAction={
            canEdit && isUntitled
              ? { label: t('empty.rename'), onPress: () => setIsRenaming(true) }
              : undefined
          }
        />
      ) : (
        <>
          <TaskProgress doneCount={doneCount} totalCount={totalCount} />
          <TaskRows
            items={items}
            openCount={openCount}
            context={rowContext}
            doneHandlers={doneHandlers}
            targetTaskId={targetTaskId}
            addedTaskId={addedTaskId}
            bottomInset={canEdit ? 0 : insets.bottom}
            onMove={actions.moveTask}
          />
        </>
      )}
      {canEdit && <TaskComposer threadId={threadId} onAdd={addTasks} />}
      {canEdit && openTask && isLive(openTask) && (
        <TaskSheet task={openTask} actions={actions} onClose={() => setOpenTaskId(undefined)} />
      )}
      {isRenaming && (
        <ThreadActionDialog
          threadId={threadId}
          action="rename"
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
