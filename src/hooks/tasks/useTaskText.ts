import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { isLive, type Task } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { createSaveTask } from '../../domain/tasks/taskEdits';
import { useSubmit } from '../sync';

interface TaskText {
  text: string;
  setText: (text: string) => void;
  saveText: () => void;
}

/** A rename in progress. It is kept as a draft, and saved at the latest on unmount. */
export function useTaskText({ threadId, id, text: savedText, contentVersion }: Task): TaskText {
  const { t } = useTranslation('tasks');
  const { syncClient } = useSession();
  const submit = useSubmit(threadId);
  const showSnackbar = useSnackbar();
  const draftName = `task-${id}`;
  // `baseVersion` is the text that the user started from, even if someone renames it meanwhile.
  const [edit, setEdit] = useState(() => {
    const draft = syncClient.getDraft(threadId, draftName);
    return draft === '' ? null : { text: draft, baseVersion: contentVersion };
  });

  function setText(newText: string): void {
    const text = newText.replace(/[\r\n]+/g, ' ');
    setEdit({ text, baseVersion: edit?.baseVersion ?? contentVersion });
    syncClient.setDraft(threadId, draftName, text);
  }

  function saveText(): void {
    const current = syncClient.getThreadView(threadId).getEntity('tasks', id);
    // Saving would restore a task that the user has just deleted. The draft stays for Undo.
    const isDeletedByUser = current && !isLive(current) && current.updatedBy === syncClient.userId;
    if (!edit || isDeletedByUser) return;
    const text = edit.text.trim();
    if (text.length > LIMITS.taskLength) return showSnackbar({ message: t('sheet.tooLong') });
    const operation = { ...createSaveTask(id, { text }), baseVersion: edit.baseVersion };
    const hasChanged = text !== '' && text !== savedText;
    if (hasChanged && submit([operation]).status === 'refused') return;
    syncClient.setDraft(threadId, draftName, '');
    setEdit(null);
  }

  const saveOnUnmount = useEffectEvent(saveText);
  useEffect(() => () => saveOnUnmount(), []);

  return { text: edit?.text ?? savedText, setText, saveText };
}
