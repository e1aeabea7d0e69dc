import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInForm } from '../../hooks/signIn/useSignIn';
import { Button, FieldError, Text, TextField } from '../common';
import { SignInLayout } from './SignInLayout';

export function EmailStep({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <SignInLayout title={t('email.title')} message={t('email.message')}>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={form.email}
        error={form.isEmailInvalid ? form.error : null}
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
      />
      {form.error && !form.isEmailInvalid && <FieldError message={form.error} />}
      <Button
        label={t('email.submit')}
        isLoading={form.activeRequest === 'send'}
        isDisabled={form.isLocked}
        onPress={form.sendCode}
      />
      <Text variant="secondary" color="onSurfaceVariant" isCentered>
        {t('email.hint')}
      </Text>
    </SignInLayout>
  );
}
