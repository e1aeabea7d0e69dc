import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  DiscardDialog,
  FieldError,
  Header,
  OfflineBanner,
  Screen,
  ScreenScrollView,
  TextField,
} from '../components/common';
import { useSession } from '../context/SessionContext';
import { useSnackbar } from '../context/SnackbarContext';
import { MAX_DISPLAY_NAME_LENGTH } from '../domain/api';
import { useProfileForm } from '../hooks/settings/useProfileForm';
import { useIsOnline } from '../hooks/sync';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing, useAppTheme } from '../styles/theme';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const showSnackbar = useSnackbar();
  const form = useProfileForm();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isEdited && !form.isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, because leaving is allowed only after the render in which the form is saved.
  const leaveScreen = useEffectEvent(() => {
    showSnackbar({ message: t('profile.saved') });
    navigation.goBack();
  });
  useEffect(() => {
    if (form.isSaved) leaveScreen();
  }, [form.isSaved]);

  return (
    <Screen
      background="surface"
      header={<Header title={t('profile.title')} subtitle={t('profile.subtitle')} />}
    >
      {!isOnline && <OfflineBanner message={t('common:needsConnection')} />}
      <ScreenScrollView contentStyle={styles.content}>
        <View style={styles.photo}>
          <Avatar
            name={form.name.trim() || user.displayName}
            colorKey={user.id}
            imageUrl={form.avatarUrl}
            size={96}
          />
          <View style={styles.photoActions}>
            <Button
              isCompact
              variant="secondary"
              icon="camera-outline"
              label={t(form.avatarUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
              onPress={form.choosePhoto}
            />
            {form.avatarUrl && (
              <Button variant="text" label={t('profile.removePhoto')} onPress={form.removePhoto} />
            )}
          </View>
          {form.photoError && <FieldError message={form.photoError} />}
        </View>
        <TextField
          label={t('profile.name')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          value={form.name}
          error={form.nameError}
          onChangeText={form.changeName}
          onSubmitEditing={form.saveProfile}
        />
        <TextField
          readOnly
          multiline={isLargeText}
          style={{ color: colors.onSurfaceVariant }}
          label={t('profile.email')}
          icon="lock-outline"
          value={user.email}
          hint={t('profile.emailHint')}
        />
        {form.saveError && <FieldError message={form.saveError} />}
        <Button
          label={t('common:save')}
          isDisabled={!isOnline || !(form.isEdited || form.isSaving)}
          isLoading={form.isSaving}
          onPress={form.saveProfile}
        />
      </ScreenScrollView>
      {blockedAction && (
        <DiscardDialog
          title={t('profile.discardTitle')}
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: sizes.formWidth, gap: 20 },
  photo: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  photoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
