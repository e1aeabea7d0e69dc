import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  OfflineState,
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
import { listContactRows, searchContacts } from '../domain/contacts/contactList';
import { createExcerpt } from '../domain/text';
import { useVisibleContacts } from '../hooks/contacts/useVisibleContacts';
import { useIsOnline } from '../hooks/sync';
import { ContactActions } from './contacts/ContactActions';
import { ContactDialog } from './contacts/ContactDialog';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { contacts, isLoaded, hasFailed } = useVisibleContacts();
  const [query, setQuery] = useState('');
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  const [form, setForm] = useState<{ contact: Contact | null; query?: string } | null>(null);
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
        <OfflineState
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
      const addSearchedContact = (): void => setForm({ contact: null, query: searchedQuery });
      return (
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={t('noMatches.title', { query: createExcerpt(searchedQuery) })}
          message={t(isOnline ? 'noMatches.message' : 'noMatches.offlineMessage')}
          secondaryAction={isOnline ? { ...addAction, onPress: addSearchedContact } : undefined}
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
      {!isOnline && isLoaded && <OfflineBanner message={t('offline')} />}
      {renderContent()}
      {selectedContact && (
        <ContactActions
          contact={selectedContact}
          onEdit={() => setForm({ contact: selectedContact })}
          onClose={() => setSelectedContact(null)}
        />
      )}
      {form && <ContactDialog {...form} onClose={() => setForm(null)} />}
    </Screen>
  );
}
