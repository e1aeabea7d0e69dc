import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  Pill,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  SegmentedControl,
  TabHeader,
  Text,
} from '../components/common';
import { ProfileCard } from '../components/settings/ProfileCard';
import { useAppearance } from '../context/AppearanceContext';
import { useSession } from '../context/SessionContext';
import { useTrash } from '../hooks/settings/useTrash';
import { spacing } from '../styles/theme';
import { NotificationGroup } from './settings/NotificationGroup';
import { SignOutDialog } from './settings/SignOutDialog';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'circle-half-full' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { user } = useSession();
  const { preference, setPreference } = useAppearance();
  const trashCount = useTrash().items.length;
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ScreenScrollView>
        <ProfileCard user={user} onPress={() => navigation.navigate('EditProfile')} />
        <NotificationGroup />

        <SectionLabel label={t('groups.appearance')} />
        <SegmentedControl
          label={t('groups.appearance')}
          options={APPEARANCE_OPTIONS.map((option) => ({
            ...option,
            label: t(`appearance.${option.value}`),
          }))}
          value={preference}
          onChange={setPreference}
        />

        <RowGroup label={t('groups.account')}>
          <Row
            icon="trash-can-outline"
            tone="neutral"
            title={t('trash.title')}
            trailing={
              <>
                {trashCount > 0 && <Pill label={String(trashCount)} />}
                <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
              </>
            }
            onPress={() => navigation.navigate('Trash')}
          />
          <Row
            icon="logout"
            tone="neutral"
            title={t('signOut.action')}
            trailing={null}
            onPress={() => setIsSigningOut(true)}
          />
          <Row
            isDestructive
            icon="account-remove-outline"
            title={t('deleteData.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </RowGroup>

        <Text variant="caption" color="onSurfaceVariant" isCentered style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScrollView>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.gutter } });
