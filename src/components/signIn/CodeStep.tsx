import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../domain/api';
import type { SignInForm } from '../../hooks/signIn/useSignIn';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { sizes, spacing } from '../../styles/theme';
import { formatCountdown } from '../../utils/formatDate';
import { Button, FieldError, Text } from '../common';
import { CodeInput } from './CodeInput';
import { SignInLayout } from './SignInLayout';

export function CodeStep({ form }: { form: SignInForm }): ReactElement {
  const { t } = useTranslation('signIn');
  const { error, remainingAttempts, isLocked, resendDelayMs } = form;
  useAndroidBack(form.returnToEmail);

  return (
    <SignInLayout
      title={t('code.title')}
      message={t('code.message', { length: SIGN_IN_CODE_LENGTH })}
      email={form.email}
    >
      <View>
        <CodeInput
          label={t('code.label')}
          value={form.code}
          hasError={form.isCodeRejected}
          isDisabled={isLocked}
          onChangeText={form.changeCode}
          onSubmit={form.submitCode}
        />
        {error === null ? (
          <Button
            variant="text"
            icon="content-paste"
            label={t('code.paste')}
            onPress={form.pasteCode}
            style={styles.paste}
          />
        ) : (
          <View style={styles.errorRow}>
            <FieldError message={error} />
            {remainingAttempts !== null && (
              <Text variant="secondary" color="onSurfaceVariant">
                {t('code.triesLeft', { count: remainingAttempts })}
              </Text>
            )}
          </View>
        )}
        <Button
          label={t('code.submit')}
          isLoading={form.activeRequest === 'verify'}
          isDisabled={isLocked}
          onPress={form.submitCode}
          style={styles.submit}
        />
      </View>
      <View>
        {!isLocked && resendDelayMs > 0 && (
          <Text color="onSurfaceVariant" isCentered style={styles.countdown}>
            {t('code.resendCountdown', { time: formatCountdown(resendDelayMs) })}
          </Text>
        )}
        {!isLocked && resendDelayMs <= 0 && (
          <Button
            variant="text"
            label={t('code.resend')}
            isLoading={form.activeRequest === 'send'}
            onPress={form.sendCode}
          />
        )}
        <Button variant="text" label={t('changeEmail')} onPress={form.returnToEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  paste: { alignSelf: 'center' },
  errorRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  submit: { marginTop: spacing.xs },
  countdown: { minHeight: sizes.touchTarget, paddingVertical: 11, fontVariant: ['tabular-nums'] },
});
