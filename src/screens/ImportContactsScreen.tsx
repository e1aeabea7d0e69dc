import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import {
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  ScreenScrollView,
  Text,
} from '../components/common';
import { ContactsIllustration } from '../components/contacts/ContactsIllustration';
import { ProviderDirections } from '../components/contacts/ProviderDirections';
import { EncodingOptions } from '../components/import/EncodingOptions';
import { ImportActions } from '../components/import/ImportActions';
import { useAddressBookImport } from '../hooks/contacts/useAddressBookImport';
import { useIsOnline } from '../hooks/sync';
import { radii, spacing, useAppTheme } from '../styles/theme';
import { describeAddressBookRefusal } from '../utils/describeImport';

export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'import', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { state, chooseFile, importFile, resetImport } = useAddressBookImport();
  const chooseAction = { onPress: chooseFile, isDisabled: !isOnline };

  function renderStep(): ReactElement {
    switch (state.step) {
      case 'idle':
        return (
          <>
            <Directions />
            <ImportActions
              action={{
                icon: 'folder-open-outline',
                label: t('import:chooseFile'),
                ...chooseAction,
              }}
            />
          </>
        );
      case 'importing':
        return (
          <EmptyState
            illustration={<ImportProgress />}
            title={t('import.importing')}
            message={state.fileName}
          />
        );
      case 'done': {
        const { counts, fileName } = state;
        const notes = [
          counts.skippedCount > 0 && t('import.skippedNote'),
          counts.mergedCount > 0 && t('import.mergedNote'),
        ];
        return (
          <EmptyState
            icon="account-multiple-check-outline"
            title={t(
              counts.mergedCount > 0 ? 'import.summaryWithMerged' : 'import.summary',
              counts,
            )}
            message={notes.filter(Boolean).join(' ') || fileName}
            action={{ label: t('import.viewContacts'), onPress: () => navigation.goBack() }}
            secondaryAction={{ label: t('import:importAnotherFile'), onPress: resetImport }}
          />
        );
      }
      case 'refused': {
        const { refusal, file } = state;
        if (refusal.cause === 'unknownEncoding' && file) {
          return (
            <>
              <ScreenScrollView>
                <EncodingOptions
                  fileName={file.name}
                  options={refusal.options}
                  isDisabled={!isOnline}
                  onSelect={(encoding) => importFile(file, encoding)}
                />
              </ScreenScrollView>
              <ImportActions
                action={{
                  label: t('import:chooseAnotherFile'),
                  variant: 'secondary',
                  ...chooseAction,
                }}
              />
            </>
          );
        }
        return (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            {...describeAddressBookRefusal(refusal)}
            action={{ label: t('import:chooseAnotherFile'), ...chooseAction }}
            secondaryAction={{ label: t('import.showDirections'), onPress: resetImport }}
          />
        );
      }
      case 'interrupted':
        return (
          <EmptyState
            icon="cloud-alert-outline"
            tone="warning"
            title={t('import:interrupted.title')}
            message={t('import.interrupted')}
            action={{
              label: t('common:retry'),
              isDisabled: !isOnline,
              onPress: () => importFile(state.file, state.encoding),
            }}
            secondaryAction={{ label: t('import:chooseAnotherFile'), ...chooseAction }}
          />
        );
    }
  }

  return (
    <Screen header={<Header title={t('actions.import')} subtitle={t('import.subtitle')} />}>
      {!isOnline && <OfflineBanner message={t('common:needsConnection')} />}
      {renderStep()}
    </Screen>
  );
}

function Directions(): ReactElement {
  const { t } = useTranslation('contacts');
  return (
    <ScreenScrollView>
      <View style={styles.introduction}>
        <ContactsIllustration />
        <Text role="heading" variant="title" isCentered>
          {t('import.heading')}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {t('import.message')}
        </Text>
      </View>
      <ProviderDirections />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.privacy}>
        {t('import.privacy')}
      </Text>
    </ScreenScrollView>
  );
}

function ImportProgress(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <ContactsIllustration />
      <View style={styles.progressFrame}>
        <ProgressBar
          indeterminate
          style={[styles.progress, { backgroundColor: colors.outlineVariant }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    maxWidth: 300,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  privacy: { paddingTop: spacing.md },
  progressFrame: { width: 200, height: 6 },
  progress: { height: 6, borderRadius: radii.round },
});
