import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Banner,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SearchField,
  Skeleton,
  TabHeader,
} from '../components/common';
import { ContactList } from '../components/contacts/ContactList';
import { ContactsIllustration } from '../components/contacts/ContactsIllustration';
import type { Contact } from '../domain/api';
import { getContactLabel } from '../domain/contacts/contact';
import { createExcerpt } from '../domain/text';
import { useContactDeletion } from '../hooks/contacts/useContactDeletion';
import { useContacts } from '../hooks/contacts/useContacts';
import { useStartChat } from '../hooks/contacts/useStartChat';
import { useIsOnline } from '../hooks/sync';
import { useCopyText } from '../hooks/useCopyText';
import { listContactRows, searchContacts } from '../domain/contacts/contactList';
import { ContactDialog } from './contacts/ContactDialog';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { contacts, isLoaded, hasFailed } = useContacts();
  const startChat = useStartChat();
  const deleteContact = useContactDeletion();
  const copyText = useCopyText();
  const [query, setQuery] = useState('');
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  const [form, setForm] = useState<{ contact: Contact | null } | null>(null);
  const searchedQuery = useDeferredValue(query.trim());
  const rows = useMemo(
    () => listContactRows(searchContacts(contacts, searchedQuery)),
    [contacts, searchedQuery],
  );

  const hasContacts = contacts.length > 0;
  const addAction = { label: t('actions.add'), onPress: () => setForm({ contact: null }) };
  const importAction = {
    label: t('actions.import'),
    onPress: () => navigation.navigate('ImportContacts'),
  };

  function renderContent(): ReactElement {
    if (!isLoaded && isOnline && !hasFailed) return <Skeleton />;
    if (!isLoaded) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('unavailable.title')}
          message={t(isOnline ? 'unavailable.failed' : 'unavailable.offline')}
        />
      );
    }
    if (!hasContacts) {
      return (
        <EmptyState
          illustration={<ContactsIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={importAction}
          secondaryAction={addAction}
        />
      );
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={t('noMatches.title', { query: createExcerpt(searchedQuery) })}
          message={t('noMatches.message')}
          secondaryAction={addAction}
        />
      );
    }
    const importRow = (
      <RowGroup>
        <Row icon="tray-arrow-down" title={importAction.label} onPress={importAction.onPress} />
      </RowGroup>
    );
    return (
      <ContactList
        key={searchedQuery}
        rows={rows}
        header={searchedQuery === '' ? importRow : null}
        onSelect={setSelectedContact}
      />
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={hasContacts ? t('count', { count: contacts.length }) : t('subtitle')}
          actions={<IconButton variant="filled" icon="account-plus-outline" {...addAction} />}
        >
          {hasContacts && (
            <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
          )}
        </TabHeader>
      }
    >
      {!isOnline && isLoaded && <Banner icon="cloud-off-outline" message={t('offline')} />}
      {renderContent()}
      {selectedContact && (
        <ActionSheet
          title={getContactLabel(selectedContact)}
          subtitle={selectedContact.name ? selectedContact.email : undefined}
          onClose={() => setSelectedContact(null)}
          actions={[
            {
              icon: 'forum-outline',
              tone: 'chat',
              label: t('actions.startChat'),
              onPress: () => startChat(selectedContact),
            },
            {
              icon: 'content-copy',
              label: t('actions.copyEmail'),
              onPress: () => copyText(selectedContact.email),
            },
            {
              icon: 'pencil-outline',
              label: t('common:edit'),
              onPress: () => setForm({ contact: selectedContact }),
            },
            {
              icon: 'trash-can-outline',
              label: t('common:delete'),
              isDestructive: true,
              onPress: () => deleteContact(selectedContact),
            },
          ]}
        />
      )}
      {form && <ContactDialog contact={form.contact} onClose={() => setForm(null)} />}
    </Screen>
  );
}
