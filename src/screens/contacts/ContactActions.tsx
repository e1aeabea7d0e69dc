import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common';
import { useSession } from '../../context/SessionContext';
import type { Contact } from '../../domain/api';
import { getPersonLabel } from '../../domain/names';
import { useContactDeletion } from '../../hooks/contacts/useContactDeletion';
import { useStartChat } from '../../hooks/contacts/useStartChat';
import { useCopyText } from '../../hooks/useCopyText';

type Action = ComponentProps<typeof ActionSheet>['actions'][number];

interface ContactActionsProps {
  contact: Contact;
  onEdit: () => void;
  onClose: () => void;
}

export function ContactActions({ contact, onEdit, onClose }: ContactActionsProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { user } = useSession();
  const startChat = useStartChat();
  const deleteContact = useContactDeletion();
  const copyText = useCopyText();
  const chatAction: Action = {
    icon: 'forum-outline',
    tone: 'chat',
    label: t('actions.startChat'),
    onPress: () => startChat(contact),
  };

  return (
    <ActionSheet
      title={getPersonLabel(contact)}
      subtitle={contact.name ? contact.email : undefined}
      onClose={onClose}
      actions={[
        // An address book usually has its owner's card too.
        ...(contact.email === user.email ? [] : [chatAction]),
        {
          icon: 'content-copy',
          label: t('actions.copyEmail'),
          onPress: () => copyText(contact.email),
        },
        { icon: 'pencil-outline', label: t('common:edit'), onPress: onEdit },
        {
          icon: 'trash-can-outline',
          label: t('common:delete'),
          isDestructive: true,
          onPress: () => deleteContact(contact),
        },
      ]}
    />
  );
}
