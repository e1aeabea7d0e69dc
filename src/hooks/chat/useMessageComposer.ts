import { useState } from 'react';

import { useSession } from '../../context/SessionContext';
import type { Message } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { useDraft, useSubmit } from '../sync';

interface MessageComposer {
  text: string;
  setText: (text: string) => void;
  /** Returns false, and keeps the text, when the message is refused. */
  submitText: (text: string, mentionIds: string[]) => boolean;
  discardEdit: () => void;
}

/** The text of a new message, or of `editedMessage`. Each has a draft of its own. */
export function useMessageComposer(
  threadId: string,
  editedMessage: Message | null,
): MessageComposer {
  const { syncClient } = useSession();
  const submit = useSubmit(threadId);
  const [draft, setDraft] = useDraft(threadId, 'message');
  const [edit, setEdit] = useState<{ message: Message; text: string } | null>(null);

  if (!editedMessage) {
    return {
      text: draft,
      setText: setDraft,
      submitText(text, mentionIds) {
        const { status } = submit([{ type: 'sendMessage', id: createId(), text, mentionIds }]);
        if (status === 'queued') setDraft('');
        return status === 'queued';
      },
      discardEdit: () => undefined,
    };
  }

  const draftName = `message-${editedMessage.id}`;
  function discardEdit(): void {
    syncClient.setDraft(threadId, draftName, '');
    setEdit(null);
  }

  return {
    text:
      edit?.message === editedMessage
        ? edit.text
        : syncClient.getDraft(threadId, draftName) || editedMessage.text,
    setText(text) {
      setEdit({ message: editedMessage, text });
      syncClient.setDraft(threadId, draftName, text);
    },
    submitText(text, mentionIds) {
      const isSaved =
        text === editedMessage.text ||
        submit([{ type: 'editMessage', id: editedMessage.id, text, mentionIds }]).status ===
          'queued';
      if (isSaved) discardEdit();
      return isSaved;
    },
    discardEdit,
  };
}
