import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { type Contact, MAX_CONTACT_NAME_LENGTH } from '../../domain/api';
import { contactFieldsSchema, createContact } from '../../domain/contacts/contact';
import { getPersonLabel } from '../../domain/names';
import type { ContactFields } from '../../domain/contacts/planContactImport';
import { saveContact } from '../../services/contacts/contactWrites';
import { useOnlineAction } from '../useOnlineAction';
import { useContacts } from './useContacts';

interface ContactForm {
  fields: ContactFields;
  isEdited: boolean;
  emailError: string | null;
  saveError: string | null;
  isSaving: boolean;
  changeFields: (fields: Partial<ContactFields>) => void;
  submitForm: () => Promise<void>;
}

function getInitialFields(contact: Contact | null, query: string): ContactFields {
  if (contact) return { name: contact.name, email: contact.email };
  if (query.includes('@')) return { name: '', email: query };
  return { name: query.slice(0, MAX_CONTACT_NAME_LENGTH), email: '' };
}

/** Edits `contact`, or creates one from a search `query` when it is null. */
export function useContactForm(
  contact: Contact | null,
  query: string,
  onSaved: () => void,
): ContactForm {
  const { t } = useTranslation('contacts');
  const { firebase } = useDependencies();
  const { user } = useSession();
  const { contacts } = useContacts();
  const { isRunning, error, runAction } = useOnlineAction();
  const initialFields = getInitialFields(contact, query);
  const [fields, setFields] = useState(initialFields);
  const [emailError, setEmailError] = useState<string | null>(null);

  function changeFields(changedFields: Partial<ContactFields>): void {
    setFields((previousFields) => ({ ...previousFields, ...changedFields }));
    if (changedFields.email !== undefined) setEmailError(null);
  }

  async function submitForm(): Promise<void> {
    if (isRunning) return;
    const { data: validFields } = contactFieldsSchema.safeParse(fields);
    if (!validFields) return setEmailError(t('form.invalidEmail'));
    const duplicate = contacts.find(
      ({ id, email }) => email === validFields.email && id !== contact?.id,
    );
    if (duplicate) return setEmailError(t('form.duplicate', { name: getPersonLabel(duplicate) }));

    const savedContact = createContact(user.id, validFields, contact?.source ?? 'manual');
    await runAction(async () => {
      await saveContact(firebase, savedContact, contact?.id);
      onSaved();
    });
  }

  return {
    fields,
    isEdited: fields.name !== initialFields.name || fields.email !== initialFields.email,
    emailError,
    saveError: error,
    isSaving: isRunning,
    changeFields,
    submitForm,
  };
}
