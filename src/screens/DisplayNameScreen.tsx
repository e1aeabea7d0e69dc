import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, TextField } from '../components/common';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { useSessionActions } from '../context/SessionContext';
import { MAX_DISPLAY_NAME_LENGTH } from '../domain/api';
import { useDisplayNameForm } from '../hooks/signIn/useDisplayNameForm';

/** The last step of a new user's sign-in. */
export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const { signOut } = useSessionActions();
  const { name, nameError, saveError, isSaving, changeName, saveName } = useDisplayNameForm();
  return (
    <SignInLayout title={t('name.title')} message={t('name.message')}>
      <TextField
        autoFocus
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={name}
        error={nameError}
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
      {saveError && <FieldError message={saveError} />}
      <Button label={t('name.submit')} isLoading={isSaving} onPress={saveName} />
      <Button variant="text" label={t('changeEmail')} onPress={signOut} />
    </SignInLayout>
  );
}
