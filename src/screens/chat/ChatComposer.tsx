import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MentionComposer } from '../../components/chat/MentionComposer';
import { useSession } from '../../context/SessionContext';
import type { Message } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useMessageComposer } from '../../hooks/chat/useMessageComposer';
import { useMembers } from '../../hooks/sync';

interface ChatComposerProps {
  threadId: string;
  editedMessage: Message | null;
  onEditEnd: () => void;
  onSent: () => void;
}

/** Owns the text, so that typing does not render the message list. */
export function ChatComposer({
  threadId,
  editedMessage,
  onEditEnd,
  onSent,
}: ChatComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const otherMembers = useMembers(threadId).filter((member) => member.userId !== user.id);
  const { text, setText, submitText, discardEdit } = useMessageComposer(threadId, editedMessage);

  return (
    <MentionComposer
      value={text}
      members={otherMembers}
      placeholder={t('placeholder')}
      maximumLength={LIMITS.messageLength}
      editingLabel={editedMessage ? t('editing') : undefined}
      onChangeText={setText}
      onCancelEditing={() => {
        discardEdit();
        onEditEnd();
      }}
      onSubmit={(submittedText, mentionIds) => {
        if (!submitText(submittedText, mentionIds)) return;
        if (editedMessage) onEditEnd();
        else onSent();
      }}
    />
  );
}
