import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  Header,
  OfflineBanner,
  OfflineState,
  Screen,
  Skeleton,
  Text,
} from '../components/common';
import { TRASH_RETENTION_DAYS } from '../domain/api';
import { useTrash } from '../hooks/settings/useTrash';
import { useIsOnline } from '../hooks/sync';
import { centeredColumn, spacing } from '../styles/theme';
import { TrashRow } from './settings/TrashRow';

const RETENTION = { days: TRASH_RETENTION_DAYS };

export function TrashScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { isLoaded, items } = useTrash();

  function renderContent(): ReactElement {
    if (!isLoaded && isOnline) return <Skeleton count={3} />;
    if (!isLoaded) {
      return (
        <OfflineState
          title={t('trash.unavailable.title')}
          message={t('trash.unavailable.message')}
        />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          icon="trash-can-outline"
          title={t('trash.empty.title')}
          message={t('trash.empty.message', RETENTION)}
        />
      );
    }
    return (
      <>
        {!isOnline && <OfflineBanner message={t('trash.offline')} />}
        <FlatList
          data={items}
          keyExtractor={({ thread }) => thread.id}
          renderItem={({ item }) => <TrashRow {...item} />}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          ListFooterComponent={
            <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.hint}>
              {t('trash.hint')}
            </Text>
          }
        />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('trash.title')} subtitle={t('trash.subtitle', RETENTION)} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...centeredColumn, padding: spacing.gutter },
  hint: { paddingTop: spacing.sm },
});
