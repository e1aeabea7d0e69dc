import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmDialog } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import type { Message } from '../../domain/entities';
import { createExcerpt } from '../../domain/text';
import { useSubmit } from '../../hooks/sync';
import { useCopyText } from '../../hooks/useCopyText';

interface MessageMenuProps {
  threadId: string;
  /** null while the menu is closed. */
  message: Message | null;
  onEdit: (message: Message) => void;
  onClose: () => void;
}

export function MessageMenu({
  threadId,
  message,
  onEdit,
  onClose,
}: MessageMenuProps): ReactElement | null {
  const { t } = useTranslation(['chat', 'common']);
  const { user } = useSession();
  const submit = useSubmit(threadId);
  const copyText = useCopyText();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  if (idToDelete !== null) {
    return (
      <ConfirmDialog
        isDestructive
        title={t('deleteDialog.title')}
        message={t('deleteDialog.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => {
          submit([{ type: 'deleteMessage', id: idToDelete }]);
          setIdToDelete(null);
        }}
        onClose={() => setIdToDelete(null)}
      />
    );
  }
  if (!message) return null;

  const isOwn = message.authorId === user.id;
  return (
    <ActionSheet
      title={t('menuTitle')}
      subtitle={createExcerpt(message.text)}
      onClose={onClose}
      actions={[
        {
          label: t('common:copy'),
          icon: 'content-copy',
          onPress: () => void copyText(message.text),
        },
        isOwn && {
          label: t('common:edit'),
          icon: 'pencil-outline',
          onPress: () => onEdit(message),
        },
        isOwn && {
          label: t('common:delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => setIdToDelete(message.id),
        },
      ]}
    />
  );
}
