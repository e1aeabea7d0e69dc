import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Dialog, DiscardDialog, FieldError, TextField } from '../../components/common';
import { DialogActions } from '../../components/common/Dialog';
import { type Contact, MAX_CONTACT_NAME_LENGTH } from '../../domain/api';
import { useContactForm } from '../../hooks/contacts/useContactForm';

interface ContactDialogProps {
  /** The contact to edit, or null to add one. */
  contact: Contact | null;
  /** The search that found nobody, which fills in a new contact's name or address. */
  query?: string;
  onClose: () => void;
}

export function ContactDialog({ contact, query, onClose }: ContactDialogProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Dialog
        title={t(contact ? 'form.editTitle' : 'form.addTitle')}
        onClose={isEdited ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <ContactForm
          contact={contact}
          query={query}
          onEditedChange={setIsEdited}
          onClose={onClose}
        />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

interface ContactFormProps extends ContactDialogProps {
  onEditedChange: (isEdited: boolean) => void;
}

function ContactForm({
  contact,
  query = '',
  onEditedChange,
  onClose,
}: ContactFormProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { fields, isEdited, emailError, saveError, isSaving, changeFields, submitForm } =
    useContactForm(contact, query, onClose);
  const emailInput = useRef<TextInput>(null);

  useEffect(() => onEditedChange(isEdited), [isEdited, onEditedChange]);

  return (
    <>
      <TextField
        autoFocus
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={MAX_CONTACT_NAME_LENGTH}
        value={fields.name}
        onChangeText={(name) => changeFields({ name })}
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <TextField
        ref={emailInput}
        label={t('form.email')}
        placeholder={t('form.emailPlaceholder')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={fields.email}
        error={emailError}
        onChangeText={(email) => changeFields({ email })}
        onSubmitEditing={submitForm}
      />
      {saveError && <FieldError message={saveError} />}
      <DialogActions
        confirmation={{ label: t('common:save'), isLoading: isSaving, onPress: submitForm }}
        onCancel={onClose}
      />
    </>
  );
}
