import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Header,
  IconTile,
  Row,
  RowGroup,
  OfflineBanner,
  Screen,
  ScreenScrollView,
  Text,
  TextField,
} from '../components/common';
import { useSession } from '../context/SessionContext';
import { useAccountDeletion } from '../hooks/settings/useAccountDeletion';
import { useIsOnline } from '../hooks/sync';
import { spacing } from '../styles/theme';
import { OwnedThreadGroup } from './settings/OwnedThreadGroup';

const EFFECTS = [
  { id: 'account', icon: 'account-off-outline' },
  { id: 'messages', icon: 'comment-remove-outline' },
  { id: 'sharedWork', icon: 'account-multiple-outline' },
] as const;

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { user } = useSession();
  const isOnline = useIsOnline();
  const deletion = useAccountDeletion();

  return (
    <Screen header={<Header title={t('deleteData.title')} subtitle={user.email} />}>
      {!isOnline && <OfflineBanner message={t('common:needsConnection')} />}
      <ScreenScrollView>
        <Card style={styles.warning}>
          <IconTile icon="alert-outline" tone="error" />
          <View style={styles.warningText}>
            <Text role="heading" variant="title">
              {t('deleteData.heading')}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {t('deleteData.message')}
            </Text>
          </View>
        </Card>
        <RowGroup label={t('deleteData.effectsLabel')}>
          {EFFECTS.map(({ id, icon }) => (
            <Row
              key={id}
              icon={icon}
              tone="neutral"
              title={t(`deleteData.effects.${id}.title`)}
              subtitle={t(`deleteData.effects.${id}.subtitle`)}
            />
          ))}
        </RowGroup>
        <OwnedThreadGroup />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
          {t('deleteData.exportHint')}
        </Text>
        <Card style={styles.confirmation}>
          <TextField
            label={t('deleteData.confirmationLabel', { word: deletion.confirmationWord })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            value={deletion.typedText}
            error={deletion.error}
            onChangeText={deletion.changeTypedText}
          />
          <Button
            variant="destructive"
            label={t('deleteData.action')}
            isDisabled={!deletion.isConfirmed || !isOnline}
            isLoading={deletion.isDeleting}
            onPress={deletion.deleteData}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: spacing.md },
  warningText: { flex: 1, gap: 2 },
  hint: { paddingTop: spacing.md },
  confirmation: { gap: spacing.md, marginTop: spacing.gutter },
});
