import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '../../components/common';
import { useSnackbar } from '../../context/SnackbarContext';
import { LIMITS } from '../../domain/limits';
import {
  hasLineBreak,
  MAX_PASTED_LINE_COUNT,
  parseTaskLines,
  type NewTask,
} from '../../domain/tasks/taskLines';
import { useDraft } from '../../hooks/sync';

interface TaskComposerProps {
  threadId: string;
  /** Returns false when the tasks are refused. */
  onAdd: (newTasks: readonly NewTask[]) => boolean;
}

export function TaskComposer({ threadId, onAdd }: TaskComposerProps): ReactElement {
  const { t } = useTranslation('tasks');
  const showSnackbar = useSnackbar();
  const [text, setText] = useDraft(threadId, 'task');

  /** Adds a task for each line of `lines`. Whatever cannot be added stays in the input. */
  function addLines(lines: string): void {
    const { tasks, overlongLines } = parseTaskLines(lines);
    const isOverLimit = tasks.length > MAX_PASTED_LINE_COUNT;
    if (isOverLimit) showSnackbar({ message: t('tooManyLines', { limit: MAX_PASTED_LINE_COUNT }) });
    const isAdded = tasks.length > 0 && !isOverLimit && onAdd(tasks);
    setText(isAdded ? overlongLines.join('\n') : lines);
  }

  return (
    <Composer
      submitBehavior="submit"
      returnKeyType="next"
      value={text}
      placeholder={t('placeholder')}
      submitLabel={t('add')}
      submitIcon="plus"
      lengthLimit={LIMITS.taskLength}
      onChangeText={(newText) => (hasLineBreak(newText) ? addLines(newText) : setText(newText))}
      onSubmitEditing={() => addLines(text)}
      onSubmit={() => addLines(text)}
    />
  );
}
